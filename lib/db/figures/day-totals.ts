import type { CashTotals } from "@/lib/ledger/flow";
import type { Span } from "@/lib/ledger/periods";
import type { Sql, SqlWriter } from "../core/sql";
import { CASH_SUMS, CASH_TOTALS, STORED_SUMS } from "./aggregate";
import { cutAtUtcDays, DAY_MS, liveOnUtcDay } from "./utc-days";

/** The rows of `day_totals` that the entries make now, for the UTC days in `$days`. */
export const FRESH_DAYS = `
  SELECT value AS day, ${CASH_SUMS} FROM json_each($days) AS chosen
  LEFT JOIN entries ON ${liveOnUtcDay("value")} GROUP BY chosen.rowid`;

export async function refreshDays(sql: SqlWriter, days: number[]): Promise<void> {
  if (days.length > 0)
    await sql.run(`INSERT OR REPLACE INTO day_totals ${FRESH_DAYS}`, { $days: JSON.stringify(days) });
}

/** Each span's totals, in order: its whole UTC days from the stored figures, and its two ends from the entries. */
export async function cashTotals(sql: Sql, spans: Span[]): Promise<CashTotals[]> {
  if (spans.length === 0) return [];
  const cuts = spans
    .map(cutAtUtcDays)
    .map(([before, , after]) => [before.from, before.to, after.from, after.to]);
  const looseEnd = (from: number, to: number): string => `
    SELECT span.key, ${CASH_SUMS} FROM json_each($cuts) AS span LEFT JOIN entries
      ON occurred_at >= span.value ->> ${from} AND occurred_at < span.value ->> ${to} AND deleted_at IS NULL
    GROUP BY span.rowid`;
  const rows = await sql.all<{ totals: string }>(
    `SELECT ${CASH_TOTALS} AS totals FROM (
       ${looseEnd(0, 1)} UNION ALL ${looseEnd(2, 3)} UNION ALL
       SELECT span.key, ${STORED_SUMS}
       FROM json_each($cuts) AS span CROSS JOIN day_totals
         ON day >= (span.value ->> 1) / ${DAY_MS} AND day < (span.value ->> 2) / ${DAY_MS}
       GROUP BY span.rowid)
     GROUP BY key ORDER BY key`,
    { $cuts: JSON.stringify(cuts) },
  );
  return rows.map(({ totals }) => JSON.parse(totals) as CashTotals);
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
