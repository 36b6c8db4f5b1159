import { searchWords } from "@/lib/ledger/fold";
import type { Direction } from "@/lib/ledger/types";
import type { Sql } from "../core/sql";
import { DAY_MS } from "../figures/utc-days";
import { allOf, amountIn, noteOrAmount, type Condition } from "./entry-pages";

/** Up to here, the parties that a word names are listed once; past it, each entry's party is looked up. */
const FEW_PARTIES = 500;
/** Up to here, the days of those parties' entries are listed; past it, most days have one anyway. */
const FEW_ENTRIES = 5000;

export interface EntryFilter {
  search: string;
  direction: Direction | null;
  withParty: boolean | null;
}

export const NO_FILTER: EntryFilter = { search: "", direction: null, withParty: null };

/** One test in two forms. A day with a matching entry always has a matching digest; the reverse need not hold. */
export interface EntryMatch {
  ofEntry: Condition;
  ofDigest: Condition;
}

export function hasWords({ search }: EntryFilter): boolean {
  return searchWords(search).length > 0;
}

export function narrows(filter: EntryFilter): boolean {
  return filter.direction !== null || filter.withParty !== null || hasWords(filter);
}

const condition = (clause: string, ...params: Condition["params"]): Condition => ({ clause, params });

function either(one: Condition, other: Condition): Condition {
  return condition(`${one.clause} OR ${other.clause}`, ...one.params, ...other.params);
}

// The unary plus keeps SQLite off the index by party, which is not in order of time.
async function partyNameMatch(sql: Sql, word: string): Promise<EntryMatch | null> {
  const parties = await sql.all<{ id: string; entryCount: number }>(
    `SELECT id, entry_count AS entryCount FROM parties
     WHERE instr(name_key, ?) AND entry_count > 0 LIMIT ${FEW_PARTIES + 1}`,
    [word],
  );
  if (parties.length === 0) return null;
  const anyDay = condition("with_party");
  if (parties.length > FEW_PARTIES) {
    const ofEntry = condition("(SELECT instr(name_key, ?) FROM parties WHERE parties.id = party_id)", word);
    return { ofEntry, ofDigest: anyDay };
  }
  const ids = JSON.stringify(parties.map(({ id }) => id));
  const ofEntry = condition("+party_id IN (SELECT value FROM json_each(?))", ids);
  if (parties.reduce((sum, { entryCount }) => sum + entryCount, 0) > FEW_ENTRIES)
    return { ofEntry, ofDigest: anyDay };
  const ofDigest = condition(
    `with_party AND +day IN (
       SELECT occurred_at / ${DAY_MS} FROM entries
       WHERE party_id IN (SELECT value FROM json_each(?)) AND deleted_at IS NULL)`,
    ids,
  );
  return { ofEntry, ofDigest };
}

export function noteOrAmountMatch(word: string): EntryMatch {
  const amount = amountIn(word);
  const inNotes = condition("instr(notes, ?)", word);
  const ofDigest = amount === null ? inNotes : either(inNotes, condition("instr(amounts, ?)", `,${amount},`));
  return { ofEntry: noteOrAmount(word), ofDigest };
}

async function wordMatch(sql: Sql, word: string): Promise<EntryMatch> {
  const { ofEntry, ofDigest } = noteOrAmountMatch(word);
  const named = await partyNameMatch(sql, word);
  if (!named) return { ofEntry, ofDigest };
  return { ofEntry: either(ofEntry, named.ofEntry), ofDigest: either(named.ofDigest, ofDigest) };
}

/** An entry matches if it passes the filters, and each word is in its note or its party's name or is its amount. */
export async function entryMatch(
  sql: Sql,
  { search, direction, withParty }: EntryFilter,
): Promise<EntryMatch> {
  const parts: EntryMatch[] = [];
  if (direction !== null) {
    const same = condition("direction = ?", direction);
    parts.push({ ofEntry: same, ofDigest: same });
  }
  if (withParty !== null) {
    parts.push({
      ofEntry: condition("(party_id IS NOT NULL) = ?", Number(withParty)),
      ofDigest: condition("with_party = ?", Number(withParty)),
    });
  }
  for (const word of searchWords(search)) parts.push(await wordMatch(sql, word));
  return {
    ofEntry: allOf(parts.map(({ ofEntry }) => ofEntry)),
    ofDigest: allOf(parts.map(({ ofDigest }) => ofDigest)),
  };
}

export async function isMatch(sql: Sql, entryId: string, filter: EntryFilter): Promise<boolean> {
  const { clause, params } = (await entryMatch(sql, filter)).ofEntry;
  return (await sql.all(`SELECT 1 FROM entries WHERE id = ? AND ${clause}`, [entryId, ...params])).length > 0;
}
