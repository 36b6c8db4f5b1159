import type { ReactElement } from "react";
import { Text, View } from "@/components/ui";
import { useLocale } from "@/hooks/shell/useLocale";
import { figuresOf, type Figure } from "@/lib/ledger/flow";
import type { Flow } from "@/lib/ledger/types";

interface FlowLineProps {
  flow: Flow;
  withNet?: boolean;
  testID?: string;
}

/** "In ₹500 · Out ₹200", for the end of a wrapping row. */
export function FlowLine({ flow, withNet = false, testID }: FlowLineProps): ReactElement {
  const { t, money } = useLocale();
  const amounts = figuresOf(flow);
  const worded = (figure: Figure): string => `${t(`cash.${figure}`)}\u00a0${money(amounts[figure])}`;
  return (
    <View className="max-w-full grow flex-row flex-wrap justify-end gap-x-2" testID={testID}>
      <Text size="caption" tone="muted" className="max-w-full text-right">
        {`${worded("in")} · ${worded("out")}`}
      </Text>
      {withNet && (
        <Text size="caption" weight="semibold" className="max-w-full">
          {worded("net")}
        </Text>
      )}
    </View>
  );
}
