import { newId } from "@/lib/device/ids";
import type { Instant } from "@/lib/ledger/types";
import { read } from "../core/connection";
import { settingsGroup } from "./groups";

export const copyState = settingsGroup<{
  deviceId: string | null;
  lastCopyAt: Instant | null;
  nudgeDismissedAt: Instant | null;
}>({ deviceId: null, lastCopyAt: null, nudgeDismissedAt: null });

/** Made on first use, and kept when the ledger is replaced. */
export async function ensureDeviceId(): Promise<string> {
  const stored = (await read(copyState.read)).deviceId;
  if (stored !== null) return stored;
  const deviceId = newId();
  await copyState.save({ deviceId });
  return deviceId;
}
