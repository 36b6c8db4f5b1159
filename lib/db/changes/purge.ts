import { dayOf } from "@/lib/ledger/periods";
import type { Instant } from "@/lib/ledger/types";
import type { SqlWriter } from "../core/sql";
import { DAY_MS } from "../figures/utc-days";
import type { Batch } from "./apply";
import { WENT_WITH_PARTY } from "./deleted";
import { RECORD_LISTS, type RecordList } from "./fields";

// The clock alone is not trusted. A deletion expires after 30 days, and then each day on which the app is used and
// finds it expired is counted. A clock that is put right again wipes the count. Batches are forgotten the same way.

export const DAYS_KEPT = 30;
const DAYS_OF_USE = 7;

// An entry that went with its party is counted with that party.
const EXPIRED = [
  ...RECORD_LISTS.map(
    (list) => `SELECT '${list}', id, deleted_at FROM ${list} WHERE deleted_at <= $cutoff
      ${list === "entries" ? `AND NOT ${WENT_WITH_PARTY}` : ""}`,
  ),
  "SELECT 'batches', id, made_at FROM batches WHERE made_at <= $cutoff AND NOT unseen",
].join(" UNION ALL ");

const cutoffAt = (now: Instant): { $cutoff: Instant } => ({ $cutoff: now - DAYS_KEPT * DAY_MS });

function forgetUnexpired(sql: SqlWriter, now: Instant): Promise<number> {
  return sql.run(
    `DELETE FROM expiry_days WHERE (list, id, since) IN (SELECT list, id, since FROM expiry_days EXCEPT SELECT * FROM (${EXPIRED}))`,
    cutoffAt(now),
  );
}

export async function countDayOfUse({ sql }: Batch): Promise<void> {
  const now = Date.now();
  await forgetUnexpired(sql, now);
  await sql.run(`INSERT OR IGNORE INTO expiry_days SELECT *, $today FROM (${EXPIRED})`, {
    ...cutoffAt(now),
    $today: dayOf(now),
  });
}

const ripe = (list: string): string =>
  `(SELECT id FROM expiry_days WHERE list = '${list}' GROUP BY id HAVING count(*) >= ${DAYS_OF_USE})`;

/** Leaves of each record's history only that it was deleted, so that no other phone's ledger brings it back. */
async function cutHistory(sql: SqlWriter, list: RecordList, condition: string): Promise<void> {
  const ofRecords = `list = '${list}' AND record_id IN (SELECT id FROM ${list} WHERE ${condition})`;
  const byItself = `${condition} ${list === "entries" ? `AND NOT ${WENT_WITH_PARTY}` : ""}`;
  await sql.run(
    `DELETE FROM history WHERE ${ofRecords}
     AND NOT (deed = 'deleted' AND record_id IN (SELECT id FROM ${list} WHERE ${byItself}))`,
  );
  await sql.run(`UPDATE history SET party_id = NULL WHERE ${ofRecords}`);
  // Release 1 deleted without a line.
  await sql.run(
    `INSERT INTO history (id, list, record_id, serial, deed, changed_at, earlier)
     SELECT lower(hex(randomblob(16))), '${list}', id, 1, 'deleted', deleted_at, '{}' FROM ${list}
     WHERE ${byItself} AND NOT EXISTS (SELECT 1 FROM history WHERE list = '${list}' AND record_id = ${list}.id)`,
  );
}

/** Removes for good, with its earlier values, whatever has been counted out. No figure counts it, and backup need not run. */
export async function purgeExpired({ sql, touched }: Batch): Promise<void> {
  async function remove(list: RecordList, condition: string): Promise<void> {
    await cutHistory(sql, list, condition);
    if ((await sql.run(`DELETE FROM ${list} WHERE ${condition}`)) > 0) touched.add(list).add("history");
  }
  await forgetUnexpired(sql, Date.now());
  // This runs just after a start, when the owner's first tap must not wait behind it.
  if ((await sql.all("SELECT 1 FROM expiry_days LIMIT 1")).length === 0) return;
  await remove("entries", `party_id IN ${ripe("parties")} AND ${WENT_WITH_PARTY}`);
  for (const list of [...RECORD_LISTS].reverse()) {
    const unused =
      list === "parties" ? "NOT EXISTS (SELECT 1 FROM entries WHERE party_id = parties.id)" : "TRUE";
    await remove(list, `id IN ${ripe(list)} AND ${unused}`);
  }
  await sql.run(`DELETE FROM batches WHERE id IN ${ripe("batches")}`);
}
