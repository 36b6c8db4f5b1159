import type { ReactElement } from "react";
import { AccessFields } from "@/components/backup/AccessFields";
import { BackupOffer } from "@/components/backup/BackupOffer";
import { LockHelp } from "@/components/backup/LockHelp";
import { SetupSteps } from "@/components/backup/SetupSteps";
import { Button, Notice, Sheet } from "@/components/ui";
import { useBackupSetup } from "@/hooks/backup/useBackupSetup";
import type { ScreenProps } from "@/hooks/shell/routes";
import { useLocale } from "@/hooks/shell/useLocale";

export function BackupSetupScreen({ route }: ScreenProps<"BackupSetup">): ReactElement {
  const { t } = useLocale();
  const setup = useBackupSetup(route.params?.url ?? "");
  return (
    <Sheet
      title={t("backup.setup.title")}
      failure={setup.failure}
      footer={
        <Button
          label={t("backup.setup.test")}
          className="flex-1"
          onPress={setup.testAndSave}
          testID="backup-test"
        />
      }
    >
      <SetupSteps />
      <AccessFields control={setup.control} names={["url", "pin", "pinAgain", "secret"]} />
      <Notice tone="warn" message={t("backup.setup.warning")} />
      <Button
        small
        variant="plain"
        icon="lock-outline"
        label={t("backup.lock.title")}
        onPress={() => setup.showLockHelp(true)}
        testID="lock-help"
      />
      {setup.lockHelp && <LockHelp onClose={() => setup.showLockHelp(false)} />}
      {setup.offer && <BackupOffer {...setup.offer} />}
    </Sheet>
  );
}
