import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { AppState } from "react-native";
import type { Instant } from "@/lib/ledger/types";

const MINUTE_MS = 60_000;

/** The time, moving on each minute while the screen is in view. */
export function useMinute(): Instant {
  const [now, setNow] = useState(Date.now);
  const inView = useIsFocused();
  useEffect(() => {
    if (!inView) return;
    let timer = setTimeout(tick);
    function tick(): void {
      setNow(Date.now());
      clearTimeout(timer);
      timer = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS));
    }
    const appState = AppState.addEventListener("change", tick);
    return () => {
      clearTimeout(timer);
      appState.remove();
    };
  }, [inView]);
  return now;
}
