import { useEffect, useState } from "react";
import { prefetchDashboard } from "@/hooks/dashboard/useDashboardParties";
import { damage } from "@/lib/db/core";
import { askToKeepFiles, claimDatabaseFiles } from "@/lib/device/database-files";
import { loadFonts } from "@/lib/device/fonts";
import { dailyUpkeep } from "@/lib/snapshot/upkeep";
import { followCalendar, useCalendar } from "@/store/calendar";
import { followAbsences, loadLock } from "@/store/lock";
import { loadSettings } from "@/store/settings";

type Stage = { stage: "opening" | "otherTab" | "ready" } | { stage: "failed"; failure: unknown };

export type Startup = Stage & { retry(): void };

/** Long enough for the first screen to have read what it shows. */
const CHORES_DELAY_MS = 1500;

function open(show: (stage: Stage) => void): void {
  Promise.all([
    claimDatabaseFiles(() => show({ stage: "otherTab" })),
    loadSettings().finally(loadLock).then(prefetchDashboard),
    loadFonts(),
  ]).then(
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
