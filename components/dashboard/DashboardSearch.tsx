import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef, type ReactElement } from "react";
import type { TextInput } from "react-native";
import { PartySearchBar } from "@/components/parties/PartySearchBar";
import { changeDashboardView, useDashboardView } from "@/store/dashboard";
import { OrderButton } from "./OrderButton";

export function DashboardSearch(): ReactElement {
  const search = useDashboardView((view) => view.search);
  const awaitsName = useDashboardView((view) => view.awaitsName);
  const inFront = useIsFocused();
  const input = useRef<TextInput>(null);

  useEffect(() => {
    if (!awaitsName || !inFront) return;
    input.current?.focus();
    useDashboardView.setState({ awaitsName: false });
  }, [awaitsName, inFront]);

  return (
    <PartySearchBar
      ref={input}
      search={search}
      onSearch={(typed) => changeDashboardView({ search: typed })}
      testID="search"
    >
      <OrderButton />
    </PartySearchBar>
  );
}
