import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { Icon, Text, Touchable, View, type Glyph } from "@/components/ui";
import { prefetchCashBook } from "@/hooks/cash/useCashBook";
import type { TabRoutes } from "@/hooks/shell/routes";
import { useLocale } from "@/hooks/shell/useLocale";
import type { TextKey } from "@/lib/i18n/resources";
import { useIsLocked } from "@/store/lock";

const TAB_LOOKS: Record<keyof TabRoutes, { icon: Glyph; label: TextKey; testID: string }> = {
  Dashboard: { icon: "people", label: "common.tabs.dashboard", testID: "tab-dashboard" },
  CashBook: { icon: "account-balance-wallet", label: "common.tabs.cashBook", testID: "tab-cash-book" },
  Notes: { icon: "sticky-note-2", label: "common.tabs.notes", testID: "tab-notes" },
  Reports: { icon: "bar-chart", label: "common.tabs.reports", testID: "tab-reports" },
};

/** The stock bar has a fixed height, which cuts Bengali and Hindi marks and large text. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement | null {
  const { t } = useLocale();
  if (useIsLocked()) return null;
  return (
    <View
      role="tablist"
      className="flex-row border-t border-line bg-card"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map(({ key, name }, index) => {
        const { icon, label, testID } = TAB_LOOKS[name as keyof TabRoutes];
        const selected = index === state.index;
        const tone = selected ? "brand" : "muted";
        return (
          <Touchable
            key={key}
            role="tab"
            aria-selected={selected}
            className="flex-1 items-center pb-1 pt-2"
            onAim={name === "CashBook" ? prefetchCashBook : undefined}
            onPress={() => navigation.navigate(name)}
            testID={testID}
          >
            <Icon name={icon} tone={tone} size={24} />
            <Text
              size="caption"
              tone={tone}
              weight={selected ? "semibold" : "regular"}
              className="self-stretch text-center"
              maxFontSizeMultiplier={1.3}
            >
              {t(label)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
