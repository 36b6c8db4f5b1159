import { MODES, type Mode } from "@/lib/ledger/modes";
import { DIRECTIONS, type Direction } from "@/lib/ledger/types";

const sumOf = (condition: string): string => `coalesce(sum(amount) FILTER (WHERE ${condition}), 0)`;

/** The one definition of what entries add up to. Every stored figure is refreshed from it. */
export const ENTRY_SUMS = `${sumOf("direction = 'in'")} AS total_in, ${sumOf("direction = 'out'")} AS total_out,
  count(amount) AS entry_count`;

const modeColumn = (mode: Mode, direction: Direction): string => `${mode.replace("-", "_")}_${direction}`;
const eachModeColumn = (sql: (column: string, mode: Mode, direction: Direction) => string): string =>
  MODES.flatMap((mode) => DIRECTIONS.map((way) => sql(modeColumn(mode, way), mode, way))).join();

/** The same, and then for each mode: the columns of `day_totals`. */
export const CASH_SUMS = `${ENTRY_SUMS}, ${eachModeColumn(
  (column, mode, direction) => `${sumOf(`mode = '${mode}' AND direction = '${direction}'`)} AS ${column}`,
)}`;

export const STORED_SUMS = `sum(total_in), sum(total_out), sum(entry_count), ${eachModeColumn((column) => `sum(${column})`)}`;

const flowPairs = (totalIn: string, totalOut: string): string =>
  `'totalIn', sum(${totalIn}), 'totalOut', sum(${totalOut})`;

/** Adds up rows of those columns into CashTotals, as JSON. */
export const CASH_TOTALS = `json_object(${flowPairs("total_in", "total_out")}, 'entryCount', sum(entry_count),
  'modes', json_object(${MODES.map(
    (mode) => `'${mode}', json_object(${flowPairs(modeColumn(mode, "in"), modeColumn(mode, "out"))})`,
  ).join()}))`;
