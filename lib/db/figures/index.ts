export { allDays, allPartyIds, wrongDays, wrongParties } from "./audit";
export { bookSpan, cashTotals } from "./day-totals";
export { rebuildFigures } from "./refresh";
export { ofPartyType, partyPeriods, typeTotals } from "./type-totals";
export { DAY_MS } from "./utc-days";
