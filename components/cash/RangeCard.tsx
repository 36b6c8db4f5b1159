import type { ReactElement } from "react";
import { View } from "react-native";
import { Card, IconButton, Text } from "@/components/ui";
import type { CashBook, CashView } from "@/hooks/useCashBook";
import { useLocale } from "@/hooks/useLocale";
import { stepPeriod } from "@/lib/ledger/periods";
import type { Flow } from "@/lib/ledger/types";
import { CashChart } from "./CashChart";
import { FlowFigures } from "./FlowFigures";
import { FlowLine } from "./FlowLine";

type RangeCardProps = Pick<CashView, "summary" | "matches"> &
  Pick<CashBook, "period" | "setPeriod" | "showSpan">;

function Share({ label, flow, testID }: { label: string; flow: Flow; testID: string }): ReactElement {
  return (
    <View className="flex-row flex-wrap justify-between gap-x-2 px-3">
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
  const { range, chart } = summary;
  const counted = matches === null || matches === "counting" ? undefined : matches;
  const arrow = (way: "earlier" | "later"): ReactElement | false =>
    period.unit !== "all" && (
      <IconButton
        bare
        icon={way === "earlier" ? "chevron-left" : "chevron-right"}
        label={t(`time.${way}`)}
        onPress={() => setPeriod(stepPeriod(period, way === "earlier" ? -1 : 1))}
        testID={`period-${way}`}
      />
    );
  return (
    <Card className="p-0 pb-2">
      <View className="min-h-12 flex-row items-center">
        {arrow("earlier")}
        <View className="flex-1 items-center" aria-live="polite">
          <Text role="heading" size="small" weight="semibold" className="text-center" testID="range-title">
            {span(summary.span)}
          </Text>
          {matches === null ? (
            <Text size="caption" tone="muted" testID="range-count">
              {t("common.entryCount", { count: range.entryCount })}
            </Text>
          ) : (
            <Text size="caption" tone="brand" weight="semibold" testID={counted && "match-count"}>
              {counted ? t("cash.matches", { count: counted.entryCount }) : t("cash.counting")}
            </Text>
          )}
        </View>
        {arrow("later")}
      </View>
      <View className="flex-row flex-wrap gap-1.5 px-2 pb-1.5">
        <FlowFigures
          tiles
          flow={matches === null ? range : counted}
          name={matches === null ? "range" : "match"}
        />
      </View>
      {matches !== null && <Share label={t("cash.allEntries")} flow={range} testID="range-whole" />}
      {matches === null && range.entryCount > 0 && (
        <>
          <Share
            label={t("cash.withParty")}
            flow={{ totalIn: range.partyIn, totalOut: range.partyOut }}
            testID="split-party"
          />
          <Share
            label={t("cash.withoutParty")}
            flow={{ totalIn: range.totalIn - range.partyIn, totalOut: range.totalOut - range.partyOut }}
            testID="split-cash"
          />
          {chart.bars.length > 1 && <CashChart {...chart} onPick={showSpan} />}
        </>
      )}
    </Card>
  );
}
