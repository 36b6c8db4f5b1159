import type { ReactElement } from "react";
import { View } from "react-native";
import { Card, DIRECTION_LOOKS, IconButton, Money, Text, TotalTile } from "@/components/ui";
import type { CashBook, CashView } from "@/hooks/cash/useCashBook";
import { useLocale } from "@/hooks/shell/useLocale";
import { figuresOf, netOf } from "@/lib/ledger/flow";
import { stepPeriod } from "@/lib/ledger/periods";
import { DIRECTIONS, type Flow } from "@/lib/ledger/types";
import { useCalendar } from "@/store/calendar";
import { CashChart } from "./CashChart";
import { FlowLine } from "./FlowLine";
import { ModeSplit } from "./ModeSplit";

type RangeCardProps = Pick<CashView, "summary" | "matches"> &
  Pick<CashBook, "period" | "setPeriod" | "showSpan">;

const ARROWS = {
  earlier: { icon: "chevron-left", steps: -1 },
  later: { icon: "chevron-right", steps: 1 },
} as const;

function Share({ label, flow, testID }: { label: string; flow: Flow; testID: string }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-x-2 px-3">
      <Text size="caption" tone="muted">
        {label}
      </Text>
      <FlowLine flow={flow} testID={testID} />
    </View>
  );
}

/** The range's name between its arrows, over its figures; in a search, over those of the matches. */
export function RangeCard({ summary, matches, period, setPeriod, showSpan }: RangeCardProps): ReactElement {
  const { t, span } = useLocale();
  const { today } = useCalendar();
  const { range, chart } = summary;
  const figures = matches === "counting" ? undefined : (matches ?? range);
  const name = matches === null ? "range" : "match";
  const arrow = (way: keyof typeof ARROWS): ReactElement | false =>
    period.unit !== "all" && (
      <IconButton
        bare
        icon={ARROWS[way].icon}
        label={t(`time.${way}`)}
        onPress={() => setPeriod(stepPeriod(period, ARROWS[way].steps, today))}
        testID={`period-${way}`}
      />
    );
  return (
    <Card className="p-0 pb-2">
      <View className="flex-row items-center py-0.5">
        {arrow("earlier")}
        <View className="min-h-12 flex-1 items-center justify-center" aria-live="polite">
          <View className="max-w-full flex-row flex-wrap justify-center gap-x-2">
            <Text
              role="heading"
              size="small"
              tone="muted"
              className="max-w-full text-center"
              testID="range-title"
            >
              {span(summary.span)}
            </Text>
            {figures && matches !== null && (
              <Text size="small" tone="brand" weight="semibold" testID="match-count">
                {t("cash.matches", { count: figures.entryCount })}
              </Text>
            )}
          </View>
          <View className="max-w-full flex-row flex-wrap justify-center gap-x-1.5">
            <Text weight="semibold">{t(figures ? "cash.net" : "cash.counting")}</Text>
            {figures && <Money amount={netOf(figures)} className="max-w-full" testID={`${name}-net`} />}
          </View>
        </View>
        {arrow("later")}
      </View>
      <View className="flex-row flex-wrap gap-2 px-2 pb-1.5">
        {DIRECTIONS.map((direction) =>
          figures ? (
            <TotalTile
              key={direction}
              {...DIRECTION_LOOKS[direction]}
              label={t(`cash.${direction}`)}
              amount={figuresOf(figures)[direction]}
              testID={`${name}-${direction}`}
            />
          ) : (
            <View key={direction} className="h-[61px] flex-1 rounded-xl bg-well" />
          ),
        )}
      </View>
      {matches !== null && <Share label={t("cash.allEntries")} flow={range} testID="range-whole" />}
      {matches === null && range.entryCount > 0 && (
        <>
          <ModeSplit modes={range.modes} />
          {chart.bars.length > 1 && <CashChart {...chart} onPick={showSpan} />}
        </>
      )}
    </Card>
  );
}
