import { useSyncExternalStore } from "react";
import { webApp, type WebAppState } from "@/lib/device/web-app";
import { announceFailure } from "@/store/feedback";
import { waitFor } from "@/store/task";

const listen = (listener: () => void): (() => void) => webApp?.listen(listener) ?? (() => undefined);

/** The phone app has no `state`. */
export function useWebApp(): { state: WebAppState | undefined; install(): void; update(): void } {
  return {
    state: useSyncExternalStore(listen, () => webApp?.state()),
    install: () => void webApp?.install().catch(announceFailure),
    // Behind a dialog, so that no form can be opened before the page restarts.
    update: () => void waitFor("phone.update.working", async () => webApp?.update()).catch(announceFailure),
  };
}
