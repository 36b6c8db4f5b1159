import { createContext, use } from "react";
import type { Locale } from "@/lib/i18n/locale";

export const LocaleContext = createContext<Locale | null>(null);

export function useLocale(): Locale {
  const locale = use(LocaleContext);
  if (!locale) throw new Error("useLocale needs the Providers above it.");
  return locale;
}
