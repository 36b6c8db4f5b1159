import {
  defaultDatabaseDirectory,
  deleteDatabaseAsync,
  openDatabaseAsync,
  type SQLiteExecuteAsyncResult,
  type SQLiteStatement,
} from "expo-sqlite";
import { explainFailure } from "./failures";
import type { Sql, SqlParams } from "./sql";

const MAX_PREPARED_STATEMENTS = 200;

export interface Database extends Sql {
  copyTo(fileName: string): Promise<unknown>;
  /** Never fails, and may be called twice. */
  close(): Promise<void>;
}

export async function openSqlite(fileName: string): Promise<Database> {
  // Without useNewConnection, Android closes the shared handle when any wrapper of it is collected.
  const database = await openDatabaseAsync(fileName, { useNewConnection: true }).catch(explainFailure);
  const prepared = new Map<string, SQLiteStatement>();
  let closing: Promise<void> | undefined;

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
    try {
      const statement = prepared.get(source) ?? (await database.prepareAsync(source));
      prepared.set(source, statement);
      return await collect(await statement.executeAsync<Row>(params));
    } catch (failure) {
      await discard(source);
      return explainFailure(failure);
    }
  }

  async function close(): Promise<void> {
    for (const source of [...prepared.keys()]) await discard(source);
    await database.closeAsync().catch(() => undefined);
  }

  const run: Sql["run"] = (source, params = []) => execute(source, params, (result) => result.changes);
  return {
    all: <Row>(source: string, params: SqlParams = []) =>
      execute<Row, Row[]>(source, params, (result) => result.getAllAsync()),
    run,
    script: (source) => database.execAsync(source).catch(explainFailure),
    copyTo: (name) => run("VACUUM INTO ?", [`${defaultDatabaseDirectory}/${name}`]),
    close: () => (closing ??= close()),
  };
}

/** expo-sqlite deletes only the file named, and throws if there is none. */
export async function deleteSqlite(fileName: string): Promise<void> {
  for (const suffix of ["", "-journal", "-wal", "-shm"]) {
    await deleteDatabaseAsync(fileName + suffix).catch(() => undefined);
  }
}
