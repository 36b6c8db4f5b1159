export { entriesAfter, holdsIdsFrom, readBookParties, type BookParty } from "./book";
export { noteImport, recentImports, type PastImport } from "./imports";
