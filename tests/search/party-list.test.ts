import * as fc from "fast-check";
import { read } from "@/lib/db/core";
import { partyGroups, readNameBook } from "@/lib/db/parties";
import { partyPage } from "@/lib/db/parties/party-list";
import { bookTotalsOf, PARTY_FILTERS, tallyOf, withFilter, withSide } from "@/lib/ledger/party-view";
import { PARTY_TYPES } from "@/lib/ledger/types";
import {
  addEntry,
  addParty,
  deleteParty,
  emptyLedger,
  restoreParty,
  saveParty,
  tamper,
} from "../support/ledger";
import { addNames, listAll, search } from "./listing";

beforeEach(emptyLedger);

const compare = (one, other) => (one < other ? -1 : Number(one > other));
const ORDERS = {
  recent: (one, other) => other.at - one.at || compare(other.id, one.id),
  largest: (one, other) => other.balance - one.balance || compare(other.id, one.id),
  name: (one, other) =>
    compare(one.name.toLowerCase(), other.name.toLowerCase()) || compare(one.id, other.id),
  idle: (one, other) => one.at - other.at || compare(one.id, other.id),
};
const sum = (parties) => parties.reduce((total, { balance }) => total + balance, 0);

const anyParty = fc.record({
  type: fc.constantFrom(...PARTY_TYPES),
  name: fc.constantFrom("Ravi", "ravi Das", "Anil Ravi", "Bhairavi", "Zoya", "रवि"),
  balance: fc.integer({ min: -2, max: 3 }),
  at: fc.integer({ min: 1, max: 4 }),
  deleted: fc.constantFrom(false, false, false, true),
});

async function fillBook(drawn) {
  await emptyLedger();
  const live = [];
  for (const party of drawn) {
    const id = await addParty({ type: party.type, name: party.name, openingBalance: party.balance - 7 });
    await addEntry({
      partyId: id,
      direction: party.type === "customer" ? "out" : "in",
      amount: 7,
      occurredAt: party.at,
    });
    if (party.deleted) await deleteParty(id);
    else live.push({ ...party, id });
  }
  return live;
}

test("every tab, filter, order and search lists and sums what a plain model does", async () => {
  const RANKS = { Ravi: 0, "ravi Das": 0, "Anil Ravi": 1, Bhairavi: 2 };
  await fc.assert(
    fc.asyncProperty(fc.array(anyParty, { minLength: 8, maxLength: 24 }), async (drawn) => {
      const live = await fillBook(drawn);
      const book = await read((sql) => partyGroups(sql));
      const suppliers = live.filter(({ type }) => type === "supplier");
      expect(bookTotalsOf(book)).toEqual({
        willGet: sum(live.filter(({ type, balance }) => type === "customer" && balance > 0)),
        willPay: sum(suppliers),
        advancesPaid: 0 - sum(suppliers.filter(({ balance }) => balance < 0)),
      });

      for (const scope of PARTY_TYPES.flatMap((side) =>
        PARTY_FILTERS.map((filter) => withFilter(side, filter)),
      )) {
        const passes = (balance) =>
          scope.filter === "all" || (scope.filter === "settled" ? balance === 0 : balance > 0);
        for (const [order, byOrder] of Object.entries(ORDERS)) {
          const sorted = [...live].sort(byOrder);
          const listed = sorted.filter(({ type, balance }) => type === scope.side && passes(balance));
          const exact = listed
            .filter(({ name }) => name in RANKS)
            .sort((one, other) => RANKS[one.name] - RANKS[other.name]);
          const similar = sorted.filter(({ name }) => name === "रवि");
          const ids = (parties) => parties.map(({ id }) => id);

          expect(ids((await listAll({ ...scope, order })).rows)).toEqual(ids(listed));
          expect(tallyOf(book, scope)).toEqual({ count: listed.length, balance: sum(listed) });
          const { rows, found } = await listAll({ ...scope, order, search: "ravi" });
          expect(ids(rows)).toEqual(ids([...exact, ...similar]));
          expect(tallyOf(found.exactGroups, scope)).toEqual({ count: exact.length, balance: sum(exact) });
          expect(found.similarCount).toBe(similar.length);
        }
      }
    }),
    { numRuns: 12 },
  );
});

test("no pair of tab and chip is always empty", () => {
  expect(withFilter("supplier", "owes-me")).toEqual({ side: "customer", filter: "owes-me" });
  expect(withFilter("customer", "i-owe")).toEqual({ side: "supplier", filter: "i-owe" });
  expect(withSide("supplier", "owes-me")).toEqual({ side: "supplier", filter: "all" });
  expect(withSide("supplier", "settled")).toEqual({ side: "supplier", filter: "settled" });
});

test.each(["A", "C", "D", "G"])("the pinned party %s stands first and only once", async (pinned) => {
  const names = [..."ABCDEFG"];
  const ids = {};
  for (const name of names) ids[name] = await addParty({ name });
  const { rows } = await listAll({ side: "customer", pinnedId: ids[pinned] });
  expect(rows.map(({ name }) => name)).toEqual([pinned, ...names.filter((name) => name !== pinned)]);
});

test("a search follows a rename, a delete and an undo", async () => {
  const id = await addParty({ name: "Ravi" });
  expect((await search("ravi")).exact).toEqual(["Ravi"]);
  await saveParty(id, { type: "customer", name: "Anil", phone: null, openingBalance: 0 });
  expect((await search("ravi")).exact).toEqual([]);
  await deleteParty(id);
  expect((await listAll({ search: "anil" })).found.exactCount).toBe(0);
  await restoreParty(id);
  expect((await search("अनिल")).similar).toEqual(["Anil"]);
});

test("names read during a write that fails are not kept", async () => {
  await addNames("Ravi");
  const failing = tamper(async (sql) => {
    await sql.run("DELETE FROM parties");
    await readNameBook(sql);
    throw new Error("disk full");
  });
  await expect(failing).rejects.toThrow("disk full");
  expect((await search("ravi")).exact).toEqual(["Ravi"]);
});

test("an entry changes a match's balance without the names being read again", async () => {
  const partyId = await addParty();
  const book = await read(readNameBook);
  await addEntry({ partyId, amount: 500 });
  expect((await listAll({ search: "ravi" })).rows[0].balance).toBe(500);
  expect(await read(readNameBook)).toBe(book);
});

test.each(Object.keys(ORDERS))("a later page in %s order seeks an index and sorts nothing", async (order) => {
  for (const filter of PARTY_FILTERS) {
    const plan = await read((sql) =>
      partyPage(
        { all: (statement, params) => sql.all(`EXPLAIN QUERY PLAN ${statement}`, params) },
        { side: "customer", filter, order },
        { after: { sortKey: 1, id: "a" }, limit: 20 },
      ),
    );
    expect(plan.map(({ detail }) => detail)).toEqual([
      expect.stringMatching(/INDEX parties_by_\w+ \(type=\? AND \(/),
    ]);
  }
});
