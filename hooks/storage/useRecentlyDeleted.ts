import { usePagedQuery, type PagedQuery } from "@/hooks/query/usePagedQuery";
import { useLocale } from "@/hooks/shell/useLocale";
import { backupState } from "@/lib/backup/state";
import { deletedPage, type DeletedRecord } from "@/lib/db/changes";
import { restoreEntry } from "@/lib/db/entries";
import { restoreParty } from "@/lib/db/parties";
import { absorbSecondTap, announce, announceFailure } from "@/store/feedback";
import { waitIfSlow } from "@/store/task";

export interface RecentlyDeleted {
  query: PagedQuery<{ backupOn: boolean }, DeletedRecord>;
  putBack(record: DeletedRecord): void;
}

export function useRecentlyDeleted(): RecentlyDeleted {
  const { t, money } = useLocale();
  const query = usePagedQuery<{ backupOn: boolean }, DeletedRecord>({
    key: "deleted",
    head: async (sql) => ({ backupOn: (await backupState.read(sql)).backupUrl !== null }),
    rows: deletedPage,
  });

  async function putBack(record: DeletedRecord): Promise<void> {
    // The next row moves up under the thumb.
    absorbSecondTap();
    await waitIfSlow(
      "parties.remove.working",
      (record.kind === "party" ? restoreParty : restoreEntry)(record.id),
    );
    announce({
      message:
        record.kind === "party"
          ? t("storage.deleted.partyBack", { name: record.name })
          : t("storage.deleted.entryBack", { amount: money(record.amount) }),
    });
  }

  return { query, putBack: (record) => void putBack(record).catch(announceFailure) };
}
