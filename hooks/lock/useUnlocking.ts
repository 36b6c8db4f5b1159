import { useEffect, useEffectEvent, useState, useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { useSaving } from "@/hooks/forms/useSaving";
import { useLocale } from "@/hooks/shell/useLocale";
import { phoneLock } from "@/lib/device/phone-lock";
import { describeFailure } from "@/lib/i18n/translator";
import type { StoredLock } from "@/lib/lock/stored-lock";
import { waitLeft } from "@/lib/lock/tries";
import { useLock } from "@/store/lock";
import { unlockByBiometrics, unlockByCode, unlockByPin, unlockByScreenLock } from "@/store/unlocking";

export interface Unlocking {
  /** What the field takes. */
  way: "pin" | "code";
  setWay(way: "pin" | "code"): void;
  typed: string;
  setTyped(text: string): void;
  error: string | undefined;
  /** Absent while wrong tries are waited out. */
  submit?(): void;
  /** Each is absent where it does not apply. */
  byBiometrics?(): void;
  byScreenLock?(): void;
}

function useSecondsToWait(lock: StoredLock | null): number {
  const subscribe = (onTick: () => void): (() => void) => {
    const timer = lock?.wrongTries ? setInterval(onTick, 250) : undefined;
    return () => clearInterval(timer);
  };
  return useSyncExternalStore(subscribe, () => (lock ? Math.ceil(waitLeft(lock, Date.now()) / 1000) : 0));
}

export function useUnlocking(onOpened?: () => void): Unlocking {
  const { t, digits } = useLocale();
  const { lock, holder } = useLock();
  const [{ way, typed, tried }, setInput] = useState({
    way: "pin" as Unlocking["way"],
    typed: "",
    tried: false,
  });
  const { run, failure } = useSaving();
  const seconds = useSecondsToWait(way === "pin" ? lock : null);
  const time = digits(`${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`);

  function attempt(unlock: () => Promise<unknown>): void {
    run(() => unlock().finally(() => setInput({ way, typed: way === "pin" ? "" : typed, tried: true })));
  }
  const byBiometrics = lock?.biometrics
    ? () => attempt(async () => (await unlockByBiometrics()) && onOpened?.())
    : undefined;

  const offerBiometrics = useEffectEvent(
    () => holder === "nobody" && AppState.currentState !== "background" && byBiometrics?.(),
  );
  useEffect(() => void offerBiometrics(), []);

  return {
    way,
    setWay: (chosen) => setInput({ way: chosen, typed: "", tried: false }),
    typed,
    setTyped: (text) => setInput({ way, typed: text, tried: false }),
    error:
      seconds > 0
        ? t("lock.wait", { time })
        : tried && failure !== undefined
          ? describeFailure(t, failure)
          : undefined,
    submit:
      seconds > 0
        ? undefined
        : () => attempt(() => (way === "pin" ? unlockByPin : unlockByCode)(typed).then(onOpened)),
    byBiometrics,
    byScreenLock: phoneLock && (() => attempt(unlockByScreenLock)),
  };
}
