import * as fc from "fast-check";
import { comingRings, timesAround } from "@/lib/reminders/times";
import { emptyLedger } from "../support/ledger";
import { addNote, at, memoryScheduler, setNow, setZone } from "../support/reminders";

beforeEach(emptyLedger);
afterAll(() => setZone());

test.each([
  [
    "a month's end",
    "Asia/Kolkata",
    "monthly",
    "2027-01-31T09:00",
    ["2027-02-28T09:00", "2027-03-31T09:00", "2027-04-30T09:00"],
  ],
  ["a leap day", "Asia/Dhaka", "monthly", "2028-01-30T09:00", ["2028-02-29T09:00", "2028-03-30T09:00"]],
  ["a leap day", "Asia/Dhaka", "daily", "2028-02-28T00:00", ["2028-02-29T00:00", "2028-03-01T00:00"]],
  ["a year's end", "Asia/Kolkata", "weekly", "2027-12-27T23:59", ["2028-01-03T23:59", "2028-01-10T23:59"]],
  [
    "summer time's start",
    "Europe/London",
    "daily",
    "2027-03-27T09:00",
    ["2027-03-28T09:00", "2027-03-29T09:00"],
  ],
  ["summer time's end", "Europe/London", "weekly", "2027-10-25T09:00", ["2027-11-01T09:00"]],
  [
    "a skipped hour",
    "America/New_York",
    "daily",
    "2027-03-13T02:30",
    ["2027-03-14T03:30", "2027-03-15T02:30"],
  ],
  [
    "a doubled hour",
    "America/New_York",
    "daily",
    "2027-11-06T01:30",
    ["2027-11-07T01:30", "2027-11-08T01:30"],
  ],
])("over %s in %s, %s from %s", async (_what, zone, repeat, first, later) => {
  setZone(zone);
  setNow("2027-01-06T10:00");
  const scheduler = memoryScheduler(later.length + 1);
  await scheduler.schedule(await addNote({ remindAt: at(first), repeat }));
  expect(scheduler.rings()).toEqual([first, ...later].map((time) => `Rent ${time}`));
});

test("a monthly reminder returns to the 31st when it is set again in a short month, years on", async () => {
  setNow("2027-01-06T10:00");
  const scheduler = memoryScheduler(2);
  await scheduler.schedule(await addNote({ remindAt: at("2027-01-31T09:00"), repeat: "monthly" }));
  setNow("2032-02-29T09:00");
  await scheduler.rescheduleAll();
  expect(scheduler.rings()).toEqual(["Rent 2032-03-31T09:00", "Rent 2032-04-30T09:00"]);
});

const instant = fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2029, 0) });
const timing = fc.record({
  remindAt: instant,
  repeat: fc.constantFrom("none", "daily", "weekly", "monthly"),
});

/** A reminder's times, by plain calendar counting. */
function* everyTime({ remindAt, repeat }) {
  yield remindAt;
  const first = new Date(remindAt);
  const clock = [first.getHours(), first.getMinutes(), first.getSeconds(), first.getMilliseconds()];
  for (let step = 1; repeat !== "none"; step += 1) {
    const [year, month, day] = [first.getFullYear(), first.getMonth(), first.getDate()];
    const date = {
      daily: [month, day + step],
      weekly: [month, day + 7 * step],
      monthly: [month + step, Math.min(day, new Date(year, month + step + 1, 0).getDate())],
    }[repeat];
    yield new Date(year, ...date, ...clock).getTime();
  }
}

function counted(reminder, now, limit) {
  const found = { last: undefined, coming: [] };
  for (const time of everyTime(reminder)) {
    if (time <= now) found.last = time;
    else if (found.coming.push(time) === limit) break;
  }
  return found;
}

describe.each(["Asia/Kolkata", "America/New_York", "America/Nuuk", "Australia/Lord_Howe"])(
  "in %s",
  (zone) => {
    beforeEach(() => setZone(zone));

    test("the times around any moment are those found by counting", () => {
      fc.assert(
        fc.property(timing, instant, (reminder, now) => {
          const { last, coming } = counted(reminder, now, 1);
          expect(timesAround(reminder, now)).toEqual({ last, next: coming[0] });
        }),
      );
    });

    test("a clock gets the soonest rings of all the notes, with none left out between", () => {
      fc.assert(
        fc.property(fc.array(timing, { maxLength: 6 }), instant, (timings, now) => {
          const reminders = timings.map((one, index) => ({ ...one, id: `${index}`, title: "Rent" }));
          const all = reminders.flatMap((reminder) =>
            counted(reminder, now, 64).coming.map((time) => ({
              noteId: reminder.id,
              title: "Rent",
              at: time,
            })),
          );
          expect(comingRings(reminders, now, 64)).toEqual(
            all.sort((one, other) => one.at - other.at).slice(0, 64),
          );
        }),
        { numRuns: 30 },
      );
    });
  },
);
