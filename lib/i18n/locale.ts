import { localDigits, showCount, showMoney, withSymbol, type NumberStyle } from "@/lib/ledger/money";
import { ALL_TIME, dayOf, type Span } from "@/lib/ledger/periods";
import type { Instant, Minor } from "@/lib/ledger/types";
import { remembering, translator, type Translate } from "./translator";

/** Everything that is worded or formatted by the owner's language and currency. */
export interface Locale extends NumberStyle {
  t: Translate;
  /** Every amount on a screen is written by this, so the privacy eye misses none. */
  money(amount: Minor): string;
  masked: boolean;
  count(count: number): string;
  digits(text: string): string;
  /** "6 Jan 2027" */
  day(at: Instant): string;
  /** "6 Jan" */
  dayInYear(at: Instant): string;
  /** "Wed" */
  weekday(at: Instant): string;
  /** "Jan" */
  shortMonth(at: Instant): string;
  /** "January 2027" */
  month(at: Instant): string;
  year(at: Instant): string;
  /** "3:48 pm" */
  time(at: Instant): string;
  dayAndTime(at: Instant): string;
  /** "January 2027", "2027", or its first and last days. */
  span(span: Span): string;
}

const DAY_PARTS = [
  [20, "late"],
  [18, "evening"],
  [16, "afternoon"],
  [12, "noon"],
  [4, "morning"],
] as const;

export function localeFor(
  style: NumberStyle,
  {
    translate = translator.getFixedT(style.language),
    masked = false,
  }: { translate?: Translate; masked?: boolean } = {},
): Locale {
  const t = remembering(translate, style.language);
  const digits = (text: string | number): string => localDigits(String(text), style.language);
  const months = t("time.months").split(" ");
  const fullMonths = t("time.fullMonths").split(" ");
  const weekdays = t("time.weekdays").split(" ");

  const year = (at: Instant): string => digits(new Date(at).getFullYear());
  const shortMonth = (at: Instant): string => `${months[new Date(at).getMonth()]}`;
  const month = (at: Instant): string => `${fullMonths[new Date(at).getMonth()]} ${year(at)}`;
  const dayInYear = (at: Instant): string => `${digits(new Date(at).getDate())} ${shortMonth(at)}`;
  const day = (at: Instant): string => `${dayInYear(at)} ${year(at)}`;

  function time(at: Instant): string {
    const date = new Date(at);
    const part = DAY_PARTS.find(([hour]) => date.getHours() >= hour)?.[1] ?? "night";
    const clock = `${date.getHours() % 12 || 12}:${String(date.getMinutes()).padStart(2, "0")}`;
    return t(`time.clock.${part}`, { clock: digits(clock) });
  }

  function span({ from, to }: Span): string {
    if (from === ALL_TIME.from && to === ALL_TIME.to) return t("time.allTime");
    const last = to - 1;
    const bothEdgesAre = (ending: string): boolean =>
      dayOf(from).endsWith(ending) && dayOf(to).endsWith(ending);
    if (day(from) === day(last)) return day(from);
    if (month(from) === month(last) && bothEdgesAre("-01")) return month(from);
    if (year(from) === year(last) && bothEdgesAre("-01-01")) return year(from);
    return t("time.between", {
      first: year(from) === year(last) ? dayInYear(from) : day(from),
      last: day(last),
    });
  }

  return {
    language: style.language,
    currencySymbol: style.currencySymbol,
    t,
    money: (amount) => (masked ? withSymbol("••••", style.currencySymbol) : showMoney(amount, style)),
    masked,
    count: (count) => showCount(count, style),
    digits,
    day,
    dayInYear,
    weekday: (at) => `${weekdays[new Date(at).getDay()]}`,
    shortMonth,
    month,
    year,
    time,
    dayAndTime: (at) => t("time.dayAndTime", { day: day(at), time: time(at) }),
    span,
  };
}
