import { useEffect, useState } from "react";
import { prefetchDashboard } from "@/hooks/dashboard/useDashboardParties";
import { damage, upgrades } from "@/lib/db/core";
import { askToKeepFiles, claimDatabaseFiles } from "@/lib/device/database-files";
import { loadFonts } from "@/lib/device/fonts";
import { phoneNumberStyle } from "@/lib/device/region";
import { dailyUpkeep } from "@/lib/snapshot/upkeep";
import { followCalendar, useCalendar } from "@/store/calendar";
import { followAbsences, loadLock } from "@/store/lock";
import { loadSettings, useSettings } from "@/store/settings";

type Stage =
  | { stage: "opening" | "otherTab" | "ready" }
  | { stage: "upgrading"; done: number }
  | { stage: "failed"; failure: unknown };

export type Startup = Stage & { retry(): void };

/** Long enough for the first screen to have read what it shows. */
const CHORES_DELAY_MS = 1500;
/** A quicker upgrade stays behind the splash screen. */
const LONG_UPGRADE_MS = 500;

function open(show: (stage: Stage) => void): void {
  let [done, isLong] = [0, false];
  let slow: ReturnType<typeof setTimeout> | undefined;
  function showUpgrade(): void {
    // The ledger's own language cannot be read yet.
    if (!isLong) useSettings.setState(phoneNumberStyle());
    isLong = true;
    show({ stage: "upgrading", done });
  }
  const stopUpgrade = upgrades.listen((share) => {
    done = share;
    if (isLong) showUpgrade();
    else slow ??= setTimeout(showUpgrade, LONG_UPGRADE_MS);
  });

  Promise.all([
    claimDatabaseFiles(() => show({ stage: "otherTab" })),
    loadSettings().finally(loadLock).then(prefetchDashboard),
    loadFonts(),
  ])
    .finally(() => {
      stopUpgrade();
      clearTimeout(slow);
    })
    .then(
      () => show({ stage: "ready" }),
      (failure: unknown) => show({ stage: "failed", failure }),
    );
}

export function useStartup(): Startup {
  const [stage, setStage] = useState<Stage>({ stage: "opening" });
  const today = useCalendar((calendar) => calendar.today);
  const ready = stage.stage === "ready";

  useEffect(followCalendar, []);
  useEffect(followAbsences, []);
  useEffect(() => {
    open(setStage);
    return damage.listen((failure) => setStage({ stage: "failed", failure }));
  }, []);
  useEffect(() => {
    if (!ready) return;
    askToKeepFiles();
    const timer = setTimeout(() => {
      // Upkeep that fails loses nothing, and is tried again the next day or the next start.
      dailyUpkeep().catch(() => undefined);
    }, CHORES_DELAY_MS);
    return () => clearTimeout(timer);
  }, [ready, today]);

  return { ...stage, retry: () => open(setStage) };
}
