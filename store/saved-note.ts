import { create } from "zustand";

/** The note that was just saved. It stands first on the Notes tab, until the owner goes elsewhere. */
export const useSavedNote = create<{ id?: string; isFirst: boolean }>(() => ({ isFirst: false }));
