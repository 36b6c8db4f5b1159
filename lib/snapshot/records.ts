import * as z from "zod/mini";
import { LANGUAGES } from "@/constants/choices";
import type { ListName } from "@/lib/db/files";
import type { TextKey } from "@/lib/i18n/resources";
import type { NumberStyle } from "@/lib/ledger/money";
import { Refusal } from "@/lib/ledger/refusal";
import { entryRules, instantRule, noteRules, partyRules } from "@/lib/ledger/rules";
import { readSymbol } from "@/lib/ledger/symbol";
import { tidyLine } from "@/lib/ledger/text";
import type { Entry, Instant, Note, Party, Stamps } from "@/lib/ledger/types";
import { SNAPSHOT_VERSION } from "./format";

export interface SnapshotHead {
  exportedAt: Instant;
  deviceId: string;
  settings: NumberStyle;
}

const MAX_QUOTED = 40;

const id = z.string().check(z.regex(/^[!-~]{1,128}$/));
// A time with no zone could be any of 38 instants, so it is refused.
const time = z.pipe(z.pipe(z.iso.datetime({ offset: true }), z.transform(Date.parse)), instantRule);
const stamps = {
  id,
  createdAt: time,
  updatedAt: time,
  editedAt: z.nullish(time),
  deleted: z.nullish(z.boolean()),
};

const partyRecord = z.object({ ...stamps, ...partyRules, phone: z.nullish(partyRules.phone) });
const entryRecord = z.object({
  ...stamps,
  ...entryRules,
  partyId: z.nullish(id),
  occurredAt: time,
  note: z.nullish(entryRules.note),
});
const noteRecord = z.object({
  id,
  ...noteRules,
  body: z.nullish(noteRules.body),
  items: z.nullish(noteRules.items),
  remindAt: z.nullish(time),
  updatedAt: time,
});
const head = z.object({
  exportedAt: time,
  deviceId: z.string().check(z.maxLength(128)),
  settings: z.object({ language: z.enum(LANGUAGES), currencySymbol: z.string() }),
});

/** A little of a value from the file, fit to stand in a message. */
function quote(value: unknown): string {
  const text = tidyLine((JSON.stringify(value) ?? "—").slice(0, MAX_QUOTED + 1));
  return text.length > MAX_QUOTED ? `${text.slice(0, MAX_QUOTED)}…` : text;
}

function causeOf(list: ListName, field: string, value: unknown): TextKey {
  if (value === undefined) return `storage.refused.${list}.missing`;
  if (field === "amount") return "storage.refused.entries.badAmount";
  if (field === "openingBalance") return "storage.refused.parties.badAmount";
  return `storage.refused.${list}.${field.endsWith("At") ? "badDate" : "badField"}`;
}

function checked<Value>(rules: z.ZodMiniType<Value>, record: unknown, list: ListName, number: number): Value {
  const { data, error } = rules.safeParse(record);
  if (!error) return data;
  const field = error.issues[0]?.path[0];
  if (typeof field !== "string") throw new Refusal(`storage.refused.${list}.notARecord`, { number });
  const { id, [field]: value } = record as Record<string, unknown>;
  throw new Refusal(causeOf(list, field, value), { number, field, id: quote(id), value: quote(value) });
}

/** The reverse of how lib/db/frozen-view.ts writes a deletion. */
function stampsOf(record: z.output<z.ZodMiniObject<typeof stamps>>): Stamps {
  const { id, createdAt, updatedAt, editedAt, deleted } = record;
  return deleted
    ? { id, createdAt, updatedAt: editedAt ?? createdAt, deletedAt: updatedAt }
    : { id, createdAt, updatedAt, deletedAt: null };
}

export function readParty(record: unknown, number: number): Party {
  const party = checked(partyRecord, record, "parties", number);
  const { type, name, phone, openingBalance } = party;
  return Object.assign(stampsOf(party), { type, name, phone: phone || null, openingBalance });
}

export function readEntry(record: unknown, number: number): Entry {
  const entry = checked(entryRecord, record, "entries", number);
  const { partyId = null, direction, amount, occurredAt, note } = entry;
  return Object.assign(stampsOf(entry), { partyId, direction, amount, occurredAt, note: note ?? "" });
}

export function readNote(record: unknown, number: number): Note {
  const { body, items, remindAt = null, ...note } = checked(noteRecord, record, "notes", number);
  return { ...note, body: body ?? "", items: items ?? [], remindAt, alarmId: null };
}

export function checkVersion(version: unknown): void {
  if (Number.isInteger(version) && Number(version) > SNAPSHOT_VERSION) throw new Refusal("common.updateApp");
  if (version !== SNAPSHOT_VERSION) throw new Refusal("storage.refused.notACopy");
}

export function readHead(fields: Record<string, unknown>): SnapshotHead {
  const { data, error } = head.safeParse(fields);
  if (error) {
    const path = error.issues[0]?.path ?? [];
    if (path.length === 1 && fields[String(path[0])] === undefined)
      throw new Refusal("storage.refused.notACopy");
    throw new Refusal("storage.refused.badPart", { part: path.join(".") });
  }
  const currencySymbol = readSymbol(data.settings.currencySymbol);
  if (currencySymbol instanceof Refusal) {
    throw new Refusal("storage.refused.badPart", { part: "settings.currencySymbol" });
  }
  return { ...data, settings: { ...data.settings, currencySymbol } };
}
