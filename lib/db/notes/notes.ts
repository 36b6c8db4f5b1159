import { apply } from "../changes/apply";
import type { Keeper } from "../changes/records";
import { jsonRows, type PageRequest, type Sql, type SqlParams } from "../core/sql";
import { NOTE, type ListedNote, type Note } from "./fields";

/** The condition for a note that should have an alarm. */
export const REMINDS = "(deleted_at IS NULL AND status = 'open' AND remind_at IS NOT NULL)";

export const NOTE_KEEPER: Keeper<Note> = { shape: NOTE, gone: "rules.noteGone" };

function selectNotes(sql: Sql, clauses: string, params?: SqlParams): Promise<ListedNote[]> {
  const pairs = `${NOTE.pairs}, 'alarmId', alarm_id, 'seenAt', max(updated_at, coalesce(seen_at, 0))`;
  return jsonRows(sql, pairs, `SELECT * FROM notes ${clauses}`, params);
}

/** Finds deleted notes too. */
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
    `WHERE deleted_at IS NULL AND NOT ${REMINDS} ${after ? "AND (status, updated_at, id) < (?, ?, ?)" : ""}
     ORDER BY status DESC, updated_at DESC, id DESC LIMIT ?`,
    after ? [after.status, after.updatedAt, after.id, limit] : [limit],
  );
}

/** Changes what this phone alone knows of notes, which is in no history and no backup. */
export function setOnNotes(clauses: string, params?: SqlParams): Promise<void> {
  return apply(async ({ sql, touched }) => {
    if ((await sql.run(`UPDATE notes SET ${clauses}`, params)) > 0) touched.add("notes");
  });
}

export function markNoteSeen(id: string): Promise<void> {
  return setOnNotes("seen_at = ? WHERE id = ?", [Date.now(), id]);
}
