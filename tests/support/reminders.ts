import { randomUUID } from "node:crypto";
import { runInThisContext } from "node:vm";
import { AppState } from "react-native";
import { read } from "@/lib/db/core";
import { findNote } from "@/lib/db/notes";
import { schedulerOn } from "@/lib/reminders/scheduler";
import { wallClockOf } from "@/lib/reminders/times";
import { saveNote } from "./ledger";

/** The in-memory ReminderScheduler, which records what a phone would have been handed. */
export function memoryScheduler(capacity = 5) {
  const timetables = [];
  return {
    ...schedulerOn({ capacity, set: async (timetable) => void timetables.push(timetable) }),
    timetables,
    /** As "Rent 2027-01-31T09:00". */
    rings: () => timetables.at(-1).rings.map(({ title, at }) => `${title} ${wallClockOf(at).slice(0, 16)}`),
  };
}

/** A time on the phone's clock, as "2027-01-31T09:00". */
export const at = (clock) => new Date(clock).getTime();

export function setNow(clock) {
  jest.spyOn(Date, "now").mockReturnValue(at(clock));
}

// Jest gives a test a copy of `process`, and only the real one moves the zone.
const { env } = runInThisContext("process");
const machineZone = env.TZ;

export function setZone(zone = machineZone) {
  if (zone === undefined) delete env.TZ;
  else env.TZ = zone;
}

export function addNote(fields = {}) {
  const blank = { title: "Rent", body: "", items: [], remindAt: null, repeat: "none", status: "open" };
  return changeNote({ id: randomUUID() }, { ...blank, ...fields });
}

export const changeNote = ({ id }, changes) => saveNote(id, changes).then(() => storedNote(id));

export const storedNote = (id) => read((sql) => findNote(sql, id));

/** Tells those who still listen that the app went to the "background" or became "active". */
export function moveApp(state) {
  const { calls, results } = AppState.addEventListener.mock;
  calls.forEach(([event, listener], index) => {
    if (event === "change" && results[index].value.remove.mock.calls.length === 0) listener(state);
  });
}
