import type { ReactElement } from "react";
import { useWindowDimensions } from "react-native";
import { InsideWords } from "@/components/entries/InsideWords";
import { Card, EmptyState, List, Text, View } from "@/components/ui";
import type { LedgerFilter, LedgerHead } from "@/hooks/parties/usePartyLedger";
import { useTopAfterAdding } from "@/hooks/parties/useTopAfterAdding";
import type { Pages, Paging } from "@/hooks/query/usePages";
import { useLocale } from "@/hooks/shell/useLocale";
import type { LedgerLine } from "@/lib/db/entries";
import { balanceFigure } from "@/lib/i18n/balance-words";
import { ALL_TIME } from "@/lib/ledger/periods";
import { useAtCounter } from "@/store/lock";
import { BalanceCard } from "./BalanceCard";
import { Counterpart } from "./Counterpart";
import { columnWidthFor } from "./LedgerCell";
import { LedgerFilters } from "./LedgerFilters";
import { LedgerRow } from "./LedgerRow";

interface LedgerListProps {
  pages: Pages<LedgerHead, LedgerLine>;
  paging: Paging;
  filter: LedgerFilter | null;
  onFilter(filter: LedgerFilter | null): void;
}

/** The line that the running balance starts from. */
function StartingLine({ span, totals }: LedgerHead): ReactElement {
  const locale = useLocale();
  return (
    <Card className="mt-3 flex-row flex-wrap justify-between gap-x-2 py-3" testID="starting-line">
      <Text tone="muted">
        {locale.t(span.from === ALL_TIME.from ? "parties.opening" : "parties.ledger.broughtForward")}
      </Text>
      <Text weight="semibold" className="max-w-full">
        {balanceFigure(locale, totals.broughtForward)}
      </Text>
    </Card>
  );
}

export function LedgerList({ pages, paging, filter, onFilter }: LedgerListProps): ReactElement {
  const { t, money } = useLocale();
  const { fontScale } = useWindowDimensions();
  const atCounter = useAtCounter();
  const { head, rows, ended } = pages;
  const scrolling = useTopAfterAdding(head.party.id, () => onFilter(null));
  const columnWidth = columnWidthFor(
    rows.map(({ balance }) => money(Math.abs(balance))),
    fontScale,
  );
  const emptiness = head.party.entryCount === 0 ? "empty" : "noMatch";
  return (
    <List
      {...scrolling}
      rows={rows}
      keyOf={({ id }) => id}
      rowsInView={8}
      paging={paging}
      header={
        <View className="pt-2">
          <BalanceCard party={head.party} />
          {head.party.phone !== null && <Counterpart party={head.party} />}
          {atCounter ? (
            <View className="h-2" />
          ) : (
            <LedgerFilters {...head} filter={filter} onFilter={onFilter} />
          )}
          {head.insideWords && rows.length > 0 && <InsideWords />}
        </View>
      }
      renderRow={(entry, index) => (
        <LedgerRow
          entry={entry}
          columnWidth={columnWidth}
          first={index === 0}
          last={index === rows.length - 1}
        />
      )}
      empty={
        <EmptyState
          icon="receipt-long"
          title={t(`parties.ledger.${emptiness}`)}
          hint={t(`parties.ledger.${emptiness}Hint`)}
        />
      }
      footer={ended ? <StartingLine {...head} /> : null}
    />
  );
}
