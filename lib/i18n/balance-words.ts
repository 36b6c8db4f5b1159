import type { PartyFields } from "@/lib/db/parties";
import { standingOf } from "@/lib/ledger/balance";
import type { Minor } from "@/lib/ledger/types";
import type { Locale } from "./locale";

/** "₹300 due", "₹200 advance" or "Settled". */
export function balanceInWords({ t, money }: Locale, balance: Minor): string {
  return t(`parties.balanceOf.${standingOf(balance)}`, { amount: money(Math.abs(balance)) });
}

/** The same, but "₹0" for a line that has to show a figure. */
export function balanceFigure(locale: Locale, balance: Minor): string {
  return balance === 0 ? locale.money(0) : balanceInWords(locale, balance);
}

/** "Ravi will owe you ₹300". */
export function resultInWords(
  { t, money }: Locale,
  { type, name }: Pick<PartyFields, "type" | "name">,
  balance: Minor,
): string {
  return t(`parties.after.${type}.${standingOf(balance)}`, { name, amount: money(Math.abs(balance)) });
}
