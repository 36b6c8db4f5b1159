import type { ReactElement } from "react";
import { AgeBar } from "@/components/collect/AgeBar";
import { DueRow } from "@/components/collect/DueRow";
import { SideTabs } from "@/components/parties/SideTabs";
import { Awaiting, Button, EmptyState, IconButton, List, Page, View } from "@/components/ui";
import { useCollect } from "@/hooks/collect/useCollect";
import { startRun } from "@/hooks/collect/useMessages";
import type { ScreenProps } from "@/hooks/shell/routes";
import { useLocale } from "@/hooks/shell/useLocale";
import { duesJob } from "@/lib/reports/job";
import { useCalendar } from "@/store/calendar";
import { announceFailure } from "@/store/feedback";

export function CollectScreen({ navigation, route }: ScreenProps<"Collect">): ReactElement {
  const { t } = useLocale();
  const { today } = useCalendar();
  const collect = useCollect(route.params?.side ?? "customer");
  const { side, age, data } = collect;
  const rows = data?.rows ?? [];
  const remindAll = (): void =>
    void startRun(today, age).then(() => navigation.navigate("Message", {}), announceFailure);

  return (
    <Page
      kind="page"
      title={t("collect.title")}
      actions={
        <IconButton
          icon="picture-as-pdf"
          label={t("collect.report")}
          onPress={() => navigation.navigate("ReportPreview", { job: duesJob(side) })}
          testID="collect-report"
        />
      }
      footer={
        side === "customer" && rows.length > 0 ? (
          <Button
            className="flex-1"
            icon="send"
            label={t("collect.remindAll")}
            onPress={remindAll}
            testID="remind-all"
          />
        ) : undefined
      }
    >
      {data ? (
        <List
          rows={rows}
          keyOf={({ id }) => id}
          paging={collect.paging}
          rowsInView={5}
          header={
            <View className="gap-2 pb-2">
              <SideTabs side={side} onChange={collect.setSide} />
              <AgeBar side={side} totals={data.totals} age={age} onChange={collect.setAge} />
            </View>
          }
          renderRow={(due, index) => (
            <DueRow due={due} side={side} age={age} first={index === 0} last={index === rows.length - 1} />
          )}
          empty={<EmptyState icon="task-alt" title={t(`collect.empty.${side}`)} />}
        />
      ) : (
        <Awaiting query={collect} />
      )}
    </Page>
  );
}
