import { parse, type ParseResult } from "papaparse";
import { Refusal } from "@/lib/ledger/refusal";
import { bestOf, grouped } from "../collections";
import { headerScore } from "../layout/header";
import type { Pace } from "../pace";
import { jottedCells } from "./jotted";
import { TableBuilder, type Table } from "./table";

/** Of two that fit equally, the earlier is meant: amounts and notes hold commas far more often than tabs. */
const DELIMITERS = ["\t", ";", "|", ","];
/** On Hermes, the parser's time grows with the square of what it is given at once. */
const PIECE = 8192;
const LONGEST_ROW = 32 * PIECE;
const LINES_TRIED = 60;

const trimmed = (cells: string[]): string[] => cells.map((cell) => cell.trim());

function parsePiece(piece: string, delimiter: string): ParseResult<string[]> {
  // To the parser, a quote after a space opens nothing.
  const tight = piece.includes(`${delimiter} `)
    ? piece.replace(new RegExp(`(^|[${delimiter}]) *("[^"]*(?:""[^"]*)*"?)`, "gm"), "$1$2")
    : piece;
  return parse<string[]>(tight, { delimiter, newline: "\n" });
}

/** The parser's own guess is misled by title rows, and by the commas of 1,23,456. A ledger's headings are surer. */
function fitOf(start: string, delimiter: string): number {
  const rows = parsePiece(start, delimiter).data.filter((cells) => cells.length > 1);
  const alike = [...grouped(rows, (cells) => cells.length).values()].map((group) => group.length);
  return (
    Math.max(0, ...rows.map((cells) => headerScore(trimmed(cells)))) * LINES_TRIED + Math.max(0, ...alike)
  );
}

/** Whole rows from `from` on. A quoted cell may hold line ends, so a piece grows until its last quote closes. */
function nextRows(text: string, from: number, delimiter: string, before: number): [string[][], number] {
  for (let size = PIECE; ; size *= 2) {
    const lineEnd = text.indexOf("\n", from + size);
    const to = lineEnd < 0 ? text.length : lineEnd;
    if (to - from > 2 * LONGEST_ROW) throw new Refusal("sheets.refused.notSheet");
    const { data, errors } = parsePiece(text.slice(from, to), delimiter);
    const unclosed = errors.some(({ code }) => code === "MissingQuotes");
    if (unclosed && lineEnd >= 0 && size < LONGEST_ROW) continue;
    // A stray quote swallows the rows that follow it.
    const stray = errors.find(({ row = 0 }) => unclosed || data[row]?.some((cell) => cell.includes("\n")));
    if (stray) throw new Refusal("sheets.refused.strayQuote", { row: before + (stray.row ?? 0) + 1 });
    return [data, to + 1];
  }
}

export async function readDelimited(written: string, pace: Pace): Promise<Table> {
  const lined = written.replace(/\r\n?/g, "\n");
  const [hint = "", told] = /^"?sep=(.)"?\n/i.exec(lined.slice(0, 10)) ?? [];
  const text = lined.slice(hint.length);
  const lines = text.slice(0, 2 * PIECE).split("\n", LINES_TRIED);
  const splitJotted = jottedCells(lines);
  const delimiter = splitJotted
    ? "\t"
    : (told ?? bestOf(DELIMITERS, (one) => fitOf(lines.join("\n"), one)) ?? ",");
  const table = new TableBuilder("", delimiter === ",");

  for (let from = 0, count = 0; from < text.length;) {
    await pace(from / text.length);
    const [rows, next] = nextRows(text, from, delimiter, count);
    for (const cells of rows) table.add((count += 1), splitJotted?.(cells.join(" ")) ?? trimmed(cells));
    from = next;
  }
  return table.finish();
}
