import { openDatabaseAsync, type SQLiteExecuteAsyncResult, type SQLiteStatement } from "expo-sqlite";
import type { Sql, SqlParams } from "./sql";

const MAX_PREPARED_STATEMENTS = 200;

export async function openSqlite(fileName: string): Promise<Sql> {
  // Without useNewConnection, Android closes the shared handle when any wrapper of it is collected.
  const database = await openDatabaseAsync(fileName, { useNewConnection: true });
  const prepared = new Map<string, SQLiteStatement>();

  async function discard(source: string): Promise<void> {
    const statement = prepared.get(source);
    prepared.delete(source);
    // Finalizing only repeats the statement's last error.
    await statement?.finalizeAsync().catch(() => undefined);
  }

  async function execute<Row, Result>(
    source: string,
    params: SqlParams,
    collect: (result: SQLiteExecuteAsyncResult<Row>) => Result | Promise<Result>,
  ): Promise<Result> {
    const [oldest] = prepared.keys();
    if (oldest && prepared.size > MAX_PREPARED_STATEMENTS) await discard(oldest);
    const statement = prepared.get(source) ?? (await database.prepareAsync(source));
    prepared.set(source, statement);
    try {
      return await collect(await statement.executeAsync<Row>(params));
    } catch (failure) {
      await discard(source);
      throw failure;
    }
  }

  return {
    all: <Row>(source: string, params: SqlParams = []) =>
      execute<Row, Row[]>(source, params, (result) => result.getAllAsync()),
    run: (source, params = []) => execute(source, params, (result) => result.changes),
    script: (source) => database.execAsync(source),
  };
}
