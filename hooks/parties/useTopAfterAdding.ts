import { useRef, useState } from "react";
import { useReturnFromSave } from "@/hooks/entries/useReturnFromSave";

/** A list's props that bring a scrolled or searched ledger back to its balance after a new entry. An edit keeps its place. */
export function useTopAfterAdding(
  partyId: string,
  showAll: () => void,
): { topKey: string; onScroll(offset: number): void } {
  const scrolled = useRef(false);
  const [returns, setReturns] = useState(0);

  useReturnFromSave(
    (entry) => entry.isNew && entry.partyId === partyId,
    () => {
      showAll();
      if (scrolled.current) setReturns(returns + 1);
    },
  );

  return {
    topKey: String(returns),
    onScroll(offset) {
      scrolled.current = offset > 0;
    },
  };
}
