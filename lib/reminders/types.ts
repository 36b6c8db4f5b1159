import type { Language } from "@/constants/choices";
import type { NoteFields } from "@/lib/db/notes";
import type { Ring } from "./times";

export interface ReminderScheduler {
  /** Sets a saved note's alarm and resolves to its id. Refuses a reminder with no time to come. */
  schedule(note: NoteFields & { id: string }): Promise<string>;
  cancel(alarmId: string): Promise<void>;
  /** Makes the alarms match the stored notes and promises. */
  rescheduleAll(): Promise<void>;
}

export interface Timetable {
  language: Language;
  /** Every note that has an alarm, overdue ones too. What is showing for any other is taken down. */
  noteIds: string[];
  /** Soonest first. */
  rings: Ring[];
}

/** What a scheduler needs of a platform. */
export interface AlarmClock {
  /** How many rings it holds. */
  capacity: number;
  /** Replaces everything that it held. */
  set(timetable: Timetable): Promise<void>;
}

/** "channel" is Android's switch for our one kind of notification. */
export type ReminderPermission = "notifications" | "channel" | "exactAlarms" | "fullScreen";

export interface RingListener {
  open(noteId: string): void;
  /** Called only where the app itself must show the reminder. */
  show(ring: Ring): void;
}

export interface DeviceAlarms extends AlarmClock {
  ringsWhenClosed: boolean;
  missingPermissions(): Promise<ReminderPermission[]>;
  /** Shows the system's prompt, if it still will. Resolves to whether notifications are allowed. */
  askToNotify(): Promise<boolean>;
  openSettings(permission: ReminderPermission): Promise<void>;
  /** Also reports the tap that launched the app. Returns the function that stops it. */
  listen(listener: RingListener): () => void;
}
