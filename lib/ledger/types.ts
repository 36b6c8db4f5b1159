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

export interface Flow {
  totalIn: Minor;
  totalOut: Minor;
}

/** What the rules need to know of an entry. */
export interface Movement {
  direction: Direction;
  amount: Minor;
}
