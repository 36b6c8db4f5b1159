import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { AppState } from "react-native";
import type { Instant } from "@/lib/ledger/types";

const MINUTE_MS = 60_000;

const minuteOf = (at: Instant): number => Math.floor(at / MINUTE_MS);

/** The time, moving on each minute while the screen is in view. */
export function useMinute(): Instant {
  const [now, setNow] = useState(Date.now);
  useFocusEffect(
    useCallback(() => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      function tick(): void {
        const at = Date.now();
        setNow((shown) => (minuteOf(shown) === minuteOf(at) ? shown : at));
        clearTimeout(timer);
        timer = setTimeout(tick, MINUTE_MS - (at % MINUTE_MS));
      }
      tick();
      const appState = AppState.addEventListener("change", tick);
      return () => {
        clearTimeout(timer);
        appState.remove();
      };
    }, []),
  );
  return now;
}
