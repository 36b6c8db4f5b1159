import { readAhead } from "@/hooks/query/read-ahead";
import { useLiveQuery } from "@/hooks/query/useLiveQuery";
import type { Job } from "@/lib/db/core";
import { frequentNotes } from "@/lib/db/entries";
import { findParty } from "@/lib/db/parties";
import type { Direction, EntryFields, PartyAccount } from "@/lib/ledger/types";

// What the Entry Form shows beside the owner's input.

type NoteContext = Pick<EntryFields, "partyId" | "direction" | "note">;
type Source<Data> = [key: unknown, query: Job<Data>];

const partySource = (partyId: string | null, saves: number): Source<PartyAccount | undefined> => [
  ["entry party", partyId, saves],
  async (sql) => (partyId === null ? undefined : findParty(sql, partyId)),
];

const notesSource = ({ partyId, direction, note }: NoteContext): Source<string[]> => [
  ["usual notes", partyId, direction, note],
  (sql) => frequentNotes(sql, { partyId, direction, note }),
];

/** Lets a new entry's form open whole, with nothing that arrives later and moves its fields. */
export function readEntryContextAhead(partyId: string | null, direction: Direction): void {
  readAhead(...partySource(partyId, 0));
  readAhead(...notesSource({ partyId, direction, note: "" }));
}

/** `saves` counts the entries that the open form has saved, so that each brings the new balance at once. */
export function useEntryParty(partyId: string | null, saves: number): PartyAccount | undefined {
  const [key, query] = partySource(partyId, saves);
  const { data: party } = useLiveQuery(key, query, { unhurried: true });
  return party?.id === partyId ? party : undefined;
}

export function useUsualNotes(context: NoteContext): string[] {
  const [key, query] = notesSource(context);
  return useLiveQuery(key, query, { unhurried: true }).data ?? [];
}
