import { newId } from "@/lib/device/ids";
import type { Instant } from "@/lib/ledger/types";
import { read } from "../core/connection";
import { onlyRow, type Sql } from "../core/sql";
import { settingsGroup } from "../settings/settings";

/** Live records: deleted ones are not counted. */
export interface Counts {
  parties: number;
  entries: number;
  notes: number;
}

export const copyState = settingsGroup<{
  deviceId: string | null;
  lastCopyAt: Instant | null;
  nudgeDismissedAt: Instant | null;
}>({ deviceId: null, lastCopyAt: null, nudgeDismissedAt: null });

export function countLedger(sql: Sql): Promise<Counts> {
  return onlyRow<Counts>(
    sql,
    `SELECT (SELECT count(*) FROM parties WHERE deleted_at IS NULL) AS parties,
       (SELECT coalesce(sum(entry_count), 0) FROM day_totals) AS entries,
       (SELECT count(*) FROM notes) AS notes`,
  );
}

/** Made on first use, and kept when the ledger is replaced. */
export function readDeviceId(): Promise<string> {
  return read(async (sql) => {
    const stored = (await copyState.read(sql)).deviceId;
    if (stored !== null) return stored;
    const deviceId = newId();
    await copyState.save(sql, { deviceId });
    return deviceId;
  });
}

export async function hasEntries(sql: Sql): Promise<boolean> {
  return (await sql.all("SELECT 1 FROM day_totals WHERE entry_count > 0 LIMIT 1")).length > 0;
}
