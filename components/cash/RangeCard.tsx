import { useState, type ReactElement } from "react";
import { Card, Text, View } from "@/components/ui";
import type { CashBook, CashView } from "@/hooks/cash/useCashBook";
import { useLocale } from "@/hooks/shell/useLocale";
import { sameSpan } from "@/lib/ledger/periods";
import { useCalendar } from "@/store/calendar";
import { CashChart } from "./CashChart";
import { FlowStrip } from "./FlowStrip";
import { ModeSplit } from "./ModeSplit";

/** The range's figures, or a search's, over the split and the chart that fold out. Today's follow if they differ. */
export function RangeCard({
  book,
  view: { summary, matches },
}: {
  book: CashBook;
  view: CashView;
}): ReactElement {
  const { t } = useLocale();
  const { todaySpan } = useCalendar();
  const [unfolded, setUnfolded] = useState(false);
  const { range, chart } = summary;
  const figures = matches === "counting" ? undefined : (matches ?? range);
  const isToday = matches === null && sameSpan(summary.span, todaySpan);

  return (
    <Card className="p-0">
      {matches !== null && (
        <Text
          size="small"
          tone="brand"
          weight="semibold"
          className="px-3 pt-2"
          aria-live="polite"
          testID={figures && "match-count"}
        >
          {figures ? t("cash.matches", { count: figures.entryCount }) : t("cash.counting")}
        </Text>
      )}
      {figures ? (
        <FlowStrip
          flow={figures}
          hint={t("cash.showSplit")}
          expanded={unfolded}
          onPress={() => setUnfolded(!unfolded)}
          isToday={isToday}
          testID={matches === null ? "range" : "match"}
        />
      ) : (
        <View className="m-2 h-9 rounded-xl bg-well" />
      )}
      {unfolded && figures && (
        <View className="gap-0.5 border-t border-line py-2">
          <ModeSplit modes={figures.modes} />
          <Text size="caption" tone="muted" className="px-3 pb-1">
            {t("cash.everyMode")}
          </Text>
          {matches === null && range.entryCount > 0 && chart.bars.length > 1 && (
            <CashChart {...chart} onPick={book.showSpan} />
          )}
        </View>
      )}
      {!isToday && (
        <View className="border-t border-line">
          <FlowStrip
            label={t("time.period.today")}
            flow={summary.today}
            hint={t("cash.showToday")}
            onPress={book.showToday}
            testID="today"
          />
        </View>
      )}
    </Card>
  );
}
