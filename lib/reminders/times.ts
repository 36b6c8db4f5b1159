import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { addWeeks } from "date-fns/addWeeks";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { differenceInCalendarMonths } from "date-fns/differenceInCalendarMonths";
import { differenceInCalendarWeeks } from "date-fns/differenceInCalendarWeeks";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";
import type { Note } from "@/lib/db/notes";
import type { Instant } from "@/lib/ledger/types";

export type Timing = Pick<Note, "remindAt" | "repeat">;

/** What the phone's clock reads, with no zone: "2027-01-06T09:00:00". */
export type WallClock = string;

const STEPS = {
  daily: { add: addDays, between: differenceInCalendarDays },
  weekly: { add: addWeeks, between: differenceInCalendarWeeks },
  monthly: { add: addMonths, between: differenceInCalendarMonths },
};

export function wallClockOf(at: Instant): WallClock {
  return formatISO(at).slice(0, 19);
}

export function instantOf(clock: WallClock): Instant {
  return parseISO(clock).getTime();
}

/** A reminder's latest time up to and including `now`, and its first time after. */
export function timesAround({ remindAt, repeat }: Timing, now: Instant): { last?: Instant; next?: Instant } {
  if (remindAt === null) return {};
  if (remindAt > now) return { next: remindAt };
  if (repeat === "none") return { last: remindAt };

  // Each time counts from the first, so that a short month or a skipped hour moves only its own.
  const { add, between } = STEPS[repeat];
  const timeAt = (step: number): Instant => add(remindAt, step).getTime();
  let step = Math.max(1, between(now, remindAt) - 1);
  while (timeAt(step) <= now) step += 1;
  return { last: timeAt(step - 1), next: timeAt(step) };
}

/** One sounding of a note's reminder. */
export interface Ring {
  noteId: string;
  title: string;
  at: Instant;
}

export type Reminder = Timing & Pick<Note, "id" | "title">;

/** The first `limit` rings after `now`, of all the reminders together, in order. */
export function comingRings(reminders: Reminder[], now: Instant, limit: number): Ring[] {
  const after = (reminder: Reminder, at: Instant): Instant => timesAround(reminder, at).next ?? Infinity;
  const waiting = reminders
    .map((reminder) => ({ reminder, at: after(reminder, now) }))
    .filter(({ at }) => at < Infinity);
  const rings: Ring[] = [];
  while (waiting.length > 0 && rings.length < limit) {
    const soonest = waiting.reduce((best, other) => (other.at < best.at ? other : best));
    const { reminder, at } = soonest;
    if (at === Infinity) break;
    rings.push({ noteId: reminder.id, title: reminder.title, at });
    soonest.at = after(reminder, at);
  }
  return rings;
}
