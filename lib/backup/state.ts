import { settingsGroup } from "@/lib/db/settings";
import type { Instant } from "@/lib/ledger/types";

export type BackupStatus = "off" | "ok" | "pending" | "failed";

export interface BackupState {
  /** The database's origin, or null while backup is off. */
  backupUrl: string | null;
  lastBackupAt: Instant | null;
}

export const backupState = settingsGroup<BackupState>({
  backupUrl: null,
  lastBackupAt: null,
});
