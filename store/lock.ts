import { AppState } from "react-native";
import { create } from "zustand";
import { setHolder, type Holder } from "@/lib/db/changes";
import { ownerWanted, read } from "@/lib/db/core";
import { keptFiles } from "@/lib/db/files";
import { preferences } from "@/lib/db/settings";
import type { Instant } from "@/lib/ledger/types";
import { readLock, writeLock, type StoredLock } from "@/lib/lock/stored-lock";
import { dismissToast } from "./feedback";
import { changeSettings, useSettings } from "./settings";

interface LockState {
  holder: Holder;
  /** Null while the lock is off. If the app is locked all the same, the keystore has lost it. */
  lock: StoredLock | null;
  /** Somebody at the counter has tried what needs the PIN. */
  pinWanted: boolean;
  /** When the app went out of view, until it is back. */
  leftAt: Instant | null;
}

export const useLock = create<LockState>(() => ({
  holder: "owner",
  lock: null,
  pinWanted: false,
  leftAt: null,
}));

useLock.subscribe(({ holder }) => setHolder(holder));
ownerWanted.listen(() => useLock.setState(({ holder }) => ({ pinWanted: holder === "counter" })));

export const useIsLocked = (): boolean => useLock(({ holder }) => holder === "nobody");
export const useAtCounter = (): boolean => useLock(({ holder }) => holder === "counter");

/** For start-up, after the settings. */
export async function loadLock(): Promise<void> {
  let lock = await readLock().catch(() => null);
  const { lockIsOn, started } = useSettings.getState();
  // iOS keeps the keystore of an app that was removed. With no ledger to guard, that lock is dropped.
  if (lock && !started && (await isNewInstall().catch(() => false))) {
    await writeLock((lock = null)).catch(() => undefined);
  }
  const holder = lock?.counterIsOpen ? "counter" : lock || lockIsOn ? "nobody" : "owner";
  useLock.setState({ lock, holder, pinWanted: false });
}

async function isNewInstall(): Promise<boolean> {
  return !(await read(preferences.read)).started && (await keptFiles()).length === 0;
}

/** With null, it turns the lock off. */
export async function replaceLock(lock: StoredLock | null): Promise<void> {
  // In this order, a kill between the two writes never looks like a keystore that has lost its item.
  if (!lock) await changeSettings({ lockIsOn: false });
  await writeLock(lock);
  useLock.setState({ lock });
  if (lock && !useSettings.getState().lockIsOn) await changeSettings({ lockIsOn: true });
}

export async function changeLock(changes: Partial<StoredLock>): Promise<void> {
  const { lock } = useLock.getState();
  if (lock) await replaceLock({ ...lock, ...changes });
}

export function lockNow(): void {
  useLock.setState({ holder: "nobody" });
}

export async function leaveCounterOpen(): Promise<void> {
  await changeLock({ counterIsOpen: true });
  dismissToast();
  useLock.setState({ holder: "counter" });
}

/** Locks the app when it comes back from too long away, until the returned function is called. */
export function followAbsences(): () => void {
  const appState = AppState.addEventListener("change", (state) => {
    const { lock, holder, leftAt } = useLock.getState();
    if (state === "background" && lock) useLock.setState({ leftAt: leftAt ?? Date.now() });
    if (state !== "active" || leftAt === null) return;
    const away = Date.now() - leftAt;
    if (lock && holder === "owner" && (away < 0 || away >= lock.minutesAway * 60_000)) lockNow();
    useLock.setState({ leftAt: null });
  });
  return () => appState.remove();
}
