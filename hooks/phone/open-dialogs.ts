import { useEffect, useEffectEvent } from "react";
import { createStore } from "zustand";

/** What Back does to each dialog on screen, the uppermost last. Paper sees to this on a phone, but not in a browser. */
export const openDialogs = createStore<{ dismissals: (() => void)[] }>(() => ({ dismissals: [] }));

/** Lists a dialog while it shows. Without `onDismiss`, Back does nothing meanwhile. */
export function useOpenDialog(onDismiss?: () => void): void {
  const dismiss = useEffectEvent(() => onDismiss?.());
  useEffect(() => {
    const own = (): void => dismiss();
    openDialogs.setState(({ dismissals }) => ({ dismissals: [...dismissals, own] }));
    return () =>
      openDialogs.setState(({ dismissals }) => ({ dismissals: dismissals.filter((other) => other !== own) }));
  }, []);
}
