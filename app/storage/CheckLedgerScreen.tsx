import type { ReactElement } from "react";
import { CheckFinding } from "@/components/storage/CheckFinding";
import { Button, EmptyState, Page, Scroller } from "@/components/ui";
import { useLocale } from "@/hooks/shell/useLocale";
import { useLedgerCheck } from "@/hooks/storage/useLedgerCheck";

export function CheckLedgerScreen(): ReactElement {
  const { t } = useLocale();
  const { finding, failure, running, check, repair } = useLedgerCheck();
  return (
    <Page
      kind="page"
      title={t("storage.check.title")}
      failure={failure}
      footer={
        finding?.verdict === "miscounted" ? (
          <Button className="flex-1" label={t("storage.check.repair")} onPress={repair} testID="repair" />
        ) : (
          <Button
            variant="tinted"
            className="flex-1"
            label={t("storage.check.again")}
            disabled={running}
            onPress={check}
            testID="check-again"
          />
        )
      }
    >
      <Scroller>
        {finding && <CheckFinding finding={finding} />}
        {!finding && !running && <EmptyState icon="fact-check" title={t("storage.check.unfinished")} />}
      </Scroller>
    </Page>
  );
}
