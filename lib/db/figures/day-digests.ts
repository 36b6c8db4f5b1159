import type { Sql } from "../core/sql";
import { ENTRY_SUMS } from "./aggregate";
import { liveOnUtcDay } from "./utc-days";

// A digest stands for one UTC day's entries of one direction, with a party or without. It holds their sums
// and each distinct folded note and amount, so that a search can pass over a day without reading it.

/** The digests that the entries make now, for the UTC days that a query yields as `value`. */
export function freshDigests(days: string): string {
  return `
    SELECT day.value AS day, direction, party_id IS NOT NULL AS with_party, ${ENTRY_SUMS},
      group_concat(DISTINCT note_key ORDER BY note_key),
      ',' || group_concat(DISTINCT amount ORDER BY amount) || ','
    FROM (${days}) AS day CROSS JOIN entries ON ${liveOnUtcDay("day.value")}
    GROUP BY day.value, direction, with_party`;
}

/** Those of the UTC days whose stored digests differ from their entries. */
export async function wrongDigestDays(sql: Sql, days: number[]): Promise<number[]> {
  const chosen = "SELECT value FROM json_each($days)";
  const wrong = await sql.all<{ day: number }>(
    `WITH fresh AS MATERIALIZED (${freshDigests(chosen)}),
       stored AS (SELECT * FROM day_digests WHERE day IN (${chosen}))
     SELECT day FROM (SELECT * FROM fresh EXCEPT SELECT * FROM stored)
     UNION SELECT day FROM (SELECT * FROM stored EXCEPT SELECT * FROM fresh)`,
    { $days: JSON.stringify(days) },
  );
  return wrong.map(({ day }) => day);
}
