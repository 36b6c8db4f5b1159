import { foldText } from "../fold";

/** No calling code begins another, so its first digits tell its length. */
const CALLING_CODE = /^([17]|2[07]|3[0-469]|4[013-9]|5[1-8]|6[0-6]|8[1246]|9[0-58]|\d{3})/;

/** A longer number holds its country code, even with no plus before it. */
const LONGEST_LOCAL_NUMBER = 10;

/** Stands before the national number in a key. No folded search can hold it. */
const NATIONAL = "\t";

const digitsOf = (phone: string): string => phone.replace(/\D/g, "");

/** The number without its country code or leading zero. */
function nationalNumber(phone: string): string {
  const digits = digitsOf(phone);
  const significant = digits.replace(/^0+/, "");
  const hasCode =
    /^\(?\+/.test(phone) || digits.startsWith("00") || significant.length > LONGEST_LOCAL_NUMBER;
  return hasCode ? significant.replace(CALLING_CODE, "").replace(/^0+/, "") : significant;
}

/** A phone as it is searched: as written, as digits, and as a national number. It is stored. */
export function phoneKeyOf(phone: string): string {
  const written = foldText(phone);
  return written && `${written} ${digitsOf(written)}${NATIONAL}${nationalNumber(written)}`;
}

export function isDialled(word: string): boolean {
  return /^[\d+().-]+$/.test(word);
}

/** Texts of which a phone's key holds one if `typed` is a part of that phone. */
export function phoneFragments(typed: string): string[] {
  const national = nationalNumber(typed);
  return [digitsOf(typed), national && NATIONAL + national].filter(Boolean);
}

/** What the keys of one number end with, however it was written. Nothing for a key with no digits. */
export function phoneEnding(key: string): string | undefined {
  return /\t\d+$/.exec(key)?.[0];
}
