import type { Database } from "../core/driver";
import { isDamage } from "../core/failures";
import { assignRoles, liveFile, restartCatalogue, sweepScratch } from "./catalogue";
import { adoptUnlistedFiles, earlierLedgers } from "./earlier";
import { openLedger } from "./open";

const FIRST_FILE = "ledger.db";

/** A ledger carries on the revision of the one that it replaces, and a safety copy has an older schema. */
async function lastInUse(): Promise<string | undefined> {
  await adoptUnlistedFiles();
  const ledgers = await earlierLedgers();
  return ledgers.sort((one, other) => other.revision - one.revision || other.version - one.version)[0]?.name;
}

/** The file in use. If the catalogue cannot say, the files themselves do; only with none at all is a ledger begun. */
export async function findLiveFile(): Promise<string> {
  const listed = await liveFile().catch(async (failure: unknown) => {
    if (!isDamage(failure)) throw failure;
    await restartCatalogue();
  });
  if (listed) return listed.name;
  const found = await lastInUse();
  if (!found) await (await openLedger(FIRST_FILE, "new")).close();
  await assignRoles([found ?? FIRST_FILE, "live"]);
  return found ?? FIRST_FILE;
}

export async function openLiveLedger(): Promise<Database> {
  const name = await findLiveFile();
  await sweepScratch();
  return openLedger(name, "existing");
}
