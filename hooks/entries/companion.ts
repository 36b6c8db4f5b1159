import { read } from "@/lib/db/core";
import type { TypedEntry } from "@/lib/db/entries";
import { findParty } from "@/lib/db/parties";
import type { Locale } from "@/lib/i18n/locale";
import { settlement } from "@/lib/ledger/balance";
import { opposite } from "@/lib/ledger/flow";
import { Refusal } from "@/lib/ledger/refusal";
import { askWhich, type Reply } from "@/store/feedback";
import type { CheckedEntry } from "./entry-input";

type Companion = Omit<NonNullable<TypedEntry["companion"]>, "id">;

export function partPayment({ direction, paidNow, paidBy }: CheckedEntry): Companion | null {
  return paidNow ? { direction: opposite(direction), amount: paidNow, mode: paidBy } : null;
}

/** Asks about what a settlement leaves unpaid. Resolves to null if that stays due, and to undefined on Cancel. */
export async function restOfSettlement(
  { t, money }: Locale,
  { partyId, direction, amount }: CheckedEntry,
): Promise<Companion | null | undefined> {
  const party = await read((sql) => findParty(sql, partyId ?? ""));
  const whole = party && settlement(party.type, party.balance);
  if (whole?.direction !== direction || amount >= whole.amount) {
    if (amount === 0) throw new Refusal("amount.zero");
    return null;
  }
  const rest = whole.amount - amount;
  const replies: Reply<Companion | null>[] = (["discount", "write-off"] as const).map((mode) => ({
    value: { direction, amount: rest, mode },
    label: t(`entries.rest.${mode}`),
    variant: "tinted",
    testID: `rest-${mode}`,
  }));
  if (amount > 0) replies.unshift({ value: null, label: t("entries.rest.due"), testID: "confirm" });
  return askWhich(
    { title: t("entries.rest.ask", { amount: money(rest) }), message: t("entries.rest.explain") },
    replies,
  );
}
