import { countGraphemes } from "unicode-segmenter/grapheme";

/** More than the longest conjunct or emoji takes; it bounds a pile of marks on one letter. */
const MAX_UNITS_PER_CHARACTER = 16;

// SQLite cuts text at a NUL, and half a surrogate pair has no UTF-8 form.
const UNSTORABLE = /[\0-\x08\x0e-\x1f\x7f\ufeff\ud800-\udfff]/gu;

/** Typed or pasted text of several lines, as it is stored. */
export function tidyText(text: string): string {
  return text.replace(UNSTORABLE, "").replace(/\r\n?/g, "\n").trim();
}

/** Text of one line. Joiners are kept, since they shape letters, but alone they are no text. */
export function tidyLine(text: string): string {
  const line = tidyText(text).replace(/\s+/g, " ");
  return /^[ \u200b-\u200f\u2060]*$/.test(line) ? "" : line;
}

/** A conjunct or an emoji counts as one. Text far past `limit` is not walked. */
export function countCharacters(text: string, limit: number): number {
  return text.length > limit * MAX_UNITS_PER_CHARACTER ? text.length : countGraphemes(text);
}

export function fitsLength(text: string, limit: number): boolean {
  return text.length <= limit || countCharacters(text, limit) <= limit;
}
