import type { Tally } from "./flow";
import type { Span } from "./periods";
import type { Direction, Flow, Instant, Minor, Movement, PartyType } from "./types";

export type Standing = "due" | "advance" | "settled";

/** Which way a balance will be paid: the owner will get it, will pay it, or neither. */
export type Outlook = "get" | "pay" | "settled";

/** The direction that raises a party's balance: credit given to a customer, or got from a supplier. */
export function creditDirection(type: PartyType): Direction {
  return type === "customer" ? "out" : "in";
}

export function effectOn(type: PartyType, entry: Movement): Minor {
  return entry.direction === creditDirection(type) ? entry.amount : -entry.amount;
}

/** The balance that a party would have after `flow`. */
export function balanceAfter(party: { type: PartyType; openingBalance: Minor }, flow: Flow): Minor {
  return (
    party.openingBalance +
    effectOn(party.type, { direction: "in", amount: flow.totalIn }) +
    effectOn(party.type, { direction: "out", amount: flow.totalOut })
  );
}

export function standingOf(balance: Minor): Standing {
  if (balance === 0) return "settled";
  return balance > 0 ? "due" : "advance";
}

export function outlookOf(type: PartyType, balance: Minor): Outlook {
  if (balance === 0) return "settled";
  return balance > 0 === (type === "customer") ? "get" : "pay";
}

/** The entry that brings a balance to zero. */
export function settlement(type: PartyType, balance: Minor): Movement {
  return { direction: outlookOf(type, balance) === "get" ? "in" : "out", amount: Math.abs(balance) };
}

/** Whether more is due than all the credit that entries gave. */
export function openingIsDue(party: Flow & { type: PartyType; balance: Minor }): boolean {
  return party.balance > (creditDirection(party.type) === "in" ? party.totalIn : party.totalOut);
}

/** A party counts from its creation or its first entry. `through` is what its entries add up to by the span's end. */
export function countsBy({ createdAt }: { createdAt: Instant }, span: Span, through: Tally): boolean {
  return createdAt < span.to || through.entryCount > 0;
}

/** How much a flow takes off a party's due. */
export function reliefOf(type: PartyType, flow: Flow): Minor {
  return 0 - balanceAfter({ type, openingBalance: 0 }, flow);
}

/** Who owes whom stays the same, so a customer's due is a supplier's advance. */
export function asBalanceOf(type: PartyType, formerType: PartyType, balance: Minor): Minor {
  return type === formerType ? balance : 0 - balance;
}
