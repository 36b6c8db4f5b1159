// Outside this folder, import only types, `layout/roles` and `loadSheets`. Anything else would join the start-up bundle.
export { writeBook } from "./export/book";
export { writeReport } from "./export/report";
export { openContacts, openFile, openPasted } from "./files/open";
export { commitImport, readBook } from "./plan/ledger";
export { planImport } from "./plan/plan";
