import { partyReading } from "@/hooks/parties/useParty";
import { answerTo, prefetch, type Reading } from "@/hooks/query/client";
import { useReading } from "@/hooks/query/useReading";
import { read } from "@/lib/db/core";
import { frequentNotes, offeredMode, type EntryFields } from "@/lib/db/entries";
import type { PartyAccount } from "@/lib/db/parties";
import { usualMode, type Mode } from "@/lib/ledger/modes";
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

export type FormParty = Pick<PartyAccount, "id" | "type" | "name" | "balance" | "creditLimit">;

function modeReading(party: FormParty | undefined, direction: Direction): Reading<Mode> {
  return {
    key: ["offered mode", party?.id, party?.type, direction],
    tables: ["entries"],
    load: () => read((sql) => offeredMode(sql, party, direction)),
  };
}

/** Lets a new entry's form open whole, with nothing that arrives later and moves its fields. */
export function prefetchEntryContext(party: FormParty | undefined, direction: Direction): void {
  const partyId = party?.id ?? null;
  prefetch(partyReading(partyId));
  prefetch(modeReading(party, direction));
  prefetch(notesReading({ partyId, direction, note: "" }));
}

/** What `useOfferedMode` shows, or is about to. */
export async function modeOnOffer(
  shown: FormParty | undefined,
  { partyId, direction }: NoteContext,
): Promise<Mode> {
  const party = shown ?? (await answerTo(partyReading(partyId)));
  return answerTo(modeReading(party ?? undefined, direction));
}

export function useOfferedMode(party: FormParty | undefined, direction: Direction): Mode {
  const { data, isBehind } = useReading(modeReading(party, direction), { unhurried: true });
  return (!isBehind && data) || usualMode(party?.type, direction);
}

export function useUsualNotes(context: NoteContext): string[] {
  return useReading(notesReading(context), { unhurried: true }).data ?? [];
}
