import type { ReactElement } from "react";
import { Card, MenuItem, PeriodPicker, Scroller, Text } from "@/components/ui";
import type { ReportChoice } from "@/hooks/reports/useReportChoice";
import { useLocale } from "@/hooks/shell/useLocale";
import { ReportTotals } from "./ReportTotals";

/** What the report is about, its dates, and what it will add up to. */
export function ReportDetails({ scope, kind, period, party, job, choose }: ReportChoice): ReactElement {
  const { t, digits } = useLocale();
  return (
    <Scroller>
      {kind === "statement" ? (
        <Card className="p-0">
          <MenuItem
            icon="person-outline"
            label={party?.name ?? ""}
            hint={[digits(party?.phone ?? ""), t("reports.changeParty")].filter(Boolean).join(" · ")}
            onPress={() => choose({ party: undefined })}
            testID="report-party"
          />
        </Card>
      ) : (
        <Text size="small" tone="muted">
          {t(kind === "summary" ? `reports.about.summary.${scope}` : `reports.about.${kind}`)}
        </Text>
      )}
      {kind !== "dues" && (
        <>
          <PeriodPicker period={period} onChange={(chosen) => choose({ period: chosen })} />
          {job && <ReportTotals job={job} />}
        </>
      )}
    </Scroller>
  );
}
