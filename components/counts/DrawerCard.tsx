import type { ReactElement } from "react";
import { Button, Card, Money, Text, View } from "@/components/ui";
import { useDrawerNow } from "@/hooks/counts/useDrawer";
import { useStack } from "@/hooks/shell/routes";
import { useLocale } from "@/hooks/shell/useLocale";
import { isAny } from "@/lib/ledger/flow";
import type { ModeFlows } from "@/lib/ledger/modes";
import type { Flow } from "@/lib/ledger/types";

/** What the drawer should hold now. Before the first count, only today's cash is known. */
export function DrawerCard({ today: { cash, online } }: { today: ModeFlows }): ReactElement {
  const { t, money } = useLocale();
  const navigation = useStack();
  const drawer = useDrawerNow();
  const worded = (key: "drawer.cashToday" | "drawer.onlineToday", flow: Flow): string =>
    t(key, { in: money(flow.totalIn), out: money(flow.totalOut) });

  return (
    <Card className="px-3 py-2">
      <View className="flex-row flex-wrap items-center justify-end gap-x-2">
        <View className="min-w-[45%] max-w-full grow" style={drawer ? undefined : { flexBasis: 0 }}>
          <Text size="caption" tone="muted">
            {t("drawer.inDrawer")}
          </Text>
          {drawer ? (
            <Money
              amount={drawer.amount}
              size="title"
              tone={drawer.amount < 0 ? "warn" : "ink"}
              testID="drawer"
            />
          ) : (
            <Text size="small">{drawer === null ? t("drawer.invite") : "\u00a0"}</Text>
          )}
        </View>
        <Button
          small
          variant="tinted"
          className="px-3"
          label={t("drawer.countCash")}
          onPress={() => navigation.navigate("DrawerForm", {})}
          testID="count-cash"
        />
      </View>
      {drawer === null && (
        <Text size="caption" tone="muted" testID="today-cash">
          {worded("drawer.cashToday", cash)}
        </Text>
      )}
      {(drawer || isAny(online)) && (
        <Text size="caption" tone="muted" testID="today-online">
          {worded("drawer.onlineToday", online)}
        </Text>
      )}
    </Card>
  );
}
