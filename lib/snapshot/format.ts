import { Refusal } from "@/lib/ledger/refusal";

export const SNAPSHOT_VERSION = 2;

export const MAX_SNAPSHOT_BYTES = 512 * 1024 * 1024;

export interface Watch {
  signal?: AbortSignal;
  /** From 0 to 1. */
  onProgress?(done: number): void;
}

export function stopIfCancelled({ signal }: Watch): void {
  if (signal?.aborted) throw new Refusal("storage.cancelled");
}
