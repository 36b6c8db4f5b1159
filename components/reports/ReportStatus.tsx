import type { ReactElement } from "react";
import { View } from "react-native";
import { Awaiting, EmptyState, Progress, Scroller } from "@/components/ui";
import { useLocale } from "@/hooks/useLocale";
import type { LiveReport } from "@/hooks/useReport";
import { describeFailure } from "@/lib/i18n/translator";
import { Refusal } from "@/lib/ledger/refusal";

/** Covers the preview until the report is on screen: how far it has got, or why there is none. */
export function ReportStatus({ report }: { report: LiveReport }): ReactElement {
  const { t } = useLocale();
  const { failure, progress } = report;
  return (
    <View className="absolute inset-0 bg-page">
      <Scroller>
        {failure instanceof Refusal ? (
          <EmptyState
            failed
            icon="description"
            title={t("reports.notMade")}
            hint={describeFailure(t, failure)}
          />
        ) : failure !== undefined ? (
          <Awaiting query={report} />
        ) : progress ? (
          <Progress label={t("reports.reading", { ...progress })} done={progress.done / progress.total} />
        ) : (
          <Progress label={t("reports.preparing")} />
        )}
      </Scroller>
    </View>
  );
}
