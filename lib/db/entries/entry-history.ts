import { amendmentsOf, type Amendment } from "../changes/history";
import { findRecords, type Stamps } from "../core/shape";
import type { Sql } from "../core/sql";
import { PARTY } from "../parties/fields";
import { findEntry } from "./entries";
import type { ListedEntry } from "./entry-pages";
import { ENTRY, type Entry } from "./fields";

/** An entry as it once stood. Its party has no name once that is purged. */
export type EntryAmendment = Amendment<ListedEntry> & { list: "entries" };

/** Every change to these entries, each one's latest first. */
export async function entryAmendments(sql: Sql, ids: string[]): Promise<EntryAmendment[]> {
  const amendments = await amendmentsOf(sql, ENTRY, ids);
  if (amendments.length === 0) return [];
  const partyIds = amendments.flatMap(({ was, became }) => [was.partyId ?? "", became.partyId ?? ""]);
  const parties = await findRecords(sql, PARTY, partyIds);
  const named = (entry: Entry): ListedEntry => ({
    ...entry,
    partyName: parties.get(entry.partyId ?? "")?.name ?? null,
  });
  return amendments.map((line) => ({
    ...line,
    list: "entries",
    was: named(line.was),
    became: named(line.became),
  }));
}

export function wasEdited({ createdAt, updatedAt }: Stamps): boolean {
  return updatedAt > createdAt;
}

/** Gives each entry its edits, latest first. Release 1 kept none, so an edited entry may have none. */
export async function withEdits<Line extends Entry>(sql: Sql, lines: Line[]): Promise<WithEdits<Line>[]> {
  const edits = new Map<string, EntryAmendment[]>(lines.filter(wasEdited).map(({ id }) => [id, []]));
  for (const amendment of await entryAmendments(sql, [...edits.keys()])) {
    if (amendment.deed === "edited") edits.get(amendment.recordId)?.push(amendment);
  }
  return lines.map((line) => ({ ...line, edits: edits.get(line.id) ?? [] }));
}

export type WithEdits<Line> = Line & { edits: EntryAmendment[] };

export async function findEntryWithEdits(sql: Sql, id: string): Promise<WithEdits<Entry> | undefined> {
  const entry = await findEntry(sql, id);
  return entry && (await withEdits(sql, [entry]))[0];
}
