import * as z from "zod/mini";
import type { RecordList } from "@/lib/db/changes";
import { STAMP_FIELDS, type FieldSpecs } from "@/lib/db/core";
import { forEachList, SHAPES, type AnyRecord, type ListName } from "@/lib/db/files";
import type { TextKey } from "@/lib/i18n/resources";
import { Refusal } from "@/lib/ledger/refusal";
import { instantRule } from "@/lib/ledger/rules";
import { tidyLine } from "@/lib/ledger/text";
import type { Instant } from "@/lib/ledger/types";

// How a record stands in a snapshot. Both ways follow from its fields.

type Values = Record<string, unknown>;

const MAX_QUOTED = 40;

const isoText = (at: unknown): string => new Date(at as Instant).toISOString();

function withIsoTimes(fields: FieldSpecs, values: Values): Values {
  for (const name in values) {
    if (fields[name]?.holds === "time" && values[name] !== null) values[name] = isoText(values[name]);
  }
  return values;
}

/** A deleted record's `updatedAt` is the time of deletion, and an earlier edit's time moves to `editedAt`. */
export function writeRecord(list: ListName, { deletedAt, ...values }: AnyRecord): Values {
  if (list === "history") {
    values.changed = Object.keys(values.earlier as Values);
    values.earlier = withIsoTimes(SHAPES[values.list as RecordList].fields, values.earlier as Values);
  } else {
    // An alarm belongs to one phone.
    if (list === "notes") values.alarmId = null;
    values.deleted = deletedAt !== null;
    if (values.deleted && values.updatedAt !== values.createdAt) values.editedAt = isoText(values.updatedAt);
    values.updatedAt = deletedAt ?? values.updatedAt;
  }
  return withIsoTimes(SHAPES[list].fields, values);
}

// A time with no zone could be any of 38 instants, so it is refused.
export const isoTime = z.pipe(z.pipe(z.iso.datetime({ offset: true }), z.transform(Date.parse)), instantRule);

function snapshotRules(fields: FieldSpecs): Record<string, z.ZodMiniType> {
  const rules = Object.entries(fields).map(([name, field]) => {
    const rule = field.holds === "time" ? isoTime : field.rule();
    return [name, "absent" in field ? z.nullish(rule) : rule];
  });
  return Object.fromEntries(rules) as Record<string, z.ZodMiniType>;
}

const FIELD_RULES = forEachList((list) => snapshotRules(SHAPES[list].fields));
const OF_RECORD = { deleted: z.nullish(z.boolean()), editedAt: z.nullish(isoTime) };
const OF_HISTORY = { changed: z.nullish(z.array(z.string())) };
const RULES = forEachList<z.ZodMiniType<Values>>((list) =>
  z.object({ ...FIELD_RULES[list], ...(list === "history" ? OF_HISTORY : OF_RECORD) }),
);

/** A little of a value from the file, fit to stand in a message. */
function quote(value: unknown): string {
  const text = tidyLine((JSON.stringify(value) ?? "—").slice(0, MAX_QUOTED + 1));
  return text.length > MAX_QUOTED ? `${text.slice(0, MAX_QUOTED)}…` : text;
}

function causeOf(list: ListName, field: string, value: unknown): TextKey {
  if (value === undefined) return `storage.refused.${list}.missing`;
  if (field === "amount" && list === "entries") return "storage.refused.entries.badAmount";
  if (field === "openingBalance") return "storage.refused.parties.badAmount";
  return `storage.refused.${list}.${field.endsWith("At") ? "badDate" : "badField"}`;
}

function refusalOf(list: ListName, record: unknown, number: number, field: unknown): Refusal {
  if (typeof field !== "string") return new Refusal(`storage.refused.${list}.notARecord`, { number });
  const { id, [field]: value } = record as Values;
  return new Refusal(causeOf(list, field, value), { number, field, id: quote(id), value: quote(value) });
}

/** `changed` names the earlier values, since one that was null or empty is absent from a backup. */
function readEarlier({ list, changed, earlier }: Values): Values | undefined {
  const { fields } = SHAPES[list as RecordList];
  const values: Values = {};
  for (const name of (changed ?? []) as string[]) {
    if (!Object.hasOwn(fields, name) || name in STAMP_FIELDS) return undefined;
    const value = FIELD_RULES[list as RecordList][name]?.safeParse((earlier as Values)[name]);
    if (!value?.success) return undefined;
    values[name] = value.data ?? fields[name]?.absent;
  }
  return values;
}

/** `number` is its place in the list, for a refusal to name. */
export function readRecord(list: ListName, record: unknown, number: number): AnyRecord {
  // Format 1 gave a note no time of creation.
  const dated =
    list === "notes" && record instanceof Object
      ? { createdAt: (record as Values).updatedAt, ...record }
      : record;
  const { data: values, error } = RULES[list].safeParse(dated);
  if (error) throw refusalOf(list, dated, number, error.issues[0]?.path[0]);
  const { fields, misfit } = SHAPES[list];
  for (const name in fields) values[name] ??= fields[name]?.absent;
  // A damaged key reads as absent, and may leave another field without its meaning.
  const odd = misfit?.(values as AnyRecord);
  if (odd) values[odd] = fields[odd]?.absent;
  if (list === "history") {
    values.earlier = readEarlier(values);
    if (!values.earlier) throw refusalOf(list, record, number, "earlier");
  } else {
    values.deletedAt = values.deleted ? values.updatedAt : null;
    if (values.deleted) values.updatedAt = values.editedAt ?? values.createdAt;
  }
  return values as AnyRecord;
}
