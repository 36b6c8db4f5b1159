import type { output, ZodMiniType } from "zod/mini";
import { idRule, instantRule, orNull } from "@/lib/ledger/rules";
import { GIVEN, jsonRows, type Sql, type SqlRow, type SqlValue } from "./sql";

/** One stored value of a record. Its column is its name in snake case, and its snapshot key is its name. */
export interface FieldSpec<Value = unknown> {
  /** What it may hold, in a form or a snapshot. A function, so that start-up does not load the rules. */
  rule(): ZodMiniType<Value>;
  /** A time is ISO text in a snapshot. JSON is text in its column. */
  holds?: "time" | "json";
  /** What a snapshot means by leaving it out, as Firebase does nulls and empty lists. Without it, the key is required. */
  absent?: Value;
}

export type FieldSpecs = Record<string, FieldSpec>;

export type ValuesOf<Specs extends FieldSpecs> = {
  [Name in keyof Specs]: output<ReturnType<Specs[Name]["rule"]>>;
};

type OptionalValues<Specs extends FieldSpecs> = {
  [Name in keyof Specs as Specs[Name] extends { absent: unknown } ? Name : never]: ValuesOf<Specs>[Name];
};

/** What each of the owner's records has beside its own fields. */
export const STAMP_FIELDS = {
  id: { rule: () => idRule },
  createdAt: { rule: () => instantRule, holds: "time" },
  /** The last edit. Deleting and putting back leave it alone. */
  updatedAt: { rule: () => instantRule, holds: "time" },
  /** A party and the entries deleted with it share one value. */
  deletedAt: { rule: () => orNull(instantRule), holds: "time", absent: null },
} satisfies FieldSpecs;

export type Stamps = ValuesOf<typeof STAMP_FIELDS>;

/** All that follows from a record's fields. */
export interface Shape<Stored, List extends string = string> {
  /** Its table, and its list in a snapshot. */
  list: List;
  fields: FieldSpecs;
  /** The fields in whose order the table can be paged. */
  key: string[];
  /** For SELECT, where no field holds JSON. */
  columns: string;
  /** For `jsonRows`. */
  pairs: string;
  row(record: Stored): SqlRow;
  /** The field, if any, whose value does not go with the others. */
  misfit?(record: Stored): string | undefined;
}

export function columnOf(field: string): string {
  return field.replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`);
}

/** `derived` gives the columns that are worked out from the fields, such as search keys. */
export function shapeOf<List extends string, Specs extends FieldSpecs>(
  list: List,
  fields: Specs,
  {
    derived,
    ...options
  }: Partial<Pick<Shape<ValuesOf<Specs>>, "key" | "misfit">> & {
    derived?(record: ValuesOf<Specs>): SqlRow;
  } = {},
): Shape<ValuesOf<Specs>, List> {
  const parts = Object.entries(fields).map(([name, { holds }]) => ({
    name,
    column: columnOf(name),
    isJson: holds === "json",
  }));
  return {
    list,
    fields,
    key: ["id"],
    ...options,
    columns: parts.map(({ name, column }) => `${column} AS ${name}`).join(),
    pairs: parts
      .map(({ name, column, isJson }) => `'${name}', ${isJson ? `json(${column})` : column}`)
      .join(),
    row(record) {
      const row: SqlRow = {};
      for (const { name, column, isJson } of parts) {
        row[column] = isJson ? JSON.stringify(record[name]) : (record[name] as SqlValue);
      }
      return Object.assign(row, derived?.(record));
    },
  };
}

export function rulesOf<Specs extends FieldSpecs>(
  fields: Specs,
): { [Name in keyof Specs]: ReturnType<Specs[Name]["rule"]> } {
  const rules = Object.entries(fields).map(([name, field]) => [name, field.rule()]);
  return Object.fromEntries(rules) as { [Name in keyof Specs]: ReturnType<Specs[Name]["rule"]> };
}

/** The values of the fields that may be left out. */
export function absentValues<Specs extends FieldSpecs>(fields: Specs): OptionalValues<Specs> {
  const optional = Object.entries(fields).filter(([, field]) => "absent" in field);
  return Object.fromEntries(optional.map(([name, { absent }]) => [name, absent])) as OptionalValues<Specs>;
}

export function pick(values: Record<string, unknown>, names: string[]): Record<string, unknown> {
  return Object.fromEntries(names.map((name) => [name, values[name]]));
}

/** Only these fields of a record. */
export function valuesOf<Specs extends FieldSpecs>(fields: Specs, record: ValuesOf<Specs>): ValuesOf<Specs> {
  return pick(record, Object.keys(fields)) as ValuesOf<Specs>;
}

/** Finds deleted records too. */
export async function findRecords<Stored extends Stamps>(
  sql: Sql,
  { list, pairs }: Shape<Stored>,
  ids: string[],
): Promise<Map<string, Stored>> {
  const found = await jsonRows<Stored>(sql, pairs, `SELECT * FROM ${list} WHERE id IN ${GIVEN}`, [
    JSON.stringify(ids),
  ]);
  return new Map(found.map((record) => [record.id, record]));
}
