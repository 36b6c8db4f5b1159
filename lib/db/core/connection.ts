import {
  assignRoles,
  claimFile,
  listFiles,
  liveFile,
  markLiveFile,
  reserveScratch,
  restartCatalogue,
  sweepScratch,
  type FileRole,
} from "../files/catalogue";
import { openLedger } from "../files/open";
import type { Database } from "./driver";
import { isDamage } from "./failures";
import { createQueue } from "./queue";
import { BUMP_REVISION } from "./revision";
import type { Sql, Statement } from "./sql";
import { inTransaction } from "./transaction";

export type Job<Result> = (sql: Sql) => Promise<Result>;
type CommitListener = (commit: { dirty: boolean }) => void;

const FIRST_FILE = "ledger.db";

let connection: Database | undefined;
const enqueue = createQueue();
const commitListeners = new Set<CommitListener>();
const damageListeners = new Set<(failure: unknown) => void>();

/** For work that spans many jobs and needs the same ledger throughout: a snapshot, a check, a replacement. */
export const holdingLedger = createQueue();

async function connect(): Promise<Database> {
  const files = await listFiles();
  if (files.some(({ role }) => role === "scratch")) await sweepScratch();
  const live = files.find(({ role }) => role === "live");
  if (live) return openLedger(live.name, "existing");
  await (await openLedger(FIRST_FILE, "new")).close();
  await assignRoles([FIRST_FILE, "live"]);
  return openLedger(FIRST_FILE, "existing");
}

/** Runs a job alone on the one connection. A job must not wait for another, or both wait for ever. */
export function read<Result>(job: Job<Result>): Promise<Result> {
  return enqueue(async () => {
    const sql = (connection ??= await connect());
    try {
      return await job(sql);
    } catch (failure) {
      if (isDamage(failure)) {
        await markLiveFile(true).catch(() => undefined);
        damageListeners.forEach((listener) => listener(failure));
      }
      throw failure;
    }
  });
}

/** Starts opening before anything is drawn. If that fails, the first real job tries again and says why. */
export function openEarly(): void {
  read(async () => undefined).catch(() => undefined);
}

async function commit<Result>(job: Job<Result>, dirty: boolean): Promise<Result> {
  const result = await read(job);
  commitListeners.forEach((listener) => listener({ dirty }));
  return result;
}

/** Changes the owner's data in one transaction, marks it for backup and refreshes the screens. */
export function write<Result>(job: Job<Result>): Promise<Result> {
  return commit((sql) => inTransaction(sql, () => sql.run(BUMP_REVISION).then(() => job(sql))), true);
}

/** Like `write`, in a single call to SQLite. The statement is its own transaction, and must raise the revision. */
export async function writeAtOnce(statement: Statement): Promise<void> {
  await commit((sql) => sql.run(...statement), true);
}

/** Like `write`, for what belongs to this phone alone and is in no backup. */
export function writeLocal<Result>(job: Job<Result>): Promise<Result> {
  return commit((sql) => inTransaction(sql, job), false);
}

/** Runs a write and takes it back, so that the real one finds itself prepared and its pages in memory. */
export function rehearse(statement: Statement): void {
  const takenBack = new Error("Only a rehearsal");
  read((sql) => inTransaction(sql, () => sql.run(...statement).then(() => Promise.reject(takenBack)))).catch(
    () => undefined,
  );
}

/**
 * Makes another file the ledger. `prepare` runs in a transaction on that file, and names the role that
 * the present one takes. Until the catalogue commits, nothing has changed.
 */
export async function switchLedger(
  name: string,
  prepare: (incoming: Sql, outgoing: Sql) => Promise<FileRole>,
): Promise<void> {
  async function change(): Promise<void> {
    const outgoing = (connection ??= await connect());
    await claimFile(name);
    const incoming = await openLedger(name, "existing");
    try {
      const role = await inTransaction(incoming, () => prepare(incoming, outgoing));
      const live = await liveFile();
      await assignRoles([live?.name ?? FIRST_FILE, live?.damaged ? "aside" : role], [name, "live"]);
    } catch (failure) {
      await incoming.close();
      throw failure;
    }
    connection = incoming;
    await outgoing.close();
    await sweepScratch(name);
  }
  await holdingLedger(() => enqueue(change));
  commitListeners.forEach((listener) => listener({ dirty: true }));
}

/** Keeps a ledger that cannot be used, untouched, and starts an empty one. */
export function setLedgerAside(): Promise<void> {
  return enqueue(async () => {
    const live = await liveFile().catch(async (failure: unknown) => {
      if (!isDamage(failure)) throw failure;
      await restartCatalogue();
    });
    const name = await reserveScratch();
    try {
      await (await openLedger(name, "new")).close();
      await assignRoles([live?.name ?? FIRST_FILE, "aside"], [name, "live"]);
      await connection?.close();
      connection = undefined;
    } finally {
      await sweepScratch(name);
    }
  });
}

export function onCommit(listener: CommitListener): () => void {
  commitListeners.add(listener);
  return () => commitListeners.delete(listener);
}

/** Told when a ledger that opened turns out to be damaged further in. */
export function onDamage(listener: (failure: unknown) => void): () => void {
  damageListeners.add(listener);
  return () => damageListeners.delete(listener);
}

/** Resolves once every job queued so far has ended. */
export function queueDrained(): Promise<void> {
  return enqueue(async () => undefined);
}
