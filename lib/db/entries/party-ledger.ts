import { FIRST_INSTANT } from "@/constants/limits";
import { balanceAfter, countsBy, effectOn } from "@/lib/ledger/balance";
import { lessTally, NO_TALLY, type Tally } from "@/lib/ledger/flow";
import type { Span } from "@/lib/ledger/periods";
import type { Flow, Instant, Minor } from "@/lib/ledger/types";
import type { PageRequest, Sql } from "../core/sql";
import { ENTRY_SUMS } from "../figures/aggregate";
import { STRETCH_MS, stretchOf } from "../figures/stretches";
import type { Party, PartyAccount } from "../parties/fields";
import { hasWords, wordsMatch } from "./entry-match";
import { entryPage, ofParty, type EntryKey, type ListedEntry } from "./entry-pages";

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

/** What the party's entries before each key add up to: whole stretches from the stored figures, then the rest. */
async function sumsBefore(sql: Sql, party: PartyAccount, keys: EntryKey[]): Promise<Tally[]> {
  const known = keys.map(({ occurredAt, id }) => {
    if (occurredAt > party.lastActivityAt) return party;
    return occurredAt <= FIRST_INSTANT && id === "" ? NO_TALLY : undefined;
  });
  if (known.every((tally) => tally !== undefined)) return known;
  return sql.all<Tally>(
    `SELECT sum(total_in) AS totalIn, sum(total_out) AS totalOut, sum(entry_count) AS entryCount FROM (
       SELECT key, total_in, total_out, entry_count FROM json_each($keys) CROSS JOIN party_stretches
         ON party_id = $party AND stretch < value ->> 0
       UNION ALL
       SELECT key, ${ENTRY_SUMS} FROM json_each($keys) AS chosen LEFT JOIN entries INDEXED BY entries_by_party
         ON party_id = $party AND deleted_at IS NULL AND occurred_at >= (value ->> 0) * ${STRETCH_MS}
         AND (occurred_at, created_at, entries.id) < (value ->> 1, value ->> 2, value ->> 3)
       GROUP BY chosen.rowid)
     GROUP BY key ORDER BY key`,
    {
      $party: party.id,
      $keys: JSON.stringify(
        keys.map(({ occurredAt, createdAt, id }) => [stretchOf(occurredAt), occurredAt, createdAt, id]),
      ),
    },
  );
}

const startOf = (at: Instant): EntryKey => ({ occurredAt: at, createdAt: -1, id: "" });

export async function ledgerTotals(sql: Sql, party: PartyAccount, span: Span): Promise<LedgerTotals> {
  const [before = NO_TALLY, through = NO_TALLY] = await sumsBefore(
    sql,
    party,
    [span.from, span.to].map(startOf),
  );
  if (!countsBy(party, span, through)) return { ...NO_TALLY, broughtForward: 0, closing: 0 };
  return {
    ...lessTally(through, before),
    broughtForward: balanceAfter(party, before),
    closing: balanceAfter(party, through),
  };
}

export interface LedgerView {
  span: Span;
  search?: string;
  insideWords?: boolean;
}

async function ledgerEntries(
  sql: Sql,
  { id }: Party,
  { span, search = "", insideWords = false }: LedgerView,
  page: PageRequest<EntryKey>,
): Promise<ListedEntry[]> {
  const words = await wordsMatch(sql, search, { insideWords, names: false });
  return entryPage(sql, span, [ofParty(id), ...words], page);
}

/** Whether a search has to look inside words, since none starts with what was typed. */
export async function needsInsideWords(
  sql: Sql,
  party: Party,
  view: Required<Omit<LedgerView, "insideWords">>,
): Promise<boolean> {
  return hasWords(view) && (await ledgerEntries(sql, party, view, { limit: 1 })).length === 0;
}

/** Without the entries that are dated in the future. */
export async function balanceNow(sql: Sql, party: PartyAccount): Promise<Minor> {
  const [past = NO_TALLY] = await sumsBefore(sql, party, [startOf(Date.now() + 1)]);
  return balanceAfter(party, past);
}

/** A page of the party's entries, newest first. A search hides rows, but never changes a running balance. */
export async function ledgerPage(
  sql: Sql,
  party: PartyAccount,
  view: LedgerView,
  page: PageRequest<EntryKey>,
): Promise<LedgerLine[]> {
  const { span, search = "" } = view;
  const entries = await ledgerEntries(sql, party, view, page);
  if (hasWords({ search })) {
    const sums = await sumsBefore(sql, party, entries);
    return entries.map((entry, place) => ({
      ...entry,
      balance: balanceAfter(party, sums[place] ?? NO_TALLY) + effectOn(party.type, entry),
    }));
  }
  const [through = NO_TALLY] = await sumsBefore(sql, party, [page.after ?? startOf(span.to)]);
  let balance = balanceAfter(party, through);
  return entries.map((entry) => {
    const line = { ...entry, balance };
    balance -= effectOn(party.type, entry);
    return line;
  });
}
