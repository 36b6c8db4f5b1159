import { MODES, type Mode, type ModeFlows } from "./modes";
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
  return {
    ...addFlows(tallies),
    entryCount: tallies.reduce((count, { entryCount }) => count + entryCount, 0),
  };
}

export function tallyMovements(movements: readonly Movement[]): Tally {
  const total = (way: Direction): Minor =>
    movements.reduce((sum, { direction, amount }) => sum + (direction === way ? amount : 0), 0);
  return { totalIn: total("in"), totalOut: total("out"), entryCount: movements.length };
}

export interface CashTotals extends Tally {
  modes: ModeFlows;
}

function byMode(flowOf: (mode: Mode) => Flow): ModeFlows {
  return Object.fromEntries(MODES.map((mode) => [mode, flowOf(mode)])) as ModeFlows;
}

export function addFlows(flows: readonly Flow[]): Flow {
  const sum = (figure: keyof Flow): Minor => flows.reduce((total, flow) => total + flow[figure], 0);
  return { totalIn: sum("totalIn"), totalOut: sum("totalOut") };
}

export function addCashTotals(parts: readonly CashTotals[]): CashTotals {
  return { ...addTallies(parts), modes: byMode((mode) => addFlows(parts.map(({ modes }) => modes[mode]))) };
}

export function cashTotalsOf(entries: readonly (Movement & { mode: Mode })[]): CashTotals {
  return {
    ...tallyMovements(entries),
    modes: byMode((mode) => addFlows([tallyMovements(entries.filter((entry) => entry.mode === mode))])),
  };
}

export const opposite = (direction: Direction): Direction => (direction === "in" ? "out" : "in");

export const isAny = ({ totalIn, totalOut }: Flow): boolean => totalIn > 0 || totalOut > 0;

export function lessFlow(whole: Flow, part: Flow): Flow {
  return { totalIn: whole.totalIn - part.totalIn, totalOut: whole.totalOut - part.totalOut };
}

export function lessTally(whole: Tally, part: Tally = NO_TALLY): Tally {
  return { ...lessFlow(whole, part), entryCount: whole.entryCount - part.entryCount };
}
