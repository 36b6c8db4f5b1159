import { BACKUP_INTERVAL_MINUTES, LONGEST_RETRY_MINUTES, LOOK_EVERY_MS } from "@/constants/backup";
import { createQueue, read } from "@/lib/db/core";
import { withExtraTime } from "@/lib/device/extra-time";
import { seemsConnected } from "@/lib/device/network";
import { runBackup, type Extent } from "./run";
import { hasPassed, readBackupHealth, type BackupHealth } from "./state";

/** "leaving" is the app going to the background. */
export type Occasion = "timer" | "leaving";

const afterOtherRuns = createQueue();

/** The owner may leave the app at any moment of a run, or of its wait for another. */
const inTurn = (run: () => Promise<void>): Promise<void> => withExtraTime(() => afterOtherRuns(run));

function waitAfter(failures: number): number {
  return 60_000 * Math.min(BACKUP_INTERVAL_MINUTES * 2 ** Math.max(failures - 1, 0), LONGEST_RETRY_MINUTES);
}

function isDue(health: BackupHealth, occasion: Occasion): boolean {
  const { status, backupHeld, backupTriedAt, backupOwedSince, backupFailures } = health;
  if (status === "off" || backupHeld) return false;
  // With nothing to send, it looks whether the backup is still there.
  if (status === "ok" && backupFailures === 0)
    return hasPassed(LOOK_EVERY_MS, backupTriedAt ?? backupOwedSince);
  if (occasion === "leaving" && status === "pending") return true;
  return hasPassed(waitAfter(backupFailures), backupTriedAt);
}

export async function backUpIfDue(occasion: Occasion): Promise<void> {
  const due = async (): Promise<boolean> => isDue(await read(readBackupHealth), occasion) && seemsConnected();
  if (await due()) await inTurn(async () => ((await due()) ? runBackup("needed") : undefined));
}

/** Tries whatever the schedule and the phone's idea of its connection say. The outcome is in the health. */
export function backUpNow(extent: Extent = "whole"): Promise<void> {
  return inTurn(() => runBackup(extent));
}
