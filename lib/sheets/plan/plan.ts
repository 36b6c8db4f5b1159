import { MAX_LENGTH } from "@/constants/limits";
import { tallyMovements } from "@/lib/ledger/flow";
import { PARTY_TYPES, type Flow, type Minor } from "@/lib/ledger/types";
import type { Watch } from "@/lib/snapshot/format";
import { countOf, grouped, sumOf } from "../collections";
import type { SheetSource } from "../files/open";
import { firstRows, refuseTooManyRows, textOf } from "../files/table";
import { Guesses, stock, type Choices, type Guess } from "../guesses";
import type { Column } from "../layout/columns";
import { layoutOf, type Layout, type Setting } from "../layout/layout";
import { headerKey, partsOf } from "../layout/parts";
import { likelySheets, sheetKey } from "../layout/sheets";
import { paceOf, stageOf, type Pace } from "../pace";
import { settleDateOrder } from "../read/calendar";
import { readEntries } from "../read/entries";
import { readParties } from "../read/parties";
import { isHarmless, Reading, type Check, type LeftOut } from "../read/reading";
import type { Book } from "./book";
import { planEntries, shortened, type PlannedEntry } from "./entries";
import { balanceOf, matchParties, settleOpening, type PlannedParty } from "./parties";

/** A sheet as the preview shows it. Each key is that of a choice. */
export interface SheetView {
  key: string;
  name: string;
  chosen: boolean;
  /** The very same cells were imported before. */
  imported: boolean;
  header: { key: string; row: number; among: { row: number; text: string }[] };
  columns: (Pick<Column, "key" | "label" | "role"> & { example: string })[];
}

/** All that an import would do, for the preview to show and `commitImport` to carry out. */
export interface Plan {
  source: SheetSource;
  sheets: SheetView[];
  guesses: Guess[];
  parties: (PlannedParty & { balance: Minor })[];
  entries: PlannedEntry[];
  flow: Flow;
  /** The Dashboard's two totals, over the file's parties once it is imported. */
  willGet: Minor;
  willPay: Minor;
  /** Those that may have held something come first, and `faultCount` counts them. */
  leftOut: LeftOut[];
  faultCount: number;
  /** One of each kind that the file has: the first that disagrees, if any does. */
  checks: Check[];
  rounded: number;
  shortened: number;
  outcome: "adds" | "nothingNew" | "unreadable";
}

const HEADERS_OFFERED = 10;

export const changesBook = ({ known, opening, read }: PlannedParty): boolean =>
  !known || opening !== 0 || (known.phone === null && read.phone !== "");

/** What a title says of the type is a guess too. */
function withChosenType(layout: Layout, guesses: Guesses): Layout {
  const { type } = layout;
  if (!type) return layout;
  const options = stock(type, ...PARTY_TYPES.filter((other) => other !== type));
  const chosen = guesses.settle({ topic: "type", of: type, options, sure: true });
  return { ...layout, type: PARTY_TYPES.find((one) => one === chosen) };
}

async function layOut(setting: Setting, book: Book, pace: Pace): Promise<[SheetView[], Layout[]]> {
  const { source, guesses } = setting;
  const { choices } = guesses;
  // A sheet that is not read must ask nothing.
  const trial = { ...setting, guesses: new Guesses(choices) };
  const tried: Layout[][] = [];
  for (const [sheet, table] of source.tables.entries()) {
    await pace(sheet / source.tables.length);
    tried.push(partsOf(table, sheet, choices).map((part) => layoutOf(part, trial)));
  }
  const likely = likelySheets(tried);
  const views: SheetView[] = [];
  const read: Layout[] = [];
  for (const [sheet, table] of source.tables.entries()) {
    await pace(1);
    const key = sheetKey(sheet);
    const chosen = choices[key] === undefined ? likely[sheet] === true : choices[key] === "yes";
    const imported =
      chosen &&
      (await book.holds(table)) &&
      guesses.settle({ topic: "again", options: stock("skip", "missing"), sure: true }) === "skip";
    const layouts =
      chosen && !imported
        ? (tried[sheet] ?? []).map(({ part }) => withChosenType(layoutOf(part, setting), guesses))
        : [];
    const headerRow = layouts[0]?.part.headerRow ?? 0;
    const among = firstRows(table)
      .slice(0, headerRow + HEADERS_OFFERED)
      .map(({ number, cells }) => ({ row: number, text: textOf(cells) }));
    const columns = layouts
      .flatMap((layout) => layout.columns)
      .filter(({ title, cells }) => title !== "" || cells.length > 0);
    read.push(...layouts);
    views.push({
      key,
      name: table.name,
      chosen,
      imported,
      header: { key: headerKey(sheet), row: headerRow, among },
      columns: columns.map((column) => ({
        key: column.key,
        label: column.label,
        role: column.role,
        example: String(column.cells[0] ?? ""),
      })),
    });
  }
  refuseTooManyRows(sumOf(source.tables, ({ rowCount }, sheet) => (views[sheet]?.chosen ? rowCount : 0)));
  return [views, read];
}

