import { useEffect, useEffectEvent, useState } from "react";
import { AppState } from "react-native";
import { useLocale } from "@/hooks/shell/useLocale";
import { webApp } from "@/lib/device/web-app";
import { runPhoneCheck, settingChecks, TRIALS, type PhoneCheck } from "@/lib/phone/checks";
import type { CheckOutcomes } from "@/lib/phone/outcome";

/** Runs the checks as the screen opens, and reads the phone's settings again on each return from them. */
export function usePhoneChecks(): { outcomes: CheckOutcomes; runAgain(): void } {
  const locale = useLocale();
  const [round, setRound] = useState(0);
  const [outcomes, setOutcomes] = useState<CheckOutcomes>({});
  const outcomeOf = useEffectEvent((check: PhoneCheck) => runPhoneCheck(check, locale));

  useEffect(() => {
    let wanted = true;
    async function run(checks: PhoneCheck[]): Promise<void> {
      for (const check of checks) {
        const outcome = await outcomeOf(check);
        if (!wanted) return;
        setOutcomes((earlier) => ({ ...earlier, [check.name]: outcome }));
      }
    }
    const readSettings = (): void => void run(Object.values(settingChecks()).flat());
    readSettings();
    void run(TRIALS);
    const appState = AppState.addEventListener("change", (state) => state === "active" && readSettings());
    const stopWebApp = webApp?.listen(readSettings);
    return () => {
      wanted = false;
      appState.remove();
      stopWebApp?.();
    };
  }, [round]);

  return {
    outcomes,
    runAgain() {
      setOutcomes({});
      setRound(round + 1);
    },
  };
}
