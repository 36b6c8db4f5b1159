import type { Listing, NameBook, SearchKeys } from "./name-book";
import { sharesNumberWith } from "./phones";
import { similarRanks } from "./similar";

/** Why a party may be the one being typed, from the surest reason to the least sure. */
export const LIKENESSES = ["phone", "name", "sound"] as const;
export type Likeness = (typeof LIKENESSES)[number];

export const inAnyOrder = (name: string): string => name.split(" ").sort().join(" ");

/** The other parties that may be the one typed, in ranks: one for each likeness, then further ones by sound. */
export function namesakeRanks(book: NameBook, typed: SearchKeys, own: Listing | undefined): Listing[][] {
  const sharesNumber = sharesNumberWith(typed.phone);
  const words = inAnyOrder(typed.name);
  const ranks = [
    book.listings.filter(({ phone }) => sharesNumber(phone)),
    book.listings.filter(({ name }) => name.length === words.length && inAnyOrder(name) === words),
    // A name that an edit leaves as it was has already been weighed against those like it.
    ...(own?.name === typed.name ? [] : similarRanks(book, typed, { wholeWords: true })),
  ];
  const seen = new Set([own]);
  return ranks.map((rank) => rank.filter((listing) => !seen.has(listing) && seen.add(listing)));
}
