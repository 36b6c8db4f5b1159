import type { Listing } from "./name-book";
import { isDialled, phoneFragments } from "./phones";

// This runs for every party at every search, so it allocates nothing.
function holdsAll({ name, phone }: Listing, words: string[]): boolean {
  for (let place = 0; place < words.length; place += 1) {
    if (!name.includes(words[place]!) && !phone.includes(words[place]!)) return false;
  }
  return true;
}

/** Tells whether each of the folded words is somewhere in a party's name or phone. */
export function holderOf(words: string[]): (listing: Listing) => boolean {
  const spelled = words.filter((word) => !isDialled(word));
  // "+91 98765 43210" is three words, and one number.
  const fragments = phoneFragments(words.filter(isDialled).join(""));
  return (listing) =>
    holdsAll(listing, words) ||
    (fragments.length > 0 &&
      fragments.some((part) => listing.phone.includes(part)) &&
      holdsAll(listing, spelled));
}

/** Exact matches in three ranks: the folded search starts the name, its first word starts a word, and the rest. */
export function exactRanks(matches: Listing[], search: string): Listing[][] {
  const [word = ""] = search.split(" ");
  const laterWord = ` ${word}`;
  const [first, second, third]: [Listing[], Listing[], Listing[]] = [[], [], []];
  for (const listing of matches) {
    const { name } = listing;
    if (name.startsWith(search)) first.push(listing);
    else (name.startsWith(word) || name.includes(laterWord) ? second : third).push(listing);
  }
  return [first, second, third];
}
