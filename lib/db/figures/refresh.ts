import { MAX_AMOUNT } from "@/constants/limits";
import { Refusal } from "@/lib/ledger/refusal";
import type { Instant } from "@/lib/ledger/types";
import type { Batch } from "../changes/apply";
import type { Sql, SqlWriter } from "../core/sql";
import { allDays, allPartyIds } from "./audit";
import { refreshDays } from "./day-totals";
import { allStretchesOf, refreshStretches, stretchOf, type PartyStretches } from "./stretches";
import { utcDayOf } from "./utc-days";

/** What decides which stored figures count an entry. */
export interface EntryPlace {
  partyId: string | null;
  occurredAt: Instant;
}

/** SQLite sorts all the entries of the parties that it is given at once. */
const PARTIES_AT_ONCE = 100;

/** Refreshes every stored figure that counts, or counted, an entry in these places. */
export async function refreshFigures(sql: SqlWriter, places: EntryPlace[]): Promise<void> {
  const stretches = new Map<string, PartyStretches>();
  for (const { partyId, occurredAt } of places) {
    const stretch = stretchOf(occurredAt);
    if (partyId !== null) stretches.set(`${partyId} ${stretch}`, [partyId, stretch, stretch]);
  }
  await refreshStretches(sql, [...stretches.values()]);
  await refreshDays(sql, [...new Set(places.map(({ occurredAt }) => utcDayOf(occurredAt)))]);
}

/** Works out every stored figure from nothing. */
export async function rebuildFigures({ sql, touched }: Batch): Promise<void> {
  const stretches = (await allPartyIds(sql)).map(allStretchesOf);
  while (stretches.length > 0) await refreshStretches(sql, stretches.splice(0, PARTIES_AT_ONCE));
  await sql.run("DELETE FROM day_totals");
  await refreshDays(sql, await allDays(sql));
  touched.add("parties").add("entries");
}

/** No balance or total can pass the larger side of the book plus every opening balance. */
export async function refuseInexactTotals(sql: Sql): Promise<void> {
  // Every save asks, so the opening balances are added up only if their largest possible sum would not fit.
  const inexact = await sql.all(`
    SELECT 1 FROM (
      SELECT ${Number.MAX_SAFE_INTEGER} - coalesce(max(sum(total_in), sum(total_out)), 0) AS room FROM day_totals)
    WHERE CASE WHEN room >= (SELECT coalesce(max(number), 0) FROM parties) * ${MAX_AMOUNT} THEN FALSE
      ELSE room < (SELECT coalesce(sum(abs(opening_balance)), 0) FROM parties WHERE deleted_at IS NULL) END`);
  if (inexact.length > 0) throw new Refusal("rules.totalTooLarge");
}
