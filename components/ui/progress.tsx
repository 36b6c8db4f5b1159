import type { ReactElement } from "react";
import { View } from "react-native";
import { ProgressBar } from "react-native-paper";
import { Text } from "./text";

/** `done` runs from 0 to 1; without it, the bar only shows that work goes on. */
export function Progress({ label, done }: { label: string; done?: number }): ReactElement {
  return (
    <View className="gap-2" testID="progress">
      <Text size="small" tone="muted">
        {label}
      </Text>
      <View className="h-1">
        <ProgressBar progress={done} indeterminate={done === undefined} accessibilityLabel={label} />
      </View>
    </View>
  );
}
