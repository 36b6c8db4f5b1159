import { barSpans, wholeBarSpans } from "@/lib/ledger/chart";
import { groupByDay } from "@/lib/ledger/day-groups";
import type { CashTotals } from "@/lib/ledger/flow";
import { ALL_TIME, daySpan, holds, overlap, type CalendarUnit, type Span } from "@/lib/ledger/periods";
import type { Flow } from "@/lib/ledger/types";
import type { PageRequest, Sql } from "../core/sql";
import { bookSpan, cashTotals } from "../figures/day-totals";
import { entryPage, type EntryKey, type ListedEntry } from "./entry-pages";

export type SpanFlow = Span & Flow;

export interface CashLine extends ListedEntry {
  /** The totals of the entry's whole local day. */
  day: Flow | undefined;
}

export interface ChartBars {
  unit: CalendarUnit;
  bars: SpanFlow[];
}

export interface RangeTotals {
  span: Span;
  range: CashTotals;
}

export interface CashOverview extends RangeTotals {
  today: CashTotals;
  chart: ChartBars;
  bookIsEmpty: boolean;
}

type SpanTotals = Span & CashTotals;

async function totalsOver<const Spans extends Span[]>(
  sql: Sql,
  spans: Spans,
): Promise<{ [Place in keyof Spans]: SpanTotals }> {
  const totals = await cashTotals(sql, spans);
  return spans.map((span, place) => ({ ...span, ...totals[place] })) as {
    [Place in keyof Spans]: SpanTotals;
  };
}

export async function rangeTotals(sql: Sql, span: Span): Promise<RangeTotals> {
  const [range] = await totalsOver(sql, [span]);
  return { span, range };
}

export async function cashOverview(sql: Sql, span: Span, todaySpan: Span): Promise<CashOverview> {
  const book = await bookSpan(sql);
  const isAllTime = span.from === ALL_TIME.from && span.to === ALL_TIME.to;
  const { unit, spans } = isAllTime ? wholeBarSpans(book ?? todaySpan) : barSpans(overlap(span, ALL_TIME));
  const [today, range, ...bars] = await totalsOver(sql, [todaySpan, span, ...spans]);
  return { span, today, range, chart: { unit, bars }, bookIsEmpty: book === null };
}

/** The local days of entries that are in order. */
export function daysOf(entries: ListedEntry[]): Span[] {
  return groupByDay(entries)
    .filter(({ opensDay }) => opensDay)
    .map(({ entry }) => daySpan(entry.occurredAt));
}

export function withDays(entries: ListedEntry[], days: SpanFlow[]): CashLine[] {
  return entries.map((entry) => ({ ...entry, day: days.find((day) => holds(day, entry.occurredAt)) }));
}

/** A page of every entry in a span, newest first. */
export async function cashPage(sql: Sql, span: Span, page: PageRequest<EntryKey>): Promise<CashLine[]> {
  const entries = await entryPage(sql, span, [], page);
  return withDays(entries, await totalsOver(sql, daysOf(entries)));
}
