import type { ReactElement } from "react";
import { IconButton } from "@/components/ui";
import { useWorkbooks } from "@/hooks/sheets/useWorkbooks";
import { useLocale } from "@/hooks/shell/useLocale";
import type { ReportJob } from "@/lib/reports/job";

/** It needs no preview, so it works for a report that is too long for one. */
export function ShareWorkbook({ job }: { job: ReportJob }): ReactElement {
  const { t } = useLocale();
  const { shareReport } = useWorkbooks();
  return (
    <IconButton
      icon="grid-on"
      label={t("sheets.export.report")}
      onPress={() => shareReport(job)}
      testID="report-workbook"
    />
  );
}
