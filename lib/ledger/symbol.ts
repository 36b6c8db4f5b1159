import { MAX_LENGTH } from "@/constants/limits";
import { isKnownCurrency } from "./currency";
import { Refusal } from "./refusal";
import { fitsLength, tidyLine } from "./text";

export function readSymbol(typed: string): string | Refusal {
  const symbol = tidyLine(typed);
  if (symbol === "") return new Refusal("rules.symbolMissing");
  if (!fitsLength(symbol, MAX_LENGTH.currencySymbol)) return new Refusal("rules.symbolTooLong");
  return /\p{Nd}|[+*×−–-]|^[.,\s]+$/u.test(symbol) ? new Refusal("rules.symbolLikeNumber") : symbol;
}

/** Whether an edit ends on a symbol, and not on the way to one: "BD" is passed both in typing and in erasing "BDT". */
export function completesSymbol(before: string, typed: string): boolean {
  if (before.includes(typed)) return false;
  const byOneKey =
    typed.length === 1 || (Math.abs(typed.length - before.length) === 1 && typed[0] === before[0]);
  return !byOneKey || isKnownCurrency(typed);
}
