import { useState, type ReactElement } from "react";
import { Choice, IconButton, Prompt } from "@/components/ui";
import { usePreferences } from "@/hooks/settings/usePreferences";
import { useLocale } from "@/hooks/shell/useLocale";
import type { PartyOrder } from "@/lib/db/settings";
import { changeDashboardView } from "@/store/dashboard";

const ICONS = {
  recent: "sort",
  largest: "trending-down",
  "oldest-due": "event-busy",
  name: "sort-by-alpha",
  idle: "hourglass-bottom",
} as const;

/** Wears the icon of the order in force, and opens the choice of orders. */
export function OrderButton(): ReactElement {
  const { t } = useLocale();
  const { partyOrder, change } = usePreferences();
  const [choosing, setChoosing] = useState(false);

  function choose(order: PartyOrder): void {
    setChoosing(false);
    changeDashboardView({});
    change({ partyOrder: order });
  }

  return (
    <>
      <IconButton
        icon={ICONS[partyOrder]}
        label={t("dashboard.sortedBy", { order: t(`dashboard.order.${partyOrder}`) })}
        onPress={() => setChoosing(true)}
        testID="sort"
      />
      {choosing && (
        <Prompt title={t("dashboard.sortBy")} onDismiss={() => setChoosing(false)}>
          <Choice
            label={t("dashboard.sortBy")}
            columns={1}
            options={(Object.keys(ICONS) as PartyOrder[]).map((value) => ({
              value,
              icon: ICONS[value],
              label: t(`dashboard.order.${value}`),
              testID: `order-${value}`,
            }))}
            value={partyOrder}
            onChange={choose}
          />
        </Prompt>
      )}
    </>
  );
}
