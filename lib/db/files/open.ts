import { Refusal } from "@/lib/ledger/refusal";
import { openSqlite, type Database } from "../core/driver";
import { ROUTINES } from "../core/routines";
import { makeDurable } from "../core/transaction";
import { migrateFrom, SCHEMA_STEPS, schemaVersion } from "../migrations";
import { assignRoles, reserveScratch, sweepScratch } from "./catalogue";

async function keepSafetyCopy(database: Database): Promise<void> {
  const name = await reserveScratch();
  try {
    await database.copyTo(name);
    await assignRoles([name, "beforeUpdate"]);
  } finally {
    await sweepScratch(name);
  }
}

/** Opens a ledger's file and brings it up to date. One that is damaged or too new is left as it was found. */
export async function openLedger(name: string, expected: "new" | "existing"): Promise<Database> {
  const database = await openSqlite(name);
  try {
    const found = await schemaVersion(database);
    if (found > SCHEMA_STEPS.length) throw new Refusal("common.updateApp");
    // SQLite takes a file that is gone, or cut to nothing, for a new one.
    if (found <= 0 && expected === "existing") throw new Refusal("storage.failure.damaged");
    await database.script(`
      PRAGMA page_size = 8192;
      PRAGMA cache_size = -32768;
      PRAGMA temp_store = MEMORY;
      PRAGMA foreign_keys = ON`);
    await makeDurable(database);
    for (let version = found; version < SCHEMA_STEPS.length; version += 1) {
      if (found > 0) await keepSafetyCopy(database);
      await migrateFrom(database, version);
    }
    await database.script(ROUTINES.map(({ definition }) => definition).join(""));
    return database;
  } catch (failure) {
    await database.close();
    throw failure;
  }
}
