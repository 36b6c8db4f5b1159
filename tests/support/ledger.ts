import { randomUUID } from "node:crypto";
import { apply, applyUndoable, markRecords, putRecords, RECORD_LISTS, restoreRecord } from "@/lib/db/changes";
import { keeperOf } from "@/lib/db/changes/keepers";
import { read, TABLES } from "@/lib/db/core";
import { rebuildFigures } from "@/lib/db/figures";
import { deleteEarlierLedger, keptFiles } from "@/lib/db/files";
import { findParty } from "@/lib/db/parties";

/** Changes rows behind the app's back, and tells every screen. */
export function tamper(job) {
  return apply((batch) => {
    TABLES.forEach((table) => batch.touched.add(table));
    return job(batch.sql, batch);
  });
}

/** A test file has one database; this empties it between tests. */
export async function emptyLedger() {
  const tables = [
    "entries",
    "parties",
    "notes",
    "drawer",
    "history",
    "batches",
    "expiry_days",
    "drafts",
    "imports",
    "settings",
  ];
  await tamper(async (sql, batch) => {
    await sql.script(tables.map((table) => `DELETE FROM ${table}`).join(";"));
    await rebuildFigures(batch);
  });
  for (const file of await keptFiles()) await deleteEarlierLedger(file);
}

// Each resolves to its batch's id.
const saving = (list) => (id, fields) =>
  applyUndoable((batch) => putRecords(batch, keeperOf(list), [{ ...fields, id }]));
const deleting = (list) => (id) =>
  applyUndoable((batch) => markRecords(batch, keeperOf(list), "deleted", [id]));
const restoring = (list) => (id) => restoreRecord(list, id);

export const [saveParty, saveEntry, saveNote, saveCount] = RECORD_LISTS.map(saving);
export const [deleteParty, deleteEntry, deleteNote, deleteCount] = RECORD_LISTS.map(deleting);
export const [restoreParty, restoreEntry, restoreNote, restoreCount] = RECORD_LISTS.map(restoring);

export async function addParty(fields = {}) {
  const id = randomUUID();
  await saveParty(id, { type: "customer", name: "Ravi Stores", phone: null, openingBalance: 0, ...fields });
  return id;
}

export function entryWith(fields = {}) {
  return { partyId: null, direction: "out", amount: 100, occurredAt: Date.now(), note: "", ...fields };
}

export async function addEntry(fields = {}) {
  const id = randomUUID();
  await saveEntry(id, entryWith(fields));
  return id;
}

export async function addCount(fields = {}) {
  const id = randomUUID();
  await saveCount(id, { kind: "count", amount: 0, occurredAt: Date.now(), ...fields });
  return id;
}

export const account = (id) => read((sql) => findParty(sql, id));
