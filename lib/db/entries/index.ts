export {
  cashOverview,
  cashPage,
  rangeTotals,
  type CashLine,
  type CashOverview,
  type ChartBars,
  type RangeTotals,
} from "./cash-book";
export { deleteEntry, findEntry, rehearseEntry, restoreEntry, saveEntry } from "./entries";
export { hasWords, isMatch, narrows, NO_FILTER, type EntryFilter } from "./entry-match";
export { entryPage, type ListedEntry, type PageRequest } from "./entry-pages";
export { startEntrySearch, type EntryMatches, type EntrySearch } from "./entry-search";
export { frequentNotes } from "./frequent-notes";
export { dueSince, ledgerPage, ledgerTotals, type LedgerLine, type LedgerTotals } from "./party-ledger";
