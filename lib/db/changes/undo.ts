import isEqual from "fast-deep-equal";
import { Refusal } from "@/lib/ledger/refusal";
import { findRecords, type Stamps } from "../core/shape";
import { GIVEN, type Sql } from "../core/sql";
import { applyUndoable, type Batch, type Step } from "./apply";
import { amendmentsOf } from "./history";
import { keeperOf } from "./keepers";
import { markRecords, putRecords } from "./records";

async function undoEdits(batch: Batch, { list, ids }: Step): Promise<void> {
  const { sql } = batch;
  const keeper = keeperOf(list);
  const edited = await sql.all<{ id: string }>(
    `SELECT record_id AS id FROM history WHERE history.id IN ${GIVEN}`,
    [JSON.stringify(ids)],
  );
  if (edited.length < ids.length) throw new Refusal("rules.purged");
  const recordIds = edited.map(({ id }) => id);
  const stored = await findRecords(sql, keeper.shape, recordIds);
  const own = new Set(ids);
  const edits = (await amendmentsOf(sql, keeper.shape, recordIds)).filter(({ id }) => own.has(id));
  for (const { recordId, earlier, became } of edits) {
    const names = Object.keys(earlier) as (keyof Stamps)[];
    const stillSo = names.every((name) => isEqual(stored.get(recordId)?.[name], became[name]));
    if (!stillSo) throw new Refusal("rules.changedSince");
  }
  await putRecords(
    batch,
    keeper,
    edits.map(({ recordId, earlier }) => ({ ...earlier, id: recordId })),
  );
}

/** The batch's own entries are undone first, so any that are left on its parties were written later. */
async function refuseLaterEntries(sql: Sql, partyIds: string[]): Promise<void> {
  const later = await sql.all(
    `SELECT 1 FROM entries WHERE party_id IN ${GIVEN} AND deleted_at IS NULL LIMIT 1`,
    [JSON.stringify(partyIds)],
  );
  if (later.length > 0) throw new Refusal("rules.changedSince");
}

async function undoStep(batch: Batch, step: Step): Promise<void> {
  const { list, deed, ids } = step;
  if (deed === "edited") return undoEdits(batch, step);
  if (deed === "added" && list === "parties") await refuseLaterEntries(batch.sql, ids);
  await markRecords(batch, keeperOf(list), deed === "deleted" ? "restored" : "deleted", ids);
}

/**
 * Takes back all that a batch did, or refuses if that would overrule a later change. The undoing is itself a batch:
 * it shows in the history, and what the first one added goes to Recently deleted.
 */
export function undoBatch(id: string): Promise<string> {
  return applyUndoable(async (batch) => {
    const [done] = await batch.sql.all<{ steps: string }>("SELECT steps FROM batches WHERE id = ?", [id]);
    if (!done) throw new Refusal("rules.tooLateToUndo");
    for (const step of (JSON.parse(done.steps) as Step[]).reverse()) await undoStep(batch, step);
    await batch.sql.run("DELETE FROM batches WHERE id = ?", [id]);
  });
}
