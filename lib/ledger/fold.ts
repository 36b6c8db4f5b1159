import { MAX_LENGTH } from "@/constants/limits";
import { toAsciiDigits } from "./digits";

const LATIN_ACCENTS = /[\u0300-\u036f]/g;
const INVISIBLE = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufe0f\ufeff]/g;

/** What a reader takes for one letter or sign, though Unicode's normal forms keep the two apart. */
const LOOKALIKES: Record<string, string> = {
  ς: "σ",
  ø: "o",
  ł: "l",
  đ: "d",
  "‘": "'",
  "’": "'",
  "‐": "-",
  "–": "-",
  ৎ: "ত্",
  অা: "আ",
  अा: "आ",
  अो: "ओ",
  अौ: "औ",
  "ाे": "ो",
  "ाै": "ौ",
};
const LOOKALIKE = new RegExp(Object.keys(LOOKALIKES).join("|"), "g");

/** The Devanagari nukta and the Bengali chandrabindu. Bengali's nukta stays: it makes ড়, ঢ় and য় other letters. */
const OPTIONAL_MARKS = /\u093c|\u0981/g;
const CHANDRABINDU = /\u0901/g;
const ANUSVARA = "\u0902";

/** Words of ASCII with single spaces between them, which need only lower case. */
const PLAIN = /^(?:[!-~]+(?: [!-~]+)*)?$/;

/** The form in which text is searched. It is stored, so a change here needs a migration. */
export function foldText(text: string): string {
  if (PLAIN.test(text)) return text.toLowerCase();
  return foldKeepingMarks(text.normalize("NFD").replace(OPTIONAL_MARKS, "").replace(CHANDRABINDU, ANUSVARA));
}

/** The form from which sounds are read: a mark that writers may leave out still tells how a word is said. */
export function foldKeepingMarks(text: string): string {
  // Through upper case and back, ß becomes ss and ı becomes i.
  const lowered = text.replace(INVISIBLE, "").normalize("NFKD").toLowerCase().toUpperCase().toLowerCase();
  return toAsciiDigits(lowered)
    .replace(LATIN_ACCENTS, "")
    .normalize("NFC")
    .replace(LOOKALIKE, (letter) => LOOKALIKES[letter] ?? letter)
    .replace(/\s+/g, " ")
    .trim();
}

/** A search, folded and cut to its limit. */
export function foldSearch(query: string): string {
  return foldText(query.slice(0, MAX_LENGTH.search));
}

/** The distinct folded words of a search. */
export function searchWords(query: string): string[] {
  return [...new Set(foldSearch(query).split(" "))].filter(Boolean);
}
