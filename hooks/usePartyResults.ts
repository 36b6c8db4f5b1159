import { useState } from "react";
import { read } from "@/lib/db/connection";
import { readNameBook } from "@/lib/db/party-names";
import {
  partyResultPage,
  readPartyResults,
  type PartyRequest,
  type PartyResult,
  type PartyResults,
} from "@/lib/db/party-results";
import { usePagedQuery, type PagedQuery } from "./usePagedQuery";

export interface PartyResultsQuery extends PagedQuery<PartyResults, PartyResult> {
  toggleSimilar(): void;
}

/** Reads the names while the owner is still typing. If that fails, so does the search, which says why. */
export function prepareSearch(): void {
  read(readNameBook).catch(() => undefined);
}

export function usePartyResults(wanted: Omit<PartyRequest, "similarWanted">): PartyResultsQuery {
  // Each new search starts with its similar names put away.
  const [openedFor, setOpenedFor] = useState<string>();
  const similarWanted = openedFor === wanted.search;
  if (openedFor !== undefined && !similarWanted) setOpenedFor(undefined);

  const request = { ...wanted, similarWanted };
  const query = usePagedQuery(request, {
    head: (sql) => readPartyResults(sql, request),
    rows: partyResultPage,
  });
  return { ...query, toggleSimilar: () => setOpenedFor(similarWanted ? undefined : wanted.search) };
}
