import { claimDatabaseFiles } from "@/lib/device/database-files";
import { newId } from "@/lib/device/ids";
import { Refusal } from "@/lib/ledger/refusal";
import type { Instant } from "@/lib/ledger/types";
import { deleteSqlite, openSqlite, type Database } from "../core/driver";
import { inTransaction, makeDurable } from "../core/transaction";

// Each ledger is a file of its own, and this small database says which is which. So one commit here
// replaces a ledger of any size, and no file is ever renamed or written over. Call these from the queue.

export type FileRole = "live" | "previous" | "beforeUpdate" | "aside" | "scratch";

export interface LedgerFile {
  name: string;
  role: FileRole;
  /** When it took this role. */
  since: Instant;
  damaged: 0 | 1;
}

const CATALOGUE_FILE = "catalogue.db";
const ROLES_OF_ONE_FILE: FileRole[] = ["live", "previous", "beforeUpdate"];

let opened: Database | undefined;
const scratchInUse = new Set<string>();

async function catalogue(): Promise<Database> {
  if (opened) return opened;
  await claimDatabaseFiles();
  const database = await openSqlite(CATALOGUE_FILE);
  try {
    await makeDurable(database);
    await database.script(`CREATE TABLE IF NOT EXISTS files (
      name TEXT PRIMARY KEY, role TEXT NOT NULL, since INTEGER NOT NULL, damaged INTEGER NOT NULL DEFAULT 0
    ) STRICT, WITHOUT ROWID`);
  } catch (failure) {
    await database.close();
    throw failure;
  }
  return (opened = database);
}

export async function listFiles(): Promise<LedgerFile[]> {
  return (await catalogue()).all<LedgerFile>(
    "SELECT name, role, since, damaged FROM files ORDER BY since DESC",
  );
}

export async function liveFile(): Promise<LedgerFile | undefined> {
  return (await listFiles()).find(({ role }) => role === "live");
}

/** In order, and in one transaction. A file whose role another takes becomes scratch. */
export async function assignRoles(...changes: [name: string, role: FileRole][]): Promise<void> {
  await inTransaction(await catalogue(), async (sql) => {
    for (const [name, role] of changes) {
      if (ROLES_OF_ONE_FILE.includes(role)) {
        await sql.run("UPDATE files SET role = 'scratch' WHERE role = ?", [role]);
      }
      await sql.run(
        `INSERT INTO files (name, role, since) VALUES (?, ?, ?)
         ON CONFLICT DO UPDATE SET role = excluded.role, since = excluded.since`,
        [name, role, Date.now()],
      );
    }
  });
}

export async function markLiveFile(damaged: boolean): Promise<void> {
  await (await catalogue()).run("UPDATE files SET damaged = ? WHERE role = 'live'", [Number(damaged)]);
}

/** A name for a new file. It is listed before it exists, so that a crash leaves nothing unaccounted for. */
export async function reserveScratch(): Promise<string> {
  const name = `ledger-${newId()}.db`;
  await assignRoles([name, "scratch"]);
  scratchInUse.add(name);
  return name;
}

/** Keeps a listed file from the sweep while it is opened: its own safety copy may take its role meanwhile. */
export async function claimFile(name: string): Promise<void> {
  const file = (await listFiles()).find((listed) => listed.name === name);
  if (!file || file.role === "live") throw new Refusal("rules.purged");
  scratchInUse.add(name);
}

/** Deletes the scratch files that nothing is filling. What it cannot delete now waits for the next start. */
export async function sweepScratch(finished?: string): Promise<void> {
  if (finished) scratchInUse.delete(finished);
  try {
    for (const { name, role } of await listFiles()) {
      if (role !== "scratch" || scratchInUse.has(name)) continue;
      await deleteSqlite(name);
      await (await catalogue()).run("DELETE FROM files WHERE name = ?", [name]);
    }
  } catch {
    // Only space is lost.
  }
}

/** For a catalogue that is itself damaged. The ledgers' files stay as they are. */
export async function restartCatalogue(): Promise<void> {
  await opened?.close();
  opened = undefined;
  await deleteSqlite(CATALOGUE_FILE);
}
