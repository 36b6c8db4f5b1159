import type { Instant } from "@/lib/ledger/types";
import { ENTRY_SUMS } from "./aggregate";
import type { Sql } from "./sql";
import { DAY_MS } from "./utc-days";

/** A party's entries are summed in runs of 90 days, so a save costs the same in the tenth year. */
export const QUARTER_MS = 90 * DAY_MS;

export function quarterOf(at: Instant): number {
  return Math.floor(at / QUARTER_MS);
}

/** Refreshes the parties' stored figures for the quarters from that of `first` to that of `last`. */
export async function refreshParties(
  sql: Sql,
  partyIds: string[],
  first: Instant,
  last: Instant,
): Promise<void> {
  const $ids = JSON.stringify(partyIds);
  const scope = { $ids, $first: quarterOf(first), $last: quarterOf(last) };
  await sql.run(
    `DELETE FROM party_quarters
     WHERE party_id IN (SELECT value FROM json_each($ids)) AND quarter BETWEEN $first AND $last`,
    scope,
  );
  await sql.run(
    `INSERT INTO party_quarters
     SELECT party_id, occurred_at / ${QUARTER_MS} AS quarter, ${ENTRY_SUMS}, max(occurred_at)
     FROM entries INDEXED BY entries_by_party
     WHERE party_id IN (SELECT value FROM json_each($ids)) AND deleted_at IS NULL
       AND occurred_at >= $first * ${QUARTER_MS} AND occurred_at < ($last + 1) * ${QUARTER_MS}
     GROUP BY party_id, quarter`,
    scope,
  );
  await sql.run(
    `UPDATE parties SET (total_in, total_out, entry_count, last_entry_at) = (
       SELECT coalesce(sum(total_in), 0), coalesce(sum(total_out), 0), coalesce(sum(entry_count), 0), max(last_entry_at)
       FROM party_quarters WHERE party_id = parties.id)
     WHERE id IN (SELECT value FROM json_each($ids))`,
    { $ids },
  );
}
