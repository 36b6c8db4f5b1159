export const TABLES = [
  "parties",
  "entries",
  "notes",
  "drawer",
  "history",
  "settings",
  "revision",
  "drafts",
  "batches",
  "files",
] as const;

/** What a query can depend on. A table's stored figures go by its name. */
export type Table = (typeof TABLES)[number];

interface Channel<Message> {
  tell(message: Message): void;
  /** Returns the function that stops it. */
  listen(listener: (message: Message) => void): () => void;
}

function channel<Message>(): Channel<Message> {
  const listeners = new Set<(message: Message) => void>();
  return {
    tell: (message) => listeners.forEach((listener) => listener(message)),
    listen(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** The tables that a commit changed. */
export const commits = channel<readonly Table[]>();

/** A write failed in the disk. Its commit may have landed all the same, so what is on screen is in doubt. */
export const doubts = channel<void>();

/** A ledger that opened has turned out to be damaged further in. */
export const damage = channel<unknown>();

/** How far the upgrade of an older ledger has come, from 0 to 1. */
export const upgrades = channel<number>();

/** Somebody tried what only the owner may do. */
export const ownerWanted = channel<void>();
