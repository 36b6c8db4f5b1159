import * as fc from "fast-check";
import { AppState } from "react-native";
import { read } from "@/lib/db/core";
import { cashOverview, cashPage } from "@/lib/db/entries";
import { barSpans } from "@/lib/ledger/chart";
import {
  ALL_TIME,
  dayOf,
  NAMED_PERIODS,
  nameOfPeriod,
  periodOf,
  shiftDay,
  spanOf,
  stepPeriod,
} from "@/lib/ledger/periods";
import { followCalendar, useCalendar } from "@/store/calendar";
import { setZone } from "../support/zone";
import { at, fillBook } from "./book";

const dates = (first, last = first) => spanOf({ unit: "dates", first, last }, first);

async function shown(span) {
  const { range } = await read((sql) => cashOverview(sql, span, span));
  const rows = await read((sql) => cashPage(sql, span, { limit: 20 }));
  return {
    total: range.totalOut,
    amounts: rows.map(({ amount }) => amount),
    days: rows.map(({ day }) => day.totalOut),
  };
}

test("UTC days: 05:00 on 29 April in Kolkata is listed and totalled under 29 April", async () => {
  setZone("Asia/Kolkata");
  await fillBook([{ occurredAt: at("2027-04-29T05:00+05:30"), amount: 500 }]);
  expect(await shown(dates("2027-04-29"))).toEqual({ total: 500, amounts: [500], days: [500] });
  expect(await shown(dates("2027-04-28"))).toEqual({ total: 0, amounts: [], days: [] });
});

test.each([
  ["Asia/Kolkata", "2027-09-03", "2027-09-02T18:30Z", 24],
  ["Asia/Dhaka", "2027-09-03", "2027-09-02T18:00Z", 24],
  ["Asia/Kathmandu", "2027-09-03", "2027-09-02T18:15Z", 24],
  ["America/New_York", "2027-03-14", "2027-03-14T05:00Z", 23],
  ["America/New_York", "2027-11-07", "2027-11-07T04:00Z", 25],
  ["Europe/London", "2027-10-31", "2027-10-30T23:00Z", 25],
  ["America/Santiago", "2023-09-03", "2023-09-03T04:00Z", 23],
  ["America/Santiago", "2023-04-01", "2023-04-01T03:00Z", 25],
])(
  "Range end: in %s, %s to itself holds 23:59:59 and not the next 00:00",
  async (zone, day, start, hours) => {
    setZone(zone);
    const from = at(start);
    const to = from + hours * 3_600_000;
    await fillBook(
      [from - 1, from, to - 1, to].map((occurredAt, index) => ({ occurredAt, amount: 10 ** index })),
    );
    expect(dates(day)).toEqual({ from, to });
    expect(await shown(dates(day))).toEqual({ total: 110, amounts: [100, 10], days: [110, 110] });
    expect((await shown(ALL_TIME)).days).toEqual([1000, 110, 110, 1]);
  },
);

test("after a change of zone, the same stored totals give that zone's days", async () => {
  setZone("Asia/Kolkata");
  await fillBook([{ occurredAt: at("2027-04-29T23:45+05:30"), amount: 500 }]);
  expect((await shown(dates("2027-04-29"))).total).toBe(500);
  setZone("Asia/Dhaka");
  expect((await shown(dates("2027-04-29"))).total).toBe(0);
  expect((await shown(dates("2027-04-30"))).total).toBe(500);
});

