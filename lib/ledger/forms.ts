import * as z from "zod/mini";
import { readAmount, type AmountRules } from "./amount";
import { Refusal } from "./refusal";
import { entryRules, partyRules } from "./rules";
import type { EntryFields, PartyFields } from "./types";

export interface EntryInput extends Omit<EntryFields, "amount" | "partyId"> {
  amount: string;
}

export interface PartyInput extends Pick<PartyFields, "type" | "name"> {
  phone: string;
  opening: string;
  openingSide: "due" | "advance";
}

const typedAmount = (rules: AmountRules): z.ZodMiniType<number, string> =>
  z.pipe(
    z.string(),
    z.transform((input, context) => {
      const amount = readAmount(input, rules);
      if (!(amount instanceof Refusal)) return amount;
      context.issues.push({ code: "custom", message: amount.key, input });
      return z.NEVER;
    }),
  );

export function entryForm(currencySymbol: string): z.ZodMiniType<Omit<EntryFields, "partyId">, EntryInput> {
  return z.object({ ...entryRules, amount: typedAmount({ currencySymbol }) });
}

export function partyForm(currencySymbol: string): z.ZodMiniType<PartyFields, PartyInput> {
  const { type, name, phone } = partyRules;
  const opening = typedAmount({ currencySymbol, allowZero: true });
  return z.pipe(
    z.object({ type, name, phone, opening, openingSide: z.enum(["due", "advance"]) }),
    z.transform((input) => ({
      type: input.type,
      name: input.name,
      phone: input.phone || null,
      openingBalance: input.openingSide === "due" ? input.opening : 0 - input.opening,
    })),
  );
}
