import { createInstance, type FormatterModule } from "i18next";
import type { Language } from "@/constants/choices";
import { showCount } from "@/lib/ledger/money";
import { Refusal } from "@/lib/ledger/refusal";
import { RESOURCES, type TextKey } from "./resources";

export type Translate = (key: TextKey, values?: Record<string, string | number>) => string;

const localNumbers: FormatterModule = {
  type: "formatter",
  init: () => undefined,
  add: () => undefined,
  addCached: () => undefined,
  format: (value, _format, language) =>
    typeof value === "number"
      ? showCount(value, { language: language as Language, currencySymbol: "" })
      : value,
};

// Hermes has no Intl.PluralRules, so a "_one" string must read rightly for a count of 0 too.
export const translator = createInstance().use(localNumbers);

void translator.init({
  resources: RESOURCES,
  lng: "en",
  initAsync: false,
  interpolation: { escapeValue: false, alwaysFormat: true },
});

export function describeFailure(t: Translate, failure: unknown): string {
  if (failure instanceof Refusal) return t(failure.key, failure.values);
  return t("common.failed", { cause: failure instanceof Error ? failure.message : String(failure) });
}
