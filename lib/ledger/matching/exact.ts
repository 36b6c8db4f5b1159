import type { Listing } from "./name-book";
import { isDialled, phoneFragments } from "./phones";

/** Tells whether each of the folded words is somewhere in a party's name or phone. */
export function holderOf(words: string[]): (listing: Listing) => boolean {
  const dialled = words.filter(isDialled);
  const spelled = words.filter((word) => !isDialled(word));
  // "+91 98765 43210" is three words, and one number.
  const fragments = phoneFragments(dialled.join(""));
  return ({ name, phone }) => {
    const holds = (word: string): boolean => name.includes(word) || phone.includes(word);
    return spelled.every(holds) && (dialled.every(holds) || fragments.some((part) => phone.includes(part)));
  };
}

/** The exact matches of a folded search, in three ranks: it starts the name, it starts a word, and the rest. */
export function exactRanks(listings: Listing[], search: string): Listing[][] {
  const words = search.split(" ");
  const wordStart = ` ${words[0]}`;
  const [first, second, third]: [Listing[], Listing[], Listing[]] = [[], [], []];
  for (const listing of listings.filter(holderOf(words))) {
    if (listing.name.startsWith(search)) first.push(listing);
    else (` ${listing.name}`.includes(wordStart) ? second : third).push(listing);
  }
  return [first, second, third];
}
