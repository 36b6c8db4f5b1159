import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import type { Instant } from "./types";

/** Each age goes by its first day. */
export const AGES = [0, 31, 61, 91] as const;
export type Age = (typeof AGES)[number];

/** In local calendar days. What is dated in the future has none. */
export function daysOld(at: Instant, now: Instant): number {
  return Math.max(differenceInCalendarDays(now, at), 0);
}
