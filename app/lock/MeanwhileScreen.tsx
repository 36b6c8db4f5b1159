import { useEffect, type ReactElement } from "react";
import { EntryRow } from "@/components/cash/CashRow";
import { ModeSplit } from "@/components/cash/ModeSplit";
import { Awaiting, Button, Card, cardRow, List, MenuItem, Page, Text, View } from "@/components/ui";
import type { Reading } from "@/hooks/query/client";
import { useReading } from "@/hooks/query/useReading";
import type { ScreenProps } from "@/hooks/shell/routes";
import { useLocale } from "@/hooks/shell/useLocale";
import { apply, markAllSeen, unseenRecords, type UnseenRecord } from "@/lib/db/changes";
import { read } from "@/lib/db/core";
import { balanceFigure } from "@/lib/i18n/balance-words";
import { cashTotalsOf } from "@/lib/ledger/flow";
import { announceFailure } from "@/store/feedback";

const UNSEEN: Reading<UnseenRecord[]> = {
  key: ["unseen"],
  tables: ["parties", "entries", "batches"],
  load: () => read(unseenRecords),
};

export function MeanwhileScreen({ navigation }: ScreenProps<"Meanwhile">): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const unseen = useReading(UNSEEN, { unhurried: true });
  const rows = unseen.data ?? [];
  const totals = cashTotalsOf(rows.filter((record) => record.list === "entries"));

  useEffect(
    () => navigation.addListener("beforeRemove", () => void apply(markAllSeen).catch(announceFailure)),
    [navigation],
  );

  return (
    <Page
      kind="page"
      title={t("lock.meanwhile.title")}
      footer={
        <Button
          className="flex-1"
          label={t("lock.meanwhile.seen")}
          onPress={navigation.goBack}
          testID="meanwhile-seen"
        />
      }
    >
      {unseen.data ? (
        <List
          rows={rows}
          keyOf={({ id }) => id}
          header={
            <Card className="my-3 gap-0.5 px-0 py-2" testID="meanwhile">
              <Text weight="semibold" className="px-3">
                {t("common.entryCount", { count: totals.entryCount })}
              </Text>
              <ModeSplit modes={totals.modes} />
            </Card>
          }
          renderRow={(record, index) => {
            const edges = { first: index === 0, last: index === rows.length - 1 };
            return record.list === "entries" ? (
              <EntryRow entry={record} {...edges} />
            ) : (
              <View className={cardRow(edges)}>
                <MenuItem
                  icon="person-add-alt"
                  label={record.name}
                  hint={t("lock.meanwhile.party", { balance: balanceFigure(locale, record.openingBalance) })}
                  onPress={() => navigation.navigate("PartyLedger", { partyId: record.id })}
                  testID="new-party"
                />
              </View>
            );
          }}
        />
      ) : (
        <Awaiting query={unseen} />
      )}
    </Page>
  );
}
