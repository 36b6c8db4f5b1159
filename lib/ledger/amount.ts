import { Big } from "big.js";
import { CURRENCY_SYMBOLS } from "@/constants/choices";
import { MAX_AMOUNT, MAX_LENGTH } from "@/constants/limits";
import { toAsciiDigits } from "./digits";
import { Refusal } from "./refusal";
import type { Minor } from "./types";

const IGNORED = /[\s\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;
const PLAIN = /^(\d+\.?\d*|\.\d+)$/;
const WESTERN_GROUPS = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const LAKH_GROUPS = /^[1-9]\d?(,\d{2})*,\d{3}(\.\d*)?$/;
const DECIMAL_COMMA = /^\d*,\d{1,2}$/;

export interface AmountRules {
  currencySymbol?: string;
  allowZero?: boolean;
}

function withoutSymbol(text: string, currencySymbol: string): string {
  const own = currencySymbol.replace(IGNORED, "").toLowerCase();
  for (const symbol of [own, own.replace(/\.$/, ""), ...CURRENCY_SYMBOLS]) {
    if (symbol === "") continue;
    if (text.endsWith(symbol)) return text.slice(0, -symbol.length);
    if (!text.startsWith(symbol)) continue;
    const rest = text.slice(symbol.length);
    // The dot of "Rs.50" closes the abbreviation; it is no decimal point.
    return /[\p{L}\p{M}₨]$/u.test(symbol) ? rest.replace(/^\./, "") : rest;
  }
  return text;
}

function readNumber(text: string): Big {
  if (text === "") throw new Refusal("amount.unfinished");
  const stray = /[^\d.,]/u.exec(text);
  if (stray) throw new Refusal("amount.strayCharacter", { character: stray[0] });
  if (PLAIN.test(text)) return Big(text);
  if (WESTERN_GROUPS.test(text) || LAKH_GROUPS.test(text)) return Big(text.replaceAll(",", ""));
  if (DECIMAL_COMMA.test(text)) return Big(text.replace(",", "."));
  throw new Refusal(text.includes(",") ? "amount.misplacedComma" : "amount.misplacedPoint");
}

function evaluate(sum: string, currencySymbol: string): Big {
  return sum.split(/(?=[+-])/).reduce((total, term) => {
    const product = term
      .replace(/^[+-]/, "")
      .split("*")
      .reduce((left, factor) => left.times(readNumber(withoutSymbol(factor, currencySymbol))), Big(1));
    return term.startsWith("-") ? total.minus(product) : total.plus(product);
  }, Big(0));
}

/** Reads an amount or a sum (120+45×2) as typed. Anything doubtful is refused with its cause. */
export function readAmount(
  typed: string,
  { currencySymbol = "", allowZero = false }: AmountRules = {},
): Minor | Refusal {
  if (typed.length > MAX_LENGTH.amountText) return new Refusal("amount.tooLong");
  const text = toAsciiDigits(typed)
    .replace(IGNORED, "")
    .toLowerCase()
    .replace(/[−–]/g, "-")
    .replaceAll("×", "*")
    .replace(/\/-$/, "");
  if (text === "") return allowZero ? 0 : new Refusal("amount.missing");

  let exact: Big;
  try {
    exact = evaluate(text, currencySymbol).times(100);
  } catch (failure) {
    if (failure instanceof Refusal) return failure;
    throw failure;
  }
  if (exact.lt(0)) return new Refusal("amount.negative");
  // A rate in a sum may have more decimals. Alone, "1.250" might be meant as 1,250.
  if (!/.[+*-]/.test(text) && /\.\d{3}/.test(withoutSymbol(text, currencySymbol))) {
    return new Refusal("amount.tooManyDecimals");
  }
  const rounded = exact.round(0, Big.roundHalfUp).abs();
  if (rounded.gt(MAX_AMOUNT)) return new Refusal("amount.tooLarge");
  return rounded.eq(0) && !allowZero ? new Refusal("amount.zero") : rounded.toNumber();
}
