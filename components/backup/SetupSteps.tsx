import type { ReactElement } from "react";
import { View } from "react-native";
import { Text } from "@/components/ui";
import { useLocale } from "@/hooks/shell/useLocale";

const STEPS = ["project", "database", "secret"] as const;

export function SetupSteps(): ReactElement {
  const { t, count } = useLocale();
  return (
    <View className="gap-2 rounded-xl bg-well p-3">
      <Text role="heading" size="small" weight="semibold">
        {t("backup.steps.title")}
      </Text>
      {STEPS.map((step, index) => (
        <View key={step} className="flex-row gap-2">
          <Text size="small" weight="semibold" tone="brand">
            {count(index + 1)}
          </Text>
          <Text size="small" className="flex-1" selectable>
            {t(`backup.steps.${step}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}
