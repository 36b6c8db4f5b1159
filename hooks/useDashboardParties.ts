import { partyGroups } from "@/lib/db/party-list";
import type { PartyGroup } from "@/lib/ledger/party-view";
import { useDashboardView } from "@/store/dashboard";
import { useSettings } from "@/store/settings";
import { useLiveQuery, type LiveQuery } from "./useLiveQuery";
import { usePartyResults, type PartyResultsQuery } from "./usePartyResults";

export interface DashboardParties {
  /** The whole book, read apart from the list so that a tab or a search does not count it again. */
  book: LiveQuery<PartyGroup[]>;
  results: PartyResultsQuery;
}

export function useDashboardParties(): DashboardParties {
  const view = useDashboardView();
  const order = useSettings((settings) => settings.partyOrder);
  return {
    book: useLiveQuery(null, (sql) => partyGroups(sql)),
    results: usePartyResults({ ...view, order }),
  };
}
