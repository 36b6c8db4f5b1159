import type { Span } from "@/lib/ledger/periods";
import { jsonRows, type PageRequest, type Sql } from "../core/sql";
import type { EntryKey } from "../entries/entry-pages";
import { ENTRY, type Entry } from "../entries/fields";
import { PARTY, type Party, type PartyAccount } from "../parties/fields";

/** A live party, with its figures and search keys. */
export interface BookParty extends Party, Pick<PartyAccount, "balance" | "entryCount"> {
  nameKey: string;
  phoneKey: string;
  sounds: string;
}

/** In the order in which they were added. */
export function readBookParties(sql: Sql): Promise<BookParty[]> {
  return jsonRows(
    sql,
    `${PARTY.pairs}, 'balance', balance, 'entryCount', entry_count,
     'nameKey', name_key, 'phoneKey', phone_key, 'sounds', sound_key`,
    "SELECT * FROM parties WHERE deleted_at IS NULL ORDER BY number",
  );
}

/** Live entries in a span, oldest first. */
export function entriesAfter(
  sql: Sql,
  span: Span,
  { after, limit }: PageRequest<EntryKey>,
): Promise<Entry[]> {
  return jsonRows(
    sql,
    ENTRY.pairs,
    `SELECT * FROM entries WHERE deleted_at IS NULL AND (occurred_at, created_at, id) > (?, ?, ?) AND occurred_at < ?
     ORDER BY occurred_at, created_at, id LIMIT ?`,
    [...(after ? [after.occurredAt, after.createdAt, after.id] : [span.from, -1, ""]), span.to, limit],
  );
}

/** Whether any live party or entry has an id that begins so. */
export async function holdsIdsFrom(sql: Sql, $start: string): Promise<boolean> {
  const among = (list: string): string =>
    `SELECT 1 FROM ${list} WHERE id > $start AND id < $start || '~' AND +deleted_at IS NULL`;
  return (await sql.all(`${among("parties")} UNION ALL ${among("entries")} LIMIT 1`, { $start })).length > 0;
}
