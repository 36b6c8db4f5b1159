import { partyReading } from "@/hooks/parties/useParty";
import { prefetch, type Reading } from "@/hooks/query/client";
import { useReading } from "@/hooks/query/useReading";
import { read } from "@/lib/db/core";
import { frequentNotes, type EntryFields } from "@/lib/db/entries";
import type { Direction } from "@/lib/ledger/types";

// What the Entry Form shows beside the owner's input.

type NoteContext = Pick<EntryFields, "partyId" | "direction" | "note">;

function notesReading({ partyId, direction, note }: NoteContext): Reading<string[]> {
  return {
    key: ["usual notes", partyId, direction, note],
    tables: ["entries"],
    load: () => read((sql) => frequentNotes(sql, { partyId, direction, note })),
  };
}

/** Lets a new entry's form open whole, with nothing that arrives later and moves its fields. */
export function prefetchEntryContext(partyId: string | null, direction: Direction): void {
  prefetch(partyReading(partyId));
  prefetch(notesReading({ partyId, direction, note: "" }));
}

export function useUsualNotes(context: NoteContext): string[] {
  return useReading(notesReading(context), { unhurried: true }).data ?? [];
}
