import { useReading, type ReadingOptions } from "@/hooks/query/useReading";
import { backUpNow } from "@/lib/backup/schedule";
import { dataSaving, readBackupHealth, type BackupHealth } from "@/lib/backup/state";
import { read } from "@/lib/db/core";
import { announceFailure } from "@/store/feedback";

export function useBackupHealth(options?: ReadingOptions): BackupHealth | undefined {
  const load = (): Promise<BackupHealth> => read(readBackupHealth);
  return useReading({ key: ["backup health"], tables: ["settings", "revision"], load }, options).data;
}

export function chooseDataSaving(saveData: boolean): void {
  dataSaving
    .save({ saveData })
    .then(() => (saveData ? backUpNow("needed") : undefined))
    .catch(announceFailure);
}
