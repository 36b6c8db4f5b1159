import type { ReactElement } from "react";
import { SideTabs } from "@/components/parties/SideTabs";
import { Chip, ChipRow, View } from "@/components/ui";
import { prefetchCollect } from "@/hooks/collect/useCollect";
import { useStack } from "@/hooks/shell/routes";
import { useLocale } from "@/hooks/shell/useLocale";
import { PARTY_FILTERS, tallyOf, withFilter, withSide, type PartyGroup } from "@/lib/ledger/party-view";
import { useCalendar } from "@/store/calendar";
import { changeDashboardView, useDashboardView } from "@/store/dashboard";

export function DashboardTabs(): ReactElement {
  const { t } = useLocale();
  const navigation = useStack();
  const today = useCalendar((calendar) => calendar.today);
  const side = useDashboardView((view) => view.side);
  const filter = useDashboardView((view) => view.filter);
  return (
    <View className="flex-row flex-wrap justify-end gap-x-2">
      <View className="max-w-full grow">
        <SideTabs side={side} onChange={(chosen) => changeDashboardView(withSide(chosen, filter))} />
      </View>
      <Chip
        icon="campaign"
        label={t("collect.title")}
        onAim={() => prefetchCollect(side, today)}
        onPress={() => navigation.navigate("Collect", { side })}
        testID="collect"
      />
    </View>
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
