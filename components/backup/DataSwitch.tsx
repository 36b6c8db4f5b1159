import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon, Text, Touchable } from "@/components/ui";
import { chooseDataSaving } from "@/hooks/backup/useBackupHealth";
import { useLocale } from "@/hooks/shell/useLocale";

/** The whole row is the switch, so that a thumb cannot miss it. */
export function DataSwitch({ on }: { on: boolean }): ReactElement {
  const { t } = useLocale();
  return (
    <Touchable
      role="switch"
      aria-checked={on}
      className="flex-row items-center gap-3 px-4 py-3"
      onPress={() => chooseDataSaving(!on)}
      testID="save-data"
    >
      <View className="size-9 items-center justify-center rounded-xl bg-well">
        <Icon name="data-saver-on" tone="brand" />
      </View>
      <View className="flex-1">
        <Text>{t("backup.data.title")}</Text>
        <Text size="small" tone="muted">
          {t("backup.data.hint")}
        </Text>
      </View>
      <View className={`w-11 rounded-full p-0.5 ${on ? "items-end bg-fill" : "items-start bg-outline"}`}>
        <View className="size-5 rounded-full bg-on-fill" />
      </View>
    </Touchable>
  );
}
