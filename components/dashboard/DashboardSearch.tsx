import type { ReactElement } from "react";
import { PartySearchBar } from "@/components/parties/PartySearchBar";
import { changeDashboardView, useDashboardView } from "@/store/dashboard";
import { OrderButton } from "./OrderButton";

export function DashboardSearch(): ReactElement {
  const search = useDashboardView((view) => view.search);
  return (
    <PartySearchBar
      search={search}
      onSearch={(typed) => changeDashboardView({ search: typed })}
      testID="search"
    >
      <OrderButton />
    </PartySearchBar>
  );
}
