import { create } from "zustand";
import { onCommit, read, write, writeLocal } from "@/lib/db/connection";
import { preferences, type Preferences } from "@/lib/db/settings";
import { phoneNumberStyle } from "@/lib/device/region";

/** A mirror of the stored preferences. Until first run is done, it holds what the phone suggests. */
export const useSettings = create<Preferences>(() => preferences.defaults);

let changesUnderWay = 0;

async function mirrorStored(): Promise<void> {
  const stored = await read(preferences.read);
  if (stored.started && changesUnderWay === 0) useSettings.setState(stored);
}

export async function loadSettings(): Promise<void> {
  await mirrorStored().finally(() => {
    if (!useSettings.getState().started) useSettings.setState(phoneNumberStyle());
  });
}

/** Shows the change at once, and takes it back if it cannot be stored. */
export async function changeSettings(changes: Partial<Preferences>): Promise<void> {
  const before = useSettings.getState();
  useSettings.setState(changes);
  if (!useSettings.getState().started) return;

  const unsaved = before.started ? changes : useSettings.getState();
  const commit = "language" in unsaved || "currencySymbol" in unsaved ? write : writeLocal;
  changesUnderWay += 1;
  try {
    await commit((sql) => preferences.save(sql, unsaved));
  } catch (failure) {
    useSettings.setState(before);
    throw failure;
  } finally {
    changesUnderWay -= 1;
  }
}

// Opening a copy replaces the preferences too. If this read fails, so do the screens' own, which say why.
onCommit(() => void mirrorStored().catch(() => undefined));
