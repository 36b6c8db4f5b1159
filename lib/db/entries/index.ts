export {
  cashOverview,
  cashPage,
  rangeTotals,
  type CashLine,
  type CashOverview,
  type ChartBars,
  type Dated,
  type RangeTotals,
} from "./cash-book";
export { offeredMode, settleTime, writeTypedEntry, type ChosenTime, type TypedEntry } from "./counter";
export { ENTRY_KEEPER } from "./entries";
export {
  findEntryWithEdits,
  wasEdited,
  withEdits,
  type EntryAmendment,
  type WithEdits,
} from "./entry-history";
export { hasWords, isMatch, narrows, NO_FILTER, type EntryFilter } from "./entry-match";
export { entryPage, type ListedEntry, type Condition, type EntryKey, keysFrom, ofParty } from "./entry-pages";
export { matchPage, matchTotals, settleSearch, type EntrySearch } from "./entry-search";
export { ENTRY_FIELDS, type Entry, type EntryFields } from "./fields";
export { frequentNotes } from "./frequent-notes";
export {
  balanceNow,
  ledgerPage,
  ledgerTotals,
  needsInsideWords,
  type LedgerLine,
  type LedgerTotals,
} from "./party-ledger";
export { totalWaived, waivedIn } from "./waived";
