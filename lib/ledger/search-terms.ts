import { readFigure } from "./amount";
import { foldSearch, foldText } from "./fold";
import type { Minor } from "./types";

/** A part of an entry search: folded text, which may also name an amount. */
export interface SearchTerm {
  text: string;
  amount: Minor | null;
}

/** As in "Rs. 500 /-". */
const MOST_WORDS_OF_AMOUNT = 3;

/** A term for each word, except that an amount stays together with its currency. */
export function searchTerms(search: string, currencySymbol: string): SearchTerm[] {
  const words = foldSearch(search).split(" ").filter(Boolean);
  const rules = { currencySymbol: foldText(currencySymbol) };
  const figureOf = (length: number): Minor | undefined => readFigure(words.slice(0, length).join(" "), rules);
  const terms = new Map<string, SearchTerm>();
  while (words.length > 0) {
    let length = MOST_WORDS_OF_AMOUNT;
    while (length > 1 && figureOf(length) === undefined) length -= 1;
    const amount = figureOf(length) ?? null;
    const text = words.splice(0, length).join(" ");
    terms.set(text, { text, amount });
  }
  return [...terms.values()];
}
