import { Refusal } from "@/lib/ledger/refusal";
import type { Instant } from "@/lib/ledger/types";
import { readDate } from "../cells/dates";
import { isFigure } from "../cells/figures";
import { labelOf } from "../cells/labels";
import { addOwed, owedAs, owedBy, SIDE_NAMES, wayOfCell, type Owed } from "../cells/sides";
import { wordingOf } from "../cells/words";
import { countOf } from "../collections";
import { isFilled, textOf, type Cell, type Row } from "../files/table";
import { stock } from "../guesses";
import { hasRole, withRole, type Column } from "../layout/columns";
import type { Layout } from "../layout/layout";
import { eachRowOf } from "../layout/parts";
import type { Role } from "../layout/roles";
import { typeNamedIn } from "../layout/titles";
import type { Pace } from "../pace";
import { Calendar } from "./calendar";
import { fieldsOf } from "./fields";
import { movementReader, sideColumnOf } from "./movements";
import type { LeftOut, Reading } from "./reading";
import type { FileParty, Mention } from "./roster";
import { SAYS_TOTAL, Totals } from "./totals";

const CLOSING: Role[] = ["balance", "receivable", "payable", "advance"];
const FOOTNOTE =
  /^(note|generated|printed|prepared|exported|report|page|source|this is|end of)\b.*[\s:]|^[*#]/i;

type Standing = Pick<FileParty, "opening" | "listed" | "sided">;

const sizeOf = ({ get, due }: Owed): number => Math.abs(get + due);

/** Reads what a row of a list says that its party owes. */
function standingReader(layout: Layout, reading: Reading): (cells: Cell[]) => Standing | Refusal | "noSide" {
  const { columns } = layout;
  const movementsOf = movementReader(layout, reading);
  const [amount] = withRole(columns, "amount");
  // Of several balances side by side, such as one a month, the last is today's.
  const closing = [
    ...withRole(columns, "balance")
      .filter(({ cells }) => cells.length > 0)
      .slice(-1),
    ...withRole(columns, "advance"),
  ];
  const sidedClosing = withRole(columns, "receivable", "payable");
  const openings = withRole(columns, "opening");
  const isAccountants = withRole(columns, "out").some(({ way }) => way === "debit");
  const wordBeside = (cells: Cell[], column: Column): Cell =>
    cells[sideColumnOf(columns, column)?.index ?? -1] ?? "";

  function owedIn(cells: Cell[], some: Column[]): Owed | undefined {
    const parts = some.flatMap((column) => {
      const figure = reading.figureOf(cells[column.index]);
      if (!isFigure(figure)) return [];
      if (figure.rounded) reading.rounded += 1;
      const { role, way } = column;
      const titled = role === "receivable" || role === "payable" || role === "advance" ? role : undefined;
      const said = figure.mark ?? (titled ? undefined : wayOfCell(wordBeside(cells, column)));
      const isAllMinus =
        titled &&
        figure.amount < 0 &&
        column.cells
          .map(reading.figureOf)
          .filter(isFigure)
          .every((one) => one.amount <= 0);
      return (
        owedAs(said, Math.abs(figure.amount)) ??
        owedAs(titled ?? way, isAllMinus ? -figure.amount : figure.amount) ?? { get: 0, due: figure.amount }
      );
    });
    return parts.length > 0 ? parts.reduce(addOwed) : undefined;
  }

  return (cells) => {
    const opening = owedIn(cells, openings);
    let stated =
      sidedClosing.length > 1
        ? owedIn(cells, sidedClosing)
        : (owedIn(cells, closing) ?? owedIn(cells, sidedClosing));
    const word = amount ? wordBeside(cells, amount) : "";
    let worked: Owed | undefined;
    if (amount && !hasRole(columns, "paidNow") && (word === "" || owedAs(wayOfCell(word), 0))) {
      stated ??= owedIn(cells, [amount]);
    } else if (!amount || !stated) {
      const movements = movementsOf(cells, true);
      if (!Array.isArray(movements)) return movements;
      if (movements.length > 0) worked = movements.map(owedBy).reduce(addOwed, opening ?? { get: 0, due: 0 });
    }
    // A bare balance does not say who owes it, and the columns that it comes from do.
    const isExplained = worked && stated?.get === 0 && sizeOf(worked) === sizeOf(stated);
    const listed = isExplained ? worked : (stated ?? worked);
    const final = listed ?? opening;
    return {
      opening,
      listed,
      sided: final?.due === 0 && final.get !== 0 && (final !== worked || isAccountants),
    };
  };
}

/** Reads a list of parties, one a row. */
export async function readParties(layout: Layout, reading: Reading, pace: Pace): Promise<void> {
  const { columns, part, own } = layout;
  const { roster, figureOf } = reading;
  const { guesses, source } = reading.setting;
  const fields = fieldsOf(layout);
  const money = withRole(columns, "opening", "amount", "paidNow", ...CLOSING, ...SIDE_NAMES);
  const totals = new Totals(money, part.sheet, reading);
  const calendar = new Calendar(layout, reading.dateOrder, guesses);
  const standingOf = standingReader(layout, reading);
  let sectionType = layout.type;

  function instantIn(cells: Cell[], role: Role): Instant | undefined {
    const date = readDate(fields.cell(cells, role));
    return date && calendar.instantOf(date);
  }

  function asideOf(row: Row, mention: Mention | undefined): "heading" | "total" | undefined {
    const { cells } = row;
    if (source.kind === "contacts" || mention?.phone || (own && mention?.code && mention.type))
      return undefined;
    if (fields.isHeader(cells)) return "heading";
    const name = mention?.name ?? "";
    const { whole, cues } = wordingOf(name);
    if (!money.some(({ index }) => isFilled(cells[index]))) {
      const named = countOf(cells, isFilled) === 1 && !/\d/.test(name) ? typeNamedIn([row]) : undefined;
      sectionType = named ?? sectionType;
      return named || !mention || totals.isClosed || FOOTNOTE.test(name) || labelOf(name)?.sure
        ? "heading"
        : undefined;
    }
    const label = name === "" ? cells.map(labelOf).find(Boolean) : labelOf(name);
    if (
      label?.kind === "total" ||
      ((name === "" || SAYS_TOTAL.test(textOf(cells))) && totals.areStatedBy(row))
    ) {
      if (label?.sure || !totals.isClosed) totals.check(row);
      return "total";
    }
    return label?.sure ||
      (label && name.length > 3) ||
      (totals.isClosed && whole && cues.size > 0 && !/\d/.test(name))
      ? "total"
      : undefined;
  }

  function take(row: Row): LeftOut["why"] | undefined {
    const { cells } = row;
    const mention = fields.mention(cells, sectionType);
    const aside = asideOf(row, mention);
    if (aside) return aside;
    if (fields.isShifted(cells)) return "strayComma";
    if (!mention) return "noName";
    const refusal = money
      .map(({ index }) => figureOf(cells[index]))
      .find((figure) => figure instanceof Refusal);
    const standing = refusal ?? standingOf(cells);
    if (standing instanceof Refusal || standing === "noSide") return standing;
    const owed = standing.listed ?? standing.opening;
    totals.add(cells, owed ? Math.sign(owed.get + owed.due) : 0);

    const namesake = roster.find(mention);
    if (namesake && !owed) return "repeated";
    if (
      namesake &&
      owed &&
      guesses.settle({
        topic: "repeats",
        about: mention.name,
        options: stock("apart", "together"),
        sure: true,
      }) === "together"
    ) {
      namesake.listed = addOwed(owed, namesake.listed ?? namesake.opening ?? { get: 0, due: 0 });
      return undefined;
    }
    const limit = figureOf(fields.cell(cells, "limit"));
    Object.assign(roster.add(mention, { sheet: part.sheet, row: row.number }), standing, {
      // Other programs write 0 for no limit.
      creditLimit: isFigure(limit) && limit.amount >= (own ? 0 : 1) ? limit.amount : undefined,
      since: instantIn(cells, "since"),
      archivedAt: instantIn(cells, "archived"),
    });
    return undefined;
  }

  for (const row of part.above) reading.leave(layout, row, "heading");
  await eachRowOf(part, pace, (row) => {
    const why = take(row);
    if (why) reading.leave(layout, row, why);
  });
}
