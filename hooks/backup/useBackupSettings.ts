import { useSaving } from "@/hooks/forms/useSaving";
import { useReading } from "@/hooks/query/useReading";
import { useStack } from "@/hooks/shell/routes";
import { useLocale } from "@/hooks/shell/useLocale";
import { turnBackupOff } from "@/lib/backup/configure";
import { loadCredentials } from "@/lib/backup/credentials";
import { backUpNow } from "@/lib/backup/schedule";
import { awaitsChoice, readBackupHealth, type BackupHealth } from "@/lib/backup/state";
import { read } from "@/lib/db/core";
import { Refusal } from "@/lib/ledger/refusal";
import { announce, announceFailure, ask } from "@/store/feedback";
import { useRemoteBackup, type Offer } from "./useRemoteBackup";

export interface BackupControls {
  health: BackupHealth | undefined;
  busy: boolean;
  failure: unknown;
  offer: Offer | undefined;
  openSetup(): void;
  openRestore(): void;
  backUp(): void;
  turnOff(): void;
}

export function useBackupSettings(): BackupControls {
  const { t } = useLocale();
  const navigation = useStack();
  const { data: health } = useReading({
    key: ["backup health"],
    tables: ["settings", "revision"],
    load: () => read(readBackupHealth),
  });
  const { run, busy } = useSaving();
  const { offer, claim } = useRemoteBackup();
  const params = { url: health?.backupUrl ?? undefined };
  const openSetup = (): void => navigation.navigate("BackupSetup", params);

  async function backUp(): Promise<void> {
    await backUpNow();
    const outcome = await read(readBackupHealth);
    if (outcome.status === "off") return openSetup();
    if (awaitsChoice(outcome) && navigation.isFocused()) {
      if (!(await claim(await loadCredentials(outcome.pinHash)))) return;
      await backUpNow();
    }
    if ((await read(readBackupHealth)).status === "ok") announce({ message: t("backup.done") });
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

  const stored = health?.backupProblem;
  return {
    health,
    busy,
    failure: stored ? new Refusal(stored.key, stored.values) : undefined,
    offer,
    openSetup,
    openRestore: () => navigation.navigate("Restore", params),
    backUp: () => run(() => backUp().catch(announceFailure)),
    turnOff: () => void turnOff().catch(announceFailure),
  };
}
