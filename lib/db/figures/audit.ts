import { isDamage } from "../core/failures";
import { onlyRow, type Sql } from "../core/sql";
import { ENTRY_SUMS } from "./aggregate";
import { wrongDigestDays } from "./day-digests";
import { DAY_SUMS } from "./day-totals";
import { QUARTER_MS } from "./party-totals";
import { DAY_MS, liveOnUtcDay } from "./utc-days";

// These only read. Each compares what is stored with what the entries add up to now.

/** SQLite's own test of every page and index, and of the links between tables. */
export async function fileIsSound(sql: Sql): Promise<boolean> {
  try {
    const { integrity_check: verdict } = await onlyRow<{ integrity_check: string }>(
      sql,
      "PRAGMA integrity_check(1)",
    );
    return verdict === "ok" && (await sql.all("SELECT 1 FROM pragma_foreign_key_check LIMIT 1")).length === 0;
  } catch (failure) {
    if (isDamage(failure)) return false;
    throw failure;
  }
}

export async function allPartyIds(sql: Sql): Promise<string[]> {
  return (await sql.all<{ id: string }>("SELECT id FROM parties")).map(({ id }) => id);
}

/** The UTC days that have entries or stored figures. */
export async function allDays(sql: Sql): Promise<number[]> {
  const days = await sql.all<{ day: number }>(
    `SELECT day FROM day_totals UNION SELECT occurred_at / ${DAY_MS} FROM entries`,
  );
  return days.map(({ day }) => day);
}

export async function wrongParties(sql: Sql, ids: string[]): Promise<string[]> {
  const chosen = "IN (SELECT value FROM json_each($ids))";
  const wrong = await sql.all<{ id: string }>(
    `WITH fresh AS MATERIALIZED (
       SELECT party_id, occurred_at / ${QUARTER_MS} AS quarter, ${ENTRY_SUMS}, max(occurred_at)
       FROM entries WHERE party_id ${chosen} AND deleted_at IS NULL GROUP BY party_id, quarter),
     stored AS (SELECT * FROM party_quarters WHERE party_id ${chosen})
     SELECT party_id AS id FROM (SELECT * FROM fresh EXCEPT SELECT * FROM stored)
     UNION SELECT party_id FROM (SELECT * FROM stored EXCEPT SELECT * FROM fresh)
     UNION SELECT id FROM parties WHERE id ${chosen} AND (total_in, total_out, entry_count, last_entry_at) IS NOT (
       SELECT ${ENTRY_SUMS}, max(occurred_at) FROM entries WHERE party_id = parties.id AND deleted_at IS NULL)`,
    { $ids: JSON.stringify(ids) },
  );
  return wrong.map(({ id }) => id);
}

export async function wrongDays(sql: Sql, days: number[]): Promise<number[]> {
  const wrong = await sql.all<{ day: number }>(
    `SELECT chosen.value AS day FROM json_each(?) AS chosen LEFT JOIN day_totals ON day = chosen.value
     WHERE (ifnull(total_in, 0), ifnull(total_out, 0), ifnull(entry_count, 0), ifnull(party_in, 0), ifnull(party_out, 0))
       IS NOT (SELECT ${DAY_SUMS} FROM entries WHERE ${liveOnUtcDay("chosen.value")})`,
    [JSON.stringify(days)],
  );
  return [...new Set([...wrong.map(({ day }) => day), ...(await wrongDigestDays(sql, days))])];
}
