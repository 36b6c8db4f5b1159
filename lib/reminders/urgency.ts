import type { ListedNote } from "@/lib/db/notes";
import type { Instant } from "@/lib/ledger/types";
import { timesAround } from "./times";

export interface Urgency {
  state: "overdue" | "open" | "done";
  /** The time that was missed, or else the one that comes next. */
  at: Instant | undefined;
}

/** A single reminder is overdue until its note is done; a repeating one, until its note is opened. */
export function urgencyOf(note: ListedNote, now: Instant): Urgency {
  if (note.status === "done") return { state: "done", at: undefined };
  const { last, next } = timesAround(note, now);
  const missed = last !== undefined && (next === undefined || last > note.seenAt);
  return missed ? { state: "overdue", at: last } : { state: "open", at: next };
}

/** Overdue notes first, as their times are the earliest. */
export function soonestFirst(notes: ListedNote[], now: Instant): ListedNote[] {
  return notes
    .map((note) => ({ note, at: urgencyOf(note, now).at ?? 0 }))
    .sort((one, other) => one.at - other.at || (one.note.id < other.note.id ? -1 : 1))
    .map(({ note }) => note);
}
