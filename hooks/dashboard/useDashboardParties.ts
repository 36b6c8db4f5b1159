import { partiesReading, usePartyResults, type PartyResultsAnswer } from "@/hooks/parties/usePartyResults";
import { prefetch, type Reading } from "@/hooks/query/client";
import { pagesOf } from "@/hooks/query/usePages";
import { useReading, type Answer } from "@/hooks/query/useReading";
import { read } from "@/lib/db/core";
import { partyGroups } from "@/lib/db/parties";
import type { PartyGroup } from "@/lib/ledger/party-view";
import { useDashboardView } from "@/store/dashboard";
import { useSettings } from "@/store/settings";

export interface DashboardParties {
  /** The whole book, read apart from the list so that a tab or a search does not count it again. */
  book: Answer<PartyGroup[]>;
  results: PartyResultsAnswer;
}

const BOOK: Reading<PartyGroup[]> = {
  key: ["party groups"],
  tables: ["parties"],
  load: () => read(partyGroups),
};

/** For start-up: SQLite reads while the navigation is drawn. */
export function prefetchDashboard(): void {
  const { awaitsName, ...view } = useDashboardView.getState();
  prefetch(BOOK);
  prefetch(
    pagesOf(partiesReading({ ...view, order: useSettings.getState().partyOrder, similarWanted: false })),
  );
}

export function useDashboardParties(): DashboardParties {
  const { awaitsName, ...view } = useDashboardView();
  const order = useSettings((settings) => settings.partyOrder);
  const book = useReading(BOOK);
  return { book, results: usePartyResults({ ...view, order }) };
}
