import { toAsciiDigits } from "@/lib/ledger/digits";
import { isPhone } from "../cells/contents";
import { isDate } from "../cells/dates";
import { isFigure, readFigureCell } from "../cells/figures";
import { countOf } from "../collections";

/** "Rs 500 Dr" */
const MOST_AMOUNT_WORDS = 3;
const LONGEST_LINE = 200;
const LIST_MARK = /^(?:[\d০-৯०-९]{1,3}(?:[.।]\s|\))|[-*•]\s)/;
const PHONE = /\+?[\d০-৯०-९][\d০-৯०-९ -]{8,}[\d০-৯०-९]/;
/** A dash parts a name from its amount, unless it is the amount's own minus. */
const PARTING = /[:=]\s*(?=\S)|\s[-–—]+\s|([\p{L}\p{M}])[-–—]+(?=[\s\d০-৯०-९₹৳])/gu;

function split(line: string): [date: string, name: string, phone: string, amount: string] {
  if (line.length > LONGEST_LINE) return ["", line.trim(), "", ""];
  const words = line.trim().replace(LIST_MARK, "").trim().split(/\s+/);
  const date = isDate(words[0] ?? "") ? (words.shift() ?? "") : "";
  const rest = words.join(" ").replace(PARTING, "$1 ").trim().split(/\s+/);
  let amount = "";
  for (let count = Math.min(MOST_AMOUNT_WORDS, rest.length - 1); count > 0 && !amount; count -= 1) {
    const tail = rest.slice(-count).join(" ");
    // 98765 43210 is a phone, as India writes them.
    const endsPhone = /^[6-9]\d{4} \d{5}$/.test(toAsciiDigits(rest.slice(-2).join(" ")));
    if (!endsPhone && !isPhone(tail) && isFigure(readFigureCell(tail)))
      amount = rest.splice(-count).join(" ");
  }
  const phone = PHONE.exec(rest.join(" "))?.[0] ?? "";
  return [date, rest.join(" ").replace(phone, "").trim(), phone, amount];
}

/** For lines as they are jotted in a chat or a note, "Ravi 9876543210 1,250", the function that parts them. */
export function jottedCells(lines: string[]): ((line: string) => string[]) | undefined {
  const written = lines.filter((line) => line.trim() !== "");
  const delimited = countOf(written, (line) => /[\t;|]|(^|\D),|,(?!\d{2,3}(\D|$))/.test(toAsciiDigits(line)));
  if (delimited * 3 >= written.length) return undefined;
  const jotted = countOf(written, (line) => split(line).slice(2).some(Boolean));
  return jotted * 2 >= written.length ? split : undefined;
}
