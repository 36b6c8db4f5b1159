import { holderOf } from "./exact";
import type { Listing, NameBook } from "./name-book";
import { soundingLike } from "./sound-index";
import { isShort, soundOfInitials, soundsOf } from "./sounds";

/** A name is left out when another is this much closer. */
const MARGIN = 7;

/** Each word costs a walk of the index, and these many tell any name from the rest. */
const MOST_WORDS = 6;

/** What it costs a name to lack a typed initial or title such as "Md", and to lack a full word. */
const LACKS_SHORT_WORD = 4;
const LACKS_WORD = 9;

const isSpoken = (word: string): boolean => /^[a-z\u0900-\u09ff.,:'-]+$/.test(word) && /[^.,:'-]/.test(word);

type Costs = Map<Listing, number>;

function keepLowest(costs: Costs, others: Costs, extra: number): Costs {
  for (const [listing, cost] of others)
    costs.set(listing, Math.min(cost + extra, costs.get(listing) ?? Infinity));
  return costs;
}

function costsOfWord(book: NameBook, sound: string, wholeWords: boolean): Costs {
  const costs = soundingLike(book.bySound, sound, { wholeWords });
  const initials = soundOfInitials(sound);
  return initials ? keepLowest(costs, soundingLike(book.bySound, initials, { wholeWords: true }), 0) : costs;
}

/** A name must have every full word typed, unless each of its own was typed: "Ravi Stores" finds "Ravi". */
function costsOfName(book: NameBook, sounds: string[], wholeWords: boolean): Costs {
  if (sounds.length === 1) return costsOfWord(book, sounds.join(""), wholeWords);
  const allShort = sounds.every(isShort);
  const needed = sounds.filter((sound) => allShort || !isShort(sound));
  const totals = new Map<Listing, { held: number; cost: number }>();
  for (const sound of needed) {
    for (const [listing, cost] of costsOfWord(book, sound, wholeWords)) {
      const total = totals.get(listing);
      totals.set(listing, { held: (total?.held ?? 0) + 1, cost: (total?.cost ?? 0) + cost });
    }
  }
  const optional = sounds
    .filter((sound) => !needed.includes(sound))
    .map((sound) => costsOfWord(book, sound, wholeWords));
  const kept: Costs = new Map();
  for (const [listing, { held, cost }] of totals) {
    if (held < needed.length && held < listing.fullWords) continue;
    const extra = optional.reduce((sum, word) => sum + (word.get(listing) ?? LACKS_SHORT_WORD), 0);
    kept.set(listing, cost + extra + (needed.length - held) * LACKS_WORD);
  }
  return kept;
}

/** The parties whose names sound like a folded search, in ranks from the closest. */
export function similarRanks(book: NameBook, search: string, { wholeWords = false } = {}): Listing[][] {
  const words = search.split(" ");
  const sounds = soundsOf(words.filter(isSpoken).join(" ")).slice(0, MOST_WORDS);
  if (sounds.join("").replace(/[AO]/g, "").length < 2) return [];

  const costs = costsOfName(book, sounds, wholeWords);
  // "ram kumar" may be one word in the book.
  if (sounds.length > 1) keepLowest(costs, costsOfWord(book, sounds.join(""), wholeWords), 1);

  // A number or a sign is never heard wrongly: shop 12 is not shop 13.
  const holdsTheRest = holderOf(words.filter((word) => !isSpoken(word)));
  const ranks: Listing[][] = [];
  for (const [listing, cost] of costs) {
    // Of two names that sound alike, the one with no words left over is the closer.
    const longer = listing.fullWords > sounds.length ? 1 : 0;
    if (holdsTheRest(listing)) (ranks[cost + longer] ??= []).push(listing);
  }
  const closest = ranks.findIndex(Boolean);
  return ranks.slice(closest, closest + MARGIN + 1).filter(Boolean);
}
