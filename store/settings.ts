import { create } from "zustand";
import { read } from "@/lib/db/core";
import { preferences, type Preferences } from "@/lib/db/settings";
import { phoneNumberStyle } from "@/lib/device/region";
import { localeFor, type Locale } from "@/lib/i18n/locale";

/** A mirror of the stored preferences. Until first run is done, it holds what the phone suggests. */
export const useSettings = create<Preferences>(() => preferences.defaults);

/** For words that are put together outside any component. */
export function currentLocale(): Locale {
  const settings = useSettings.getState();
  return localeFor(settings, { masked: settings.amountsMasked });
}

/** For start-up, and for when the ledger has been replaced. */
export async function loadSettings(): Promise<void> {
  try {
    const stored = await read(preferences.read);
    if (stored.started) useSettings.setState(stored);
  } finally {
    if (!useSettings.getState().started) useSettings.setState(phoneNumberStyle());
  }
}

/** Shows the change at once, and takes it back if it cannot be stored. */
export async function changeSettings(changes: Partial<Preferences>): Promise<void> {
  const before = useSettings.getState();
  useSettings.setState(changes);
  if (!useSettings.getState().started) return;

  const unsaved = before.started ? changes : useSettings.getState();
  try {
    await preferences.save(unsaved);
  } catch (failure) {
    useSettings.setState(before);
    throw failure;
  }
}
