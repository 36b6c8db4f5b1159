import { create } from "zustand";
import type { PartyScope } from "@/lib/ledger/party-view";
import type { PartyType } from "@/lib/ledger/types";

export interface DashboardView extends Required<PartyScope> {
  search: string;
  /** The party just added. It stands first until the view is next changed. */
  pinnedId: string | undefined;
}

export const useDashboardView = create<DashboardView>(() => ({
  side: "customer",
  filter: "all",
  search: "",
  pinnedId: undefined,
}));

export function changeDashboardView(changes: Partial<DashboardView>): void {
  useDashboardView.setState({ pinnedId: undefined, ...changes });
}

/** Turns the Dashboard to where a party that was just added can be seen. */
export function revealParty(type: PartyType, id?: string): void {
  changeDashboardView({ side: type, filter: "all", search: "", pinnedId: id });
}
