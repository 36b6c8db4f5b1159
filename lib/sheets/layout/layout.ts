import type { PartyType } from "@/lib/ledger/types";
import { SIDE_NAMES, wayOfCell, type Way } from "../cells/sides";
import { partyTypeIn } from "../cells/words";
import { distinct } from "../collections";
import type { SheetSource } from "../files/open";
import { textOf, type Row } from "../files/table";
import { stock, type Guesses, type Option } from "../guesses";
import {
  columnsOf,
  hasRole,
  isToBy,
  markWordColumns,
  plainRows,
  voucherColumn,
  withRole,
  type Column,
} from "./columns";
import { markMoneyColumns, namesRepeat, trendOf } from "./money-columns";
import { ownRoles } from "./own";
import type { Part } from "./parts";
import { NAMED, ROLES } from "./roles";
import { asName, namedIn, typeNamedIn } from "./titles";

/** How a part is to be read. */
export interface Layout {
  part: Part;
  kind: "parties" | "entries" | "unknown";
  columns: Column[];
  /** This app wrote it, so a party called "Total" is a party. */
  own: boolean;
  /** The party whose ledger it is, where no column names one. */
  owner?: string;
  type?: PartyType;
  /** A bank's statement, in which no entry is cash. */
  bank?: boolean;
}

export interface Setting {
  source: SheetSource;
  guesses: Guesses;
  currencySymbol: string;
}

const MOST_NAMES_OFFERED = 4;
const OF_CASH: (Way | undefined)[] = ["cashIn", "cashOut"];
const OF_PARTY: (Way | undefined)[] = ["gave", "loan", "due", "bill"];

function waysOf(columns: Column[]): (Way | undefined)[] {
  const words = withRole(columns, "side").flatMap(({ cells }) => distinct(cells).map(wayOfCell));
  return [
    ...withRole(columns, ...SIDE_NAMES).map(({ way }) => way),
    ...(hasRole(columns, "amount") ? words : []),
  ];
}

const hasVouchers = (columns: Column[]): boolean => voucherColumn(columns) !== undefined;

/** In a bank's statement a debit is money out. In an accountant's cash book it is money in. */
function turnCashDebits(rows: Row[], columns: Column[], isCashBook: boolean): void {
  const [debit, credit] = ["debit", "credit"].map((way) =>
    withRole(columns, "out", "in").find((column) => column.way === way),
  );
  const [balance] = withRole(columns, "balance");
  if (!debit || !credit) return;
  const trend = balance ? trendOf(rows, debit, balance) - trendOf(rows, credit, balance) : 0;
  if (trend > 0 || (trend === 0 && isCashBook && hasVouchers(columns)))
    [debit.role, credit.role] = ["in", "out"];
}

