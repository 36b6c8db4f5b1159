export { allDays, allPartyIds, fileIsSound, wrongDays, wrongParties } from "./audit";
export { bookSpan, cashTotals } from "./day-totals";
export { rebuildFigures } from "./figures";
export { ofPartyType, partyPeriods, typeTotals } from "./type-totals";
export { DAY_MS } from "./utc-days";
