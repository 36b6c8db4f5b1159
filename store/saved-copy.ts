import { create } from "zustand";
import type { StoreOutcome } from "@/lib/device/file-types";
import { writeCopy, type SavedCopy } from "@/lib/snapshot/files";
import { announce, announceFailure, ask } from "./feedback";
import { currentLocale } from "./settings";
import { watchTask } from "./task";

/** A copy that is written, and waits for the owner to say where it goes. */
export const useSavedCopy = create<{ copy: SavedCopy | null }>(() => ({ copy: null }));

export function dismissCopy(): void {
  useSavedCopy.setState({ copy: null });
}

export async function storeCopy(
  copy: SavedCopy,
  store: () => Promise<StoreOutcome> = copy.file.store,
): Promise<void> {
  const { t } = currentLocale();
  const { name } = copy.file;
  const outcome = await store();
  if (outcome === "declined") return;
  if (outcome === "stored") {
    await copy.recordKept();
    announce({ message: t("storage.save.done", { name }) });
  } else {
    const onPress = (): void => void copy.recordKept().catch(announceFailure);
    const action = { label: t("storage.save.haveIt"), onPress, testID: "have-copy" };
    announce({ message: t("storage.save.downloading", { name }), action });
  }
  dismissCopy();
}

/** The share sheet ends alike whether the file was sent or not, so only the owner can say. */
export async function shareCopy(copy: SavedCopy): Promise<void> {
  const { t } = currentLocale();
  await copy.file.share?.();
  const sent = await ask({
    title: t("storage.save.sent.ask"),
    message: t("storage.save.sent.explain"),
    confirmLabel: t("storage.save.sent.yes"),
    cancelLabel: t("storage.save.sent.no"),
  });
  if (!sent) return;
  await copy.recordKept();
  dismissCopy();
}

export function saveCopy(): void {
  watchTask("storage.save.writing", writeCopy)
    .then((copy) => copy && (copy.file.share ? useSavedCopy.setState({ copy }) : storeCopy(copy)))
    .catch(announceFailure);
}
