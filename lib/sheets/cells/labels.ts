import type { Cell } from "../files/table";
import { wayIn } from "./sides";
import { firstCue, wordingOf } from "./words";

/** What a row says that it is, if it is no entry and no party. */
export interface RowLabel {
  kind: "total" | "opening" | "closing";
  /** It could not be an entry's note, as "Total paid" or "Balance" could. */
  sure: boolean;
  /** The rest of "Opening balance: 1,250 Dr". */
  figure?: string;
}

/** Spares most cells a closer look. */
const LIKELY =
  /tot|sum|bal|open|clos|forward|\b[bc] ?\/ ?[fd]\b|due|ba+ki|kul|net|মোট|যোগ|টোটাল|জের|বাক|বকে|ব্যাল|স্থিতি|कुल|योग|जोड|टोटल|शेष|बाक|बकाया|बैलेंस|हिसाब/i;
const LABEL_AND_FIGURE =
  /^(?:.*\()?([^:=\d০-৯०-९₹৳$£€]+)[:=]? *([-₹৳$£€]* ?[\d০-৯०-९][\d০-৯०-९.,]*(?: ?[dc]r)?)?\)?$/i;

export function labelOf(cell: Cell): RowLabel | undefined {
  if (typeof cell !== "string" || cell.length > 80 || !LIKELY.test(cell)) return undefined;
  const [, words = cell, figure] = LABEL_AND_FIGURE.exec(cell) ?? [];
  const wording = wordingOf((figure ? words : cell).replace(/\b(page|day|entries)\b/gi, ""));
  const { cues, whole } = wording;
  if (!whole || firstCue(wording, ["note", "other", "date"])) return undefined;
  const way = wayIn(wording);
  const ofBalance =
    way === undefined || way === "due" || ((way === "debit" || way === "credit") && cues.has("balance"));
  if (ofBalance && cues.has("opening")) return { kind: "opening", sure: way !== "due", figure };
  if (ofBalance && cues.has("closing")) return { kind: "closing", sure: true, figure };
  if (cues.has("total") || /^sum\b/i.test(cell)) return { kind: "total", sure: cues.size === 1, figure };
  return ofBalance && (cues.has("balance") || /^net\b/i.test(cell))
    ? { kind: "closing", sure: false, figure }
    : undefined;
}
