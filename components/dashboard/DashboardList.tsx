import type { ReactElement } from "react";
import { PartyList } from "@/components/parties/PartyList";
import { MoveIn } from "@/components/sheets/MoveIn";
import { Awaiting, Button, EmptyState, useKeyboardOpen, View } from "@/components/ui";
import { useDashboardParties } from "@/hooks/dashboard/useDashboardParties";
import { prefetchLedger } from "@/hooks/parties/usePartyLedger";
import { useStack } from "@/hooks/shell/routes";
import { useLocale } from "@/hooks/shell/useLocale";
import { tallyOf } from "@/lib/ledger/party-view";
import { useAtCounter } from "@/store/lock";
import { BookTiles } from "./BookTiles";
import { CounterButtons } from "./CounterButtons";
import { DashboardNotices } from "./DashboardNotices";
import { DashboardTabs, FilterChips } from "./ScopeSelectors";
import { SearchSummary } from "./SearchSummary";

export function DashboardList(): ReactElement {
  const { t } = useLocale();
  const navigation = useStack();
  const atCounter = useAtCounter();
  const keyboardOpen = useKeyboardOpen();
  const { book, results } = useDashboardParties();
  if (!book.data) return <Awaiting query={book} />;
  if (!results.data) return <Awaiting query={results} />;

  const { request, found } = results.data.head;
  const { side = "customer", filter } = request;
  // Above a keyboard, the matches need the room.
  const cramped = found !== undefined && keyboardOpen;
  const emptiness =
    filter === "all" || tallyOf(book.data, { side, filter: "all" }).count === 0 ? side : filter;
  return (
    <PartyList
      pages={results.data}
      paging={results.paging}
      onToggleSimilar={results.toggleSimilar}
      onChoose={({ id }) => navigation.navigate("PartyLedger", { partyId: id })}
      onAim={prefetchLedger}
      onAdd={(typed) => navigation.navigate("PartyForm", { type: side, ...typed })}
      counter={{
        ofParty: (party) => <CounterButtons party={party} />,
        ofName: (name) => <CounterButtons newParty={{ type: side, name }} />,
      }}
      rowTestID="party-row"
      clearsFloatingButton
      header={
        <>
          {!cramped && (
            <View className="gap-2 pt-2">
              {!atCounter && <BookTiles groups={book.data} />}
              {!found && <DashboardNotices />}
            </View>
          )}
          <DashboardTabs />
          {!cramped && <FilterChips groups={found?.exactGroups ?? book.data} />}
          {found && <SearchSummary groups={found.exactGroups} side={side} filter={filter} />}
        </>
      }
      empty={
        emptiness === side ? (
          <EmptyState
            icon="person-add-alt"
            title={t(`dashboard.empty.${side}`)}
            hint={t(`dashboard.emptyHint.${side}`)}
          >
            <Button
              variant="tinted"
              label={t(`parties.add.${side}`)}
              onPress={() => navigation.navigate("PartyForm", { type: side })}
            />
            {!atCounter && <MoveIn />}
          </EmptyState>
        ) : (
          <EmptyState
            icon="filter-list"
            title={t(`dashboard.empty.${emptiness}`)}
            hint={t("dashboard.emptyHint.filter")}
          />
        )
      }
    />
  );
}
