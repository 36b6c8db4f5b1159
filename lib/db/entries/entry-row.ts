import { foldText } from "@/lib/ledger/fold";
import type { Entry, EntryFields } from "@/lib/ledger/types";
import type { SqlValue } from "../core/sql";
import { STAMP_COLUMNS, stampsRow, type StoredRow } from "../core/stamps";

export const ENTRY_COLUMNS = `party_id AS partyId, direction, amount, occurred_at AS occurredAt, note, ${STAMP_COLUMNS}`;

export const FIELD_COLUMNS = ["party_id", "direction", "amount", "occurred_at", "note", "note_key"] as const;

export function entryFieldsRow(entry: EntryFields): Record<(typeof FIELD_COLUMNS)[number], SqlValue> {
  return {
    party_id: entry.partyId,
    direction: entry.direction,
    amount: entry.amount,
    occurred_at: entry.occurredAt,
    note: entry.note,
    note_key: foldText(entry.note),
  };
}

export function entryRow(entry: Entry): StoredRow {
  return { ...stampsRow(entry), ...entryFieldsRow(entry) };
}
