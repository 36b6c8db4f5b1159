import { foldSearch } from "../fold";
import { exactRanks } from "./exact";
import type { Listing, NameBook } from "./name-book";
import { similarRanks } from "./similar";

/** Parties' row numbers in ranks, the best first. The owner's sort order decides within a rank. */
export type Ranks = number[][];

export interface Matches {
  exact: Ranks;
  /** Holds no exact match. */
  similar: Ranks;
}

export const numbersOf = (listings: Listing[]): number[] => listings.map(({ number }) => number);

export function matchParties(book: NameBook, query: string): Matches {
  const search = foldSearch(query);
  const exact = exactRanks(book.listings, search);
  const listed = new Set(exact.flat());
  return {
    exact: exact.map(numbersOf),
    similar: similarRanks(book, search).map((rank) =>
      numbersOf(rank.filter((listing) => !listed.has(listing))),
    ),
  };
}