async function readAll(layouts: Layout[], setting: Setting, pace: Pace): Promise<Reading> {
  const reading = new Reading(
    setting,
    await settleDateOrder(layouts, setting.guesses, stageOf(pace, 0, 0.15)),
  );
  // Lists come first, so that entries find their parties in them.
  const inTurn = ["parties", "entries"].flatMap((kind) => layouts.filter((layout) => layout.kind === kind));
  for (const [place, layout] of inTurn.entries()) {
    const share = (done: number): number => 0.15 + (0.85 * done) / inTurn.length;
    await (layout.kind === "parties" ? readParties : readEntries)(
      layout,
      reading,
      stageOf(pace, share(place), share(place + 1)),
    );
  }
  for (const party of reading.roster.parties) {
    const fitted = {
      name: shortened(party.name, MAX_LENGTH.partyName),
      phone: shortened(party.phone, MAX_LENGTH.phone),
    };
    if (fitted.name !== party.name || fitted.phone !== party.phone) reading.shortened += 1;
    Object.assign(party, fitted);
  }
  return reading;
}

/** Works out what importing would do. It changes nothing, and knows the ledger only through `book`. */
export async function planImport(
  source: SheetSource,
  choices: Choices,
  book: Book,
  watch: Watch = {},
): Promise<Plan> {
  const pace = paceOf(watch);
  const setting = { source, guesses: new Guesses(choices), currencySymbol: book.currencySymbol };
  const [sheets, layouts] = await layOut(setting, book, stageOf(pace, 0, 0.05));
  const reading = await readAll(layouts, setting, stageOf(pace, 0.05, 0.75));
  const matched = await matchParties(reading, book.parties, stageOf(pace, 0.75, 0.85));
  const entries = await planEntries(reading, matched, book, stageOf(pace, 0.85, 1));
  for (const party of matched) settleOpening(party, reading);
  const parties = matched.map((party) => Object.assign(party, { balance: balanceOf(party) }));

  const isCustomer = ({ known, type }: PlannedParty): boolean => (known?.type ?? type) === "customer";
  const leftOut = reading.leftOut.sort(
    (one, other) =>
      Number(isHarmless(one)) - Number(isHarmless(other)) || one.sheet - other.sheet || one.row - other.row,
  );
  const wasRead =
    parties.length > 0 ||
    leftOut.some(({ why }) => why === "known") ||
    sheets.some(({ imported }) => imported);
  return {
    source,
    sheets,
    guesses: setting.guesses.list(),
    parties,
    entries,
    flow: tallyMovements(entries),
    willGet: sumOf(parties, (party) => (isCustomer(party) ? Math.max(0, party.balance) : 0)),
    willPay: sumOf(parties, (party) => (isCustomer(party) ? 0 : party.balance)),
    leftOut,
    faultCount: leftOut.length - countOf(leftOut, isHarmless),
    checks: [...grouped(reading.checks, ({ kind }) => kind).values()].flatMap(
      (checks) => checks.find(({ stated, ours }) => stated !== ours) ?? checks.slice(-1),
    ),
    rounded: reading.rounded,
    shortened: reading.shortened,
    outcome: entries.length > 0 || parties.some(changesBook) ? "adds" : wasRead ? "nothingNew" : "unreadable",
  };
}
