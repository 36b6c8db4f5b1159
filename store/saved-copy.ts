import { create } from "zustand";
import { localeFor } from "@/lib/i18n/locale";
import { writeCopy, type SavedCopy } from "@/lib/snapshot/files";
import { announce, announceFailure } from "./feedback";
import { useSettings } from "./settings";
import { watchTask } from "./task";

/** A copy that is written, and waits for the owner to say where it goes. */
export const useSavedCopy = create<{ copy: SavedCopy | null }>(() => ({ copy: null }));

export function dismissCopy(): void {
  useSavedCopy.setState({ copy: null });
}

export async function storeCopy(copy: SavedCopy): Promise<void> {
  if (!(await copy.file.store())) return;
  await copy.recordKept();
  dismissCopy();
  announce({ message: localeFor(useSettings.getState()).t("storage.save.done", { name: copy.file.name }) });
}

export async function shareCopy(copy: SavedCopy): Promise<void> {
  await copy.file.share?.();
  await copy.recordKept();
  dismissCopy();
}

export function saveCopy(): void {
  watchTask("storage.save.writing", writeCopy)
    .then((copy) => copy && (copy.file.share ? useSavedCopy.setState({ copy }) : storeCopy(copy)))
    .catch(announceFailure);
}
