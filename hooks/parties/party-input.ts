import * as z from "zod/mini";
import type { Language } from "@/constants/choices";
import { rulesOf } from "@/lib/db/core";
import { PARTY_FIELDS, type PartyFields } from "@/lib/db/parties";
import { typedAmount } from "@/lib/ledger/money";
import { typedAmountRule } from "@/lib/ledger/rules";

/** What the party form sets. */
export type PartyDetails = Pick<
  PartyFields,
  "type" | "name" | "phone" | "openingBalance" | "creditLimit" | "language"
>;

export interface PartyInput extends Omit<PartyDetails, "phone" | "openingBalance" | "creditLimit"> {
  phone: string;
  creditLimit: string;
  opening: string;
  openingSide: "due" | "advance";
}

export function partyForm(currencySymbol: string): z.ZodMiniType<PartyDetails, PartyInput> {
  const { type, name, phone, language } = rulesOf(PARTY_FIELDS);
  const typed = z.object({
    type,
    name,
    phone: phone as z.ZodMiniType<string | null, string>,
    opening: typedAmountRule({ currencySymbol, allowZero: true }),
    language,
    creditLimit: z.pipe(
      z.transform((text: string) => text.trim() || null),
      z.nullable(typedAmountRule({ currencySymbol, allowZero: true })),
    ),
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

export function startingParty(typedIn: Language, start: Partial<PartyDetails>): PartyInput {
  const {
    type = "customer",
    name = "",
    phone,
    openingBalance = 0,
    creditLimit = null,
    language = null,
  } = start;
  return {
    type,
    name,
    language,
    phone: phone ?? "",
    opening: openingBalance === 0 ? "" : typedAmount(openingBalance, typedIn),
    openingSide: openingBalance < 0 ? "advance" : "due",
    creditLimit: creditLimit === null ? "" : typedAmount(creditLimit, typedIn),
  };
}
