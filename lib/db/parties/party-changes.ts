import { HISTORY, type HistoryLine, type RecordList } from "../changes/fields";
import { amendmentsOf, type Amendment } from "../changes/history";
import { jsonRows, type PageRequest, type Sql } from "../core/sql";
import { entryAmendments, type EntryAmendment } from "../entries/entry-history";
import { PARTY, type Party } from "./fields";

export type PartyAmendment = Amendment<Party> & { list: "parties" };

export type LedgerAmendment = PartyAmendment | EntryAmendment;

/** Changes to a party, and to entries that stood on its ledger before or after them. Latest first. */
export async function partyChangesPage(
  sql: Sql,
  partyId: string,
  { after, limit }: PageRequest<HistoryLine>,
): Promise<LedgerAmendment[]> {
  const earlier = "(changed_at, serial, id) < ($at, $serial, $id)";
  const lines = await jsonRows<HistoryLine>(
    sql,
    HISTORY.pairs,
    `SELECT * FROM history WHERE party_id = $party AND ${earlier}
     UNION ALL SELECT * FROM history WHERE former_party_id = $party AND ${earlier}
     ORDER BY changed_at DESC, serial DESC, id DESC LIMIT $limit`,
    {
      $party: partyId,
      $at: after?.changedAt ?? Number.MAX_SAFE_INTEGER,
      $serial: after?.serial ?? 0,
      $id: after?.id ?? "",
      $limit: limit,
    },
  );
  const idsIn = (list: RecordList): string[] =>
    lines.filter((line) => line.list === list).map(({ recordId }) => recordId);
  const ofParty = await amendmentsOf(sql, PARTY, idsIn("parties"));
  const whole = new Map<string, LedgerAmendment>();
  for (const amendment of ofParty) whole.set(amendment.id, { ...amendment, list: "parties" });
  for (const amendment of await entryAmendments(sql, idsIn("entries"))) whole.set(amendment.id, amendment);
  return lines.flatMap(({ id }) => whole.get(id) ?? []);
}
