import * as fc from "fast-check";
import { MAX_AMOUNT } from "@/constants/limits";
import { read } from "@/lib/db/core";
import { ledgerPage, ledgerTotals } from "@/lib/db/entries";
import { cashTotals } from "@/lib/db/figures";
import { STRETCH_MS } from "@/lib/db/figures/stretches";
import { ALL_TIME } from "@/lib/ledger/periods";
import {
  account,
  deleteEntry,
  deleteParty,
  emptyLedger,
  restoreEntry,
  restoreParty,
  saveEntry,
  saveParty,
} from "../support/ledger";

// The real store is played against a paper book: plain lists, added up from the start every time.

const PARTY_IDS = ["a", "b", "c"];
const EDGE = 231 * STRETCH_MS;

/** Many entries share an instant, or fall on the edge of a stored day or stretch. */
const instants = fc.oneof(
  fc.constantFrom(EDGE - 1, EDGE, EDGE + 1, EDGE + 86_400_000, EDGE + STRETCH_MS),
  fc.integer({ min: EDGE - 3 * STRETCH_MS, max: EDGE + 3 * STRETCH_MS }),
);
const partyIds = fc.constantFrom(...PARTY_IDS);
const entryIds = fc.integer({ min: 0, max: 24 }).map(String);
const partyFields = fc.record({
  type: fc.constantFrom("customer", "supplier"),
  name: fc.constant("Party"),
  phone: fc.constant(null),
  openingBalance: fc.integer({ min: -9, max: 9 }),
});
const entryFields = fc.record({
  partyId: fc.option(partyIds),
  direction: fc.constantFrom("in", "out"),
  amount: fc.oneof({ weight: 9, arbitrary: fc.integer({ min: 1, max: 9 }) }, fc.constant(MAX_AMOUNT)),
  occurredAt: instants,
  note: fc.constantFrom("", "tea"),
});
const steps = fc.oneof(
  { weight: 10, arbitrary: fc.tuple(fc.constant("saveEntry"), entryIds, entryFields) },
  { weight: 4, arbitrary: fc.tuple(fc.constantFrom("deleteEntry", "restoreEntry"), entryIds) },
  { weight: 1, arbitrary: fc.tuple(fc.constant("saveParty"), partyIds, partyFields) },
  {
    weight: 2,
    arbitrary: fc.tuple(fc.constantFrom("deleteParty", "restoreParty", "restoreParty"), partyIds),
  },
);

const STORE = { saveEntry, deleteEntry, restoreEntry, saveParty, deleteParty, restoreParty };

/** Each step answers whether the book accepts it. */
function paperBook() {
  const parties = new Map();
  const entries = new Map();
  const partyIsLive = (id) => id === null || !parties.get(id).deleted;
  const isLive = (entry) => !entry.deleted && partyIsLive(entry.partyId);
  const put = (records, id, changes) => Boolean(records.set(id, { id, ...records.get(id), ...changes }));
  return {
    parties,
    /** Oldest first; a Map keeps the order of adding, and the sort is stable. */
    live: () => [...entries.values()].filter(isLive).sort((a, b) => a.occurredAt - b.occurredAt),
    saveEntry: (id, fields) =>
      partyIsLive(fields.partyId) &&
      (!entries.has(id) || isLive(entries.get(id))) &&
      put(entries, id, fields),
    deleteEntry: (id) => entries.has(id) && (!isLive(entries.get(id)) || put(entries, id, { deleted: true })),
    restoreEntry: (id) =>
      entries.has(id) && partyIsLive(entries.get(id).partyId) && put(entries, id, { deleted: false }),
    saveParty: (id, fields) => !parties.get(id)?.deleted && put(parties, id, fields),
    deleteParty: (id) => put(parties, id, { deleted: true }),
    restoreParty: (id) => put(parties, id, { deleted: false }),
  };
}

