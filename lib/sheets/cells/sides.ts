import type { Direction, Minor, PartyType } from "@/lib/ledger/types";
import type { Cell } from "../files/table";
import { firstCue, looseWordingOf, type Wording } from "./words";

/** The words for which way a figure goes. Where a text has several, the earlier tells more: "Loan repaid". */
export const WAYS = [
  "receivable",
  "payable",
  "returned",
  "discount",
  "writeOff",
  "gave",
  "got",
  "cashOut",
  "cashIn",
  "paid",
  "deposit",
  "sale",
  "purchase",
  "debit",
  "loan",
  "credit",
  "advance",
  "due",
  "bill",
] as const;
export type Way = (typeof WAYS)[number];

/** What a figure is, for a customer, for a supplier and with no party. Credit needs a party. */
const SIDES = {
  out: { customer: "out", supplier: "out", none: "out" },
  in: { customer: "in", supplier: "in", none: "in" },
  charge: { customer: "out", supplier: "in", none: undefined },
  payment: { customer: "in", supplier: "out", none: "in" },
  paid: { customer: "in", supplier: "out", none: "out" },
  sale: { customer: "out", supplier: "out", none: "in" },
  purchase: { customer: "in", supplier: "in", none: "out" },
} as const satisfies Record<string, Record<PartyType | "none", Direction | undefined>>;
export type Side = keyof typeof SIDES;
export const SIDE_NAMES = Object.keys(SIDES) as Side[];

export const isSide = (name: string): name is Side => name in SIDES;

export function directionOf(side: Side, type: PartyType | undefined): Direction | undefined {
  return SIDES[side][type ?? "none"];
}

export const wayIn = (wording: Wording): Way | undefined => firstCue(wording, WAYS);

const SIGNS: Record<string, Way> = { "+": "credit", "-": "debit", "−": "debit", to: "debit", by: "credit" };

/** For a cell of a column that says each row's side. */
export function wayOfCell(cell: Cell): Way | undefined {
  const sign = String(cell).toLowerCase();
  return Object.hasOwn(SIGNS, sign) ? SIGNS[sign] : wayIn(looseWordingOf(cell));
}

/**
 * A word's side depends on those beside it: beside Payment, Credit is goods given, and beside Debit it is money got.
 * `together` means that they head columns, so that one row can hold a sale and its payment.
 */
export function sideOf(way: Way, beside: ReadonlySet<Way | undefined>, together: boolean): Side | undefined {
  const has = (...ways: Way[]): boolean => ways.some((other) => beside.has(other));
  const isPaid = has("paid", "deposit", "got", "cashIn", "advance");
  const charge = has("got", "cashIn") ? "out" : !isPaid && has("gave") ? "in" : "charge";
  switch (way) {
    case "gave":
    case "cashOut":
    case "debit":
    case "receivable":
      return "out";
    case "got":
    case "cashIn":
    case "payable":
      return "in";
    case "credit":
      if (has("debit")) return "in";
      return isPaid ? charge : has("gave", "cashOut") ? "in" : undefined;
    case "sale":
      return together && isPaid && !has("purchase") ? "charge" : "sale";
    case "purchase":
      return isPaid && !has("sale", "got", "cashIn") ? "charge" : "purchase";
    case "bill":
    case "loan":
    case "due":
      return charge;
    case "paid":
      if (has("got", "cashIn")) return has("gave") ? "paid" : "out";
      return has("sale", "bill", "loan", "credit", "due", "gave", "debit")
        ? "payment"
        : has("deposit")
          ? "out"
          : "paid";
    case "deposit":
      return has("cashOut", "gave", "debit", "paid") ? "in" : "payment";
    default:
      return "payment";
  }
}

/** A balance that is read before its party's type is known. */
export interface Owed {
  /** What the owner will get; below zero, will pay. */
  get: Minor;
  /** What is due, whichever of the two owes it; below zero, an advance. */
  due: Minor;
}

export function balanceFor(type: PartyType, { get, due }: Owed): Minor {
  return due + (type === "customer" ? get : -get) || 0;
}

/** The balance that "500 Dr" or "500 advance" states. */
export function owedAs(way: Way | undefined, amount: Minor): Owed | undefined {
  if (way === "debit" || way === "receivable") return { get: amount, due: 0 };
  if (way === "credit" || way === "payable") return { get: -amount, due: 0 };
  if (way === "due" || way === "loan") return { get: 0, due: amount };
  return way === "advance" || way === "deposit" ? { get: 0, due: -amount } : undefined;
}

export function addOwed(one: Owed, other: Owed): Owed {
  return { get: one.get + other.get, due: one.due + other.due };
}

/** What an amount on a side adds to a party's balance. */
export function owedBy({ side, amount }: { side: Side; amount: Minor }): Owed {
  const { customer, supplier } = SIDES[side];
  const signed = customer === "out" ? amount : -amount;
  return customer === supplier ? { get: signed, due: 0 } : { get: 0, due: signed };
}

/** What the owner will get of a balance. */
export function toGet(type: PartyType, { get, due }: Owed): Minor {
  return get + (type === "customer" ? due : -due);
}
