import { isFigure, readFigureCell } from "../cells/figures";
import { directionOf, isSide, sideOf, wayOfCell, type Way } from "../cells/sides";
import { bestOf, countOf, distinct } from "../collections";
import type { Row } from "../files/table";
import { stock, type Guesses } from "../guesses";
import { hasRole, isToBy, isWords, withRole, type Column } from "./columns";
import { isOfMoney, isWay } from "./header";
import type { Heading } from "./headings";
import type { Role } from "./roles";

const STANDINGS: (Heading | undefined)[] = ["opening", "balance", "due", "advance", "receivable", "payable"];
const PAYMENTS: (Way | undefined)[] = ["paid", "got", "deposit", "advance", "cashIn"];

function amountsOf(rows: Row[], { index }: Column): number[] {
  return rows.map(({ cells }) => {
    const figure = readFigureCell(cells[index]);
    return isFigure(figure) ? figure.amount : 0;
  });
}

/** Above zero if `balance` mostly rises by the column's amounts, and below if it mostly falls, in either order of rows. */
export function trendOf(rows: Row[], column: Column, balance: Column): number {
  const [amounts, balances] = [amountsOf(rows, column), amountsOf(rows, balance)];
  const steps = (sign: number): number =>
    Math.max(
      ...[-1, 1].map((earlier) =>
        countOf(
          amounts,
          (amount, at) => amount && (balances[at] ?? 0) - (balances[at + earlier] ?? 0) === sign * amount,
        ),
      ),
    );
  return (steps(1) - steps(-1)) / Math.max(1, countOf(amounts, Boolean));
}

/** Whether each of `total` is mostly the one above it, with that row's amount added or taken off. */
function runsOn(rows: Row[], column: Column, total: Column): boolean {
  const [amounts, totals] = [amountsOf(rows, column), amountsOf(rows, total)];
  const steps = countOf(totals.slice(1), (sum, above) =>
    amounts
      .slice(above, above + 2)
      .some((amount) => amount && Math.abs(sum - (totals[above] ?? 0)) === Math.abs(amount)),
  );
  return steps * 2 > rows.length - 1;
}

export function namesRepeat(rows: Row[], columns: Column[]): boolean {
  const telling = withRole(columns, "name", "code", "phone", "type");
  const names = rows
    .map(({ cells }) =>
      telling
        .map(({ index }) => cells[index])
        .join("")
        .toLowerCase(),
    )
    .filter(Boolean);
  return distinct(names).length < names.length;
}

function askSide(guesses: Guesses, { key, label }: Column): "out" | "in" {
  const chosen =
    guesses.choices[key] ??
    guesses.settle({ topic: "word", of: label, about: label, options: stock("out", "in") });
  return chosen === "in" ? "in" : "out";
}

/** Figures under no title, or under one that means nothing to us. */
function markUntitled(rows: Row[], figures: Column[], guesses: Guesses): void {
  const [first, second, third] = figures;
  if (!first) return;
  const others = second ? amountsOf(rows, second) : [];
  if (second && amountsOf(rows, first).every((amount, at) => !amount || !others[at])) {
    first.role = askSide(guesses, first);
    second.role = first.role === "out" ? "in" : "out";
    if (third) third.role = "balance";
    return;
  }
  const hasBalance = second && !third && runsOn(rows, first, second);
  if (hasBalance) second.role = "balance";
  const options = figures
    .map(({ key, label, cells }) => ({ value: key, text: `${label}: ${cells[0]}` }))
    .reverse();
  // Once the owner gives these columns their roles, there is nothing to ask.
  if (figures.some(({ key }) => guesses.choices[key])) return;
  const chosen =
    second && !hasBalance ? guesses.settle({ topic: "amount", of: first.key, options }) : first.key;
  for (const column of figures) if (column.key === chosen) column.role = "amount";
}

/** Of "Price", "Amount" and "Total", the last word is the bill, unless it only adds up the rows so far. */
function mainAmount(rows: Row[], figures: Column[]): Column | undefined {
  const plain = figures.filter(
    ({ heading, content }) =>
      content !== "empty" && ["amount", "total", "price", "bothWays"].includes(heading ?? ""),
  );
  const [before, last] = plain.slice(-2);
  if (before?.heading === "amount" && last?.heading === "total" && runsOn(rows, before, last)) {
    last.role = "balance";
    plain.pop();
  }
  const rankOf = ({ heading, title, wording }: Column): number => {
    if (heading === "price" || heading === "bothWays") return 0;
    return /\b(net|grand)\b/i.test(title) ? 3 : wording.cues.has("total") ? 2 : 1;
  };
  return bestOf(plain.reverse(), rankOf);
}

/** "Invoice" and "Receipt" head numbers as often as amounts. */
function isNumbering({ title, content, cells }: Column, figures: Column[]): boolean {
  if (!/^(inv(oice)?|bill|receipt|বিল|बिल)$/i.test(title)) return false;
  if (!cells.every((cell) => /^[^.,]+$/.test(String(cell)))) return false;
  return (
    content === "serial" ||
    figures.some(({ heading }) => ["amount", "total", "debit", "gave"].includes(heading ?? ""))
  );
}

