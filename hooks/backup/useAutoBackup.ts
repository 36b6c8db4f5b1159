import { useEffect } from "react";
import { AppState } from "react-native";
import { backUpIfDue, type Occasion } from "@/lib/backup/schedule";
import { readBackupHealth } from "@/lib/backup/state";
import { backupTask } from "@/lib/backup/task";
import { read } from "@/lib/db/core";
import { onConnected } from "@/lib/device/network";
import { announceFailure } from "@/store/feedback";

const AFTER_START_UP_MS = 3000;
const CHECK_EVERY_MS = 60_000;

/** Runs due backups while the app is in front, when the system's task does not, and as it leaves. */
export function useAutoBackup(): void {
  useEffect(() => {
    const check = (occasion: Occasion = "timer"): void => void backUpIfDue(occasion).catch(announceFailure);

    async function startUp(): Promise<void> {
      await backUpIfDue("timer");
      // Registering is skipped while the phone denies background work, so it is tried again here.
      if ((await read(readBackupHealth)).status !== "off") await backupTask.start();
    }

    const first = setTimeout(() => void startUp().catch(announceFailure), AFTER_START_UP_MS);
    const ticks = setInterval(() => check(), CHECK_EVERY_MS);
    const stopConnections = onConnected(() => check());
    // No timer may come between leaving and the run: Android stops them in the background.
    const changes = AppState.addEventListener("change", (state) =>
      check(state === "background" ? "leaving" : "timer"),
    );
    return () => {
      clearTimeout(first);
      clearInterval(ticks);
      stopConnections();
      changes.remove();
    };
  }, []);
}
