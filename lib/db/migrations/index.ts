import { upgrades } from "../core/events";
import { onlyRow, type Sql, type SqlWriter } from "../core/sql";
import { inTransaction } from "../core/transaction";
import { VERSION_1 } from "./v1";
import { VERSION_2 } from "./v2";

/** Statements, or a function for what SQL alone cannot work out. */
export type SchemaStep = string | ((sql: SqlWriter) => Promise<void>);

/** A released migration is never edited: a change to the schema is a new one at the end. */
export const SCHEMA_STEPS: (SchemaStep | SchemaStep[])[] = [VERSION_1, VERSION_2];

export async function schemaVersion(sql: Sql): Promise<number> {
  return (await onlyRow<{ user_version: number }>(sql, "PRAGMA user_version")).user_version;
}

export async function countBrokenLinks(sql: Sql): Promise<number> {
  return (await onlyRow<{ count: number }>(sql, "SELECT count(*) AS count FROM pragma_foreign_key_check"))
    .count;
}

/**
 * Takes the database from `version` to the newest, in one transaction. Foreign keys are off, and stay off, so that a
 * step can rebuild a table without its children being deleted. No step may leave a link broken.
 */
export async function migrateFrom(sql: SqlWriter, version: number): Promise<void> {
  await sql.script("PRAGMA foreign_keys = OFF");
  await inTransaction(sql, async () => {
    const brokenBefore = await countBrokenLinks(sql);
    const steps = SCHEMA_STEPS.slice(version).flat();
    for (const [done, step] of steps.entries()) {
      if (version > 0) upgrades.tell(done / steps.length);
      await (typeof step === "string" ? sql.script(step) : step(sql));
    }
    if ((await countBrokenLinks(sql)) > brokenBefore)
      throw new Error("A migration broke a link between tables.");
    await sql.script(`PRAGMA user_version = ${SCHEMA_STEPS.length}`);
  });
}