/** Looks further for the column that says each amount's side. */
function findSideColumn(columns: Column[]): void {
  if (hasRole(columns, "side")) return;
  const fewWords = (column: Column): boolean => isWords(column) && distinct(column.cells).length <= 8;
  const found =
    columns.find(
      (column) =>
        column.content === "side" &&
        (["mode", "category"].includes(column.heading ?? "") || isToBy(column)) &&
        distinct(column.cells).length > 1,
    ) ??
    columns.find(
      (column) =>
        (column.role === "ignore" || (column.role === "mode" && column.cells.some(wayOfCell))) &&
        ["kind", "bothWays"].includes(column.heading ?? "") &&
        fewWords(column),
    );
  if (found) found.role = "side";
}

function markSides(sided: Column[], guesses: Guesses): void {
  const ways = new Set(sided.map(({ way }) => way));
  for (const column of sided)
    column.role = (column.way && sideOf(column.way, ways, true)) ?? askSide(guesses, column);
}

function goBothWays(sided: Column[]): boolean {
  const ways = new Set(sided.map(({ way }) => way));
  const sides = sided.flatMap(({ way }) =>
    way && way !== "discount" ? (sideOf(way, ways, true) ?? []) : [],
  );
  return distinct(sides.map((side) => directionOf(side, "customer"))).length > 1;
}

export function markMoneyColumns(rows: Row[], columns: Column[], guesses: Guesses): void {
  const numeric = columns.filter(
    (column) => column.role === "ignore" && !isWords(column) && column.content !== "date",
  );
  for (const column of numeric) if (isNumbering(column, numeric)) column.role = "reference";
  const figures = numeric.filter(({ heading, role }) => role === "ignore" && isOfMoney(heading));
  const untitled = numeric.filter(({ heading, content }) => !heading && content === "number");
  const standings = figures.filter(({ heading }) => STANDINGS.includes(heading));
  for (const column of standings)
    column.role = column.heading === "due" ? "balance" : (column.heading as Role);

  const amount = mainAmount(rows, figures);
  let sided = figures.filter((column) => isWay(column.heading) && !standings.includes(column));
  sided = sided.filter(({ way, wording, index }) => {
    // A total beside its parts, and a discount before the sum that allows for it, would count twice.
    if (way === "discount") return !amount || index > amount.index;
    return !wording.cues.has("total") || countOf(sided, (other) => other.way === way) === 1;
  });

  if (goBothWays(sided)) return markSides(sided, guesses);
  if (amount) {
    findSideColumn(columns);
    const payments = figures.filter(
      (column) => column !== amount && (PAYMENTS.includes(column.way) || column.heading === "bothWays"),
    );
    const saysSide = withRole(columns, "side").some(({ heading }) => heading !== "status");
    if (saysSide || payments.length === 0) {
      amount.role = "amount";
      for (const column of payments) column.role = "paidNow";
      // Beside a part paid, a balance is what is left of that one bill today.
      if (payments.length > 0 && hasRole(columns, "date"))
        for (const column of withRole(columns, "balance")) column.role = "ignore";
      return;
    }
    amount.way = "bill";
    for (const column of payments) column.way ??= "paid";
    return markSides(
      distinct([
        amount,
        ...sided,
        ...payments.filter(({ heading }) => !isWay(heading) || heading === "advance"),
      ]),
      guesses,
    );
  }
  if (sided.length === 0 && (standings.length === 0 || (hasRole(columns, "date") && untitled.length > 0))) {
    markUntitled(rows, untitled, guesses);
    if (hasRole(columns, "amount")) findSideColumn(columns);
    return;
  }

  const isDated = hasRole(columns, "date");
  const isList = hasRole(columns, "name", "code") && !namesRepeat(rows, columns);
  if (sided.length === 0 && (isList || !isDated)) {
    for (const date of withRole(columns, "date"))
      date.role = date.heading === "otherDate" ? "ignore" : "since";
    return;
  }
  // Beside payments alone, figures under a word that we do not know are likely what was paid for.
  const unknown = [
    ...untitled,
    ...withRole(columns, "note").filter(({ content }) => content === "number"),
  ].at(-1);
  if (unknown && sided.length > 0) {
    markSides(sided, guesses);
    const isOut = withRole(sided, "out", "charge", "sale").length === 0;
    const options = isOut ? stock("charge", "in", "skip") : stock("in", "out", "skip");
    const chosen =
      guesses.choices[unknown.key] ??
      guesses.settle({ topic: "word", of: unknown.key, about: unknown.label, options });
    if (isSide(chosen)) return void (unknown.role = chosen);
  }
  // In a dated book with no other column for credit, the first "Due" is the credit of that row.
  const credits = standings.filter(
    ({ heading }, place) =>
      isWay(heading) &&
      (isDated || !isList) &&
      standings.findIndex((other) => other.heading === heading) === place,
  );
  markSides([...sided, ...credits], guesses);
  const [balance] = withRole(columns, "balance");
  if (balance && sided.length + credits.length === 0) balance.role = "amount";
}
