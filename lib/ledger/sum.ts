import { Big } from "big.js";
import { fraction, inverse, plus, times, type Fraction } from "./fraction";
import { Refusal } from "./refusal";

const PLAIN = /^(\d+\.?\d*|\.\d+)$/;
const WESTERN_GROUPS = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const LAKH_GROUPS = /^[1-9]\d?(,\d{2})*,\d{3}(\.\d*)?$/;
const DECIMAL_COMMA = /^\d*,\d{1,2}$/;

interface Factor {
  written: string;
  /** What the term is multiplied by. */
  value: Fraction;
  divides: boolean;
  isPercent: boolean;
}

function readNumber(text: string): Big {
  if (text === "") throw new Refusal("amount.unfinished");
  if (text.includes("%")) throw new Refusal("amount.misplacedPercent");
  if (/\d.* .*\d/.test(text)) throw new Refusal("amount.twoNumbers");
  if (PLAIN.test(text)) return Big(text);
  if (WESTERN_GROUPS.test(text) || LAKH_GROUPS.test(text)) return Big(text.replaceAll(",", ""));
  if (DECIMAL_COMMA.test(text)) return Big(text.replace(",", "."));
  throw new Refusal(text.includes(",") ? "amount.misplacedComma" : "amount.misplacedPoint");
}

function readFactor(text: string): Factor {
  const written = text.replace(/^[*/]|%$/g, "");
  const divides = text.startsWith("/");
  const isPercent = text.endsWith("%");
  const value = fraction(readNumber(written), isPercent ? 100 : 1);
  if (divides && value.over.eq(0)) throw new Refusal("amount.dividedByZero");
  return { written, value: divides ? inverse(value) : value, divides, isPercent };
}

/** `before` is the total of the terms before this one, of which a lone percentage is taken. */
function readTerm(text: string, before: Fraction | undefined): Fraction {
  const factors = `*${text}`.split(/(?=[*/])/).map(readFactor);
  const product = factors.map(({ value }) => value).reduce(times);
  if (before && factors[0]?.isPercent) {
    // Calculators disagree on 500+18%×2.
    if (factors.length > 1) throw new Refusal("amount.misplacedPercent");
    return times(before, product);
  }
  const [amount, rate] = factors.filter(({ divides, isPercent }) => !divides && !isPercent);
  if (!amount) throw new Refusal("amount.misplacedPercent");
  // A weight times a rate may have more decimals. As money, "1.250" might be meant as 1,250.
  if (!rate && /\.\d{3}/.test(amount.written)) throw new Refusal("amount.tooManyDecimals");
  return product;
}

/** The exact value of ASCII numbers joined by + - * / and %. Throws a Refusal for anything doubtful. */
export function evaluate(sum: string): Fraction {
  const stray = /[^\d.,+*/% -]/u.exec(sum);
  if (stray) throw new Refusal("amount.strayCharacter", { character: stray[0] });
  return sum
    .replace(/ ?([-+*/%]) ?/g, "$1")
    .split(/(?=[+-])/)
    .reduce((total, text, index) => {
      const term = readTerm(text.replace(/^[+-]/, ""), index === 0 ? undefined : total);
      return plus(total, times(term, fraction(text.startsWith("-") ? -1 : 1)));
    }, fraction(0));
}
