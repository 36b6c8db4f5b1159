import type { Instant } from "@/lib/ledger/types";
import { routine } from "../core/routine";
import { ENTRY_SUMS } from "./aggregate";
import { DAY_MS } from "./utc-days";

/** A party's entries are summed in runs of 90 days, so a save costs the same in the tenth year. */
export const QUARTER_MS = 90 * DAY_MS;

export function quarterOf(at: Instant): number {
  return Math.floor(at / QUARTER_MS);
}

/** Works out a party's stored figures again, for a run of quarters. */
export const REFRESH_PARTY = routine(
  "refresh_party",
  ["party", "first_quarter", "last_quarter"],
  [
    "DELETE FROM party_quarters WHERE party_id = $party AND quarter BETWEEN $first_quarter AND $last_quarter",
    `INSERT INTO party_quarters
     SELECT party_id, occurred_at / ${QUARTER_MS} AS quarter, ${ENTRY_SUMS}, max(occurred_at)
     FROM entries INDEXED BY entries_by_party
     WHERE party_id = $party AND deleted_at IS NULL
       AND occurred_at >= $first_quarter * ${QUARTER_MS} AND occurred_at < ($last_quarter + 1) * ${QUARTER_MS}
     GROUP BY quarter`,
    `UPDATE parties SET (total_in, total_out, entry_count, last_entry_at) = (
       SELECT coalesce(sum(total_in), 0), coalesce(sum(total_out), 0), coalesce(sum(entry_count), 0), max(last_entry_at)
       FROM party_quarters WHERE party_id = $party)
     WHERE id = $party`,
  ],
);
