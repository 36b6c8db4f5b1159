import { Refusal } from "@/lib/ledger/refusal";
import { applyTo, type Batch } from "../changes/apply";
import { ORPHANED_HISTORY } from "../changes/history";
import { joinLedger } from "../changes/join";
import { putSettings, type TimedSettings } from "../changes/settings";
import { commits } from "../core/events";
import { insertRows, type Sql, type SqlRow, type SqlWriter } from "../core/sql";
import { rebuildFigures, StaleFigures } from "../figures/refresh";
import { GIVE_FIRST_MODES } from "../migrations/v2/modes";
import { assignRoles, reserveScratch, sweepScratch, type KeptRole } from "./catalogue";
import { countLedger, type Census } from "./contents";
import { joinOf, type Excerpt } from "./excerpt";
import { LISTS, SHAPES, type ListName, type Records } from "./lists";
import { openLedger } from "./open";

export interface StagedFile<Head> {
  name: string;
  head: Head;
  counts: Census;
  /** Does nothing once the file has become the ledger, or is kept. */
  discard(): Promise<void>;
  /** Lists it among the earlier ledgers. */
  keepAs(role: KeptRole): Promise<void>;
}

interface Index {
  name: string;
  definition: string;
}

/** Names the id that two records share, if that is why `failure` came about. */
async function blameDuplicate(sql: Sql, list: ListName, rows: SqlRow[], failure: unknown): Promise<never> {
  if (failure instanceof Refusal) throw failure;
  const [twice] = await sql.all<{ id: string }>(
    `SELECT id FROM (SELECT id FROM ${list} UNION ALL SELECT value FROM json_each(?))
     GROUP BY id HAVING count(*) > 1 LIMIT 1`,
    [JSON.stringify(rows.map(({ id }) => id))],
  );
  throw twice ? new Refusal(`storage.refused.${list}.duplicate`, twice) : failure;
}

async function addRecords(sql: SqlWriter, records: Records): Promise<void> {
  for (const list of LISTS) {
    const rows = records[list].map((record) => SHAPES[list].row(record));
    await insertRows(sql, list, rows).catch((failure: unknown) => blameDuplicate(sql, list, rows, failure));
  }
}

/** An index built once at the end costs far less than one kept up a row at a time. */
async function dropEntryIndexes(sql: SqlWriter): Promise<Index[]> {
  const indexes = await sql.all<Index>(
    "SELECT name, sql AS definition FROM sqlite_schema WHERE type = 'index' AND tbl_name = 'entries' AND sql NOT NULL",
  );
  for (const { name } of indexes) await sql.script(`DROP INDEX ${name}`);
  return indexes;
}

async function linkRecords({ sql }: Batch): Promise<void> {
  const [orphan] = await sql.all<{ id: string; partyId: string }>(
    `SELECT id, party_id AS partyId FROM entries
     WHERE party_id IS NOT NULL AND party_id NOT IN (SELECT id FROM parties) LIMIT 1`,
  );
  if (orphan) throw new Refusal("storage.refused.noSuchParty", orphan);
  // Deleting a party takes its entries with it, whatever the file says of them.
  await sql.run(
    `UPDATE entries SET deleted_at = (SELECT deleted_at FROM parties WHERE parties.id = party_id)
     WHERE deleted_at IS NULL AND party_id IN (SELECT id FROM parties WHERE deleted_at IS NOT NULL)`,
  );
  // A file that has lost a record may still have its history, which alone says nothing.
  await sql.run(`DELETE FROM history WHERE ${ORPHANED_HISTORY}`);
}

/**
 * Builds a whole ledger in a new file, while the present one stays in use. `fill` hands over the records
 * in any order. `onStep` is told how far the finishing has come, and may throw to stop it.
 * What `changesTo` gives is joined to those records.
 */
export async function stageLedger<Head extends TimedSettings & { lacksModes: boolean }>(
  fill: (add: (records: Records) => Promise<void>) => Promise<Head>,
  onStep: (done: number) => void,
  changesTo?: (head: Head) => Excerpt | undefined,
): Promise<StagedFile<Head>> {
  const name = await reserveScratch();
  const discard = (): Promise<void> => sweepScratch(name);

  async function keepAs(role: KeptRole): Promise<void> {
    await assignRoles([name, role]);
    commits.tell(["files"]);
  }

  async function build(batch: Batch): Promise<StagedFile<Head>> {
    const { sql } = batch;
    const indexes = await dropEntryIndexes(sql);
    const head = await fill((records) => addRecords(sql, records));
    if (head.lacksModes) await sql.script(GIVE_FIRST_MODES);
    await putSettings(batch, { ...head.settings, settingTimes: head.settingTimes });
    const changes = changesTo?.(head);
    const steps = [
      ...indexes.map(
        ({ definition }) =>
          () =>
            sql.script(definition).catch((failure: unknown) => blameDuplicate(sql, "entries", [], failure)),
      ),
      async () => changes && joinLedger(batch, joinOf(changes)),
      linkRecords,
      rebuildFigures,
    ];
    for (const [done, step] of steps.entries()) {
      onStep(done / steps.length);
      await step(batch);
    }
    // Every figure is fresh. With no steps its revision stays 0, so it is never taken for the ledger that was in use.
    batch.stale = new StaleFigures();
    batch.steps = [];
    onStep(1);
    return { name, head, counts: await countLedger(sql), discard, keepAs };
  }

  try {
    const database = await openLedger(name, "new");
    try {
      // A crash discards this file, so it needs no journal on disk. Its commit is still flushed.
      await database.script("PRAGMA journal_mode = MEMORY; PRAGMA foreign_keys = OFF");
      return (await applyTo(database, build))[0];
    } finally {
      await database.close();
    }
  } catch (failure) {
    await discard();
    throw failure;
  }
}
