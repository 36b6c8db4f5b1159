import type { ReactElement } from "react";
import { DeletedCard } from "@/components/storage/DeletedCard";
import { Awaiting, EmptyState, List, Notice, Page, View } from "@/components/ui";
import { useLocale } from "@/hooks/shell/useLocale";
import { useRecentlyDeleted } from "@/hooks/storage/useRecentlyDeleted";
import { DAYS_KEPT } from "@/lib/db/changes";

export function RecentlyDeletedScreen(): ReactElement {
  const { t } = useLocale();
  const deleted = useRecentlyDeleted();
  const { data, paging, putBack } = deleted;
  const keptFor = t("storage.deleted.forDays", { days: DAYS_KEPT });
  return (
    <Page kind="page" title={t("storage.deleted.title")}>
      {data ? (
        <List
          rows={data.rows}
          keyOf={({ list, id }) => list + id}
          paging={paging}
          header={<View className="py-3">{data.rows.length > 0 && <Notice message={keptFor} />}</View>}
          renderRow={(record) => <DeletedCard record={record} onPutBack={() => putBack(record)} />}
          empty={<EmptyState icon="delete-outline" title={t("storage.deleted.empty")} hint={keptFor} />}
        />
      ) : (
        <Awaiting query={deleted} />
      )}
    </Page>
  );
}
