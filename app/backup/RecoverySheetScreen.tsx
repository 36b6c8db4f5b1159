import type { ReactElement } from "react";
import { ReportFrame } from "@/components/reports/ReportFrame";
import { Awaiting, Button, Page } from "@/components/ui";
import { useRecoverySheet } from "@/hooks/backup/useRecoverySheet";
import { useLocale } from "@/hooks/shell/useLocale";

export function RecoverySheetScreen(): ReactElement {
  const { t } = useLocale();
  const { sheet, shown, onShown, onLost, busy, failure, print } = useRecoverySheet();
  const title = t("backup.sheet.title");
  return (
    <Page
      kind="page"
      title={title}
      failure={failure}
      footer={
        <Button
          className="flex-1"
          icon="print"
          label={t("backup.sheet.print")}
          disabled={!shown}
          busy={busy}
          onPress={print}
          testID="print-sheet"
        />
      }
    >
      {sheet.data ? (
        <ReportFrame html={sheet.data.html} label={title} onShown={onShown} onLost={onLost} />
      ) : (
        <Awaiting query={sheet} />
      )}
    </Page>
  );
}
