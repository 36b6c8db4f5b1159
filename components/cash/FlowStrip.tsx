import type { ReactElement } from "react";
import { View } from "react-native";
import { DIRECTION_LOOKS, Icon, Money, Text, Touchable } from "@/components/ui";
import { useLocale } from "@/hooks/shell/useLocale";
import { FIGURES, figuresOf } from "@/lib/ledger/flow";
import type { Flow } from "@/lib/ledger/types";

const LOOKS = { ...DIRECTION_LOOKS, net: { tone: "ink", icon: null } } as const;

interface FlowStripProps {
  label: string;
  flow: Flow;
  /** What pressing it does. */
  hint: string;
  onPress(): void;
  /** Its amounts' test ids start with this too. */
  testID: string;
}

/** A band of in, out and net that stays in place while the list scrolls. A long amount takes the next line. */
export function FlowStrip({ label, flow, hint, onPress, testID }: FlowStripProps): ReactElement {
  const { t } = useLocale();
  const amounts = figuresOf(flow);
  return (
    <Touchable
      accessibilityHint={hint}
      className="flex-row items-center gap-1 border-b border-line bg-card py-1 pl-4 pr-2"
      onPress={onPress}
      testID={testID}
    >
      <Text size="small" weight="semibold" className="w-1/5" maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
      <View className="flex-1 flex-row flex-wrap gap-x-2">
        {FIGURES.map((figure) => {
          const { tone, icon } = LOOKS[figure];
          return (
            <View key={figure} className="min-w-[29%] max-w-full">
              <View className="flex-row items-center gap-0.5">
                {icon && <Icon name={icon} tone={tone} size={12} />}
                <Text size="caption" tone="muted" maxFontSizeMultiplier={1.5}>
                  {t(`cash.${figure}`)}
                </Text>
              </View>
              <Money
                amount={amounts[figure]}
                size="small"
                tone={tone}
                maxFontSizeMultiplier={1.5}
                testID={`${testID}-${figure}`}
              />
            </View>
          );
        })}
      </View>
    </Touchable>
  );
}
