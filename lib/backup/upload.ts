import { MAX_BACKUP_BYTES, MAX_BACKUP_ENTRIES } from "@/constants/backup";
import { apply } from "@/lib/db/changes";
import { read } from "@/lib/db/core";
import { countLedger } from "@/lib/db/files";
import { Refusal } from "@/lib/ledger/refusal";
import { purgeIfSafe } from "@/lib/snapshot/upkeep";
import { writeSnapshot, type WrittenSnapshot } from "@/lib/snapshot/write";
import { loadCredentials } from "./credentials";
import { getMark, isPublic, putRecord } from "./firebase";
import { backupState, markOf, problemOf, type BackupState, type Mark } from "./state";

const isSame = (a: Mark, b: Mark): boolean => a.deviceId === b.deviceId && a.exportedAt === b.exportedAt;

/** Saves nothing, and says so, if backup was set up afresh, turned off or held since the run began. */
function saveProgress(start: BackupState, changes: Partial<BackupState>): Promise<boolean> {
  return apply(async (batch) => {
    const { pinHash, backupHeld } = await backupState.read(batch.sql);
    const stillWanted = pinHash === start.pinHash && !backupHeld;
    if (stillWanted) await backupState.put(batch, changes);
    return stillWanted;
  });
}

async function snapshotText(): Promise<WrittenSnapshot & { json: string }> {
  if ((await read(countLedger)).entries > MAX_BACKUP_ENTRIES) throw new Refusal("backup.problem.tooLarge");
  const pieces: string[] = [];
  let bytes = 0;
  const written = await writeSnapshot((piece) => {
    bytes += new TextEncoder().encode(piece).length;
    if (bytes > MAX_BACKUP_BYTES) throw new Refusal("backup.problem.tooLarge");
    pieces.push(piece);
  });
  return { ...written, json: pieces.join("") };
}

async function upload(start: BackupState): Promise<void> {
  const place = await loadCredentials(start.pinHash);
  const remote = await getMark(place);
  if (remote && !start.backupMarks.some((mark) => isSame(mark, remote))) {
    throw new Refusal("backup.problem.otherPhone");
  }
  // Rules can be opened at any time after setup.
  if (await isPublic(place)) throw new Refusal("backup.problem.public");

  const snapshot = await snapshotText();
  const sent = markOf(snapshot);
  // A PUT that times out may still have been kept, so until it is answered either record is ours.
  if (!(await saveProgress(start, { backupMarks: remote ? [remote, sent] : [sent] }))) return;
  await putRecord(place, snapshot.json);

  const recorded = await saveProgress(start, {
    backupMarks: [sent],
    backedUpRevision: snapshot.revision,
    lastBackupAt: snapshot.exportedAt,
    backupFailures: 0,
    backupProblem: null,
  });
  if (recorded) await apply(purgeIfSafe);
}

/** One try, whose outcome goes into the backup's state. */
export async function runBackup(): Promise<void> {
  const start = await read(backupState.read);
  if (start.backupUrl === null) return;
  // Counted as failed from the outset, so that a run which the system kills backs off too.
  const tried = { backupTriedAt: Date.now(), backupFailures: start.backupFailures + 1 };
  if (!(await saveProgress(start, tried))) return;
  await upload(start).catch((failure: unknown) => saveProgress(start, { backupProblem: problemOf(failure) }));
}
