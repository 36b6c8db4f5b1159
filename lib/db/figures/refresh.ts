import { MAX_AMOUNT } from "@/constants/limits";
import { Refusal } from "@/lib/ledger/refusal";
import type { Instant } from "@/lib/ledger/types";
import type { Batch } from "../changes/apply";
import type { Sql, SqlWriter } from "../core/sql";
import { allDays, allPartyIds } from "./audit";
import { refreshDays } from "./day-totals";
import { refreshDueSince } from "./due-since";
import { allStretchesOf, refreshStretches, stretchOf, type PartyStretches } from "./stretches";
import { utcDayOf } from "./utc-days";

/** What decides which stored figures count an entry. */
export interface EntryPlace {
  partyId: string | null;
  occurredAt: Instant;
}

/** The stored figures that a batch has put out of date. */
export class StaleFigures {
  /** An edit of a party's type or opening balance moves its oldest due, too. */
  readonly parties = new Set<string>();
  private readonly stretches = new Map<string, PartyStretches>();
  private readonly days = new Set<number>();

  /** For a place where an entry came or went. */
  add({ partyId, occurredAt }: EntryPlace): void {
    this.days.add(utcDayOf(occurredAt));
    if (partyId === null) return;
    const stretch = stretchOf(occurredAt);
    this.parties.add(partyId);
    this.stretches.set(`${partyId} ${stretch}`, [partyId, stretch, stretch]);
  }

  async refresh(sql: SqlWriter): Promise<void> {
    await refreshStretches(sql, [...this.stretches.values()]);
    await refreshDueSince(sql, [...this.parties]);
    await refreshDays(sql, [...this.days]);
  }
}

/** SQLite sorts all the entries of the parties that it is given at once. */
const PARTIES_AT_ONCE = 100;

export async function rebuildDays(sql: SqlWriter): Promise<void> {
  await sql.run("DELETE FROM day_totals");
  await refreshDays(sql, await allDays(sql));
}

/** Works out every stored figure from nothing. */
export async function rebuildFigures({ sql, touched }: Batch): Promise<void> {
  const partyIds = await allPartyIds(sql);
  const stretches = partyIds.map(allStretchesOf);
  while (stretches.length > 0) await refreshStretches(sql, stretches.splice(0, PARTIES_AT_ONCE));
  await refreshDueSince(sql, partyIds);
  await rebuildDays(sql);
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
