import { holderOf } from "./exact";
import type { Listing, NameBook } from "./name-book";
import { soundingLike } from "./sound-index";
import { soundsOf } from "./sounds";

/** A name is left out when another is this much closer. */
const MARGIN = 7;

/** Each word costs a walk of the index, and these many tell any name from the rest. */
const MOST_WORDS = 6;

/** What it costs a name to lack an initial or a title such as "Md". */
const LACKS_SHORT_WORD = 4;

const isSpoken = (word: string): boolean => /^[a-z\u0900-\u09ff.,:'-]+$/.test(word) && /[^.,:'-]/.test(word);
const isShort = (sound: string): boolean => sound.replace(/[AO]/g, "").length <= 2;

function costsOfWords(book: NameBook, sounds: string[], wholeWords: boolean): Map<Listing, number> {
  const matches = sounds.map((sound) => ({
    costs: soundingLike(book.bySound, sound, { wholeWords }),
    lacking: isShort(sound) && !sounds.every(isShort) ? LACKS_SHORT_WORD : Infinity,
  }));
  const totals = new Map<Listing, number>();
  for (const listing of matches.find(({ lacking }) => lacking === Infinity)?.costs.keys() ?? []) {
    const total = matches.reduce(
      (sum, { costs, lacking }) => sum + Math.min(costs.get(listing) ?? lacking, lacking),
      0,
    );
    if (total < Infinity) totals.set(listing, total);
  }
  return totals;
}

/** The parties whose names sound like a folded search, in ranks from the closest. */
export function similarRanks(book: NameBook, search: string, { wholeWords = false } = {}): Listing[][] {
  const words = search.split(" ");
  const sounds = soundsOf(words.filter(isSpoken).join(" ")).slice(0, MOST_WORDS);
  if (sounds.join("").replace(/[AO]/g, "").length < 2) return [];

  const costs = costsOfWords(book, sounds, wholeWords);
  if (sounds.length > 1) {
    for (const [listing, cost] of costsOfWords(book, [sounds.join("")], wholeWords)) {
      costs.set(listing, Math.min(cost + 1, costs.get(listing) ?? Infinity));
    }
  }

  // A number or a sign is never heard wrongly: shop 12 is not shop 13.
  const holdsTheRest = holderOf(words.filter((word) => !isSpoken(word)));
  const ranks: Listing[][] = [];
  for (const [listing, cost] of costs) {
    // Of two names that sound alike, the one with no words left over is the closer.
    const longer = listing.sounds.split(" ").length > sounds.length ? 1 : 0;
    if (holdsTheRest(listing)) (ranks[cost + longer] ??= []).push(listing);
  }
  const closest = ranks.findIndex(Boolean);
  return ranks.slice(closest, closest + MARGIN + 1).filter(Boolean);
}
