import type { Instant } from "@/lib/ledger/types";
import { instantOf, wallClockOf, type Reminder, type WallClock } from "@/lib/reminders/times";
import { apply } from "../changes/apply";
import { onlyRow, updateRows, type Sql } from "../core/sql";
import { promisedDays } from "../parties/dues";
import { REMINDS, setOnNotes } from "./notes";

// A note has at most one alarm, which goes by the note's own id.
const RIGHT_ALARM = `iif(${REMINDS}, id, NULL)`;

export function armedReminders(sql: Sql): Promise<Reminder[]> {
  return sql.all("SELECT id, title, remind_at AS remindAt, repeat FROM notes WHERE alarm_id IS NOT NULL");
}

export async function giveAlarm(id: string): Promise<string> {
  await setOnNotes("alarm_id = id WHERE id = ?", [id]);
  return id;
}

export function takeAlarm(alarmId: string): Promise<void> {
  return setOnNotes("alarm_id = NULL WHERE alarm_id = ?", [alarmId]);
}

/** Gives an alarm to each note that should have one, and to no other. */
export function matchAlarmsToNotes(): Promise<void> {
  return setOnNotes(`alarm_id = ${RIGHT_ALARM} WHERE alarm_id IS NOT ${RIGHT_ALARM}`);
}

interface ClockedNote {
  id: string;
  at: Instant;
  /** Null for a note that release 1 took from a snapshot. */
  clock: WallClock | null;
}

/** After a change of zone, moves each reminder to the instant at which the clock now reads its time. It is no edit. */
export function keepClockTimes(): Promise<void> {
  return apply(async ({ sql, touched }) => {
    const notes = await sql.all<ClockedNote>(
      `SELECT id, remind_at AS at, remind_clock AS clock FROM notes WHERE ${REMINDS}`,
    );
    for (const { id, at, clock } of notes.filter((note) => note.clock !== wallClockOf(note.at))) {
      const moved = clock === null ? at : instantOf(clock);
      await updateRows(sql, "notes", [{ id, remind_at: moved, remind_clock: wallClockOf(moved) }]);
      if (moved !== at) touched.add("notes").add("revision");
    }
  });
}

/** Differs whenever the alarms should: after an edit, a promise, a restore or a change of language. */
export async function remindersFingerprint(sql: Sql): Promise<string> {
  const { fingerprint } = await onlyRow<{ fingerprint: string }>(
    sql,
    `SELECT json_array(
       (SELECT value FROM settings WHERE name = 'language'),
       json_group_array(json_array(id, title, remind_at, repeat, alarm_id))
     ) AS fingerprint FROM notes WHERE ${REMINDS}`,
  );
  return fingerprint + (await promisedDays(sql)).join();
}
