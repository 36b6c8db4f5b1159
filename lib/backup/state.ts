import type { Batch } from "@/lib/db/changes";
import { readRevision, type Sql } from "@/lib/db/core";
import { settingsGroup } from "@/lib/db/settings";
import type { TextKey } from "@/lib/i18n/resources";
import { Refusal, type RefusalValues } from "@/lib/ledger/refusal";
import type { Instant } from "@/lib/ledger/types";

export type BackupStatus = "off" | "ok" | "pending" | "failed";

/** Tells one upload from every other: which phone made it, and when. */
export interface Mark {
  deviceId: string;
  exportedAt: Instant;
}

export const markOf = ({ deviceId, exportedAt }: Mark): Mark => ({ deviceId, exportedAt });

/** A failure, in a form that can be stored and later told in any language. */
export interface Problem {
  key: TextKey;
  values?: RefusalValues;
}

export function problemOf(failure: unknown): Problem {
  if (failure instanceof Refusal) return { key: failure.key, values: failure.values };
  return { key: "common.failed", values: { cause: String(failure) } };
}

export interface BackupState {
  /** The database's origin, or null while backup is off. */
  backupUrl: string | null;
  pinHash: string | null;
  lastBackupAt: Instant | null;
  backedUpRevision: number | null;
  /** The remote records that this ledger may overwrite without asking. */
  backupMarks: Mark[];
  /** The ledger was swapped for another, which the owner has not yet agreed to upload. */
  backupHeld: boolean;
  backupTriedAt: Instant | null;
  /** Tries since the last success. */
  backupFailures: number;
  backupProblem: Problem | null;
}

export const backupState = settingsGroup<BackupState>({
  backupUrl: null,
  pinHash: null,
  lastBackupAt: null,
  backedUpRevision: null,
  backupMarks: [],
  backupHeld: false,
  backupTriedAt: null,
  backupFailures: 0,
  backupProblem: null,
});

export interface BackupHealth extends BackupState {
  dirty: boolean;
  status: BackupStatus;
}

/** Problems that mend without the owner. */
const PASSING: TextKey[] = ["backup.problem.unreachable", "backup.problem.busy"];

function statusOf({ backupUrl, backupProblem }: BackupState, dirty: boolean): BackupStatus {
  if (backupUrl === null) return "off";
  if (backupProblem) return PASSING.includes(backupProblem.key) ? "pending" : "failed";
  return dirty ? "pending" : "ok";
}

export async function readBackupHealth(sql: Sql): Promise<BackupHealth> {
  const state = await backupState.read(sql);
  if (state.backupHeld) state.backupProblem = { key: "backup.problem.held" };
  const dirty = (await readRevision(sql)) !== state.backedUpRevision;
  return { ...state, dirty, status: statusOf(state, dirty) };
}

/** Whether backup has stopped until the owner says which ledger to keep. */
export function awaitsChoice({ backupHeld, backupProblem }: BackupState): boolean {
  return backupHeld || backupProblem?.key === "backup.problem.otherPhone";
}

/** For the transaction that swaps the ledger: an old copy must not overwrite a newer backup unasked. */
export async function holdBackup(batch: Batch): Promise<void> {
  if ((await backupState.read(batch.sql)).backupUrl !== null)
    await backupState.put(batch, { backupHeld: true });
}
