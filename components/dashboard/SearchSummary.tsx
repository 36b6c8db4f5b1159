import type { ReactElement } from "react";
import { Chip, OUTLOOK_LOOKS, Text, View } from "@/components/ui";
import { useLocale } from "@/hooks/shell/useLocale";
import { balanceFigure } from "@/lib/i18n/balance-words";
import { outlookOf } from "@/lib/ledger/balance";
import { otherSide, tallyOf, type PartyGroup, type PartyScope } from "@/lib/ledger/party-view";
import { changeDashboardView } from "@/store/dashboard";
import { useAtCounter } from "@/store/lock";

interface SearchSummaryProps extends Required<PartyScope> {
  /** The exact matches, on both tabs. */
  groups: PartyGroup[];
}

/** The count and summed balance of the listed matches, and the way to those that are not listed. */
export function SearchSummary({ groups, side, filter }: SearchSummaryProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const atCounter = useAtCounter();
  const { count, balance } = tallyOf(groups, { side, filter });
  const filteredOut = tallyOf(groups, { side, filter: "all" }).count - count;
  const across = { side: otherSide(side), filter: "all" } as const;
  const acrossCount = tallyOf(groups, across).count;
  return (
    <View className="flex-row flex-wrap items-center gap-x-2">
      {count > 0 && (
        <Text
          size="small"
          tone="muted"
          className="max-w-full grow px-1"
          aria-live="polite"
          testID="search-summary"
        >
          {t("dashboard.matches", { count })}
          {!atCounter && (
            <>
              {" · "}
              <Text size="small" weight="semibold" tone={OUTLOOK_LOOKS[outlookOf(side, balance)].tone}>
                {/* Dues and advances can cancel out with nobody settled. */}
                {balanceFigure(locale, balance)}
              </Text>
            </>
          )}
        </Text>
      )}
      {filteredOut > 0 && (
        <Chip
          icon="filter-list-off"
          label={t("dashboard.filteredOut", { parties: filteredOut })}
          onPress={() => changeDashboardView({ filter: "all" })}
          testID="matches-filtered-out"
        />
      )}
      {acrossCount > 0 && (
        <Chip
          icon="swap-horiz"
          label={t(`dashboard.across.${across.side}`, { count: acrossCount })}
          onPress={() => changeDashboardView(across)}
          testID="matches-across"
        />
      )}
    </View>
  );
}
