import { listDatabaseFiles } from "@/lib/device/database-files";
import { Refusal } from "@/lib/ledger/refusal";
import { refuseUnlessOwner } from "../changes/rights";
import { withConnection } from "../core/connection";
import { deleteSqlite } from "../core/driver";
import { commits } from "../core/events";
import { assignRoles, keptFiles, listFiles, sweepScratch, type KeptFile } from "./catalogue";
import { peekInto, type Contents } from "./contents";

export interface EarlierLedger extends KeptFile, Contents {
  bytes: number;
}

const LEDGER_NAME = /^ledger.*\.db$/;

/** Lists every ledger on the disk that the catalogue has lost sight of. */
export async function adoptUnlistedFiles(): Promise<void> {
  // A file is listed before it exists, so the disk is asked first.
  const onDisk = await listDatabaseFiles();
  const listed = new Set((await listFiles()).map(({ name }) => name));
  for (const { name } of onDisk) {
    if (!LEDGER_NAME.test(name) || listed.has(name) || (await peekInto(name)).version === 0) continue;
    await assignRoles([name, "unseen"]);
    commits.tell(["files"]);
  }
}

export function findLostLedgers(): Promise<void> {
  return withConnection(adoptUnlistedFiles);
}

/** Newest first. Call it from a job of the queue, so that no file is opened twice. */
export async function earlierLedgers(): Promise<EarlierLedger[]> {
  const sizes = new Map((await listDatabaseFiles()).map(({ name, bytes }) => [name, bytes]));
  const ledgers: EarlierLedger[] = [];
  for (const file of await keptFiles()) {
    ledgers.push({ ...file, ...(await peekInto(file.name)), bytes: sizes.get(file.name) ?? 0 });
  }
  return ledgers.sort((one, other) => other.since - one.since || other.revision - one.revision);
}

async function unseenFiles(): Promise<KeptFile[]> {
  return (await keptFiles()).filter(({ role }) => role === "unseen");
}

export async function markFilesSeen(): Promise<void> {
  for (const { name } of await unseenFiles()) {
    await assignRoles([name, "found"]);
    commits.tell(["files"]);
  }
}

export async function refuseUnlessKept(name: string): Promise<void> {
  if (!(await keptFiles()).some((file) => file.name === name)) throw new Refusal("rules.purged");
}

/** For good. */
export function deleteEarlierLedger({ name }: KeptFile): Promise<void> {
  return withConnection(async () => {
    refuseUnlessOwner();
    await refuseUnlessKept(name);
    // The file goes first: on a full disk, the catalogue can be written only once there is room.
    await deleteSqlite(name);
    await assignRoles([name, "scratch"]);
    await sweepScratch();
    commits.tell(["files"]);
  });
}
