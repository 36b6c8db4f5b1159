import type { Excerpt } from "@/lib/db/files";
import { Refusal } from "@/lib/ledger/refusal";
import { isBadSnapshot, type Watch } from "@/lib/snapshot/format";
import { stageSnapshot, type StagedLedger } from "@/lib/snapshot/stage";
import { getChanges, markAfter, readChanges, type ChangesRecord } from "./changes-record";
import { placeBeside, type Place } from "./credentials";
import { getMark, getRecord, getTag, putRecord } from "./firebase";
import type { KnownMark, Mark } from "./marks";

export interface FoundBackup extends StagedLedger {
  /** Of the snapshot, and then of any changes that follow it. */
  marks: KnownMark[];
  /** Those changes were damaged, so it is the snapshot alone. */
  changesLost: boolean;
}

/** Something is under the PIN that cannot be restored. It says why as any refusal does. */
export class DamagedBackup extends Refusal {
  constructor(
    { key, values }: Refusal,
    readonly marks: KnownMark[],
    /** Copies it, as it is, to another key of the database. */
    readonly keep: () => Promise<unknown>,
  ) {
    super(key, values);
  }
}

/** For a caller that has a way on from a damaged backup. */
export function orDamaged(failure: unknown): DamagedBackup {
  if (failure instanceof DamagedBackup) return failure;
  throw failure;
}

/** About one pack. */
const PIECE_LENGTH = 128 * 1024;

function* inPieces(text: string): Iterable<string> {
  for (let at = 0; at < text.length; at += PIECE_LENGTH) yield text.slice(at, at + PIECE_LENGTH);
}

function marksOf(snapshot: KnownMark, changes: ChangesRecord): KnownMark[] {
  const after = markAfter(changes, snapshot);
  return after ? [snapshot, after] : [snapshot];
}

/** Downloads and checks the backup, if there is one. The ledger in use is not touched. */
export async function fetchBackup(place: Place, watch: Watch = {}): Promise<FoundBackup | null> {
  // In this order, a snapshot that lands in between holds these changes.
  const changes = await getChanges(place, watch.signal);
  const { json, tag } = await getRecord(place, { signal: watch.signal });
  if (json === null) return null;
  const latest = { exportedAt: 0, changesLost: false };

  function changesTo(head: Mark): Excerpt | undefined {
    const after = markAfter(changes, head);
    const excerpt = after ? readChanges(changes) : undefined;
    latest.changesLost = after !== null && !excerpt;
    latest.exportedAt = (after && excerpt ? after : head).exportedAt;
    return excerpt;
  }

  try {
    const staged = await stageSnapshot(inPieces(json), { ...watch, size: json.length, changesTo });
    const { deviceId, exportedAt } = staged;
    return { ...staged, ...latest, marks: marksOf({ deviceId, exportedAt, tag }, changes) };
  } catch (failure) {
    if (!isBadSnapshot(failure)) throw failure;
    const mark = await getMark(place);
    // The mark must be that of the record which was found damaged.
    if (!mark || (tag && tag !== (await getTag(place)))) throw new Refusal("backup.problem.busy");
    const keep = async (): Promise<unknown> => putRecord(await placeBeside(place, `damaged ${tag}`), json);
    throw new DamagedBackup(failure, marksOf({ ...mark, tag }, changes), keep);
  }
}
