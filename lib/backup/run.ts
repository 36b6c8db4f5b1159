import { WHOLE_EVERY_MS } from "@/constants/backup";
import { apply } from "@/lib/db/changes";
import { read, readRevision } from "@/lib/db/core";
import { Refusal } from "@/lib/ledger/refusal";
import { purgeIfSafe } from "@/lib/snapshot/upkeep";
import { getChanges, isClosed, markAfter } from "./changes-record";
import { loadCredentials } from "./credentials";
import { getMark, isPublic } from "./firebase";
import { isSameMark, type KnownMark, type Mark } from "./marks";
import {
  backupState,
  dataSaving,
  hasPassed,
  owedFromNow,
  problemOf,
  saveProgress,
  type BackupState,
} from "./state";
import { marksWith, sendChanges, sendWhole, type Sent, type Sighting } from "./upload";

/** "needed" sends only what the database turns out to lack. */
export type Extent = "whole" | "needed";

async function look(state: BackupState): Promise<Sighting> {
  function known(mark: Mark | null): KnownMark | undefined {
    const found = state.backupMarks.find((ours) => isSameMark(ours, mark));
    if (mark && !found) throw new Refusal("backup.problem.otherPhone");
    return found;
  }
  const place = await loadCredentials(state.pinHash);
  const mark = await getMark(place);
  const snapshot = known(mark);
  const changes = await getChanges(place);
  const latest = known(markAfter(changes, mark)) ?? snapshot;
  // Rules can be opened at any time after setup.
  if (await isPublic(place)) throw new Refusal("backup.problem.public");
  return { state, place, snapshot, latest, changes };
}

async function bringUpToDate(state: BackupState, extent: Extent): Promise<[Sighting, Sent]> {
  const sighting = await look(state);
  const { snapshot, latest, changes } = sighting;
  if (state.backedUpRevision !== null && state.backedUpRevision > (latest?.revision ?? -1)) {
    await saveProgress(state, { ...owedFromNow(), lastBackupAt: latest?.exportedAt ?? null });
  }
  if (extent === "whole" || !snapshot || !latest) return [sighting, await sendWhole(sighting)];

  const revision = await read(readRevision);
  const isCurrent = latest.revision === revision;
  const { saveData } = await read(dataSaving.read);
  if (!saveData || !snapshot.own || isClosed(changes, snapshot)) {
    return [sighting, isCurrent ? latest : await sendWhole(sighting)];
  }
  const wholeIsDue = snapshot.revision !== revision && hasPassed(WHOLE_EVERY_MS, snapshot.exportedAt);
  // A connection that could not carry the whole may still carry the changes.
  if (wholeIsDue && (isCurrent || state.backupFailures === 0)) return [sighting, await sendWhole(sighting)];
  // Even with no changes the record is written once, since it tells other phones that some may come.
  if (isCurrent && changes.json !== null) return [sighting, latest];
  return [sighting, (await sendChanges(sighting)) ?? (await sendWhole(sighting))];
}

/** What overtook an upload may be an earlier one of ours that landed late, so the database is looked at once more. */
async function afterOvertaking(start: BackupState): Promise<BackupState> {
  const { backupMarks } = await read(backupState.read);
  return { ...start, backupMarks: backupMarks.map((mark) => ({ ...mark, tag: undefined })) };
}

async function backUp(start: BackupState, extent: Extent): Promise<void> {
  let [sighting, sent] = await bringUpToDate(start, extent);
  if (sent === "overtaken") [sighting, sent] = await bringUpToDate(await afterOvertaking(start), extent);
  if (sent === "overtaken") throw new Refusal("backup.problem.busy");
  const recorded = await saveProgress(start, {
    backupMarks: marksWith(sighting, sent),
    backedUpRevision: sent.revision ?? null,
    lastBackupAt: sent.exportedAt,
    backupFailures: 0,
    backupProblem: null,
  });
  if (recorded) await apply(purgeIfSafe);
}

/** One try, whose outcome goes into the backup's state. */
export async function runBackup(extent: Extent): Promise<void> {
  const start = await read(backupState.read);
  if (start.backupUrl === null) return;
  // Counted as failed from the outset, so that a run which the system kills backs off too.
  const tried = { backupTriedAt: Date.now(), backupFailures: start.backupFailures + 1 };
  if (!(await saveProgress(start, tried))) return;
  await backUp(start, extent).catch((failure: unknown) =>
    saveProgress(start, { backupProblem: problemOf(failure) }),
  );
}
