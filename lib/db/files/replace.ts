import { Refusal } from "@/lib/ledger/refusal";
import { applyTo, type Batch } from "../changes/apply";
import { refuseUnlessOwner } from "../changes/rights";
import type { TimedSettings } from "../changes/settings";
import { changingLedger, holdingLedger } from "../core/connection";
import type { KeptOpen } from "../core/driver";
import { commits, doubts, TABLES } from "../core/events";
import { raiseRevision, readRevision } from "../core/revision";
import { GIVEN, insertRows, onlyRow, type Sql } from "../core/sql";
import { inTransaction } from "../core/transaction";
import { LEDGER_SETTINGS } from "../settings/fields";
import { preferences } from "../settings/preferences";
import {
  assignRoles,
  liveFile,
  reserveScratch,
  sweepScratch,
  type FileRole,
  type KeptFile,
} from "./catalogue";
import { holdsAnything, peekInto } from "./contents";
import { earlierLedgers, refuseUnlessKept } from "./earlier";
import { findLiveFile } from "./live";
import { openLedger } from "./open";

/** Writes that commit with a replacement, or not at all. `revision` is the new ledger's. */
export type Alongside = (batch: Batch, revision: number) => Promise<void>;

/** The ledger's own settings come with it. Every other one belongs to the phone, and stays. */
async function takeOver(batch: Batch, outgoing: Sql, alongside: Alongside): Promise<void> {
  const { sql } = batch;
  const ofPhone = `FROM settings WHERE name NOT IN ${GIVEN}`;
  const travelling = [
    JSON.stringify([...Object.keys(LEDGER_SETTINGS), "settingTimes" satisfies keyof TimedSettings]),
  ];
  await sql.run(`DELETE ${ofPhone}`, travelling);
  await insertRows(sql, "settings", await outgoing.all(`SELECT name, value ${ofPhone}`, travelling));
  await preferences.put(batch, { started: true });
  await raiseRevision(sql, await readRevision(outgoing));
  await alongside(batch, await readRevision(sql));
}

async function roleOfReplaced(outgoing: Sql): Promise<FileRole> {
  if ((await liveFile())?.damaged) return "aside";
  return (await holdsAnything(outgoing)) ? "previous" : "scratch";
}

/** Makes a staged or kept file the ledger, and keeps the present one. Until the catalogue commits, nothing has changed. */
export async function replaceLedger(name: string, alongside: Alongside): Promise<void> {
  refuseUnlessOwner();
  async function replace(ledger: KeptOpen): Promise<void> {
    const outgoing = await ledger.get();
    const replaced = await findLiveFile();
    if (replaced === name) return;
    const incoming = await openLedger(name, "existing");
    await applyTo(incoming, (batch) => takeOver(batch, outgoing, alongside)).finally(incoming.close);
    await assignRoles([replaced, await roleOfReplaced(outgoing)], [name, "live"]);
  }
  await holdingLedger(() => changingLedger(replace)).catch((failure: unknown) => {
    doubts.tell();
    throw failure;
  });
  await sweepScratch(name);
  commits.tell(TABLES);
}

export async function bringBack({ name }: KeptFile, alongside: Alongside): Promise<void> {
  await refuseUnlessKept(name);
  await replaceLedger(name, async (batch, revision) => {
    const { quick_check: verdict } = await onlyRow<{ quick_check: string }>(
      batch.sql,
      "PRAGMA quick_check(1)",
    );
    if (verdict !== "ok") throw new Refusal("storage.failure.damaged");
    await alongside(batch, revision);
  });
}

/** Keeps a ledger that cannot be used, untouched, and starts an empty one. */
export async function setLedgerAside(): Promise<void> {
  refuseUnlessOwner();
  await changingLedger(async (ledger) => {
    await ledger.close();
    const unusable = await findLiveFile();
    const revisions = [await peekInto(unusable), ...(await earlierLedgers())].map(({ revision }) => revision);
    const name = await reserveScratch();
    try {
      const empty = await openLedger(name, "new");
      await inTransaction(empty, (sql) => raiseRevision(sql, Math.max(0, ...revisions))).finally(empty.close);
      await assignRoles([unusable, "aside"], [name, "live"]);
    } finally {
      await sweepScratch(name);
    }
  });
  commits.tell(TABLES);
}
