import { BACKUP_INTERVAL_MINUTES, LONGEST_RETRY_MINUTES } from "@/constants/backup";
import { createQueue, read } from "@/lib/db/core";
import { seemsConnected } from "@/lib/device/network";
import type { Instant } from "@/lib/ledger/types";
import { readBackupHealth, type BackupHealth } from "./state";
import { runBackup } from "./upload";

/** "leaving" is the app going to the background. */
export type Occasion = "timer" | "leaving";

const afterOtherRuns = createQueue();

function waitAfter(failures: number): number {
  return 60_000 * Math.min(BACKUP_INTERVAL_MINUTES * 2 ** Math.max(failures - 1, 0), LONGEST_RETRY_MINUTES);
}

function isDue(health: BackupHealth, occasion: Occasion, now: Instant): boolean {
  const { status, backupHeld, backupTriedAt, backupFailures } = health;
  if (status === "off" || status === "ok" || backupHeld) return false;
  if (occasion === "leaving" && status === "pending") return true;
  // A try dated in the future means that the clock was put back.
  return backupTriedAt === null || now < backupTriedAt || now >= backupTriedAt + waitAfter(backupFailures);
}

export function backUpIfDue(occasion: Occasion): Promise<void> {
  return afterOtherRuns(async () => {
    if (isDue(await read(readBackupHealth), occasion, Date.now()) && (await seemsConnected()))
      await runBackup();
  });
}

/** Tries whatever the schedule and the phone's idea of its connection say. The outcome is in the health. */
export function backUpNow(): Promise<void> {
  return afterOtherRuns(runBackup);
}
