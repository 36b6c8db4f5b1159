import { read } from "@/lib/db/core";
import type { WebApp, WebAppState } from "./web-app";

/** Storing the build is a download of several megabytes, which must not compete with the first screen. */
const AFTER_OPENING_MS = 1000;

interface InstallOffer extends Event {
  prompt(): Promise<unknown>;
}

const listeners = new Set<() => void>();
let state: WebAppState = { worksOffline: false, updateWaits: false, install: "byMenu" };
let offer: InstallOffer | undefined;

function change(changes: Partial<WebAppState>): void {
  state = { ...state, ...changes };
  listeners.forEach((listener) => listener());
}

async function register(): Promise<void> {
  const registration = await navigator.serviceWorker.register("/sw.js");
  function look(): void {
    const { installing, waiting, active } = registration;
    (installing ?? waiting)?.addEventListener("statechange", look);
    change({ worksOffline: active !== null, updateWaits: active !== null && waiting !== null });
  }
  registration.onupdatefound = look;
  look();
}

function keepBuild(): void {
  // A download that fails leaves the app as it is, and Settings says that it does not work offline yet.
  const attempt = (): void => void register().catch(() => undefined);
  const later = (): void => void setTimeout(attempt, AFTER_OPENING_MS);
  read(async () => undefined).then(later, later);
  addEventListener("online", attempt);

  // Only `update` replaces a worker that is in use. Other tabs follow, and they have no form: one tab has the ledger.
  let { controller } = navigator.serviceWorker;
  navigator.serviceWorker.addEventListener("controllerchange", () => {
    if (controller) location.reload();
    ({ controller } = navigator.serviceWorker);
  });
}

export const webApp: WebApp = {
  start() {
    if (matchMedia("(display-mode: standalone)").matches) change({ install: "done" });
    addEventListener("appinstalled", () => change({ install: "done" }));
    addEventListener("beforeinstallprompt", (event) => {
      offer = event as InstallOffer;
      change({ install: "offered" });
    });
    // The development server has no worker to give.
    if (!__DEV__ && "serviceWorker" in navigator) keepBuild();
  },
  state: () => state,
  listen(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
  keepsFiles: () => navigator.storage.persisted(),
  async install() {
    // An offer can be taken up once.
    change({ install: "byMenu" });
    await offer?.prompt();
  },
  async update() {
    const { waiting } = await navigator.serviceWorker.ready;
    if (!waiting) return location.reload();
    waiting.postMessage({ type: "SKIP_WAITING" });
    await new Promise((resolve) => addEventListener("pagehide", resolve));
  },
};
