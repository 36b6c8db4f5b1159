import { countryOfSymbol } from "./currency";
import type { Minor } from "./types";

export interface Banknotes {
  value: Minor;
  count: number;
}

const RUPEES = [500, 200, 100, 50, 20, 10, 5, 2, 1];

/** The notes and coins in use, largest first. Only India's and Bangladesh's are known. */
export function banknoteValues(symbol: string): Minor[] {
  const country = countryOfSymbol(symbol);
  return (country ? { IN: RUPEES, BD: [1000, ...RUPEES] }[country] : []).map((value) => value * 100);
}

export function worthOf(banknotes: Banknotes[]): Minor {
  return banknotes.reduce((sum, { value, count }) => sum + value * count, 0);
}
