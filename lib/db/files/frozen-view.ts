import { Refusal } from "@/lib/ledger/refusal";
import type { Instant } from "@/lib/ledger/types";
import { readTimedSettings, type TimedSettings } from "../changes/settings";
import { holdingLedger, read, withConnection } from "../core/connection";
import type { Database } from "../core/driver";
import { readRevision } from "../core/revision";
import { jsonRows, type Sql, type SqlWriter } from "../core/sql";
import { countLedger, type Census } from "./contents";
import { beyond, LISTS, PAGE_ROWS, SHAPES, type AnyRecord, type ListName } from "./lists";

// A view of the ledger as it was at one moment, read a page at a time while saves go on in between.
// Temporary triggers keep each row as it was before its first change, and the view reads that instead.

export interface FrozenView extends TimedSettings {
  frozenAt: Instant;
  revision: number;
  counts: Census;
  /** The records that follow `after`. There are none at the list's end. */
  page(list: ListName, after?: AnyRecord): Promise<AnyRecord[]>;
}

const EVENTS = { INSERT: "new", UPDATE: "old", DELETE: "old" };

function thaw(sql: SqlWriter): Promise<void> {
  const statements = LISTS.flatMap((list) => [
    ...Object.keys(EVENTS).map((event) => `DROP TRIGGER IF EXISTS temp.keep_${list}_${event}`),
    `DROP TABLE IF EXISTS temp.changed_${list}`,
    `DROP TABLE IF EXISTS temp.former_${list}`,
  ]);
  return sql.script(statements.join(";"));
}

function freeze(sql: SqlWriter): Promise<void> {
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
  return sql.script(statements.join(";"));
}

function frozenPage(sql: Sql, list: ListName, after?: AnyRecord): Promise<AnyRecord[]> {
  const { condition, order, params } = beyond(list, after);
  return jsonRows(
    sql,
    SHAPES[list].pairs,
    `SELECT * FROM ${list} WHERE ${condition} AND id NOT IN changed_${list}
     UNION ALL SELECT * FROM former_${list} WHERE ${condition}
     ORDER BY ${order} LIMIT ${PAGE_ROWS}`,
    [...params, ...params],
  );
}

async function openView(frozen: Database): Promise<FrozenView> {
  await freeze(frozen);
  return {
    frozenAt: Date.now(),
    revision: await readRevision(frozen),
    counts: await countLedger(frozen),
    ...(await readTimedSettings(frozen)),
    page: (list, after) =>
      read((sql) => {
        // A connection that failed meanwhile was reopened, and took the view with it.
        if (sql !== frozen) throw new Refusal("storage.failure.unwritable");
        return frozenPage(sql, list, after);
      }),
  };
}

export function withFrozenView<Result>(use: (view: FrozenView) => Promise<Result>): Promise<Result> {
  return holdingLedger(() =>
    withConnection(openView)
      .then(use)
      .finally(() => withConnection(thaw)),
  );
}
