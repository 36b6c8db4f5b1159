import type { Instant } from "@/lib/ledger/types";
import { onlyRow, type Sql, type SqlValue } from "../core/sql";

// A view of the ledger as it was at one moment, read a page at a time while saves go on in between.
// Temporary triggers keep each row as it was before its first change, and the view reads that instead.

export const LISTS = ["parties", "entries", "notes"] as const;
export type ListName = (typeof LISTS)[number];

/** A record's id, and when it was deleted. */
export type Deletion = [id: string, at: Instant];

export interface FrozenPage {
  /** Format 1 records, separated by commas. */
  text: string;
  count: number;
  last: SqlValue[];
  deleted: Deletion[];
}

const PAGE_ROWS = 2000;
const EVENTS = { INSERT: "new", UPDATE: "old", DELETE: "old" };

const iso = (column: string): string => `strftime('%Y-%m-%dT%H:%M:%fZ', (${column}) / 1000.0, 'unixepoch')`;

/** Format 1 has no time of deletion, so `updatedAt` holds it, and an earlier edit's time moves to `editedAt`. */
function stamped(fields: string): string {
  const common = `'id', id, ${fields}, 'createdAt', ${iso("created_at")},
    'updatedAt', ${iso("coalesce(deleted_at, updated_at)")}, 'deleted', json(iif(deleted_at IS NULL, 'false', 'true'))`;
  return `iif(deleted_at IS NULL OR updated_at = created_at,
    json_object(${common}), json_object(${common}, 'editedAt', ${iso("updated_at")}))`;
}

const SHAPES: Record<ListName, { key: string[]; deletedAt: string; record: string }> = {
  parties: {
    key: ["id"],
    deletedAt: "deleted_at",
    record: stamped("'type', type, 'name', name, 'phone', phone, 'openingBalance', opening_balance"),
  },
  entries: {
    key: ["occurred_at", "created_at", "id"],
    deletedAt: "deleted_at",
    record: stamped(`'partyId', party_id, 'direction', direction, 'amount', amount,
      'occurredAt', ${iso("occurred_at")}, 'note', note`),
  },
  notes: {
    key: ["id"],
    deletedAt: "NULL",
    record: `json_object('id', id, 'title', title, 'body', body, 'items', json(items), 'remindAt', ${iso("remind_at")},
      'repeat', repeat, 'alarmId', NULL, 'status', status, 'updatedAt', ${iso("updated_at")})`,
  },
};

export async function thawView(sql: Sql): Promise<void> {
  const statements = LISTS.flatMap((list) => [
    ...Object.keys(EVENTS).map((event) => `DROP TRIGGER IF EXISTS temp.keep_${list}_${event}`),
    `DROP TABLE IF EXISTS temp.changed_${list}`,
    `DROP TABLE IF EXISTS temp.former_${list}`,
  ]);
  await sql.script(statements.join(";"));
}

export async function freezeView(sql: Sql): Promise<void> {
  await thawView(sql);
  const statements = LISTS.flatMap((list) => [
    `CREATE TEMP TABLE changed_${list} (id TEXT NOT NULL PRIMARY KEY) WITHOUT ROWID`,
    `CREATE TEMP TABLE former_${list} AS SELECT * FROM ${list} LIMIT 0`,
    ...Object.entries(EVENTS).map(
      ([event, row]) => `CREATE TEMP TRIGGER keep_${list}_${event} BEFORE ${event} ON main.${list}
        WHEN ${row}.id NOT IN changed_${list} BEGIN
          INSERT INTO former_${list} SELECT * FROM ${list} WHERE id = ${row}.id;
          INSERT INTO changed_${list} VALUES (${row}.id);
        END`,
    ),
  ]);
  await sql.script(statements.join(";"));
}

/** The page after the record whose key is `after`, or undefined at the list's end. SQLite writes the JSON. */
export async function frozenPage(
  sql: Sql,
  list: ListName,
  after?: SqlValue[],
): Promise<FrozenPage | undefined> {
  const { key, deletedAt, record } = SHAPES[list];
  const beyond = after ? `(${key.join()}) > (${key.map(() => "?").join()})` : "TRUE";
  const page = await onlyRow<Record<"text" | "last" | "deleted", string> & { count: number }>(
    sql,
    `WITH page AS MATERIALIZED (
       SELECT * FROM ${list} WHERE ${beyond} AND id NOT IN changed_${list}
       UNION ALL SELECT * FROM former_${list} WHERE ${beyond}
       ORDER BY ${key.join()} LIMIT ${PAGE_ROWS})
     SELECT group_concat(${record}, ',' || char(10)) AS text, count(*) AS count,
       (SELECT json_array(${key.join()}) FROM page ORDER BY ${key.join(" DESC, ")} DESC LIMIT 1) AS last,
       json_group_array(json_array(id, ${deletedAt})) FILTER (WHERE ${deletedAt} IS NOT NULL) AS deleted
     FROM page`,
    after ? [...after, ...after] : [],
  );
  if (page.count === 0) return undefined;
  return {
    ...page,
    last: JSON.parse(page.last) as SqlValue[],
    deleted: JSON.parse(page.deleted) as Deletion[],
  };
}
