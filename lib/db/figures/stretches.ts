import { END_OF_TIME } from "@/constants/limits";
import type { Instant } from "@/lib/ledger/types";
import type { SqlWriter } from "../core/sql";
import { ENTRY_SUMS } from "./aggregate";
import { DAY_MS } from "./utc-days";

/** A party's entries are summed in stretches of 90 days, so a save costs the same in the tenth year. */
export const STRETCH_MS = 90 * DAY_MS;

export function stretchOf(at: Instant): number {
  return Math.floor(at / STRETCH_MS);
}

/** Some of a party's stretches, from the first to the last. Those given together must not overlap. */
export type PartyStretches = [partyId: string, first: number, last: number];

export const allStretchesOf = (partyId: string): PartyStretches => [partyId, 0, stretchOf(END_OF_TIME)];

/** The rows of `party_stretches` that the entries make now, for the PartyStretches in `$stretches`. */
export const FRESH_STRETCHES = `
  SELECT party_id, occurred_at / ${STRETCH_MS} AS stretch, ${ENTRY_SUMS}, max(occurred_at)
  FROM json_each($stretches) CROSS JOIN entries INDEXED BY entries_by_party
    ON party_id = value ->> 0 AND deleted_at IS NULL
    AND occurred_at >= (value ->> 1) * ${STRETCH_MS} AND occurred_at < ((value ->> 2) + 1) * ${STRETCH_MS}
  GROUP BY party_id, stretch`;

/** Works out these stretches again from their entries, and then their parties' totals from the stretches. */
export async function refreshStretches(sql: SqlWriter, stretches: PartyStretches[]): Promise<void> {
  if (stretches.length === 0) return;
  const params = { $stretches: JSON.stringify(stretches) };
  await sql.run(
    `DELETE FROM party_stretches WHERE (party_id, stretch) IN (
       SELECT party_id, stretch FROM json_each($stretches) CROSS JOIN party_stretches
         ON party_id = value ->> 0 AND stretch BETWEEN value ->> 1 AND value ->> 2)`,
    params,
  );
  await sql.run(`INSERT INTO party_stretches ${FRESH_STRETCHES}`, params);
  await sql.run(
    `UPDATE parties SET (total_in, total_out, entry_count, last_entry_at) = (
       SELECT coalesce(sum(total_in), 0), coalesce(sum(total_out), 0), coalesce(sum(entry_count), 0), max(last_entry_at)
       FROM party_stretches WHERE party_id = parties.id)
     WHERE id IN (SELECT value ->> 0 FROM json_each($stretches))`,
    params,
  );
}
