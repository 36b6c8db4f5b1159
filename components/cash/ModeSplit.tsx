import type { ReactElement } from "react";
import { Text, View } from "@/components/ui";
import { useLocale } from "@/hooks/shell/useLocale";
import { modesUsed, type ModeFlows } from "@/lib/ledger/modes";
import { FlowLine } from "./FlowLine";

/** In and out for each mode that was used. Only cash ever reaches the drawer. */
export function ModeSplit({ modes }: { modes: ModeFlows }): ReactElement[] {
  const { t } = useLocale();
  return modesUsed(modes).map((mode) => (
    <View key={mode} className="flex-row flex-wrap gap-x-2 px-3">
      <Text size="caption" tone="muted">
        {t(`entries.mode.${mode}`)}
      </Text>
      <FlowLine flow={modes[mode]} testID={`split-mode-${mode}`} />
    </View>
  ));
}
