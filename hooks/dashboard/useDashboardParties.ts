import { usePartyResults, type PartyResultsAnswer } from "@/hooks/parties/usePartyResults";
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

export function useDashboardParties(): DashboardParties {
  const { awaitsName, ...view } = useDashboardView();
  const order = useSettings((settings) => settings.partyOrder);
  const book = useReading({ key: ["party groups"], tables: ["parties"], load: () => read(partyGroups) });
  return { book, results: usePartyResults({ ...view, order }) };
}
