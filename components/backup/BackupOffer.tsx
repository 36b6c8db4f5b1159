import type { ReactElement } from "react";
import { Button, Notice, Prompt, Text, View } from "@/components/ui";
import type { Offer } from "@/hooks/backup/useRemoteBackup";
import { useLocale } from "@/hooks/shell/useLocale";
import { countsInWords } from "@/lib/i18n/counts-words";
import { Differences } from "./Differences";

export function BackupOffer({ found, local, comparison, answer }: Offer): ReactElement {
  const { t, dayAndTime } = useLocale();
  const holdings = [
    t("backup.found.remote", { when: dayAndTime(found.exportedAt), remote: countsInWords(t, found.counts) }),
    t("backup.found.local", { local: countsInWords(t, local) }),
  ];
  return (
    <Prompt
      title={t("backup.found.title")}
      onDismiss={() => answer("cancel")}
      buttons={
        <View className="flex-1 gap-2">
          {comparison && (
            <Button label={t("backup.both.label")} onPress={() => answer("keepBoth")} testID="keep-both" />
          )}
          <Button
            variant={comparison ? "tinted" : "primary"}
            label={t("backup.found.restore")}
            onPress={() => answer("restore")}
            testID="restore-found"
          />
          <Button
            variant="danger"
            label={t("backup.found.replace")}
            onPress={() => answer("replace")}
            testID="replace-found"
          />
          <Button
            variant="plain"
            label={t("common.cancel")}
            onPress={() => answer("cancel")}
            testID="cancel"
          />
        </View>
      }
    >
      <View className="gap-2" testID="question">
        <Text size="small" tone="muted">
          {holdings.join(" ")}
        </Text>
        {found.altered && <Notice tone="warn" message={t("backup.altered")} />}
        {found.changesLost && <Notice tone="warn" message={t("backup.changesLost")} />}
        {comparison && <Differences comparison={comparison} />}
        {comparison && comparison.stranded > 0 && (
          <Notice
            tone="warn"
            message={t("backup.both.stranded", {
              entries: t("common.entryCount", { count: comparison.stranded }),
            })}
          />
        )}
      </View>
    </Prompt>
  );
}
