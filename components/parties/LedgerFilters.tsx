import type { ReactElement } from "react";
import { View } from "react-native";
import { IconButton, Money, PeriodPicker, SearchField, Text } from "@/components/ui";
import { WHOLE_LEDGER, type LedgerFilter } from "@/hooks/parties/usePartyLedger";
import { useStack } from "@/hooks/shell/routes";
import { useLocale } from "@/hooks/shell/useLocale";
import type { LedgerTotals } from "@/lib/db/entries";
import { balanceFigure } from "@/lib/i18n/balance-words";

interface LedgerFiltersProps {
  partyId: string;
  totals: LedgerTotals;
  filter: LedgerFilter | null;
  onFilter(filter: LedgerFilter | null): void;
}

/** The totals of the dates in view, and the search and dates that fold out beneath them. */
export function LedgerFilters({ partyId, totals, filter, onFilter }: LedgerFiltersProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const navigation = useStack();
  return (
    <View className="pt-2">
      <View className="flex-row items-center pl-1">
        <View className="flex-1 flex-row flex-wrap gap-x-4">
          <View className="max-w-full grow">
            <Text size="caption" tone="muted">
              {t("parties.ledger.totalGave")}
            </Text>
            <Money amount={totals.totalOut} tone="loss" testID="total-gave" />
          </View>
          <View className="max-w-full grow">
            <Text size="caption" tone="muted">
              {t("parties.ledger.totalGot")}
            </Text>
            <Money amount={totals.totalIn} tone="gain" testID="total-got" />
          </View>
        </View>
        <IconButton
          icon="history"
          label={t("history.title")}
          onPress={() => navigation.navigate("PartyChanges", { partyId })}
          testID="party-changes"
        />
        <IconButton
          icon={filter ? "search-off" : "search"}
          label={t(filter ? "parties.ledger.showAll" : "parties.ledger.find")}
          onPress={() => onFilter(filter ? null : WHOLE_LEDGER)}
          testID="ledger-find"
        />
      </View>
      {filter && (
        <View className="pt-1">
          <SearchField
            label={t("parties.ledger.search")}
            search={filter.search}
            onSearch={(search) => onFilter({ ...filter, search })}
            testID="ledger-search"
          />
          <PeriodPicker period={filter.period} onChange={(period) => onFilter({ ...filter, period })} />
          {filter.period.unit !== "all" && (
            <Text size="small" tone="muted" className="px-1" testID="brought-forward">
              {`${t("parties.ledger.broughtForward")}: ${balanceFigure(locale, totals.broughtForward)}`}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}
