import { getLocales } from "expo-localization";
import { LANGUAGES } from "@/constants/choices";
import type { NumberStyle } from "@/lib/ledger/money";

const REGION_SYMBOLS: Record<string, string> = { IN: "₹", BD: "৳", GB: "£", PK: "₨", NP: "₨", LK: "₨" };
const LANGUAGE_SYMBOLS = { en: "$", bn: "৳", hi: "₹" };

/** The language and symbol that the phone's own settings suggest. */
export function phoneNumberStyle(): NumberStyle {
  const { languageCode, regionCode, currencyCode } = getLocales()[0];
  const language = LANGUAGES.find((code) => code === languageCode) ?? "en";
  const fallback = currencyCode === "EUR" ? "€" : LANGUAGE_SYMBOLS[language];
  return { language, currencySymbol: REGION_SYMBOLS[regionCode ?? ""] ?? fallback };
}

export function phoneRegion(): string | null {
  return getLocales()[0].regionCode;
}
