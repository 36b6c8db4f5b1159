import { countGraphemes } from "unicode-segmenter/grapheme";

/** More than the longest conjunct or emoji takes; it bounds a pile of marks on one letter. */
const MAX_UNITS_PER_CHARACTER = 16;

// SQLite cuts text at a NUL, and half a surrogate pair has no UTF-8 form.
const UNSTORABLE = /[\0-\x08\x0e-\x1f\x7f\ufeff\ud800-\udfff]/gu;

/** Typed or pasted text of several lines, as it is stored. */
export function tidyText(text: string): string {
  return text.replace(UNSTORABLE, "").replace(/\r\n?/g, "\n").trim();
}

export function tidyLine(text: string): string {
  return tidyText(text).replace(/\s+/g, " ");
}

/** A conjunct or an emoji counts as one. Text far past `limit` is not walked. */
export function countCharacters(text: string, limit: number): number {
  return text.length > limit * MAX_UNITS_PER_CHARACTER ? text.length : countGraphemes(text);
}

export function fitsLength(text: string, limit: number): boolean {
  return text.length <= limit || countCharacters(text, limit) <= limit;
}
