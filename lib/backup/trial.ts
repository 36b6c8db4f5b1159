import { hasNovelties, type Comparison } from "@/lib/db/changes";
import { read } from "@/lib/db/core";
import type { Census } from "@/lib/db/files";
import type { Refusal } from "@/lib/ledger/refusal";
import type { Instant } from "@/lib/ledger/types";
import type { Watch } from "@/lib/snapshot/format";
import { loadCredentials } from "./credentials";
import { DamagedBackup, fetchBackup, orDamaged } from "./download";
import { isSameMark, type Mark } from "./marks";
import { backupState, owedFromNow, saveProgress, type BackupState } from "./state";

export type Trial =
  | { verdict: "missing" }
  | { verdict: "damaged"; cause: Refusal }
  | {
      verdict: "same" | "behind" | "different" | "altered";
      exportedAt: Instant;
      counts: Census;
      comparison: Comparison;
    };

/** The status must not go on saying OK of a backup that has just been seen not to be. */
async function correctStatus(state: BackupState, marks: Mark[], isSound: boolean): Promise<void> {
  const { backupMarks } = await read(backupState.read);
  if (!marks.every((mark) => backupMarks.some((known) => isSameMark(known, mark)))) {
    await saveProgress(state, { backupProblem: { key: "backup.problem.otherPhone" } });
  } else if (!isSound) {
    const distrusted = backupMarks.map((mark) => ({ ...mark, revision: undefined, tag: undefined }));
    await saveProgress(state, { ...owedFromNow(), backupMarks: distrusted });
  }
}

/** Goes through a restore up to its last step, and holds the result against the ledger. Neither side is changed. */
export async function tryRestore(watch: Watch = {}): Promise<Trial> {
  const state = await read(backupState.read);
  const half = (done: number): Watch => ({
    ...watch,
    onProgress: (share) => watch.onProgress?.(done + share / 2),
  });
  const found = await fetchBackup(await loadCredentials(state.pinHash), half(0)).catch(orDamaged);
  if (!found || found instanceof DamagedBackup) {
    await correctStatus(state, found?.marks ?? [], false);
    return found ? { verdict: "damaged", cause: found } : { verdict: "missing" };
  }
  const comparison = await found.compare(half(0.5)).finally(found.discard);
  const isSound = !found.altered && !found.changesLost;
  await correctStatus(state, found.marks, isSound);
  const likeness = hasNovelties(comparison.theirs)
    ? "different"
    : hasNovelties(comparison.mine)
      ? "behind"
      : "same";
  return {
    verdict: isSound ? likeness : "altered",
    exportedAt: found.exportedAt,
    counts: found.counts,
    comparison,
  };
}
