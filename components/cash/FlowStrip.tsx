import type { ReactElement } from "react";
import { DIRECTION_LOOKS, Icon, Money, Text, Touchable, View } from "@/components/ui";
import { useLocale } from "@/hooks/shell/useLocale";
import { FIGURES, figuresOf } from "@/lib/ledger/flow";
import type { Flow } from "@/lib/ledger/types";

const LOOKS = { ...DIRECTION_LOOKS, net: { tone: "ink", icon: null } } as const;

interface FlowStripProps {
  label?: string;
  flow: Flow;
  /** What pressing it does. */
  hint: string;
  onPress(): void;
  /** For a strip that folds something out. */
  expanded?: boolean;
  /** Its amounts' test ids start with this too. */
  testID: string;
  /** The figures are today's as well. */
  isToday?: boolean;
}

/** A band of in, out and net. A long amount takes the next line. */
export function FlowStrip({
  label,
  flow,
  hint,
  onPress,
  expanded,
  testID,
  isToday,
}: FlowStripProps): ReactElement {
  const { t } = useLocale();
  const amounts = figuresOf(flow);
  return (
    <Touchable
      accessibilityHint={hint}
      aria-expanded={expanded}
      className="flex-row items-center gap-1 px-3 py-1"
      onPress={onPress}
      testID={testID}
    >
      {label !== undefined && (
        <Text size="small" weight="semibold" className="w-1/5" maxFontSizeMultiplier={1.2}>
          {label}
        </Text>
      )}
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
              <View testID={isToday ? `today-${figure}` : undefined}>
                <Money
                  amount={amounts[figure]}
                  size={label ? "small" : "body"}
                  tone={tone}
                  testID={`${testID}-${figure}`}
                />
              </View>
            </View>
          );
        })}
      </View>
      {expanded !== undefined && (
        <Icon name={expanded ? "expand-less" : "expand-more"} tone="brand" size={24} />
      )}
    </Touchable>
  );
}
