import type { Instant } from "@/lib/ledger/types";
import { jsonRows, type PageRequest, type Sql } from "../core/sql";
import type { DrawerRecord } from "../counts/fields";
import type { ListedEntry } from "../entries/entry-pages";
import type { Note } from "../notes/fields";
import type { Party } from "../parties/fields";
import { RECORD_LISTS, type RecordList } from "./fields";
import { keeperOf } from "./keepers";

/** The condition for an entry that was deleted with its party, and comes back with it. */
export const WENT_WITH_PARTY = `EXISTS (
  SELECT 1 FROM parties WHERE parties.id = party_id AND parties.deleted_at = entries.deleted_at)`;

export type DeletedRecord = { deletedAt: Instant } & (
  | (Party & { list: "parties"; entryCount: number })
  | (ListedEntry & { list: "entries" })
  | (Note & { list: "notes" })
  | (DrawerRecord & { list: "drawer" })
);

/** What each list shows beside a record's own fields. */
const EXTRAS: Partial<Record<RecordList, [name: string, query: string]>> = {
  parties: [
    "entryCount",
    "SELECT count(*) FROM entries WHERE party_id = parties.id AND deleted_at = parties.deleted_at",
  ],
  entries: ["partyName", "SELECT name FROM parties WHERE parties.id = party_id"],
};

/** Latest first. The entries that went with a party are not listed on their own. */
export async function deletedPage(
  sql: Sql,
  { after, limit }: PageRequest<DeletedRecord>,
): Promise<DeletedRecord[]> {
  const records: DeletedRecord[] = [];
  for (const list of RECORD_LISTS) {
    const [extra, query] = EXTRAS[list] ?? [];
    const page = await jsonRows<DeletedRecord>(
      sql,
      `'list', '${list}', ${keeperOf(list).shape.pairs} ${extra ? `, '${extra}', extra` : ""}`,
      `SELECT *, (${query ?? "NULL"}) AS extra FROM ${list}
       WHERE deleted_at <= $at AND (deleted_at, id) < ($at, $id) ${list === "entries" ? `AND NOT ${WENT_WITH_PARTY}` : ""}
       ORDER BY deleted_at DESC, id DESC LIMIT $limit`,
      { $at: after?.deletedAt ?? Number.MAX_SAFE_INTEGER, $id: after?.id ?? "", $limit: limit },
    );
    records.push(...page);
  }
  return records
    .sort((one, other) => other.deletedAt - one.deletedAt || (one.id < other.id ? 1 : -1))
    .slice(0, limit);
}
