import * as fc from "fast-check";
import { read } from "@/lib/db/core";
import { NO_FILTER, startEntrySearch } from "@/lib/db/entries";
import { foldText } from "@/lib/ledger/fold";
import { ALL_TIME, spanOf } from "@/lib/ledger/periods";
import { addEntry } from "../support/ledger";
import { setZone } from "../support/zone";
import { added, anyEntries, anyPeriod, at, fillBook, sameDay, within, ZONES } from "./book";

const START = at("2027-01-06T10:00Z");
const DAY = 86_400_000;

const start = (filter, span = ALL_TIME, strideOf = undefined) =>
  read((sql) => startEntrySearch(sql, span, { ...NO_FILTER, ...filter }, strideOf));

async function finish(search, wanted = Infinity) {
  let steps = 0;
  for (; search.hasWork(wanted); steps += 1) await read((sql) => search.step(sql, wanted));
  return { ...search.matches(), steps };
}

const AMOUNTS = { "5": 500, "500": 50_000, "12.50": 1250 };
const anyFilter = fc.record({
  search: fc.subarray(["tea", "ric", "ravi", "emile", "e", "চা", "%", ...Object.keys(AMOUNTS)], {
    maxLength: 2,
  }),
  direction: fc.constantFrom(null, null, "in", "out"),
  withParty: fc.constantFrom(null, null, true, false),
});
const small = (max) => fc.integer({ min: 1, max });
const anyStride = fc.record({
  days: fc.oneof(small(9), small(2000)),
  candidates: small(5),
  entries: small(9),
});

test.each(ZONES)(
  "in %s, a search in steps of any size finds what reading every entry finds",
  async (zone) => {
    setZone(zone);
    await fc.assert(
      fc.asyncProperty(
        anyEntries,
        anyPeriod,
        anyFilter,
        anyStride,
        small(6),
        async (drafts, period, filter, stride, page) => {
          const span = spanOf(period, "2026-09-06");
          const expected = within((await fillBook(drafts)).live, span).filter(
            ({ direction, partyId, partyName, note, amount }) =>
              [null, direction].includes(filter.direction) &&
              [null, partyId !== null].includes(filter.withParty) &&
              filter.search.every(
                (word) => foldText(`${note} ${partyName ?? ""}`).includes(word) || amount === AMOUNTS[word],
              ),
          );
          const rows = expected.map((entry) => ({ ...entry, day: added(sameDay(expected, entry)) }));
          const search = await start(
            { ...filter, search: filter.search.join(" ") },
            span,
            async () => stride,
          );
          expect(await finish(search, page)).toMatchObject({
            rows: rows.slice(0, page),
            totals: added(expected),
          });
          expect(await finish(search)).toMatchObject({ rows, ended: true, totals: added(expected) });
        },
      ),
      { numRuns: 40 },
    );
  },
);

test.each([
  ["EMILE", ["party"]],
  ["émile TEA", ["party"]],
  ["রা\u09df", ["bengali"]],
  ["১২৫০.৫০", ["amount"]],
  ["₹1,250.50", ["amount"]],
  ["४२", ["digits"]],
  ["%", ["percent"]],
  ["_", []],
  ["' OR 1 --", []],
])("%s finds %j", async (search, ids) => {
  const drafts = [
    { id: "party", party: 1 },
    { id: "bengali", note: "রা\u09af\u09bc বাবু" },
    { id: "amount", amount: 125_050 },
    { id: "digits", note: "বিল ৪২" },
    { id: "percent", note: "5% off" },
  ];
  await fillBook(drafts.map((draft, index) => ({ ...draft, occurredAt: START + index * 3 * DAY })));
  expect((await finish(await start({ search }))).rows.map(({ id }) => id)).toEqual(ids);
});

test("a name is found whether it is that of one party, a busy one or hundreds", async () => {
  const parties = Array.from({ length: 520 }, (_, index) => ({ name: `Kumar p${index}x` }));
  const each = parties.map((_, party) => ({ party, occurredAt: START + party * DAY }));
  const busy = Array.from({ length: 5100 }, (_, index) => ({
    party: 7,
    occurredAt: START + index * 3_600_000,
  }));
  await fillBook([...each, ...busy, { occurredAt: START }], parties);
  for (const [search, entryCount] of [
    ["p3x", 1],
    ["p7x", 5101],
    ["kumar", 5620],
  ]) {
    expect((await finish(await start({ search }), 20)).totals).toMatchObject({ entryCount });
  }
});

describe("in a long book", () => {
  beforeAll(() =>
    fillBook(
      Array.from({ length: 30_000 }, (_, index) => ({
        occurredAt: START + (index * DAY) / 100,
        note: index === 150 ? "generator" : "tea",
      })),
    ),
  );

  test("days that cannot match are passed over, and a filter alone is counted at once", async () => {
    expect(await finish(await start({ search: "gene" }))).toMatchObject({
      totals: { entryCount: 1 },
      steps: 2,
    });
    expect(await finish(await start({ search: "tea", direction: "in" }))).toMatchObject({
      rows: [],
      steps: 1,
    });
    expect((await start({ direction: "out" })).matches().totals.entryCount).toBe(30_000);
  });

  test("the first page comes before the totals, and a write between steps ends the search with none", async () => {
    const search = await start({ search: "tea" });
    while (!search.isFilled(20)) await read((sql) => search.step(sql, 20));
    expect(search.matches()).toMatchObject({ rows: { length: 20 }, totals: undefined });

    await addEntry({ note: "tea", occurredAt: START });
    for (let steps = 0; steps < 20; steps += 1) await read((sql) => search.step(sql, 20));
    expect(search.isOutdated()).toBe(true);
    expect(search.matches().totals).toBeUndefined();
  });
});
