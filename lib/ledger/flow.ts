import type { Flow, Minor } from "./types";

export interface Tally extends Flow {
  entryCount: number;
}

export function netOf({ totalIn, totalOut }: Flow): Minor {
  return totalIn - totalOut;
}

export const FIGURES = ["in", "out", "net"] as const;
export type Figure = (typeof FIGURES)[number];

export function figuresOf(flow: Flow): Record<Figure, Minor> {
  return { in: flow.totalIn, out: flow.totalOut, net: netOf(flow) };
}

export function addTallies(tallies: readonly Tally[]): Tally {
  const sum = (figure: keyof Tally): number => tallies.reduce((total, tally) => total + tally[figure], 0);
  return { totalIn: sum("totalIn"), totalOut: sum("totalOut"), entryCount: sum("entryCount") };
}
