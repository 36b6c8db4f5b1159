import { create } from "zustand";
import type { PartyScope } from "@/lib/ledger/party-view";
import type { PartyType } from "@/lib/ledger/types";

export interface DashboardView extends Required<PartyScope> {
  search: string;
  /** The party just added. It stands first until the view is next changed. */
  pinnedId: string | undefined;
  /** The search field is to take the focus when the Dashboard is next in front. */
  awaitsName: boolean;
}

export const useDashboardView = create<DashboardView>(() => ({
  side: "customer",
  filter: "all",
  search: "",
  pinnedId: undefined,
  awaitsName: false,
}));

export function changeDashboardView(changes: Partial<DashboardView>): void {
  useDashboardView.setState({ pinnedId: undefined, ...changes });
}

/** Turns the Dashboard to where a party that was just added can be seen. */
export function revealParty(type: PartyType, id?: string): void {
  changeDashboardView({ side: type, filter: "all", search: "", pinnedId: id });
}

export function callNextCustomer(): void {
  changeDashboardView({ search: "", awaitsName: true });
}
