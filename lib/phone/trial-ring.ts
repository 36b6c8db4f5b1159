import { read } from "@/lib/db/core";
import { settingsGroup } from "@/lib/db/settings";
import { translator } from "@/lib/i18n/translator";
import type { Instant } from "@/lib/ledger/types";
import type { Timetable } from "@/lib/reminders/types";

/** Stands where a ring has its note's id. A tap on it opens nothing but the app. */
export const TRIAL_RING = "trial-alarm";

/** A ring within this long of its time is on time. */
export const ON_TIME_MS = 10_000;

/** It is stored, because the owner is asked to close the app while it waits. */
export const trialState = settingsGroup<{ trialRingAt: Instant | null; trialRingNoticed: boolean | null }>({
  trialRingAt: null,
  trialRingNoticed: null,
});

/** Adds the trial alarm. One that is overdue is left out, or opening the app would ring it. */
export async function withTrialRing(timetable: Timetable): Promise<Timetable> {
  const { trialRingAt: at } = await read(trialState.read);
  if (at === null || Date.now() > at + ON_TIME_MS) return timetable;
  const title = translator.getFixedT(timetable.language)("phone.checks.alarm.name");
  const coming = at > Date.now() ? [{ noteId: TRIAL_RING, title, at }] : [];
  return {
    ...timetable,
    noteIds: [...timetable.noteIds, TRIAL_RING],
    rings: [...timetable.rings, ...coming].sort((one, other) => one.at - other.at),
  };
}
