import type { Instant } from "@/lib/ledger/types";
import type { StoredLock } from "./stored-lock";

/** By the number of wrong tries so far. A slip or two of the thumb costs nothing. */
const WAITS_IN_SECONDS = [0, 0, 0, 5, 15, 60, 180, 600, 1800];
const LONGEST_WAIT_IN_SECONDS = 3600;

export function waitAfter(wrongTries: number): number {
  return 1000 * (WAITS_IN_SECONDS[wrongTries] ?? LONGEST_WAIT_IN_SECONDS);
}

/** The clock's distance from the last try counts either way, so one that is put back cannot shut the owner out for long. */
export function waitLeft({ wrongTries, lastTryAt }: StoredLock, now: Instant): number {
  const wait = waitAfter(wrongTries);
  return Math.abs(now - lastTryAt) < wait ? lastTryAt + wait - now : 0;
}
