import type { ReactElement } from "react";
import { MenuGroup, MenuItem } from "@/components/ui";
import { chooseDataSaving } from "@/hooks/backup/useBackupHealth";
import { useBackupSettings } from "@/hooks/backup/useBackupSettings";
import { useBackupTrial } from "@/hooks/backup/useBackupTrial";
import { useLocale } from "@/hooks/shell/useLocale";
import { BackupOffer } from "./BackupOffer";
import { BackupStanding } from "./BackupStanding";
import { TrialResult } from "./TrialResult";

export function BackupSettings(): ReactElement {
  const { t } = useLocale();
  const backup = useBackupSettings();
  const { trial, start, close } = useBackupTrial();
  const { health, busy, offer } = backup;
  const isOn = health !== undefined && health.status !== "off";
  return (
    <>
      <MenuGroup title={t("backup.title")}>
        <BackupStanding {...backup} />
        <MenuItem
          icon="cloud-upload"
          label={t("backup.now")}
          hint={busy && !offer ? t("backup.running") : undefined}
          onPress={backup.backUp}
          testID="backup-now"
        />
        <MenuItem
          icon="tune"
          label={t("backup.setup.title")}
          hint={health?.backupUrl?.replace("https://", "") ?? t("backup.setup.hint")}
          onPress={backup.openSetup}
          testID="backup-setup"
        />
        <MenuItem
          icon="cloud-download"
          label={t("backup.restore.title")}
          hint={t("backup.restore.hint")}
          onPress={backup.openRestore}
          testID="restore"
        />
        {backup.undoJoin && (
          <MenuItem
            icon="undo"
            label={t("backup.both.undo")}
            onPress={backup.undoJoin}
            testID="undo-keep-both"
          />
        )}
        {isOn && (
          <MenuItem
            icon="data-saver-on"
            label={t("backup.data.title")}
            hint={t("backup.data.hint")}
            isOn={health.saveData === true}
            onPress={() => chooseDataSaving(!health.saveData)}
            testID="save-data"
          />
        )}
        {isOn && (
          <MenuItem
            icon="fact-check"
            label={t("backup.trial.title")}
            hint={t("backup.trial.hint")}
            onPress={start}
            testID="test-backup"
          />
        )}
        {isOn && (
          <MenuItem
            icon="print"
            label={t("backup.sheet.title")}
            hint={t("backup.sheet.hint")}
            onPress={backup.openSheet}
            testID="recovery-sheet"
          />
        )}
        {isOn && (
          <MenuItem
            icon="cloud-off"
            label={t("backup.off.label")}
            onPress={backup.turnOff}
            testID="backup-off"
          />
        )}
      </MenuGroup>
      {offer && <BackupOffer {...offer} />}
      {trial && <TrialResult trial={trial} onClose={close} />}
    </>
  );
}
