import { addTallies, type Tally } from "@/lib/ledger/flow";
import { overlap, type Span } from "@/lib/ledger/periods";
import { readRevision } from "../core/revision";
import type { Sql } from "../core/sql";
import { bookSpan } from "../figures/day-totals";
import { withDays, type CashLine } from "./cash-book";
import { entryMatch, hasWords, type EntryFilter } from "./entry-match";
import {
  findMatchDays,
  matchPage,
  strideOfBook,
  tallyFromDigests,
  type SpanTally,
  type Stride,
} from "./match-days";

const MOST_DAYS_A_PAGE = 20;

export interface EntryMatches {
  /** Newest first. A row's day totals are those of the day's matches. */
  rows: CashLine[];
  /** Whether `rows` holds every match. */
  ended: boolean;
  /** Absent until every match is counted. */
  totals: Tally | undefined;
}

/** A search of the book as it stood at one revision, done in steps so that a save can come between them. */
export interface EntrySearch {
  matches(): EntryMatches;
  /** Whether it has `wanted` rows, or all that there are. */
  isFilled(wanted: number): boolean;
  /** False once it is filled and counted. */
  hasWork(wanted: number): boolean;
  /** Whether a step has met a write, after which the search is of no use. */
  isOutdated(): boolean;
  /** One short job: towards `wanted` rows first, and then towards the totals. */
  step(sql: Sql, wanted: number): Promise<void>;
}

export async function startEntrySearch(
  sql: Sql,
  span: Span,
  filter: EntryFilter,
  strideOf: (sql: Sql) => Promise<Stride> = strideOfBook,
): Promise<EntrySearch> {
  const revision = await readRevision(sql);
  const match = await entryMatch(sql, filter);
  const stride = await strideOf(sql);
  const days: SpanTally[] = [];
  let unread = overlap(span, (await bookSpan(sql)) ?? { from: 0, to: 0 });
  let found = 0;
  let rows: CashLine[] = [];
  let totals = hasWords(filter) ? undefined : await tallyFromDigests(sql, match, span);
  let outdated = false;

  const allRead = (): boolean => unread.from >= unread.to;
  const ended = (): boolean => allRead() && rows.length === found;
  const isFilled = (wanted: number): boolean => rows.length >= wanted || ended();
  const counted = (): Tally | undefined => (totals ??= allRead() ? addTallies(days) : undefined);

  async function findDays(sql: Sql): Promise<void> {
    const { days: more, reached } = await findMatchDays(sql, match, unread, stride);
    days.push(...more);
    found += addTallies(more).entryCount;
    unread = { ...unread, to: reached };
  }

  async function readRows(sql: Sql, wanted: number): Promise<void> {
    const after = rows.at(-1);
    const limit = Math.min(wanted, found) - rows.length;
    const next: SpanTally[] = [];
    let passed = 0;
    for (const day of days) {
      if (passed >= wanted || next.length === MOST_DAYS_A_PAGE) break;
      passed += day.entryCount;
      if (passed > rows.length) next.push(day);
    }
    rows = [...rows, ...withDays(await matchPage(sql, match, next, { after, limit }), next)];
  }

  const hasWork = (wanted: number): boolean => !(isFilled(wanted) && counted());

  return {
    matches: () => ({ rows, ended: ended(), totals: counted() }),
    isFilled,
    hasWork,
    isOutdated: () => outdated,
    async step(sql, wanted) {
      outdated ||= (await readRevision(sql)) !== revision;
      if (outdated || !hasWork(wanted)) return;
      if (rows.length < Math.min(wanted, found)) await readRows(sql, wanted);
      else await findDays(sql);
    },
  };
}
