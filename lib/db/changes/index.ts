export { apply, applyUndoable, type Batch, type Change } from "./apply";
export { deletedPage, type DeletedRecord } from "./deleted";
export { RECORD_LISTS, type HistoryLine, type RecordList } from "./fields";
export type { Amendment } from "./history";
export { restoreRecord } from "./keepers";
export { countDayOfUse, DAYS_KEPT, purgeExpired } from "./purge";
export { markRecords, putRecords } from "./records";
export { undoBatch } from "./undo";
