import { balanceInWords } from "@/lib/i18n/balance-words";
import type { Locale } from "@/lib/i18n/locale";
import { describeFailure } from "@/lib/i18n/translator";
import type { BookParty } from "@/lib/db/imports";
import type { Guess, Option } from "@/lib/sheets/guesses";
import { NAMED } from "@/lib/sheets/layout/roles";
import type { Plan } from "@/lib/sheets/plan/plan";
import type { LeftOut } from "@/lib/sheets/read/reading";
import type { Place } from "@/lib/sheets/read/roster";

/** Something that the owner can change, as its dialog words it. */
export interface Changeable {
  key: string;
  title: string;
  chosen: string;
  options: { value: string; label: string }[];
  /** A name may be typed in place of an option. */
  takesName?: boolean;
}

export function partyInWords(locale: Locale, { name, type, phone, balance }: BookParty): string {
  const { t, digits } = locale;
  return [name, t(`parties.type.${type}`), digits(phone ?? ""), balanceInWords(locale, balance)]
    .filter(Boolean)
    .join(" · ");
}

function optionInWords(locale: Locale, option: Option): string {
  const { t, digits, month } = locale;
  if ("text" in option) return option.text;
  if ("day" in option) return `${digits(String(new Date(option.day).getDate()))} ${month(option.day)}`;
  if ("column" in option) return t("sheets.answer.column", { column: option.column });
  return "party" in option ? partyInWords(locale, option.party) : t(`sheets.answer.${option.value}`);
}

export function guessInWords(locale: Locale, { key, topic, about, options, chosen }: Guess): Changeable {
  const worded = options.map((option) => ({ value: option.value, label: optionInWords(locale, option) }));
  const isTyped = chosen.startsWith(NAMED) && !worded.some(({ value }) => value === chosen);
  return {
    key,
    title: locale.t(`sheets.ask.${topic}`, { about }),
    chosen,
    options: isTyped ? [{ value: chosen, label: chosen.slice(NAMED.length) }, ...worded] : worded,
    takesName: topic === "owner",
  };
}

/** "Row 12", after its sheet's name if several are read. */
export function placeInWords({ t, digits }: Locale, { sheets }: Plan, { sheet, row }: Place): string {
  const named = sheets.filter(({ chosen }) => chosen).length > 1 ? `${sheets[sheet]?.name} · ` : "";
  return named + t("sheets.row", { row: digits(String(row)) });
}

export function whyInWords({ t }: Locale, { why }: LeftOut): string {
  return typeof why === "string" ? t(`sheets.why.${why}`) : describeFailure(t, why);
}
