import type { ReactElement } from "react";
import { View } from "react-native";
import { FailureNotice, MenuGroup, MenuItem, type Glyph, type Tone } from "@/components/ui";
import { useBackupSettings } from "@/hooks/backup/useBackupSettings";
import { useLocale } from "@/hooks/shell/useLocale";
import type { BackupStatus } from "@/lib/backup/state";
import { BackupOffer } from "./BackupOffer";

const LOOKS: Record<BackupStatus, { icon: Glyph; hintTone: Tone }> = {
  off: { icon: "cloud-off", hintTone: "muted" },
  ok: { icon: "cloud-done", hintTone: "gain" },
  pending: { icon: "cloud-queue", hintTone: "warn" },
  failed: { icon: "error-outline", hintTone: "loss" },
};

const UNREAD = { status: "off", lastBackupAt: null, backupUrl: null } as const;
const BLANK = "\u00a0";

export function BackupSettings(): ReactElement {
  const { t, dayAndTime } = useLocale();
  const { health, busy, failure, offer, ...backup } = useBackupSettings();
  // The rows stand while their state is read, so that none moves under a thumb.
  const { status, lastBackupAt, backupUrl } = health ?? UNREAD;
  const lastBackup =
    lastBackupAt === null ? t("backup.never") : t("backup.last", { when: dayAndTime(lastBackupAt) });
  return (
    <>
      <MenuGroup title={t("backup.title")}>
        <View>
          <MenuItem
            {...LOOKS[status]}
            label={health ? lastBackup : BLANK}
            hint={health ? t(`backup.status.${status}`) : BLANK}
            hintTestID={health && "backup-status"}
            testID="backup-last"
          />
          {failure !== undefined && (
            <View className="px-4 pb-3">
              <FailureNotice tone={status === "pending" ? "warn" : "loss"} failure={failure} />
            </View>
          )}
        </View>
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
          hint={backupUrl?.replace("https://", "") ?? t("backup.setup.hint")}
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
        {status !== "off" && (
          <MenuItem
            icon="cloud-off"
            label={t("backup.off.label")}
            onPress={backup.turnOff}
            testID="backup-off"
          />
        )}
      </MenuGroup>
      {offer && <BackupOffer {...offer} />}
    </>
  );
}
