import { dayOf, onDay, unitSpan, type LocalDay } from "@/lib/ledger/periods";
import { Refusal } from "@/lib/ledger/refusal";
import type { Instant } from "@/lib/ledger/types";
import type { Keeper } from "../changes/records";
import { findRecords } from "../core/shape";
import { GIVEN, type Sql } from "../core/sql";
import { entryPage } from "./entry-pages";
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

/** Whatever the clock does, new entries of one time keep the order in which they were written. */
async function stampInOrder(sql: Sql, added: Entry[]): Promise<void> {
  if (added.length === 0) return;
  const taken = await sql.all<{ at: Instant; latest: Instant }>(
    `SELECT occurred_at AS at, max(created_at) AS latest FROM entries WHERE occurred_at IN ${GIVEN} GROUP BY 1`,
    [JSON.stringify(added.map(({ occurredAt }) => occurredAt))],
  );
  const latestAt = new Map(taken.map(({ at, latest }) => [at, latest]));
  for (const entry of added) {
    entry.createdAt = entry.updatedAt = Math.max(entry.createdAt, (latestAt.get(entry.occurredAt) ?? 0) + 1);
    latestAt.set(entry.occurredAt, entry.createdAt);
  }
}

export const ENTRY_KEEPER: Keeper<Entry> = {
  shape: ENTRY,
  gone: "rules.entryGone",
  partyOf: ({ partyId }) => partyId,
  async prepare({ sql, moved, touched }, records) {
    await refuseGoneParties(
      sql,
      records.map(({ now }) => now),
    );
    await stampInOrder(
      sql,
      records.flatMap(({ was, now }) => (was ? [] : now)),
    );
    for (const { was, now } of records) {
      for (const { partyId, occurredAt } of was ? [was, now] : [now]) {
        moved.push({ partyId, occurredAt });
        if (partyId !== null) touched.add("parties");
      }
    }
  },
};

/** The time for a new entry of which only the day was chosen. It comes after all that is already written on that day. */
export async function nextTimeOn(sql: Sql, day: LocalDay): Promise<Instant> {
  const now = Date.now();
  if (day === dayOf(now)) return now;
  const [latest] = await entryPage(sql, unitSpan("day", day), [], { limit: 1 });
  return Math.max(onDay(now, day), latest?.occurredAt ?? 0);
}
