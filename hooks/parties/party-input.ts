import * as z from "zod/mini";
import { rulesOf } from "@/lib/db/core";
import { PARTY_FIELDS, type PartyFields } from "@/lib/db/parties";
import { typedAmountRule } from "@/lib/ledger/rules";

export interface PartyInput extends Omit<PartyFields, "phone" | "openingBalance"> {
  phone: string;
  opening: string;
  openingSide: "due" | "advance";
}

export function partyForm(currencySymbol: string): z.ZodMiniType<PartyFields, PartyInput> {
  const { openingBalance, phone, ...rules } = rulesOf(PARTY_FIELDS);
  const typed = z.object({
    ...rules,
    phone: phone as z.ZodMiniType<string | null, string>,
    opening: typedAmountRule({ currencySymbol, allowZero: true }),
    openingSide: z.enum(["due", "advance"]),
  });
  return z.pipe(
    typed,
    z.transform(({ opening, openingSide, ...fields }) => ({
      ...fields,
      openingBalance: openingSide === "due" ? opening : 0 - opening,
    })),
  );
}
