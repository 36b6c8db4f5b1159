import type { Mode } from "@/lib/ledger/modes";
import { Refusal } from "@/lib/ledger/refusal";
import type { Direction, Minor } from "@/lib/ledger/types";
import { isFigure, type SheetFigure } from "../cells/figures";
import { directionOf, isSide, SIDE_NAMES, sideOf, wayOfCell, type Side, type Way } from "../cells/sides";
import { looseWordingOf, modeBeside } from "../cells/words";
import { countOf, distinct, remembered, sumOf } from "../collections";
import { isFilled, type Cell, type Row } from "../files/table";
import { stock, type StockAnswer } from "../guesses";
import { hasRole, plainRows, withRole, type Column } from "../layout/columns";
import type { Layout } from "../layout/layout";
import type { Reading } from "./reading";

/** One amount of a row. */
export interface Movement {
  side: Side;
  /** Below zero, it goes the other way. */
  amount: Minor;
  way: Way | undefined;
  mode: Mode | undefined;
}

export type MovementReader = (cells: Cell[], hasParty: boolean) => Movement[] | Refusal | "noSide";

const MOST_WORDS_ASKED = 12;
const BILLS: (Way | undefined)[] = ["sale", "purchase", "bill", "loan", "due", "returned"];

/** The column that says a figure's side: the one straight after it, or else the one with the plainest words. */
export function sideColumnOf(columns: Column[], { index }: Column): Column | undefined {
  const sides = withRole(columns, "side");
  const plain = sides.filter(({ heading }) => heading !== "status");
  return (
    plain.find((side) => side.index === index + 1) ??
    plain.find(({ heading }) => heading === "bothWays") ??
    plain[0] ??
    sides[0]
  );
}

/** Some books put a minus before all that goes out. Only a minus that is the exception turns an amount round. */
function usualSign(rows: Row[], { index }: Column, { figureOf }: Reading): number {
  const figures = rows.map(({ cells }) => figureOf(cells[index])).filter(isFigure);
  return sumOf(figures, ({ amount }) => Math.sign(amount)) < 0 ? -1 : 1;
}

type ColumnReader = (figure: SheetFigure, cells: Cell[], hasParty: boolean) => Movement[] | undefined;

