import { Refusal } from "@/lib/ledger/refusal";
import type { Entry, EntryFields, Instant } from "@/lib/ledger/types";
import { rehearse, write, writeAtOnce } from "../core/connection";
import { updateRow, type Sql } from "../core/sql";
import { REFRESH_AROUND, refuseInexactTotals } from "../figures/figures";
import { liveParty } from "../parties/parties";
import { ENTRY_COLUMNS } from "./entry-row";
import { entrySave } from "./entry-save";

/** Finds deleted entries too. */
export async function findEntry(sql: Sql, id: string): Promise<Entry | undefined> {
  const [entry] = await sql.all<Entry>(`SELECT ${ENTRY_COLUMNS} FROM entries WHERE id = ?`, [id]);
  return entry;
}

/** Adds or edits. The form picks the id, so saving twice makes one entry. */
export function saveEntry(id: string, fields: EntryFields): Promise<void> {
  return writeAtOnce(entrySave(id, fields));
}

/** Gets a save ready while the owner is still typing. It stores nothing. */
export function rehearseEntry(partyId: string | null, occurredAt: Instant): void {
  rehearse(entrySave("", { partyId, occurredAt, direction: "out", amount: 1, note: "" }));
}

function setDeleted(id: string, deleted: boolean): Promise<void> {
  return write(async (sql) => {
    const entry = await findEntry(sql, id);
    if (!entry) throw new Refusal("rules.purged");
    if (deleted === (entry.deletedAt !== null)) return;
    if (entry.partyId !== null) await liveParty(sql, entry.partyId);
    await updateRow(sql, "entries", { id, deleted_at: deleted ? Date.now() : null });
    await sql.run(REFRESH_AROUND.forEach("SELECT party_id, occurred_at FROM entries WHERE id = ?"), [id]);
    await refuseInexactTotals(sql);
  });
}

export function deleteEntry(id: string): Promise<void> {
  return setDeleted(id, true);
}

export function restoreEntry(id: string): Promise<void> {
  return setDeleted(id, false);
}
