import type { ReactElement } from "react";
import { DuplicateCard } from "@/components/parties/DuplicateCard";
import { Awaiting, EmptyState, List, Page } from "@/components/ui";
import { useDuplicates } from "@/hooks/parties/useDuplicates";
import { useLocale } from "@/hooks/shell/useLocale";

export function DuplicatesScreen(): ReactElement {
  const { t } = useLocale();
  const duplicates = useDuplicates();
  return (
    <Page kind="page" title={t("tidy.duplicates.title")}>
      {duplicates.data ? (
        <List
          rows={duplicates.data.rows}
          keyOf={({ later }) => String(later)}
          paging={duplicates.paging}
          rowsInView={4}
          renderRow={(pair) => <DuplicateCard pair={pair} onMerge={() => duplicates.offerToMerge(pair)} />}
          empty={
            <EmptyState icon="task-alt" title={t("tidy.duplicates.none")} hint={t("tidy.duplicates.hint")} />
          }
        />
      ) : (
        <Awaiting query={duplicates} />
      )}
    </Page>
  );
}
