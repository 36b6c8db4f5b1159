import { distance } from "fastest-levenshtein";
import { isKnownCurrency } from "@/lib/ledger/currency";
import { foldText } from "@/lib/ledger/fold";
import type { Mode } from "@/lib/ledger/modes";
import type { PartyType } from "@/lib/ledger/types";
import { remembered } from "../collections";
import type { Cell } from "../files/table";
import { monthOf } from "./months";
import { VOCABULARY } from "./vocabulary";

export type Cue = keyof typeof VOCABULARY | "currency";

export interface Wording {
  cues: ReadonlySet<Cue>;
  /** Every word is a known one, so the text is no name and no note. */
  whole: boolean;
}

const LONGEST_PHRASE = 3;
const LONGEST_TEXT = 80;
/** "The customer's", "the customers'". */
const ENDING = /(দের|ের|র|কে|ों)$/;
/** Letters that writers take for one another. */
const PLAINER: Record<string, string> = { "ী": "ি", "ূ": "ু", ণ: "ন", "ी": "ि", "ू": "ु" };

function wordsOf(text: string): string[] {
  const plain = foldText(text.replace(/([a-z]{2})([A-Z])/g, "$1 $2"))
    .replaceAll("'", "")
    .replace(/ী|ূ|ণ|ी|ू/g, (letter) => PLAINER[letter] ?? letter);
  return plain.match(/[\p{L}\p{M}]+|[₹৳$£€]/gu) ?? [];
}

const PHRASES = new Map(
  Object.entries(VOCABULARY).flatMap(([cue, phrases]) =>
    phrases.split(",").map((phrase) => [wordsOf(phrase).join(" "), cue as Cue] as const),
  ),
);

const lettersOf = (word: string): string => [...word].sort().join("");

/** The known word that is one slip away: "Ammount", "Recieved". A short word must have all its letters. */
function spelledRightly(word: string): string {
  if (word.length < 4) return word;
  for (const known of PHRASES.keys()) {
    if (known[0] !== word[0] || known.length < 4 || Math.abs(known.length - word.length) > 2) continue;
    const slips = distance(known, word);
    const shorter = Math.min(known.length, word.length);
    if (slips <= (shorter >= 8 ? 2 : known.length >= 5 ? 1 : 0)) return known;
    if (slips === 2 && lettersOf(known) === lettersOf(word)) return known;
  }
  return word;
}

function read(text: string, forgiving: boolean): Wording {
  const words = text.length > LONGEST_TEXT ? [] : wordsOf(text);
  const cues = new Set<Cue>();
  let whole = words.length > 0;
  for (let at = 0; at < words.length;) {
    const word = words[at] ?? "";
    let length = Math.min(LONGEST_PHRASE, words.length - at);
    while (length > 1 && !PHRASES.has(words.slice(at, at + length).join(" "))) length -= 1;
    const cue =
      PHRASES.get(words.slice(at, (at += length)).join(" ")) ??
      (isKnownCurrency(word) || isKnownCurrency(word.replace(ENDING, "")) ? "currency" : undefined) ??
      (monthOf(word) ? "filler" : PHRASES.get(word.replace(ENDING, ""))) ??
      (forgiving ? PHRASES.get(spelledRightly(word)) : undefined);
    if (!cue) whole = false;
    // "Amount in Rs" is no money coming in.
    else if (
      cue !== "filler" &&
      !(word === "in" && isKnownCurrency(words[at] ?? "") && cues.size > 0 && length === 1)
    )
      cues.add(cue);
  }
  return { cues, whole };
}

const exactly = remembered((text: string) => read(text, false));
const roughly = remembered((text: string) => read(text, true));

/** For text that may be a name or a note, in which a near miss means nothing. */
export const wordingOf = (cell: Cell): Wording => exactly(String(cell));

/** For a heading or a one-word answer, which may be misspelt. */
export const looseWordingOf = (cell: Cell): Wording => roughly(String(cell));

export function firstCue<Wanted extends Cue>(
  { cues }: Wording,
  wanted: readonly Wanted[],
): Wanted | undefined {
  return wanted.find((cue) => cues.has(cue));
}

export function partyTypeIn({ cues }: Wording): PartyType | undefined {
  if (cues.has("customer") === cues.has("supplier")) return undefined;
  return cues.has("customer") ? "customer" : "supplier";
}

/** The mode that goes with a side, as in "UPI received". There, "Credit" is no mode. */
export function modeBeside(wording: Wording): Mode | undefined {
  const cue = firstCue(wording, ["discount", "writeOff", "online", "cash"]);
  return cue === "writeOff" ? "write-off" : cue;
}

export function modeIn(wording: Wording): Mode | undefined {
  return modeBeside(wording) ?? (firstCue(wording, ["loan", "credit", "due"]) && "credit");
}
