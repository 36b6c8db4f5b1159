import { searchKeysOf } from "@/lib/ledger/matching/name-book";
import type { Party } from "@/lib/ledger/types";
import { STAMP_COLUMNS, stampsRow, type StoredRow } from "../core/stamps";

const PARTY_COLUMNS = `type, name, phone, opening_balance AS openingBalance, ${STAMP_COLUMNS}`;

export const ACCOUNT_COLUMNS = `${PARTY_COLUMNS}, balance, total_in AS totalIn, total_out AS totalOut,
  entry_count AS entryCount, last_activity_at AS lastActivityAt`;

export function partyRow(party: Party): StoredRow {
  const keys = searchKeysOf(party);
  return {
    ...stampsRow(party),
    type: party.type,
    name: party.name,
    phone: party.phone,
    opening_balance: party.openingBalance,
    name_key: keys.name,
    phone_key: keys.phone,
    sound_key: keys.sounds,
  };
}
