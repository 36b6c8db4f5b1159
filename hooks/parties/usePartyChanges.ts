import { usePages, type PagedAnswer } from "@/hooks/query/usePages";
import { read } from "@/lib/db/core";
import { liveParty, partyChangesPage, type LedgerAmendment, type PartyAccount } from "@/lib/db/parties";

export function usePartyChanges(partyId: string): PagedAnswer<PartyAccount, LedgerAmendment> {
  return usePages<PartyAccount, LedgerAmendment>({
    key: ["party changes", partyId],
    tables: ["history"],
    load: (page) =>
      read(async (sql) => ({
        head: await liveParty(sql, partyId),
        rows: await partyChangesPage(sql, partyId, page),
      })),
  });
}
