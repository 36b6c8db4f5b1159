import { useState } from "react";
import { tryRestore, type Trial } from "@/lib/backup/trial";
import { announceFailure } from "@/store/feedback";
import { watchTask } from "@/store/task";

export function useBackupTrial(): { trial: Trial | undefined; start(): void; close(): void } {
  const [trial, setTrial] = useState<Trial>();
  return {
    trial,
    start: () => void watchTask("backup.trial.running", tryRestore).then(setTrial, announceFailure),
    close: () => setTrial(undefined),
  };
}
