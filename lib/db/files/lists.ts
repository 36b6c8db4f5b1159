import { HISTORY, type RecordList } from "../changes/fields";
import { columnOf, type Shape } from "../core/shape";
import type { SqlValue } from "../core/sql";
import { DRAWER } from "../counts/fields";
import { ENTRY } from "../entries/fields";
import { NOTE } from "../notes/fields";
import { PARTY } from "../parties/fields";

/** Every list of a snapshot, with the shape of its records. */
export const SHAPES: Record<ListName, Shape<{ id: string }>> = {
  parties: PARTY,
  entries: ENTRY,
  notes: NOTE,
  drawer: DRAWER,
  history: HISTORY,
};

export type ListName = RecordList | "history";

export const LISTS = Object.keys(SHAPES) as ListName[];

export function forEachList<Value>(valueOf: (list: ListName) => Value): Record<ListName, Value> {
  return Object.fromEntries(LISTS.map((list) => [list, valueOf(list)])) as Record<ListName, Value>;
}

/** A record of any list, by its fields' names. */
export type AnyRecord = { id: string } & Record<string, unknown>;

export type Records = Record<ListName, AnyRecord[]>;

export const PAGE_ROWS = 2000;

/** The clauses that page through a list in the order of its key. */
export function beyond(
  list: ListName,
  after?: AnyRecord,
): { condition: string; order: string; params: SqlValue[] } {
  const { key } = SHAPES[list];
  const order = key.map(columnOf).join();
  return {
    order,
    condition: after ? `(${order}) > (${key.map(() => "?").join()})` : "TRUE",
    params: after ? key.map((name) => after[name] as SqlValue) : [],
  };
}
