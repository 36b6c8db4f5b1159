import { findRecords, type Stamps } from "../core/shape";
import { GIVEN, insertRows, updateRows, type Sql } from "../core/sql";
import type { EntryPlace } from "../figures/refresh";
import type { Batch } from "./apply";
import type { HistoryLine, RecordList } from "./fields";
import { historyOf, replaceHistory } from "./history";
import { keeperOf } from "./keepers";

/** One of the owner's records, of any list. */
export type OwnRecord = Stamps & Record<string, unknown>;

/** All that a ledger knows of one id. A purged record leaves only the lines that say it was deleted. */
export interface Story {
  id: string;
  record?: OwnRecord;
  /** Oldest first. */
  lines: HistoryLine[];
}

/** One for each id, in their order. */
export function gatherStories(ids: string[], records: Map<string, Stamps>, lines: HistoryLine[]): Story[] {
  const stories = new Map<string, Story>(
    ids.map((id) => [id, { id, record: records.get(id) as OwnRecord | undefined, lines: [] }]),
  );
  for (const line of [...lines].sort((one, other) => one.serial - other.serial))
    stories.get(line.recordId)?.lines.push(line);
  return [...stories.values()];
}

export async function readStories(sql: Sql, list: RecordList, ids: string[]): Promise<Story[]> {
  return gatherStories(
    ids,
    await findRecords(sql, keeperOf(list).shape, ids),
    await historyOf(sql, list, ids),
  );
}

function outdateFigures({ stale, touched }: Batch, list: RecordList, record: OwnRecord): void {
  if (list === "parties") stale.parties.add(record.id);
  if (list === "entries") stale.add(record as OwnRecord & EntryPlace);
  if (stale.parties.size > 0) touched.add("parties");
}

/** Stores records with the stamps and the history that they come with, in place of those that were there. */
export async function putStories(
  batch: Batch,
  list: RecordList,
  stories: { was: Story; now: Story }[],
): Promise<void> {
  if (stories.length === 0) return;
  const { sql } = batch;
  const { row } = keeperOf(list).shape;
  const added: OwnRecord[] = [];
  const changed: OwnRecord[] = [];
  const removed: string[] = [];
  for (const { was, now } of stories) {
    if (now.record) (was.record ? changed : added).push(now.record);
    else if (was.record) removed.push(was.id);
    for (const { record } of [was, now]) if (record) outdateFigures(batch, list, record);
  }
  await insertRows(sql, list, added.map(row));
  await updateRows(sql, list, changed.map(row));
  if (removed.length > 0)
    await sql.run(`DELETE FROM ${list} WHERE id IN ${GIVEN}`, [JSON.stringify(removed)]);

  const ids = stories.map(({ now }) => now.id);
  await replaceHistory(
    batch,
    list,
    ids,
    stories.flatMap(({ now }) => now.lines),
  );
  const before = stories.map(({ was }) => was).filter(({ record, lines }) => record || lines.length > 0);
  batch.steps.push({ list, deed: "joined", ids, before });
  batch.touched.add(list);
}
