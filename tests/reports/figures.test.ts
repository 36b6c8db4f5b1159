import * as fc from "fast-check";
import { MAX_AMOUNT } from "@/constants/limits";
import { read } from "@/lib/db/core";
import { ledgerTotals } from "@/lib/db/entries";
import { partyPeriods, typeTotals } from "@/lib/db/figures";
import { STRETCH_MS } from "@/lib/db/figures/stretches";
import { ALL_TIME, spanOf } from "@/lib/ledger/periods";
import { account, addParty, deleteParty, emptyLedger } from "../support/ledger";
import { addEntries, english, noon, reportOf } from "./support";

const dates = (first, last) => ({ span: spanOf({ unit: "dates", first, last }, first) });
const withoutDates = (rows) => rows.map((row) => row.slice(1));

async function addPartyOn(at, fields) {
  const clock = jest.spyOn(Date, "now").mockReturnValue(at);
  return addParty(fields).finally(() => clock.mockRestore());
}

let ravi, mill;
beforeEach(async () => {
  await emptyLedger();
  ravi = await addParty({ openingBalance: 100_00, phone: "98765" });
  mill = await addParty({ type: "supplier", name: "Mill" });
  await addEntries([
    {
      partyId: ravi,
      direction: "out",
      amount: 500_00,
      occurredAt: noon(1, 10),
      note: "Rice",
      mode: "credit",
    },
    { partyId: ravi, direction: "in", amount: 812_50, occurredAt: noon(2, 1) },
    { partyId: ravi, direction: "out", amount: 300_00, occurredAt: noon(2, 2) },
    { partyId: ravi, direction: "out", amount: 9_00, occurredAt: noon(2, 2), deletedAt: 1 },
    { partyId: mill, direction: "in", amount: 1000_00, occurredAt: noon(2, 2) },
    { direction: "out", amount: 40_00, occurredAt: noon(4, 20), note: "Tea" },
  ]);
});

test("a statement runs from the balance brought forward to the closing one", async () => {
  expect(
    await reportOf({ kind: "statement", partyId: ravi }, dates("2026-02-01", "2026-02-28")),
  ).toMatchObject({
    party: { name: "Ravi Stores", about: "Customer · 98765" },
    opening: { value: "₹600 due" },
    rows: [
      ["1 Feb 2026", "", "", "₹812.50", { text: "₹212.50", aside: "Advance" }],
      ["2 Feb 2026", "", "₹300", "", "₹87.50"],
    ],
    totals: ["₹300", "₹812.50", ""],
    closing: [{ value: "₹87.50 due" }],
  });
});

test("a statement's last words say who pays, whichever side reads them", async () => {
  const verdict = async (partyId, last) =>
    (await reportOf({ kind: "statement", partyId }, dates("2026-01-01", last))).verdict;
  expect(await verdict(ravi, "2026-02-02")).toBe("On 2 Feb 2026, ₹87.50 was due from Ravi Stores.");
  expect(await verdict(ravi, "2026-02-01")).toBe("On 1 Feb 2026, ₹212.50 was due to Ravi Stores.");
  expect(await verdict(mill, "2026-02-02")).toBe("On 2 Feb 2026, ₹1,000 was due to Mill.");
  expect(await verdict(mill, "2026-02-01")).toBe("On 1 Feb 2026, the account was settled. Nothing was owed.");
});

test("a history holds its own side's entries, and Cash holds them all", async () => {
  const history = (scope) => reportOf({ kind: "history", scope });
  expect(withoutDates((await history("supplier")).rows)).toEqual([["Mill", "", "Cash", "", "₹1,000"]]);
  expect((await history("customer")).totals).toEqual(["₹800", "₹812.50"]);
  const cash = await history("cash");
  expect(cash.columns.slice(-2).map(({ heading }) => heading)).toEqual(["In", "Out"]);
  expect(withoutDates(cash.rows).at(-1)).toEqual(["", "Tea", "Cash", "", "₹40"]);
  expect(cash).toMatchObject({
    totals: ["₹1,812.50", "₹840"],
    closing: [
      { value: "₹972.50" },
      { label: "Cash", value: "In ₹1,812.50 · Out ₹340" },
      { label: "On credit", value: "In ₹0 · Out ₹500" },
    ],
  });
});

