import { claimDatabaseFiles } from "@/lib/device/database-files";
import { newId } from "@/lib/device/ids";
import type { Instant } from "@/lib/ledger/types";
import { deleteSqlite, keptOpen, openSqlite } from "../core/driver";
import { createQueue } from "../core/queue";
import type { SqlWriter } from "../core/sql";
import { inTransaction, makeDurable } from "../core/transaction";

// Each ledger is a file of its own, and this small database says which is which. So one commit here
// replaces a ledger of any size, and no file is ever renamed or written over.

/** Why a ledger that is not in use is kept. Only the owner deletes one. "unseen" is "found", not yet shown to them. */
export type KeptRole = "previous" | "beforeUpdate" | "aside" | "replacedBackup" | "found" | "unseen";

export type FileRole = KeptRole | "live" | "scratch";

export interface LedgerFile {
  name: string;
  role: FileRole;
  /** When it took this role. */
  since: Instant;
  damaged: 0 | 1;
}

export type KeptFile = LedgerFile & { role: KeptRole };

const CATALOGUE_FILE = "catalogue.db";

const scratchInUse = new Set<string>();
const enqueue = createQueue();
const catalogue = keptOpen(async () => {
  await claimDatabaseFiles();
  return openSqlite(CATALOGUE_FILE, async (database) => {
    await makeDurable(database);
    await database.script(`CREATE TABLE IF NOT EXISTS files (
      name TEXT PRIMARY KEY, role TEXT NOT NULL, since INTEGER NOT NULL, damaged INTEGER NOT NULL DEFAULT 0
    ) STRICT, WITHOUT ROWID`);
  });
});

function change(job: (sql: SqlWriter) => Promise<unknown>): Promise<void> {
  return enqueue(async () => void (await inTransaction(await catalogue.get(), job)));
}

export function listFiles(): Promise<LedgerFile[]> {
  return enqueue(async () => (await catalogue.get()).all("SELECT * FROM files ORDER BY since DESC"));
}

export async function liveFile(): Promise<LedgerFile | undefined> {
  return (await listFiles()).find(({ role }) => role === "live");
}

export async function keptFiles(): Promise<KeptFile[]> {
  return (await listFiles()).filter(
    (file): file is KeptFile => file.role !== "live" && file.role !== "scratch",
  );
}

/** In order, and in one transaction. */
export function assignRoles(...changes: [name: string, role: FileRole][]): Promise<void> {
  return change(async (sql) => {
    for (const [name, role] of changes) {
      await sql.run(
        `INSERT INTO files (name, role, since) VALUES (?, ?, ?)
         ON CONFLICT DO UPDATE SET role = excluded.role, since = excluded.since`,
        [name, role, Date.now()],
      );
    }
  });
}

export function markLiveFile(damaged: boolean): Promise<void> {
  return change((sql) =>
    sql.run("UPDATE files SET damaged = ?1 WHERE role = 'live' AND damaged <> ?1", [Number(damaged)]),
  );
}

/** A name for a new file. It is listed before it exists, so that a crash leaves nothing unaccounted for. */
export async function reserveScratch(name = `ledger-${newId()}.db`): Promise<string> {
  scratchInUse.add(name);
  await assignRoles([name, "scratch"]);
  return name;
}

/** Deletes the scratch files that nothing is filling. What it cannot delete now waits for the next start. */
export async function sweepScratch(finished?: string): Promise<void> {
  if (finished) scratchInUse.delete(finished);
  try {
    for (const { name, role } of await listFiles()) {
      if (role !== "scratch" || scratchInUse.has(name)) continue;
      await deleteSqlite(name);
      await change((sql) => sql.run("DELETE FROM files WHERE name = ?", [name]));
    }
  } catch {
    // Only space is lost.
  }
}

/** For a catalogue that is itself damaged. The ledgers' files stay as they are. */
export function restartCatalogue(): Promise<void> {
  return enqueue(() => catalogue.close().then(() => deleteSqlite(CATALOGUE_FILE)));
}
