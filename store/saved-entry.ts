import { create } from "zustand";
import type { EntryFields } from "@/lib/ledger/types";

interface SavedEntry {
  entry: (EntryFields & { id: string }) | null;
  isNew: boolean;
}

/** The entry that the form last saved, for a list that has to show where it went. */
export const useSavedEntry = create<SavedEntry>(() => ({ entry: null, isNew: false }));
