import type { Sql } from "../core/sql";
import { ENTRY_SUMS } from "./aggregate";
import { FRESH_DAYS } from "./day-totals";
import { DUE_SINCE } from "./due-since";
import { allStretchesOf, FRESH_STRETCHES } from "./stretches";
import { DAY_MS } from "./utc-days";

// These only read. Each compares what is stored with what the entries add up to now.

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

/** The keys of the rows that one of the two queries has and the other lacks. */
function differences(key: string, fresh: string, stored: string): string {
  return `WITH fresh AS MATERIALIZED (${fresh}), stored AS (${stored})
    SELECT ${key} FROM (SELECT * FROM fresh EXCEPT SELECT * FROM stored)
    UNION SELECT ${key} FROM (SELECT * FROM stored EXCEPT SELECT * FROM fresh)`;
}

export async function wrongParties(sql: Sql, ids: string[]): Promise<number> {
  const chosen = "(SELECT value ->> 0 FROM json_each($stretches))";
  const wrong = await sql.all(
    `${differences("party_id", FRESH_STRETCHES, `SELECT * FROM party_stretches WHERE party_id IN ${chosen}`)}
     UNION SELECT id FROM parties WHERE id IN ${chosen} AND (total_in, total_out, entry_count, last_entry_at) IS NOT (
       SELECT ${ENTRY_SUMS}, max(occurred_at) FROM entries WHERE party_id = parties.id AND deleted_at IS NULL)
     UNION SELECT id FROM parties WHERE id IN ${chosen} AND due_since IS NOT ${DUE_SINCE}`,
    { $stretches: JSON.stringify(ids.map(allStretchesOf)) },
  );
  return wrong.length;
}

export async function wrongDays(sql: Sql, days: number[]): Promise<number> {
  const stored = "SELECT * FROM day_totals WHERE day IN (SELECT value FROM json_each($days))";
  // A day with no live entries may have a row of zeros, or none.
  const fresh = `SELECT * FROM (${FRESH_DAYS}) WHERE entry_count > 0 OR day IN (SELECT day FROM day_totals)`;
  return (await sql.all(differences("day", fresh, stored), { $days: JSON.stringify(days) })).length;
}
