import { addCashTotals, type CashTotals } from "@/lib/ledger/flow";
import type { Span } from "@/lib/ledger/periods";
import { Refusal } from "@/lib/ledger/refusal";
import type { Instant } from "@/lib/ledger/types";
import { read } from "../core/connection";
import type { PageRequest, Sql } from "../core/sql";
import { CASH_SUMS, CASH_TOTALS } from "../figures/aggregate";
import { DAY_MS, utcDayOf } from "../figures/utc-days";
import { daysOf, withDays, type Dated } from "./cash-book";
import { entryMatch, type EntryFilter } from "./entry-match";
import { entryPage, type Condition, type EntryKey, type ListedEntry } from "./entry-pages";

// A search reads every entry of its span. It does so a slice at a time, each a job of the queue,
// so that a save waits for one slice and not for the search.

const ENTRIES_A_SLICE = 25_000;

export interface EntrySearch {
  span: Span;
  filter: EntryFilter;
  insideWords?: boolean;
  signal?: AbortSignal;
  sliceSize?: number;
}

/** Newest first, and cut at UTC days. */
async function slicesOf(sql: Sql, span: Span, size: number): Promise<Span[]> {
  const cuts = await sql.all<{ at: Instant }>(
    `SELECT min(day) * ${DAY_MS} AS at FROM (
       SELECT day, sum(entry_count) OVER (ORDER BY day DESC) AS passed FROM day_totals WHERE day > ? AND day <= ?)
     GROUP BY passed / ${size} ORDER BY at LIMIT -1 OFFSET 1`,
    [utcDayOf(span.from), utcDayOf(span.to - 1)],
  );
  const starts = [...cuts.map(({ at }) => at).reverse(), span.from];
  return starts.map((from, place) => ({ from, to: starts[place - 1] ?? span.to }));
}

/** Visits slices until `visit` says that it has enough, or the search is no longer wanted. */
async function walk(
  { span, filter, insideWords = false, signal, sliceSize = ENTRIES_A_SLICE }: EntrySearch,
  visit: (sql: Sql, slice: Span, match: Condition) => Promise<boolean>,
): Promise<Condition> {
  const match = await read((sql) => entryMatch(sql, filter, insideWords));
  for (const slice of await read((sql) => slicesOf(sql, span, sliceSize))) {
    if (signal?.aborted) throw new Refusal("storage.cancelled");
    if (await read((sql) => visit(sql, slice, match))) break;
  }
  return match;
}

async function tallySpans(
  sql: Sql,
  { clause, params }: Condition,
  spans: Span[],
): Promise<(Span & CashTotals)[]> {
  const rows = await sql.all<{ totals: string }>(
    `SELECT json_patch(span, ${CASH_TOTALS}) AS totals FROM (
       SELECT span.value AS span, ${CASH_SUMS} FROM json_each(?) AS span CROSS JOIN entries
         ON occurred_at >= span.value ->> 'from' AND occurred_at < span.value ->> 'to' AND deleted_at IS NULL AND ${clause}
       GROUP BY span.rowid)
     GROUP BY span`,
    [JSON.stringify(spans), ...params],
  );
  return rows.map(({ totals }) => JSON.parse(totals) as Span & CashTotals);
}

async function findMatches(
  search: EntrySearch,
  { after, limit }: PageRequest<EntryKey>,
): Promise<{ entries: ListedEntry[]; match: Condition }> {
  const entries: ListedEntry[] = [];
  const match = await walk(search, async (sql, slice, match) => {
    entries.push(...(await entryPage(sql, slice, [match], { after, limit: limit - entries.length })));
    return entries.length === limit;
  });
  return { entries, match };
}

async function newestMatch(search: EntrySearch): Promise<ListedEntry | undefined> {
  return (await findMatches(search, { limit: 1 })).entries[0];
}

/** Words match from their start, and inside only if that finds nothing. The span is cut at the newest match. */
export async function settleSearch(search: EntrySearch): Promise<{ span: Span; insideWords: boolean }> {
  const upTo = (newest?: EntryKey): Span => ({
    ...search.span,
    to: newest ? newest.occurredAt + 1 : search.span.from,
  });
  const inside = await newestMatch({ ...search, insideWords: true });
  const atStart = inside && (await newestMatch({ ...search, span: upTo(inside), insideWords: false }));
  return { span: upTo(atStart ?? inside), insideWords: inside !== undefined && !atStart };
}

/** A page of the matches, newest first. A row's day totals are those of the day's matches. */
export async function matchPage(
  search: EntrySearch,
  page: PageRequest<EntryKey>,
): Promise<Dated<ListedEntry>[]> {
  const { entries, match } = await findMatches(search, page);
  return withDays(entries, await read((sql) => tallySpans(sql, match, daysOf(entries))));
}

export async function matchTotals(search: EntrySearch): Promise<CashTotals> {
  const tallies: CashTotals[] = [];
  await walk(search, async (sql, slice, match) => {
    tallies.push(...(await tallySpans(sql, match, [slice])));
    return false;
  });
  return addCashTotals(tallies);
}
