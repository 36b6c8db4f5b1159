import { Refusal } from "@/lib/ledger/refusal";
import type { Instant } from "@/lib/ledger/types";
import type { Keeper, Revised } from "../changes/records";
import { findRecords, type Stamps } from "../core/shape";
import type { Sql } from "../core/sql";
import type { EntryKey } from "./entry-pages";
import { ENTRY, type Entry } from "./fields";

/** Finds deleted entries too. */
export async function findEntry(sql: Sql, id: string): Promise<Entry | undefined> {
  return (await findRecords(sql, ENTRY, [id])).get(id);
}

async function refuseGoneParties(sql: Sql, entries: Entry[]): Promise<void> {
  const ids = new Set(entries.flatMap(({ partyId }) => partyId ?? []));
  if (ids.size === 0) return;
  const gone = await sql.all(
    `SELECT 1 FROM json_each(?)
     WHERE NOT EXISTS (SELECT 1 FROM parties WHERE parties.id = value AND deleted_at IS NULL) LIMIT 1`,
    [JSON.stringify([...ids])],
  );
  if (gone.length > 0) throw new Refusal("rules.partyGone");
}

/** Whatever the clock does, new entries and counts of one time keep the order in which they were written. */
export async function stampInOrder(sql: Sql, records: Revised<Stamps & EntryKey>[]): Promise<void> {
  const added = records.flatMap(({ was, now }) => (was ? [] : now));
  if (added.length === 0) return;
  const taken = await sql.all<{ at: Instant; latest: Instant }>(
    `SELECT value AS at, max(
       coalesce((SELECT max(created_at) FROM entries WHERE occurred_at = value), 0),
       coalesce((SELECT max(created_at) FROM drawer WHERE occurred_at = value AND deleted_at IS NULL), 0)) AS latest
     FROM json_each(?) WHERE latest > 0`,
    [JSON.stringify([...new Set(added.map(({ occurredAt }) => occurredAt))])],
  );
  const latestAt = new Map(taken.map(({ at, latest }) => [at, latest]));
  for (const record of added) {
    record.createdAt = record.updatedAt = Math.max(
      record.createdAt,
      (latestAt.get(record.occurredAt) ?? 0) + 1,
    );
    latestAt.set(record.occurredAt, record.createdAt);
  }
}

export const ENTRY_KEEPER: Keeper<Entry> = {
  shape: ENTRY,
  gone: "rules.entryGone",
  partyOf: ({ partyId }) => partyId,
  async prepare({ sql, stale, touched }, records) {
    await refuseGoneParties(
      sql,
      records.map(({ now }) => now),
    );
    await stampInOrder(sql, records);
    for (const { was, now } of records) {
      if (ENTRY.misfit?.(now)) throw new Refusal("rules.modeNeedsParty");
      if (was) stale.add(was);
      stale.add(now);
    }
    if (stale.parties.size > 0) touched.add("parties");
  },
};
