import { nameBookOf, type NameBook } from "@/lib/ledger/matching/name-book";
import { onlyRow, type Sql } from "../core/sql";

let kept: { stamp: string; book: NameBook } | undefined;

/** The live parties' search keys. They are read at the first search, and again only when one has changed. */
export async function readNameBook(sql: Sql): Promise<NameBook> {
  const { stamp } = await onlyRow<{ stamp: string }>(sql, "SELECT stamp FROM party_names_stamp");
  if (kept?.stamp === stamp) return kept.book;
  // One text crosses from SQLite far faster than a row for each party.
  const { keys } = await onlyRow<{ keys: string }>(
    sql,
    `SELECT json_group_array(json_array(number, name_key, phone_key, sound_key)) AS keys
     FROM parties WHERE deleted_at IS NULL`,
  );
  const rows: [number, string, string, string][] = JSON.parse(keys);
  kept = {
    stamp,
    book: nameBookOf(rows.map(([number, name, phone, sounds]) => ({ number, name, phone, sounds }))),
  };
  return kept.book;
}
