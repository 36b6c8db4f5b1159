import { apply } from "@/lib/db/changes";
import { holdingLedger, read, type Sql } from "@/lib/db/core";
import { allDays, allPartyIds, rebuildFigures, wrongDays, wrongParties } from "@/lib/db/figures";
import { countLedger, fileIsSound, markLiveFile, type Census } from "@/lib/db/files";
import { stopIfCancelled, type Watch } from "./format";

export type Finding =
  | { verdict: "damaged" }
  | { verdict: "sound" | "miscounted"; counts: Census; wrongParties: number; wrongDays: number };

const KEYS_AT_ONCE = 50;
/** The share of the time that each part takes on a large ledger. */
const SHARES = { file: 0.5, parties: 0.25, days: 0.25 };

async function check(watch: Watch): Promise<Finding> {
  const sound = await read(fileIsSound);
  await markLiveFile(!sound);
  if (!sound) return { verdict: "damaged" };
  let done = SHARES.file;

  async function countWrong<Key>(
    keys: Key[],
    find: (sql: Sql, some: Key[]) => Promise<number>,
    share: number,
  ): Promise<number> {
    let wrong = 0;
    for (let start = 0; start < keys.length; start += KEYS_AT_ONCE) {
      stopIfCancelled(watch);
      watch.onProgress?.(done + (share * start) / keys.length);
      wrong += await read((sql) => find(sql, keys.slice(start, start + KEYS_AT_ONCE)));
    }
    done += share;
    return wrong;
  }

  const parties = await countWrong(await read(allPartyIds), wrongParties, SHARES.parties);
  const days = await countWrong(await read(allDays), wrongDays, SHARES.days);
  const verdict = parties + days === 0 ? "sound" : "miscounted";
  return { verdict, counts: await read(countLedger), wrongParties: parties, wrongDays: days };
}

/** Tests the file, then holds every stored figure against the entries. A damaged file is no longer backed up. */
export function checkLedger(watch: Watch = {}): Promise<Finding> {
  return holdingLedger(() => check(watch));
}

/** The entries are the truth, so this changes nothing that a backup holds. */
export function repairFigures(): Promise<void> {
  return apply(rebuildFigures);
}
