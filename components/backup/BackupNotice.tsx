import type { ReactElement } from "react";
import { Banner } from "@/components/ui";
import { chooseDataSaving, useBackupHealth } from "@/hooks/backup/useBackupHealth";
import { useStack } from "@/hooks/shell/routes";
import { useLocale } from "@/hooks/shell/useLocale";
import { useMinute } from "@/hooks/shell/useMinute";
import { isCostly, isOverdue } from "@/lib/backup/state";
import { sizeInWords } from "@/lib/i18n/counts-words";

/** On the Dashboard, since few owners open Settings. */
export function BackupNotice(): ReactElement | null {
  const locale = useLocale();
  const { t } = locale;
  const navigation = useStack();
  const now = useMinute();
  const health = useBackupHealth({ unhurried: true });
  if (!health) return null;

  const { status, waitingSince, backupBytes } = health;
  const openSettings = (): void => navigation.navigate("Settings");
  if (status === "failed" || isOverdue(health, now)) {
    return (
      <Banner
        title={
          status === "failed"
            ? t("backup.stopped")
            : t("backup.overdue", { day: locale.day(waitingSince ?? now) })
        }
        actions={[{ label: t("backup.see"), onPress: openSettings, testID: "backup-see" }]}
        testID="backup-notice"
      />
    );
  }
  if (!isCostly(health)) return null;
  return (
    <Banner
      title={t("backup.data.each", { size: sizeInWords(locale, backupBytes) })}
      actions={[
        { label: t("backup.data.title"), onPress: () => chooseDataSaving(true), testID: "save-data-yes" },
      ]}
      close={{ label: t("backup.data.no"), onPress: () => chooseDataSaving(false), testID: "save-data-no" }}
      testID="backup-cost"
    />
  );
}
