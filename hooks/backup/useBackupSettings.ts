import { RECENT_MS } from "@/constants/backup";
import { useSaving } from "@/hooks/forms/useSaving";
import { useStack } from "@/hooks/shell/routes";
import { useLocale } from "@/hooks/shell/useLocale";
import { useMinute } from "@/hooks/shell/useMinute";
import { turnBackupOff } from "@/lib/backup/configure";
import { loadCredentials } from "@/lib/backup/credentials";
import { backUpNow } from "@/lib/backup/schedule";
import { awaitsChoice, backupState, readBackupHealth, type BackupHealth } from "@/lib/backup/state";
import { read } from "@/lib/db/core";
import type { Instant } from "@/lib/ledger/types";
import { announce, announceFailure, ask, useFeedback } from "@/store/feedback";
import { useBackupHealth } from "./useBackupHealth";
import { takeKeepBothBack, useRemoteBackup, type Offer } from "./useRemoteBackup";

export interface BackupControls {
  health: BackupHealth | undefined;
  now: Instant;
  /** Setup has lately found nothing under the PIN. */
  isNew: boolean;
  busy: boolean;
  offer: Offer | undefined;
  openSetup(): void;
  openRestore(): void;
  openSheet(): void;
  dismissNew(): void;
  backUp(): void;
  /** For a while after Keep both. */
  undoJoin?(): void;
  turnOff(): void;
}

export function useBackupSettings(): BackupControls {
  const { t } = useLocale();
  const navigation = useStack();
  const health = useBackupHealth();
  const now = useMinute();
  const { run, busy } = useSaving();
  const { offer, claim } = useRemoteBackup();
  const params = { url: health?.backupUrl ?? undefined };
  const openSetup = (): void => navigation.navigate("BackupSetup", params);
  const isRecent = (at?: Instant | null): boolean => typeof at === "number" && now - at < RECENT_MS;

  async function backUp(): Promise<void> {
    await backUpNow();
    const outcome = await read(readBackupHealth);
    if (outcome.status === "off") return openSetup();
    if (awaitsChoice(outcome) && navigation.isFocused()) {
      if (!(await claim(await loadCredentials(outcome.pinHash)))) return;
      await backUpNow("needed");
    }
    const { status } = await read(readBackupHealth);
    // Keep both's toast has the Undo, and stays.
    if (status === "ok" && !useFeedback.getState().toast?.action) announce({ message: t("backup.done") });
  }

  async function undoJoin(): Promise<void> {
    const agreed = await ask({
      title: t("backup.both.undo"),
      message: t("backup.both.explainUndo"),
      confirmLabel: t("backup.both.confirmUndo"),
    });
    if (agreed) await takeKeepBothBack();
  }

  async function turnOff(): Promise<void> {
    const agreed = await ask({
      title: t("backup.off.title"),
      message: t("backup.off.message"),
      confirmLabel: t("backup.off.confirm"),
      destructive: true,
    });
    if (agreed) await turnBackupOff();
  }

  return {
    health,
    now,
    isNew: isRecent(health?.backupBegunAt),
    busy,
    offer,
    openSetup,
    openRestore: () => navigation.navigate("Restore", params),
    backUp: () => run(() => backUp().catch(announceFailure)),
    openSheet: () => navigation.navigate("RecoverySheet"),
    dismissNew: () => void backupState.save({ backupBegunAt: null }).catch(announceFailure),
    undoJoin: isRecent(health?.backupJoin?.at) ? () => void undoJoin().catch(announceFailure) : undefined,
    turnOff: () => void turnOff().catch(announceFailure),
  };
}
