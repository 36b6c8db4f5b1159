import { useState } from "react";
import { usePagedQuery, type PagedQuery, type PagedSource } from "@/hooks/query/usePagedQuery";
import { read, type Sql } from "@/lib/db/core";
import {
  partyResultPage,
  readNameBook,
  readPartyResults,
  type PartyRequest,
  type PartyResult,
  type PartyResults,
} from "@/lib/db/parties";
import { markMatches } from "@/lib/ledger/matching/highlight";
import { useSettings } from "@/store/settings";

export interface PartyResultsQuery extends PagedQuery<PartyResults, PartyResult> {
  toggleSimilar(): void;
}

let rehearsed = false;

/** A first search is slower than later ones, while its code is loaded and its SQL compiled. */
async function searchOnce(sql: Sql): Promise<void> {
  rehearsed = true;
  const order = useSettings.getState().partyOrder;
  const head = await readPartyResults(sql, {
    side: "customer",
    filter: "all",
    order,
    search: "ra",
    similarWanted: false,
  });
  for (const { name } of await partyResultPage(sql, { limit: 10 }, head)) markMatches(name, ["ra"]);
}

/** Gets ready while the owner is still typing. If that fails, so does the search, which says why. */
export function prepareSearch(): void {
  read<unknown>(rehearsed ? readNameBook : searchOnce).catch(() => undefined);
}

export function partySource(request: PartyRequest): PagedSource<PartyResults, PartyResult> {
  return { key: ["parties", request], head: (sql) => readPartyResults(sql, request), rows: partyResultPage };
}

export function usePartyResults(wanted: Omit<PartyRequest, "similarWanted">): PartyResultsQuery {
  // Each new search starts with its similar names put away.
  const [openedFor, setOpenedFor] = useState<string>();
  const similarWanted = openedFor === wanted.search;
  if (openedFor !== undefined && !similarWanted) setOpenedFor(undefined);

  const query = usePagedQuery(partySource({ ...wanted, similarWanted }));
  return { ...query, toggleSimilar: () => setOpenedFor(similarWanted ? undefined : wanted.search) };
}
