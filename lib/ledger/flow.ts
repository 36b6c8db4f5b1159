import type { Direction, Flow, Minor, Movement } from "./types";

export interface Tally extends Flow {
  entryCount: number;
}

export const NO_TALLY: Tally = { totalIn: 0, totalOut: 0, entryCount: 0 };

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

export function tallyMovements(movements: readonly Movement[]): Tally {
  const total = (way: Direction): Minor =>
    movements.reduce((sum, { direction, amount }) => sum + (direction === way ? amount : 0), 0);
  return { totalIn: total("in"), totalOut: total("out"), entryCount: movements.length };
}
