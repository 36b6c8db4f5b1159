import type { Preferences } from "@/lib/db/settings";
import { announceFailure } from "@/store/feedback";
import { changeSettings, useSettings } from "@/store/settings";

export function usePreferences(): Preferences & { change(changes: Partial<Preferences>): void } {
  return { ...useSettings(), change: (changes) => void changeSettings(changes).catch(announceFailure) };
}
