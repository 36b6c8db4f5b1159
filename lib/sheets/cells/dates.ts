import { foldText } from "@/lib/ledger/fold";
import { remembered } from "../collections";
import type { Cell } from "../files/table";
import { monthOf } from "./months";
import { serialAsText } from "./serials";

/** As much of a date as a cell says. */
export interface WrittenDate {
  year?: number;
  month?: number;
  day?: number;
  /** The numbers of 03/04/26 or 03/04, whose order the cell cannot tell. */
  unordered?: number[];
  /** Milliseconds since midnight. */
  clock?: number;
  /** Minutes east of UTC. Without it, the time is the wall clock's. */
  offset?: number;
  /** It is a plain number, and a date only if its column holds such dates. */
  bare?: boolean;
}

export const DATE_ORDERS = ["dmy", "mdy", "ymd"] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const ISO = /^(\d{4})-(\d\d)-(\d\d)(?:[T ](\d\d):(\d\d)(?::(\d\d(?:\.\d+)?))?)?$/;
const CLOCK = /(\d{1,2}):(\d\d)(?::(\d\d(?:\.\d+)?))?|(?:^|\s)(\d{1,2})(?:\.(\d\d))?(?= ?[ap]\.?m\b)/;
const ZONE = /^ ?(?:z|(?:utc|gmt)? ?([+-])(\d\d):?(\d\d)?|utc|gmt)(?: \(.*\))?$/;
const MORNING = /(^|[^a-z])a\.?m\b|সকাল|ভোর|পূর্বাহ্ণ|सुबह|पूर्वाह्न/;
const LATER = /(^|[^a-z])p\.?m\b|দুপুর|বিকেল|বিকাল|সন্ধ্যা|অপরাহ্ণ|दोपहर|शाम|अपराह्न/;
const NIGHT = /রাত|रात/;
const IDLE_WORD =
  /^(st|nd|rd|th|t|at|of|on|ist|hrs|(sun|mon|tue|wed|thu|fri|sat)(s|r|rs|[a-z]*day)?|ই|লা|রা|ঠা|শে|ইং|টা|(রবি|সোম|মঙ্গল|বুধ|বৃহস্পতি|শুক্র|শনি)(বার)?|(रवि|सोम|मंगल|बुध|गुरु|शुक्र|शनि)(वार)?)$/;
const LONGEST_DATE = 70;

/** Spreadsheets part the centuries at about this year, and no ledger here is older. */
const fullYear = (year: number): number => (year >= 100 ? year : year + (year < 70 ? 2000 : 1900));

function clockOf(hours: number, minutes = "0", seconds = "0"): number | undefined {
  if (hours > 23 || Number(minutes) > 59 || Number(seconds) >= 60) return undefined;
  return (hours * 60 + Number(minutes)) * 60_000 + Math.round(Number(seconds) * 1000);
}

/** Takes the time out of folded text, and gives what is left. */
function takeClock(text: string): [Pick<WrittenDate, "clock" | "offset">, string] {
  const found = CLOCK.exec(text);
  if (!found) return [{}, text];
  let hours = Number(found[1] ?? found[4]);
  const atNight = NIGHT.test(text);
  if (hours <= 12 && (atNight || LATER.test(text) || MORNING.test(text)))
    hours = (hours % 12) + (LATER.test(text) || (atNight && hours % 12 >= 6) ? 12 : 0);
  const after = text.slice(found.index + found[0].length);
  const zone = ZONE.exec(after);
  const offset = zone
    ? (zone[1] === "-" ? -1 : 1) * (Number(zone[2] ?? 0) * 60 + Number(zone[3] ?? 0))
    : undefined;
  const rest = `${text.slice(0, found.index)} ${zone ? "" : after}`;
  return [
    { clock: clockOf(hours, found[2] ?? found[5], found[3]), offset },
    rest.replace(MORNING, " ").replace(LATER, " ").replace(NIGHT, " "),
  ];
}

function bareDate(digits: string): WrittenDate | undefined {
  const value = Number(digits);
  if (/^\d{5}(\.\d+)?$/.test(digits)) return readDate(serialAsText(value) ?? "");
  if (/^(19|20)\d\d(0\d|1[0-2])\d\d$/.test(digits)) return readDate(digits.replace(/(....)(..)/, "$1-$2-"));
  if (/^\d{4}(19|20)\d\d$/.test(digits)) return readDate(digits.replace(/(..)(..)/, "$1/$2/"));
  if (/^1\d{9}(\d{3})?$/.test(digits))
    return readDate(new Date(Number(digits.padEnd(13, "0"))).toISOString());
  return /^\d\d?$/.test(digits) && value >= 1 && value <= 31 ? { day: value } : undefined;
}

