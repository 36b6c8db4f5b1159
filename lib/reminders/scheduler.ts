import { createQueue, read } from "@/lib/db/core";
import {
  armedReminders,
  giveAlarm,
  keepClockTimes,
  matchAlarmsToNotes,
  takeAlarm,
  type ListedNote,
  type NoteFields,
} from "@/lib/db/notes";
import { promisedDays } from "@/lib/db/parties";
import { preferences } from "@/lib/db/settings";
import { Refusal } from "@/lib/ledger/refusal";
import { promiseReminders } from "./promises";
import { comingRings, timesAround } from "./times";
import type { AlarmClock, ReminderScheduler } from "./types";

function willRing(note: NoteFields): boolean {
  return note.status === "open" && timesAround(note, Date.now()).next !== undefined;
}

/** Each call records its change with the notes, then hands the clock a whole new timetable. */
export function schedulerOn(clock: AlarmClock): ReminderScheduler {
  const inTurn = createQueue();

  async function setClock(): Promise<void> {
    const { language } = await read(preferences.read);
    const reminders = [
      ...(await read(armedReminders)),
      ...promiseReminders(await read(promisedDays), language),
    ];
    const rings = comingRings(reminders, Date.now(), clock.capacity);
    await clock.set({ language, noteIds: [...new Set(reminders.map(({ id }) => id))], rings });
  }

  // One at a time, so that an older timetable never lands after a newer one.
  function publish(): Promise<void> {
    return inTurn(setClock).catch((failure: unknown) => {
      throw new Refusal("notes.alarmFailed", { cause: failure instanceof Error ? failure.message : "" });
    });
  }

  return {
    async schedule(note) {
      if (!willRing(note)) throw new Refusal("notes.pastTime");
      const alarmId = await giveAlarm(note.id);
      await publish();
      return alarmId;
    },
    async cancel(alarmId) {
      await takeAlarm(alarmId);
      await publish();
    },
    async rescheduleAll() {
      await keepClockTimes();
      await matchAlarmsToNotes();
      await publish();
    },
  };
}

/** Sets, moves or cancels the alarm of a note that has just been saved. */
export async function updateAlarm(
  scheduler: ReminderScheduler,
  note: NoteFields & Pick<ListedNote, "id" | "alarmId">,
): Promise<void> {
  if (willRing(note)) await scheduler.schedule(note);
  else if (note.alarmId !== null) await scheduler.cancel(note.alarmId);
}
