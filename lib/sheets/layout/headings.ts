import { wayIn, type Way } from "../cells/sides";
import { firstCue, looseWordingOf, type Cue, type Wording } from "../cells/words";
import type { Cell } from "../files/table";

const TELLING = [
  "since",
  "archived",
  "limit",
  "otherDate",
  "date",
  "time",
  "phone",
  "mode",
  "kind",
  "status",
] as const;
const LAST_RESORTS = [
  "amount",
  "total",
  "price",
  "namePart",
  "note",
  "name",
  "particulars",
  "category",
  "ledger",
] as const;

/** What a column's name says that it holds. */
export type Heading =
  | (typeof TELLING)[number]
  | (typeof LAST_RESORTS)[number]
  | Way
  | "other"
  | "code"
  | "reference"
  | "opening"
  | "balance"
  | "bothWays";

const OPPOSITES: [Cue[], Cue[]][] = [
  [["debit"], ["credit"]],
  [
    ["gave", "cashOut"],
    ["got", "cashIn", "deposit"],
  ],
  [["receivable"], ["payable"]],
  [["due"], ["advance"]],
];

function goesBothWays(title: string, wording: Wording): boolean {
  if (OPPOSITES.some((pair) => pair.every((cues) => firstCue(wording, cues)))) return true;
  // "Loan repaid" goes one way, and "Udhar/Jama" either.
  const ways = title.split("/").map((half) => wayIn(looseWordingOf(half)));
  const lowers = (way?: Way): boolean => way === "paid" || way === "deposit";
  return (
    ways.some(lowers) &&
    ways.some((way) => way === "got" || way === "loan" || way === "due" || way === "sale")
  );
}

function figureHeading(title: string, wording: Wording): Heading | undefined {
  const { cues } = wording;
  const way = goesBothWays(title, wording) ? "bothWays" : wayIn(wording);
  if (cues.has("opening")) return "opening";
  if (!cues.has("balance") && !cues.has("closing"))
    return way === "due" && cues.has("total") ? "balance" : way;
  if (way === "debit" || way === "receivable") return "receivable";
  if (way === "credit" || way === "payable") return "payable";
  return way === "advance" ? way : "balance";
}

export function headingOf(title: Cell): Heading | undefined {
  const wording = looseWordingOf(title);
  const { cues } = wording;
  const ofParty = firstCue(wording, ["customer", "supplier"]);
  const telling = firstCue(wording, TELLING);
  if (telling) return telling;
  if (cues.has("other")) return "other";
  if (cues.has("number") || String(title).endsWith("#")) {
    if (ofParty || cues.has("name")) return "code";
    return firstCue(wording, ["voucher", "bill", "online", "got", "note"]) ? "reference" : "other";
  }
  return (
    figureHeading(String(title), wording) ??
    (ofParty && !firstCue(wording, ["amount", "total", "note", "category"])
      ? "name"
      : firstCue(wording, LAST_RESORTS)) ??
    (cues.has("voucher") ? "reference" : cues.has("currency") ? "amount" : undefined)
  );
}