const total = (entries, direction) =>
  entries.reduce((sum, entry) => sum + (entry.direction === direction ? entry.amount : 0), 0);
const within = (entries, { from, to }) =>
  entries.filter(({ occurredAt }) => from <= occurredAt && occurredAt < to);
const flow = (entries) => ({
  totalIn: total(entries, "in"),
  totalOut: total(entries, "out"),
  entryCount: entries.length,
});

async function everyLine(party, filter) {
  const lines = [];
  for (;;) {
    const page = await read((sql) => ledgerPage(sql, party, filter, { after: lines.at(-1), limit: 3 }));
    if (page.length === 0) return lines.reverse().map(({ id, balance }) => [id, balance]);
    lines.push(...page);
  }
}

async function expectLedger(paper, entries, span) {
  const [credit, payment] = paper.type === "customer" ? ["out", "in"] : ["in", "out"];
  const balanceOf = (some) => paper.openingBalance + total(some, credit) - total(some, payment);
  const lineOf = (entry) => [entry.id, balanceOf(entries.slice(0, entries.indexOf(entry) + 1))];
  const party = await account(paper.id);

  expect(party).toMatchObject({ ...flow(entries), balance: balanceOf(entries) });
  expect(await everyLine(party, { span: ALL_TIME })).toEqual(entries.map(lineOf));
  expect(await everyLine(party, { span })).toEqual(within(entries, span).map(lineOf));
  expect(await everyLine(party, { span, search: "tea" })).toEqual(
    within(entries, span)
      .filter(({ note }) => note)
      .map(lineOf),
  );
  expect(await everyLine(party, { span, search: "0.05" })).toEqual(
    within(entries, span)
      .filter(({ amount }) => amount === 5)
      .map(lineOf),
  );
  const counts = Math.min(party.createdAt, entries[0]?.occurredAt ?? Infinity) < span.to;
  expect(await read((sql) => ledgerTotals(sql, party, span))).toEqual({
    ...flow(within(entries, span)),
    broughtForward: counts ? balanceOf(within(entries, { from: 0, to: span.from })) : 0,
    closing: counts ? balanceOf(within(entries, { from: 0, to: span.to })) : 0,
  });

  let paid = total(entries, payment);
  const credits = [
    {
      amount: paper.openingBalance,
      occurredAt: Math.min(party.createdAt, entries[0]?.occurredAt ?? Infinity),
    },
    ...entries.filter(({ direction }) => direction === credit),
  ];
  const unpaid = credits.find(({ amount }) => (paid -= amount) < 0);
  expect(party.dueSince).toBe(unpaid?.occurredAt ?? null);
}

test("after any adds, edits, moves, deletes and undos, every figure agrees with a paper book", async () => {
  let now = EDGE;
  jest.spyOn(Date, "now").mockImplementation(() => (now += 10));
  const spans = fc.tuple(instants, instants).map(([a, b]) => ({ from: Math.min(a, b), to: Math.max(a, b) }));
  await fc.assert(
    fc.asyncProperty(
      partyFields,
      fc.array(steps, { maxLength: 60, size: "max" }),
      spans,
      async (first, played, span) => {
        await emptyLedger();
        const book = paperBook();
        for (const [step, ...values] of [...PARTY_IDS.map((id) => ["saveParty", id, first]), ...played]) {
          const outcome = await STORE[step](...values).then(
            () => "accepted",
            (failure) => failure.name,
          );
          expect(outcome).toBe(book[step](...values) ? "accepted" : "Refusal");
        }
        const live = book.live();
        for (const party of book.parties.values()) {
          await expectLedger(
            party,
            live.filter(({ partyId }) => partyId === party.id),
            span,
          );
        }
        expect(await read((sql) => cashTotals(sql, [ALL_TIME, span]))).toMatchObject([
          flow(live),
          flow(within(live, span)),
        ]);
      },
    ),
    { numRuns: 100 },
  );
});
