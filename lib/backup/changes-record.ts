import type { Excerpt } from "@/lib/db/files";
import { isBadSnapshot } from "@/lib/snapshot/format";
import { SnapshotParser } from "@/lib/snapshot/parser";
import { placeBeside, type Place } from "./credentials";
import { getRecord, parseAnswer, putRecord, type Stored } from "./firebase";
import { markIn, nameOfMark, type Mark } from "./marks";

// The second record of a backup: all that has changed since one snapshot. Only the phone that sent that snapshot
// writes it. Once another snapshot is in place, it means nothing.

export interface ChangesRecord extends Stored {
  place: Place;
  /** Its keys, not yet checked. */
  parts: Record<string, unknown>;
}

const CHANGES_TIMEOUT_MS = 60_000;

export async function getChanges(backup: Place, signal?: AbortSignal): Promise<ChangesRecord> {
  const place = await placeBeside(backup, "changes");
  const stored = await getRecord(place, { signal, timeout: CHANGES_TIMEOUT_MS });
  const parsed = parseAnswer(stored.json ?? "null");
  return { ...stored, place, parts: typeof parsed === "object" ? { ...parsed } : {} };
}

/** Its mark, if it belongs to this snapshot. */
export function markAfter({ parts }: ChangesRecord, snapshot: Mark | null): Mark | null {
  return snapshot && parts.follows === nameOfMark(snapshot) ? markIn(parts) : null;
}

export function isClosed({ parts }: ChangesRecord, snapshot: Mark): boolean {
  return parts.closed === nameOfMark(snapshot);
}

/**
 * For a phone that is about to overwrite another's snapshot. That phone then sends no more changes, which the upload
 * would leave behind, but a whole snapshot, and the database lets only one of the two in.
 */
export async function closeChanges({ place, parts, tag }: ChangesRecord, snapshot: Mark): Promise<boolean> {
  const closed = JSON.stringify({ ...parts, closed: nameOfMark(snapshot) });
  return (await putRecord(place, closed, { over: tag })) !== null;
}

/** Nothing, if it is damaged. */
export function readChanges({ json }: ChangesRecord): Excerpt | undefined {
  try {
    const parser = new SnapshotParser();
    const records = parser.write(json ?? "");
    const { altered, settings, settingTimes } = parser.end();
    return altered ? undefined : { records, settings, settingTimes };
  } catch (failure) {
    if (isBadSnapshot(failure)) return undefined;
    throw failure;
  }
}
