export { promisedDays, readDues, withLastPayments, type DueLine, type PartyDue } from "./dues";
export { duplicatesPage, findCounterpart, type DuplicatePair } from "./duplicates";
export { PARTY_FIELDS, type Party, type PartyAccount, type PartyFields } from "./fields";
export { mergeParties } from "./merge";
export { findParty, liveParty, PARTY_KEEPER } from "./parties";
export { partyChangesPage, type LedgerAmendment } from "./party-changes";
export { partyGroups, partyPage } from "./party-list";
export { readNameBook } from "./party-names";
export {
  partyResultPage,
  readPartyResults,
  type PartyRequest,
  type PartyResult,
  type PartyResults,
} from "./party-results";
export { findNamesakes, namesakePhones, type Namesake } from "./party-search";
