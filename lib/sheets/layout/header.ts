import { isPhone } from "../cells/contents";
import { isDate } from "../cells/dates";
import { isFigure, readFigureCell } from "../cells/figures";
import { WAYS } from "../cells/sides";
import { looseWordingOf } from "../cells/words";
import { bestOf, countOf, distinct } from "../collections";
import { isFilled, type Cell, type Row } from "../files/table";
import { headingOf, type Heading } from "./headings";

const MOST_TITLE_ROWS = 60;

export const isValue = (cell: Cell): boolean =>
  /[\d০-৯०-९]/.test(String(cell)) && (isFigure(readFigureCell(cell)) || isDate(cell) || isPhone(cell));

export const isWay = (heading: Heading | undefined): heading is (typeof WAYS)[number] =>
  WAYS.some((way) => way === heading);

export const isOfMoney = (heading: Heading | undefined): boolean =>
  isWay(heading) || ["amount", "total", "price", "balance", "opening", "bothWays"].includes(heading ?? "");

/** How much a row looks like the names of a ledger's columns. Zero if it does not. */
export function headerScore(cells: Cell[]): number {
  const filled = cells.filter(isFilled);
  const words = filled.filter((cell) => !isValue(cell) && !/: *\S|[,;\t|].*[,;\t|]/.test(String(cell)));
  const headings = distinct(words.flatMap((cell) => headingOf(cell) ?? []));
  const values = countOf(filled, isValue);
  const says = (cue: "date" | "name"): boolean => words.some((cell) => looseWordingOf(cell).cues.has(cue));
  if (headings.length < 2 || (values > 0 && !says("date") && !says("name"))) return 0;
  const isTelling = (heading: Heading): number => Number(headings.includes(heading));
  const score =
    headings.length + 3 * isTelling("date") + 2 * isTelling("name") + 2 * Number(headings.some(isOfMoney));
  return Math.max(0, score - 4 * values);
}

/** Names that mean nothing to us still head a table, if they are words above a row of figures. */
function unknownHeader(rows: Row[]): number {
  const named = rows.findIndex(
    ({ cells }, index) =>
      !cells.some(isValue) &&
      cells.some((cell) => headingOf(cell) === "name" && looseWordingOf(cell).whole) &&
      countOf(cells, isFilled) * 2 >= countOf(rows[index + 1]?.cells ?? [], isFilled),
  );
  const first = rows.findIndex(({ cells }) => cells.some(isValue) && countOf(cells, isFilled) > 1);
  const above = rows[first - 1]?.cells ?? [];
  const covers = rows[first]?.cells.every(
    (cell, index) => !isValue(cell) || index === 0 || isFilled(above[index]),
  );
  if (covers && countOf(above, isFilled) > 1) return first - 1;
  return first < 0 || named < first ? named : -1;
}

/** The place of the header among a table's first rows, or −1 if it has none. */
export function findHeader(rows: Row[]): number {
  const top = rows.slice(0, MOST_TITLE_ROWS);
  const best = bestOf(top, ({ cells }) => headerScore(cells));
  return best && headerScore(best.cells) > 0 ? top.indexOf(best) : unknownHeader(top);
}

export interface Header {
  /** Each column's name, from one row or two. */
  titles: string[];
  above: Row[];
  /** Those that hold the names. */
  rows: Row[];
  below: Row[];
}

/** A second row of names has known words or units, and no figure. */
function continuesHeader(row: Row | undefined, header: Row): row is Row {
  if (!row || Math.abs(row.number - header.number) > 1 || row.cells.some(isValue)) return false;
  const own = row.cells.filter((cell, index) => isFilled(cell) && cell !== header.cells[index]);
  const known = own.filter((cell) => looseWordingOf(cell).whole || /qty|^[([].*[)\]]$/i.test(String(cell)));
  const standsOverFigures = row.cells.some(
    (cell, index) =>
      index > 0 &&
      known.includes(cell) &&
      (!isFilled(header.cells[index]) || isOfMoney(headingOf(header.cells[index] ?? ""))),
  );
  return standsOverFigures && known.length * 2 > own.length;
}

/** "Closing Balance" over "Debit" and "Credit" belongs to both, and so does "Receipts" to the "Amount" under it. */
function joinTitles(upper: Cell[], lower: Cell[], upperIsHeader: boolean): string[] {
  let group = "";
  return Array.from({ length: Math.max(upper.length, lower.length) }, (_, index) => {
    const [top, own] = [String(upper[index] ?? ""), String(lower[index] ?? "")];
    group = top || group;
    const [outer, inner] = [headingOf(group), headingOf(own)];
    const adds = isWay(inner)
      ? !isWay(outer)
      : isOfMoney(inner)
        ? inner !== "balance"
        : !inner && looseWordingOf(own).whole;
    if (isOfMoney(outer) && adds) return `${group} ${own}`;
    return upperIsHeader ? top || own : own || top;
  });
}

export function headerAt(rows: Row[], place: number): Header {
  const [before, row, after] = [rows[place - 1], rows[place], rows[place + 1]];
  if (!row) return { titles: [], above: [], rows: [], below: rows };
  const spanning = (from: number, to: number, titles: string[]): Header => ({
    titles,
    above: rows.slice(0, from),
    rows: rows.slice(from, to + 1),
    below: rows.slice(to + 1),
  });
  if (continuesHeader(after, row))
    return spanning(place, place + 1, joinTitles(row.cells, after.cells, true));
  if (continuesHeader(before, row))
    return spanning(place - 1, place, joinTitles(before.cells, row.cells, false));
  return spanning(place, place, row.cells.map(String));
}

/** Where each table starts, for a sheet that has several side by side: receipts on the left, payments on the right. */
export function tableStarts(titles: string[]): number[] {
  const headings = titles.map(headingOf);
  const lead = headings.find((heading) => heading && heading !== "other");
  if (lead !== "date" && lead !== "name") return [0];
  const starts = headings.flatMap((heading, index) => (heading === lead ? index : []));
  const eachHasMoney = starts.every((start, place) =>
    headings.slice(start, starts[place + 1]).some(isOfMoney),
  );
  return eachHasMoney &&
    (lead === "name" || !headings.includes("name") || countOf(headings, (one) => one === "name") > 1)
    ? [0, ...starts.slice(1)]
    : [0];
}
