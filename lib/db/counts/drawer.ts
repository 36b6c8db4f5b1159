import { END_OF_TIME } from "@/constants/limits";
import { netOf } from "@/lib/ledger/flow";
import type { Span } from "@/lib/ledger/periods";
import type { Instant, Minor } from "@/lib/ledger/types";
import type { Keeper } from "../changes/records";
import { findRecords } from "../core/shape";
import { jsonRows, onlyRow, type PageRequest, type Sql } from "../core/sql";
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

const BETWEEN =
  "deleted_at IS NULL AND (occurred_at, created_at) > (?1, ?2) AND (occurred_at, created_at) < (?3, ?4)";

/** The last count before a moment, and what the drawer should hold by that moment. `exceptId` is left out. */
export async function drawerAt(
  sql: Sql,
  { occurredAt, createdAt }: Moment,
  exceptId = "",
): Promise<{ countedAt: Instant; amount: Minor } | null> {
  const [count] = await sql.all<Moment & { amount: Minor }>(
    `SELECT occurred_at AS occurredAt, created_at AS createdAt, amount FROM drawer
     WHERE deleted_at IS NULL AND kind = 'count' AND (occurred_at, created_at) < (?, ?) AND id <> ?
     ORDER BY occurred_at DESC, created_at DESC, id DESC LIMIT 1`,
    [occurredAt, createdAt, exceptId],
  );
  if (!count) return null;
  // Entries of the very same time as either end go by the order of writing. The stored figures give all the others.
  const { change } = await onlyRow<{ change: Minor }>(
    sql,
    `SELECT coalesce(sum(change), 0) AS change FROM (
       SELECT iif(direction = 'in', amount, -amount) AS change FROM entries
       WHERE occurred_at IN (?1, ?3) AND mode = 'cash' AND +(${BETWEEN})
       UNION ALL
       SELECT iif(kind = 'from-bank', amount, -amount) FROM drawer WHERE kind <> 'count' AND id <> ?5 AND ${BETWEEN})`,
    [count.occurredAt, count.createdAt, occurredAt, createdAt, exceptId],
  );
  const [totals] = await cashTotals(sql, [
    { from: Math.min(count.occurredAt + 1, occurredAt), to: occurredAt },
  ]);
  return {
    countedAt: count.occurredAt,
    amount: count.amount + change + (totals ? netOf(totals.modes.cash) : 0),
  };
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
