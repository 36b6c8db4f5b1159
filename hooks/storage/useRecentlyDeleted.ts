import { usePages, type PagedAnswer, type PagedReading } from "@/hooks/query/usePages";
import { useStack } from "@/hooks/shell/routes";
import { useLocale } from "@/hooks/shell/useLocale";
import { deletedPage, RECORD_LISTS, restoreRecord, type DeletedRecord } from "@/lib/db/changes";
import { read } from "@/lib/db/core";
import { findNamesakes } from "@/lib/db/parties";
import { announce, announceFailure } from "@/store/feedback";
import { waitIfSlow } from "@/store/task";

export interface RecentlyDeleted extends PagedAnswer<null, DeletedRecord> {
  putBack(record: DeletedRecord): void;
}

const DELETED: PagedReading<null, DeletedRecord> = {
  key: ["deleted"],
  tables: RECORD_LISTS,
  load: async (page) => ({ head: null, rows: await read((sql) => deletedPage(sql, page)) }),
};

export function useRecentlyDeleted(): RecentlyDeleted {
  const { t, money } = useLocale();
  const navigation = useStack();

  async function putBack(record: DeletedRecord): Promise<void> {
    await waitIfSlow("parties.remove.working", restoreRecord(record.list, record.id));
    const [namesake] =
      record.list === "parties" ? await read((sql) => findNamesakes(sql, record, record.id)) : [];
    if (namesake && record.list === "parties") {
      const onPress = (): void => navigation.navigate("PartyLedger", { partyId: namesake.id });
      return announce({
        message: t("storage.deleted.namesakeBack", { name: record.name, other: namesake.name }),
        action: { label: t("cash.saved.show"), onPress, testID: "show-namesake" },
      });
    }
    announce({
      message:
        "amount" in record
          ? t("storage.deleted.entryBack", { amount: money(record.amount) })
          : t("storage.deleted.partyBack", { name: record.list === "notes" ? record.title : record.name }),
    });
  }

  return { ...usePages(DELETED), putBack: (record) => void putBack(record).catch(announceFailure) };
}
