import type { TextKey } from "@/lib/i18n/resources";

export type CheckName =
  | "database"
  | "keystore"
  | "files"
  | "pdf"
  | "offline"
  | "kept"
  | "permissions"
  | "battery"
  | "volume"
  | "alarm";

export interface CheckOutcome {
  /** "limited" is what a platform lacks by its nature. "open" waits for the owner, or for the clock. */
  verdict: "passed" | "failed" | "limited" | "open";
  words: TextKey;
  /** The system's own words. */
  cause?: string;
}

/** A check that is still running has none. */
export type CheckOutcomes = Partial<Record<CheckName, CheckOutcome>>;

export function judged(name: CheckName, passed: boolean, cause?: string): CheckOutcome {
  return passed
    ? { verdict: "passed", words: `phone.checks.${name}.passed` }
    : { verdict: "failed", words: `phone.checks.${name}.failed`, cause };
}
