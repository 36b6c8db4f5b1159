import type { ReactElement } from "react";
import { CashList } from "@/components/cash/CashList";
import { FlowStrip } from "@/components/cash/FlowStrip";
import { EntryButtons } from "@/components/entries/EntryButtons";
import { Awaiting, Page } from "@/components/ui";
import { useCashBook } from "@/hooks/cash/useCashBook";
import { useLocale } from "@/hooks/shell/useLocale";
import { NAMED_PERIODS } from "@/lib/ledger/periods";

export function CashBookTab(): ReactElement {
  const { t } = useLocale();
  const book = useCashBook();
  return (
    <Page kind="tab" title={t("common.tabs.cashBook")} footer={<EntryButtons />}>
      {book.data ? (
        <>
          <FlowStrip
            label={t("time.period.today")}
            flow={book.data.summary.today}
            hint={t("cash.showToday")}
            onPress={() => book.setPeriod(NAMED_PERIODS.today)}
            testID="today"
          />
          <CashList book={book} view={book.data} />
        </>
      ) : (
        <Awaiting query={book} />
      )}
    </Page>
  );
}
