import type { Instant } from "@/lib/ledger/types";
import { readRevision } from "../core/revision";
import { onlyRow, type Sql } from "../core/sql";
import { recordsTouchedBy, type RecordIds, type Step } from "./steps";

// The journal has the steps of the latest revisions, undone or not. A trigger on `batches` keeps it.

/** The records that have changed since a revision, or null if the journal cannot account for every change. */
export async function changedSince(sql: Sql, revision: number): Promise<RecordIds | null> {
  const rows = await sql.all<{ steps: string }>(
    "SELECT steps FROM journal WHERE revision > ? AND steps IS NOT NULL",
    [revision],
  );
  if (rows.length !== (await readRevision(sql)) - revision) return null;
  const steps = rows.flatMap((row) => JSON.parse(row.steps) as Step[]);
  // Undoing a join takes records away without a trace.
  return steps.some(({ deed }) => deed === "joined") ? null : recordsTouchedBy(sql, steps);
}

export async function firstChangeAfter(sql: Sql, revision: number): Promise<Instant | null> {
  const query = "SELECT min(made_at) AS at FROM journal WHERE revision > ?";
  return (await onlyRow<{ at: Instant | null }>(sql, query, [revision])).at;
}
