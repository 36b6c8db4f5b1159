import { useRef, useState, type ReactElement } from "react";
import { View } from "react-native";
import { Button, EmptyState, List, PeriodPicker, Progress, Touchable } from "@/components/ui";
import type { CashBook, CashView } from "@/hooks/useCashBook";
import { useLocale } from "@/hooks/useLocale";
import { groupByDay } from "@/lib/ledger/day-groups";
import { NAMED_PERIODS } from "@/lib/ledger/periods";
import { CashRow } from "./CashRow";
import { CashSearch } from "./CashSearch";
import { FlowStrip } from "./FlowStrip";
import { RangeCard } from "./RangeCard";

/** How far down their card the range's figures start to slide out of view. */
const FIGURES_TOP = 64;

function NoEntries({ summary, matches }: Pick<CashView, "summary" | "matches">): ReactElement {
  const { t } = useLocale();
  const unsearched = summary.bookIsEmpty ? "book" : "range";
  const cause = matches === null ? unsearched : "match";
  return (
    <View testID={cause === "match" ? "no-match" : "no-entries"}>
      <EmptyState
        icon={cause === "match" ? "search-off" : "receipt-long"}
        title={t(`cash.empty.${cause}`)}
        hint={t(`cash.empty.${cause}Hint`)}
      />
    </View>
  );
}

export function CashList({ book, view }: { book: CashBook; view: CashView }): ReactElement {
  const { t, span } = useLocale();
  const { period, setPeriod, showSpan, filter, setFilter } = book;
  const { summary, matches, rows, ended } = view;
  const cardTop = useRef(0);
  const [figuresPinned, setFiguresPinned] = useState(false);
  const [returns, setReturns] = useState(0);
  const mayWiden = matches !== null && ended && period.unit !== "all";
  return (
    <View className="flex-1">
      <List
        rows={groupByDay(rows)}
        keyOf={({ entry }) => entry.id}
        renderRow={(row) => <CashRow {...row} />}
        topKey={`${view.listKey} ${returns}`}
        onEndReached={book.loadMore}
        onScroll={(offset) => setFiguresPinned(offset > cardTop.current + FIGURES_TOP)}
        header={
          <>
            <View onLayout={({ nativeEvent }) => (cardTop.current = nativeEvent.layout.height)}>
              <CashSearch filter={filter} setFilter={setFilter} />
              <PeriodPicker period={period} onChange={setPeriod} />
            </View>
            <RangeCard
              summary={summary}
              matches={matches}
              period={period}
              setPeriod={setPeriod}
              showSpan={showSpan}
            />
          </>
        }
        empty={ended ? <NoEntries summary={summary} matches={matches} /> : null}
        footer={
          <View className="pt-3">
            {matches === "counting" && !ended && <Progress label={t("cash.searching")} />}
            {mayWiden && (
              <Button
                variant="tinted"
                label={t("cash.searchAllTime")}
                onPress={() => setPeriod(NAMED_PERIODS.all)}
                testID="search-all-time"
              />
            )}
          </View>
        }
      />
      {figuresPinned && (
        <Touchable
          accessibilityHint={t("cash.toTop")}
          className="absolute inset-x-0 top-0"
          onPress={() => setReturns(returns + 1)}
          testID="pinned"
        >
          <FlowStrip
            label={matches === null ? span(summary.span) : t("cash.found")}
            flow={matches === "counting" ? undefined : (matches ?? summary.range)}
            name="pinned"
          />
        </Touchable>
      )}
    </View>
  );
}
