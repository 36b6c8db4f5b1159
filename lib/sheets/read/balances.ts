import { Refusal } from "@/lib/ledger/refusal";
import type { Instant, Minor, PartyType } from "@/lib/ledger/types";
import { isFigure, type SheetFigure } from "../cells/figures";
import { labelOf, type RowLabel } from "../cells/labels";
import {
  addOwed,
  directionOf,
  owedAs,
  owedBy,
  SIDE_NAMES,
  toGet,
  wayOfCell,
  type Owed,
} from "../cells/sides";
import { sumOf } from "../collections";
import { isFilled, type Cell, type Row } from "../files/table";
import { withRole, type Column } from "../layout/columns";
import type { Layout } from "../layout/layout";
import { sideColumnOf, type Movement, type MovementReader } from "./movements";
import type { LeftOut, Reading } from "./reading";
import type { FileParty } from "./roster";
import { checkRunning, type Step } from "./running";

const owedOf = ({ amount, mark }: SheetFigure): Owed =>
  owedAs(mark, Math.abs(amount)) ?? { get: 0, due: amount };

/** Follows the balances that a list of entries states: opening, running and closing. */
export class Balances {
  private readonly steps: Step[] = [];
  private readonly column: Column | undefined;
  /** The column of Dr and Cr beside the balance. */
  private readonly marks: Column | undefined;
  /** What each party's entries in earlier parts came to. */
  private readonly earlier = new Map<FileParty, Minor>();
  private readonly closings: { row: number; stated: Minor; party: FileParty | undefined; then: Minor[] }[] =
    [];
  private moved = 0;
  private cashOpening: Minor | undefined;
  private isEmpty = true;

  constructor(
    private readonly layout: Layout,
    private readonly reading: Reading,
    private readonly movementsOf: MovementReader,
  ) {
    const { columns } = layout;
    const column = (this.column = withRole(columns, "balance").at(-1));
    const taken = withRole(columns, "amount").map((amount) => sideColumnOf(columns, amount));
    this.marks = withRole(columns, "side").find(
      (side) => column && Math.abs(side.index - column.index) === 1 && !taken.includes(side),
    );
  }

  /** Counts a row's entries, and gives what they add to what the owner will get. */
  move({ number, cells }: Row, party: FileParty | undefined, movements: Movement[]): Minor {
    const type = party && this.typeOf(party);
    let moved = 0;
    for (const { side, amount } of movements) moved += directionOf(side, type) === "in" ? -amount : amount;
    if (party) {
      if (!this.earlier.has(party)) this.earlier.set(party, party.moved);
      if (party.entryCount === 0) party.opening ??= this.openingBeside(cells);
      party.moved += moved;
      party.entryCount += movements.length;
    }
    this.moved += moved;
    this.isEmpty = false;
    if (this.column) {
      const stated = this.stated(cells);
      this.steps.push({
        row: number,
        party,
        moved,
        balance: stated && toGet(type ?? "customer", owedOf(stated)),
      });
    }
    return moved;
  }

  /** Takes a row that says "Opening balance", or gives the reason not to. */
  open(
    row: Row,
    label: RowLabel,
    party: FileParty | undefined,
    since: Instant | undefined,
  ): LeftOut["why"] | "entry" | undefined {
    const { cells } = row;
    const { columns } = this.layout;
    const [amount] = withRole(columns, "amount");
    const word = amount && cells[sideColumnOf(columns, amount)?.index ?? -1];
    const movements = amount && !wayOfCell(word ?? "") ? [] : this.movementsOf(cells, true);
    if (movements instanceof Refusal) return movements;
    const moved =
      Array.isArray(movements) && movements.length > 0 ? movements.map(owedBy).reduce(addOwed) : undefined;
    const figure = this.figureIn(cells, label);
    const owed = moved ?? (figure && owedOf(figure));
    if (!owed) return "heading";
    if (!party) {
      if (!this.isEmpty || this.reading.entries.length > 0) return "carried";
      // A cash book that writes its first cash as money in counts it in its totals.
      if (moved && since !== undefined && !this.layout.bank) return "entry";
      this.cashOpening = Math.abs(owed.get + owed.due);
      return "cashOpening";
    }
    const size = Math.abs(toGet(this.typeOf(party), owed));
    if (party.entryCount > 0 && size === Math.abs(this.balanceOf(party))) return "carried";
    if (party.opening) {
      if (party.entryCount > 0) this.close(row, label, party);
      return "carried";
    }
    Object.assign(party, { opening: owed, since: party.since ?? since });
    return undefined;
  }

