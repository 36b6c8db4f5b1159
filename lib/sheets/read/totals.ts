import type { Minor } from "@/lib/ledger/types";
import { isFigure } from "../cells/figures";
import { bestOf } from "../collections";
import type { Cell, Row } from "../files/table";
import type { Column } from "../layout/columns";
import type { Check, Reading } from "./reading";

/** A column's figures added up as written, with no signs, and with each row's own side. */
interface Sums {
  written: Minor;
  unsigned: Minor;
  net: Minor;
}

interface Tally {
  index: number;
  all: Sums;
  /** Since the last total. */
  section: Sums;
  /** The opening and closing balances that stand in the column, which accountants add in. */
  carried: Minor[];
}

const nothing = (): Sums => ({ written: 0, unsigned: 0, net: 0 });

export const SAYS_TOTAL = /\b(sub)?totals?\b|মোট|कुल|योग/i;

/** Holds a file's rows of totals against the rows that were taken. */
export class Totals {
  private readonly tallies: Tally[];
  private rowCount = 0;
  /** No row has been taken since the last total. */
  isClosed = false;

  constructor(
    columns: Column[],
    private readonly sheet: number,
    private readonly reading: Reading,
  ) {
    this.tallies = columns.map(({ index }) => ({ index, all: nothing(), section: nothing(), carried: [] }));
  }

  /** `sign` is the side of the whole row. */
  add(cells: Cell[], sign: number): void {
    this.reopen();
    this.rowCount += 1;
    for (const { index, all, section } of this.tallies) {
      const figure = this.reading.figureOf(cells[index]);
      if (!isFigure(figure)) continue;
      for (const sums of [all, section]) {
        sums.written += figure.amount;
        sums.unsigned += Math.abs(figure.amount);
        sums.net += sign * Math.abs(figure.amount);
      }
    }
  }

  carry(cells: Cell[], opens: boolean): void {
    if (opens) this.reopen();
    for (const { index, carried } of this.tallies) {
      const figure = this.reading.figureOf(cells[index]);
      if (isFigure(figure)) carried.push((carried.at(-1) ?? 0) + Math.abs(figure.amount));
    }
  }

  /** Whether a row with no label adds up those above it. */
  areStatedBy(row: Row): boolean {
    const checks = this.checksOf(row);
    return this.rowCount > 0 && checks.length > 0 && checks.every(({ stated, ours }) => stated === ours);
  }

  check(row: Row): void {
    this.reading.checks.push(...this.checksOf(row));
    this.isClosed = true;
  }

  private reopen(): void {
    if (this.isClosed)
      for (const tally of this.tallies) Object.assign(tally, { section: nothing(), carried: [] });
    this.isClosed = false;
  }

  private checksOf({ number, cells }: Row): Check[] {
    // A total that stands above its rows has nothing to be held against yet.
    if (this.rowCount === 0) return [];
    return this.tallies.flatMap(({ index, all, section, carried }) => {
      const figure = this.reading.figureOf(cells[index]);
      if (!isFigure(figure)) return [];
      const stated = Math.abs(figure.amount);
      const sums = [section, all].flatMap(({ written, unsigned, net }) => [
        written,
        net,
        unsigned,
        (unsigned + net) / 2,
        (unsigned - net) / 2,
      ]);
      const readings = [...sums, ...carried.map((extra) => section.unsigned + extra)].map(Math.abs);
      const nearest =
        bestOf([section.written, all.written].map(Math.abs), (sum) => -Math.abs(sum - stated)) ?? 0;
      const agrees =
        stated === 0
          ? [section, all].some(({ written, net }) => written * net === 0)
          : readings.includes(stated);
      return { kind: "total", sheet: this.sheet, row: number, stated, ours: agrees ? stated : nearest };
    });
  }
}