/** For entries with no column of names: they are one party's, or the Cash Book's, or a column of words is the names. */
function settleOwner(layout: Layout, rows: Row[], { source, guesses }: Setting): void {
  const { part, columns } = layout;
  const heading = [...part.above.map(({ cells }) => textOf(cells)), part.table.name].join("\n");
  const ways = waysOf(columns);
  const ofParty = ways.some((way) => OF_PARTY.includes(way)) || hasRole(columns, "charge");
  const isCashBook = /cash ?book|^(ledger: ?)?cash$|ক্যাশ ?বুক|নগদান|कैश ?बुक|रोकड/im.test(heading);
  const isBank =
    !ofParty &&
    !hasVouchers(columns) &&
    !/party|ledger/i.test(heading) &&
    (/\bbank\b|ifsc|(a\/c|account) (no|number)|ব্যাংক|बैंक/i.test(heading) ||
      /withdraw|ch(e)?q|value d/i.test(part.titles.join()));
  const named = namedIn(part.above);
  const sheetName = asName(part.table.name);
  const titled = named.sure ?? named.likely.find((name) => name === sheetName);
  const isCash = isBank || (!titled && !ofParty && (isCashBook || ways.some((way) => OF_CASH.includes(way))));

  const words = withRole(columns, "note").find(
    ({ content, heading: said }) => content === "text" && said !== "category",
  );
  const isLedger =
    columns.some(isToBy) ||
    (named.likely.length > 0 && /ledger|statement|khata|খাতা|হিসাব|खाता|हिसाब/i.test(heading)) ||
    words?.cells.every((cell) => /^(to|by) /i.test(String(cell)));
  const isDayBook =
    words?.heading === "particulars" &&
    !titled &&
    !isLedger &&
    (hasVouchers(columns) || /day ?book/i.test(heading));
  const bySheet = !titled && sheetName !== undefined && source.tables.length > 1;
  const fileName = asName(source.name.replace(/( ?\(\d+\))?\.\w+$/, "").replace(/[_-]+/g, " "));
  const names = distinct([titled, ...named.likely, sheetName, fileName].flatMap((name) => name ?? []));

  const byName: Option[] = bySheet
    ? stock("bySheet")
    : names.slice(0, MOST_NAMES_OFFERED).map((text) => ({ value: NAMED + text, text }));
  const byColumn: Option[] = words ? [{ value: "column", column: words.label }] : [];
  const nobody = stock("none");
  let likeliest = nobody;
  const mayBeNames = words && (!words.heading || (ofParty && words.heading === "particulars"));
  if (!isCash && (isDayBook || (mayBeNames && !titled && !isLedger))) likeliest = byColumn;
  else if (!isCash && (titled || bySheet || ofParty || isLedger)) likeliest = byName;
  const chosen = guesses.settle({
    topic: "owner",
    of: titled || (named.likely.length > 0 && !bySheet) ? part.key : part.titles.join(),
    options: distinct([...likeliest, ...nobody, ...byName, ...byColumn]),
    sure: isCash || isDayBook || titled !== undefined,
  });

  if (chosen === "column" && words) words.role = "name";
  else if (chosen === "bySheet") layout.owner = sheetName;
  else if (chosen.startsWith(NAMED)) layout.owner = chosen.slice(NAMED.length);
  else if (isBank) layout.bank = true;
  else turnCashDebits(rows, columns, isCashBook);
}

function kindOf(rows: Row[], columns: Column[]): Layout["kind"] {
  const isNamed = hasRole(columns, "name", "code");
  if (!hasRole(columns, "amount", ...SIDE_NAMES)) return isNamed ? "parties" : "unknown";
  if (!isNamed || hasRole(columns, "date")) return "entries";
  const moves = waysOf(columns).some((way) => way && !["receivable", "payable", "advance"].includes(way));
  return moves && !hasRole(columns, "opening") && namesRepeat(rows, columns) ? "entries" : "parties";
}

function typeOf({ above, table }: Part, columns: Column[]): PartyType | undefined {
  const titles = withRole(columns, "name", "code", ...SIDE_NAMES).flatMap(({ wording }) => [...wording.cues]);
  return (
    partyTypeIn({ cues: new Set(titles), whole: true }) ??
    typeNamedIn(above) ??
    typeNamedIn([{ number: 0, cells: [table.name] }])
  );
}

/** A lone "Payable" in a list of customers is what they are to pay, and a supplier's পাওনা is what they will get. */
function readFromTheirSide(columns: Column[]): void {
  const [only, ...others] = withRole(columns, "receivable", "payable", "balance");
  if (only && others.length === 0 && only.way === only.role)
    Object.assign(only, { role: "balance", way: "due" });
}

export function layoutOf(part: Part, setting: Setting): Layout {
  const { guesses, currencySymbol } = setting;
  const rows = plainRows(part);
  const columns = columnsOf(part, rows, currencySymbol);
  const toldRole = ({ key }: Column): Column["role"] | undefined =>
    ROLES.find((role) => role === guesses.choices[key]);
  const obey = (): void => columns.forEach((column) => (column.role = toldRole(column) ?? column.role));

  const own = ownRoles(part.titles);
  if (own) {
    for (const column of columns) column.role = own[column.index] ?? "ignore";
  } else {
    markWordColumns(columns);
    markMoneyColumns(rows, columns, guesses);
    if (typeOf(part, columns)) readFromTheirSide(columns);
    // A due date or a last visit does not make a list of parties into entries.
    const [date] = withRole(columns, "date");
    const isAside = date?.heading === "otherDate" && /due|last|latest|updated/i.test(date.title);
    if (isAside && hasRole(columns, "name") && !namesRepeat(rows, columns)) date.role = "ignore";
  }
  obey();
  const layout: Layout = {
    part,
    columns,
    own: own !== undefined,
    kind: kindOf(rows, columns),
    type: typeOf(part, columns),
  };
  if (layout.kind === "entries" && !hasRole(columns, "name", "code")) settleOwner(layout, rows, setting);
  obey();
  return layout;
}
