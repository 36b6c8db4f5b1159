import { END_OF_TIME, FIRST_INSTANT } from "@/constants/limits";
import { toAsciiDigits } from "@/lib/ledger/digits";
import type { Instant } from "@/lib/ledger/types";
import {
  DATE_ORDERS,
  inOrder,
  monthNamedIn,
  readDate,
  type DateOrder,
  type MonthNamed,
  type WrittenDate,
} from "../cells/dates";
import { textOf } from "../files/table";
import type { Guesses } from "../guesses";
import { withRole } from "../layout/columns";
import type { Layout } from "../layout/layout";
import { eachRowOf } from "../layout/parts";
import { stageOf, type Pace } from "../pace";

const NOON = 12 * 3_600_000;
const FIRST_FISCAL_MONTH = 4;

/** A date with no time is put at noon, where a change of time zone leaves it on its day. */
function instantOf({ year, month, day, clock = NOON, offset }: WrittenDate): Instant | undefined {
  if (!year || !month || !day || month > 12 || year < 1970) return undefined;
  if (day > 28 && Date.UTC(year, month - 1, day) >= Date.UTC(year, month, 1)) return undefined;
  const at =
    offset === undefined
      ? new Date(year, month - 1, day, 0, 0, 0, clock).getTime()
      : Date.UTC(year, month - 1, day, 0, -offset, 0, clock);
  return at >= FIRST_INSTANT && at < END_OF_TIME ? at : undefined;
}

/** One date such as 25/04 settles a whole file, be it in a title or in the last row. */
export async function settleDateOrder(layouts: Layout[], guesses: Guesses, pace: Pace): Promise<DateOrder> {
  const only = { dmy: 0, mdy: 0 };
  let doubtful: [string, WrittenDate] | undefined;
  function weigh(text: string): void {
    const date = readDate(text);
    if (!date?.unordered) return;
    const [first = 0, second = 0] = date.unordered;
    if (first > 12 !== second > 12) only[first > 12 ? "dmy" : "mdy"] += 1;
    else if (first <= 12 && first !== second && first * second > 0) doubtful ??= [text, date];
  }
  for (const [place, { part, columns }] of layouts.entries()) {
    const dated = withRole(columns, "date", "since", "archived");
    if (dated.length === 0) continue;
    for (const { cells } of part.above)
      toAsciiDigits(textOf(cells))
        .match(/\b\d\d?[-/.]\d\d?[-/.]\d{2,4}\b/g)
        ?.forEach(weigh);
    await eachRowOf(
      part,
      stageOf(pace, place / layouts.length, (place + 1) / layouts.length),
      ({ cells }) => {
        for (const { index } of dated) {
          const text = String(cells[index] ?? "");
          if (!/^\d{4}/.test(text)) weigh(text);
        }
      },
    );
  }
  const likeliest = only.mdy > only.dmy ? "mdy" : "dmy";
  if (!doubtful) return likeliest;
  const [about, date] = doubtful;
  const options = [likeliest, ...DATE_ORDERS.filter((order) => order !== likeliest)].flatMap((value) => {
    const read = inOrder(date, value as DateOrder);
    const day = instantOf({ ...read, year: read.year ?? new Date().getFullYear() });
    return day === undefined || (value === "ymd" && read.year === undefined) ? [] : { value, day };
  });
  const chosen = guesses.settle({
    topic: "dateOrder",
    about,
    options,
    sure: only.dmy > 0 !== only.mdy > 0 || options.length === 0,
  });
  return DATE_ORDERS.find((order) => order === chosen) ?? likeliest;
}

/** Dates a part's rows in turn. A row that names no year or month takes them from the heading or the row above it. */
export class Calendar {
  private near: MonthNamed | undefined;
  private readonly now = Date.now();
  private readonly todayNoon = new Date().setHours(12, 0, 0, 0);

  constructor(
    { part }: Layout,
    private readonly order: DateOrder,
    private readonly guesses: Guesses,
  ) {
    const named = [...part.above.map(({ cells }) => textOf(cells)).reverse(), part.table.name].map(
      monthNamedIn,
    );
    this.near = named.find((one) => one?.runsOn) ?? named.find((one) => one?.month) ?? named.find(Boolean);
  }

  passHeading(text: string): void {
    const date = readDate(text);
    const named =
      date?.year && date.month ? { year: date.year, month: date.month, runsOn: false } : monthNamedIn(text);
    if (named && (named.month || text.length <= 10)) this.near = named;
  }

  instantOf(written: WrittenDate): Instant | undefined {
    let date = inOrder(written, this.order);
    // In a file that mixes the two orders, 04/25 can still be only one day.
    if (written.unordered && (date.month ?? 0) > 12)
      date = inOrder(written, this.order === "dmy" ? "mdy" : "dmy");
    const month = date.month ?? this.near?.month;
    if (month === undefined || date.day === undefined) return undefined;
    const year = date.year ?? this.yearOf(month, date.day);
    const at = instantOf(date.year && date.month ? date : { ...date, year, month });
    if (at !== undefined && !this.near?.runsOn) this.near = { year, month, runsOn: false };
    // This morning, today's noon would be a future date.
    return at === this.todayNoon && date.clock === undefined ? Math.min(at, this.now) : at;
  }

  private yearOf(month: number, day: number): number {
    if (!this.near) {
      const thisYear = new Date(this.now).getFullYear();
      const latest = new Date(thisYear, month - 1, day).getTime() > this.now ? thisYear - 1 : thisYear;
      const options = [0, 1, 2].map((ago) => ({
        value: String(latest - ago),
        day: new Date(latest - ago, month - 1, day, 12).getTime(),
      }));
      return Number(this.guesses.settle({ topic: "year", of: String(month), options }));
    }
    const { year, month: nearMonth, runsOn } = this.near;
    if (runsOn) return month < (nearMonth ?? FIRST_FISCAL_MONTH) ? year + 1 : year;
    // January after December is of the next year.
    const step = month - (nearMonth ?? month);
    return Math.abs(step) >= 9 ? year - Math.sign(step) : year;
  }
}
