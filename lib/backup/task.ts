import { BACKUP_INTERVAL_MINUTES } from "@/constants/backup";
import { backgroundTask } from "@/lib/device/background-task";
import { backUpIfDue } from "./schedule";

// Metro inlines requires, so the schedule is loaded only when the task runs.
export const backupTask = backgroundTask("ledger-backup", BACKUP_INTERVAL_MINUTES, () =>
  backUpIfDue("timer"),
);
