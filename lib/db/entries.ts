import { Refusal } from "@/lib/ledger/refusal";
import type { Entry, EntryFields, Instant } from "@/lib/ledger/types";
import { rehearse, write } from "./connection";
import { ENTRY_COLUMNS, entryRow } from "./entry-row";
import { refreshAround } from "./figures";
import { liveParty } from "./parties";
import { insertRows, onlyRow, updateRow, type Sql } from "./sql";
import { edited } from "./stamps";

/** Finds deleted entries too. */
export async function findEntry(sql: Sql, id: string): Promise<Entry | undefined> {
  const [entry] = await sql.all<Entry>(`SELECT ${ENTRY_COLUMNS} FROM entries WHERE id = ?`, [id]);
  return entry;
}

async function addEntry(sql: Sql, id: string, fields: EntryFields): Promise<void> {
  // Entries at one time keep the order in which they were saved, whatever the clock does.
  const { latest } = await onlyRow<{ latest: Instant }>(
    sql,
    "SELECT coalesce(max(created_at), 0) AS latest FROM entries WHERE occurred_at = ?",
    [fields.occurredAt],
  );
  const createdAt = Math.max(Date.now(), latest + 1);
  await insertRows(sql, "entries", [
    entryRow({ ...fields, id, createdAt, updatedAt: createdAt, deletedAt: null }),
  ]);
  await refreshAround(sql, [fields]);
}

async function putEntry(sql: Sql, id: string, fields: EntryFields): Promise<void> {
  if (fields.partyId !== null) await liveParty(sql, fields.partyId);
  const stored = await findEntry(sql, id);
  if (!stored) return addEntry(sql, id, fields);
  if (stored.deletedAt !== null) throw new Refusal("rules.entryGone");
  const entry = edited(stored, fields);
  if (!entry) return;
  await updateRow(sql, "entries", entryRow(entry));
  await refreshAround(sql, [stored, entry]);
}

/** Adds or edits. The form picks the id, so saving twice makes one entry. */
export function saveEntry(id: string, fields: EntryFields): Promise<void> {
  return write((sql) => putEntry(sql, id, fields));
}

/** Gets a save ready while the owner is still typing. It stores nothing. */
export function rehearseEntry(partyId: string | null, occurredAt: Instant): void {
  rehearse((sql) => putEntry(sql, "", { partyId, occurredAt, direction: "out", amount: 1, note: "" }));
}

function setDeleted(id: string, deleted: boolean): Promise<void> {
  return write(async (sql) => {
    const entry = await findEntry(sql, id);
    if (!entry) throw new Refusal("rules.purged");
    if (deleted === (entry.deletedAt !== null)) return;
    if (entry.partyId !== null) await liveParty(sql, entry.partyId);
    await updateRow(sql, "entries", { id, deleted_at: deleted ? Date.now() : null });
    await refreshAround(sql, [entry]);
  });
}

export function deleteEntry(id: string): Promise<void> {
  return setDeleted(id, true);
}

export function restoreEntry(id: string): Promise<void> {
  return setDeleted(id, false);
}
