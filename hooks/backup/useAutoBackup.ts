import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";
import { useStack } from "@/hooks/shell/routes";
import { useLocale } from "@/hooks/shell/useLocale";
import { backUpIfDue, type Occasion } from "@/lib/backup/schedule";
import { readBackupHealth } from "@/lib/backup/state";
import { backupTask } from "@/lib/backup/task";
import { read } from "@/lib/db/core";
import { onConnected } from "@/lib/device/network";
import { announce, announceFailure, useFeedback } from "@/store/feedback";

const AFTER_START_UP_MS = 3000;
const CHECK_EVERY_MS = 60_000;

/** Runs due backups while the app is in front, when the system's task does not, and as it leaves. */
export function useAutoBackup(): void {
  const { t } = useLocale();
  const navigation = useStack();

  const warn = useEffectEvent((): boolean => {
    const onTabs = navigation.isFocused() && AppState.currentState === "active";
    if (!onTabs || useFeedback.getState().toast) return false;
    const action = { label: t("backup.see"), onPress: () => navigation.navigate("Settings") };
    announce({ message: t("backup.stopped"), action });
    return true;
  });

  useEffect(() => {
    let warned = false;
    async function attend(occasion: Occasion): Promise<void> {
      await backUpIfDue(occasion);
      // Few owners open Settings, so a backup that has stopped is mentioned once each time they return.
      const { status } = await read(readBackupHealth);
      warned = status === "failed" && occasion !== "leaving" && (warned || warn());
    }
    const check = (occasion: Occasion = "timer"): void => void attend(occasion).catch(announceFailure);

    async function startUp(): Promise<void> {
      await attend("timer");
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
