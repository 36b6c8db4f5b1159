import type { Span } from "@/lib/ledger/periods";
import type { Flow, Minor } from "@/lib/ledger/types";
import type { Sql, SqlWriter } from "../core/sql";
import { ENTRY_SUMS } from "./aggregate";
import { cutAtUtcDays, DAY_MS, liveOnUtcDay } from "./utc-days";

const DAY_SUMS = `${ENTRY_SUMS},
  coalesce(sum(amount) FILTER (WHERE direction = 'in' AND party_id IS NOT NULL), 0) AS party_in,
  coalesce(sum(amount) FILTER (WHERE direction = 'out' AND party_id IS NOT NULL), 0) AS party_out`;

export interface CashTotals extends Flow {
  entryCount: number;
  /** The share of the totals that has a party. */
  partyIn: Minor;
  partyOut: Minor;
}

/** The rows of `day_totals` that the entries make now, for the UTC days in `$days`. */
export const FRESH_DAYS = `
  SELECT value AS day, ${DAY_SUMS} FROM json_each($days) AS chosen
  LEFT JOIN entries ON ${liveOnUtcDay("value")} GROUP BY chosen.rowid`;

export async function refreshDays(sql: SqlWriter, days: number[]): Promise<void> {
  if (days.length > 0)
    await sql.run(`INSERT OR REPLACE INTO day_totals ${FRESH_DAYS}`, { $days: JSON.stringify(days) });
}

/** Each span's totals, in order: its whole UTC days from the stored figures, and its two ends from the entries. */
export function cashTotals(sql: Sql, spans: Span[]): Promise<CashTotals[]> {
  const cuts = spans
    .map(cutAtUtcDays)
    .map(([before, , after]) => [before.from, before.to, after.from, after.to]);
  const looseEnd = (from: number, to: number): string => `
    SELECT span.key, ${DAY_SUMS} FROM json_each($cuts) AS span LEFT JOIN entries
      ON occurred_at >= span.value ->> ${from} AND occurred_at < span.value ->> ${to} AND deleted_at IS NULL
    GROUP BY span.key`;
  return sql.all<CashTotals>(
    `SELECT sum(total_in) AS totalIn, sum(total_out) AS totalOut, sum(entry_count) AS entryCount,
       sum(party_in) AS partyIn, sum(party_out) AS partyOut
     FROM (
       ${looseEnd(0, 1)} UNION ALL ${looseEnd(2, 3)} UNION ALL
       SELECT span.key, sum(total_in), sum(total_out), sum(entry_count), sum(party_in), sum(party_out)
       FROM json_each($cuts) AS span CROSS JOIN day_totals
         ON day >= (span.value ->> 1) / ${DAY_MS} AND day < (span.value ->> 2) / ${DAY_MS}
       GROUP BY span.key)
     GROUP BY key ORDER BY key`,
    { $cuts: JSON.stringify(cuts) },
  );
}

/** From the first live entry to just past the last, or null for an empty book. */
export async function bookSpan(sql: Sql): Promise<Span | null> {
  const edge = (order: string): string =>
    `(SELECT occurred_at FROM entries WHERE deleted_at IS NULL ORDER BY occurred_at ${order} LIMIT 1)`;
  const [span] = await sql.all<Span>(
    `SELECT ${edge("ASC")} AS "from", ${edge("DESC")} + 1 AS "to" WHERE "from" IS NOT NULL`,
  );
  return span ?? null;
}
