import { useFocusEffect } from "@react-navigation/native";
import { readCashBookAhead } from "@/hooks/cash/useCashBook";
import { readLedgerAhead } from "@/hooks/parties/usePartyLedger";
import { partySource, usePartyResults, type PartyResultsQuery } from "@/hooks/parties/usePartyResults";
import { useLiveQuery, type LiveQuery } from "@/hooks/query/useLiveQuery";
import { readPagesAhead } from "@/hooks/query/usePagedQuery";
import { partyGroups } from "@/lib/db/parties";
import { otherSide, PARTY_FILTERS, withFilter, withSide, type PartyGroup } from "@/lib/ledger/party-view";
import { useDashboardView } from "@/store/dashboard";
import { useSettings } from "@/store/settings";

/** Longer than the gap between two keystrokes, and shorter than it takes to aim a tap. */
const AT_REST_MS = 250;

export interface DashboardParties {
  /** The whole book, read apart from the list so that a tab or a search does not count it again. */
  book: LiveQuery<PartyGroup[]>;
  results: PartyResultsQuery;
}

/** Reads what one more tap could show: the first party's ledger, each other tab and filter, and the Cash Book. */
function readNextTaps({
  head: { request, found },
  rows: [first],
}: NonNullable<PartyResultsQuery["data"]>): void {
  if (first) readLedgerAhead(first.id);
  if (found) return;
  const { side = "customer", filter } = request;
  for (const scope of [
    withSide(otherSide(side), filter),
    ...PARTY_FILTERS.map((name) => withFilter(side, name)),
  ]) {
    readPagesAhead(partySource({ ...request, ...scope, pinnedId: undefined }));
  }
  readCashBookAhead();
}

export function useDashboardParties(): DashboardParties {
  const view = useDashboardView();
  const order = useSettings((settings) => settings.partyOrder);
  const book = useLiveQuery(null, (sql) => partyGroups(sql));
  const results = usePartyResults({ ...view, order });
  const shown = results.data;
  useFocusEffect(() => {
    const rest = setTimeout(() => shown && readNextTaps(shown), AT_REST_MS);
    return () => clearTimeout(rest);
  });
  return { book, results };
}
