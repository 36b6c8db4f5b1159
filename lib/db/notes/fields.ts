import { array, boolean, object } from "zod/mini";
import { MAX_LENGTH } from "@/constants/limits";
import { instantRule, lineRule, oneOf, orNull, textRule } from "@/lib/ledger/rules";
import { REPEATS, type Instant } from "@/lib/ledger/types";
import { wallClockOf } from "@/lib/reminders/times";
import {
  shapeOf,
  STAMP_FIELDS,
  type FieldSpecs,
  type Shape,
  type Stamps,
  type ValuesOf,
} from "../core/shape";

export const NOTE_FIELDS = {
  title: { rule: () => lineRule(MAX_LENGTH.noteTitle, "rules.titleTooLong", "rules.titleMissing") },
  body: { rule: () => textRule(MAX_LENGTH.noteBody, "rules.bodyTooLong"), absent: "" },
  items: {
    rule: () => array(object({ text: lineRule(MAX_LENGTH.noteBody, "rules.bodyTooLong"), done: boolean() })),
    holds: "json",
    absent: [],
  },
  remindAt: { rule: () => orNull(instantRule), holds: "time", absent: null },
  repeat: { rule: () => oneOf(REPEATS) },
  status: { rule: () => oneOf(["open", "done"]) },
} satisfies FieldSpecs;

export type NoteFields = ValuesOf<typeof NOTE_FIELDS>;
export type Note = NoteFields & Stamps;

export const NOTE: Shape<Note, "notes"> = shapeOf(
  "notes",
  { ...STAMP_FIELDS, ...NOTE_FIELDS },
  { derived: ({ remindAt }) => ({ remind_clock: remindAt === null ? null : wallClockOf(remindAt) }) },
);

/** A note with what this phone alone knows of it. */
export interface ListedNote extends Note {
  alarmId: string | null;
  /** When the owner last changed the note, or opened it while it was overdue. */
  seenAt: Instant;
}
