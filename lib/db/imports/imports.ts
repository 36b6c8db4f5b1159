import type { Instant } from "@/lib/ledger/types";
import type { Batch } from "../changes/apply";
import { insertRows, type Sql } from "../core/sql";

interface ImportFacts {
  /** The file's name. Pasted rows and contacts have none. */
  name: string;
  parties: number;
  entries: number;
}

export interface PastImport extends ImportFacts {
  batchId: string;
  madeAt: Instant;
}

export async function noteImport({ id, sql, steps }: Batch, facts: ImportFacts): Promise<void> {
  if (steps.length > 0) await insertRows(sql, "imports", [{ batch_id: id, ...facts }]);
}

/** The imports that can still be undone, the latest first. */
export function recentImports(sql: Sql): Promise<PastImport[]> {
  return sql.all(`
    SELECT batch_id AS batchId, made_at AS madeAt, name, parties, entries
    FROM imports CROSS JOIN batches ON batches.id = batch_id ORDER BY imports.rowid DESC`);
}