describe("periods", () => {
  const TODAY = "2027-01-20";
  beforeEach(() => setZone("America/New_York"));

  test.each([
    ["month", "2027-03-31", -1, "2027-02-01", "2027-02-28"],
    ["month", "2027-01-31", 1, "2027-02-01", "2027-02-28"],
    ["week", "2027-01-03", 0, "2026-12-28", "2027-01-03"],
    ["week", "2027-03-15", -1, "2027-03-08", "2027-03-14"],
    ["year", "2028-02-29", -1, "2027-01-01", "2027-12-31"],
    ["yesterday", "2027-01-01", -1, "2026-12-30", "2026-12-30"],
  ])("%s on %s, stepped by %i, is %s to %s", (name, today, steps, first, last) => {
    const period = stepPeriod(NAMED_PERIODS[name], steps, today);
    expect(spanOf(period, today)).toEqual(dates(first, last));
    expect(periodOf(dates(first, last))).toEqual(period);
  });

  test("two dates step by their own length, across a change of the clocks", () => {
    const period = { unit: "dates", first: "2027-03-12", last: "2027-03-16" };
    expect(stepPeriod(period, 1, TODAY)).toEqual({ unit: "dates", first: "2027-03-17", last: "2027-03-21" });
  });

  test.each([
    ["2026-12-01", "2026-12-31", -1, "2026-11-01", "2026-11-30"],
    ["2028-01-01", "2028-01-31", 1, "2028-02-01", "2028-02-29"],
    ["2027-01-01", "2027-03-31", 1, "2027-04-01", "2027-06-30"],
    ["2028-01-01", "2028-12-31", -1, "2027-01-01", "2027-12-31"],
    ["2026-04-01", "2027-03-31", 1, "2027-04-01", "2028-03-31"],
    ["2026-12-01", "2026-12-30", 1, "2026-12-31", "2027-01-29"],
  ])("Stepping a month: %s to %s, stepped by %i, is %s to %s", (first, last, steps, ...stepped) => {
    expect(stepPeriod({ unit: "dates", first, last }, steps, TODAY)).toEqual({
      unit: "dates",
      first: stepped[0],
      last: stepped[1],
    });
  });

  test("a step meets the period that it left, comes back to it, and stays put as days pass", () => {
    const days = fc.integer({ min: 0, max: 3000 }).map((count) => shiftDay("2020-01-01", count));
    const zones = fc.constantFrom("Asia/Kolkata", "America/Santiago", "America/Asuncion");
    const named = fc
      .constantFrom("today", "yesterday", "week", "month", "year")
      .map((name) => NAMED_PERIODS[name]);
    const months = fc.tuple(fc.nat(100), fc.nat(30)).map(([first, more]) => ({
      unit: "dates",
      first: dayOf(new Date(2020, first, 1, 12)),
      last: dayOf(new Date(2020, first + more + 1, 0, 12)),
    }));
    fc.assert(
      fc.property(zones, fc.oneof(named, months), days, days, (zone, period, today, otherDay) => {
        setZone(zone);
        const span = spanOf(period, today);
        const later = stepPeriod(period, 1, today);
        expect(spanOf(later, otherDay).from).toBe(span.to);
        expect(spanOf(stepPeriod(later, -1, otherDay), otherDay)).toEqual(span);
        for (const bar of barSpans(span).spans) expect(spanOf(periodOf(bar), otherDay)).toEqual(bar);
      }),
      { numRuns: 300 },
    );
  });

  test("a stepped-to day is Yesterday only until midnight, and a named one for good", () => {
    const stepped = stepPeriod(NAMED_PERIODS.today, -1, TODAY);
    expect(nameOfPeriod(stepped, TODAY)).toBe("yesterday");
    expect(nameOfPeriod(stepped, "2027-01-21")).toBeUndefined();
    expect(spanOf(NAMED_PERIODS.yesterday, "2027-01-21")).toEqual(dates(TODAY));
  });

  test("a mistyped year cannot be stepped off the calendar", () => {
    setZone("Asia/Kolkata");
    const early = { unit: "dates", first: "0002-01-01", last: "2027-01-31" };
    const late = { unit: "dates", first: "2027-01-01", last: "9999-12-31" };
    expect(stepPeriod(early, -1, TODAY)).toEqual(early);
    expect(stepPeriod(late, 1, TODAY)).toEqual(late);
    expect(stepPeriod(late, -1, TODAY)).toEqual({ unit: "dates", first: "1970-01-01", last: "2026-12-31" });
  });

  test.each([
    ["2027-03-08", "2027-03-14", "day", 7],
    ["2027-03-01", "2027-03-31", "week", 5],
    ["2027-01-01", "2027-12-31", "month", 12],
    ["2017-06-01", "2027-01-06", "year", 11],
    ["1971-01-01", "2199-12-31", "year", 13],
  ])("%s to %s is charted by %s in %i bars", (first, last, unit, count) => {
    const chart = barSpans(dates(first, last));
    expect([chart.unit, chart.spans.length]).toEqual([unit, count]);
    expect([dayOf(chart.spans[0].from), dayOf(chart.spans.at(-1).to - 1)]).toEqual([first, last]);
  });
});

describe("today", () => {
  let stop;
  const today = () => useCalendar.getState().today;
  const resume = () => AppState.addEventListener.mock.calls.at(-1)[1]("active");

  beforeEach(() => {
    setZone("Asia/Kolkata");
    jest.useFakeTimers({ now: at("2027-04-29T23:40+05:30") });
    stop = followCalendar();
  });
  afterEach(() => {
    stop();
    jest.useRealTimers();
  });

  test("moves at midnight, and no sooner", () => {
    const before = useCalendar.getState();
    jest.advanceTimersByTime(20 * 60_000 - 1);
    expect(useCalendar.getState()).toBe(before);
    jest.advanceTimersByTime(1);
    expect(today()).toBe("2027-04-30");
  });

  test("moves on resume, when timers have slept", () => {
    jest.setSystemTime(at("2027-05-02T09:00+05:30"));
    resume();
    expect(today()).toBe("2027-05-02");
  });

  test("follows a change of zone while the app is in front", () => {
    setZone("Asia/Dhaka");
    jest.advanceTimersByTime(60_000);
    expect(useCalendar.getState().todaySpan.from).toBe(at("2027-04-30T00:00+06:00"));
  });
});
