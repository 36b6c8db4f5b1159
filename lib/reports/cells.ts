import type { EntryFields } from "@/lib/db/entries";
import { namesakePhones } from "@/lib/db/parties";
import type { Locale } from "@/lib/i18n/locale";
import { netOf } from "@/lib/ledger/flow";
import type { Direction, Flow, Minor } from "@/lib/ledger/types";
import type { ReportScope } from "./job";
import type { Cell, Column, Fact, Source } from "./report";

/** Gave stands before Got, and Cash In before Cash Out, as on the screens. */
export function directionsOf(scope: ReportScope): Direction[] {
  return scope === "cash" ? ["in", "out"] : ["out", "in"];
}

/** "Gave" would mislead the customer who receives the page, so a heading names who was given. */
export function flowColumns({ t }: Locale, scope: ReportScope): Column[] {
  return directionsOf(scope).map((direction) => ({
    heading: t(scope === "cash" ? `entries.cash.${direction}` : `reports.flow.${scope}.${direction}`),
    holds: direction,
  }));
}

export function flowCells({ money }: Locale, scope: ReportScope, flow: Flow): string[] {
  return directionsOf(scope).map((direction) => money(direction === "in" ? flow.totalIn : flow.totalOut));
}

export function amountCells({ money }: Locale, scope: ReportScope, entry: EntryFields): string[] {
  return directionsOf(scope).map((direction) => (direction === entry.direction ? money(entry.amount) : ""));
}

export function balanceCell({ t, money }: Locale, balance: Minor): Cell {
  return balance < 0 ? { text: money(-balance), aside: t("parties.standing.advance") } : money(balance);
}

export function netFact({ t, money }: Locale, flow: Flow): Fact {
  return { label: t("cash.net"), value: money(netOf(flow)) };
}

/** Gives a party's cell: its name, and its phone if another party has that name. */
export async function partyNamer({
  sql,
  locale,
}: Source): Promise<(id: string | null, name: string) => Cell> {
  const phones = await namesakePhones(sql);
  return (id, text) => {
    const phone = phones.get(id ?? "");
    return phone ? { text, aside: locale.digits(phone) } : text;
  };
}
