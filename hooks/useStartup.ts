import { useEffect, useState } from "react";
import { loadFonts } from "@/lib/device/fonts";
import { followCalendar } from "@/store/calendar";
import { loadSettings } from "@/store/settings";

export type Startup = { stage: "opening" | "ready" } | { stage: "failed"; failure: unknown; retry(): void };

export function useStartup(): Startup {
  const [startup, setStartup] = useState<Startup>({ stage: "opening" });

  useEffect(followCalendar, []);
  useEffect(() => {
    function open(): void {
      Promise.all([loadSettings(), loadFonts()]).then(
        () => setStartup({ stage: "ready" }),
        (failure: unknown) => setStartup({ stage: "failed", failure, retry: open }),
      );
    }
    open();
  }, []);

  return startup;
}
