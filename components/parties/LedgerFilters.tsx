import type { ComponentProps, ReactElement } from "react";
import { IconButton, Money, PeriodPicker, SearchField, Text, View } from "@/components/ui";
import { WHOLE_LEDGER, type LedgerFilter, type LedgerHead } from "@/hooks/parties/usePartyLedger";
import { useStack } from "@/hooks/shell/routes";
import { useLocale } from "@/hooks/shell/useLocale";
import { balanceFigure } from "@/lib/i18n/balance-words";
import { reliefOf } from "@/lib/ledger/balance";
import { isAny, lessFlow } from "@/lib/ledger/flow";

interface LedgerFiltersProps extends LedgerHead {
  filter: LedgerFilter | null;
  onFilter(filter: LedgerFilter | null): void;
}

function Total({ label, ...money }: { label: string } & ComponentProps<typeof Money>): ReactElement {
  return (
    <View className="max-w-full grow">
      <Text size="caption" tone="muted">
        {label}
      </Text>
      <Money size="small" {...money} />
    </View>
  );
}

/** The totals of the dates in view, and the search and dates that fold out beneath them. */
export function LedgerFilters({ party, totals, waived, filter, onFilter }: LedgerFiltersProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const navigation = useStack();
  const { totalIn, totalOut } = lessFlow(totals, waived);
  return (
    <View className="py-1">
      <View className="flex-row items-center pl-3">
        <View className="flex-1 flex-row flex-wrap gap-x-3">
          <Total label={t("parties.ledger.totalGave")} amount={totalOut} tone="loss" testID="total-gave" />
          <Total label={t("parties.ledger.totalGot")} amount={totalIn} tone="gain" testID="total-got" />
          {isAny(waived) && (
            <Total
              label={t("parties.ledger.waived")}
              amount={reliefOf(party.type, waived)}
              tone="warn"
              testID="total-waived"
            />
          )}
        </View>
        <IconButton
          bare
          icon="history"
          label={t("history.title")}
          onPress={() => navigation.navigate("PartyChanges", { partyId: party.id })}
          testID="party-changes"
        />
        <IconButton
          bare
          icon={filter ? "search-off" : "search"}
          label={t(filter ? "parties.ledger.showAll" : "parties.ledger.find")}
          onPress={() => onFilter(filter ? null : WHOLE_LEDGER)}
          testID="ledger-find"
        />
      </View>
      {filter && (
        <View className="py-1">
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
