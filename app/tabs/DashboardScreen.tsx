import type { ReactElement } from "react";
import { CopyNudge } from "@/components/storage/CopyNudge";
import {
  Awaiting,
  Card,
  DIRECTION_LOOKS,
  FloatingButton,
  List,
  Money,
  Page,
  SelectorTabs,
  Text,
  TotalTile,
  Touchable,
} from "@/components/ui";
import { useStack } from "@/hooks/routes";
import { useLocale } from "@/hooks/useLocale";
import { usePagedQuery } from "@/hooks/usePagedQuery";
import { bookTotals, partyPage, type BookTotals } from "@/lib/db/party-list";
import { PARTY_TYPES, type PartyAccount } from "@/lib/ledger/types";
import { revealParty, useDashboardView } from "@/store/dashboard";

export function DashboardScreen(): ReactElement {
  const { t } = useLocale();
  const navigation = useStack();
  const { side } = useDashboardView();
  const parties = usePagedQuery<BookTotals, PartyAccount>(side, {
    head: bookTotals,
    rows: (sql, page) => partyPage(sql, side, page),
  });
  return (
    <Page kind="tab" title={t("common.appName")}>
      <CopyNudge />
      {parties.data ? (
        <List
          rows={parties.data.rows}
          keyOf={({ id }) => id}
          onEndReached={parties.loadMore}
          clearsFloatingButton
          header={
            <>
              <Card className="mt-3 flex-row flex-wrap gap-2 p-3">
                <TotalTile
                  {...DIRECTION_LOOKS.in}
                  label={t("dashboard.willGet")}
                  amount={parties.data.head.willGet}
                  testID="total-get"
                />
                <TotalTile
                  {...DIRECTION_LOOKS.out}
                  label={t("dashboard.willPay")}
                  amount={parties.data.head.willPay}
                  testID="total-pay"
                />
              </Card>
              <SelectorTabs
                label={t("parties.typeLabel")}
                options={PARTY_TYPES.map((value) => ({
                  value,
                  label: t(`parties.type.${value}`),
                  testID: `side-${value}`,
                }))}
                value={side}
                onChange={revealParty}
              />
            </>
          }
          renderRow={(party) => (
            <Touchable
              className="mt-3"
              onPress={() => navigation.navigate("PartyLedger", { partyId: party.id })}
              testID="party-row"
            >
              <Card className="flex-row justify-between">
                <Text>{party.name}</Text>
                <Money amount={party.balance} />
              </Card>
            </Touchable>
          )}
        />
      ) : (
        <Awaiting query={parties} />
      )}
      <FloatingButton
        label={t(`parties.add.${side}`)}
        onPress={() => navigation.navigate("PartyForm", { type: side })}
        testID="add-party"
      />
    </Page>
  );
}
