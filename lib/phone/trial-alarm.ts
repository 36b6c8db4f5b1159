import { read } from "@/lib/db/core";
import { deviceAlarms, trialSoundedAt } from "@/lib/reminders/alarms";
import { deviceScheduler } from "@/lib/reminders/device-scheduler";
import { judged, type CheckOutcome } from "./outcome";
import { ON_TIME_MS, trialState } from "./trial-ring";

const AHEAD_MS = 60_000;
/** After this, a trial says nothing of the phone's present settings. */
const STALE_MS = 24 * 3_600_000;

export interface AlarmTrial {
  outcome: CheckOutcome;
  /** While it has yet to ring. */
  secondsLeft?: number;
  /** Only the owner knows whether it was heard and seen. */
  asks?: boolean;
}

const open = (words: "untried" | "waiting" | "ask"): CheckOutcome => ({
  verdict: "open",
  words: `phone.checks.alarm.${words}`,
});

/** Sets an alarm a minute ahead, by the road that a real reminder takes. */
export async function startAlarmTrial(): Promise<void> {
  await deviceAlarms.askToNotify();
  // Android's timetable holds whole seconds.
  const trialRingAt = Math.floor(Date.now() / 1000) * 1000 + AHEAD_MS;
  await trialState.save({ trialRingAt, trialRingNoticed: null });
  await deviceScheduler.rescheduleAll().catch(async (failure: unknown) => {
    await trialState.save({ trialRingAt: null });
    throw failure;
  });
}

export function answerAlarmTrial(trialRingNoticed: boolean): Promise<void> {
  return trialState.save({ trialRingNoticed });
}

export async function readAlarmTrial(): Promise<AlarmTrial> {
  const { trialRingAt: at, trialRingNoticed: noticed } = await read(trialState.read);
  const now = Date.now();
  if (at === null || now > at + STALE_MS || now < at - AHEAD_MS) return { outcome: open("untried") };

  const waiting = { outcome: open("waiting"), secondsLeft: Math.max(0, Math.ceil((at - now) / 1000)) };
  if (now < at) return waiting;
  if (trialSoundedAt) {
    // Negative if it has not sounded since an earlier trial.
    const lateBy = ((await trialSoundedAt()) ?? 0) - at;
    if (lateBy < 0 && now <= at + ON_TIME_MS) return waiting;
    if (lateBy < 0) return { outcome: judged("alarm", false) };
    if (lateBy > ON_TIME_MS) return { outcome: judged("alarm", false, `+${Math.round(lateBy / 1000)} s`) };
  }
  if (noticed === null && deviceAlarms.ringsWhenClosed) return { outcome: open("ask"), asks: true };
  if (noticed === false) return { outcome: { verdict: "failed", words: "phone.checks.alarm.unnoticed" } };
  return { outcome: judged("alarm", true) };
}
