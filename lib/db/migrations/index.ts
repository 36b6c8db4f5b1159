import { onlyRow, type Sql } from "../core/sql";
import { inTransaction } from "../core/transaction";
import { VERSION_1 } from "./v1";

/** A released migration is never edited: a change to the schema is a new one at the end. */
export const SCHEMA_STEPS = [VERSION_1];

export async function schemaVersion(sql: Sql): Promise<number> {
  return (await onlyRow<{ user_version: number }>(sql, "PRAGMA user_version")).user_version;
}

/** Takes the database from `version` to the next, in one transaction. */
export function migrateFrom(sql: Sql, version: number): Promise<void> {
  return inTransaction(sql, () =>
    sql.script(`${SCHEMA_STEPS[version]}; PRAGMA user_version = ${version + 1}`),
  );
}
