import { refuseUnlessOwner } from "@/lib/db/changes";
import { explainFailure } from "@/lib/db/core";
import type { Census } from "@/lib/db/files";
import { copyState } from "@/lib/db/settings";
import { beginFile } from "@/lib/device/copy-files";
import type { FinishedFile } from "@/lib/device/file-types";
import { dayOf } from "@/lib/ledger/periods";
import { Refusal } from "@/lib/ledger/refusal";
import { MAX_SNAPSHOT_BYTES, type Watch } from "./format";
import { writeSnapshot } from "./write";

export interface SavedCopy {
  file: FinishedFile;
  counts: Census;
  /** Call only when the file is known to exist outside the app, or the owner says so. */
  recordKept(): Promise<void>;
}

/** With the time to the second, so that a new copy never meets an older one's name. */
function copyName(now: Date): string {
  return `ledger-${dayOf(now.getTime())}-${now.toTimeString().slice(0, 8).replaceAll(":", "")}.json`;
}

export async function writeCopy(watch: Watch): Promise<SavedCopy> {
  refuseUnlessOwner();
  const file = beginFile(copyName(new Date()), "application/json");
  const encoder = new TextEncoder();
  let size = 0;

  function append(piece: string): void {
    const bytes = encoder.encode(piece);
    size += bytes.length;
    // A copy that could not be opened again would be worse than none.
    if (size > MAX_SNAPSHOT_BYTES) throw new Refusal("storage.save.tooLarge");
    file.append(bytes);
  }

  try {
    const { counts, exportedAt } = await writeSnapshot(append, { ...watch, evenIfDamaged: true });
    const recordKept = (): Promise<void> => copyState.save({ lastCopyAt: exportedAt });
    return { file: file.finish(), counts, recordKept };
  } catch (failure) {
    file.abandon();
    return explainFailure(failure);
  }
}
