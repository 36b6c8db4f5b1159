import type { Language } from "@/constants/choices";
import { countsInLakhs } from "./currency";
import { toBengaliDigits } from "./digits";
import type { Minor } from "./types";

export interface NumberStyle {
  language: Language;
  currencySymbol: string;
}

export function localDigits(text: string, language: Language): string {
  return language === "bn" ? toBengaliDigits(text) : text;
}

// Intl is not used: its output differs from phone to phone.
function grouped(whole: string, { language, currencySymbol }: NumberStyle): string {
  const inLakhs = language !== "en" || countsInLakhs(currencySymbol);
  return whole.replace(inLakhs ? /\B(?=(\d{2})*\d{3}$)/g : /\B(?=(\d{3})+$)/g, ",");
}

/** The amount without sign, symbol or groups, as it would be typed: "300", "12.50". */
export function plainAmount(amount: Minor): string {
  const digits = String(Math.abs(amount)).padStart(3, "0");
  return `${digits.slice(0, -2)}.${digits.slice(-2)}`.replace(/\.00$/, "");
}

/** The amount as it refills a form's field, in the language's digits. */
export function typedAmount(amount: Minor, language: Language): string {
  return localDigits(plainAmount(amount), language);
}

/** Letters stand apart from the figure, by a space at which no line breaks. */
export function withSymbol(figure: string, symbol: string): string {
  return /[\p{L}\p{M}.:॰]$/u.test(symbol) ? `${symbol}\u00a0${figure}` : symbol + figure;
}

export function showCount(count: number, style: NumberStyle): string {
  return localDigits(grouped(String(count), style), style.language);
}

export function showMoney(amount: Minor, style: NumberStyle): string {
  const figure = plainAmount(amount).replace(/^\d+/, (whole) => grouped(whole, style));
  return `${amount < 0 ? "−" : ""}${withSymbol(localDigits(figure, style.language), style.currencySymbol)}`;
}
