import type { ReactElement } from "react";
import { View } from "react-native";
import { Button, Prompt, Text } from "@/components/ui";
import type { Offer } from "@/hooks/backup/useRemoteBackup";
import { useLocale } from "@/hooks/shell/useLocale";

export function BackupOffer({ message, answer }: Offer): ReactElement {
  const { t } = useLocale();
  return (
    <Prompt
      title={t("backup.found.title")}
      onDismiss={() => answer("cancel")}
      buttons={
        <View className="flex-1 gap-2">
          <Button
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
      <Text tone="muted" testID="question">
        {message}
      </Text>
    </Prompt>
  );
}
