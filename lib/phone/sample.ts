import { LANGUAGES, type Language } from "@/constants/choices";
import { MAX_AMOUNT } from "@/constants/limits";
import { localeFor } from "@/lib/i18n/locale";

const SYMBOLS: Record<Language, string> = { en: "$", bn: "৳", hi: "₹" };

/** A line in each language, with joined letters and the largest amount. */
export function sampleLines(): string[] {
  return LANGUAGES.map((language) => {
    const { t, money } = localeFor({ language, currencySymbol: SYMBOLS[language] });
    return t("phone.sample", { amount: money(MAX_AMOUNT) });
  });
}
