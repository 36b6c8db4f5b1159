import { pickFile } from "@/lib/device/copy-files";
import { stageSnapshot } from "@/lib/snapshot/stage";
import { announceFailure, dismissToast } from "@/store/feedback";
import { watchTask } from "@/store/task";
import { useReplaceLedger } from "./useReplaceLedger";

/** Picks a file, checks it, and offers to make it the ledger. */
export function useOpenCopy(): () => void {
  const replaceLedger = useReplaceLedger();

  async function open(): Promise<void> {
    dismissToast();
    const file = await pickFile();
    if (!file) return;
    const staged = await watchTask("storage.open.checking", (watch) =>
      stageSnapshot(file.chunks, { ...watch, size: file.size }),
    );
    if (staged) await replaceLedger(staged);
  }

  return () => void open().catch(announceFailure);
}
