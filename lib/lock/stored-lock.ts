import { saltedHash } from "@/lib/device/digest";
import { keystore } from "@/lib/device/keystore";
import { Refusal } from "@/lib/ledger/refusal";
import type { Instant } from "@/lib/ledger/types";
import { digitsOfCode } from "./recovery-code";

export const MINUTES_AWAY = [0, 1, 5, 15] as const;

/** It is kept in the keystore alone, so no copy or backup carries it, and no replacement of the ledger removes it. */
export interface StoredLock {
  pinHash: string;
  codeHash: string;
  minutesAway: number;
  biometrics: boolean;
  counterIsOpen: boolean;
  /** Since the last unlocking. */
  wrongTries: number;
  lastTryAt: Instant;
}

const ITEM = "app-lock";

export async function readLock(): Promise<StoredLock | null> {
  return JSON.parse((await keystore.get(ITEM)) ?? "null") as StoredLock | null;
}

export function writeLock(lock: StoredLock | null): Promise<void> {
  return (lock ? keystore.set(ITEM, JSON.stringify(lock)) : keystore.remove(ITEM)).catch(() => {
    throw new Refusal("lock.notStored");
  });
}

/** It keeps the choices of the lock that it follows. */
export async function newLock(pin: string, code: string, before: StoredLock | null): Promise<StoredLock> {
  return {
    minutesAway: 1,
    biometrics: false,
    counterIsOpen: false,
    lastTryAt: 0,
    ...before,
    wrongTries: 0,
    pinHash: await saltedHash(pin),
    codeHash: await saltedHash(digitsOfCode(code)),
  };
}
