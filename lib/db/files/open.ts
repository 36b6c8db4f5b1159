import { sha256 } from "@/lib/device/digest";
import { Refusal } from "@/lib/ledger/refusal";
import { openSqlite, type Database } from "../core/driver";
import { upgrades } from "../core/events";
import { makeDurable } from "../core/transaction";
import { migrateFrom, SCHEMA_STEPS, schemaVersion } from "../migrations";
import { assignRoles, listFiles, reserveScratch, sweepScratch } from "./catalogue";

/** One for each file and version, so that an update which keeps being cut short neither piles them up nor replaces one. */
async function keepSafetyCopy(database: Database, of: string, version: number): Promise<void> {
  upgrades.tell(0);
  const name = `ledger-${(await sha256(`${of} ${version}`)).slice(0, 32)}.db`;
  if ((await listFiles()).some((file) => file.name === name && file.role !== "scratch")) return;
  try {
    await reserveScratch(name);
    await database.copyTo(name);
    await assignRoles([name, "beforeUpdate"]);
  } finally {
    await sweepScratch(name);
  }
}

/** Opens a ledger's file and brings it up to date. One that is damaged or too new is left as it was found. */
export function openLedger(name: string, expected: "new" | "existing"): Promise<Database> {
  return openSqlite(name, async (database) => {
    const found = await schemaVersion(database);
    if (found > SCHEMA_STEPS.length) throw new Refusal("common.updateApp");
    // SQLite takes a file that is gone, or cut to nothing, for a new one.
    if (found <= 0 && expected === "existing") throw new Refusal("storage.failure.damaged");
    await database.script("PRAGMA page_size = 8192; PRAGMA cache_size = -32768; PRAGMA temp_store = MEMORY");
    await makeDurable(database);
    if (found < SCHEMA_STEPS.length) {
      if (found > 0) await keepSafetyCopy(database, name, found);
      await migrateFrom(database, found);
    }
    await database.script("PRAGMA foreign_keys = ON");
  });
}
