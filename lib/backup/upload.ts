import { MAX_BACKUP_BYTES, MAX_BACKUP_ENTRIES, MAX_CHANGED_RECORDS } from "@/constants/backup";
import { read } from "@/lib/db/core";
import { countLedger, excerptSince } from "@/lib/db/files";
import { ensureDeviceId } from "@/lib/db/settings";
import { Refusal } from "@/lib/ledger/refusal";
import { writeExcerpt, writeSnapshot } from "@/lib/snapshot/write";
import { closeChanges, isClosed, type ChangesRecord } from "./changes-record";
import type { Place } from "./credentials";
import { EMPTY_TAG, getMark, getTag, putRecord } from "./firebase";
import { isSameMark, nameOfMark, type KnownMark, type Mark } from "./marks";
import { saveProgress, type BackupState } from "./state";

/** What a run saw in the database, all of which this ledger may overwrite. */
export interface Sighting {
  state: BackupState;
  place: Place;
  snapshot?: KnownMark;
  /** Of the changes, if they follow that snapshot, or else of the snapshot. */
  latest?: KnownMark;
  changes: ChangesRecord;
}

/** "overtaken" means that the database has changed since it was seen. */
export type Sent = KnownMark | "overtaken";

const MARKS_KEPT = 10;

/** The known marks, with one more. Those seen in the database are never forgotten. */
export function marksWith({ state, snapshot, latest }: Sighting, mark: KnownMark): KnownMark[] {
  const others = state.backupMarks.filter((known) => !isSameMark(known, mark));
  const recent = others.slice(-MARKS_KEPT);
  return [...others.filter((known) => [snapshot, latest, ...recent].includes(known)), mark];
}

/** Unlike any before it, even if the clock stands still. */
async function newMark({ state, changes }: Sighting): Promise<Mark> {
  const taken = [changes.parts.follows, changes.parts.closed, ...state.backupMarks.map(nameOfMark)];
  const mark = { deviceId: await ensureDeviceId(), exportedAt: Date.now() };
  while (taken.includes(nameOfMark(mark))) mark.exportedAt += 1;
  return mark;
}

/** A write whose answer is lost may still have been kept, so its mark is ours before it is sent. */
async function claim(sighting: Sighting, mark: KnownMark, facts?: Partial<BackupState>): Promise<void> {
  const isWanted = await saveProgress(sighting.state, { backupMarks: marksWith(sighting, mark), ...facts });
  if (!isWanted) throw new Refusal("storage.cancelled");
}

function gathering(): { add(piece: string): void; bytes: number; take(): string } {
  const pieces: string[] = [];
  const body = {
    bytes: 0,
    add(piece: string): void {
      body.bytes += new TextEncoder().encode(piece).length;
      if (body.bytes > MAX_BACKUP_BYTES) throw new Refusal("backup.problem.tooLarge");
      pieces.push(piece);
    },
    take: () => pieces.splice(0).join(""),
  };
  return body;
}

/** The tag that the snapshot must still have when the upload lands. */
async function tagToOverwrite({
  place,
  snapshot,
  changes,
}: Sighting): Promise<{ tag?: string } | "overtaken"> {
  if (!snapshot) return { tag: EMPTY_TAG };
  const mayBeExtended = !snapshot.own && changes.json !== null && !isClosed(changes, snapshot);
  if (mayBeExtended && !(await closeChanges(changes, snapshot))) return "overtaken";
  // Where the one record's tag could not be read, neither can the other's.
  if (snapshot.tag || !changes.tag) return snapshot;
  const tag = await getTag(place);
  return isSameMark(snapshot, await getMark(place)) ? { tag } : "overtaken";
}

export async function sendWhole(sighting: Sighting): Promise<Sent> {
  if ((await read(countLedger)).entries > MAX_BACKUP_ENTRIES) throw new Refusal("backup.problem.tooLarge");
  const stamp = await newMark(sighting);
  const body = gathering();
  const { revision } = await writeSnapshot(body.add, { packed: true, exportedAt: stamp.exportedAt });
  const mark = { ...stamp, revision, own: true };
  await claim(sighting, mark, { backupBytes: body.bytes });
  const over = await tagToOverwrite(sighting);
  if (over === "overtaken") return over;
  const kept = await putRecord(sighting.place, body.take(), { over: over.tag });
  return kept ? { ...mark, ...kept } : "overtaken";
}

/** Resolves to nothing if the changes are too many, or not all known. */
export async function sendChanges(sighting: Sighting): Promise<Sent | undefined> {
  const { place, snapshot, changes } = sighting;
  const since = snapshot?.revision;
  if (!snapshot || since === undefined) return undefined;
  const excerpt = await read((sql) => excerptSince(sql, since, MAX_CHANGED_RECORDS));
  if (!excerpt) return undefined;
  const stamp = await newMark(sighting);
  const body = gathering();
  await writeExcerpt(body.add, { ...excerpt, ...stamp, follows: nameOfMark(snapshot) });
  const mark = { ...stamp, revision: excerpt.revision, own: true };
  await claim(sighting, mark);
  const kept = await putRecord(changes.place, body.take(), { over: changes.tag });
  // They are a backup only while their snapshot is still there.
  return kept && isSameMark(snapshot, await getMark(place)) ? mark : "overtaken";
}
