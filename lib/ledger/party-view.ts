import type { Minor, PartyType } from "./types";

export const PARTY_FILTERS = ["all", "owes-me", "i-owe", "settled"] as const;
export type PartyFilter = (typeof PARTY_FILTERS)[number];

/** Which parties a list shows. With no side, it shows both. */
export interface PartyScope {
  side?: PartyType;
  filter: PartyFilter;
}

/** The parties of one type whose balances have one sign. */
export interface PartyGroup {
  type: PartyType;
  sign: -1 | 0 | 1;
  count: number;
  balance: Minor;
}

export type PartyTally = Pick<PartyGroup, "count" | "balance">;

export interface BookTotals {
  willGet: Minor;
  /** Negative when the advances paid to suppliers are more than their dues. */
  willPay: Minor;
  /** How much advances paid to suppliers have taken off `willPay`. */
  advancesPaid: Minor;
}

/** The sign of the balances that a filter lets through. */
export const FILTER_SIGNS = { all: undefined, "owes-me": 1, "i-owe": 1, settled: 0 } as const;

const FILTER_SIDES: Partial<Record<PartyFilter, PartyType>> = { "owes-me": "customer", "i-owe": "supplier" };

export const otherSide = (side: PartyType): PartyType => (side === "customer" ? "supplier" : "customer");

/** "Owes me" and "I owe" bring their own tab. */
export function withFilter(side: PartyType, filter: PartyFilter): Required<PartyScope> {
  return { side: FILTER_SIDES[filter] ?? side, filter };
}

/** A filter that belongs to the other tab gives way. */
export function withSide(side: PartyType, filter: PartyFilter): Required<PartyScope> {
  return { side, filter: withFilter(side, filter).side === side ? filter : "all" };
}

function tally(groups: PartyGroup[], type: PartyType | undefined, sign: number | undefined): PartyTally {
  const counted = groups.filter(
    (group) => group.type === (type ?? group.type) && group.sign === (sign ?? group.sign),
  );
  return {
    count: counted.reduce((sum, { count }) => sum + count, 0),
    balance: counted.reduce((sum, { balance }) => sum + balance, 0),
  };
}

export function tallyOf(groups: PartyGroup[], { side, filter }: PartyScope): PartyTally {
  return tally(groups, side, FILTER_SIGNS[filter]);
}

export function bookTotalsOf(groups: PartyGroup[]): BookTotals {
  return {
    willGet: tally(groups, "customer", 1).balance,
    willPay: tally(groups, "supplier", undefined).balance,
    advancesPaid: Math.abs(tally(groups, "supplier", -1).balance),
  };
}
