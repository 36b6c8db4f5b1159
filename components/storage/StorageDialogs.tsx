import type { ReactElement } from "react";
import { useSavedCopy } from "@/store/saved-copy";
import { useTask } from "@/store/task";
import { SavedCopyDialog } from "./SavedCopyDialog";
import { TaskDialog } from "./TaskDialog";

/** They stand above the screens, because a replacement takes away the screen that began it. */
export function StorageDialogs(): ReactElement | null {
  const { task } = useTask();
  const { copy } = useSavedCopy();
  if (task) return <TaskDialog {...task} />;
  return copy && <SavedCopyDialog copy={copy} />;
}
