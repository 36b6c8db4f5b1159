import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";
import { usePalette } from "@/hooks/shell/usePalette";
import { View } from "./primitives";
import { Text } from "./text";

/** `done` runs from 0 to 1. Nothing here is animated from JavaScript, which would slow the very work that it shows. */
export function Progress({ label, done }: { label: string; done?: number }): ReactElement {
  const palette = usePalette();
  const percent = done === undefined ? undefined : Math.round(done * 100);
  return (
    <View role="progressbar" aria-label={label} aria-valuenow={percent} className="gap-2" testID="progress">
      <View className="flex-row items-center gap-2">
        {percent === undefined && <ActivityIndicator color={palette.brand} aria-hidden />}
        <Text size="small" tone="muted" className="flex-1">
          {label}
        </Text>
      </View>
      {percent !== undefined && (
        <View className="h-1 rounded-full bg-well">
          <View className="h-1 rounded-full bg-brand" style={{ width: `${percent}%` }} />
        </View>
      )}
    </View>
  );
}
