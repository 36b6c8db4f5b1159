import type { NumberStyle } from "@/lib/ledger/money";
import { Refusal } from "@/lib/ledger/refusal";
import type { Entry, Note, Party } from "@/lib/ledger/types";
import { read } from "../core/connection";
import { insertRows, type Sql } from "../core/sql";
import type { StoredRow } from "../core/stamps";
import { inTransaction } from "../core/transaction";
import { entryRow } from "../entries/entry-row";
import { rebuildFigures } from "../figures/figures";
import { noteRow } from "../notes/note-row";
import { partyRow } from "../parties/party-row";
import { preferences } from "../settings/settings";
import { reserveScratch, sweepScratch } from "./catalogue";
import { countLedger, type Counts } from "./copies";
import { openLedger } from "./open";

export interface Records {
  parties: Party[];
  entries: Entry[];
  notes: Note[];
}

export interface StagedFile<Head> {
  name: string;
  head: Head;
  counts: Counts;
  /** Does nothing once the file has become the ledger. */
  discard(): Promise<void>;
}

interface Index {
  name: string;
  definition: string;
}

/** Names the id that two records share, if that is why `failure` came about. */
async function blameDuplicate(
  sql: Sql,
  list: keyof Records,
  rows: StoredRow[],
  failure: unknown,
): Promise<never> {
  if (failure instanceof Refusal) throw failure;
  const [twice] = await sql.all<{ id: string }>(
    `SELECT id FROM (SELECT id FROM ${list} UNION ALL SELECT value FROM json_each(?))
     GROUP BY id HAVING count(*) > 1 LIMIT 1`,
    [JSON.stringify(rows.map(({ id }) => id))],
  );
  throw twice ? new Refusal(`storage.refused.${list}.duplicate`, twice) : failure;
}

async function addRecords(sql: Sql, { parties, entries, notes }: Records): Promise<void> {
  const add = (list: keyof Records, rows: StoredRow[]): Promise<void> =>
    insertRows(sql, list, rows).catch((failure: unknown) => blameDuplicate(sql, list, rows, failure));
  await add("parties", parties.map(partyRow));
  await add("entries", entries.map(entryRow));
  await add("notes", notes.map(noteRow));
}

/** An index built once at the end costs far less than one kept up a row at a time. */
async function dropEntryIndexes(sql: Sql): Promise<Index[]> {
  const indexes = await sql.all<Index>(
    "SELECT name, sql AS definition FROM sqlite_schema WHERE type = 'index' AND tbl_name = 'entries' AND sql NOT NULL",
  );
  for (const { name } of indexes) await sql.script(`DROP INDEX ${name}`);
  return indexes;
}

async function joinEntriesToParties(sql: Sql): Promise<void> {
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
}

/**
 * Builds a whole ledger in a new file, while the present one stays in use. `fill` hands over the records
 * in any order. `onStep` is told how far the finishing has come, and may throw to stop it.
 */
export async function stageLedger<Head extends { settings: NumberStyle }>(
  fill: (add: (records: Records) => Promise<void>) => Promise<Head>,
  onStep: (done: number) => void,
): Promise<StagedFile<Head>> {
  const name = await read(reserveScratch);
  const discard = (): Promise<void> => read(() => sweepScratch(name));

  async function build(sql: Sql): Promise<StagedFile<Head>> {
    const indexes = await dropEntryIndexes(sql);
    const head = await fill((records) => addRecords(sql, records));
    await preferences.save(sql, head.settings);
    const steps = [
      ...indexes.map(
        ({ definition }) =>
          () =>
            sql.script(definition).catch((failure: unknown) => blameDuplicate(sql, "entries", [], failure)),
      ),
      joinEntriesToParties,
      rebuildFigures,
    ];
    for (const [done, step] of steps.entries()) {
      onStep(done / steps.length);
      await step(sql);
    }
    onStep(1);
    return { name, head, counts: await countLedger(sql), discard };
  }

  try {
    const database = await openLedger(name, "new");
    try {
      // A crash discards this file, so it needs no journal on disk. Its commit is still flushed.
      await database.script("PRAGMA journal_mode = MEMORY; PRAGMA foreign_keys = OFF");
      return await inTransaction(database, build);
    } finally {
      await database.close();
    }
  } catch (failure) {
    await discard();
    throw failure;
  }
}
