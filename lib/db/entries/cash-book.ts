import { barSpans, wholeBarSpans } from "@/lib/ledger/chart";
import { groupByDay } from "@/lib/ledger/day-groups";
import type { CashTotals } from "@/lib/ledger/flow";
import {
  ALL_TIME,
  daySpan,
  holds,
  overlap,
  type CalendarUnit,
  type Span,
  type Starts,
} from "@/lib/ledger/periods";
import type { Flow } from "@/lib/ledger/types";
import type { PageRequest, Sql } from "../core/sql";
import { drawerAtEach, drawerPage, type DrawerLine } from "../counts/drawer";
import { bookSpan, cashTotals } from "../figures/day-totals";
import { entryPage, type EntryKey, type ListedEntry } from "./entry-pages";

export type SpanFlow = Span & Flow;

/** With the totals of its whole local day. */
export type Dated<Line> = Line & { day: Flow | undefined };

export type CashLine = Dated<ListedEntry | DrawerLine>;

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

export async function cashOverview(
  sql: Sql,
  span: Span,
  todaySpan: Span,
  starts?: Starts,
): Promise<CashOverview> {
  const book = await bookSpan(sql);
  const isAllTime = span.from === ALL_TIME.from && span.to === ALL_TIME.to;
  const { unit, spans } = isAllTime
    ? wholeBarSpans(book ?? todaySpan, starts)
    : barSpans(overlap(span, ALL_TIME), starts);
  const [today, range, ...bars] = await totalsOver(sql, [todaySpan, span, ...spans]);
  return { span, today, range, chart: { unit, bars }, bookIsEmpty: book === null };
}

/** The local days of entries that are in order. */
export function daysOf(entries: EntryKey[]): Span[] {
  return groupByDay(entries)
    .filter(({ opensDay }) => opensDay)
    .map(({ entry }) => daySpan(entry.occurredAt));
}

export function withDays<Line extends EntryKey>(entries: Line[], days: SpanFlow[]): Dated<Line>[] {
  return entries.map((entry) => ({ ...entry, day: days.find((day) => holds(day, entry.occurredAt)) }));
}

/** A page of every entry, count and move in a span, newest first. */
export async function cashPage(sql: Sql, span: Span, page: PageRequest<EntryKey>): Promise<CashLine[]> {
  const lines = [...(await entryPage(sql, span, [], page)), ...(await drawerPage(sql, span, page))]
    .sort(
      (one, other) =>
        other.occurredAt - one.occurredAt || other.createdAt - one.createdAt || (one.id < other.id ? 1 : -1),
    )
    .slice(0, page.limit);
  const counts = lines.filter((line) => "kind" in line).filter(({ kind }) => kind === "count");
  const drawers = await drawerAtEach(sql, counts);
  counts.forEach((count, place) => (count.expected = drawers[place]?.amount ?? null));
  return withDays(lines, await totalsOver(sql, daysOf(lines)));
}
