import { MAX_LENGTH } from "@/constants/limits";
import { exactRanks, holderOf } from "./exact";
import { searchKeysOf, type Listing, type NameBook } from "./name-book";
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
  const typed = searchKeysOf({ name: query.slice(0, MAX_LENGTH.search), phone: null });
  const isExact = holderOf(typed.name.split(" "));
  return {
    exact: exactRanks(book.listings.filter(isExact), typed.name).map(numbersOf),
    similar: similarRanks(book, typed).map((rank) => numbersOf(rank.filter((listing) => !isExact(listing)))),
  };
}
