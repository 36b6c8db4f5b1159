import { END_OF_TIME } from "@/constants/limits";
import { netOf, NO_TALLY } from "@/lib/ledger/flow";
import type { Span } from "@/lib/ledger/periods";
import type { Instant, Minor } from "@/lib/ledger/types";
import type { Keeper } from "../changes/records";
import { findRecords } from "../core/shape";
import { jsonRows, type PageRequest, type Sql } from "../core/sql";
import { stampInOrder } from "../entries/entries";
import { pageStart, type EntryKey } from "../entries/entry-pages";
import { cashTotals } from "../figures/day-totals";
import { DRAWER, type DrawerRecord } from "./fields";

export const DRAWER_KEEPER: Keeper<DrawerRecord> = {
  shape: DRAWER,
  gone: "rules.entryGone",
  prepare: ({ sql }, records) => stampInOrder(sql, records),
};

export async function findDrawerRecord(sql: Sql, id: string): Promise<DrawerRecord | undefined> {
  return (await findRecords(sql, DRAWER, [id])).get(id);
}

export interface DrawerLine extends DrawerRecord {
  /** For a count, what the book says that the drawer held then. The first count has nothing to go by. */
  expected: Minor | null;
}

/** A place in the book's order. */
type Moment = Pick<EntryKey, "occurredAt" | "createdAt">;

export interface DrawerCash {
  /** The time of the last count. */
  countedAt: Instant;
  amount: Minor;
}

const MOMENT = "(moment.value ->> 0, moment.value ->> 1)";
const SINCE_COUNT = `deleted_at IS NULL AND (occurred_at, created_at) > (counted.occurred_at, counted.created_at)
  AND (occurred_at, created_at) < ${MOMENT}`;

/** What the drawer should hold by each moment, or null before the first count. `exceptId` is left out. */
export async function drawerAtEach(
  sql: Sql,
  moments: Moment[],
  exceptId = "",
): Promise<(DrawerCash | null)[]> {
  if (moments.length === 0) return [];
  // Entries of the very same time as either end go by the order of writing. The stored figures give all the others.
  const counts = await sql.all<DrawerCash & { place: number; until: Instant }>(
    `SELECT moment.key AS place, moment.value ->> 0 AS until, counted.occurred_at AS countedAt, counted.amount
       + (SELECT coalesce(sum(iif(direction = 'in', amount, -amount)), 0) FROM entries
          WHERE occurred_at IN (counted.occurred_at, moment.value ->> 0) AND mode = 'cash' AND +(${SINCE_COUNT}))
       + (SELECT coalesce(sum(iif(kind = 'from-bank', amount, -amount)), 0) FROM drawer
          WHERE kind <> 'count' AND id <> $except AND ${SINCE_COUNT}) AS amount
     FROM json_each($moments) AS moment CROSS JOIN drawer AS counted ON counted.id = (
       SELECT id FROM drawer
       WHERE deleted_at IS NULL AND kind = 'count' AND (occurred_at, created_at) < ${MOMENT} AND id <> $except
       ORDER BY occurred_at DESC, created_at DESC, id DESC LIMIT 1)`,
    {
      $moments: JSON.stringify(moments.map(({ occurredAt, createdAt }) => [occurredAt, createdAt])),
      $except: exceptId,
    },
  );
  const between = await cashTotals(
    sql,
    counts.map(({ countedAt, until }) => ({ from: Math.min(countedAt + 1, until), to: until })),
  );
  const drawers = moments.map((): DrawerCash | null => null);
  counts.forEach(({ place, countedAt, amount }, index) => {
    drawers[place] = { countedAt, amount: amount + netOf(between[index]?.modes.cash ?? NO_TALLY) };
  });
  return drawers;
}

export async function drawerAt(sql: Sql, moment: Moment, exceptId?: string): Promise<DrawerCash | null> {
  return (await drawerAtEach(sql, [moment], exceptId))[0] ?? null;
}

/** The moment after all that is so far written for this time. */
export const momentAfter = (occurredAt: Instant): Moment => ({ occurredAt, createdAt: END_OF_TIME });

/** Counts and moves in a span, newest first, with `expected` still to be worked out. */
export function drawerPage(
  sql: Sql,
  span: Span,
  { after, limit }: PageRequest<EntryKey>,
): Promise<DrawerLine[]> {
  return jsonRows<DrawerLine>(
    sql,
    `${DRAWER.pairs}, 'expected', NULL`,
    `SELECT * FROM drawer WHERE deleted_at IS NULL AND occurred_at >= ? AND (occurred_at, created_at, id) < (?, ?, ?)
     ORDER BY occurred_at DESC, created_at DESC, id DESC LIMIT ?`,
    [span.from, ...pageStart(span, after), limit],
  );
}
