import { useState } from "react";
import { usePages, type PagedAnswer, type PagedReading } from "@/hooks/query/usePages";
import { read } from "@/lib/db/core";
import {
  partyResultPage,
  readNameBook,
  readPartyResults,
  type PartyRequest,
  type PartyResult,
  type PartyResults,
} from "@/lib/db/parties";

export interface PartyResultsAnswer extends PagedAnswer<PartyResults, PartyResult> {
  toggleSimilar(): void;
}

/** Reads the names as the search field is touched. If that fails, so does the search, which says why. */
export function prepareSearch(): void {
  read(readNameBook).catch(() => undefined);
}

export function partiesReading(request: PartyRequest): PagedReading<PartyResults, PartyResult> {
  return {
    key: ["parties", request],
    tables: ["parties"],
    load: (page) =>
      read(async (sql) => {
        const head = await readPartyResults(sql, request);
        return { head, rows: await partyResultPage(sql, page, head) };
      }),
  };
}

export function usePartyResults(wanted: Omit<PartyRequest, "similarWanted">): PartyResultsAnswer {
  // Each new search starts with its similar names put away.
  const [openedFor, setOpenedFor] = useState<string>();
  const similarWanted = openedFor === wanted.search;
  if (openedFor !== undefined && !similarWanted) setOpenedFor(undefined);

  const answer = usePages(partiesReading({ ...wanted, similarWanted }));
  return { ...answer, toggleSimilar: () => setOpenedFor(similarWanted ? undefined : wanted.search) };
}
