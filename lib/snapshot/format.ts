import { Refusal } from "@/lib/ledger/refusal";

export const SNAPSHOT_VERSION = 2;

export const MAX_SNAPSHOT_BYTES = 512 * 1024 * 1024;

// Far past any record of ours. They bound the time and memory that a strange file can take.
export const MAX_ITEM_LENGTH = 8 * 1024 * 1024;
const MAX_DEPTH = 32;

export function refuseOversize(bytes: number): void {
  if (bytes > MAX_SNAPSHOT_BYTES) throw new Refusal("storage.refused.tooLarge");
}

export function refuseDepth(depth: number): void {
  if (depth > MAX_DEPTH) throw new Refusal("storage.refused.notACopy");
}

/** Whether a failure is the snapshot's fault, and not the phone's or the app's. */
export function isBadSnapshot(failure: unknown): failure is Refusal {
  return failure instanceof Refusal && failure.key.startsWith("storage.refused.");
}

export interface Watch {
  signal?: AbortSignal;
  /** From 0 to 1. */
  onProgress?(done: number): void;
}

export function stopIfCancelled({ signal }: Watch): void {
  if (signal?.aborted) throw new Refusal("storage.cancelled");
}

export function tellProgress(watch: Watch, done: number): void {
  stopIfCancelled(watch);
  watch.onProgress?.(done);
}
