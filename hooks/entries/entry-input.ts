import type { Control } from "react-hook-form";
import * as z from "zod/mini";
import { rulesOf, valuesOf } from "@/lib/db/core";
import { ENTRY_FIELDS, type EntryFields } from "@/lib/db/entries";
import { oneOf, typedAmountRule } from "@/lib/ledger/rules";

export interface EntryInput extends Omit<EntryFields, "amount"> {
  amount: string;
  /** How much of `occurredAt` the owner has set. The rest follows the clock until the entry is saved. */
  chosen: "nothing" | "day" | "time";
}

export type EntryControl = Control<EntryInput, unknown, EntryFields>;

export function entryForm(currencySymbol: string): z.ZodMiniType<EntryFields, EntryInput> {
  const typed = z.object({
    ...rulesOf(ENTRY_FIELDS),
    amount: typedAmountRule({ currencySymbol }),
    chosen: oneOf(["nothing", "day", "time"]),
  });
  return z.pipe(
    typed,
    z.transform((input) => valuesOf(ENTRY_FIELDS, input)),
  );
}
