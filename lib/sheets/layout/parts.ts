import { isFigure, readFigureCell } from "../cells/figures";
import { countOf } from "../collections";
import { eachRow, firstRows, isFilled, type Row, type Table } from "../files/table";
import type { Choices } from "../guesses";
import type { Pace } from "../pace";
import { findHeader, headerAt, isOfMoney, isValue, tableStarts, type Header } from "./header";
import { headingOf } from "./headings";

/** One table of a sheet. Most sheets have one; a hand-made one may have several, side by side or one under another. */
export interface Part {
  key: string;
  sheet: number;
  table: Table;
  titles: string[];
  above: Row[];
  /** Its first rows. */
  sample: Row[];
  /** The number of the header's first row, or 0. */
  headerRow: number;
  rows: [after: number, before: number];
  columns: [from: number, to: number];
}

export const headerKey = (sheet: number): string => `header:${sheet}`;

function within(row: Row, [from, to]: Part["columns"]): Row | undefined {
  if (from === 0 && to === Infinity) return row;
  const cells = row.cells.slice(from, to);
  return cells.some(isFilled) ? { number: row.number, cells } : undefined;
}

function opensTable({ cells }: Row, next: Row | undefined): boolean {
  if (!next || cells.some(isValue) || countOf(cells, isFilled) < 2 || !next.cells.some(isValue)) return false;
  const headings = cells.map(headingOf);
  return (
    countOf(headings, Boolean) * 3 >= countOf(cells, isFilled) * 2 &&
    headings.some((heading) => heading === "date" || heading === "name") &&
    headings.some((heading, index) => isOfMoney(heading) && isFigure(readFigureCell(next.cells[index])))
  );
}

/** A header that is only repeated, as on each page of a printout, starts no new table. */
function headersIn(rows: Row[]): Header[] {
  const main = findHeader(rows);
  if (main < 0) return [headerAt(rows, main)];
  const headers: Header[] = [];
  for (const [place, row] of rows.entries()) {
    if (place !== main && !opensTable(row, rows[place + 1])) continue;
    const repeats = headers.at(-1)?.rows.some(({ cells }) => cells.join() === row.cells.join());
    if (!repeats) headers.push(headerAt(rows, place));
  }
  return headers;
}

export function partsOf(table: Table, sheet: number, choices: Choices): Part[] {
  const rows = firstRows(table);
  const told = choices[headerKey(sheet)];
  const headers =
    told === undefined
      ? headersIn(rows)
      : [
          headerAt(
            rows,
            rows.findIndex(({ number }) => number === Number(told)),
          ),
        ];

  return headers.flatMap((header, place) => {
    const before = headers[place + 1]?.rows[0]?.number ?? Infinity;
    const headerRow = header.rows[0]?.number ?? 0;
    const titlesFrom = place === 0 ? 0 : header.above.findLastIndex(({ cells }) => cells.some(isValue)) + 1;
    return tableStarts(header.titles).map((from, index, starts): Part => {
      const columns: Part["columns"] = [from, starts[index + 1] ?? Infinity];
      const cut = (some: Row[]): Row[] => some.flatMap((row) => within(row, columns) ?? []);
      return {
        key: `${sheet}.${headerRow}.${from}`,
        sheet,
        table,
        titles: header.titles.slice(...columns),
        above: cut(header.above.slice(titlesFrom)),
        sample: cut(header.below.filter(({ number }) => number < before)),
        headerRow,
        rows: [header.rows.at(-1)?.number ?? 0, before],
        columns,
      };
    });
  });
}

export function eachRowOf(
  { table, rows, columns }: Part,
  pace: Pace,
  visit: (row: Row) => void,
): Promise<void> {
  const [after, before] = rows;
  return eachRow(table, pace, (whole) => {
    const row = whole.number > after && whole.number < before ? within(whole, columns) : undefined;
    if (row) visit(row);
  });
}
