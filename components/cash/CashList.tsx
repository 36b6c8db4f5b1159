import { useRef, useState, type ReactElement } from "react";
import { View } from "react-native";
import { Button, EmptyState, List, PeriodPicker, Progress } from "@/components/ui";
import type { CashBook, CashView } from "@/hooks/cash/useCashBook";
import { useLocale } from "@/hooks/shell/useLocale";
import { groupByDay } from "@/lib/ledger/day-groups";
import { NAMED_PERIODS } from "@/lib/ledger/periods";
import { CashRow } from "./CashRow";
import { CashSearch } from "./CashSearch";
import { FlowStrip } from "./FlowStrip";
import { RangeCard } from "./RangeCard";

/** How far down their card the range's figures start to slide out of view. */
const FIGURES_TOP = 48;

/** What follows the rows: that the search goes on, or that nothing is here and where else to look. */
function ListEnd({ view, onWiden }: { view: CashView; onWiden?(): void }): ReactElement | null {
  const { t } = useLocale();
  const { summary, matches, rows, ended } = view;
  if (!ended) return matches === "counting" ? <Progress label={t("cash.searching")} /> : null;
  const searched = matches !== null;
  const cause = summary.bookIsEmpty ? "book" : searched ? "match" : "range";
  return (
    <>
      {onWiden && cause !== "book" && (searched || rows.length === 0) && (
        <Button
          variant="tinted"
          label={t(searched ? "cash.searchAllTime" : "cash.showAllTime")}
          onPress={onWiden}
          testID="all-time"
        />
      )}
      {rows.length === 0 && (
        <View testID={searched ? "no-match" : "no-entries"}>
          <EmptyState
            icon={cause === "match" ? "search-off" : "receipt-long"}
            title={t(`cash.empty.${cause}`)}
            hint={t(`cash.empty.${cause}Hint`)}
          />
        </View>
      )}
    </>
  );
}

export function CashList({ book, view }: { book: CashBook; view: CashView }): ReactElement {
  const { t, span } = useLocale();
  const { period, setPeriod, showSpan, filter, setFilter } = book;
  const { summary, matches, rows } = view;
  const cardTop = useRef(0);
  const [figuresPinned, setFiguresPinned] = useState(false);
  const [returns, setReturns] = useState(0);
  return (
    <View className="flex-1">
      <List
        rows={groupByDay(rows)}
        keyOf={({ entry }) => entry.id}
        renderRow={(row) => <CashRow row={row} />}
        topKey={`${view.listKey} ${returns}`}
        rowsInView={4}
        paging={book.paging}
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
        footer={
          <View className="pt-3">
            <ListEnd
              view={view}
              onWiden={period.unit === "all" ? undefined : () => setPeriod(NAMED_PERIODS.all)}
            />
          </View>
        }
      />
      {figuresPinned && matches !== "counting" && (
        <View className="absolute inset-x-0 top-0 bg-card">
          <FlowStrip
            label={matches === null ? span(summary.span) : t("cash.found")}
            flow={matches ?? summary.range}
            hint={t("cash.toTop")}
            onPress={() => setReturns(returns + 1)}
            testID="pinned"
          />
        </View>
      )}
    </View>
  );
}
