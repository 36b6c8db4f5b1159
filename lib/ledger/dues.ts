import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { END_OF_TIME } from "@/constants/limits";
import { dayOf, shiftDay, unitSpan, type LocalDay } from "./periods";
import type { Instant, Minor } from "./types";

/** Each age goes by its first day. */
export const AGES = [0, 31, 61, 91] as const;
export type Age = (typeof AGES)[number];

/** A balance above zero, and what decides how soon to chase it. */
export interface Due {
  id: string;
  balance: Minor;
  /** The balance without entries that are dated in the future. */
  dueNow: Minor;
  dueSince: Instant;
  /** The balance by the age of the credits that it is made of. */
  ages: Record<Age, Minor>;
  promisedOn: LocalDay | null;
  remindedAt: Instant | null;
}

/** In local calendar days. What is dated in the future has none. */
export function daysOld(at: Instant, now: Instant): number {
  return Math.max(differenceInCalendarDays(now, at), 0);
}

/** What is dated before this has reached the age. */
export function ageEdge(age: Age, today: LocalDay): Instant {
  return unitSpan("day", today, -age).to;
}

export function totalsByAge(dues: Due[]): Record<Age, Minor> {
  const total = (age: Age): Minor => dues.reduce((sum, { ages }) => sum + ages[age], 0);
  return { 0: total(0), 31: total(31), 61: total(61), 91: total(91) };
}

export type PromiseState = "broken" | "due" | "coming";

export function promiseState(promisedOn: LocalDay, today: LocalDay): PromiseState {
  if (promisedOn === today) return "due";
  return promisedOn < today ? "broken" : "coming";
}

/** Broken and due promises, and then the oldest dues. */
export function inOrderOfChasing<Row extends Due>(dues: Row[], today: LocalDay): Row[] {
  const promised = ({ promisedOn }: Due): number =>
    promisedOn !== null && promisedOn <= today ? Date.parse(promisedOn) : END_OF_TIME;
  return [...dues].sort(
    (one, other) =>
      promised(one) - promised(other) || one.dueSince - other.dueSince || other.balance - one.balance,
  );
}

export function needsReminding({ dueNow, promisedOn, remindedAt }: Due, today: LocalDay): boolean {
  return dueNow > 0 && (promisedOn ?? today) <= today && (remindedAt === null || dayOf(remindedAt) !== today);
}

/** The days that "Will pay on" offers. */
export function promiseDays(today: LocalDay): Record<"tomorrow" | "next-week" | "first", LocalDay> {
  return {
    tomorrow: shiftDay(today, 1),
    "next-week": shiftDay(today, 7),
    first: dayOf(unitSpan("month", today).to),
  };
}
