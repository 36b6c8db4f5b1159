import { Big } from "big.js";

/** Keeps a division exact, so that 100 ÷ 3 × 3 is 100. `under` is above zero. */
export interface Fraction {
  over: Big;
  under: Big;
}

export function fraction(over: Big | number, under = 1): Fraction {
  return { over: Big(over), under: Big(under) };
}

export function plus(one: Fraction, other: Fraction): Fraction {
  return {
    over: one.over.times(other.under).plus(other.over.times(one.under)),
    under: one.under.times(other.under),
  };
}

export function times(one: Fraction, other: Fraction): Fraction {
  return { over: one.over.times(other.over), under: one.under.times(other.under) };
}

export function inverse({ over, under }: Fraction): Fraction {
  return { over: under, under: over };
}

/** The whole number nearest to a fraction that is not negative. A half goes up. */
export function rounded({ over, under }: Fraction): Big {
  const rest = over.mod(under);
  const whole = over.minus(rest).div(under).abs();
  return rest.times(2).gte(under) ? whole.plus(1) : whole;
}
