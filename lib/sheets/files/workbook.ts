import { read, SSF, type CellObject, type WorkBook, type WorkSheet } from "@e965/xlsx";
import { Refusal } from "@/lib/ledger/refusal";
import { isFigure, readFigureCell } from "../cells/figures";
import { serialAsText } from "../cells/serials";
import { remembered } from "../collections";
import { stageOf, type Pace } from "../pace";
import { checkedArchive } from "./archive";
import { TableBuilder, type Cell, type Table } from "./table";

/** Old Macs count days from 1904. */
const DAYS_TO_1904 = 1462;
// `raw` keeps the library from guessing at the dates of a web page that a bank has named .xls.
const OPTIONS = { dense: true, raw: true, cellNF: true, cellText: false, cellHTML: false, UTC: true };

const kindOfFormat = remembered((format: string): "date" | "telling" | "plain" => {
  // Tally puts Dr and Cr in the format, and a format of zeros gives a phone its leading one.
  if (/\b[DC]r\b|^0{5,}$/i.test(format.replaceAll("\\", ""))) return "telling";
  return SSF.is_date(format) ? "date" : "plain";
});

function numberCell(value: number, format: string, dayShift: number): Cell {
  const kind = kindOfFormat(format);
  if (kind === "date") return serialAsText(value < 1 ? value : value + dayShift) ?? value;
  if (kind === "plain") return value;
  const shown: string = SSF.format(format, value);
  const mark = /[DC]r/i.exec(shown)?.[0];
  return mark ? `${Math.abs(value).toFixed(6)} ${mark}`.replace(/0{4} /, " ") : shown.trim();
}

function cellOf(cell: CellObject | undefined, dayShift: number): Cell {
  if (cell?.t === "e") return "#ERROR";
  // A formula that was saved without its result has no value to read.
  if (cell?.v === undefined || cell.t === "z") return cell?.f ? `=${cell.f}` : "";
  if (cell.v instanceof Date) return cell.v.toISOString().slice(0, -1);
  if (typeof cell.v === "number" && Number.isFinite(cell.v))
    return numberCell(cell.v, String(cell.z ?? ""), dayShift);
  return String(cell.v).trim();
}

async function tableOf(name: string, sheet: WorkSheet, dayShift: number, pace: Pace): Promise<Table> {
  const rows: (CellObject[] | undefined)[] = sheet["!data"] ?? [];
  // A date or a name merged down several rows is that of each. An amount is still only one amount.
  for (const { s: first, e: last } of sheet["!merges"] ?? []) {
    const cell = rows[first.r]?.[first.c];
    if (!cell || isFigure(readFigureCell(cellOf(cell, dayShift)))) continue;
    for (const row of rows.slice(first.r + 1, last.r + 1)) if (row) row[first.c] = cell;
  }
  const table = new TableBuilder(name);
  for (let index = 0; index < rows.length; index += 1) {
    if (index % 1000 === 0) await pace(index / rows.length);
    const row = rows[index];
    if (row)
      table.add(
        index + 1,
        Array.from(row, (cell) => cellOf(cell, dayShift)),
      );
    rows[index] = undefined;
  }
  return table.finish();
}

function parsed(content: Uint8Array | string, zipped: boolean): WorkBook {
  try {
    if (typeof content === "string") return read(content, { ...OPTIONS, type: "string" });
    return read(zipped ? checkedArchive(content) : content, { ...OPTIONS, type: "array" });
  } catch (failure) {
    if (failure instanceof Refusal) throw failure;
    const cause = String(failure);
    throw /password|encrypt/i.test(cause)
      ? new Refusal("sheets.refused.locked")
      : new Refusal("sheets.refused.damaged", { cause });
  }
}

/** Every sheet that is not hidden. */
export async function readWorkbook(
  content: Uint8Array | string,
  pace: Pace,
  zipped = false,
): Promise<Table[]> {
  const { SheetNames: names, Sheets: sheets, Workbook: about } = parsed(content, zipped);
  const dayShift = about?.WBProps?.date1904 ? DAYS_TO_1904 : 0;
  const tables: Table[] = [];
  for (const [index, name] of names.entries()) {
    if (about?.Sheets?.[index]?.Hidden) continue;
    const sheet = sheets[name];
    if (!sheet) throw new Refusal("sheets.refused.damaged", { cause: name });
    tables.push(
      await tableOf(name, sheet, dayShift, stageOf(pace, index / names.length, (index + 1) / names.length)),
    );
  }
  return tables;
}
