import type { Alongside } from "@/lib/db/files";
import { forgetCredentials, storeCredentials, type Credentials } from "./credentials";
import { backupState, markOf, problemOf, type BackupState, type Mark } from "./state";
import { backupTask } from "./task";

function freshState({ url, pinHash }: Credentials, remote: Mark | null): BackupState {
  return { ...backupState.defaults, backupUrl: url, pinHash, backupMarks: remote ? [markOf(remote)] : [] };
}

/** `replaces` is the record that the owner has agreed to overwrite. Any other stops the backup. */
export async function turnBackupOn(credentials: Credentials, replaces: Mark | null): Promise<void> {
  await storeCredentials(credentials);
  await backupState.save(freshState(credentials, replaces));
  await backupTask.start();
}

/** Turns backup on in the transaction that puts `record` in the ledger's place, if `replace` gets that far. */
export async function restoreAndTurnOn(
  credentials: Credentials,
  record: Mark,
  replace: (alongside: Alongside) => Promise<boolean>,
): Promise<void> {
  const state = { ...freshState(credentials, record), lastBackupAt: record.exportedAt };
  const restored = await replace((batch, backedUpRevision) =>
    backupState.put(batch, { ...state, backedUpRevision }),
  );
  if (!restored) return;
  // Last, so that a broken keystore cannot keep the owner from their ledger.
  await storeCredentials(credentials).catch((failure: unknown) =>
    backupState.save({ backupProblem: problemOf(failure) }),
  );
  await backupTask.start();
}

/** The remote record stays where it is. */
export async function turnBackupOff(): Promise<void> {
  await backupState.save(backupState.defaults);
  await Promise.all([forgetCredentials(), backupTask.stop()]);
}
