import {
  defaultDatabaseDirectory,
  deleteDatabaseAsync,
  openDatabaseAsync,
  type SQLiteExecuteAsyncResult,
  type SQLiteStatement,
} from "expo-sqlite";
import { LOCK_SETTINGS } from "@/lib/device/database-files";
import { explainFailure } from "./failures";
import type { SqlParams, SqlWriter } from "./sql";

const MAX_PREPARED_STATEMENTS = 200;

export interface Database extends SqlWriter {
  copyTo(fileName: string): Promise<unknown>;
  /** Whether any statement has failed. After that, nothing is known of the connection's state. */
  hasFailed(): boolean;
  /** Never fails, and may be called twice. */
  close(): Promise<void>;
}

async function connect(fileName: string): Promise<Database> {
  // Without useNewConnection, Android closes the shared handle when any wrapper of it is collected.
  const database = await openDatabaseAsync(fileName, { useNewConnection: true }).catch(explainFailure);
  const prepared = new Map<string, SQLiteStatement>();
  let closing: Promise<void> | undefined;
  let failed = false;

  function fail(failure: unknown): never {
    failed = true;
    return explainFailure(failure);
  }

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
      return fail(failure);
    }
  }

  async function close(): Promise<void> {
    for (const source of [...prepared.keys()]) await discard(source);
    await database.closeAsync().catch(() => undefined);
  }

  const run: SqlWriter["run"] = (source, params = []) => execute(source, params, (result) => result.changes);
  return {
    all: <Row>(source: string, params: SqlParams = []) =>
      execute<Row, Row[]>(source, params, (result) => result.getAllAsync()),
    run,
    script: (source) => database.execAsync(source).catch(fail),
    copyTo: (name) => run("VACUUM INTO ?", [`${defaultDatabaseDirectory}/${name}`]),
    hasFailed: () => failed,
    close: () => (closing ??= close()),
  };
}

/** Closes the file again if it cannot be set up. */
export async function openSqlite(
  fileName: string,
  setUp?: (database: Database) => Promise<void>,
): Promise<Database> {
  const database = await connect(fileName);
  try {
    await database.script(LOCK_SETTINGS);
    await setUp?.(database);
    return database;
  } catch (failure) {
    await database.close();
    throw failure;
  }
}

export interface KeptOpen {
  get(): Promise<Database>;
  close(): Promise<void>;
}

/** A connection that is opened when first wanted, and again after any failure. Its users must take turns. */
export function keptOpen(open: () => Promise<Database>): KeptOpen {
  let database: Database | undefined;
  async function close(): Promise<void> {
    await database?.close();
    database = undefined;
  }
  async function get(): Promise<Database> {
    if (database?.hasFailed()) await close();
    return (database ??= await open());
  }
  return { get, close };
}

/** expo-sqlite deletes only the file named, and throws if there is none. */
export async function deleteSqlite(fileName: string): Promise<void> {
  for (const suffix of ["", "-journal", "-wal", "-shm"]) {
    await deleteDatabaseAsync(fileName + suffix).catch(() => undefined);
  }
}
