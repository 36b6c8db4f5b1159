import * as z from "zod/mini";
import type { RecordList } from "@/lib/db/changes";
import { absentValues, STAMP_FIELDS, type FieldSpecs } from "@/lib/db/core";
import { SHAPES, type AnyRecord, type ListName } from "@/lib/db/files";
import type { TextKey } from "@/lib/i18n/resources";
import { Refusal } from "@/lib/ledger/refusal";
import { instantRule } from "@/lib/ledger/rules";
import { tidyLine } from "@/lib/ledger/text";
import type { Instant } from "@/lib/ledger/types";

// How a record stands in a snapshot. Both ways follow from its fields.

type Values = Record<string, unknown>;

const MAX_QUOTED = 40;

export const isoText = (at: unknown): string => new Date(at as Instant).toISOString();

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

/** How one list's records are checked. */
interface Rules {
  fields: Record<string, z.ZodMiniType>;
  record: z.ZodMiniType<Values>;
  /** The fields that may be left out. */
  optional: string[];
}

type RulesOfLists = (list: ListName) => Rules;

/** Compiled rules run several times as fast, and each list's are compiled when its first record is met. */
function rulesWith(time: z.ZodMiniType, extras: (list: ListName) => Rules["fields"]): RulesOfLists {
  const made: Partial<Record<ListName, Rules>> = {};
  function make(list: ListName): Rules {
    const specs = SHAPES[list].fields;
    const fields: Rules["fields"] = {};
    for (const [name, field] of Object.entries(specs)) {
      const rule = field.holds === "time" ? time : field.rule();
      fields[name] = "absent" in field ? z.nullish(rule) : rule;
    }
    const record = z.compile(z.object({ ...fields, ...extras(list) }));
    return { fields, record, optional: Object.keys(absentValues(specs)) };
  }
  return (list) => (made[list] ??= make(list));
}

const OF_RECORD = { deleted: z.nullish(z.boolean()), editedAt: z.nullish(isoTime) };
const OF_HISTORY = { changed: z.nullish(z.array(z.string())) };
const plainRules = rulesWith(isoTime, (list) => (list === "history" ? OF_HISTORY : OF_RECORD));
const packedRules = rulesWith(instantRule, () => ({}));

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
function readEarlier(rulesOf: RulesOfLists, { list, changed, earlier }: Values): Values | undefined {
  const { fields } = SHAPES[list as RecordList];
  const values: Values = {};
  for (const name of (changed ?? Object.keys(earlier as Values)) as string[]) {
    if (!Object.hasOwn(fields, name) || name in STAMP_FIELDS) return undefined;
    const value = rulesOf(list as RecordList).fields[name]?.safeParse((earlier as Values)[name]);
    if (!value?.success) return undefined;
    values[name] = value.data ?? fields[name]?.absent;
  }
  return values;
}

function checked(rulesOf: RulesOfLists, list: ListName, record: unknown, number: number): AnyRecord {
  const rules = rulesOf(list);
  const { data: values, error } = rules.record.safeParse(record);
  if (error) throw refusalOf(list, record, number, error.issues[0]?.path[0]);
  const { fields, misfit } = SHAPES[list];
  for (const name of rules.optional) values[name] ??= fields[name]?.absent;
  // A damaged key reads as absent, and may leave another field without its meaning.
  const odd = misfit?.(values as AnyRecord);
  if (odd) values[odd] = fields[odd]?.absent;
  if (list === "history") {
    values.earlier = readEarlier(rulesOf, values);
    if (!values.earlier) throw refusalOf(list, record, number, "earlier");
  }
  return values as AnyRecord;
}

/** `number` is its place in the list, for a refusal to name. */
export function readRecord(list: ListName, record: unknown, number: number): AnyRecord {
  // Format 1 gave a note no time of creation.
  const dated =
    list === "notes" && record instanceof Object
      ? { createdAt: (record as Values).updatedAt, ...record }
      : record;
  const values = checked(plainRules, list, dated, number);
  if (list !== "history") {
    values.deletedAt = values.deleted ? values.updatedAt : null;
    if (values.deleted) values.updatedAt = values.editedAt ?? values.createdAt;
  }
  return values;
}

/** A pack holds a record's fields as they are stored. */
export function readPackedRecord(list: ListName, record: object, number: number): AnyRecord {
  return checked(packedRules, list, record, number);
}
