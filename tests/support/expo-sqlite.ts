import { readdirSync, rmSync, statSync } from "node:fs";
import { Database } from "node-sqlite3-wasm";

// The part of expo-sqlite that lib/db/driver.ts calls, on real SQLite. Its files are in memory,
// or on disk when LEDGER_DIRECTORY is set as this module loads.

export const defaultDatabaseDirectory = process.env.LEDGER_DIRECTORY;

/** `beforeStatement` sees every statement, and may throw in its place. */
export const probe = { beforeStatement: undefined };

const inMemory = new Map();
const onDisk = new Set();

function openOnDisk(name) {
  const database = new Database(`${defaultDatabaseDirectory}/${name}`);
  // It has no shared memory, so its write-ahead log needs the exclusive mode.
  database.exec("PRAGMA locking_mode = EXCLUSIVE");
  onDisk.add(database);
  return database;
}

function openInMemory(name) {
  if (!inMemory.has(name)) inMemory.set(name, new Database());
  return inMemory.get(name);
}

export async function openDatabaseAsync(name) {
  const database = defaultDatabaseDirectory ? openOnDisk(name) : openInMemory(name);
  return {
    execAsync: async (source) => {
      probe.beforeStatement?.(source, name);
      database.exec(source);
    },
    prepareAsync: async (source) => {
      const statement = database.prepare(source);
      return {
        executeAsync: async (params) => {
          probe.beforeStatement?.(source, name);
          const rows = statement.all(params);
          return { changes: database.get("SELECT changes() AS count").count, getAllAsync: async () => rows };
        },
        finalizeAsync: async () => statement.finalize(),
      };
    },
    closeAsync: async () => {
      if (onDisk.delete(database)) database.close();
      else if (database.isOpen && database.inTransaction) database.exec("ROLLBACK");
    },
  };
}

export async function deleteDatabaseAsync(name) {
  if (defaultDatabaseDirectory) return rmSync(`${defaultDatabaseDirectory}/${name}`);
  inMemory.get(name)?.close();
  inMemory.delete(name);
}

/** What expo-file-system finds in the databases' folder. */
export function databaseFolder() {
  if (!defaultDatabaseDirectory) {
    const size = "SELECT page_count * page_size AS size FROM pragma_page_count, pragma_page_size";
    return [...inMemory].map(([name, database]) => ({ name, ...database.get(size) }));
  }
  return readdirSync(defaultDatabaseDirectory).map((name) => ({
    name,
    size: statSync(`${defaultDatabaseDirectory}/${name}`).size,
  }));
}
