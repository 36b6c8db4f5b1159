import { Refusal } from "@/lib/ledger/refusal";

// expo-sqlite passes on no error code, only SQLite's words or the system's.
const CAUSES = [
  [/disk is full|quota|no space left|not enough space|ENOSPC/i, "storage.failure.full"],
  [/disk image is malformed|malformed database|not a database/i, "storage.failure.damaged"],
  [/disk I\/O error|readonly database|unable to open database/i, "storage.failure.unwritable"],
] as const;

const RULES = ["rules.partyGone", "rules.entryGone", "rules.totalTooLarge"] as const;

/** A statement that stops a routine, and takes back all that it did, if the query yields a row. */
export function refuseIfAny(rule: (typeof RULES)[number], query: string): string {
  return `SELECT raise(ABORT, '${rule}') WHERE EXISTS (${query})`;
}

/** Rethrows a failure of the disk or a routine's refusal as a Refusal, and any other as it is. */
export function explainFailure(failure: unknown): never {
  const message = String(failure);
  const cause =
    RULES.find((rule) => message.includes(rule)) ?? CAUSES.find(([words]) => words.test(message))?.[1];
  throw cause ? new Refusal(cause) : failure;
}

export function isDamage(failure: unknown): boolean {
  return failure instanceof Refusal && failure.key === "storage.failure.damaged";
}
