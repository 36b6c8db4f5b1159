import { searchWords } from "@/lib/ledger/fold";
import type { Direction } from "@/lib/ledger/types";
import type { Sql } from "../core/sql";
import { allOf, noteOrAmount, type Condition } from "./entry-pages";

export interface EntryFilter {
  search: string;
  direction: Direction | null;
  withParty: boolean | null;
}

export const NO_FILTER: EntryFilter = { search: "", direction: null, withParty: null };

export function hasWords({ search }: EntryFilter): boolean {
  return searchWords(search).length > 0;
}

export function narrows(filter: EntryFilter): boolean {
  return filter.direction !== null || filter.withParty !== null || hasWords(filter);
}

async function wordMatch(sql: Sql, word: string): Promise<Condition> {
  const { clause, params } = noteOrAmount(word);
  const named = "SELECT id FROM parties WHERE instr(name_key, ?)";
  if ((await sql.all(`${named} LIMIT 1`, [word])).length === 0) return { clause, params };
  // The unary plus keeps SQLite off the index by party, which is not in order of time.
  return { clause: `${clause} OR +party_id IN (${named})`, params: [...params, word] };
}

/** An entry matches if it passes the filters, and each word is in its note or its party's name or is its amount. */
export async function entryMatch(
  sql: Sql,
  { search, direction, withParty }: EntryFilter,
): Promise<Condition> {
  const parts: Condition[] = [];
  if (direction !== null) parts.push({ clause: "direction = ?", params: [direction] });
  if (withParty !== null) parts.push({ clause: "(party_id IS NOT NULL) = ?", params: [Number(withParty)] });
  for (const word of searchWords(search)) parts.push(await wordMatch(sql, word));
  return allOf(parts);
}

export async function isMatch(sql: Sql, entryId: string, filter: EntryFilter): Promise<boolean> {
  const { clause, params } = await entryMatch(sql, filter);
  return (await sql.all(`SELECT 1 FROM entries WHERE id = ? AND ${clause}`, [entryId, ...params])).length > 0;
}
