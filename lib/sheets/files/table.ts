import { Refusal } from "@/lib/ledger/refusal";
import { MAX_SHEET_COLUMNS, MAX_SHEET_ROWS } from "../limits";
import type { Pace } from "../pace";

/** Trimmed text, or a workbook's number. A workbook's dates are ISO text with no zone. */
export type Cell = string | number;

export interface Row {
  /** As a spreadsheet shows it, from 1. */
  number: number;
  cells: Cell[];
}

/** A sheet's rows that hold anything. */
export interface Table {
  name: string;
  rowCount: number;
  /** Rows as JSON, which takes a third of the memory that they would. */
  blocks: string[];
  /** Its cells were parted by commas, so a stray one moves all that follow it. */
  byCommas: boolean;
}

const BLOCK_ROWS = 1000;

export const isFilled = (cell: Cell | undefined): cell is Cell => cell !== undefined && cell !== "";

export const textOf = (cells: Cell[]): string => cells.filter(isFilled).join(" · ");

export class TableBuilder {
  private readonly table: Table;
  private rows: Row[] = [];

  constructor(name: string, byCommas = false) {
    this.table = { name, rowCount: 0, blocks: [], byCommas };
  }

  add(number: number, cells: Cell[]): void {
    if (!cells.some(isFilled)) return;
    if (cells.length > MAX_SHEET_COLUMNS && cells.splice(MAX_SHEET_COLUMNS).some(isFilled))
      throw new Refusal("sheets.refused.tooWide", { limit: MAX_SHEET_COLUMNS });
    refuseTooManyRows((this.table.rowCount += 1));
    if (this.rows.push({ number, cells }) === BLOCK_ROWS) this.finish();
  }

  finish(): Table {
    if (this.rows.length > 0) this.table.blocks.push(JSON.stringify(this.rows));
    this.rows = [];
    return this.table;
  }
}

export function refuseTooManyRows(count: number): void {
  if (count > MAX_SHEET_ROWS) throw new Refusal("sheets.refused.tooManyRows", { limit: MAX_SHEET_ROWS });
}

/** The rows from which a layout is worked out. */
export function firstRows({ blocks }: Table): Row[] {
  return JSON.parse(blocks[0] ?? "[]") as Row[];
}

export async function eachRow({ blocks }: Table, pace: Pace, visit: (row: Row) => void): Promise<void> {
  for (const [index, block] of blocks.entries()) {
    await pace(index / blocks.length);
    (JSON.parse(block) as Row[]).forEach(visit);
  }
}

/** A, B, … Z, AA */
export function columnLetters(index: number): string {
  return (
    (index < 26 ? "" : columnLetters(Math.floor(index / 26) - 1)) + String.fromCharCode(65 + (index % 26))
  );
}
