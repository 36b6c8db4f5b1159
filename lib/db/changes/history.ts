import { findRecords, type Shape, type Stamps } from "../core/shape";
import { GIVEN, insertRows, jsonRows, type Sql } from "../core/sql";
import type { Batch } from "./apply";
import { HISTORY, RECORD_LISTS, type HistoryLine, type RecordList } from "./fields";

/** A line of history, with its whole record as it stood before and after. */
export interface Amendment<Stored> extends HistoryLine {
  was: Stored;
  became: Stored;
}

const OF_RECORDS = `history WHERE list = ? AND record_id IN ${GIVEN}`;

export async function addHistory(
  { sql, touched }: Batch,
  list: RecordList,
  lines: Omit<HistoryLine, "list" | "serial" | "changedAt">[],
): Promise<void> {
  const latest = await sql.all<{ id: string; serial: number }>(
    `SELECT record_id AS id, max(serial) AS serial FROM ${OF_RECORDS} GROUP BY record_id`,
    [list, JSON.stringify(lines.map(({ recordId }) => recordId))],
  );
  const serials = new Map(latest.map(({ id, serial }) => [id, serial]));
  const changedAt = Date.now();
  const rows = lines.map((line) =>
    HISTORY.row({ ...line, list, changedAt, serial: (serials.get(line.recordId) ?? 0) + 1 }),
  );
  await insertRows(sql, "history", rows);
  touched.add("history");
}

export async function replaceHistory(
  { sql, touched }: Batch,
  list: RecordList,
  ids: string[],
  lines: HistoryLine[],
): Promise<void> {
  await sql.run(`DELETE FROM ${OF_RECORDS}`, [list, JSON.stringify(ids)]);
  await insertRows(sql, "history", lines.map(HISTORY.row));
  touched.add("history");
}

/** Each record's latest line first. */
export function historyOf(sql: Sql, list: RecordList, ids: string[]): Promise<HistoryLine[]> {
  return jsonRows(
    sql,
    HISTORY.pairs,
    `SELECT * FROM ${OF_RECORDS} ORDER BY serial DESC, changed_at DESC, id DESC`,
    [list, JSON.stringify(ids)],
  );
}

/** Every change to these records, each record's latest first. Versions are worked back from the record as it is now. */
export async function amendmentsOf<Stored extends Stamps>(
  sql: Sql,
  shape: Shape<Stored, RecordList>,
  ids: string[],
): Promise<Amendment<Stored>[]> {
  if (ids.length === 0) return [];
  const lines = await historyOf(sql, shape.list, ids);
  const versions = await findRecords(
    sql,
    shape,
    lines.map(({ recordId }) => recordId),
  );
  return lines.flatMap((line) => {
    const became = versions.get(line.recordId);
    if (!became) return [];
    const was = { ...became, ...line.earlier };
    versions.set(line.recordId, was);
    return [{ ...line, was, became }];
  });
}

/** The condition for a line of history that has lost its record. A deletion's line rightly outlasts the purge. */
export const ORPHANED_HISTORY = RECORD_LISTS.map(
  (list) =>
    `(list = '${list}' AND deed <> 'deleted' AND NOT EXISTS (SELECT 1 FROM ${list} WHERE ${list}.id = record_id))`,
).join(" OR ");
