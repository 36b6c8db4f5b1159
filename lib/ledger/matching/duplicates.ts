import type { Listing, NameBook } from "./name-book";
import { inAnyOrder, LIKENESSES, type Likeness } from "./namesakes";
import { nationalKeysOf } from "./phones";
import { similarRanks } from "./similar";

/** Two parties that may be one, by their row numbers. */
export interface LikelyPair {
  earlier: number;
  later: number;
  likeness: Likeness;
}

function scriptOf({ name }: Listing): string {
  if (/[\u0980-\u09ff]/.test(name)) return "Bengali";
  return /[\u0900-\u097f]/.test(name) ? "Devanagari" : "Latin";
}

/**
 * For each party after the one numbered `after`, the earlier one of its side that it most likely is, or nothing. Names
 * of one script that merely sound alike are too common to list.
 */
export function* likelyPairs(
  book: NameBook,
  sideOf: (listing: Listing) => string,
  after: number,
): Generator<LikelyPair | undefined> {
  const holders = new Map<string, Listing>();
  const isMixed = new Set(book.listings.map(scriptOf)).size > 1;

  for (const listing of [...book.listings].sort((one, other) => one.number - other.number)) {
    const holderOf = (keys: string[]): Listing | undefined =>
      keys
        .map((key) => {
          const holder = holders.get(sideOf(listing) + key);
          holders.set(sideOf(listing) + key, listing);
          return holder;
        })
        .find((holder) => holder && holder !== listing);
    const alike: Partial<Record<Likeness, Listing>> = {
      phone: holderOf(nationalKeysOf(listing.phone)),
      name: holderOf([inAnyOrder(listing.name)]),
    };
    if (listing.number <= after) continue;
    if (isMixed && !alike.phone && !alike.name) {
      alike.sound = similarRanks(book, listing, { wholeWords: true })
        .flat()
        .find(
          (other) =>
            other.number < listing.number &&
            other.fullWords === listing.fullWords &&
            sideOf(other) === sideOf(listing) &&
            scriptOf(other) !== scriptOf(listing),
        );
    }
    const likeness = LIKENESSES.find((each) => alike[each]);
    yield likeness && { earlier: alike[likeness]?.number ?? 0, later: listing.number, likeness };
  }
}
