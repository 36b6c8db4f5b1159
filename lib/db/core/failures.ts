import { Refusal } from "@/lib/ledger/refusal";

// expo-sqlite passes on no error code, only SQLite's words or the system's.
const CAUSES = [
  [/disk is full|quota|no space left|not enough space|ENOSPC/i, "storage.failure.full"],
  [/disk image is malformed|malformed database|not a database/i, "storage.failure.damaged"],
  [/disk I\/O error|readonly database|unable to open database/i, "storage.failure.unwritable"],
] as const;

/** Rethrows a failure of the disk as a Refusal, and any other as it is. */
export function explainFailure(failure: unknown): never {
  const cause = CAUSES.find(([words]) => words.test(String(failure)))?.[1];
  throw cause ? new Refusal(cause) : failure;
}

export function isDamage(failure: unknown): boolean {
  return failure instanceof Refusal && failure.key === "storage.failure.damaged";
}
