import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { deviceAlarms } from "@/lib/reminders/alarms";
import type { ReminderPermission } from "@/lib/reminders/types";
import { announceFailure } from "@/store/feedback";

export interface ReminderPermissions {
  missing: ReminderPermission[];
  allow(permission: ReminderPermission): void;
}

/** What reminders still lack, checked again on each return from a prompt or the system's settings. */
export function useReminderPermissions(): ReminderPermissions {
  const [missing, setMissing] = useState<ReminderPermission[]>([]);

  useEffect(() => {
    const check = (): void => void deviceAlarms.missingPermissions().then(setMissing, announceFailure);
    check();
    const appState = AppState.addEventListener("change", (state) => state === "active" && check());
    return () => appState.remove();
  }, []);

  async function allow(permission: ReminderPermission): Promise<void> {
    // A phone that got its notes from a backup has never been asked.
    const allowed = permission === "notifications" && (await deviceAlarms.askToNotify());
    if (allowed) setMissing(await deviceAlarms.missingPermissions());
    else await deviceAlarms.openSettings(permission);
  }

  return { missing, allow: (permission) => void allow(permission).catch(announceFailure) };
}