  /** The same for a line among the titles, whose figure stands under no column. */
  openAbove({ cells }: Row, label: RowLabel, party: FileParty): boolean {
    const filled = cells.filter(isFilled);
    const next = filled[filled.findIndex((cell) => labelOf(cell)?.kind === "opening") + 1];
    const figure = this.reading.figureOf(label.figure ?? next);
    if (!isFigure(figure) || party.opening || party.entryCount > 0) return false;
    party.opening = owedOf(figure);
    return true;
  }

  close({ number, cells }: Row, label: RowLabel, party: FileParty | undefined): void {
    const figure = this.figureIn(cells, label);
    if (figure)
      this.closings.push({ row: number, stated: Math.abs(figure.amount), party, then: this.readings(party) });
  }

  finish(): void {
    const { sheet } = this.layout.part;
    checkRunning(this.steps, sheet, this.reading, (party) =>
      party ? this.openingOf(party) + (this.earlier.get(party) ?? 0) : 0,
    );
    for (const { row, stated, party, then } of this.closings) {
      // A closing balance may stand above its rows, in a book that has the newest first.
      const agrees = [...then, ...this.readings(party)].includes(stated);
      this.reading.checks.push({
        kind: "closing",
        sheet,
        row,
        stated,
        ours: agrees ? stated : (then[0] ?? 0),
      });
    }
  }

  /** What a closing balance could rightly be at this point. */
  private readings(party: FileParty | undefined): Minor[] {
    if (party) return [Math.abs(this.balanceOf(party))];
    const first = this.steps[0];
    const implied =
      first?.balance === undefined ? [] : [first.balance + first.moved, first.moved - first.balance];
    const ofParties = -sumOf([...this.earlier.keys()], (one) => this.openingOf(one));
    const openings =
      this.cashOpening === undefined ? [ofParties, ...implied] : [this.cashOpening, -this.cashOpening];
    return openings.map((opening) => Math.abs(opening - this.moved));
  }

  private typeOf(party: FileParty): PartyType {
    return party.type ?? party.traded ?? party.leaning ?? this.reading.likelyType;
  }

  private openingOf(party: FileParty): Minor {
    return party.opening ? toGet(this.typeOf(party), party.opening) : 0;
  }

  private balanceOf(party: FileParty): Minor {
    return this.openingOf(party) + party.moved;
  }

  /** A column such as "Previous due" gives the opening balance on a party's first row. */
  private openingBeside(cells: Cell[]): Owed | undefined {
    const figure = this.reading.figureOf(cells[withRole(this.layout.columns, "opening")[0]?.index ?? -1]);
    return isFigure(figure) ? owedOf(figure) : undefined;
  }

  private stated(cells: Cell[]): SheetFigure | undefined {
    const figure = this.column && this.reading.figureOf(cells[this.column.index]);
    if (!isFigure(figure)) return undefined;
    return this.marks && !figure.mark
      ? { ...figure, mark: wayOfCell(cells[this.marks.index] ?? "") }
      : figure;
  }

  private figureIn(cells: Cell[], { figure }: RowLabel): SheetFigure | undefined {
    const inColumns = withRole(this.layout.columns, "amount", ...SIDE_NAMES).map(({ index }) => cells[index]);
    const figures = [figure, ...inColumns].map(this.reading.figureOf).filter(isFigure);
    return this.stated(cells) ?? figures.find(({ amount }) => amount !== 0) ?? figures[0];
  }
}
