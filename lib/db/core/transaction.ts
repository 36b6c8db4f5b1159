import { JOURNAL_SETTINGS } from "@/lib/device/database-files";
import type { SqlWriter } from "./sql";

/** From here on, a commit returns only once the disk has it. docs/storage.md says why. */
export function makeDurable(sql: SqlWriter): Promise<void> {
  return sql.script(`${JOURNAL_SETTINGS}; PRAGMA synchronous = FULL`);
}

export async function inTransaction<Result>(
  sql: SqlWriter,
  job: (sql: SqlWriter) => Promise<Result>,
): Promise<Result> {
  await sql.script("BEGIN IMMEDIATE");
  try {
    const result = await job(sql);
    await sql.script("COMMIT");
    return result;
  } catch (failure) {
    // After some errors, such as a full disk, SQLite has already rolled back. If it cannot, the connection is reopened.
    await sql.script("ROLLBACK").catch(() => undefined);
    throw failure;
  }
}
