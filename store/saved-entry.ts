import { create } from "zustand";
import type { EntryFields } from "@/lib/ledger/types";

/** The entry that the form last saved, for a list that has to say where it went. */
export const useSavedEntry = create<{ entry: (EntryFields & { id: string }) | null }>(() => ({
  entry: null,
}));
