export {
  armedReminders,
  giveAlarm,
  keepClockTimes,
  matchAlarmsToNotes,
  remindersFingerprint,
  takeAlarm,
} from "./note-alarms";
export {
  deleteNote,
  findNote,
  markNoteSeen,
  quietNotes,
  remindingNotes,
  saveNote,
  type NoteFields,
} from "./notes";
