import type { ReactElement } from "react";
import { View } from "react-native";
import { DIRECTION_LOOKS, Icon, Money, Text } from "@/components/ui";
import { useLocale } from "@/hooks/useLocale";
import { netOf } from "@/lib/ledger/flow";
import type { Flow } from "@/lib/ledger/types";

const LOOKS = { ...DIRECTION_LOOKS, net: { tone: "ink", icon: null } } as const;
const TINTS = { in: "bg-gain-tint", out: "bg-loss-tint", net: "bg-well" };

interface FlowFiguresProps {
  /** Without it, the figures are still being worked out. */
  flow: Flow | undefined;
  tiles?: boolean;
  /** The start of the amounts' test ids. */
  name: string;
}

/** In, out and net, for a wrapping row: an amount is never cut or shortened, so a long one takes the next line. */
export function FlowFigures({ flow, tiles = false, name }: FlowFiguresProps): ReactElement[] {
  const { t } = useLocale();
  const amounts = flow && { in: flow.totalIn, out: flow.totalOut, net: netOf(flow) };
  return (["in", "out", "net"] as const).map((figure) => {
    const { tone, icon } = LOOKS[figure];
    return (
      <View
        key={figure}
        className={`max-w-full grow ${tiles ? `min-w-[28%] rounded-xl px-2 py-1 ${TINTS[figure]}` : "min-w-[21%]"}`}
      >
        <View className="flex-row items-center gap-0.5">
          {icon && <Icon name={icon} tone={tone} size={12} />}
          <Text size="caption" tone="muted">
            {t(`cash.${figure}`)}
          </Text>
        </View>
        {amounts ? (
          <Money
            amount={amounts[figure]}
            size={tiles ? "body" : "small"}
            tone={tone}
            testID={`${name}-${figure}`}
          />
        ) : (
          <Text tone="muted" aria-label={t("cash.counting")}>
            …
          </Text>
        )}
      </View>
    );
  });
}
