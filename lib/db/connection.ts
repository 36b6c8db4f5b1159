import { openSqlite } from "./driver";
import { migrate } from "./migrations";
import { bumpRevision } from "./revision";
import type { Sql } from "./sql";
import { inTransaction } from "./transaction";

type Job<Result> = (sql: Sql) => Promise<Result>;
type CommitListener = (commit: { dirty: boolean }) => void;

let connection: Sql | undefined;
let queue: Promise<unknown> = Promise.resolve();
const listeners = new Set<CommitListener>();

async function connect(): Promise<Sql> {
  const sql = await openSqlite("ledger.db");
  await sql.script(`
    PRAGMA page_size = 8192;
    PRAGMA foreign_keys = ON;
    PRAGMA synchronous = FULL;
    PRAGMA cache_size = -32768;
  `);
  await migrate(sql);
  return sql;
}

/** Runs a job alone on the one connection. A job must not wait for another, or both wait for ever. */
export function read<Result>(job: Job<Result>): Promise<Result> {
  const result = queue.then(async () => job((connection ??= await connect())));
  queue = result.catch(() => undefined);
  return result;
}

async function commit<Result>(job: Job<Result>, dirty: boolean): Promise<Result> {
  const result = await read((sql) =>
    inTransaction(sql, async () => {
      if (dirty) await bumpRevision(sql);
      return job(sql);
    }),
  );
  listeners.forEach((listener) => listener({ dirty }));
  return result;
}

/** Changes the owner's data in one transaction, marks it for backup and refreshes the screens. */
export function write<Result>(job: Job<Result>): Promise<Result> {
  return commit(job, true);
}

/** Like `write`, for what belongs to this phone alone and is in no backup. */
export function writeLocal<Result>(job: Job<Result>): Promise<Result> {
  return commit(job, false);
}

export function onCommit(listener: CommitListener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Resolves once every job queued so far has ended. */
export async function queueDrained(): Promise<void> {
  await queue;
}
