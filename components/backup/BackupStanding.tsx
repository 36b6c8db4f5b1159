import type { ReactElement } from "react";
import { Button, FailureNotice, MenuItem, Notice, View, type Glyph, type Tone } from "@/components/ui";
import { chooseDataSaving } from "@/hooks/backup/useBackupHealth";
import type { BackupControls } from "@/hooks/backup/useBackupSettings";
import { useLocale } from "@/hooks/shell/useLocale";
import { isCostly, isOverdue, type BackupHealth, type BackupStatus } from "@/lib/backup/state";
import { sizeInWords } from "@/lib/i18n/counts-words";
import type { Locale } from "@/lib/i18n/locale";
import { Refusal } from "@/lib/ledger/refusal";
import type { Instant } from "@/lib/ledger/types";

const LOOKS: Record<BackupStatus, { icon: Glyph; hintTone: Tone }> = {
  off: { icon: "cloud-off", hintTone: "muted" },
  ok: { icon: "cloud-done", hintTone: "gain" },
  pending: { icon: "cloud-queue", hintTone: "warn" },
  failed: { icon: "error-outline", hintTone: "loss" },
};

const BLANK = "\u00a0";

interface RemarkProps {
  message: string;
  actions: { label: string; onPress(): void; testID: string }[];
  testID: string;
}

function Remark({ actions, ...notice }: RemarkProps): ReactElement {
  return (
    <Notice {...notice}>
      <View className="flex-row flex-wrap justify-end">
        {actions.map((action) => (
          <Button key={action.testID} small variant="plain" className="max-w-full px-2" {...action} />
        ))}
      </View>
    </Notice>
  );
}

function failureOf(health: BackupHealth, now: Instant, { day }: Locale): Refusal | undefined {
  const { backupProblem, waitingSince } = health;
  if (backupProblem) return new Refusal(backupProblem.key, backupProblem.values);
  // With no connection no run is tried, so none has left a problem.
  return isOverdue(health, now)
    ? new Refusal("backup.problem.waiting", { day: day(waitingSince ?? now) })
    : undefined;
}

/** The last backup's time and status, and whatever the owner should know about it. */
export function BackupStanding({ health, now, isNew, ...backup }: BackupControls): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  // The row stands while its state is read, so that none moves under a thumb.
  if (!health) return <MenuItem {...LOOKS.off} label={BLANK} hint={BLANK} testID="backup-last" />;

  const { status, lastBackupAt, backupBytes } = health;
  const failure = failureOf(health, now, locale);
  return (
    <View>
      <MenuItem
        {...LOOKS[status]}
        label={
          lastBackupAt === null
            ? t("backup.never")
            : t("backup.last", { when: locale.dayAndTime(lastBackupAt) })
        }
        hint={t(`backup.status.${status}`)}
        hintTestID="backup-status"
        testID="backup-last"
      />
      {(failure || isNew || isCostly(health)) && (
        <View className="gap-2 px-4 pb-3">
          {failure && <FailureNotice tone={status === "pending" ? "warn" : "loss"} failure={failure} />}
          {isNew && (
            <Remark
              message={t("backup.begun")}
              actions={[
                { label: t("common.close"), onPress: backup.dismissNew, testID: "backup-new-close" },
                { label: t("backup.sheet.title"), onPress: backup.openSheet, testID: "backup-new-sheet" },
              ]}
              testID="backup-new"
            />
          )}
          {isCostly(health) && (
            <Remark
              message={`${t("backup.data.each", { size: sizeInWords(locale, backupBytes) })} ${t("backup.data.offer")}`}
              actions={[
                {
                  label: t("backup.data.no"),
                  onPress: () => chooseDataSaving(false),
                  testID: "save-data-no",
                },
                {
                  label: t("backup.data.title"),
                  onPress: () => chooseDataSaving(true),
                  testID: "save-data-yes",
                },
              ]}
              testID="backup-cost"
            />
          )}
        </View>
      )}
    </View>
  );
}
