import type { Flow, Minor } from "./types";

export interface Tally extends Flow {
  entryCount: number;
}

export function netOf({ totalIn, totalOut }: Flow): Minor {
  return totalIn - totalOut;
}

export function addTallies(tallies: readonly Tally[]): Tally {
  const sum = (figure: keyof Tally): number => tallies.reduce((total, tally) => total + tally[figure], 0);
  return { totalIn: sum("totalIn"), totalOut: sum("totalOut"), entryCount: sum("entryCount") };
}
