import { COSTLY_BACKUP_BYTES, OVERDUE_MS } from "@/constants/backup";
import { apply, firstChangeAfter, type Batch } from "@/lib/db/changes";
import { readRevision, type Sql } from "@/lib/db/core";
import { settingsGroup } from "@/lib/db/settings";
import type { TextKey } from "@/lib/i18n/resources";
import { Refusal, type RefusalValues } from "@/lib/ledger/refusal";
import type { Instant } from "@/lib/ledger/types";
import type { KnownMark } from "./marks";

export type BackupStatus = "off" | "ok" | "pending" | "failed";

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
  /** New each time backup is turned on or a conflict is settled, so that a run from before saves nothing. */
  backupTerm: string | null;
  lastBackupAt: Instant | null;
  backedUpRevision: number | null;
  /** Since when no revision has been backed up, while that is so. */
  backupOwedSince: Instant | null;
  backupMarks: KnownMark[];
  /** The ledger was swapped for another, which the owner has not yet agreed to upload. */
  backupHeld: boolean;
  backupTriedAt: Instant | null;
  /** Tries since the last success. */
  backupFailures: number;
  backupProblem: Problem | null;
  /** The size of the last whole snapshot. */
  backupBytes: number;
  /** When setup found nothing under the PIN, until the owner has seen that. */
  backupBegunAt: Instant | null;
  /** The last Keep both. */
  backupJoin: { batchId: string; at: Instant } | null;
}

export const backupState = settingsGroup<BackupState>({
  backupUrl: null,
  pinHash: null,
  backupTerm: null,
  lastBackupAt: null,
  backedUpRevision: null,
  backupOwedSince: null,
  backupMarks: [],
  backupHeld: false,
  backupTriedAt: null,
  backupFailures: 0,
  backupProblem: null,
  backupBytes: 0,
  backupBegunAt: null,
  backupJoin: null,
});

/** Null until the owner has said yes or no. It outlasts a setup. */
export const dataSaving = settingsGroup<{ saveData: boolean | null }>({ saveData: null });

export interface BackupHealth extends BackupState {
  saveData: boolean | null;
  dirty: boolean;
  /** When the oldest change that the backup lacks was made. */
  waitingSince: Instant | null;
  status: BackupStatus;
}

/** Problems that mend without the owner. */
const PASSING: TextKey[] = ["backup.problem.unreachable", "backup.problem.busy"];

function statusOf({ backupUrl, backupProblem }: BackupState, dirty: boolean): BackupStatus {
  if (backupUrl === null) return "off";
  if (backupProblem) return PASSING.includes(backupProblem.key) ? "pending" : "failed";
  return dirty ? "pending" : "ok";
}

async function oldestWaiting(sql: Sql, state: BackupState): Promise<Instant | null> {
  if (state.backedUpRevision === null) return state.backupOwedSince ?? firstChangeAfter(sql, 0);
  return (await firstChangeAfter(sql, state.backedUpRevision)) ?? state.lastBackupAt;
}

export async function readBackupHealth(sql: Sql): Promise<BackupHealth> {
  const state = await backupState.read(sql);
  if (state.backupHeld && state.backupProblem?.key !== "backup.problem.undone")
    state.backupProblem = { key: "backup.problem.held" };
  const dirty = (await readRevision(sql)) !== state.backedUpRevision;
  const waitingSince = dirty && state.backupUrl !== null ? await oldestWaiting(sql, state) : null;
  return { ...state, ...(await dataSaving.read(sql)), dirty, waitingSince, status: statusOf(state, dirty) };
}

export function isOverdue({ waitingSince }: BackupHealth, now: Instant): boolean {
  return waitingSince !== null && now - waitingSince > OVERDUE_MS;
}

/** Whether to say what a backup costs, and offer to save mobile data. */
export function isCostly({ backupBytes, saveData }: BackupHealth): boolean {
  return saveData === null && backupBytes > COSTLY_BACKUP_BYTES;
}

/** Whether backup has stopped until the owner says what to keep. */
export function awaitsChoice({ backupHeld, backupProblem }: BackupState): boolean {
  return backupHeld || backupProblem?.key === "backup.problem.otherPhone";
}

const CLOCK_SLACK_MS = 1000;

/** A moment in the future means that the clock was put back, and counts as long ago. */
export function hasPassed(wait: number, since: Instant | null, now = Date.now()): boolean {
  return since === null || now < since - CLOCK_SLACK_MS || now >= since + wait;
}

export function owedFromNow(): Partial<BackupState> {
  return { backedUpRevision: null, backupOwedSince: Date.now() };
}

/** For the transaction that swaps the ledger: an old copy must not overwrite a newer backup unasked. */
export async function holdBackup(batch: Batch): Promise<void> {
  if ((await backupState.read(batch.sql)).backupUrl !== null)
    await backupState.put(batch, { backupHeld: true, backupProblem: null, backupJoin: null });
}

/** Saves nothing, and says so, if backup was set up afresh, turned off or held since `start` was read. */
export function saveProgress(start: BackupState, changes: Partial<BackupState>): Promise<boolean> {
  return apply(async (batch) => {
    const { pinHash, backupTerm, backupHeld } = await backupState.read(batch.sql);
    const stillWanted = pinHash === start.pinHash && backupTerm === start.backupTerm && !backupHeld;
    if (stillWanted) await backupState.put(batch, changes);
    return stillWanted;
  });
}
