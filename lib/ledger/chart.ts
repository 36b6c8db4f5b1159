import { dayOf, splitSpan, unitSpan, type CalendarUnit, type Span, type Starts } from "./periods";

/** More would be too narrow for a finger. */
export const MAX_BARS = 13;

const LONGEST_DAY_MS = 25 * 3_600_000;
const MOST_DAYS = { day: 1, week: 7, month: 31 };

export interface BarSpans {
  unit: CalendarUnit;
  spans: Span[];
}

/** The bars that cover a range: the finest of days, weeks, months and years of which few enough do. */
export function barSpans(range: Span, starts?: Starts): BarSpans {
  for (const unit of ["day", "week", "month"] as const) {
    if (range.to - range.from > MAX_BARS * MOST_DAYS[unit] * LONGEST_DAY_MS) continue;
    const spans = splitSpan(range, unit, starts);
    if (spans.length <= MAX_BARS) return { unit, spans };
  }
  const years = splitSpan(range, "year", starts);
  const each = Math.ceil(years.length / MAX_BARS);
  const edges = years.filter((_, index) => index % each === 0).map(({ from }) => from);
  return { unit: "year", spans: edges.map((from, index) => ({ from, to: edges[index + 1] ?? range.to })) };
}

/** The bars of all time: whole days, weeks, months or years, from the book's first entry to its last. */
export function wholeBarSpans(book: Span, starts?: Starts): BarSpans {
  const { unit, spans } = barSpans(book, starts);
  const whole = {
    from: unitSpan(unit, dayOf(book.from), 0, starts).from,
    to: unitSpan(unit, dayOf(book.to - 1), 0, starts).to,
  };
  return {
    unit,
    spans: spans.map(({ from, to }) => ({
      from: from === book.from ? whole.from : from,
      to: to === book.to ? whole.to : to,
    })),
  };
}
