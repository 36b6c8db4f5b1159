import { contentOf, type Content } from "../cells/contents";
import { labelOf } from "../cells/labels";
import { wayIn, type Way } from "../cells/sides";
import { looseWordingOf, wordingOf, type Wording } from "../cells/words";
import { bestOf, countOf } from "../collections";
import { columnLetters, isFilled, type Cell, type Row } from "../files/table";
import { isOfMoney, isValue } from "./header";
import { headingOf, type Heading } from "./headings";
import type { Part } from "./parts";
import type { Role } from "./roles";

export interface Column {
  key: string;
  index: number;
  title: string;
  /** Its title, or else its letter. */
  label: string;
  wording: Wording;
  heading: Heading | undefined;
  /** The side that its title names. */
  way: Way | undefined;
  content: Content;
  /** Its first filled cells. */
  cells: Cell[];
  role: Role;
}

const ROWS_JUDGED = 200;

export const withRole = (columns: Column[], ...roles: Role[]): Column[] =>
  columns.filter(({ role }) => roles.includes(role));
export const hasRole = (columns: Column[], ...roles: Role[]): boolean =>
  withRole(columns, ...roles).length > 0;

export const isWords = ({ content }: Column): boolean => ["text", "type", "side", "mode"].includes(content);

function namesAFigure(cell: Cell): boolean {
  const { whole, cues } = wordingOf(cell);
  return labelOf(cell) !== undefined || (whole && (cues.has("receivable") || cues.has("payable")));
}

/** The first rows that are no heading and no total. */
export function plainRows({ sample }: Part): Row[] {
  const first = sample.slice(0, ROWS_JUDGED);
  const plain = first.filter(
    ({ cells }) =>
      countOf(cells, isFilled) > 1 &&
      cells.some(isValue) &&
      !namesAFigure(cells.find(isFilled) ?? "") &&
      !cells.some((cell) => labelOf(cell)?.sure),
  );
  return plain.length > 0 ? plain : first;
}

/** A part's columns, with no roles yet. */
export function columnsOf(part: Part, rows: Row[], currencySymbol: string): Column[] {
  const { titles, table } = part;
  let width = Math.max(titles.length, ...rows.map(({ cells }) => cells.length));
  // Past the last title of a comma-parted file, a cell is the mark of a stray comma.
  if (table.byCommas && titles.length > 0) width = titles.length;
  return Array.from({ length: width }, (_, index) => {
    const title = titles[index] ?? "";
    const cells = rows.map((row) => row.cells[index]).filter(isFilled);
    const [wording, heading] = [looseWordingOf(title), headingOf(title)];
    return {
      key: `role:${part.key}.${index}`,
      index,
      title,
      label: title || columnLetters(part.columns[0] + index),
      wording,
      heading,
      way: heading === "bothWays" ? undefined : wayIn(wording),
      content: contentOf(cells, currencySymbol),
      cells,
      role: "ignore",
    };
  });
}

/** Accountants write To or By, or else Dr or Cr, before each entry's other account. */
export function isToBy({ cells, heading }: Column): boolean {
  const word = heading === "particulars" ? /^(to|by|dr|cr)$/i : /^(to|by)$/i;
  return cells.length > 0 && cells.every((cell) => word.test(String(cell)));
}

/** The column that says whether a row is a sale, a purchase, a receipt or a payment. */
export const voucherColumn = (columns: Column[]): Column | undefined =>
  columns.find(({ heading, wording }) => heading === "kind" && wording.cues.has("voucher"));

function roleOfWords(column: Column): Role {
  const { heading, content } = column;
  const isAnswer = content === "type" || content === "side" || content === "mode";
  if (isToBy(column)) return "ignore";
  switch (heading) {
    case "since":
    case "archived":
    case "limit":
    case "mode":
    case "reference":
      return heading;
    case "time":
      return content === "date" ? "ignore" : "time";
    case "phone":
      return isWords(column) && !column.cells.some((cell) => /[\d০-৯०-९]/.test(String(cell)))
        ? "ignore"
        : "phone";
    case "code":
      return content === "phone" ? "phone" : "code";
    case "note":
    case "category":
    case "particulars":
      return content === "type" && heading === "category" ? "type" : "note";
    case "name":
    case "ledger":
      return content === "type" && column.cells.every((cell) => !/\d/.test(String(cell))) ? "type" : "ignore";
    case "other":
      return content === "phone" &&
        column.wording.cues.size === 1 &&
        column.wording.cues.has("number") &&
        column.wording.whole
        ? "phone"
        : "ignore";
    case undefined:
      return isAnswer || content === "time" || content === "phone" ? content : "ignore";
    default:
      return isAnswer ? content : "ignore";
  }
}

function markDate(columns: Column[]): void {
  const fitOf = ({ heading, content, role }: Column): number => {
    if (role !== "ignore" || content === "empty") return 0;
    if (heading === "date") return content === "date" ? 5 : 3;
    if (content === "date") return heading === "otherDate" ? 2 : 2.5;
    return 0;
  };
  const best = bestOf(columns, fitOf);
  // Under a month's heading, "Day" may be all that a row has.
  const date =
    best && fitOf(best) > 0
      ? best
      : columns.find((column) => /^(day|দিন|दिन)$/i.test(column.title) && !isWords(column));
  if (date) date.role = "date";
}

function markName(columns: Column[]): void {
  const free = columns.filter(({ role, content }) => role === "ignore" && content !== "date");
  const headed = (heading: Heading): Column[] => free.filter((column) => column.heading === heading);
  // "Party name" is a better title than "Shop name", and either is better than "Bank name".
  const fitOf = (column: Column): number =>
    4 * Number(isWords(column)) + 2 * Number(column.content !== "empty") + Number(column.wording.whole);
  const named = bestOf(
    headed("name").filter(({ wording }) => !wording.cues.has("online")),
    fitOf,
  );
  const parts = headed("namePart");
  const found = [
    parts.length > 1 ? parts : [...(named ? [named] : []), ...parts],
    headed("ledger").filter(({ content }) => content === "text"),
    headed("phone").filter(({ content }) => content === "text"),
  ].find(({ length }) => length > 0);
  for (const column of found ?? []) column.role = "name";
}

/** Gives a role to each column that holds no money. */
export function markWordColumns(columns: Column[]): void {
  for (const column of columns) {
    const before = columns[column.index - 1];
    column.role = before && isToBy(before) && column.title === "" ? "note" : roleOfWords(column);
  }
  markDate(columns);
  markName(columns);
  const unclaimed = columns.filter(
    ({ role, heading, content }) =>
      role === "ignore" && content === "text" && (!heading || isOfMoney(heading)),
  );
  if (!hasRole(columns, "name", "code", "date")) {
    const name =
      unclaimed.shift() ??
      columns.find((column) => column.heading === "particulars" && column.role === "note");
    if (name) name.role = "name";
  }
  // Beside a column of notes, words under a title that we do not know are left alone.
  const hasNotes = hasRole(columns, "note") && hasRole(columns, "name", "code");
  for (const column of unclaimed) {
    if (column.heading === "bill") column.role = "reference";
    else if (!hasNotes || column.title === "") column.role = "note";
  }
}
