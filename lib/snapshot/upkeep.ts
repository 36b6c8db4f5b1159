import { backupState } from "@/lib/backup/state";
import { purgeExpired } from "@/lib/db/changes";
import { read, type Sql } from "@/lib/db/core";
import { DAY_MS } from "@/lib/db/figures";
import { copyState, hasEntries, liveFile } from "@/lib/db/files";
import type { Instant } from "@/lib/ledger/types";

export const NUDGE_AFTER_DAYS = 14;

/** When the Dashboard should start to ask for a copy, or null while there is nothing to lose. */
export async function nudgeDueAt(sql: Sql): Promise<Instant | null> {
  if (!(await hasEntries(sql))) return null;
  const { lastCopyAt, nudgeDismissedAt } = await copyState.read(sql);
  const { lastBackupAt } = await backupState.read(sql);
  const moments = [(await liveFile())?.since, lastCopyAt, lastBackupAt, nudgeDismissedAt];
  return Math.max(...moments.map((moment) => moment ?? 0)) + NUDGE_AFTER_DAYS * DAY_MS;
}

/** With backup on, deleted rows wait for the upload that carries them, however long it takes. */
export async function purgeUnlessBackedUp(): Promise<void> {
  if ((await read(backupState.read)).backupUrl === null) await purgeExpired(Date.now());
}
