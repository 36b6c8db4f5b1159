import { foldText } from "@/lib/ledger/fold";
import type { Entry } from "@/lib/ledger/types";
import { STAMP_COLUMNS, stampsRow, type StoredRow } from "./stamps";

export const ENTRY_COLUMNS = `party_id AS partyId, direction, amount, occurred_at AS occurredAt, note, ${STAMP_COLUMNS}`;

export function entryRow(entry: Entry): StoredRow {
  return {
    ...stampsRow(entry),
    party_id: entry.partyId,
    direction: entry.direction,
    amount: entry.amount,
    occurred_at: entry.occurredAt,
    note: entry.note,
    note_key: foldText(entry.note),
  };
}
