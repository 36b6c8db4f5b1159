import { MAX_LENGTH } from "@/constants/limits";
import { foldText } from "@/lib/ledger/fold";
import { MODES, movesMoney } from "@/lib/ledger/modes";
import { amountRule, idRule, instantRule, oneOf, orNull, textRule } from "@/lib/ledger/rules";
import { DIRECTIONS } from "@/lib/ledger/types";
import {
  shapeOf,
  STAMP_FIELDS,
  type FieldSpecs,
  type Shape,
  type Stamps,
  type ValuesOf,
} from "../core/shape";

export const ENTRY_FIELDS = {
  partyId: { rule: () => orNull(idRule), absent: null },
  direction: { rule: () => oneOf(DIRECTIONS) },
  amount: { rule: () => amountRule(1) },
  mode: { rule: () => oneOf(MODES), absent: "cash" },
  occurredAt: { rule: () => instantRule, holds: "time" },
  note: { rule: () => textRule(MAX_LENGTH.entryNote, "rules.noteTooLong"), absent: "" },
} satisfies FieldSpecs;

export type EntryFields = ValuesOf<typeof ENTRY_FIELDS>;
export type Entry = EntryFields & Stamps;

export const ENTRY: Shape<Entry, "entries"> = shapeOf(
  "entries",
  { ...STAMP_FIELDS, ...ENTRY_FIELDS },
  {
    key: ["occurredAt", "createdAt", "id"],
    misfit: ({ partyId, mode }) => (partyId === null && !movesMoney(mode) ? "mode" : undefined),
    derived: ({ note }) => ({ note_key: foldText(note) }),
  },
);
