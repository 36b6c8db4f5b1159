import type { ReactElement } from "react";
import { CashList } from "@/components/cash/CashList";
import { EntryButtons } from "@/components/entries/EntryButtons";
import { Awaiting, IconButton, Page } from "@/components/ui";
import { useCashBook } from "@/hooks/cash/useCashBook";
import { useStack } from "@/hooks/shell/routes";
import { useLocale } from "@/hooks/shell/useLocale";

export function CashBookTab(): ReactElement {
  const { t } = useLocale();
  const navigation = useStack();
  const book = useCashBook();
  return (
    <Page
      kind="tab"
      title={t("common.tabs.cashBook")}
      actions={
        <IconButton
          icon="account-balance"
          label={t("drawer.move")}
          onPress={() => navigation.navigate("DrawerForm", { kind: "to-bank" })}
          testID="move-cash"
        />
      }
      footer={<EntryButtons />}
    >
      {book.data ? <CashList book={book} view={book.data} /> : <Awaiting query={book} />}
    </Page>
  );
}
