import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { useSavedEntry } from "@/store/saved-entry";

/** A list's props that bring a scrolled ledger back to its balance after a new entry. An edit keeps its place. */
export function useTopAfterAdding(partyId: string): { topKey: string; onScroll(offset: number): void } {
  const navigation = useNavigation();
  const scrolled = useRef(false);
  const [returns, setReturns] = useState(0);

  useEffect(() => {
    let added = false;
    const stopSaves = useSavedEntry.subscribe(({ entry, isNew }) => {
      if (isNew && entry?.partyId === partyId) added = true;
    });
    const stopFocus = navigation.addListener("focus", () => {
      if (added && scrolled.current) setReturns((count) => count + 1);
      added = false;
    });
    return () => {
      stopSaves();
      stopFocus();
    };
  }, [navigation, partyId]);

  return {
    topKey: String(returns),
    onScroll(offset) {
      scrolled.current = offset > 0;
    },
  };
}
