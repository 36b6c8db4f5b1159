import { useRef, useState, type ReactElement } from "react";
import { DrawerCard } from "@/components/counts/DrawerCard";
import { InsideWords } from "@/components/entries/InsideWords";
import { Button, EmptyState, List, PeriodPicker, Progress, View } from "@/components/ui";
import type { CashBook, CashView } from "@/hooks/cash/useCashBook";
import { useLocale } from "@/hooks/shell/useLocale";
import { groupByDay } from "@/lib/ledger/day-groups";
import { dayOf, NAMED_PERIODS } from "@/lib/ledger/periods";
import { CashRow } from "./CashRow";
import { CashSearch, PartyChips } from "./CashSearch";
import { PinnedFigures } from "./PinnedFigures";
import { RangeCard } from "./RangeCard";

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
  const { period, setPeriod, filter, setFilter } = book;
  const { summary, matches, rows } = view;
  const cardTop = useRef(0);
  const [room, setRoom] = useState(0);
  const [figuresPinned, setFiguresPinned] = useState(false);
  const [returns, setReturns] = useState(0);
  const dated = dayOf(summary.span.from) !== dayOf(summary.span.to - 1);

  return (
    <View className="flex-1" onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}>
      <List
        rows={groupByDay(rows)}
        keyOf={({ entry }) => entry.id}
        renderRow={(row) => <CashRow {...row} dated={dated} />}
        topKey={`${view.listKey} ${returns}`}
        rowsInView={5}
        paging={book.paging}
        onScroll={(offset) => setFiguresPinned(offset > cardTop.current)}
        header={
          <View className="pb-2">
            <View
              className="pt-2"
              onLayout={({ nativeEvent }) => (cardTop.current = nativeEvent.layout.height)}
            >
              <DrawerCard today={summary.today.modes} />
              <CashSearch filter={filter} setFilter={setFilter} />
              <PeriodPicker period={period} onChange={setPeriod} />
            </View>
            <PartyChips filter={filter} setFilter={setFilter} />
            <RangeCard book={book} view={view} />
            {view.insideWords && <InsideWords />}
          </View>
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
        <PinnedFigures
          room={room}
          label={matches === null ? span(summary.span) : t("cash.found")}
          flow={matches ?? summary.range}
          onPress={() => setReturns(returns + 1)}
        />
      )}
    </View>
  );
}
