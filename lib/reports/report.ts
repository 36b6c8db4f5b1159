import type { Sql } from "@/lib/db/core";
import type { Locale } from "@/lib/i18n/locale";
import type { Span } from "@/lib/ledger/periods";
import type { Direction, Minor } from "@/lib/ledger/types";

/** Text, alone or with a small line under it. */
export type Cell = string | { text: string; aside: string };

export interface Column {
  heading: string;
  holds: "date" | "word" | "text" | "figure" | Direction;
}

export interface Fact {
  label: string;
  value: string;
  /** It stands small, under the one that matters. */
  quiet?: boolean;
}

/** A worded report. Every string is plain text: only html.ts writes markup. */
export interface Report {
  title: string;
  party?: { name: string; about: string };
  /** Stands above the table, so that every row of the table is an entry. */
  opening?: Fact;
  /** Under the totals' label: "12 entries". */
  counted: string;
  /** Said in place of rows, or above rows that hold only balances. */
  empty?: string;
  columns: Column[];
  /** Those in the source's window. Every total is that of the whole report. */
  rows: Cell[][];
  rowCount: number;
  /** The last cells of the totals' row; its label spans the columns before them. */
  totals: Cell[];
  closing: Fact[];
  /** Who owes whom, as a sentence. */
  verdict?: string;
  /** What the party is asked to pay, where that is still due now. */
  payable?: Minor;
}

export interface RowWindow {
  skipped: number;
  limit: number;
}

export function inWindow<Item>({ window }: Source, items: Item[]): Item[] {
  return window ? items.slice(window.skipped, window.skipped + window.limit) : items;
}

/** What a report is made from. All of it is read in one job of the queue, so no write lands in between. */
export interface Source {
  sql: Sql;
  span: Span;
  locale: Locale;
  signal?: AbortSignal;
  /** Without it, every row is made, however many. */
  window?: RowWindow;
  onProgress?(share: number): void;
}
