import type { Direction, Instant, Minor, PartyType } from "@/lib/ledger/types";
import type { Sql } from "../core/sql";
import type { PageRequest } from "../entries/entry-pages";

interface Deleted {
  id: string;
  deletedAt: Instant;
}

export interface DeletedParty extends Deleted {
  kind: "party";
  name: string;
  type: PartyType;
  /** The entries that went with it, and would come back with it. */
  entryCount: number;
}

export interface DeletedEntry extends Deleted {
  kind: "entry";
  /** Its party's. */
  name: string | null;
  direction: Direction;
  amount: Minor;
  occurredAt: Instant;
  note: string;
}

export type DeletedRecord = DeletedParty | DeletedEntry;

/** Latest first. The entries that went with a party are not listed on their own. */
export function deletedPage(sql: Sql, { after, limit }: PageRequest<Deleted>): Promise<DeletedRecord[]> {
  return sql.all<DeletedRecord>(
    `SELECT 'party' AS kind, id, deleted_at AS deletedAt, name, type,
       (SELECT count(*) FROM entries WHERE party_id = parties.id AND deleted_at = parties.deleted_at) AS entryCount,
       NULL AS direction, NULL AS amount, NULL AS occurredAt, NULL AS note
     FROM parties WHERE deleted_at NOT NULL AND (deleted_at, id) < ($at, $id)
     UNION ALL
     SELECT 'entry', entries.id, entries.deleted_at, name, NULL, NULL, direction, amount, occurred_at, note
     FROM entries INDEXED BY entries_by_deletion LEFT JOIN parties ON parties.id = party_id
     WHERE entries.deleted_at <= $at AND (entries.deleted_at, entries.id) < ($at, $id)
       AND entries.deleted_at IS NOT parties.deleted_at
     ORDER BY 3 DESC, 2 DESC LIMIT $limit`,
    { $at: after?.deletedAt ?? Number.MAX_SAFE_INTEGER, $id: after?.id ?? "", $limit: limit },
  );
}
