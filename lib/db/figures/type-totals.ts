import { FIRST_INSTANT } from "@/constants/limits";
import { balanceAfter, countsBy } from "@/lib/ledger/balance";
import { lessTally, NO_TALLY, type Tally } from "@/lib/ledger/flow";
import type { Span } from "@/lib/ledger/periods";
import type { Instant, PartyType } from "@/lib/ledger/types";
import { jsonRows, onlyRow, type Sql } from "../core/sql";
import type { Condition } from "../entries/entry-pages";
import type { LedgerTotals } from "../entries/party-ledger";
import type { PartyAccount } from "../parties/fields";
import { ENTRY_SUMS } from "./aggregate";
import { STRETCH_MS } from "./stretches";

// What `ledgerTotals` gives for one party, for all customers or all suppliers at once. A query a
// party would take seconds with thousands of them; a property test holds the two equal.

export type PartyPeriod = Pick<PartyAccount, "id" | "name"> & LedgerTotals;

const ADDED_UP = `coalesce(sum(total_in), 0) AS totalIn, coalesce(sum(total_out), 0) AS totalOut,
  coalesce(sum(entry_count), 0) AS entryCount`;

const TALLY = Object.keys(NO_TALLY);
const pairsOf = (...names: string[]): string => names.map((name) => `'${name}', ${name}`).join();
const OF_TYPE = "parties.type = $type AND parties.deleted_at IS NULL";

/** Rows that add up to each party's entries from `at` on. Counting back from the end keeps recent periods quick. */
function partsSince(at: Instant): string {
  const active = `${OF_TYPE} AND last_activity_at >= $at`;
  if (at <= FIRST_INSTANT) {
    return `SELECT id AS party_id, total_in, total_out, entry_count FROM parties WHERE ${active}`;
  }
  const stretch = `CAST($at AS INTEGER) / ${STRETCH_MS}`;
  return `
    SELECT party_id, later.total_in, later.total_out, later.entry_count
    FROM parties CROSS JOIN party_stretches AS later ON party_id = parties.id AND stretch > ${stretch}
    WHERE ${active}
    UNION ALL
    SELECT party_id, ${ENTRY_SUMS}
    FROM parties CROSS JOIN entries INDEXED BY entries_by_party ON party_id = parties.id
      AND entries.deleted_at IS NULL AND occurred_at >= $at AND occurred_at < (${stretch} + 1) * ${STRETCH_MS}
    WHERE ${active} GROUP BY party_id`;
}

/** What the entries of all customers, or all suppliers, add up to in a span. */
export async function typeTotals(sql: Sql, $type: PartyType, span: Span): Promise<Tally> {
  const since = ($at: Instant): Promise<Tally> =>
    onlyRow(sql, `SELECT ${ADDED_UP} FROM (${partsSince($at)})`, { $type, $at });
  return lessTally(await since(span.from), await since(span.to));
}

/** Every party of a type that counts by then, with its figures for a span, by name. */
export async function partyPeriods(sql: Sql, $type: PartyType, span: Span): Promise<PartyPeriod[]> {
  async function since($at: Instant): Promise<Map<string, Tally>> {
    const rows = await jsonRows<Tally & { id: string }>(
      sql,
      pairsOf("id", ...TALLY),
      `SELECT party_id AS id, ${ADDED_UP} FROM (${partsSince($at)}) GROUP BY party_id`,
      { $type, $at },
    );
    return new Map(rows.map((row) => [row.id, row]));
  }
  const sinceStart = await since(span.from);
  const sinceEnd = await since(span.to);
  const parties = await jsonRows<
    Tally & Pick<PartyAccount, "id" | "name" | "type" | "openingBalance" | "createdAt">
  >(
    sql,
    pairsOf("id", "name", "type", "openingBalance", "createdAt", ...TALLY),
    `SELECT id, name, type, created_at AS createdAt, opening_balance AS openingBalance,
       total_in AS totalIn, total_out AS totalOut, entry_count AS entryCount
     FROM parties WHERE ${OF_TYPE} ORDER BY name_key, id`,
    { $type },
  );
  return parties.flatMap((party) => {
    const before = lessTally(party, sinceStart.get(party.id));
    const through = lessTally(party, sinceEnd.get(party.id));
    if (!countsBy(party, span, through)) return [];
    return {
      id: party.id,
      name: party.name,
      ...lessTally(through, before),
      broughtForward: balanceAfter(party, before),
      closing: balanceAfter(party, through),
    };
  });
}

/** Keeps `entryPage` to the entries of customers, or of suppliers. */
export function ofPartyType(type: PartyType): Condition {
  // The unary plus keeps SQLite off the index by party, which is not in order of time.
  return { clause: "+party_id IN (SELECT id FROM parties WHERE type = ?)", params: [type] };
}
