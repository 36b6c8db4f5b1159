export { NOTE_FIELDS, type ListedNote, type Note, type NoteFields } from "./fields";
export {
  armedReminders,
  giveAlarm,
  keepClockTimes,
  matchAlarmsToNotes,
  remindersFingerprint,
  takeAlarm,
} from "./note-alarms";
export { findNote, markNoteSeen, NOTE_KEEPER, quietNotes, remindingNotes } from "./notes";
