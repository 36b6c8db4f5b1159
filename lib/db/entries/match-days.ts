import { addTallies, type Tally } from "@/lib/ledger/flow";
import { daySpan, overlap, splitSpan, type Span } from "@/lib/ledger/periods";
import type { Instant } from "@/lib/ledger/types";
import { onlyRow, type Sql } from "../core/sql";
import { ENTRY_SUMS } from "../figures/aggregate";
import { cutAtUtcDays, DAY_MS, utcDayOf, utcDaySpan } from "../figures/utc-days";
import type { EntryMatch } from "./entry-match";
import { entryPage, type EntryKey, type ListedEntry, type PageRequest } from "./entry-pages";

export type SpanTally = Span & Tally;

/** How much one job of a search may do. */
export interface Stride {
  /** The days whose digests it reads. */
  days: number;
  /** The days that it picks from them. */
  candidates: number;
  /** The entries of those that it reads. */
  entries: number;
}

const ENTRIES_A_JOB = 5000;
const DIGESTED_ENTRIES_A_JOB = 150_000;
const MOST_CANDIDATES = 100;

export async function strideOfBook(sql: Sql): Promise<Stride> {
  const { perDay } = await onlyRow<{ perDay: number }>(
    sql,
    "SELECT coalesce(avg(entry_count), 1) AS perDay FROM day_totals WHERE entry_count > 0",
  );
  return {
    days: Math.ceil(DIGESTED_ENTRIES_A_JOB / perDay),
    candidates: Math.min(Math.ceil(ENTRIES_A_JOB / perDay), MOST_CANDIDATES),
    entries: ENTRIES_A_JOB,
  };
}

const matchesIn = ({ ofEntry }: EntryMatch): string =>
  `json_each(?) AS span CROSS JOIN entries ON occurred_at >= span.value ->> 'from'
     AND occurred_at < span.value ->> 'to' AND deleted_at IS NULL AND ${ofEntry.clause}`;

/** The spans that hold a match, newest first. */
function tallySpans(sql: Sql, match: EntryMatch, spans: Span[]): Promise<SpanTally[]> {
  return sql.all<SpanTally>(
    `SELECT span ->> 'from' AS "from", span ->> 'to' AS "to",
       total_in AS totalIn, total_out AS totalOut, entry_count AS entryCount
     FROM (SELECT span.value AS span, ${ENTRY_SUMS} FROM ${matchesIn(match)} GROUP BY span.key)
     ORDER BY "from" DESC`,
    [JSON.stringify(spans), ...match.ofEntry.params],
  );
}

/**
 * Works one stride back from the end of `unread`. It gives the local days in which it found matches,
 * newest first, and the instant that it got back to.
 */
export async function findMatchDays(
  sql: Sql,
  match: EntryMatch,
  unread: Span,
  stride: Stride,
): Promise<{ days: SpanTally[]; reached: Instant }> {
  const last = utcDayOf(unread.to - 1);
  const first = Math.max(utcDayOf(unread.from), last - stride.days + 1);
  const candidates = await sql.all<{ day: number; size: number }>(
    `SELECT day, entry_count AS size FROM day_totals
     WHERE day BETWEEN ? AND ? AND EXISTS (
       SELECT 1 FROM day_digests WHERE day_digests.day = day_totals.day AND ${match.ofDigest.clause})
     ORDER BY day DESC LIMIT ?`,
    [first, last, ...match.ofDigest.params, stride.candidates],
  );

  const localDays = new Map<Instant, Span>();
  let room = stride.entries;
  for (const { day, size } of candidates) {
    for (const { from } of splitSpan(overlap(utcDaySpan(day), unread), "day")) {
      const whole = daySpan(from);
      localDays.set(whole.from, whole);
    }
    room -= size;
    if (room <= 0) break;
  }
  const stoppedShort = room <= 0 || candidates.length === stride.candidates;
  return {
    days: localDays.size === 0 ? [] : await tallySpans(sql, match, [...localDays.values()]),
    reached: Math.min(stoppedShort ? unread.to : first * DAY_MS, ...localDays.keys()),
  };
}

/** A page of the matches in some days, which are newest first. */
export function matchPage(
  sql: Sql,
  match: EntryMatch,
  days: Span[],
  page: PageRequest<EntryKey>,
): Promise<ListedEntry[]> {
  const span = { from: days.at(-1)?.from ?? 0, to: days[0]?.to ?? 0 };
  const inDays = {
    clause: `occurred_at IN (SELECT occurred_at FROM ${matchesIn(match)})`,
    params: [JSON.stringify(days), ...match.ofEntry.params],
  };
  return entryPage(sql, span, [inDays, match.ofEntry], page);
}

/** The matches' totals with no scan. Only for a match without words, of which the digests are an exact account. */
export async function tallyFromDigests(sql: Sql, match: EntryMatch, span: Span): Promise<Tally> {
  const [before, whole, after] = cutAtUtcDays(span);
  const stored = await sql.all<Tally>(
    `SELECT sum(total_in) AS totalIn, sum(total_out) AS totalOut, sum(entry_count) AS entryCount
     FROM day_digests WHERE day >= ? AND day < ? AND ${match.ofDigest.clause} HAVING count(*) > 0`,
    [utcDayOf(whole.from), utcDayOf(whole.to), ...match.ofDigest.params],
  );
  return addTallies([...stored, ...(await tallySpans(sql, match, [before, after]))]);
}
