import { Refusal } from "@/lib/ledger/refusal";
import type { Party, PartyAccount, PartyFields } from "@/lib/ledger/types";
import { write } from "../core/connection";
import { insertRows, onlyRow, updateRow, type Sql } from "../core/sql";
import { edited } from "../core/stamps";
import { refreshWholeParty, refuseInexactTotals } from "../figures/figures";
import { ACCOUNT_COLUMNS, partyRow } from "./party-row";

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

/** Adds or edits. The form picks the id, so saving twice makes one party. */
export function saveParty(id: string, fields: PartyFields): Promise<void> {
  return write(async (sql) => {
    const stored: Party | undefined = await findParty(sql, id);
    if (stored) {
      if (stored.deletedAt !== null) throw new Refusal("rules.partyGone");
      const party = edited(stored, fields);
      if (party) await updateRow(sql, "parties", partyRow(party));
    } else {
      const now = Date.now();
      await insertRows(sql, "parties", [
        partyRow({ ...fields, id, createdAt: now, updatedAt: now, deletedAt: null }),
      ]);
    }
    await refuseInexactTotals(sql);
  });
}

async function moveDeletion(sql: Sql, $id: string, $from: number | null, $to: number | null): Promise<void> {
  await sql.run("UPDATE parties SET deleted_at = $to WHERE id = $id", { $id, $to });
  await sql.run("UPDATE entries SET deleted_at = $to WHERE party_id = $id AND deleted_at IS $from", {
    $id,
    $from,
    $to,
  });
  await refreshWholeParty(sql, $id);
}

export function deleteParty(id: string): Promise<void> {
  return write(async (sql) => {
    await liveParty(sql, id);
    // A time that no earlier deletion has, so that putting the party back leaves those entries deleted.
    const { latest } = await onlyRow<{ latest: number }>(
      sql,
      "SELECT coalesce(max(deleted_at), 0) AS latest FROM entries WHERE party_id = ?",
      [id],
    );
    await moveDeletion(sql, id, null, Math.max(Date.now(), latest + 1));
  });
}

/** Puts a deleted party back, with the entries that went with it. */
export function restoreParty(id: string): Promise<void> {
  return write(async (sql) => {
    const party = await findParty(sql, id);
    if (!party) throw new Refusal("rules.purged");
    if (party.deletedAt !== null) await moveDeletion(sql, id, party.deletedAt, null);
  });
}
