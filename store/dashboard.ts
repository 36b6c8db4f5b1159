import { create } from "zustand";
import type { PartyType } from "@/lib/ledger/types";

export const useDashboardView = create<{ side: PartyType }>(() => ({ side: "customer" }));

/** Turns the Dashboard to where a party that was just added can be seen. */
export function revealParty(type: PartyType): void {
  useDashboardView.setState({ side: type });
}
