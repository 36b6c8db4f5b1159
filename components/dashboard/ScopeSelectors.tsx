import type { ReactElement } from "react";
import { Chip, ChipRow, SelectorTabs } from "@/components/ui";
import { useLocale } from "@/hooks/shell/useLocale";
import { PARTY_FILTERS, tallyOf, withFilter, withSide, type PartyGroup } from "@/lib/ledger/party-view";
import { PARTY_TYPES } from "@/lib/ledger/types";
import { changeDashboardView, useDashboardView } from "@/store/dashboard";

export function SideTabs(): ReactElement {
  const { t } = useLocale();
  const side = useDashboardView((view) => view.side);
  const filter = useDashboardView((view) => view.filter);
  return (
    <SelectorTabs
      label={t("parties.typeLabel")}
      options={PARTY_TYPES.map((value) => ({
        value,
        label: t(`parties.type.${value}`),
        testID: `side-${value}`,
      }))}
      value={side}
      onChange={(chosen) => changeDashboardView(withSide(chosen, filter))}
    />
  );
}

/** Each chip counts those of `groups` that a tap on it would list. */
export function FilterChips({ groups }: { groups: PartyGroup[] }): ReactElement {
  const { t } = useLocale();
  const side = useDashboardView((view) => view.side);
  const filter = useDashboardView((view) => view.filter);
  return (
    <ChipRow label={t("dashboard.filters")}>
      {PARTY_FILTERS.map((name) => {
        const scope = withFilter(side, name);
        return (
          <Chip
            key={name}
            label={t(`dashboard.filter.${name}`)}
            count={tallyOf(groups, scope).count}
            selected={name === filter}
            onPress={() => changeDashboardView(scope)}
            testID={`filter-${name}`}
          />
        );
      })}
    </ChipRow>
  );
}
