import type { ReactElement } from "react";
import { PartyChooser } from "@/components/parties/PartyChooser";
import { ReportDetails } from "@/components/reports/ReportDetails";
import { ReportSelectors } from "@/components/reports/ReportSelectors";
import { Button, Page } from "@/components/ui";
import { useReportChoice } from "@/hooks/reports/useReportChoice";
import { useLocale } from "@/hooks/shell/useLocale";

export function ReportsTab(): ReactElement {
  const { t } = useLocale();
  const choice = useReportChoice();
  const { scope, kind, choose, generate } = choice;
  return (
    <Page
      kind="tab"
      title={t("common.tabs.reports")}
      footer={
        generate && (
          <Button
            className="flex-1"
            icon="picture-as-pdf"
            label={t("reports.generate")}
            onPress={generate}
            testID="generate"
          />
        )
      }
    >
      <ReportSelectors scope={scope} kind={kind} choose={choose} divided={generate !== undefined} />
      {generate || scope === "cash" ? (
        <ReportDetails {...choice} />
      ) : (
        <PartyChooser key={scope} type={scope} onChoose={(party) => choose({ party })} />
      )}
    </Page>
  );
}
