import type { DatabaseFile } from "./file-types";

/** One tab owns the files, so it keeps its lock and its journal. */
export const LOCK_SETTINGS = "PRAGMA locking_mode = EXCLUSIVE";

/** The browser's SQLite has no write-ahead log. */
export const JOURNAL_SETTINGS = "PRAGMA journal_size_limit = 8388608";

/** Each file of expo-sqlite's pool starts with a header of this size, and that with the path that SQLite gave it. */
const POOL_HEADER_BYTES = 4096;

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

export async function listDatabaseFiles(): Promise<DatabaseFile[]> {
  const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle("expo-sqlite");
  const files: DatabaseFile[] = [];
  for await (const handle of pool.values()) {
    if (handle.kind !== "file") continue;
    const file = await handle.getFile();
    if (file.size <= POOL_HEADER_BYTES) continue;
    const [name = ""] = (await file.slice(1, POOL_HEADER_BYTES).text()).split("\0", 1);
    files.push({ name, bytes: file.size - POOL_HEADER_BYTES });
  }
  return files;
}
