import isEqual from "fast-deep-equal";
import { MAX_AMOUNT } from "@/constants/limits";
import { applyTo, type Batch } from "../changes/apply";
import { putRecords } from "../changes/records";
import type { Database } from "../core/driver";
import { onlyRow, type Sql } from "../core/sql";
import { ENTRY_KEEPER } from "../entries/entries";
import { reserveScratch, sweepScratch } from "../files/catalogue";
import { openLedger } from "../files/open";
import { PARTY_KEEPER } from "../parties/parties";

const PARTY_ID = "trial";
const CUT_SHORT = new Error("A batch that is meant to fail");

function give(batch: Batch, id: string, note: string): Promise<void> {
  return putRecords(batch, ENTRY_KEEPER, [
    { id, partyId: PARTY_ID, direction: "out", amount: MAX_AMOUNT, occurredAt: Date.now(), note },
  ]);
}

async function write(database: Database, note: string): Promise<void> {
  await applyTo(database, async (batch) => {
    await putRecords(batch, PARTY_KEEPER, [
      { id: PARTY_ID, type: "customer", name: "Trial", openingBalance: -1 },
    ]);
    await give(batch, "kept", note);
    // With no step its revision stays 0, so that it is never taken for the ledger that was in use.
    batch.steps.length = 0;
  });
  await applyTo(database, async (batch) => {
    await give(batch, "dropped", note);
    throw CUT_SHORT;
  }).catch((failure: unknown) => {
    if (failure !== CUT_SHORT) throw failure;
  });
}

function readBack(sql: Sql): Promise<unknown> {
  return onlyRow(
    sql,
    `SELECT (SELECT balance FROM parties) AS balance, (SELECT group_concat(note) FROM entries) AS note,
      (SELECT group_concat(quick_check) FROM pragma_quick_check) AS file`,
  );
}

/** Writes to a scratch ledger as the app does to the real one, and opens it again. Throws unless all is as written. */
export async function tryScratchLedger(note: string): Promise<void> {
  const name = await reserveScratch();
  try {
    const fresh = await openLedger(name, "new");
    await write(fresh, note).finally(fresh.close);
    const reopened = await openLedger(name, "existing");
    const found = await readBack(reopened).finally(reopened.close);
    if (!isEqual(found, { balance: MAX_AMOUNT - 1, note, file: "ok" }))
      throw new Error(`Read back ${JSON.stringify(found)}`);
  } finally {
    await sweepScratch(name);
  }
}
