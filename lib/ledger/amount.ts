import { MAX_AMOUNT, MAX_LENGTH } from "@/constants/limits";
import { withoutCurrency } from "./currency";
import { toAsciiDigits } from "./digits";
import { fraction, rounded, times, type Fraction } from "./fraction";
import { Refusal } from "./refusal";
import { evaluate } from "./sum";
import type { Minor } from "./types";

const UNSEEN = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
/** Pasted thousands may be parted by a thin or no-break space, which no space bar types. */
const TYPESET_GROUPS = /(^|[^\d.,])([1-9]\d{0,2}(?:[\u00a0\u2009\u202f]\d{3})+)(?!\d)/g;

/** Up to the largest amount, in Western or lakh groups or none. */
const BARE_NUMBER = /^(\d{1,9}|[1-9]\d{0,2}(?:,\d{3}){1,2}|[1-9]\d?(?:,\d\d){1,2},\d{3})(?:\.(\d\d?))?$/;

export interface AmountRules {
  currencySymbol?: string;
  allowZero?: boolean;
}

const folded = (text: string): string => text.replace(UNSEEN, "").normalize().toLowerCase();

/** What was typed, with ASCII digits and signs, single spaces and no currency. */
function plainSum(typed: string, currencySymbol = ""): string {
  const signed = folded(typed).replace(/[−–—]/g, "-").replace(/[×✕]/g, "*").replaceAll("÷", "/");
  return (
    toAsciiDigits(withoutCurrency(signed, folded(currencySymbol)))
      .replace(TYPESET_GROUPS, (_, lead: string, groups: string) => lead + groups.replace(/\s/g, ""))
      // Nobody multiplies nought: "0x" opens a code.
      .replace(/([\d.,]*)x/g, (code, number: string) => (number === "0" ? code : `${number}*`))
      .replace(/([\d%])\s*=\s*$/, "$1")
      .replace(/\s+/g, " ")
      .trim()
  );
}

/** Reads an amount or a sum (120+45×2, 500+18%) as typed. Anything doubtful is refused with its cause. */
export function readAmount(
  typed: string,
  { currencySymbol, allowZero = false }: AmountRules = {},
): Minor | Refusal {
  if (typed.length > MAX_LENGTH.amountText) return new Refusal("amount.tooLong");
  // A sheet has thousands of these, and they need no arithmetic.
  const [, whole = "", hundredths = ""] = BARE_NUMBER.exec(typed) ?? [];
  const bare = Number(whole.replaceAll(",", "") + hundredths.padEnd(2, "0"));
  if (bare > 0) return bare;
  const sum = plainSum(typed, currencySymbol);
  if (sum === "") return allowZero ? 0 : new Refusal("amount.missing");

  let exact: Fraction;
  try {
    exact = times(evaluate(sum), fraction(100));
  } catch (failure) {
    if (failure instanceof Refusal) return failure;
    throw failure;
  }
  if (exact.over.lt(0)) return new Refusal("amount.negative");
  const amount = rounded(exact);
  if (amount.gt(MAX_AMOUNT)) return new Refusal("amount.tooLarge");
  return amount.eq(0) && !allowZero ? new Refusal("amount.zero") : amount.toNumber();
}

/** Reads one amount above zero, with any currency and no arithmetic. */
export function readFigure(
  text: string,
  { currencySymbol }: Pick<AmountRules, "currencySymbol"> = {},
): Minor | undefined {
  const amount = readAmount(text, { currencySymbol });
  return amount instanceof Refusal || /[^\d.,]/.test(plainSum(text, currencySymbol)) ? undefined : amount;
}
