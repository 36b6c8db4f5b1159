import { END_OF_TIME, MAX_AMOUNT } from "@/constants/limits";
import { Refusal } from "@/lib/ledger/refusal";
import { routine } from "../core/routine";
import type { Sql, SqlValue } from "../core/sql";
import { REFRESH_DAY } from "./day-totals";
import { QUARTER_MS, quarterOf, REFRESH_PARTY } from "./party-totals";
import { DAY_MS } from "./utc-days";

// No balance or total can pass the larger side of the book plus every opening balance.
// Every save asks, so the opening balances are added up only if their largest possible sum would not fit.
export const INEXACT_TOTALS = `
  SELECT 1 FROM (
    SELECT ${Number.MAX_SAFE_INTEGER} - coalesce(max(sum(total_in), sum(total_out)), 0) AS room FROM day_totals)
  WHERE CASE WHEN room >= (SELECT coalesce(max(number), 0) FROM parties) * ${MAX_AMOUNT} THEN FALSE
    ELSE room < (SELECT coalesce(sum(abs(opening_balance)), 0) FROM parties WHERE deleted_at IS NULL) END`;

export async function refuseInexactTotals(sql: Sql): Promise<void> {
  if ((await sql.all(INEXACT_TOTALS)).length > 0) throw new Refusal("rules.totalTooLarge");
}

/** Refreshes every stored figure that counts, or counted, an entry of this party and time. */
export const REFRESH_AROUND = routine(
  "refresh_around",
  ["party", "at"],
  [
    REFRESH_PARTY.forEach(`SELECT $party, $at / ${QUARTER_MS}, $at / ${QUARTER_MS} WHERE $party IS NOT NULL`),
    REFRESH_DAY.forEach(`SELECT $at / ${DAY_MS}`),
  ],
);

async function refreshInFull(sql: Sql, parties: string, entries: string, params?: SqlValue[]): Promise<void> {
  await sql.run(REFRESH_PARTY.forEach(`SELECT id, 0, ${quarterOf(END_OF_TIME)} FROM ${parties}`), params);
  await sql.run(REFRESH_DAY.forEach(`SELECT DISTINCT occurred_at / ${DAY_MS} FROM ${entries}`), params);
  await refuseInexactTotals(sql);
}

/** Refreshes every stored figure that one party's entries, live or deleted, bear on. */
export function refreshWholeParty(sql: Sql, partyId: string): Promise<void> {
  return refreshInFull(sql, "parties WHERE id = ?", "entries WHERE party_id = ?", [partyId]);
}

/** Works out every stored figure, after entries were loaded in bulk. */
export async function rebuildFigures(sql: Sql): Promise<void> {
  await sql.run("DELETE FROM day_totals");
  await refreshInFull(sql, "parties", "entries");
}
