import type { ReactElement } from "react";
import { Banner } from "@/components/ui";
import { useStack } from "@/hooks/shell/routes";
import { useLocale } from "@/hooks/shell/useLocale";
import { useCopyNudge } from "@/hooks/storage/useCopyNudge";
import { NUDGE_AFTER_DAYS } from "@/lib/snapshot/upkeep";
import { saveCopy } from "@/store/saved-copy";

export function CopyNudge(): ReactElement | null {
  const { t } = useLocale();
  const navigation = useStack();
  const { due, dismiss } = useCopyNudge();
  if (!due) return null;
  return (
    <Banner
      title={t("storage.nudge.line", { days: NUDGE_AFTER_DAYS })}
      actions={[
        { label: t("storage.nudge.copy"), onPress: saveCopy, testID: "nudge-copy" },
        {
          label: t("storage.nudge.backup"),
          onPress: () => navigation.navigate("BackupSetup"),
          testID: "nudge-backup",
        },
      ]}
      close={{ label: t("storage.nudge.dismiss"), onPress: dismiss, testID: "nudge-dismiss" }}
      testID="copy-nudge"
    />
  );
}
