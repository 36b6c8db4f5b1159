import { foldText } from "../fold";

/** No calling code begins another, so its first digits tell its length. */
const CALLING_CODE = /^([17]|2[07]|3[0-469]|4[013-9]|5[1-8]|6[0-6]|8[1246]|9[0-58]|\d{3})/;

/** A mobile's national number. A longer number holds its country code, even with no plus before it. */
const USUAL_LENGTH = 10;

/** With its country code. More digits than these, in groups, are more than one number. */
const LONGEST_NUMBER = 13;
const SHORTEST_LANDLINE = 6;
const SHORTEST_SERVICE_NUMBER = 3;

/** Fewer digits tell no phone from the rest. */
const TELLING_DIGITS = 5;

/** Digits and what may stand between those of one number. A slash may only follow an area code. */
const DIGIT_RUN = /(?:\+ ?|0\d{1,4}\/)?\d(?:[ ().-]*\d)*/g;

/** Stands before each national number in a key. No folded search can hold it. */
const NATIONAL = "\t";

const digitsOf = (phone: string): string => phone.replace(/\D/g, "");
const withoutZeros = (digits: string): string => digits.replace(/^0+/, "");
const hasPlus = (phone: string): boolean => /^\(?\+/.test(phone);

/** The number without its country code or leading zero. */
function nationalNumber(phone: string): string {
  const digits = digitsOf(phone);
  const significant = withoutZeros(digits);
  const hasCode = hasPlus(phone) || digits.startsWith("00") || significant.length > USUAL_LENGTH;
  return hasCode ? withoutZeros(significant.replace(CALLING_CODE, "")) : significant;
}

const oddnessOf = (numbers: string[]): number =>
  numbers.reduce((sum, number) => sum + (nationalNumber(number).length - USUAL_LENGTH) ** 2, 0);

/** A space stands both within a number and between two, so the cut is where the lengths come out most usual. */
function numbersOfGroups(groups: string[]): string[] {
  const whole = groups.join("");
  const fits = (number: string): boolean => withoutZeros(digitsOf(number)).length <= LONGEST_NUMBER;
  if (fits(whole) || nationalNumber(whole).length <= USUAL_LENGTH) return [whole];
  const readings = groups.flatMap((_, cut) => {
    const first = groups.slice(0, cut).join("");
    const rest = groups.slice(cut);
    const isCut = [first, rest.join("")].every((part) => nationalNumber(part).length >= SHORTEST_LANDLINE);
    return isCut && fits(first)
      ? [{ first, rest, oddness: oddnessOf([first, rest.join("")].filter(fits)) }]
      : [];
  });
  const [best] = readings.sort((one, other) => one.oddness - other.oddness);
  return best ? [best.first, ...numbersOfGroups(best.rest)] : [whole];
}

/** The numbers in a phone field, as digits after any plus, so that none can carry a dial code such as *#…#. */
export function phoneNumbersOf(text: string): string[] {
  const runs = foldText(text).match(DIGIT_RUN) ?? [];
  const numbers = [...new Set(runs.flatMap((run) => numbersOfGroups(run.split(/[^+\d]+/))))];
  const ofLength = (fewest: number): string[] =>
    numbers.filter((number) => digitsOf(number).length >= fewest);
  // Beside a full number, a few digits are an extension or a stall.
  const full = ofLength(TELLING_DIGITS);
  return full.length > 0 ? full : ofLength(SHORTEST_SERVICE_NUMBER);
}

/** A phone as it is searched: as written, then each number as digits and as a national number. It is stored. */
export function phoneKeyOf(phone: string): string {
  const numbers = phoneNumbersOf(phone).map((number) => digitsOf(number) + NATIONAL + nationalNumber(number));
  return [foldText(phone), ...numbers].join(" ");
}

export function isDialled(word: string): boolean {
  return /^[\d+().-]+$/.test(word);
}

/** Texts of which a phone's key holds one if `typed` is a part of that phone. */
export function phoneFragments(typed: string): string[] {
  const national = nationalNumber(typed);
  // Zeros before a few digits are more likely a number's middle than a prefix.
  const isStart = national.length >= (hasPlus(typed) ? 1 : TELLING_DIGITS);
  return [digitsOf(typed), isStart ? NATIONAL + national : ""].filter(Boolean);
}

export function nationalKeysOf(key: string): string[] {
  return key.match(/\t\d+/g) ?? [];
}

/** Tells whether another key has one of this key's numbers, however each was written. */
export function sharesNumberWith(key: string): (other: string) => boolean {
  const nationals = nationalKeysOf(key);
  return (other) => nationals.some((national) => other.endsWith(national) || other.includes(`${national} `));
}
