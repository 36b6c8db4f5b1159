import { create } from "zustand";
import type { EntryFields } from "@/lib/db/entries";

export interface SavedEntry extends EntryFields {
  id: string;
  isNew: boolean;
}

/** The entry that the form last saved, for a list that has to show where it went. */
export const useSavedEntry = create<{ entry?: SavedEntry }>(() => ({}));
