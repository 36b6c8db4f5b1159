import * as z from "zod/mini";
import { chosenTimeRule } from "@/hooks/forms/chosen-time";
import { rulesOf } from "@/lib/db/core";
import { DRAWER_FIELDS, type DrawerFields } from "@/lib/db/counts";
import type { ChosenTime } from "@/lib/db/entries";
import { worthOf, type Banknotes } from "@/lib/ledger/banknotes";
import { toAsciiDigits } from "@/lib/ledger/digits";
import { typedAmountRule } from "@/lib/ledger/rules";

export interface DrawerInput extends Pick<DrawerFields, "kind" | "note"> {
  amount: string;
  when: ChosenTime;
  /** How many of each value, as typed. */
  banknotes: Record<string, string>;
}

export type CheckedDrawer = Omit<DrawerFields, "occurredAt"> & Pick<DrawerInput, "when">;

/** NaN unless it is a whole number, or nothing. */
export function readNoteCount(typed: string): number {
  const digits = toAsciiDigits(typed).trim();
  return /^\d{0,6}$/.test(digits) ? Number(digits) : NaN;
}

export function readBanknotes(typed: DrawerInput["banknotes"]): Banknotes[] {
  return Object.entries(typed)
    .map(([value, count]) => ({ value: Number(value), count: readNoteCount(count) }))
    .filter(({ count }) => count > 0);
}

/** A drawer can be counted empty, but nothing cannot be moved. */
export function drawerForm(
  currencySymbol: string,
  isCount: boolean,
): z.ZodMiniType<CheckedDrawer, DrawerInput> {
  const { kind, note } = rulesOf(DRAWER_FIELDS);
  const typed = z.object({
    kind,
    note,
    when: chosenTimeRule,
    amount: z.pipe(z.string().check(z.regex(/\S/)), typedAmountRule({ currencySymbol, allowZero: isCount })),
    banknotes: z.record(z.string(), z.string().check(z.refine((count) => readNoteCount(count) >= 0))),
  });
  return z.pipe(
    typed,
    z.transform((fields) => {
      // A total that was typed over them stands alone.
      const banknotes = readBanknotes(fields.banknotes);
      return { ...fields, banknotes: worthOf(banknotes) === fields.amount ? banknotes : [] };
    }),
  );
}
