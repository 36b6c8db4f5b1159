import { splitGraphemes } from "unicode-segmenter/grapheme";
import { MAX_LENGTH } from "@/constants/limits";
import type { EntryFields } from "@/lib/db/entries";
import { effectOn } from "@/lib/ledger/balance";
import { movesMoney, usualMode } from "@/lib/ledger/modes";
import { fitsLength, tidyText } from "@/lib/ledger/text";
import type { Instant } from "@/lib/ledger/types";
import { directionOf } from "../cells/sides";
import { addTo } from "../collections";
import type { Pace } from "../pace";
import type { FileEntry, Reading } from "../read/reading";
import type { Place } from "../read/roster";
import type { Book } from "./book";
import type { PlannedParty } from "./parties";

export interface PlannedEntry extends Omit<EntryFields, "partyId">, Place {
  party: PlannedParty | undefined;
}

const DAY_MS = 86_400_000;
const MINUTE_MS = 60_000;
const ENTRIES_AT_ONCE = 1000;

/** Text that is too long is cut, since leaving its row out would lose money. */
export function shortened(text: string, limit: number): string {
  if (fitsLength(text, limit)) return text;
  return `${[...splitGraphemes(text.slice(0, limit * 8))].slice(0, limit - 1).join("")}…`;
}

function likenessOf(
  partyId: string | null,
  { occurredAt, direction, amount, note }: Omit<EntryFields, "partyId">,
): string {
  return [partyId, new Date(occurredAt).setHours(12, 0, 0, 0), direction, amount, note].join();
}

/**
 * Tells whether the book has an entry already. Each of the book's answers for one row only, so two teas in the file
 * against one in the book add one.
 */
async function recogniser(
  book: Book,
  entries: FileEntry[],
  pace: Pace,
): Promise<(entry: PlannedEntry, timed: boolean) => boolean> {
  const stored = new Map<string, Instant[]>();
  const amounts = new Set<number>();
  let [from, to] = [Infinity, 0];
  for (const { occurredAt, amount } of entries) {
    from = Math.min(from, occurredAt - DAY_MS);
    to = Math.max(to, occurredAt + DAY_MS);
    amounts.add(Math.abs(amount));
  }
  if (entries.length > 0) {
    await book.eachEntry({ from, to }, (some) => {
      for (const entry of some)
        if (amounts.has(entry.amount)) addTo(stored, likenessOf(entry.partyId, entry), entry.occurredAt);
      return pace(0);
    });
  }
  return (entry, timed) => {
    if (stored.size === 0 || (entry.party && !entry.party.known)) return false;
    const times = stored.get(likenessOf(entry.party?.known?.id ?? null, entry)) ?? [];
    const place = times.findIndex((at) => !timed || Math.abs(at - entry.occurredAt) < MINUTE_MS);
    if (place >= 0) times.splice(place, 1);
    return place >= 0;
  };
}

/** Gives each entry its direction and mode, leaves out those that the book has, and adds up each party's. */
export async function planEntries(
  reading: Reading,
  parties: PlannedParty[],
  book: Book,
  pace: Pace,
): Promise<PlannedEntry[]> {
  const plannedOf = new Map(parties.map((party) => [party.read, party]));
  const isKnown = await recogniser(book, reading.entries, pace);
  const planned: PlannedEntry[] = [];

  function plan(inFile: FileEntry): void {
    const { party: read, side, amount, mode, timed, note, sheet, row } = inFile;
    const party = read && plannedOf.get(read);
    const usual = directionOf(side, party?.type);
    if (!usual) return void reading.leftOut.push({ sheet, row, text: note, why: "needsParty" });
    const direction = amount > 0 === (usual === "out") ? "out" : "in";
    const type = party && (party.known?.type ?? party.type);
    const whole = tidyText(note);
    // It is changed in place, since a second copy of a long file would not fit a cheap phone.
    const entry: PlannedEntry = Object.assign(inFile as Omit<FileEntry, "party">, {
      party,
      direction,
      amount: Math.abs(amount),
      mode: mode && (party || movesMoney(mode)) ? mode : usualMode(type, direction),
      note: shortened(whole, MAX_LENGTH.entryNote),
    });
    const effect = type ? effectOn(type, entry) : 0;
    if (party) party.moved += effect;
    if (isKnown(entry, timed))
      return void reading.leftOut.push({ sheet, row, text: read?.name ?? note, why: "known" });
    if (party) party.added += effect;
    if (entry.note !== whole) reading.shortened += 1;
    planned.push(entry);
  }

  for (let from = 0; from < reading.entries.length; from += ENTRIES_AT_ONCE) {
    await pace(from / reading.entries.length);
    reading.entries.slice(from, from + ENTRIES_AT_ONCE).forEach(plan);
  }
  return planned;
}
