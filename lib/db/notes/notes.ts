import type { Note } from "@/lib/ledger/types";
import { wallClockOf } from "@/lib/reminders/times";
import type { ListedNote } from "@/lib/reminders/urgency";
import { write, writeLocal } from "../core/connection";
import { insertRows, updateRow, type Sql, type SqlParams } from "../core/sql";
import type { PageRequest } from "../entries/entry-pages";
import { NOTE_COLUMNS, noteFrom, noteRow, type SelectedNote } from "./note-row";

export type NoteFields = Omit<Note, "id" | "alarmId" | "updatedAt">;

/** The condition for a note that should have an alarm. */
export const REMINDS = "(status = 'open' AND remind_at IS NOT NULL)";

async function selectNotes(sql: Sql, clauses: string, params?: SqlParams): Promise<ListedNote[]> {
  const rows = await sql.all<SelectedNote & Pick<ListedNote, "seenAt">>(
    `SELECT ${NOTE_COLUMNS}, max(updated_at, coalesce(seen_at, 0)) AS seenAt FROM notes ${clauses}`,
    params,
  );
  return rows.map((row) => ({ ...noteFrom(row), seenAt: row.seenAt }));
}

export async function findNote(sql: Sql, id: string): Promise<ListedNote | undefined> {
  return (await selectNotes(sql, "WHERE id = ?", [id]))[0];
}

export function remindingNotes(sql: Sql): Promise<ListedNote[]> {
  return selectNotes(sql, `WHERE ${REMINDS}`);
}

/** The other notes: open before done, and the last changed first. */
export function quietNotes(sql: Sql, { after, limit }: PageRequest<Note>): Promise<ListedNote[]> {
  return selectNotes(
    sql,
    `WHERE NOT ${REMINDS} ${after ? "AND (status, updated_at, id) < (?, ?, ?)" : ""}
     ORDER BY status DESC, updated_at DESC, id DESC LIMIT ?`,
    after ? [after.status, after.updatedAt, after.id, limit] : [limit],
  );
}

/** Adds or edits. The form picks the id, so saving twice makes one note. */
export function saveNote(id: string, fields: NoteFields): Promise<Note> {
  return write(async (sql) => {
    const stored = await findNote(sql, id);
    const note = { ...fields, id, alarmId: stored?.alarmId ?? null, updatedAt: Date.now() };
    const row = {
      ...noteRow(note),
      remind_clock: note.remindAt === null ? null : wallClockOf(note.remindAt),
    };
    await (stored ? updateRow(sql, "notes", row) : insertRows(sql, "notes", [row]));
    return note;
  });
}

export async function deleteNote(id: string): Promise<void> {
  await write((sql) => sql.run("DELETE FROM notes WHERE id = ?", [id]));
}

export function markNoteSeen(id: string): Promise<void> {
  return writeLocal((sql) => updateRow(sql, "notes", { id, seen_at: Date.now() }));
}