function dayIn(text: string): WrittenDate | undefined {
  const words = (text.match(/[\p{L}\p{M}]+/gu) ?? []).filter((word) => !IDLE_WORD.test(word));
  const written: string[] = text.match(/\d+/g) ?? [];
  if (words.length > 1 || written.some(({ length }) => length === 3 || length > 4)) return undefined;
  const numbers = written.map(Number);
  const [first, second, third] = numbers;
  // 32/01/26 is a slip, and no day of 2032.
  if (first === undefined || (first > 31 && first < 100)) return undefined;
  if (words[0] !== undefined) {
    const month = monthOf(words[0]);
    if (!month || third !== undefined) return undefined;
    if (first > 31) return { year: first, month, day: second };
    return { day: first, month, year: second === undefined ? undefined : fullYear(second) };
  }
  if (second === undefined || !/^\D*\d+ ?([-/.\\।|_ ]) ?\d+( ?[-/.\\।|_ ] ?\d+)?\D*$/.test(text))
    return undefined;
  if (first > 31) return third === undefined ? undefined : { year: first, month: second, day: third };
  // ₹12.05 is money.
  return second > 31 || (third === undefined && text.includes(".")) ? undefined : { unordered: numbers };
}

const knownDayIn = remembered(dayIn);

const readWritten = remembered((written: string): WrittenDate | undefined => {
  const text = /^[!-~]+( [!-~]+)*$/.test(written) ? written.toLowerCase() : foldText(written);
  if (/^\d+(\.\d+)?$/.test(text)) {
    const date = bareDate(text);
    return date && { ...date, bare: true };
  }
  const [time, rest] = takeClock(text);
  const day = knownDayIn(rest);
  return day && { ...day, ...time };
});

export function readDate(cell: Cell): WrittenDate | undefined {
  const written = String(cell);
  const iso = ISO.exec(written);
  if (iso) {
    const clock = iso[4] === undefined ? undefined : clockOf(Number(iso[4]), iso[5], iso[6]);
    return { year: Number(iso[1]), month: Number(iso[2]), day: Number(iso[3]), clock };
  }
  return written === "" || written.length > LONGEST_DATE ? undefined : readWritten(written);
}

/** A cell of a column of times, as milliseconds since midnight. */
export function readTime(cell: Cell): number | undefined {
  const isShare = /^0\.\d{3,}$/.test(String(cell)) || (typeof cell === "number" && cell < 1);
  const text = isShare
    ? (serialAsText(Number(cell)) ?? "")
    : typeof cell === "number"
      ? cell.toFixed(2)
      : cell;
  return takeClock(foldText(text.slice(0, LONGEST_DATE)).replace(/^(\d\d?)\.(\d\d)$/, "$1:$2"))[0].clock;
}

/** Whether a cell can be nothing but a date. */
export function isDate(cell: Cell): boolean {
  const date = readDate(cell);
  return date !== undefined && !date.bare;
}

export function inOrder(date: WrittenDate, order: DateOrder): WrittenDate {
  const { unordered, clock, offset } = date;
  if (!unordered) return date;
  const parts = unordered.length === 3 ? order : order.replace("y", "");
  const year = unordered[parts.indexOf("y")];
  const [month, day] = [unordered[parts.indexOf("m")], unordered[parts.indexOf("d")]];
  return { year: year === undefined ? undefined : fullYear(year), month, day, clock, offset };
}

export interface MonthNamed {
  year: number;
  /** Absent where only a year is named. */
  month?: number;
  /** It starts a period that runs into the next year. */
  runsOn: boolean;
}

/** The month that a heading or a title starts from: "April 2023", "1-Apr-23 to 31-Mar-24", "FY 2023-24". */
export function monthNamedIn(heading: string): MonthNamed | undefined {
  const text = foldText(heading.slice(0, 300));
  const named = [
    ...text.matchAll(/([\p{L}\p{M}]+)(?:[ ,.॰]+(?:\d\d?, ?)?(\d{4})|[-/'] ?(\d{4}|\d\d))(?!\d)/gu),
  ].flatMap(([, word = "", long, short]) =>
    monthOf(word) ? { month: monthOf(word), year: fullYear(Number(long ?? short)) } : [],
  );
  const [first, last] = named;
  if (first) return { ...first, runsOn: last !== undefined && last.year > first.year };
  const [, from, to] = /\b(20\d\d) ?- ?(?:20)?(\d\d)\b(?![-/])/.exec(text) ?? [];
  if (from && fullYear(Number(to)) === Number(from) + 1) return { year: Number(from), runsOn: true };
  const years = new Set(text.match(/\b20[0-4]\d\b(?![.,]\d)/g));
  return years.size === 1 ? { year: Number([...years][0]), runsOn: false } : undefined;
}
