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

/** Looks each key up once. The look-up is most of i18next's time, and every row of a list asks for several. */
export function remembering(translate: Translate, language: Language): Translate {
  const templates = new Map<TextKey, string>();
  return (key, values) => {
    if (values && "count" in values) return translate(key, values);
    // With no values given, the placeholders stay as they are.
    const template = templates.get(key) ?? translate(key);
    templates.set(key, template);
    return values ? translator.services.interpolator.interpolate(template, values, language, {}) : template;
  };
}

export function describeFailure(t: Translate, failure: unknown): string {
  return failure instanceof Refusal ? t(failure.key, failure.values) : t("common.failed");
}

/** What the system said, untranslated. A Refusal carries it as its `cause` value. */
export function detailOf(failure: unknown): string {
  if (failure instanceof Refusal) return String(failure.values.cause ?? "");
  return failure instanceof Error ? failure.message : String(failure);
}
