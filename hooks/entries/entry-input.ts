import type { Control } from "react-hook-form";
import * as z from "zod/mini";
import type { Language } from "@/constants/choices";
import { chosenTimeRule, startingTime } from "@/hooks/forms/chosen-time";
import type { StackRoutes } from "@/hooks/shell/routes";
import { rulesOf } from "@/lib/db/core";
import { ENTRY_FIELDS, type Entry, type TypedEntry } from "@/lib/db/entries";
import { PARTY_FIELDS } from "@/lib/db/parties";
import { newId } from "@/lib/device/ids";
import type { AmountRules } from "@/lib/ledger/amount";
import type { Mode } from "@/lib/ledger/modes";
import { typedAmount } from "@/lib/ledger/money";
import { typedAmountRule } from "@/lib/ledger/rules";
import type { Minor } from "@/lib/ledger/types";

export interface EntryInput extends Omit<TypedEntry, "amount" | "mode" | "companion"> {
  amount: string;
  /** Null until the owner chooses one. */
  mode: Mode | null;
  /** What was paid on the spot. It is null until that field is opened. */
  paidNow: string | null;
  paidBy: Mode;
}

export type CheckedEntry = Omit<EntryInput, "amount" | "paidNow"> & { amount: Minor; paidNow: Minor | null };

export type EntryControl = Control<EntryInput, unknown, CheckedEntry>;

export function entryForm(rules: AmountRules): z.ZodMiniType<CheckedEntry, EntryInput> {
  const { partyId, direction, mode, note } = rulesOf(ENTRY_FIELDS);
  return z.object({
    partyId,
    direction,
    note,
    mode: z.nullable(mode),
    amount: typedAmountRule(rules),
    when: chosenTimeRule,
    newParty: z.nullable(z.object({ type: PARTY_FIELDS.type.rule(), name: PARTY_FIELDS.name.rule() })),
    paidNow: z.nullable(typedAmountRule({ ...rules, allowZero: true })),
    paidBy: mode,
  });
}

export function startingEntry(
  language: Language,
  stored: Entry | undefined,
  { preset, newParty }: StackRoutes["EntryForm"],
): EntryInput {
  const { partyId = null, direction = "out", amount, mode = null, note = "" } = stored ?? preset ?? {};
  return {
    partyId: newParty ? newId() : partyId,
    newParty: newParty ?? null,
    direction,
    amount: amount ? typedAmount(amount, language) : "",
    mode,
    note,
    when: startingTime(stored),
    paidNow: null,
    paidBy: "cash",
  };
}
