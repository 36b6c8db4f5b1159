import { creditDirection } from "./balance";
import { isAny } from "./flow";
import type { Direction, Flow, PartyType } from "./types";

/** How an entry was paid. A mode never changes a balance. */
export const MODES = ["cash", "online", "credit", "discount", "write-off"] as const;
export type Mode = (typeof MODES)[number];

/** What the entries of each mode add up to. */
export type ModeFlows = Record<Mode, Flow>;

/** The others need a party. */
export function movesMoney(mode: Mode): boolean {
  return mode === "cash" || mode === "online";
}

/** A part of a balance that was let go. */
export function isWaived(mode: Mode): mode is "discount" | "write-off" {
  return mode === "discount" || mode === "write-off";
}

export function usualMode(type: PartyType | undefined, direction: Direction): Mode {
  return type && direction === creditDirection(type) ? "credit" : "cash";
}

export function modesUsed(flows: ModeFlows): Mode[] {
  return MODES.filter((mode) => isAny(flows[mode]));
}

/** A choice that needs a party lapses when the entry has none. */
export function chosenMode({ partyId, mode }: { partyId: string | null; mode: Mode | null }): Mode | null {
  return mode !== null && (partyId !== null || movesMoney(mode)) ? mode : null;
}
