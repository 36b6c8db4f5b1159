// Outside this folder, import only types and `loadSheets`. Anything else would join the start-up bundle.
export { writeBook } from "./export/book";
export { writeWorkbook } from "./export/writer";
export { openContacts, openFile, openPasted } from "./files/open";
export { commitImport } from "./plan/commit";
export { planImport } from "./plan/plan";
