import { LANGUAGES } from "@/constants/choices";
import { oneOf, symbolRule } from "@/lib/ledger/rules";
import type { FieldSpecs, ValuesOf } from "../core/shape";

/** The settings that belong to the ledger, and travel with it. Every other one belongs to the phone. */
export const LEDGER_SETTINGS = {
  language: { rule: () => oneOf(LANGUAGES) },
  currencySymbol: { rule: () => symbolRule },
} satisfies FieldSpecs;

export type LedgerSettings = ValuesOf<typeof LEDGER_SETTINGS>;
