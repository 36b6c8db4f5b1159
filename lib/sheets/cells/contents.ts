import { toAsciiDigits } from "@/lib/ledger/digits";
import { countOf, distinct } from "../collections";
import type { Cell } from "../files/table";
import { isDate, readTime } from "./dates";
import { isFigure, readFigureCell } from "./figures";
import { wayOfCell } from "./sides";
import { looseWordingOf, modeIn, partyTypeIn } from "./words";

/** What a column's cells look like, whatever its heading says. */
export type Content =
  "empty" | "date" | "time" | "phone" | "serial" | "number" | "type" | "side" | "mode" | "text";

/** A column of one-word answers has no more different ones than this. */
const FEW_WORDS = 12;

/** Longer than any amount, or with a zero or a plus before it. */
export function isPhone(cell: Cell): boolean {
  const first = toAsciiDigits(String(cell)).split(/[,/;]/)[0] ?? "";
  return /^(\+?\d{10,}|0\d{7,})$/.test(first.replace(/[ ()'-]/g, "")) && !isDate(cell);
}

const isTime = (cell: Cell): boolean =>
  /:|m\.?$/i.test(String(cell)) && String(cell).length < 18 && readTime(cell) !== undefined;

function countsUp(cells: Cell[]): boolean {
  const numbers = cells.map((cell) => Number(toAsciiDigits(String(cell))));
  const [first = NaN] = numbers;
  return (
    numbers.length >= (first === 1 ? 2 : 3) && numbers.every((number, place) => number === first + place)
  );
}

function wordsIn(cells: Cell[]): Content {
  const words = distinct(cells.map((cell) => String(cell).toLowerCase()));
  if (words.length > FEW_WORDS) return "text";
  const known = words.filter((word) => word.length === 1 || looseWordingOf(word).whole);
  const types = countOf(known, (word) => partyTypeIn(looseWordingOf(word)));
  const sides = countOf(known, wayOfCell);
  const modes = countOf(known, (word) => modeIn(looseWordingOf(word)));
  if (Math.max(types, sides, modes) * 2 <= words.length) return "text";
  return types >= Math.max(sides, modes) ? "type" : sides >= modes ? "side" : "mode";
}

/** `cells` are a column's filled ones. A few that are amiss do not change what it is. */
export function contentOf(cells: Cell[], currencySymbol: string): Content {
  if (cells.includes("+")) return wordsIn(cells);
  const readings = cells.map((cell) => readFigureCell(cell, currencySymbol));
  const said = cells.filter((_, place) => readings[place] !== undefined);
  if (said.length === 0) return "empty";
  const most = (test: (cell: Cell) => boolean): boolean => countOf(said, test) * 2 > said.length;
  if (most(isDate)) return "date";
  if (most(isTime)) return "time";
  if (most(isPhone)) return "phone";
  if (countOf(readings, isFigure) * 2 >= said.length) return countsUp(said) ? "serial" : "number";
  return wordsIn(said);
}
