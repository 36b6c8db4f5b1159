import type { ReactElement } from "react";
import { PartPicker } from "@/components/reports/PartPicker";
import { ReportFrame } from "@/components/reports/ReportFrame";
import { ReportStatus } from "@/components/reports/ReportStatus";
import { ShareWorkbook } from "@/components/sheets/ShareWorkbook";
import { ShopInvite } from "@/components/shop/ShopInvite";
import { Button, Page, PeriodPicker, Progress, View } from "@/components/ui";
import { useReportPreview } from "@/hooks/reports/useReportPreview";
import type { ScreenProps } from "@/hooks/shell/routes";
import { useLocale } from "@/hooks/shell/useLocale";
import { useReportPeriod } from "@/store/report-period";

export function ReportPreviewScreen({ navigation, route }: ScreenProps<"ReportPreview">): ReactElement {
  const { t } = useLocale();
  const { job, fromTab } = route.params;
  const { report, shown, onShown, onLost, busy, failure, share, save } = useReportPreview(job);
  return (
    <Page
      kind="page"
      title={t("reports.preview")}
      actions={<ShareWorkbook job={job} />}
      failure={failure}
      footer={
        <>
          <Button
            variant="tinted"
            className="flex-1"
            icon="file-download"
            label={t("common.save")}
            disabled={!shown || busy}
            onPress={save}
            testID="report-save"
          />
          <Button
            className="flex-1"
            icon="share"
            label={t("reports.share")}
            disabled={!shown || busy}
            onPress={share}
            testID="report-share"
          />
        </>
      }
    >
      <View className="border-b border-line px-4">
        {job.kind !== "dues" && (
          <PeriodPicker
            period={job.period}
            onChange={(period) => {
              navigation.setParams({ job: { ...job, period } });
              if (fromTab) useReportPeriod.setState({ period });
            }}
          />
        )}
      </View>
      <PartPicker report={report} />
      <ShopInvite />
      <View className="flex-1">
        {report.data && (
          <ReportFrame
            html={report.data.html}
            label={t("reports.preview")}
            onShown={onShown}
            onLost={onLost}
          />
        )}
        {!shown && <ReportStatus report={report} />}
      </View>
      {busy && (
        <View className="border-t border-line bg-card px-4 py-2">
          <Progress label={t("reports.printing")} />
        </View>
      )}
    </Page>
  );
}
