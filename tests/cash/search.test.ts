import * as fc from "fast-check";
import { matchPage, matchTotals, NO_FILTER, settleSearch } from "@/lib/db/entries";
import { foldText } from "@/lib/ledger/fold";
import { ALL_TIME, spanOf } from "@/lib/ledger/periods";
import { probe } from "../support/expo-sqlite";
import { addEntry } from "../support/ledger";
import { setZone } from "../support/zone";
import { added, addedByMode, anyEntries, anyPeriod, at, fillBook, sameDay, within, ZONES } from "./book";

const START = at("2027-01-06T10:00Z");
const DAY = 86_400_000;

const searchOf = (filter, options = {}) => ({
  span: ALL_TIME,
  filter: { ...NO_FILTER, ...filter },
  ...options,
});

async function everyMatch(search, limit = 1000) {
  const rows = [];
  for (;;) {
    const page = await matchPage(search, { after: rows.at(-1), limit });
    rows.push(...page);
    if (page.length < limit) return rows;
  }
}

const AMOUNTS = { "5": 500, "500": 50_000, "12.50": 1250 };
const anyFilter = fc.record({
  search: fc.subarray(["tea", "ric", "ravi", "emile", "e", "চা", "%", ...Object.keys(AMOUNTS)], {
    maxLength: 2,
  }),
  direction: fc.constantFrom(null, null, "in", "out"),
  withParty: fc.constantFrom(null, null, true, false),
  mode: fc.constantFrom(null, null, null, "cash", "credit"),
});
const small = (max) => fc.integer({ min: 1, max });

test.each(ZONES)(
  "in %s, a search in slices of any size finds what reading every entry finds",
  async (zone) => {
    setZone(zone);
    await fc.assert(
      fc.asyncProperty(
        anyEntries,
        anyPeriod,
        anyFilter,
        small(20),
        small(6),
        async (drafts, period, filter, sliceSize, page) => {
          const span = spanOf(period, "2026-09-06");
          const expected = within((await fillBook(drafts)).live, span).filter(
            ({ direction, mode, partyId, partyName, note, amount }) =>
              [null, direction].includes(filter.direction) &&
              [null, mode].includes(filter.mode) &&
              [null, partyId !== null].includes(filter.withParty) &&
              filter.search.every(
                (word) => foldText(`${note} ${partyName ?? ""}`).includes(word) || amount === AMOUNTS[word],
              ),
          );
          const rows = expected.map((entry) => ({ ...entry, day: added(sameDay(expected, entry)) }));
          const search = searchOf(
            { ...filter, search: filter.search.join(" ") },
            { span, sliceSize, insideWords: true },
          );
          expect(await everyMatch(search, page)).toMatchObject(rows);
          expect(await matchTotals(search)).toEqual(addedByMode(expected));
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
  expect((await everyMatch(searchOf({ search }))).map(({ id }) => id)).toEqual(ids);
});

test.each([
  ["rent", ["shop rent", "(rent) paid"], false],
  ["urre", ["current bill"], true],
  ["500", ["five hundred"], false],
  ["₹ 500", ["five hundred"], false],
  ["Rs. 500/-", ["five hundred"], false],
  ["৫০০ টাকা", ["five hundred"], false],
  ["1500", ["bill 1500"], false],
  ["120-20", [], false],
  ["डीजल", ["डीज़ल"], false],
  ["सब्ज़ी", ["सब्जी"], false],
  ["मूंग", ["मूँग"], false],
])("%s finds %j from a word's start, or else inside words (%s)", async (search, notes, insideWords) => {
  const written = [
    "(rent) paid",
    "shop rent",
    "current bill",
    "bill 1500",
    "bill 2,500",
    "डीज़ल",
    "सब्जी",
    "मूँग",
  ];
  const drafts = [
    ...written.map((note) => ({ note, amount: 100_00 })),
    { note: "five hundred", amount: 500_00 },
  ];
  await fillBook(drafts.map((draft, index) => ({ ...draft, occurredAt: START + index * DAY })));
  const settled = await settleSearch(searchOf({ search }));
  expect(settled.insideWords).toBe(insideWords);
  expect((await everyMatch(searchOf({ search }, settled))).map(({ note }) => note)).toEqual(notes);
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
    expect(await matchTotals(searchOf({ search }))).toMatchObject({ entryCount });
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

  const sliceSize = 1000;

  async function statementsOf(job) {
    probe.beforeStatement = jest.fn();
    await job();
    return probe.beforeStatement.mock.calls.length;
  }
  afterEach(() => (probe.beforeStatement = undefined));

  test("a page reads only as far back as it must", async () => {
    const pageOf = (search) => () => matchPage(searchOf({ search }, { sliceSize }), { limit: 20 });
    expect(await statementsOf(pageOf("tea"))).toBeLessThan(8);
    expect(await statementsOf(pageOf("gene"))).toBeGreaterThan(30);
    expect(await pageOf("gene")()).toMatchObject([{ note: "generator" }]);
  });

  test("a save does not wait for a search, and a search that is not wanted stops", async () => {
    const control = new AbortController();
    const counting = matchTotals(searchOf({ search: "tea" }, { sliceSize, signal: control.signal }));
    for (let saves = 0; saves < 5; saves += 1) await addEntry();
    control.abort();
    await expect(counting).rejects.toThrow("storage.cancelled");
  });
});
