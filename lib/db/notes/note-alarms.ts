import type { Instant } from "@/lib/ledger/types";
import { instantOf, wallClockOf, type Reminder, type WallClock } from "@/lib/reminders/times";
import { read, write, writeLocal } from "../core/connection";
import { onlyRow, updateRow, type Sql } from "../core/sql";
import { REMINDS } from "./notes";

// A note has at most one alarm, which goes by the note's own id.
const RIGHT_ALARM = `iif(${REMINDS}, id, NULL)`;

export function armedReminders(sql: Sql): Promise<Reminder[]> {
  return sql.all("SELECT id, title, remind_at AS remindAt, repeat FROM notes WHERE alarm_id IS NOT NULL");
}

export async function giveAlarm(id: string): Promise<string> {
  await writeLocal((sql) => updateRow(sql, "notes", { id, alarm_id: id }));
  return id;
}

export async function takeAlarm(alarmId: string): Promise<void> {
  await writeLocal((sql) => sql.run("UPDATE notes SET alarm_id = NULL WHERE alarm_id = ?", [alarmId]));
}

/** Gives an alarm to each note that should have one, and to no other. Writes only if it must. */
export async function matchAlarmsToNotes(): Promise<void> {
  const wrong = `WHERE alarm_id IS NOT ${RIGHT_ALARM}`;
  if ((await read((sql) => sql.all(`SELECT 1 FROM notes ${wrong} LIMIT 1`))).length === 0) return;
  await writeLocal((sql) => sql.run(`UPDATE notes SET alarm_id = ${RIGHT_ALARM} ${wrong}`));
}

interface ClockedNote {
  id: string;
  at: Instant;
  /** Null for a note that came from a snapshot. */
  clock: WallClock | null;
}

async function notesOffTheirClock(sql: Sql): Promise<ClockedNote[]> {
  const notes = await sql.all<ClockedNote>(
    `SELECT id, remind_at AS at, remind_clock AS clock FROM notes WHERE ${REMINDS}`,
  );
  return notes.filter(({ at, clock }) => clock !== wallClockOf(at));
}

/** After a change of zone, moves each reminder to the instant at which the clock now reads its time. */
export async function keepClockTimes(): Promise<void> {
  const found = await read(notesOffTheirClock);
  if (found.length === 0) return;
  const commit = found.some(({ clock }) => clock !== null) ? write : writeLocal;
  await commit(async (sql) => {
    for (const { id, at, clock } of await notesOffTheirClock(sql)) {
      const moved = clock === null ? at : instantOf(clock);
      await updateRow(sql, "notes", { id, remind_at: moved, remind_clock: wallClockOf(moved) });
    }
  });
}

/** Differs whenever the alarms should: after an edit, a restore or a change of language. */
export async function remindersFingerprint(sql: Sql): Promise<string> {
  const { fingerprint } = await onlyRow<{ fingerprint: string }>(
    sql,
    `SELECT json_array(
       (SELECT value FROM settings WHERE name = 'language'),
       json_group_array(json_array(id, title, remind_at, repeat, alarm_id))
     ) AS fingerprint FROM notes WHERE ${REMINDS}`,
  );
  return fingerprint;
}
