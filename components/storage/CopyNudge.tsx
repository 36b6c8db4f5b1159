import type { ReactElement } from "react";
import { View } from "react-native";
import { Button, IconButton, Text } from "@/components/ui";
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
    <View className="mt-3 flex-row items-center rounded-xl bg-warn-tint pl-3" testID="copy-nudge">
      <Text size="caption" tone="warn" className="flex-1 py-1">
        {t("storage.nudge.line", { days: NUDGE_AFTER_DAYS })}
      </Text>
      <Button
        small
        variant="plain"
        className="max-w-24 px-2"
        label={t("storage.nudge.copy")}
        onPress={saveCopy}
        testID="nudge-copy"
      />
      <Button
        small
        variant="plain"
        className="max-w-24 px-2"
        label={t("storage.nudge.backup")}
        onPress={() => navigation.navigate("BackupSetup")}
        testID="nudge-backup"
      />
      <IconButton
        bare
        icon="close"
        tone="warn"
        label={t("storage.nudge.dismiss")}
        onPress={dismiss}
        testID="nudge-dismiss"
      />
    </View>
  );
}
