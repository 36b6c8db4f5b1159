import { Directory, Paths } from "expo-file-system";
import type { DatabaseFile } from "./file-types";

export const LOCK_SETTINGS = "PRAGMA busy_timeout = 5000";

/** A commit is one append to the write-ahead log. iOS flushes the drive's own cache only with fullfsync. */
export const JOURNAL_SETTINGS = `
  PRAGMA fullfsync = ON;
  PRAGMA journal_mode = WAL;
  PRAGMA journal_size_limit = 8388608`;

/** On a phone the files are the app's alone, so there is nothing to wait for. */
export async function claimDatabaseFiles(_onOtherTab?: () => void): Promise<void> {}

/** A phone never clears an app's documents. */
export function askToKeepFiles(): void {}

export function afterDatabaseStarts(job: () => void): void {
  job();
}

/** expo-sqlite keeps its files in this folder on both platforms. */
export async function listDatabaseFiles(): Promise<DatabaseFile[]> {
  return new Directory(Paths.document, "SQLite").list().map(({ name, size }) => ({ name, bytes: size ?? 0 }));
}
