import { FIRST_INSTANT } from "@/constants/limits";
import { balanceAfter, creditDirection, effectOn } from "@/lib/ledger/balance";
import { searchWords } from "@/lib/ledger/fold";
import type { Span } from "@/lib/ledger/periods";
import type { Flow, Instant, Minor, PartyAccount } from "@/lib/ledger/types";
import { onlyRow, type Sql } from "../core/sql";
import { ENTRY_SUMS } from "../figures/aggregate";
import { QUARTER_MS, quarterOf } from "../figures/party-totals";
import { DAY_MS } from "../figures/utc-days";
import { noteOrAmountMatch } from "./entry-match";
import {
  allOf,
  entryPage,
  type Condition,
  type EntryKey,
  type ListedEntry,
  type PageRequest,
} from "./entry-pages";

export interface LedgerLine extends ListedEntry {
  /** The party's balance after this entry. */
  balance: Minor;
}

export interface LedgerTotals extends Flow {
  entryCount: number;
  /** The balance before the span, opening balance included. */
  broughtForward: Minor;
  closing: Minor;
}

type Counted = Flow & { entryCount: number };

const NOTHING: Counted = { totalIn: 0, totalOut: 0, entryCount: 0 };

/** What the party's entries before `key` add up to: whole quarters from the stored figures, then the rest. */
async function sumsBefore(sql: Sql, party: PartyAccount, key: EntryKey): Promise<Counted> {
  if (key.occurredAt > party.lastActivityAt) return party;
  return onlyRow<Counted>(
    sql,
    `SELECT sum(total_in) AS totalIn, sum(total_out) AS totalOut, sum(entry_count) AS entryCount FROM (
       SELECT total_in, total_out, entry_count FROM party_quarters WHERE party_id = $party AND quarter < $quarter
       UNION ALL
       SELECT ${ENTRY_SUMS} FROM entries
       WHERE party_id = $party AND deleted_at IS NULL AND occurred_at >= $quarter * ${QUARTER_MS}
         AND (occurred_at, created_at, id) < ($at, $created, $id))`,
    {
      $party: party.id,
      $quarter: quarterOf(key.occurredAt),
      $at: key.occurredAt,
      $created: key.createdAt,
      $id: key.id,
    },
  );
}

const startOf = (at: Instant): EntryKey => ({ occurredAt: at, createdAt: -1, id: "" });

export async function ledgerTotals(sql: Sql, party: PartyAccount, span: Span): Promise<LedgerTotals> {
  const before = span.from > FIRST_INSTANT ? await sumsBefore(sql, party, startOf(span.from)) : NOTHING;
  const through = await sumsBefore(sql, party, startOf(span.to));
  return {
    totalIn: through.totalIn - before.totalIn,
    totalOut: through.totalOut - before.totalOut,
    entryCount: through.entryCount - before.entryCount,
    broughtForward: balanceAfter(party, before),
    closing: balanceAfter(party, through),
  };
}

/** Past this, reading every day's digest costs less than reading each of the party's entries. */
export const LONG_LEDGER = 5000;

function searchConditions({ entryCount }: PartyAccount, words: string[]): Condition[] {
  const matches = words.map(noteOrAmountMatch);
  const exact = matches.map(({ ofEntry }) => ofEntry);
  if (words.length === 0 || entryCount <= LONG_LEDGER) return exact;
  const { clause, params } = allOf(matches.map(({ ofDigest }) => ofDigest));
  const onLikelyDays = `occurred_at / ${DAY_MS} IN (SELECT day FROM day_digests WHERE with_party AND ${clause})`;
  return [{ clause: onLikelyDays, params }, ...exact];
}

/** A page of the party's entries, newest first. A search hides rows, but never changes a running balance. */
export async function ledgerPage(
  sql: Sql,
  party: PartyAccount,
  { span, search = "" }: { span: Span; search?: string },
  page: PageRequest<EntryKey>,
): Promise<LedgerLine[]> {
  const words = searchWords(search);
  const ofParty = { clause: "party_id = ?", params: [party.id] };
  const entries = await entryPage(sql, span, [ofParty, ...searchConditions(party, words)], page);
  const balanceBefore = async (key: EntryKey): Promise<Minor> =>
    balanceAfter(party, await sumsBefore(sql, party, key));

  const lines: LedgerLine[] = [];
  let balance = await balanceBefore(page.after ?? startOf(span.to));
  for (const entry of entries) {
    const effect = effectOn(party.type, entry);
    if (words.length > 0) balance = (await balanceBefore(entry)) + effect;
    lines.push({ ...entry, balance });
    balance -= effect;
  }
  return lines;
}

/** When the oldest credit that payments have not covered was given; "opening" if that is the opening balance. */
export async function dueSince(sql: Sql, party: PartyAccount): Promise<Instant | "opening" | null> {
  if (party.balance <= 0) return null;
  const direction = creditDirection(party.type);
  if (party.balance > (direction === "in" ? party.totalIn : party.totalOut)) return "opening";
  // Payments cover the oldest credits first, so what is due is the newest credits, counted backwards.
  // The rows come in the window's order, so the count stops at the first that reaches the balance.
  const { at } = await onlyRow<{ at: Instant }>(
    sql,
    `WITH reached AS (
       SELECT quarter, since - credit AS later FROM (
         SELECT quarter, total_${direction} AS credit, sum(total_${direction}) OVER (ORDER BY quarter DESC) AS since
         FROM party_quarters WHERE party_id = $party)
       WHERE since >= $due ORDER BY quarter DESC LIMIT 1)
     SELECT occurred_at AS at FROM (
       SELECT occurred_at, sum(amount) OVER (ORDER BY occurred_at DESC ROWS UNBOUNDED PRECEDING) AS since FROM entries
       WHERE party_id = $party AND deleted_at IS NULL AND direction = $direction
         AND occurred_at < (SELECT (quarter + 1) * ${QUARTER_MS} FROM reached))
     WHERE since >= (SELECT $due - later FROM reached) LIMIT 1`,
    { $party: party.id, $due: party.balance, $direction: direction },
  );
  return at;
}
