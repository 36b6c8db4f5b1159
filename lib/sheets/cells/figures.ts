import { readAmount } from "@/lib/ledger/amount";
import { toAsciiDigits } from "@/lib/ledger/digits";
import { Refusal } from "@/lib/ledger/refusal";
import type { Minor } from "@/lib/ledger/types";
import type { Cell } from "../files/table";
import { wayIn, type Way } from "./sides";
import { wordingOf } from "./words";

export interface SheetFigure {
  /** Below zero for −500, 500− and (500). */
  amount: Minor;
  /** The word that stands with it: Dr, Cr, advance. */
  mark?: Way;
  /** A formula had left it with parts of a hundredth. */
  rounded?: boolean;
}

/** Undefined for a cell that says "nothing here". */
export type FigureReading = SheetFigure | Refusal | undefined;

const NOTHING =
  /^(?:[₹৳$£€]|rs\.?|tk\.?)?[\s\-–—−_.]*$|^(nil|null|none|n\/?a|settled|নেই|নাই|পরিশোধিত|शून्य|हिसाब बराबर)$/i;
const LEADING_WORDS = /^[\p{L}\p{M}][\p{L}\p{M}' ]*[.:]?/u;
const TRAILING_WORDS = /\(?[\p{L}\p{M}]+\.?\)?$/u;
const LONGEST_FIGURE = 100;

export const isFigure = (reading: FigureReading): reading is SheetFigure =>
  reading !== undefined && !(reading instanceof Refusal);

/** A spreadsheet's number is a float: 4057.8 may be kept as 4057.7999999999997, and a third as 33.333…. */
function readFloat(value: number): SheetFigure | Refusal {
  const digits = Math.min(Math.abs(value), 1e12)
    .toFixed(6)
    .replace(/\.?0+$/, "");
  const rounded = /\.\d{3}/.test(digits);
  // The form's reader rounds a product, where it would refuse the bare number as doubtful.
  const amount = readAmount(rounded ? `${digits}*1` : digits, { allowZero: true });
  return amount instanceof Refusal ? amount : { amount: value < 0 ? 0 - amount : amount, rounded };
}

function figureOf(text: string, currencySymbol?: string): SheetFigure | Refusal {
  const amount = readAmount(text, { currencySymbol, allowZero: true });
  return amount instanceof Refusal ? amount : { amount };
}

function readUnsigned(text: string, currencySymbol?: string): SheetFigure | Refusal {
  // Three decimals may be thousands. More, or an exponent, are a program's way of writing a float.
  if (/^(\d+\.\d{4,}|\d(\.\d+)?e[+-]\d\d)$/i.test(text)) return readFloat(Number(text));
  // In the form, 12-05 is a sum. In a sheet it is far more likely a date, or a bill's number.
  const stray = /\d\s*([-/%])\s*(?=\d)|(%)/.exec(text);
  if (stray) return new Refusal("amount.strayCharacter", { character: stray[1] ?? stray[2] ?? "" });
  if (!/\d/.test(text)) return new Refusal("sheets.why.notAmount");
  const plain = text.replace(/\d{1,3}(\.\d{3})+,\d\d?(?!\d)/, (european) => european.replaceAll(".", ""));
  return figureOf(plain, currencySymbol);
}

/** Takes off what only sheets write around an amount, its sign and its mark. The form's own reader does the rest. */
export function readFigureCell(cell: Cell | undefined, currencySymbol?: string): FigureReading {
  if (typeof cell === "number") return readFloat(cell);
  if (!cell) return undefined;
  // Most cells are a number, perhaps after a symbol.
  const bare = /^[₹৳$£€]? ?([\d,]+(?:\.\d\d?)?)$/.exec(toAsciiDigits(cell))?.[1];
  if (bare) return figureOf(bare);
  if (NOTHING.test(cell)) return undefined;
  if (cell.length > LONGEST_FIGURE) return new Refusal("sheets.why.notAmount");

  let text = toAsciiDigits(cell)
    .replace(/[０-９．，]/g, (wide) => wide.normalize("NFKC"))
    .replace(/[−–—]/g, "-")
    .replace(/^['=]|"/g, "");
  let mark: Way | undefined;
  for (const edge of [TRAILING_WORDS, LEADING_WORDS]) {
    const wording = wordingOf(edge.exec(text)?.[0] ?? "");
    if (mark || !wording.whole) continue;
    mark = wayIn(wording);
    if (mark) text = text.replace(edge, "").trim();
  }
  const unsigned = text
    .replace(/^([^\d(]*)\(([^)]*\d[^)]*)\)$/, "$1$2")
    .replace(/^([^\d(-]*)(?:\(-\)|-)/, "$1")
    .replace(/(\d) ?(?:-|\(-\))$/, "$1");
  const figure = readUnsigned(unsigned.replace(/^(\D*?)(\(\+\)|\+)/, "$1").trim(), currencySymbol);
  if (figure instanceof Refusal) return figure;
  return { ...figure, amount: unsigned === text ? figure.amount : 0 - figure.amount, mark };
}
