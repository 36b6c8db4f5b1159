import { int, record, string, unknown } from "zod/mini";
import { idRule, instantRule, oneOf, orNull } from "@/lib/ledger/rules";
import { shapeOf, type FieldSpecs, type Shape, type ValuesOf } from "../core/shape";

/** The lists of the owner's records. */
export const RECORD_LISTS = ["parties", "entries", "notes", "drawer"] as const;
export type RecordList = (typeof RECORD_LISTS)[number];

/** A line of history is one change to one record. Adding a record needs none: the record itself says it. */
const HISTORY_FIELDS = {
  id: { rule: () => idRule },
  list: { rule: () => oneOf(RECORD_LISTS) },
  recordId: { rule: () => idRule },
  /** Counts a record's changes, since the phone's clock may not run forwards. */
  serial: { rule: () => int() },
  deed: { rule: () => oneOf(["edited", "deleted", "restored"]) },
  changedAt: { rule: () => instantRule, holds: "time" },
  /** The party on whose ledger the record then stood. */
  partyId: { rule: () => orNull(idRule), absent: null },
  /** The values that an edit replaced, and no others. */
  earlier: { rule: () => record(string(), unknown()), holds: "json", absent: {} },
} satisfies FieldSpecs;

export type HistoryLine = ValuesOf<typeof HISTORY_FIELDS>;

export const HISTORY: Shape<HistoryLine, "history"> = shapeOf("history", HISTORY_FIELDS);
