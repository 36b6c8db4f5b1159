import { END_OF_TIME, FIRST_INSTANT, MAX_AMOUNT } from "@/constants/limits";
import { Refusal } from "@/lib/ledger/refusal";
import type { EntryFields } from "@/lib/ledger/types";
import { refreshDays } from "./day-totals";
import { refreshParties } from "./party-totals";
import type { Sql } from "./sql";
import { DAY_MS, utcDayOf } from "./utc-days";

/** No balance or total can pass the larger side of the book plus every opening balance. */
export async function refuseInexactTotals(sql: Sql): Promise<void> {
  // Every save asks, so the opening balances are added up only if their largest possible sum would not fit.
  const tooLarge = await sql.all(
    `SELECT 1 FROM (
       SELECT ${Number.MAX_SAFE_INTEGER} - coalesce(max(sum(total_in), sum(total_out)), 0) AS room FROM day_totals)
     WHERE CASE WHEN room >= (SELECT coalesce(max(number), 0) FROM parties) * ${MAX_AMOUNT} THEN FALSE
       ELSE room < (SELECT coalesce(sum(abs(opening_balance)), 0) FROM parties WHERE deleted_at IS NULL) END`,
  );
  if (tooLarge.length > 0) throw new Refusal("rules.totalTooLarge");
}

/** Refreshes every stored figure that counts, or counted, one of these entries. */
export async function refreshAround(
  sql: Sql,
  entries: Pick<EntryFields, "partyId" | "occurredAt">[],
): Promise<void> {
  for (const { partyId, occurredAt } of entries) {
    if (partyId !== null) await refreshParties(sql, [partyId], occurredAt, occurredAt);
  }
  await refreshDays(sql, [...new Set(entries.map(({ occurredAt }) => utcDayOf(occurredAt)))]);
  await refuseInexactTotals(sql);
}

/** Refreshes every stored figure that one party's entries, live or deleted, bear on. */
export async function refreshWholeParty(sql: Sql, partyId: string): Promise<void> {
  const days = await sql.all<{ day: number }>(
    `SELECT DISTINCT occurred_at / ${DAY_MS} AS day FROM entries WHERE party_id = ?`,
    [partyId],
  );
  await refreshParties(sql, [partyId], FIRST_INSTANT, END_OF_TIME);
  await refreshDays(
    sql,
    days.map(({ day }) => day),
  );
  await refuseInexactTotals(sql);
}

/** Works out every stored figure, after entries were loaded in bulk. */
export async function rebuildFigures(sql: Sql): Promise<void> {
  const parties = await sql.all<{ id: string }>("SELECT id FROM parties");
  const days = await sql.all<{ day: number }>(`SELECT DISTINCT occurred_at / ${DAY_MS} AS day FROM entries`);
  await sql.run("DELETE FROM day_totals");
  await refreshParties(
    sql,
    parties.map(({ id }) => id),
    FIRST_INSTANT,
    END_OF_TIME,
  );
  await refreshDays(
    sql,
    days.map(({ day }) => day),
  );
  await refuseInexactTotals(sql);
}
