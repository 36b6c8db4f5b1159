import { foldPhone, foldText } from "@/lib/ledger/fold";
import type { Party } from "@/lib/ledger/types";
import { STAMP_COLUMNS, stampsRow, type StoredRow } from "./stamps";

export const PARTY_COLUMNS = `type, name, phone, opening_balance AS openingBalance, ${STAMP_COLUMNS}`;

export const ACCOUNT_COLUMNS = `${PARTY_COLUMNS}, balance, total_in AS totalIn, total_out AS totalOut,
  entry_count AS entryCount, last_activity_at AS lastActivityAt`;

export function partyRow(party: Party): StoredRow {
  return {
    ...stampsRow(party),
    type: party.type,
    name: party.name,
    phone: party.phone,
    opening_balance: party.openingBalance,
    name_key: foldText(party.name),
    phone_key: foldPhone(party.phone ?? ""),
  };
}
