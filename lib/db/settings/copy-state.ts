import { newId } from "@/lib/device/ids";
import { installationId } from "@/lib/device/installation";
import type { Instant } from "@/lib/ledger/types";
import { read } from "../core/connection";
import { createQueue } from "../core/queue";
import { settingsGroup } from "./groups";

export const copyState = settingsGroup<{
  deviceId: string | null;
  /** The installation that made `deviceId`. */
  deviceIdOwner: string | null;
  lastCopyAt: Instant | null;
  nudgeDismissedAt: Instant | null;
}>({ deviceId: null, deviceIdOwner: null, lastCopyAt: null, nudgeDismissedAt: null });

const inTurn = createQueue();

/** Made on first use, and kept when the ledger is replaced. A ledger that the system moved to a new phone gets another. */
export function ensureDeviceId(): Promise<string> {
  return inTurn(async () => {
    const stored = await read(copyState.read);
    // A keystore that fails must not stand in the way of saving a copy.
    const deviceIdOwner = await installationId().catch(() => stored.deviceIdOwner);
    if (stored.deviceId !== null && stored.deviceIdOwner === deviceIdOwner) return stored.deviceId;
    const deviceId = newId();
    await copyState.save({ deviceId, deviceIdOwner });
    return deviceId;
  });
}