/** For a column whose amounts go either way, by a word beside them, a mark on them or their sign. */
function eitherWay(column: Column, layout: Layout, rows: Row[], reading: Reading): ColumnReader {
  const { guesses } = reading.setting;
  const sideColumn = sideColumnOf(layout.columns, column);
  const wordOf = (cells: Cell[]): string => String(cells[sideColumn?.index ?? -1] ?? "").toLowerCase();
  const words = layout.part.sample.map(({ cells }) => wordOf(cells)).filter(isFilled);
  const figures = column.cells.map(reading.figureOf).filter(isFigure);
  const marks = figures.flatMap(({ mark }) => mark ?? []);
  const ways = new Set([...distinct(words).map(wayOfCell), ...marks]);
  // "Cr" is the accountant's word, whose partner is Dr.
  if (marks.includes("credit") || words.some((word) => /^(cr?\.?|\+|by)$/.test(word))) ways.add("debit");
  const type = layout.type ?? reading.likelyType;
  const known = [...ways]
    .flatMap((way) => (way && sideOf(way, ways, false)) ?? [])
    .map((side) => directionOf(side, type));
  const hasParties = layout.owner !== undefined || hasRole(layout.columns, "name", "code");
  const isInLikelier = known.length > 0 ? !known.includes("in") : !hasParties || type === "supplier";
  const directions: StockAnswer[] = isInLikelier ? ["in", "out"] : ["out", "in"];
  const isStatus = sideColumn?.heading === "status" || words.some((word) => /unpaid|pending/.test(word));
  let asked = 0;

  function answerFor(word: string, way: Way | undefined, direction: Direction | undefined): string {
    if (!direction && (asked += 1) > MOST_WORDS_ASKED) return "skip";
    // "Paid" as a bill's status, like "Cash sale", is a sale and its payment.
    const isSettled = isStatus
      ? way === "paid" && !ways.has("got")
      : (way === "sale" || way === "purchase") && modeBeside(looseWordingOf(word));
    const isStray =
      known.length > 0 &&
      countOf(words, (other) => other === word) < Math.max(2, words.length / 10) &&
      words.length > 2;
    const likeliest: StockAnswer | undefined =
      isSettled && hasParties ? "settled" : (direction ?? (isStray ? "skip" : undefined));
    // Of two words that we do not know, the second is likely the first one's opposite.
    const sides = known.length === 0 && asked % 2 === 0 ? [...directions].reverse() : directions;
    const answers = distinct(
      [likeliest ?? [], sides, hasParties ? ("settled" as const) : [], "skip" as const].flat(),
    );
    const sure = likeliest !== undefined && likeliest !== "settled";
    return guesses.settle({
      topic: "word",
      of: `${word}:${direction}`,
      about: word,
      options: stock(...answers),
      sure,
    });
  }

  const meaningOf = remembered((word: string) => {
    const way = wayOfCell(word);
    const side = way && sideOf(way, ways, false);
    const direction = side && (directionOf(side, hasParties ? type : undefined) ?? "out");
    const chosen = answerFor(word, way, direction);
    const billed = way === "purchase" || (way !== "sale" && type === "supplier") ? "purchase" : "sale";
    return {
      way,
      side: chosen === "settled" ? billed : chosen === direction ? side : isSide(chosen) ? chosen : undefined,
      settled: chosen === "settled",
      mode: modeBeside(looseWordingOf(word)),
      sign: usualSign(
        rows.filter(({ cells }) => wordOf(cells) === word),
        column,
        reading,
      ),
    } as const;
  });

  const unmarkedSide = remembered((): Side => {
    // Money that has no party and comes with both signs can be read only one way.
    const sure = marks.length === 0 && !hasParties && figures.some(({ amount }) => amount < 0);
    const options = stock(
      ...(marks.length === 0 && hasRole(layout.columns, "type") ? (["charge"] as const) : []),
      ...directions,
    );
    return guesses.settle({
      topic: "side",
      of: `${column.label}:${layout.type}`,
      about: column.label,
      options,
      sure,
    }) as Side;
  });

  return ({ amount, mark }, cells, hasParty) => {
    const word = wordOf(cells);
    const marked = mark && sideOf(mark, ways, false);
    if (marked) return [{ side: marked, amount: Math.abs(amount), way: mark, mode: undefined }];
    if (!sideColumn) return [{ side: unmarkedSide(undefined), amount, way: undefined, mode: undefined }];
    if (word === "") return undefined;
    const { side, way, mode, sign, settled } = meaningOf(word);
    if (!side) return undefined;
    const movement = { side, amount: amount * sign, way, mode };
    return settled && hasParty
      ? [
          { ...movement, mode: undefined },
          { ...movement, amount: -movement.amount },
        ]
      : [movement];
  };
}

export function movementReader(layout: Layout, reading: Reading): MovementReader {
  const rows = plainRows(layout.part);
  const [paidNow] = withRole(layout.columns, "paidNow");
  const readers = withRole(layout.columns, "amount", ...SIDE_NAMES).map((column) => {
    const { role: side, way, wording, index } = column;
    if (!isSide(side))
      return { index, paidAt: paidNow?.index, read: eitherWay(column, layout, rows, reading) };
    const [sign, mode] = [usualSign(rows, column, reading), modeBeside(wording)];
    const read: ColumnReader = ({ amount }) => [{ side, amount: amount * sign, way, mode }];
    return { index, paidAt: undefined, read };
  });

  return (cells, hasParty) => {
    const movements: Movement[] = [];
    for (const { index, paidAt, read } of readers) {
      const billed = reading.figureOf(cells[index]);
      const paid = paidAt === undefined ? undefined : reading.figureOf(cells[paidAt]);
      if (billed instanceof Refusal) return billed;
      if (paid instanceof Refusal) return paid;
      const figure = billed?.amount ? billed : paid;
      if (!figure?.amount) continue;
      const found = read(figure, cells, hasParty);
      const first = found?.[0];
      if (!first) return "noSide";
      if (figure.rounded) reading.rounded += 1;
      movements.push(...found);
      // A sale with no party is already the money that came in.
      if (paid?.amount && figure === billed && hasParty && found.length === 1 && BILLS.includes(first.way))
        movements.push({ side: first.side, amount: -Math.abs(paid.amount), way: "paid", mode: undefined });
    }
    return movements;
  };
}
