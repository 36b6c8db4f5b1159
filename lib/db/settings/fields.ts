import { partialRecord, regex, string } from "zod/mini";
import { LANGUAGES } from "@/constants/choices";
import { MAX_LENGTH } from "@/constants/limits";
import { USUAL_STARTS, WEEK_STARTS, YEAR_STARTS } from "@/lib/ledger/periods";
import { lineRule, oneOf, orNull, symbolRule, textRule } from "@/lib/ledger/rules";
import type { FieldSpecs, ValuesOf } from "../core/shape";

const shopLine = { rule: () => lineRule(MAX_LENGTH.shopLine, "rules.shopLineTooLong"), absent: "" };

export const SHOP_FIELDS = {
  shopName: { rule: () => lineRule(MAX_LENGTH.partyName, "rules.nameTooLong"), absent: "" },
  shopPhone: { rule: () => lineRule(MAX_LENGTH.phone, "rules.phoneTooLong"), absent: "" },
  shopAddress: shopLine,
  /** A UPI id, a bKash or Nagad number, or bank details. */
  shopPayId: shopLine,
  /** As "IN". Until the owner chooses, it follows the symbol or the phone. */
  shopCountry: { rule: () => orNull(string().check(regex(/^[A-Z]{2}$/))), absent: null },
} satisfies FieldSpecs;

export type ShopDetails = ValuesOf<typeof SHOP_FIELDS>;

/** The settings that belong to the ledger, and travel with it. Every other one belongs to the phone. */
export const LEDGER_SETTINGS = {
  language: { rule: () => oneOf(LANGUAGES) },
  currencySymbol: { rule: () => symbolRule },
  weekStart: { rule: () => oneOf(WEEK_STARTS), absent: USUAL_STARTS.weekStart },
  yearStart: { rule: () => oneOf(YEAR_STARTS), absent: USUAL_STARTS.yearStart },
  ...SHOP_FIELDS,
  /** The owner's own words for a reminder, by language. */
  reminderWords: {
    rule: () => partialRecord(oneOf(LANGUAGES), textRule(MAX_LENGTH.entryNote, "rules.noteTooLong")),
    absent: {},
  },
} satisfies FieldSpecs;

export type LedgerSettings = ValuesOf<typeof LEDGER_SETTINGS>;
