import { Refusal } from "@/lib/ledger/refusal";
import type { Instant } from "@/lib/ledger/types";
import type { Batch } from "../changes/apply";
import { putRecords, type Keeper } from "../changes/records";
import { GIVEN, onlyRow, type Sql } from "../core/sql";
import type { EntryPlace } from "../figures/refresh";
import { DAY_MS } from "../figures/utc-days";
import { ACCOUNT_COLUMNS, PARTY, type Party, type PartyAccount } from "./fields";

/** Finds deleted parties too. */
export async function findParty(sql: Sql, id: string): Promise<PartyAccount | undefined> {
  const [party] = await sql.all<PartyAccount>(`SELECT ${ACCOUNT_COLUMNS} FROM parties WHERE id = ?`, [id]);
  return party;
}

export async function liveParty(sql: Sql, id: string): Promise<PartyAccount> {
  const party = await findParty(sql, id);
  if (party?.deletedAt !== null) throw new Refusal("rules.partyGone");
  return party;
}

/** A time that no earlier deletion has, so that putting the party back leaves those entries deleted. */
async function unsharedDeletionTime(sql: Sql, partyId: string, now: Instant): Promise<Instant> {
  const { latest } = await onlyRow<{ latest: Instant }>(
    sql,
    "SELECT coalesce(max(deleted_at), 0) AS latest FROM entries WHERE party_id = ?",
    [partyId],
  );
  return Math.max(now, latest + 1);
}

async function takeEntriesAlong({ sql, stale, touched }: Batch, was: Party, now: Party): Promise<void> {
  const following = "party_id = $id AND deleted_at IS $from";
  const params = { $id: was.id, $from: was.deletedAt };
  const days = await sql.all<EntryPlace>(
    `SELECT DISTINCT party_id AS partyId, occurred_at / ${DAY_MS} * ${DAY_MS} AS occurredAt FROM entries WHERE ${following}`,
    params,
  );
  await sql.run(`UPDATE entries SET deleted_at = $to WHERE ${following}`, { ...params, $to: now.deletedAt });
  for (const day of days) stale.add(day);
  touched.add("entries");
}

export const PARTY_KEEPER: Keeper<Party> = {
  shape: PARTY,
  gone: "rules.partyGone",
  partyOf: ({ id }) => id,
  async prepare(batch, records) {
    for (const { was, now } of records) {
      batch.stale.parties.add(now.id);
      if (!was || was.deletedAt === now.deletedAt) continue;
      if (now.deletedAt !== null)
        now.deletedAt = await unsharedDeletionTime(batch.sql, now.id, now.deletedAt);
      await takeEntriesAlong(batch, was, now);
    }
  },
};

/** A promise ends when nothing is due, and only a settled party stays archived. */
export async function followBalances(batch: Batch): Promise<void> {
  if (batch.stale.parties.size === 0) return;
  const changed = await batch.sql.all<Pick<Party, "id" | "promisedOn" | "archivedAt">>(
    `SELECT id, iif(balance > 0, promised_on, NULL) AS promisedOn, iif(balance = 0, archived_at, NULL) AS archivedAt
     FROM parties WHERE id IN ${GIVEN} AND deleted_at IS NULL AND (promisedOn, archivedAt) IS NOT (promised_on, archived_at)`,
    [JSON.stringify([...batch.stale.parties])],
  );
  if (changed.length > 0) await putRecords(batch, PARTY_KEEPER, changed);
}
