import { LANGUAGES } from "@/constants/choices";
import { MAX_AMOUNT, MAX_LENGTH } from "@/constants/limits";
import type { Tally } from "@/lib/ledger/flow";
import { searchKeysOf } from "@/lib/ledger/matching/name-book";
import { amountRule, dayRule, instantRule, lineRule, oneOf, orNull } from "@/lib/ledger/rules";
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
  /** It warns, and never refuses an entry. */
  creditLimit: { rule: () => orNull(amountRule(0)), absent: null },
  /** Of the messages that it is sent. Without one, they are in the app's. */
  language: { rule: () => orNull(oneOf(LANGUAGES)), absent: null },
  /** The local day on which its due is to be paid. */
  promisedOn: { rule: () => orNull(dayRule), absent: null },
  /** When a reminder was last opened for sending. Whether it was sent is not known. */
  remindedAt: { rule: () => orNull(instantRule), holds: "time", absent: null },
  archivedAt: { rule: () => orNull(instantRule), holds: "time", absent: null },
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
  /** When the oldest credit that is still unpaid was given. */
  dueSince: Instant | null;
}

export const ACCOUNT_COLUMNS = `${PARTY.columns}, balance, total_in AS totalIn, total_out AS totalOut,
  entry_count AS entryCount, last_activity_at AS lastActivityAt, due_since AS dueSince`;

/** The condition for a party that lists show. A search finds archived ones too. */
export const LISTED = "deleted_at IS NULL AND archived_at IS NULL";