test("a summary has a row a party, by name, and keeps dues apart from advances", async () => {
  await addPartyOn(noon(2, 28), { name: "anil", openingBalance: -20_00 });
  await addPartyOn(noon(3, 1), { name: "Added later", openingBalance: 7500_00 });
  await deleteParty(await addParty({ name: "Gone", openingBalance: 5_00 }));
  const advance = { text: "₹20", aside: "Advance" };
  expect(
    await reportOf({ kind: "summary", scope: "customer" }, dates("2026-02-01", "2026-02-28")),
  ).toMatchObject({
    rows: [
      ["anil", advance, "₹0", "₹0", advance],
      ["Ravi Stores", "₹600", "₹300", "₹812.50", "₹87.50"],
    ],
    totals: ["₹580", "₹300", "₹812.50", "₹67.50"],
    closing: [{ value: "₹87.50" }, { value: "₹20" }],
  });
});

test("a supplier summary leads with the Dashboard's figure", async () => {
  await addPartyOn(0, { type: "supplier", name: "Dairy", openingBalance: -300_00 });
  const { closing } = await reportOf({ kind: "summary", scope: "supplier" });
  expect(closing.filter(({ quiet }) => !quiet)).toEqual([{ label: "You will pay", value: "₹700" }]);
});

test("a statement asks only for what is still due, and leaves a future entry out of its sentence", async () => {
  await addEntries([{ partyId: ravi, amount: 1000_00, occurredAt: Date.UTC(2190, 0, 1) }]);
  const statement = { kind: "statement", partyId: ravi };
  expect((await reportOf(statement, dates("2026-01-01", "2026-01-31"))).payable).toBeLessThanOrEqual(0);
  expect(await reportOf(statement)).toMatchObject({
    payable: 87_50,
    verdict: expect.stringContaining("₹87.50 was due"),
  });
});

test("a discount and a write-off have a column of their own, and are never money received", async () => {
  const waiving = { partyId: ravi, direction: "in", occurredAt: noon(3, 1) };
  await addEntries([
    { ...waiving, amount: 7_50, mode: "discount" },
    { ...waiving, amount: 80_00, mode: "write-off" },
  ]);
  for (const job of [
    { kind: "statement", partyId: ravi },
    { kind: "history", scope: "customer" },
    { kind: "summary", scope: "customer" },
  ]) {
    const { columns, totals } = await reportOf(job);
    const totalOf = (wanted) =>
      totals.at(columns.findIndex(({ heading }) => heading === wanted) - columns.length);
    expect(["Received from customer", "Discount or write-off"].map(totalOf)).toEqual(["₹812.50", "₹87.50"]);
  }
});

test("namesakes are told apart by their phones", async () => {
  await addPartyOn(0, { phone: "12345" });
  const { rows } = await reportOf({ kind: "summary", scope: "customer" });
  expect(rows.map(([{ aside }]) => aside).sort()).toEqual(["12345", "98765"]);
});

test("a Cash summary goes by day for two months, and by month beyond", async () => {
  const rows = async (source) => (await reportOf({ kind: "summary", scope: "cash" }, source)).rows;
  expect(await rows(dates("2026-01-01", "2026-02-28"))).toEqual([
    ["10 Jan 2026", "₹0", "₹500", "−₹500"],
    ["1 Feb 2026", "₹812.50", "₹0", "₹812.50"],
    ["2 Feb 2026", "₹1,000", "₹300", "₹700"],
  ]);
  expect(await rows(dates("2026-01-05", "2026-12-31"))).toEqual([
    ["5 Jan – 31 Jan 2026", "₹0", "₹500", "−₹500"],
    ["February 2026", "₹1,812.50", "₹300", "₹1,512.50"],
    ["April 2026", "₹0", "₹40", "−₹40"],
  ]);
  expect(await rows({})).toHaveLength(3);
  await emptyLedger();
  expect(await rows({})).toEqual([]);
});

