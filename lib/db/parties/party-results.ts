import { searchWords } from "@/lib/ledger/fold";
import { tallyOf, type PartyScope } from "@/lib/ledger/party-view";
import type { PartyType } from "@/lib/ledger/types";
import type { PageRequest, Sql } from "../core/sql";
import type { PartyOrder } from "../settings/preferences";
import type { PartyAccount } from "./fields";
import { findParty } from "./parties";
import { partyPage, type ListedParty } from "./party-list";
import { searchParties, type PartySearch } from "./party-search";

/** What a list of parties is asked to show. */
export interface PartyRequest extends PartyScope {
  order: PartyOrder;
  search: string;
  /** The owner has asked for the similar names, though there are exact matches. */
  similarWanted: boolean;
  /** Similar names heed no tab or filter, so that nobody is added twice; but they heed this. */
  similarSide?: PartyType;
  /** A party that stands first, whatever the order. */
  pinnedId?: string;
}

export interface PartyResults {
  request: PartyRequest;
  /** Absent when nothing is searched for. */
  found?: PartySearch & { words: string[]; exactCount: number; similarOpen: boolean };
}

export interface PartyResult extends PartyAccount {
  kind: "pinned" | "listed" | "similar";
  /** Where the next page starts. */
  place?: ListedParty;
}

export async function readPartyResults(sql: Sql, request: PartyRequest): Promise<PartyResults> {
  const words = request.search === "" ? [] : searchWords(request.search);
  if (words.length === 0) return { request };
  const search = await searchParties(sql, request.search, request.similarSide);
  const exactCount = tallyOf(search.exactGroups, request).count;
  const similarOpen = search.similarCount > 0 && (exactCount === 0 || request.similarWanted);
  return { request, found: { ...search, words, exactCount, similarOpen } };
}

async function pinnedResults(sql: Sql, { pinnedId, side }: PartyRequest): Promise<PartyResult[]> {
  const party = pinnedId === undefined ? undefined : await findParty(sql, pinnedId);
  return party?.deletedAt === null && party.type === side ? [{ ...party, kind: "pinned" }] : [];
}

/** A page of the list: the pinned party, then those in scope, then the similar names if they are open. */
export async function partyResultPage(
  sql: Sql,
  { after, limit }: PageRequest<PartyResult>,
  { request, found }: PartyResults,
): Promise<PartyResult[]> {
  const rows = after ? [] : await pinnedResults(sql, request);
  if (after?.kind !== "similar" && found?.exactCount !== 0) {
    // One more is read, in case the pinned party is among them.
    const listed = await partyPage(
      sql,
      { ...request, ranks: found?.exact },
      { after: after?.place, limit: limit + 1 },
    );
    for (const place of listed)
      if (place.id !== request.pinnedId) rows.push({ ...place, kind: "listed", place });
  }
  if (found?.similarOpen && rows.length < limit) {
    const similar = await partyPage(
      sql,
      { side: request.similarSide, filter: "all", order: request.order, ranks: found.similar },
      { after: after?.kind === "similar" ? after.place : undefined, limit },
    );
    for (const place of similar) rows.push({ ...place, kind: "similar", place });
  }
  return rows.slice(0, limit);
}
