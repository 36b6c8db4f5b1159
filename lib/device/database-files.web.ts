/** The browser's SQLite has no write-ahead log. One tab owns the files, so it keeps its lock and its journal. */
export const JOURNAL_SETTINGS = `
  PRAGMA locking_mode = EXCLUSIVE;
  PRAGMA journal_size_limit = 8388608`;

/** A reload holds the lock for a moment too, and should show no message. */
const OTHER_TAB_AFTER_MS = 700;

// expo-sqlite keeps its files in a pool that it opens once: if a closing page still holds one, it never recovers.
// Only a worker can try them. The pool never grows by itself, and a replacement needs more than its six.
const PREPARE_POOL = `
  const POOL_FILES = 8, SPARE_FILES = 5, EMPTY_SIZE = 4096;
  async function sizeWhenFree(file) {
    for (;;) {
      try {
        const access = await file.createSyncAccessHandle();
        const size = access.getSize();
        access.close();
        return size;
      } catch (failure) {
        if (failure.name !== "NoModificationAllowedError") throw failure;
        await new Promise((resolve) => setTimeout(resolve, 25));
      }
    }
  }
  async function addSpare(pool, name) {
    const access = await (await pool.getFileHandle(name, { create: true })).createSyncAccessHandle();
    try {
      return access.write(new Uint8Array(EMPTY_SIZE)) === EMPTY_SIZE;
    } finally {
      access.close();
    }
  }
  async function prepare() {
    const root = await navigator.storage.getDirectory();
    const pool = await root.getDirectoryHandle("expo-sqlite", { create: true });
    const sizes = [];
    for await (const file of pool.values()) sizes.push(sizeWhenFree(file));
    const used = (await Promise.all(sizes)).filter((size) => size > EMPTY_SIZE).length;
    for (let count = sizes.length; count < Math.max(POOL_FILES, used + SPARE_FILES); count += 1) {
      const name = crypto.randomUUID();
      // A full disk must not keep the ledger from opening, nor leave a file that the pool cannot set up.
      if (!(await addSpare(pool, name).catch(() => false))) return pool.removeEntry(name).catch(() => {});
    }
  }
  prepare().then(() => postMessage(null), (failure) => postMessage(String(failure)));`;

function preparePool(): Promise<void> {
  const worker = new Worker(URL.createObjectURL(new Blob([PREPARE_POOL], { type: "text/javascript" })));
  return new Promise<void>((resolve, reject) => {
    worker.onmessage = ({ data }: MessageEvent<string | null>) =>
      data ? reject(new Error(data)) : resolve();
    worker.onerror = ({ message }) => reject(new Error(message));
  }).finally(() => worker.terminate());
}

/** Resolves when this tab has the lock, which it keeps until it closes. */
function takeLock(): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks.request("ledger", () => new Promise(() => resolve())).catch(reject);
  });
}

let lock: Promise<void> | undefined;
let claim: Promise<void> | undefined;

/** Waits until no other tab has the database files. */
export async function claimDatabaseFiles(onOtherTab?: () => void): Promise<void> {
  lock ??= takeLock();
  claim ??= lock.then(() => {
    // Without this, a browser that is short of space may clear the ledger.
    void navigator.storage.persist();
    return preparePool().catch((failure: unknown) => {
      claim = undefined;
      throw failure;
    });
  });
  const slow = setTimeout(() => onOtherTab?.(), OTHER_TAB_AFTER_MS);
  await Promise.all([claim, lock.finally(() => clearTimeout(slow))]);
}
