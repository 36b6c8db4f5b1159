import { backupState, readBackupHealth } from "@/lib/backup/state";
import { apply, countDayOfUse, purgeExpired, type Batch } from "@/lib/db/changes";
import type { Sql } from "@/lib/db/core";
import { bookSpan, DAY_MS } from "@/lib/db/figures";
import { findLostLedgers, liveFile } from "@/lib/db/files";
import { copyState } from "@/lib/db/settings";
import type { Instant } from "@/lib/ledger/types";

export const NUDGE_AFTER_DAYS = 14;

/** When the Dashboard should start to ask for a copy, or null while there is nothing to lose. */
export async function nudgeDueAt(sql: Sql): Promise<Instant | null> {
  const { backupUrl, lastBackupAt } = await backupState.read(sql);
  // A backup that is on has a notice of its own, which leads to what is wrong with it.
  if (backupUrl !== null || (await bookSpan(sql)) === null) return null;
  const { lastCopyAt, nudgeDismissedAt } = await copyState.read(sql);
  const moments = [(await liveFile())?.since, lastCopyAt, lastBackupAt, nudgeDismissedAt];
  // A moment in the future was stamped by a wrong clock, and would silence the nudge until then.
  const past = moments.map((moment) => (moment && moment <= Date.now() + DAY_MS ? moment : 0));
  return Math.max(...past) + NUDGE_AFTER_DAYS * DAY_MS;
}

/** With backup on, nothing goes for good unless the backup holds every change, its deletion among them. */
export async function purgeIfSafe(batch: Batch): Promise<void> {
  const { status } = await readBackupHealth(batch.sql);
  if (status === "off" || status === "ok") await purgeExpired(batch);
}

/** For each day on which the owner uses the app. */
export async function dailyUpkeep(): Promise<void> {
  await findLostLedgers();
  await apply(async (batch) => {
    await countDayOfUse(batch);
    await purgeIfSafe(batch);
  });
}