test("a range holds its last day to the last moment, and not the next midnight", async () => {
  const midnight = new Date(2026, 8, 4).getTime();
  await addEntries([
    { partyId: ravi, occurredAt: midnight - 1, note: "last" },
    { partyId: ravi, occurredAt: midnight, note: "next" },
  ]);
  const { rows } = await reportOf({ kind: "statement", partyId: ravi }, dates("2026-09-03", "2026-09-03"));
  expect(rows.map((row) => row[1])).toEqual(["last"]);
});

test("a deleted party has no statement", async () => {
  await deleteParty(ravi);
  await expect(reportOf({ kind: "statement", partyId: ravi })).rejects.toThrow("rules.partyGone");
});

test("every party's figures at once equal those of its own ledger, and of a paper book", async () => {
  // Times crowd round the edges of the stored stretches.
  const moment = fc
    .tuple(fc.constantFrom(0, 1, 226, 227, 229), fc.constantFrom(-1, 0, 1, STRETCH_MS / 2))
    .map(([stretch, offset]) => Math.max(stretch * STRETCH_MS + offset, 0));
  const party = fc.record({
    type: fc.constantFrom("customer", "supplier"),
    openingBalance: fc.integer({ min: -500, max: 500 }),
    entries: fc.array(
      fc.record({
        direction: fc.constantFrom("in", "out"),
        amount: fc.integer({ min: 1, max: MAX_AMOUNT }),
        occurredAt: moment,
        deletedAt: fc.constantFrom(null, null, 1),
      }),
    ),
  });
  const edges = fc.tuple(moment, fc.oneof(moment, fc.constant(ALL_TIME.to)));
  const property = fc.asyncProperty(fc.array(party, { maxLength: 4 }), edges, async (parties, ends) => {
    await emptyLedger();
    for (const { entries, ...fields } of parties) {
      const partyId = await addPartyOn(226 * STRETCH_MS, fields);
      await addEntries(entries.map((entry) => ({ ...entry, partyId })));
    }
    const span = { from: Math.min(...ends), to: Math.max(...ends) };
    for (const type of ["customer", "supplier"]) {
      const ofType = parties.filter((each) => each.type === type);
      const periods = await read((sql) => partyPeriods(sql, type, span));
      const began = ({ entries }) =>
        Math.min(
          226 * STRETCH_MS,
          ...entries.filter(({ deletedAt }) => !deletedAt).map(({ occurredAt }) => occurredAt),
        );
      expect(periods).toHaveLength(ofType.filter((each) => began(each) < span.to).length);
      for (const { id, name, ...figures } of periods) {
        const owner = await account(id);
        expect(figures).toEqual(await read((sql) => ledgerTotals(sql, owner, span)));
      }
      const paper = ofType
        .flatMap(({ entries }) => entries)
        .filter(({ deletedAt, occurredAt }) => !deletedAt && span.from <= occurredAt && occurredAt < span.to);
      const sum = (side) =>
        paper.reduce((total, entry) => total + (entry.direction === side ? entry.amount : 0), 0);
      const totals = { totalIn: sum("in"), totalOut: sum("out"), entryCount: paper.length };
      expect(await read((sql) => typeTotals(sql, type, span))).toEqual(totals);
      const history = await reportOf({ kind: "history", scope: type }, { span });
      expect(history.rows).toHaveLength(paper.length);
      expect(history.totals).toEqual([totals.totalOut, totals.totalIn].map(english.money));
    }
  });
  await fc.assert(property, { numRuns: 60 });
});
