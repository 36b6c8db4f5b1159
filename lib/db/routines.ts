import { REFRESH_DAY } from "./day-totals";
import { SAVE_ENTRY } from "./entry-save";
import { REFRESH_AROUND } from "./figures";
import { REFRESH_PARTY } from "./party-totals";

/** What each connection to a ledger is given as it opens. */
export const ROUTINES = [REFRESH_PARTY, REFRESH_DAY, REFRESH_AROUND, SAVE_ENTRY];
