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

function joined(conditions: Condition[], operator: string): Condition {
  return {
    clause: conditions.map(({ clause }) => `(${clause})`).join(operator) || "TRUE",
    params: conditions.flatMap(({ params }) => params),
  };
}

export const allOf = (conditions: Condition[]): Condition => joined(conditions, " AND ");
export const anyOf = (conditions: Condition[]): Condition => joined(conditions, " OR ");

export const ofParty = (id: string): Condition => ({ clause: "party_id = ?", params: [id] });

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

/** The keys of the entry at this place, counted from the oldest, and of the one after it. */
export function keysFrom(sql: Sql, span: Span, conditions: Condition[], place: number): Promise<EntryKey[]> {
  const { clause, params } = allOf(conditions);
  return sql.all<EntryKey>(
    `SELECT occurred_at AS occurredAt, created_at AS createdAt, id FROM entries
     WHERE deleted_at IS NULL AND occurred_at >= ? AND occurred_at < ? AND ${clause}
     ORDER BY occurred_at, created_at, id LIMIT 2 OFFSET ?`,
    [span.from, span.to, ...params, place],
  );
}
