import { MAX_AMOUNT, MAX_LENGTH } from "@/constants/limits";
import type { Tally } from "@/lib/ledger/flow";
import { searchKeysOf } from "@/lib/ledger/matching/name-book";
import { amountRule, lineRule, oneOf, orNull } from "@/lib/ledger/rules";
import { PARTY_TYPES, type Instant, type Minor } from "@/lib/ledger/types";
import {
  shapeOf,
  STAMP_FIELDS,
  type FieldSpecs,
  type Shape,
  type Stamps,
  type ValuesOf,
} from "../core/shape";
import type { SqlRow } from "../core/sql";

export const PARTY_FIELDS = {
  type: { rule: () => oneOf(PARTY_TYPES) },
  name: { rule: () => lineRule(MAX_LENGTH.partyName, "rules.nameTooLong", "rules.nameMissing") },
  phone: { rule: () => orNull(lineRule(MAX_LENGTH.phone, "rules.phoneTooLong")), absent: null },
  /** Negative for an advance. */
  openingBalance: { rule: () => amountRule(-MAX_AMOUNT) },
} satisfies FieldSpecs;

export type PartyFields = ValuesOf<typeof PARTY_FIELDS>;
export type Party = PartyFields & Stamps;

export function partyKeyColumns(party: Pick<Party, "name" | "phone">): SqlRow {
  const { name, phone, sounds } = searchKeysOf(party);
  return { name_key: name, phone_key: phone, sound_key: sounds };
}

export const PARTY: Shape<Party, "parties"> = shapeOf(
  "parties",
  { ...STAMP_FIELDS, ...PARTY_FIELDS },
  { derived: partyKeyColumns },
);

/** A party with its stored figures. */
export interface PartyAccount extends Party, Tally {
  balance: Minor;
  /** The latest entry's time, or else when the party was added. */
  lastActivityAt: Instant;
}

export const ACCOUNT_COLUMNS = `${PARTY.columns}, balance, total_in AS totalIn, total_out AS totalOut,
  entry_count AS entryCount, last_activity_at AS lastActivityAt`;
