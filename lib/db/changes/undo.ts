import isEqual from "fast-deep-equal";
import { Refusal } from "@/lib/ledger/refusal";
import { findRecords, type Stamps } from "../core/shape";
import { GIVEN, type Sql, type SqlParams } from "../core/sql";
import { applyUndoable, type Batch } from "./apply";
import { amendmentsOf } from "./history";
import { keeperOf } from "./keepers";
import { markRecords, putRecords } from "./records";
import { undoSettings } from "./settings";
import { recordsTouchedBy, type JoinStep, type RecordStep, type Step } from "./steps";
import { putStories, readStories } from "./stories";

async function undoEdits(batch: Batch, { list, ids }: RecordStep): Promise<void> {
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

const LIVE_ON_DELETED_PARTY = `parties CROSS JOIN entries ON party_id = parties.id AND entries.deleted_at IS NULL
  WHERE parties.deleted_at IS NOT NULL`;

async function refuseIfAny(sql: Sql, rows: string, params?: SqlParams): Promise<void> {
  if ((await sql.all(`SELECT 1 FROM ${rows} LIMIT 1`, params)).length > 0)
    throw new Refusal("rules.changedSince");
}

/** Puts back each record as it was. What the join brought is not deleted, or the next join would delete it everywhere. */
async function undoJoin(batch: Batch, { list, ids, before }: JoinStep): Promise<void> {
  const earlier = new Map(before.map((story) => [story.id, story]));
  if (list === "parties") {
    const leaving = JSON.stringify(ids.filter((id) => !earlier.get(id)?.record));
    await refuseIfAny(batch.sql, `entries WHERE party_id IN ${GIVEN}`, [leaving]);
  }
  const stories = await readStories(batch.sql, list, ids);
  await putStories(
    batch,
    list,
    stories.map((was) => ({ was, now: earlier.get(was.id) ?? { id: was.id, lines: [] } })),
  );
}

async function refuseLaterChanges(sql: Sql, batchId: string, joins: JoinStep[]): Promise<void> {
  const later = await sql.all<{ steps: string }>(
    "SELECT steps FROM batches WHERE rowid > (SELECT rowid FROM batches WHERE id = ?)",
    [batchId],
  );
  const touched = await recordsTouchedBy(
    sql,
    later.flatMap(({ steps }) => JSON.parse(steps) as Step[]),
  );
  if (joins.some(({ list, ids }) => ids.some((id) => touched[list].has(id))))
    throw new Refusal("rules.changedSince");
}

async function undoStep(batch: Batch, step: Step): Promise<void> {
  if (step.deed === "set") return undoSettings(batch, step);
  if (step.deed === "joined") return undoJoin(batch, step);
  const { list, deed, ids } = step;
  if (deed === "edited") return undoEdits(batch, step);
  // The batch's own entries are undone first, so any that are left on its parties were written later.
  if (deed === "added" && list === "parties")
    await refuseIfAny(batch.sql, `entries WHERE party_id IN ${GIVEN} AND deleted_at IS NULL`, [
      JSON.stringify(ids),
    ]);
  await markRecords(batch, keeperOf(list), deed === "deleted" ? "restored" : "deleted", ids);
}

/** `undoBatch`, as part of a batch. */
export async function takeBack(batch: Batch, id: string): Promise<void> {
  const { sql } = batch;
  const [done] = await sql.all<{ steps: string }>("SELECT steps FROM batches WHERE id = ?", [id]);
  if (!done) throw new Refusal("rules.tooLateToUndo");
  const steps = (JSON.parse(done.steps) as Step[]).reverse();
  const joins = steps.filter((step) => step.deed === "joined");
  if (joins.length > 0) await refuseLaterChanges(sql, id, joins);
  for (const step of steps) await undoStep(batch, step);
  if (joins.length > 0) await refuseIfAny(sql, LIVE_ON_DELETED_PARTY);
  await sql.run("DELETE FROM batches WHERE id = ?", [id]);
}

/**
 * Takes back all that a batch did, or refuses if that would overrule a later change. The undoing is itself a batch:
 * it shows in the history, and what the first one added goes to Recently deleted.
 */
export function undoBatch(id: string): Promise<string> {
  return applyUndoable((batch) => takeBack(batch, id));
}
