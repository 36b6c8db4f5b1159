import { foldSearch } from "../fold";
import { exactRanks, holderOf } from "./exact";
import type { Listing, NameBook } from "./name-book";
import { similarRanks } from "./similar";

/** Parties' row numbers in ranks, the best first. The owner's sort order decides within a rank. */
export type Ranks = number[][];

export interface PartyMatches {
  exact: Ranks;
  /** Holds no exact match. */
  similar: Ranks;
}

export const numbersOf = (listings: Listing[]): number[] => listings.map(({ number }) => number);

export function matchParties(book: NameBook, query: string): PartyMatches {
  const search = foldSearch(query);
  const isExact = holderOf(search.split(" "));
  return {
    exact: exactRanks(book.listings.filter(isExact), search).map(numbersOf),
    similar: similarRanks(book, search).map((rank) => numbersOf(rank.filter((listing) => !isExact(listing)))),
  };
}
