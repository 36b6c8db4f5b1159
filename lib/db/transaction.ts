import type { Sql } from "./sql";

export async function inTransaction<Result>(sql: Sql, job: (sql: Sql) => Promise<Result>): Promise<Result> {
  await sql.script("BEGIN IMMEDIATE");
  try {
    const result = await job(sql);
    await sql.script("COMMIT");
    return result;
  } catch (failure) {
    // After some errors, such as a full disk, SQLite has already rolled back.
    await sql.script("ROLLBACK").catch(() => undefined);
    throw failure;
  }
}
