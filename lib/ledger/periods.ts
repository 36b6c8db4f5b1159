import { startOfWeek } from "date-fns/startOfWeek";
import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { addWeeks } from "date-fns/addWeeks";
import { addYears } from "date-fns/addYears";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { differenceInCalendarMonths } from "date-fns/differenceInCalendarMonths";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";
import { startOfDay } from "date-fns/startOfDay";
import { startOfMonth } from "date-fns/startOfMonth";
import { END_OF_TIME, FIRST_INSTANT } from "@/constants/limits";
import type { Instant } from "./types";

/** A day on the phone's calendar, as "2027-01-06". */
export type LocalDay = string;

/** From `from` up to, and not including, `to`. */
export interface Span {
  from: Instant;
  to: Instant;
}

export type CalendarUnit = "day" | "week" | "month" | "year";

/** A period with an `offset` counts from today (yesterday is day −1), so it moves at midnight. The others stay put. */
export type Period =
  | { unit: CalendarUnit; offset: number }
  | { unit: CalendarUnit; first: LocalDay }
  | { unit: "dates"; first: LocalDay; last: LocalDay }
  | { unit: "all" };

export const WEEK_STARTS = ["saturday", "sunday", "monday"] as const;
export const YEAR_STARTS = ["january", "april", "july", "boishakh"] as const;

/** When the owner's week and year begin. */
export interface Starts {
  weekStart: (typeof WEEK_STARTS)[number];
  yearStart: (typeof YEAR_STARTS)[number];
}

export const USUAL_STARTS: Starts = { weekStart: "monday", yearStart: "january" };

export const ALL_TIME: Span = { from: FIRST_INSTANT, to: END_OF_TIME };

export const NAMED_PERIODS = {
  today: { unit: "day", offset: 0 },
  yesterday: { unit: "day", offset: -1 },
  week: { unit: "week", offset: 0 },
  month: { unit: "month", offset: 0 },
  "last-month": { unit: "month", offset: -1 },
  year: { unit: "year", offset: 0 },
  all: { unit: "all" },
} as const satisfies Record<string, Period>;
export type PeriodName = keyof typeof NAMED_PERIODS;

const WEEKDAYS = { saturday: 6, sunday: 0, monday: 1 } as const;

/** The month, from 0, and the day. Pohela Boishakh is as in Bangladesh's calendar. */
const NEW_YEARS = { january: [0, 1], april: [3, 1], july: [6, 1], boishakh: [3, 14] } as const;

function startOfOwnYear(date: Date, { yearStart }: Starts): Date {
  const [month, day] = NEW_YEARS[yearStart];
  const newYear = new Date(date.getFullYear(), month, day);
  return date < newYear ? new Date(date.getFullYear() - 1, month, day) : newYear;
}

const UNITS: Record<
  CalendarUnit,
  { start(date: Date, starts: Starts): Date; add(date: Date | Instant, count: number): Date }
> = {
  day: { start: (date) => startOfDay(date), add: addDays },
  week: {
    start: (date, { weekStart }) => startOfWeek(date, { weekStartsOn: WEEKDAYS[weekStart] }),
    add: addWeeks,
  },
  month: { start: (date) => startOfMonth(date), add: addMonths },
  year: { start: startOfOwnYear, add: addYears },
};

export function dayOf(at: Instant | Date): LocalDay {
  return formatISO(at, { representation: "date" });
}

export function shiftDay(day: LocalDay, days: number): LocalDay {
  return dayOf(addDays(parseISO(day), days));
}

/** The local day, week, month or year that lies `offset` of them from the one holding `day`. */
export function unitSpan(unit: CalendarUnit, day: LocalDay, offset = 0, starts: Starts = USUAL_STARTS): Span {
  const { start, add } = UNITS[unit];
  const edge = (steps: number): Instant => start(add(parseISO(day), steps), starts).getTime();
  return { from: edge(offset), to: edge(offset + 1) };
}

/** The local day that holds an instant. */
export function daySpan(at: Instant): Span {
  return unitSpan("day", dayOf(at));
}

export function spanOf(period: Period, today: LocalDay, starts?: Starts): Span {
  if (period.unit === "all") return ALL_TIME;
  if ("offset" in period) return unitSpan(period.unit, today, period.offset, starts);
  if (period.unit !== "dates") return unitSpan(period.unit, period.first, 0, starts);
  return { from: unitSpan("day", period.first).from, to: unitSpan("day", period.last).to };
}

export function sameSpan(one: Span, other: Span): boolean {
  return one.from === other.from && one.to === other.to;
}

function datesOf({ from, to }: Span): Period {
  return { unit: "dates", first: dayOf(from), last: dayOf(to - 1) };
}

/** The fixed period that covers a span of whole local days: a calendar period if one fits, or else its dates. */
export function periodOf(span: Span, starts?: Starts): Period {
  const first = dayOf(span.from);
  const unit = (Object.keys(UNITS) as CalendarUnit[]).find((each) =>
    sameSpan(unitSpan(each, first, 0, starts), span),
  );
  return unit ? { unit, first } : datesOf(span);
}

export function holds(span: Span, at: Instant): boolean {
  return span.from <= at && at < span.to;
}

/** Whole months, and so whole years, move by their number of months; other days by their number of days. */
function stepSpan({ from, to }: Span, steps: number): Span {
  const inMonths = [from, to].every((edge) => new Date(edge).getDate() === 1);
  const length = (inMonths ? differenceInCalendarMonths : differenceInCalendarDays)(to, from);
  const { add } = UNITS[inMonths ? "month" : "day"];
  const moved = (edge: Instant): Instant => startOfDay(add(edge, steps * length)).getTime();
  return { from: moved(from), to: moved(to) };
}

/** The fixed period of the same length, `steps` later. It stops at the years that an entry can have. */
export function stepPeriod(period: Period, steps: number, today: LocalDay, starts?: Starts): Period {
  if (period.unit === "all") return period;
  const present = spanOf(period, today, starts);
  const stepped =
    period.unit === "dates"
      ? stepSpan(present, steps)
      : unitSpan(period.unit, dayOf(present.from), steps, starts);
  const span = overlap(stepped, ALL_TIME);
  if (span.from >= span.to) return period;
  return period.unit === "dates" ? datesOf(span) : { unit: period.unit, first: dayOf(span.from) };
}

/** The name that a calendar period goes by today. */
export function nameOfPeriod(period: Period, today: LocalDay, starts?: Starts): PeriodName | undefined {
  return (Object.keys(NAMED_PERIODS) as PeriodName[]).find((name) => {
    const named = NAMED_PERIODS[name];
    return (
      named.unit === period.unit && sameSpan(spanOf(named, today, starts), spanOf(period, today, starts))
    );
  });
}

/** The same wall-clock time on another day. */
export function onDay(at: Instant, day: LocalDay): Instant {
  const target = parseISO(day);
  return new Date(at).setFullYear(target.getFullYear(), target.getMonth(), target.getDate());
}

/** What two spans share. It is empty, with `from` at or past `to`, if they do not meet. */
export function overlap(one: Span, other: Span): Span {
  return { from: Math.max(one.from, other.from), to: Math.min(one.to, other.to) };
}

/** Cuts a span at the edges of local days, weeks, months or years. Oldest first; the two ends may be partial. */
export function splitSpan(span: Span, unit: CalendarUnit, starts?: Starts): Span[] {
  const parts: Span[] = [];
  for (let { from } = span; from < span.to;) {
    const to = Math.min(unitSpan(unit, dayOf(from), 0, starts).to, span.to);
    parts.push({ from, to });
    from = to;
  }
  return parts;
}
