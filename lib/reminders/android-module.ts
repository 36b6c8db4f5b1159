import { requireNativeModule } from "expo";
import type { ReminderPermission } from "./types";

/** The calls of modules/reminder-alarms. */
interface ReminderAlarmsModule {
  setTimetable(json: string): Promise<void>;
  missingPermissions(): Promise<ReminderPermission[]>;
  openSettings(permission: ReminderPermission): Promise<void>;
  /** The note whose reminder was last tapped, given once. */
  takeTappedNote(): string | null;
}

export const androidModule = requireNativeModule<ReminderAlarmsModule>("ReminderAlarms");
