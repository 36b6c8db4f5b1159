import isEqual from "fast-deep-equal";
import type { HistoryLine } from "../changes/fields";
import { sideOf, type Join } from "../changes/join";
import { noIds } from "../changes/steps";
import { jsonRows, onlyRow, type Sql } from "../core/sql";
import { beyond, LISTS, PAGE_ROWS, SHAPES, type AnyRecord, type ListName } from "./lists";
import { openLedger } from "./open";

/** The share of the time that finding the differences takes; the rest goes to working through them. */
const FINDING = 0.6;

function pageAfter(sql: Sql, list: ListName, after?: AnyRecord): Promise<AnyRecord[]> {
  const { condition, order, params } = beyond(list, after);
  const query = `SELECT * FROM ${list} WHERE ${condition} ORDER BY ${order} LIMIT ${PAGE_ROWS}`;
  return jsonRows(sql, SHAPES[list].pairs, query, params);
}

/** Keys are numbers and ASCII, which SQLite and JavaScript put in the same order. */
function isBefore(list: ListName, one: AnyRecord, other: AnyRecord): boolean {
  const name = SHAPES[list].key.find((field) => one[field] !== other[field]);
  return name !== undefined && (one[name] as string | number) < (other[name] as string | number);
}

/** Walks one list of two ledgers side by side. Each turn gives how many rows it passed, and those that only one has. */
async function* walk(mine: Sql, theirs: Sql, list: ListName): AsyncGenerator<[number, AnyRecord[]]> {
  for (let after: AnyRecord | undefined; ;) {
    const pages = [await pageAfter(mine, list, after), await pageAfter(theirs, list, after)];
    // Past the end of a full page, that ledger has not been read.
    const [end] = pages
      .flatMap((page) => page.slice(PAGE_ROWS - 1))
      .sort((one, other) => (isBefore(list, one, other) ? -1 : 1));
    const [own = [], other = []] = pages.map((page) =>
      page.filter((row) => !end || !isBefore(list, end, row)),
    );
    const unmatched = new Map(other.map((row) => [row.id, row]));
    const unlike = own.filter((row) => !(isEqual(row, unmatched.get(row.id)) && unmatched.delete(row.id)));
    yield [own.length + other.length, [...unlike, ...unmatched.values()]];
    if (!end) return;
    after = end;
  }
}

async function countRows(sql: Sql): Promise<number> {
  const counts = LISTS.map((list) => `(SELECT count(*) FROM ${list})`);
  return (await onlyRow<{ count: number }>(sql, `SELECT ${counts.join(" + ")} AS count`)).count;
}

/** Opens the ledger in the file `name`, finds where it differs from `mine`, and lends `work` the join of the two. */
export async function joining<Result>(
  mine: Sql,
  name: string,
  onStep: (done: number) => void,
  work: (join: Join) => Promise<Result>,
): Promise<Result> {
  const theirs = await openLedger(name, "existing");
  try {
    const ids = noIds();
    const total = (await countRows(mine)) + (await countRows(theirs));
    let done = 0;
    for (const list of LISTS) {
      for await (const [passed, unlike] of walk(mine, theirs, list)) {
        for (const row of unlike) {
          if (list === "history") ids[(row as HistoryLine).list].add((row as HistoryLine).recordId);
          else ids[list].add(row.id);
        }
        onStep((FINDING * (done += passed)) / Math.max(total, 1));
      }
    }
    return await work({
      theirs: await sideOf(theirs),
      ids,
      deletesFrom: Date.now(),
      onStep: (share) => onStep(FINDING + (1 - FINDING) * share),
    });
  } finally {
    await theirs.close();
  }
}
