import { AccessHandlePoolVFS as StockPool } from "expo-sqlite-pool";

// metro.config.js gives expo-sqlite's worker this in place of its own file pool. That one lets the browser's
// exceptions fly through SQLite, which then never ends its statement, and it has room for only six files.

const SQLITE_IOERR = 10;
const SQLITE_FULL = 13;
/** A replacement opens a ledger, its safety copy and their journals before the pool can grow again. */
const SPARE_FILES = 6;

function asResultCode(operation: () => number): number {
  try {
    return operation();
  } catch (failure) {
    return failure instanceof DOMException && failure.name === "QuotaExceededError"
      ? SQLITE_FULL
      : SQLITE_IOERR;
  }
}

export class AccessHandlePoolVFS extends StockPool {
  private growing: Promise<unknown> = Promise.resolve();
  /** Files that the pool counts, though a full disk kept them from being set up. */
  private unusable = 0;

  static async create(name: string, module: unknown): Promise<AccessHandlePoolVFS> {
    const pool = new AccessHandlePoolVFS(name, module);
    for (const method of [
      "jRead",
      "jWrite",
      "jTruncate",
      "jSync",
      "jFileSize",
      "jClose",
      "jDelete",
    ] as const) {
      const stock = pool[method].bind(pool);
      pool[method] = (...values) => asResultCode(() => stock(...values));
    }
    await pool.isReady();
    await pool.addSpares();
    return pool;
  }

  jOpen(...values: unknown[]): number {
    this.growing = this.growing.then(() => this.addSpares());
    return super.jOpen(...values);
  }

  /** Chromium also tells of a full disk by a write that falls short. */
  jWrite(...values: unknown[]): number {
    const result = super.jWrite(...values);
    return result === SQLITE_IOERR ? SQLITE_FULL : result;
  }

  /** A full disk must not keep the ledger shut, so a failure only waits for the next try. */
  private async addSpares(): Promise<void> {
    while (this.getCapacity() - this.unusable - this.getSize() < SPARE_FILES) {
      const before = this.getCapacity();
      try {
        await this.addCapacity(1);
      } catch {
        this.unusable += this.getCapacity() - before;
        return;
      }
    }
  }
}
