import type { ReactElement } from "react";
import { Button, DetailButton, EmptyState, Progress, Scroller, View } from "@/components/ui";
import type { LiveReport } from "@/hooks/reports/useReport";
import { useLocale } from "@/hooks/shell/useLocale";
import { describeFailure } from "@/lib/i18n/translator";

/** Covers the preview until the report is on screen, or says why there is none. */
export function ReportStatus({ report }: { report: LiveReport }): ReactElement {
  const { t } = useLocale();
  const { failure, retry } = report;
  return (
    <View className="absolute inset-0 bg-page">
      <Scroller>
        {failure === undefined ? (
          <Progress label={t("reports.preparing")} />
        ) : (
          <EmptyState
            failed
            icon="description"
            title={t("reports.notMade")}
            hint={describeFailure(t, failure)}
          >
            <Button variant="tinted" label={t("common.retry")} onPress={retry} />
            <DetailButton failure={failure} />
          </EmptyState>
        )}
      </Scroller>
    </View>
  );
}
