import type { ReactElement } from "react";
import { View } from "react-native";
import { Text } from "@/components/ui";
import type { Flow } from "@/lib/ledger/types";
import { FlowFigures } from "./FlowFigures";

interface FlowStripProps {
  label: string;
  flow: Flow | undefined;
  name: string;
}

/** A band of figures that stays in place while the list scrolls. */
export function FlowStrip({ label, flow, name }: FlowStripProps): ReactElement {
  return (
    <View className="min-h-12 flex-row items-center gap-2 border-b border-line bg-card px-4 py-1">
      <Text size="small" weight="semibold" className="w-1/5" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
      <View className="flex-1 flex-row flex-wrap gap-x-2">
        <FlowFigures flow={flow} name={name} />
      </View>
    </View>
  );
}
