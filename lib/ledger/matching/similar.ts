import { holderOf } from "./exact";
import { soundAsInitials } from "./initials";
import type { Listing, NameBook, SearchKeys } from "./name-book";
import { allowanceFor } from "./sound-costs";
import { soundingLike } from "./sound-index";
import { isShort, spokenWords } from "./sounds";
import { titleOf, withoutTitles } from "./titles";

/** A name is left out when another is this much closer. */
const MARGIN = 7;

/** While a list is this short it has room for long shots: names past the margin, or this far past the allowance. */
const SHORT_LIST = 5;
const STRETCH = 3;

/** Each word costs a walk of the index, and these many tell any name from the rest. */
const MOST_WORDS = 6;

/** What it costs a name to lack a typed initial or title, and to lack a full word. */
const LACKS_SHORT_WORD = 4;
const LACKS_WORD = 9;

/** Of two names that sound alike, the one with no words left over is the closer. */
const WORDS_LEFT_OVER = 1;

/** Any short word may be initials, so that reading has to be heard almost exactly. */
const AS_INITIALS = { wholeWords: true, allowance: 3 };

/** Besides letters and their stops: "M/s", and the zero that Hindi types for its abbreviation sign, as in मो०. */
const isSpoken = (word: string): boolean =>
  /^(m\/s|[\u0900-\u0963]0|[a-z\u0900-\u09ff.,:'-])+$/.test(word) && /[^.,:'-]/.test(word);

interface Word {
  written: string;
  sound: string;
}

type Costs = Map<Listing, number>;

function keepLowest(costs: Costs, others: Costs, extra: number): void {
  for (const [listing, cost] of others)
    costs.set(listing, Math.min(cost + extra, costs.get(listing) ?? Infinity));
}

function costsOfWord(book: NameBook, { written, sound }: Word, wholeWords: boolean): Costs {
  const allowance = allowanceFor(sound) + (wholeWords ? 0 : STRETCH);
  const costs = soundingLike(book.bySound, sound, { wholeWords, allowance });
  const initials = soundAsInitials(written, sound);
  if (initials) keepLowest(costs, soundingLike(book.bySound, initials, AS_INITIALS), 1);
  const title = titleOf(sound);
  for (const listing of (title && book.byTitle.get(title)) ?? []) costs.set(listing, 0);
  return costs;
}

/** A name must have every full word typed, unless each of its own was typed: "Ravi Stores" finds "Ravi". */
function costsOfName(book: NameBook, words: Word[], wholeWords: boolean): Costs {
  if (words.length === 1) return costsOfWord(book, words[0]!, wholeWords);
  const untitled = withoutTitles(words.map(({ sound }) => sound));
  const telling = untitled.every(isShort) ? untitled : untitled.filter((sound) => !isShort(sound));
  const needed = words.filter(({ sound }) => telling.includes(sound));
  const totals = new Map<Listing, { held: number; cost: number }>();
  for (const word of needed) {
    for (const [listing, cost] of costsOfWord(book, word, wholeWords)) {
      const total = totals.get(listing);
      totals.set(listing, { held: (total?.held ?? 0) + 1, cost: (total?.cost ?? 0) + cost });
    }
  }
  const optional = words
    .filter((word) => !needed.includes(word))
    .map((word) => costsOfWord(book, word, wholeWords));
  const kept: Costs = new Map();
  for (const [listing, { held, cost }] of totals) {
    if (held < needed.length && held < listing.fullWords) continue;
    const extra = optional.reduce((sum, word) => sum + (word.get(listing) ?? LACKS_SHORT_WORD), 0);
    kept.set(listing, cost + extra + (needed.length - held) * LACKS_WORD);
  }
  return kept;
}

/** Of ranks indexed by cost, those near the closest, then long shots for as long as the list fits its room. */
function closestRanks(ranks: Listing[][], allowance: number, room: number): Listing[][] {
  const near = Math.min(ranks.findIndex(Boolean) + MARGIN, allowance);
  let listed = 0;
  return ranks.filter((rank, cost) => {
    listed += rank.length;
    return cost <= near || listed <= room;
  });
}

/** The parties whose names sound like a typed one, in ranks from the closest. */
export function similarRanks(book: NameBook, typed: SearchKeys, { wholeWords = false } = {}): Listing[][] {
  const sounds = typed.sounds.split(" ").slice(0, MOST_WORDS);
  if (sounds.join("").replace(/[AO]/g, "").length < 2) return [];

  const written = spokenWords(typed.name);
  const words = sounds.map((sound, place) => ({ sound, written: written[place] ?? "" }));
  const costs = costsOfName(book, words, wholeWords);
  // "ram kumar" may be one word in the book, and so may "sri ram".
  const untitled = withoutTitles(sounds);
  for (const joined of new Set([sounds.join(""), untitled.join("")])) {
    if (!sounds.includes(joined)) keepLowest(costs, soundingLike(book.bySound, joined, { wholeWords }), 1);
  }

  // A number or a sign is never heard wrongly: shop 12 is not shop 13.
  const holdsTheRest = holderOf(typed.name.split(" ").filter((word) => !isSpoken(word)));
  const ranks: Listing[][] = [];
  for (const [listing, cost] of costs) {
    const longer = listing.fullWords > untitled.length ? WORDS_LEFT_OVER : 0;
    if (holdsTheRest(listing)) (ranks[cost + longer] ??= []).push(listing);
  }
  // A second word that matches bears out a long shot.
  const titles = sounds.length - untitled.length;
  const allowance =
    untitled.length > 1 ? Infinity : allowanceFor(untitled.join("")) + titles * LACKS_SHORT_WORD;
  return closestRanks(ranks, allowance + WORDS_LEFT_OVER, wholeWords ? 0 : SHORT_LIST);
}
