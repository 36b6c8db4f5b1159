export interface WebAppState {
  /** Every file of the build is stored in the browser. */
  worksOffline: boolean;
  /** A newer build is stored too, and starts once every tab is closed. */
  updateWaits: boolean;
  /** Some browsers let a page offer to install it, and the rest have it in their menu. */
  install: "done" | "offered" | "byMenu";
}

export interface WebApp {
  /** Has the build stored for offline use, once the ledger is open. */
  start(): void;
  state(): WebAppState;
  /** Returns the function that stops it. */
  listen(listener: () => void): () => void;
  /** Whether the browser has promised not to clear the ledger when it is short of space. */
  keepsFiles(): Promise<boolean>;
  install(): Promise<void>;
  /** Restarts the page in the newer build. */
  update(): Promise<void>;
}

/** Only the web build has one. */
export const webApp: WebApp | null = null;
