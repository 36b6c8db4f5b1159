import type { Mode } from "@/lib/ledger/modes";
import type { Instant } from "@/lib/ledger/types";
import { readDate, readTime, type WrittenDate } from "../cells/dates";
import { isFigure } from "../cells/figures";
import { labelOf, type RowLabel } from "../cells/labels";
import { SIDE_NAMES } from "../cells/sides";
import { countOf, remembered } from "../collections";
import { isFilled, textOf, type Cell, type Row } from "../files/table";
import { stock } from "../guesses";
import { withRole } from "../layout/columns";
import { isValue } from "../layout/header";
import type { Layout } from "../layout/layout";
import { eachRowOf } from "../layout/parts";
import { namedIn, phoneNamedIn, typeNamedIn } from "../layout/titles";
import type { Pace } from "../pace";
import { Balances } from "./balances";
import { Calendar } from "./calendar";
import { DITTO, fieldsOf } from "./fields";
import { movementReader, type Movement } from "./movements";
import type { FileEntry, LeftOut, Reading } from "./reading";
import type { Mention } from "./roster";
import { SAYS_TOTAL, Totals } from "./totals";
import { vouchersOf } from "./vouchers";

type Moment = Pick<FileEntry, "occurredAt" | "timed">;

/** Reads a list of entries, with the headings, totals and balances that stand among them. */
export async function readEntries(layout: Layout, reading: Reading, pace: Pace): Promise<void> {
  const { columns, part, own } = layout;
  const { sheet } = part;
  const { roster, figureOf } = reading;
  const { guesses } = reading.setting;
  const fields = fieldsOf(layout);
  const money = withRole(columns, "amount", "paidNow", ...SIDE_NAMES);
  const worded = columns.filter(
    ({ role, content }) =>
      ["name", "note", "side"].includes(role) || (role === "ignore" && content === "side"),
  );
  const vouchers = vouchersOf(layout);
  const [dates] = withRole(columns, "date");
  const totals = new Totals(money, sheet, reading);
  const calendar = new Calendar(layout, reading.dateOrder, guesses);
  const movementsOf = movementReader(layout, reading);
  const balances = new Balances(layout, reading, movementsOf);

  const timeOf = remembered(readTime);
  const labelOfWords = remembered(labelOf);
  const entries: FileEntry[] = [];
  const now = Date.now();
  let sectionType = layout.type;
  let owner = layout.owner ? ownerNamed(layout.owner, part.above) : undefined;
  /** The rows of words since the last row of figures. */
  let headings: Row[] = [];
  let dateAbove: WrittenDate | undefined;

  function ownerNamed(name: string, titles: Row[]): Mention {
    return { name, code: "", phone: phoneNamedIn(titles, name), type: sectionType };
  }

  function passHeading(row: Row): void {
    const isHeader = fields.isHeader(row.cells);
    if (!isHeader) {
      calendar.passHeading(textOf(row.cells));
      sectionType = typeNamedIn([row]) ?? sectionType;
      headings = [...headings.slice(-8), row];
    }
    if (!owner) return;
    // Ledgers may follow one another on a sheet, each under its party's name.
    const { sure, likely } = namedIn(headings);
    const first = namedIn(part.above);
    const name =
      sure ?? (isHeader && !first.sure && first.likely[0] === layout.owner ? likely[0] : undefined);
    if (name) owner = ownerNamed(name === first.likely[0] ? (layout.owner ?? name) : name, headings);
  }

  /** A dated row is an entry unless its words can be nothing else. */
  function labelIn({ cells }: Row, isDated: boolean, mention: Mention | undefined): RowLabel | undefined {
    if (!isDated) {
      const label = cells.map(labelOfWords).find(Boolean);
      const isEntry =
        label?.kind !== "opening" &&
        !label?.sure &&
        mention &&
        !SAYS_TOTAL.test(mention.name) &&
        !labelOfWords(mention.name);
      if (isEntry) return undefined;
      return label ?? (dates && SAYS_TOTAL.test(textOf(cells)) ? { kind: "total", sure: false } : undefined);
    }
    if (own) return undefined;
    for (const { index, role } of worded) {
      const label = labelOfWords(cells[index] ?? "");
      if (label?.sure && (label.kind !== "total" || role === "name" || !mention)) return label;
    }
    return undefined;
  }

  function momentOf(cells: Cell[], written: WrittenDate | undefined): Moment | "noDate" | "badDate" {
    if (!dates) {
      guesses.settle({ topic: "undated", options: stock("today") });
      return { occurredAt: now, timed: false };
    }
    let date = written;
    if (!date) {
      const cell = String(fields.cell(cells, "date"));
      if (cell !== "" && !DITTO.test(cell)) return "badDate";
      // Under a voucher, lines with no type of their own are its other accounts.
      if (!dateAbove || vouchers.isMissing(cells)) return "noDate";
      const sure = cell !== "" || vouchers.areNamed || isFilled(fields.cell(cells, "balance"));
      if (guesses.settle({ topic: "blankDates", options: stock("above", "skip"), sure }) === "skip")
        return "noDate";
      date = dateAbove;
    }
    const clock = timeOf(fields.cell(cells, "time")) ?? date.clock;
    const occurredAt = calendar.instantOf(clock === date.clock ? date : { ...date, clock });
    dateAbove = occurredAt === undefined ? undefined : date;
    return occurredAt === undefined ? "badDate" : { occurredAt, timed: clock !== undefined };
  }

  function modeOf(cells: Cell[], { mode, way }: Movement, isBillBesidePayment: boolean): Mode | undefined {
    // A row's mode is that of its payment, and not of the goods that it paid for.
    if (isBillBesidePayment) return mode;
    return (
      mode ??
      fields.mode(cells) ??
      (way === "returned"
        ? "credit"
        : layout.bank
          ? "online"
          : way === "cashIn" || way === "cashOut"
            ? "cash"
            : undefined)
    );
  }

  function takeLabelled(
    row: Row,
    label: RowLabel,
    mention: Mention | undefined,
    since: Instant | undefined,
  ): LeftOut["why"] | "entry" | undefined {
    const named = mention && !labelOfWords(mention.name) ? mention : owner;
    if (label.kind === "opening") {
      const outcome = balances.open(
        row,
        label,
        named && roster.findOrAdd(named, { sheet, row: row.number }),
        since,
      );
      if (outcome !== "entry") totals.carry(row.cells, true);
      return outcome;
    }
    const isSum = label.kind === "total" && (label.sure || totals.areStatedBy(row));
    if (isSum) totals.check(row);
    else if (label.kind === "closing") totals.carry(row.cells, false);
    if (label.kind === "closing") balances.close(row, label, named && roster.find(named));
    return "total";
  }

  /** Accountants' programs merge a total's cells, so that the first sum stands under Date. */
  function sumUnderDate(row: Row): Row | undefined {
    const { cells } = row;
    const sum = fields.cell(cells, "date");
    const mayBeSum = dates?.content === "date" || vouchers.isMissing(cells);
    if (!mayBeSum || fields.note(cells) !== "" || !isFigure(figureOf(sum))) return undefined;
    const free = money.find(({ index }) => !isFilled(cells[index]));
    return { ...row, cells: Object.assign([...cells], free && { [free.index]: sum }) };
  }

  function isHeading(cells: Cell[], isDated: boolean, isNamed: boolean): boolean {
    if (money.some(({ index }) => isFigure(figureOf(cells[index])))) return false;
    const filled = countOf(cells, isFilled);
    if (isDated) return filled === 1;
    return (
      !isNamed || !cells.some(isValue) || (filled <= 2 && !money.some(({ index }) => isFilled(cells[index])))
    );
  }

  function take(row: Row): LeftOut["why"] | undefined {
    const { cells, number } = row;
    const dateCell = fields.cell(cells, "date");
    const read = readDate(dateCell);
    // Among whole dates, a lone number is no day of the month.
    const written =
      read?.unordered || (read?.day !== undefined && (read.month !== undefined || dates?.content !== "date"))
        ? read
        : undefined;
    if (!written && fields.isHeader(cells)) {
      passHeading(row);
      return "heading";
    }
    const mention = fields.mention(cells, sectionType);
    const heads = isHeading(cells, written !== undefined, mention !== undefined);
    if (heads) {
      passHeading(row);
      dateAbove = written ?? dateAbove;
    } else if (read && !written) calendar.passHeading(String(dateCell));

    const label = labelIn(row, written !== undefined, mention);
    if (heads && (!label || !(label.figure || cells.some(isValue)))) return "heading";
    const outcome = label
      ? takeLabelled(row, label, mention, written && calendar.instantOf(written))
      : "entry";
    if (outcome !== "entry") return outcome;
    if (fields.isShifted(cells)) return "strayComma";
    const note = fields.note(cells);
    if (!mention && (!written || written.bare)) {
      const sums = dateCell === "" && note === "" ? row : sumUnderDate(row);
      if (sums && ((sums !== row && vouchers.isMissing(cells)) || totals.areStatedBy(sums))) {
        totals.check(sums);
        return "total";
      }
    }

    const named = mention ?? owner;
    const movements = movementsOf(cells, named !== undefined);
    if (!Array.isArray(movements)) return movements;
    if (movements.length === 0) return "noAmount";
    const moment = momentOf(cells, written);
    if (typeof moment === "string") return moment;

    const party = named && roster.findOrAdd(named, { sheet, row: number });
    const { occurredAt, timed } = moment;
    for (const movement of movements) {
      const { amount, way } = movement;
      const side = party ? movement.side : (vouchers.cashSide(cells) ?? movement.side);
      if (party) vouchers.lean(party, cells, way);
      const isBill =
        movements.length > 1 &&
        amount > 0 &&
        (side === "charge" || side === "sale" || side === "purchase" || way === "bill");
      entries.push({
        sheet,
        row: number,
        party,
        side,
        direction: undefined,
        amount,
        mode: modeOf(cells, movement, isBill),
        occurredAt,
        timed,
        note,
      });
    }
    totals.add(cells, Math.sign(balances.move(row, party, movements)));
    if (headings.length > 0) headings = [];
    return undefined;
  }

  for (const row of part.above) {
    const label = row.cells.map(labelOf).find((one) => one?.kind === "opening");
    const party = label && owner ? roster.findOrAdd(owner, { sheet, row: row.number }) : undefined;
    if (!label || !party || !balances.openAbove(row, label, party)) reading.leave(layout, row, "heading");
  }
  await eachRowOf(part, pace, (row) => {
    const why = take(row);
    if (why) reading.leave(layout, row, why);
  });
  balances.finish();
  // Entries of one day keep the order in which they are written, so the oldest must come first.
  if ((entries[0]?.occurredAt ?? 0) > (entries.at(-1)?.occurredAt ?? 0)) entries.reverse();
  for (const entry of entries) reading.entries.push(entry);
}
