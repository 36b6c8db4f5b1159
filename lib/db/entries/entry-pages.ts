import { readAmount } from "@/lib/ledger/amount";
import type { Span } from "@/lib/ledger/periods";
import type { PageRequest, Sql, SqlValue } from "../core/sql";
import { ENTRY, type Entry } from "./fields";

export interface ListedEntry extends Entry {
  partyName: string | null;
}

export type EntryKey = Pick<Entry, "occurredAt" | "createdAt" | "id">;

/** Part of a WHERE clause on `entries`, with its positional values. */
export interface Condition {
  clause: string;
  params: SqlValue[];
}

export function allOf(conditions: Condition[]): Condition {
  return {
    clause: conditions.map(({ clause }) => `(${clause})`).join(" AND ") || "TRUE",
    params: conditions.flatMap(({ params }) => params),
  };
}

/** The amount that a search word names, if any. */
export function amountIn(word: string): number | null {
  const amount = readAmount(word);
  return typeof amount === "number" ? amount : null;
}

/** A folded word is in the note, or is the amount. */
export function noteOrAmount(word: string): Condition {
  return { clause: "instr(note_key, ?) OR amount = ?", params: [word, amountIn(word)] };
}

/** The key below which a page begins. */
export function pageStart(span: Span, after: EntryKey | undefined): SqlValue[] {
  return after && after.occurredAt < span.to
    ? [after.occurredAt, after.createdAt, after.id]
    : [span.to, -1, ""];
}

/** Live entries in a span, newest first. */
export function entryPage(
  sql: Sql,
  span: Span,
  conditions: Condition[],
  { after, limit }: PageRequest<EntryKey>,
): Promise<ListedEntry[]> {
  const { clause, params } = allOf(conditions);

  return sql.all<ListedEntry>(
    `SELECT ${ENTRY.columns}, (SELECT name FROM parties WHERE parties.id = party_id) AS partyName
     FROM entries
     WHERE deleted_at IS NULL AND occurred_at >= ? AND (occurred_at, created_at, id) < (?, ?, ?) AND ${clause}
     ORDER BY occurred_at DESC, created_at DESC, id DESC LIMIT ?`,
    [span.from, ...pageStart(span, after), ...params, limit],
  );
}
