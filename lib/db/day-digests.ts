import { ENTRY_SUMS } from "./aggregate";
import type { Sql } from "./sql";
import { DAY_MS } from "./utc-days";

// A digest stands for one UTC day's entries of one direction, with a party or without. It holds their sums
// and each distinct folded note and amount, so that a search can pass over a day without reading it.
const FRESH_DIGESTS = `
  SELECT day.value AS day, direction, party_id IS NOT NULL AS with_party, ${ENTRY_SUMS},
    group_concat(DISTINCT note_key ORDER BY note_key),
    ',' || group_concat(DISTINCT amount ORDER BY amount) || ','
  FROM json_each($days) AS day CROSS JOIN entries
    ON occurred_at >= day.value * ${DAY_MS} AND occurred_at < (day.value + 1) * ${DAY_MS} AND deleted_at IS NULL
  GROUP BY day.value, direction, with_party`;

const OF_DAYS = "day_digests WHERE day IN (SELECT value FROM json_each($days))";

export async function refreshDigests(sql: Sql, days: number[]): Promise<void> {
  const $days = JSON.stringify(days);
  await sql.run(`DELETE FROM ${OF_DAYS}`, { $days });
  await sql.run(`INSERT INTO day_digests ${FRESH_DIGESTS}`, { $days });
}

/** Those of the UTC days whose stored digests differ from their entries. */
export async function wrongDigestDays(sql: Sql, days: number[]): Promise<number[]> {
  const wrong = await sql.all<{ day: number }>(
    `WITH fresh AS MATERIALIZED (${FRESH_DIGESTS}), stored AS (SELECT * FROM ${OF_DAYS})
     SELECT day FROM (SELECT * FROM fresh EXCEPT SELECT * FROM stored)
     UNION SELECT day FROM (SELECT * FROM stored EXCEPT SELECT * FROM fresh)`,
    { $days: JSON.stringify(days) },
  );
  return wrong.map(({ day }) => day);
}
