import { markLiveFile } from "../files/catalogue";
import { openLiveLedger } from "../files/live";
import { keptOpen, type Database, type KeptOpen } from "./driver";
import { damage } from "./events";
import { isDamage } from "./failures";
import { createQueue } from "./queue";
import type { Sql } from "./sql";

const ledger = keptOpen(() => openLiveLedger());
const enqueue = createQueue();

/** For work that spans many jobs and needs the same ledger throughout: a snapshot, a check, a replacement. */
export const holdingLedger = createQueue();

/** Runs a job alone on the one connection. A job must not wait for another, or both wait for ever. */
export function withConnection<Result>(job: (database: Database) => Promise<Result>): Promise<Result> {
  return enqueue(async () => {
    const database = await ledger.get();
    try {
      return await job(database);
    } catch (failure) {
      if (isDamage(failure)) {
        await markLiveFile(true).catch(() => undefined);
        damage.tell(failure);
      }
      throw failure;
    }
  });
}

/** A job that only reads. Every change goes through `apply`. */
export const read: <Result>(job: (sql: Sql) => Promise<Result>) => Promise<Result> = withConnection;

/** A job that may make another file the ledger. However it ends, the next job asks the catalogue which that is. */
export function changingLedger(job: (ledger: KeptOpen) => Promise<void>): Promise<void> {
  return enqueue(() => job(ledger).finally(ledger.close));
}

/** Starts opening before anything is drawn. If that fails, the first real job tries again and says why. */
export function openEarly(): void {
  read(async () => undefined).catch(() => undefined);
}

/** Resolves once every job queued so far has ended. */
export function queueDrained(): Promise<void> {
  return enqueue(async () => undefined);
}
