import { searchWords } from "@/lib/ledger/fold";
import type { Mode } from "@/lib/ledger/modes";
import { searchTerms } from "@/lib/ledger/search-terms";
import type { Direction } from "@/lib/ledger/types";
import type { Sql } from "../core/sql";
import type { Party } from "../parties/fields";
import { preferences } from "../settings/preferences";
import { allOf, anyOf, type Condition } from "./entry-pages";

export interface EntryFilter {
  search: string;
  direction: Direction | null;
  mode: Mode | null;
  withParty: boolean | null;
  party: Pick<Party, "id" | "name"> | null;
}

export const NO_FILTER: EntryFilter = {
  search: "",
  direction: null,
  mode: null,
  withParty: null,
  party: null,
};

export function hasWords({ search }: Pick<EntryFilter, "search">): boolean {
  return searchWords(search).length > 0;
}

export function narrows({ search, ...choices }: EntryFilter): boolean {
  return Object.values(choices).some((choice) => choice !== null) || hasWords({ search });
}

/** The letters and marks of scripts that part their words, as ranges for GLOB. Dandas and ৳ are left out. */
const LETTERS = "a-z\u00c0-\u0963\u0971-\u09f1\u09f4-\u1fff";

/** What stands before the start of a word. A number does not start after the comma of 1,500. */
function wordStarts(text: string): string[] {
  if (/^\d/.test(text)) return ["[^0-9,.]", "[^0-9][,.]"];
  return /^\p{L}/u.test(text) ? [`[^${LETTERS}]`] : [""];
}

function holdsText(column: string, text: string, insideWords: boolean): Condition {
  const anywhere = { clause: `instr(${column}, ?)`, params: [text] };
  if (insideWords) return anywhere;
  const patterns = wordStarts(text).map((start) => `*${start}${text.replace(/[*?[]/g, "[$&]")}*`);
  return allOf([
    anywhere,
    { clause: patterns.map(() => `'  ' || ${column} GLOB ?`).join(" OR "), params: patterns },
  ]);
}

/** Each term is in the note or is the amount, or with `names`, is in the party's name. */
export async function wordsMatch(
  sql: Sql,
  search: string,
  { insideWords, names }: { insideWords: boolean; names: boolean },
): Promise<Condition[]> {
  if (!hasWords({ search })) return [];
  const matches: Condition[] = [];
  // The owner's symbol matters only beside a number.
  const symbol = /\p{N}/u.test(search) ? (await preferences.read(sql)).currencySymbol : "";
  for (const { text, amount } of searchTerms(search, symbol)) {
    const places = [holdsText("note_key", text, insideWords)];
    if (amount !== null) places.push({ clause: "amount = ?", params: [amount] });
    const { clause, params } = holdsText("name_key", text, insideWords);
    const named = `SELECT id FROM parties WHERE ${clause}`;
    // The unary plus keeps SQLite off the index by party, which is not in order of time.
    if (names && (await sql.all(`${named} LIMIT 1`, params)).length > 0)
      places.push({ clause: `+party_id IN (${named})`, params });
    matches.push(anyOf(places));
  }
  return matches;
}

export async function entryMatch(sql: Sql, filter: EntryFilter, insideWords: boolean): Promise<Condition> {
  const { search, direction, mode, withParty, party } = filter;
  const chosen = {
    direction,
    mode,
    party_id: party?.id ?? null,
    "(party_id IS NOT NULL)": withParty === null ? null : Number(withParty),
  };
  return allOf([
    ...Object.entries(chosen).flatMap(([column, value]) =>
      value === null ? [] : { clause: `${column} = ?`, params: [value] },
    ),
    ...(await wordsMatch(sql, search, { insideWords, names: true })),
  ]);
}

export async function isMatch(sql: Sql, entryId: string, filter: EntryFilter): Promise<boolean> {
  const { clause, params } = await entryMatch(sql, filter, false);
  return (await sql.all(`SELECT 1 FROM entries WHERE id = ? AND ${clause}`, [entryId, ...params])).length > 0;
}
