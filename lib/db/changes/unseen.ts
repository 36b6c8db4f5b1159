import type { Sql } from "../core/sql";
import type { ListedEntry } from "../entries/entry-pages";
import { ENTRY } from "../entries/fields";
import { PARTY, type Party } from "../parties/fields";
import type { Batch } from "./apply";
import type { RecordList } from "./fields";
import { refuseUnlessOwner } from "./rights";

// What was written at the open counter stays marked until the owner has seen it. No clock has a say in that.

export type UnseenRecord = (Party & { list: "parties" }) | (ListedEntry & { list: "entries" });

const idsIn = (list: RecordList): string => `(
  SELECT ids.value FROM batches, json_each(steps) AS step, json_each(step.value, '$.ids') AS ids
  WHERE unseen = 1 AND step.value ->> 'list' = '${list}')`;

export async function hasUnseen(sql: Sql): Promise<boolean> {
  return (await sql.all("SELECT 1 FROM batches WHERE unseen = 1 LIMIT 1")).length > 0;
}

/** The new parties, and then the entries, newest first. */
export async function unseenRecords(sql: Sql): Promise<UnseenRecord[]> {
  const ofList = (list: RecordList, columns: string): Promise<UnseenRecord[]> =>
    sql.all(`
      SELECT '${list}' AS list, ${columns} FROM ${list}
      WHERE ${list}.id IN ${idsIn(list)} AND +deleted_at IS NULL ORDER BY created_at DESC`);
  const partyName = "(SELECT name FROM parties WHERE parties.id = party_id) AS partyName";
  return [
    ...(await ofList("parties", PARTY.columns)),
    ...(await ofList("entries", `${ENTRY.columns}, ${partyName}`)),
  ];
}

export async function markAllSeen({ sql, touched }: Batch): Promise<void> {
  refuseUnlessOwner();
  await sql.run("UPDATE batches SET unseen = 0 WHERE unseen = 1");
  touched.add("batches");
}
