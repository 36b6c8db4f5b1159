/** The browser's SQLite has no write-ahead log. One tab owns the files, so it keeps its lock and its journal. */
export const JOURNAL_SETTINGS = `
  PRAGMA locking_mode = EXCLUSIVE;
  PRAGMA journal_size_limit = 8388608`;

/** A reload holds the lock for a moment too, and should show no message. */
const OTHER_TAB_AFTER_MS = 700;
const WORKER_START_MS = 20;

/** Begun by public/index.html, before this code has arrived. */
declare const databaseFiles: Record<"locked" | "prepared", Promise<void>>;

/** Waits until no other tab has the database files. */
export async function claimDatabaseFiles(onOtherTab?: () => void): Promise<void> {
  const slow = setTimeout(() => onOtherTab?.(), OTHER_TAB_AFTER_MS);
  await databaseFiles.locked.finally(() => clearTimeout(slow));
  await databaseFiles.prepared;
}

/** Without this, a browser that is short of space may clear the ledger. */
export function askToKeepFiles(): void {
  void navigator.storage.persist();
}

/** A worker can start only while the page is idle. Once started, it loads SQLite while `job` keeps the page busy. */
export function afterDatabaseStarts(job: () => void): void {
  setTimeout(job, WORKER_START_MS);
}
