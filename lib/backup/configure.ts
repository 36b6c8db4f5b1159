import { apply, takeBack } from "@/lib/db/changes";
import type { Alongside } from "@/lib/db/files";
import { clearSecretsFromCaches } from "@/lib/device/caches";
import { newId } from "@/lib/device/ids";
import { Refusal } from "@/lib/ledger/refusal";
import type { Watch } from "@/lib/snapshot/format";
import { forgetCredentials, storeCredentials, type Credentials } from "./credentials";
import type { FoundBackup } from "./download";
import type { KnownMark } from "./marks";
import { backupState, holdBackup, owedFromNow, problemOf, type BackupState } from "./state";
import { backupTask } from "./task";

function freshState({ url, pinHash }: Credentials, backupMarks: KnownMark[]): BackupState {
  const lastBackupAt = backupMarks.at(-1)?.exportedAt || null;
  return {
    ...backupState.defaults,
    ...owedFromNow(),
    backupUrl: url,
    pinHash,
    backupTerm: newId(),
    backupMarks,
    lastBackupAt,
  };
}

/** `replaces` are the records that the owner has agreed to overwrite. Any other stops the backup. */
export async function turnBackupOn(credentials: Credentials, replaces: KnownMark[] | null): Promise<void> {
  await storeCredentials(credentials);
  await backupState.save({
    ...freshState(credentials, replaces ?? []),
    backupBegunAt: replaces ? null : Date.now(),
  });
  await backupTask.start();
}

/** After the ledger has changed, so that a broken keystore cannot keep the owner from it. */
async function carryOn(credentials: Credentials): Promise<void> {
  await storeCredentials(credentials).catch((failure: unknown) =>
    backupState.save({ backupProblem: problemOf(failure) }),
  );
  await backupTask.start();
}

/** Turns backup on in the transaction that puts the backup in the ledger's place, if `replace` gets that far. */
export async function restoreAndTurnOn(
  credentials: Credentials,
  { marks, altered, changesLost }: FoundBackup,
  replace: (alongside: Alongside) => Promise<boolean>,
): Promise<void> {
  const restored = await replace((batch, revision) => {
    // One that is not sound is written afresh.
    if (altered || changesLost) return backupState.put(batch, freshState(credentials, marks));
    const holding = marks.map((mark) => (mark === marks.at(-1) ? { ...mark, revision } : mark));
    return backupState.put(batch, { ...freshState(credentials, holding), backedUpRevision: revision });
  });
  if (restored) await carryOn(credentials);
}

/** Joins the backup to the ledger, which may then overwrite it. Resolves to whether the ledger changed. */
export async function keepBoth(
  credentials: Credentials,
  found: FoundBackup,
  watch?: Watch,
): Promise<boolean> {
  const changed = await apply(async (batch) => {
    await found.joinTo(batch, watch);
    const backupJoin = batch.steps.length > 0 ? { batchId: batch.id, at: Date.now() } : null;
    await backupState.put(batch, { ...freshState(credentials, found.marks), backupJoin });
    return backupJoin !== null;
  });
  await carryOn(credentials);
  return changed;
}

/** The backup is then the only place that holds what the other phone wrote, so it is not overwritten unasked. */
export function undoKeepBoth(): Promise<void> {
  return apply(async (batch) => {
    const { backupJoin } = await backupState.read(batch.sql);
    if (!backupJoin) throw new Refusal("rules.tooLateToUndo");
    await takeBack(batch, backupJoin.batchId);
    await holdBackup(batch);
    await backupState.put(batch, { backupProblem: { key: "backup.problem.undone" } });
  });
}

/** The remote record stays where it is. */
export async function turnBackupOff(): Promise<void> {
  await apply(async (batch) => {
    const { lastBackupAt } = await backupState.read(batch.sql);
    await backupState.put(batch, { ...backupState.defaults, lastBackupAt });
  });
  await Promise.all([forgetCredentials(), backupTask.stop(), clearSecretsFromCaches()]);
}
