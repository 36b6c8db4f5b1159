import { turnBackupOff } from "@/lib/backup/configure";
import { loadCredentials } from "@/lib/backup/credentials";
import { backUpNow } from "@/lib/backup/schedule";
import { awaitsChoice, readStanding, type Standing } from "@/lib/backup/state";
import { read } from "@/lib/db/connection";
import { announce, announceFailure, ask } from "@/store/feedback";
import { useStack } from "./routes";
import { useLiveQuery } from "./useLiveQuery";
import { useLocale } from "./useLocale";
import { useRemoteBackup, type Offer } from "./useRemoteBackup";
import { useSaving } from "./useSaving";

export interface BackupControls {
  standing: Standing | undefined;
  busy: boolean;
  problem: string | undefined;
  offer: Offer | undefined;
  openSetup(): void;
  openRestore(): void;
  backUp(): void;
  turnOff(): void;
}

export function useBackupSettings(): BackupControls {
  const { t } = useLocale();
  const navigation = useStack();
  const { data: standing } = useLiveQuery(null, readStanding);
  const { run, busy } = useSaving();
  const { offer, claim } = useRemoteBackup();
  const params = { url: standing?.backupUrl ?? undefined };
  const openSetup = (): void => navigation.navigate("BackupSetup", params);

  async function backUp(): Promise<void> {
    await backUpNow();
    const outcome = await read(readStanding);
    if (outcome.status === "off") return openSetup();
    if (awaitsChoice(outcome) && navigation.isFocused()) {
      if (!(await claim(await loadCredentials(outcome.pinHash)))) return;
      await backUpNow();
    }
    if ((await read(readStanding)).status === "ok") announce({ message: t("backup.done") });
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

  const stored = standing?.backupProblem;
  return {
    standing,
    busy,
    problem: stored ? t(stored.key, stored.values) : undefined,
    offer,
    openSetup,
    openRestore: () => navigation.navigate("Restore", params),
    backUp: () => run(() => backUp().catch(announceFailure)),
    turnOff: () => void turnOff().catch(announceFailure),
  };
}
