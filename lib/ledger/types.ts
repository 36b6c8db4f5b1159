/** An integer count of the currency's hundredths. */
export type Minor = number;
/** Milliseconds since 1970, UTC. */
export type Instant = number;

export const PARTY_TYPES = ["customer", "supplier"] as const;
export type PartyType = (typeof PARTY_TYPES)[number];

/** "in" is Got or Cash In; "out" is Gave or Cash Out. */
export const DIRECTIONS = ["in", "out"] as const;
export type Direction = (typeof DIRECTIONS)[number];

export const REPEATS = ["none", "daily", "weekly", "monthly"] as const;
export type Repeat = (typeof REPEATS)[number];

export interface Stamps {
  id: string;
  createdAt: Instant;
  /** The last edit. Deleting and putting back leave it alone. */
  updatedAt: Instant;
  /** A party and the entries deleted with it share one value. */
  deletedAt: Instant | null;
}

export interface PartyFields {
  type: PartyType;
  name: string;
  phone: string | null;
  /** Negative for an advance. */
  openingBalance: Minor;
}
export interface Party extends PartyFields, Stamps {}

export interface Flow {
  totalIn: Minor;
  totalOut: Minor;
}

/** A party with its figures. */
export interface PartyAccount extends Party, Flow {
  balance: Minor;
  entryCount: number;
  /** The latest entry's time, or else when the party was added. */
  lastActivityAt: Instant;
}

export interface EntryFields {
  partyId: string | null;
  direction: Direction;
  amount: Minor;
  occurredAt: Instant;
  note: string;
}
export interface Entry extends EntryFields, Stamps {}

export interface ChecklistItem {
  text: string;
  done: boolean;
}

export interface Note {
  id: string;
  title: string;
  body: string;
  items: ChecklistItem[];
  remindAt: Instant | null;
  repeat: Repeat;
  alarmId: string | null;
  status: "open" | "done";
  updatedAt: Instant;
}
