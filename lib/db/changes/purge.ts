import type { Instant } from "@/lib/ledger/types";
import { read, writeLocal } from "../core/connection";
import { onlyRow } from "../core/sql";
import { DAY_MS } from "../figures/utc-days";
import type { Deletion } from "../files/frozen-view";

// Deleted rows count in no figure, so a purge refreshes none, and it is not a change to back up.

export const DAYS_KEPT = 30;

export type DeletedRows = Record<"parties" | "entries", Deletion[]>;

const HAS_NO_ENTRIES = "NOT EXISTS (SELECT 1 FROM entries WHERE party_id = parties.id)";

/** Removes the deleted rows that a snapshot carried, unless they were put back since, or deleted anew. */
export async function purgeCarried({ parties, entries }: DeletedRows): Promise<void> {
  if (parties.length + entries.length === 0) return;
  const carried = "(id, deleted_at) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))";
  await writeLocal(async (sql) => {
    await sql.run(`DELETE FROM entries WHERE ${carried}`, [JSON.stringify(entries)]);
    await sql.run(`DELETE FROM parties WHERE ${carried} AND ${HAS_NO_ENTRIES}`, [JSON.stringify(parties)]);
  });
}

/** Removes what was deleted 30 days or more before `now`. */
export async function purgeExpired(now: Instant): Promise<void> {
  const cutoff = { $cutoff: now - DAYS_KEPT * DAY_MS };
  const { due } = await read((sql) =>
    onlyRow<{ due: number }>(
      sql,
      `SELECT EXISTS (SELECT 1 FROM entries WHERE deleted_at <= $cutoff)
         OR EXISTS (SELECT 1 FROM parties WHERE deleted_at <= $cutoff) AS due`,
      cutoff,
    ),
  );
  if (!due) return;
  await writeLocal(async (sql) => {
    await sql.run("DELETE FROM entries WHERE deleted_at <= $cutoff", cutoff);
    await sql.run(`DELETE FROM parties WHERE deleted_at <= $cutoff AND ${HAS_NO_ENTRIES}`, cutoff);
  });
}
