export { deleteParty, findParty, liveParty, restoreParty, saveParty } from "./parties";
export { partyGroups } from "./party-list";
export { readNameBook } from "./party-names";
export {
  partyResultPage,
  readPartyResults,
  type PartyRequest,
  type PartyResult,
  type PartyResults,
} from "./party-results";
export { findNamesakes, type Namesake } from "./party-search";
