import { SAVE_ENTRY } from "../entries/entry-save";
import { REFRESH_DAY } from "../figures/day-totals";
import { REFRESH_AROUND } from "../figures/figures";
import { REFRESH_PARTY } from "../figures/party-totals";

/** What each connection to a ledger is given as it opens. */
export const ROUTINES = [REFRESH_PARTY, REFRESH_DAY, REFRESH_AROUND, SAVE_ENTRY];
