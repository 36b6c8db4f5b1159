import { MAX_LENGTH } from "@/constants/limits";
import { Refusal } from "./refusal";
import { fitsLength, tidyLine } from "./text";

export function readSymbol(typed: string): string | Refusal {
  const symbol = tidyLine(typed);
  if (symbol === "") return new Refusal("rules.symbolMissing");
  if (!fitsLength(symbol, MAX_LENGTH.currencySymbol)) return new Refusal("rules.symbolTooLong");
  return /\p{Nd}|[+*×−–-]|^[.,\s]+$/u.test(symbol) ? new Refusal("rules.symbolLikeNumber") : symbol;
}
