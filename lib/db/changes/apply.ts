import { newId } from "@/lib/device/ids";
import { withConnection } from "../core/connection";
import { commits, doubts, type Table } from "../core/events";
import { raiseRevision } from "../core/revision";
import { insertRows, type SqlWriter } from "../core/sql";
import { inTransaction } from "../core/transaction";
import { refuseInexactTotals, StaleFigures } from "../figures/refresh";
import { followBalances } from "../parties/parties";
import { currentHolder, refuseBeyondRights, type Holder } from "./rights";
import type { Step } from "./steps";

/** Changes that commit together, or not at all. */
export interface Batch {
  /** For `undoBatch`. */
  id: string;
  sql: SqlWriter;
  /** Touching the revision marks the ledger for backup. */
  touched: Set<Table>;
  /** They are refreshed as the batch ends. */
  stale: StaleFigures;
  steps: Step[];
}

export type Change<Result = void> = (batch: Batch) => Promise<Result>;

/** The transaction of `apply`, on any ledger's file. */
export function applyTo<Result>(
  sql: SqlWriter,
  change: Change<Result>,
  holder: Holder = "owner",
): Promise<[Result, Table[]]> {
  return inTransaction(sql, async () => {
    const batch: Batch = { id: newId(), sql, touched: new Set(), stale: new StaleFigures(), steps: [] };
    const result = await change(batch);
    await refuseBeyondRights(batch, holder);
    const { id, touched, stale, steps } = batch;
    await stale.refresh(sql);
    await followBalances(batch);
    if (touched.has("parties") || touched.has("entries")) await refuseInexactTotals(sql);
    if (steps.length > 0) {
      await insertRows(sql, "batches", [
        { id, made_at: Date.now(), steps: JSON.stringify(steps), unseen: Number(holder === "counter") },
      ]);
      touched.add("revision");
    }
    if (touched.has("revision")) await raiseRevision(sql);
    return [result, [...touched]];
  });
}

/** The one way to change the ledger. It resolves only after its COMMIT has succeeded. */
export function apply<Result>(change: Change<Result>): Promise<Result> {
  // What the owner has begun is finished, even if the lock falls meanwhile.
  const holder = currentHolder();
  return withConnection(async (database) => {
    try {
      const [result, tables] = await applyTo(database, change, holder);
      if (tables.length > 0) commits.tell(tables);
      return result;
    } finally {
      if (database.hasFailed()) doubts.tell();
    }
  });
}

/** Like `apply`, and resolves to the id by which the batch can be undone. */
export function applyUndoable(change: Change<unknown>): Promise<string> {
  return apply((batch) => change(batch).then(() => batch.id));
}
