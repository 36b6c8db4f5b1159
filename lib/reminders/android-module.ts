import { requireNativeModule } from "expo";
import type { Instant } from "@/lib/ledger/types";
import type { ReminderPermission } from "./types";

/** Android restricts the app's use of the battery, or the alarm volume is at nothing. */
export type AlarmHindrance = "battery" | "volume";

/** The calls of modules/reminder-alarms. */
interface ReminderAlarmsModule {
  setTimetable(json: string): Promise<void>;
  missingPermissions(): Promise<ReminderPermission[]>;
  openSettings(permission: ReminderPermission): Promise<void>;
  /** The note whose reminder was last tapped, given once. */
  takeTappedNote(): string | null;
  /** When a note's reminder last sounded, if that was within two days. */
  soundedAt(noteId: string): Promise<Instant | null>;
  hindrances(): Promise<AlarmHindrance[]>;
}

export const androidModule = requireNativeModule<ReminderAlarmsModule>("ReminderAlarms");
