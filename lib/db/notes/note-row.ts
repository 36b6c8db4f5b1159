import type { Note } from "@/lib/ledger/types";
import type { StoredRow } from "../core/stamps";

export const NOTE_COLUMNS = `id, title, body, items, remind_at AS remindAt, repeat, alarm_id AS alarmId, status,
  updated_at AS updatedAt`;

/** What a query for NOTE_COLUMNS yields. */
export type SelectedNote = Omit<Note, "items"> & { items: string };

export function noteFrom(row: SelectedNote): Note {
  return { ...row, items: JSON.parse(row.items) as Note["items"] };
}

export function noteRow(note: Note): StoredRow {
  return {
    id: note.id,
    title: note.title,
    body: note.body,
    items: JSON.stringify(note.items),
    remind_at: note.remindAt,
    repeat: note.repeat,
    alarm_id: note.alarmId,
    status: note.status,
    updated_at: note.updatedAt,
  };
}
