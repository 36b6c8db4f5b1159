import * as fc from "fast-check";
import { applyUndoable, undoBatch } from "@/lib/db/changes";
import { read } from "@/lib/db/core";
import { cashTotals, DAY_MS } from "@/lib/db/figures";
import { duplicatesPage, mergeParties, partyPage } from "@/lib/db/parties";
import { MODES } from "@/lib/ledger/modes";
import { ALL_TIME } from "@/lib/ledger/periods";
import { DIRECTIONS, PARTY_TYPES } from "@/lib/ledger/types";
import { checkLedger } from "@/lib/snapshot/check";
import { account, addEntry, addParty, emptyLedger } from "../support/ledger";

const merge = (from, into) => applyUndoable((batch) => mergeParties(batch, from, into));
const cashBook = () => read((sql) => cashTotals(sql, [ALL_TIME]));
/** What the party owes the owner, whichever side it is on. */
const owed = ({ type, balance }) => (type === "customer" ? balance : 0 - balance);

beforeEach(emptyLedger);

test("a merge keeps who owes whom and the Cash Book's totals, and Undo parts the two again", async () => {
  const party = fc.record({
    type: fc.constantFrom(...PARTY_TYPES),
    openingBalance: fc.integer({ min: -500, max: 500 }),
    phone: fc.constantFrom(null, "98765 43210", "91234 56789"),
    entries: fc.array(
      fc.record({
        direction: fc.constantFrom(...DIRECTIONS),
        amount: fc.integer({ min: 1, max: 500 }),
        mode: fc.constantFrom(...MODES),
        occurredAt: fc.nat(400).map((day) => day * DAY_MS),
      }),
    ),
  });
  const property = fc.asyncProperty(party, party, async (...papers) => {
    await emptyLedger();
    const ids = [];
    for (const { entries, ...fields } of papers) {
      ids.push(await addParty(fields));
      for (const entry of entries) await addEntry({ ...entry, partyId: ids.at(-1) });
    }
    const both = async () => (await Promise.all(ids.map(account))).map(({ updatedAt, ...rest }) => rest);
    const [before, totals] = [await both(), await cashBook()];

    const merging = await merge(...ids);
    const [gone, kept] = await both();
    expect([gone.deletedAt !== null, owed(kept), kept.entryCount]).toEqual([
      true,
      owed(before[0]) + owed(before[1]),
      totals[0].entryCount,
    ]);
    expect([await cashBook(), (await checkLedger()).verdict]).toEqual([totals, "sound"]);

    await undoBatch(merging);
    expect(await both()).toEqual(before);
  });
  await fc.assert(property, { numRuns: 40 });
});

test("possible duplicates are paired by phone, and by name across scripts", async () => {
  for (const fields of [
    { name: "Rahim Uddin" },
    { name: "Anil", phone: "98765 43210" },
    { name: "Meena" },
    { name: "রহিম উদ্দিন" },
    { name: "Sharma Tailors", phone: "+91 9876543210" },
  ])
    await addParty(fields);
  const pairs = await duplicatesPage({ limit: 20 });
  expect(pairs.map(({ likeness, parties }) => [likeness, ...parties.map(({ name }) => name)]).sort()).toEqual(
    [
      ["phone", "Anil", "Sharma Tailors"],
      ["sound", "Rahim Uddin", "রহিম উদ্দিন"],
    ],
  );
});

test("an archived party returns to the lists when it owes something again", async () => {
  const partyId = await addParty({ archivedAt: 1 });
  const listed = () =>
    read((sql) => partyPage(sql, { side: "customer", filter: "all", order: "name" }, { limit: 9 }));
  expect(await listed()).toEqual([]);
  await addEntry({ partyId });
  expect(await listed()).toMatchObject([{ id: partyId, archivedAt: null }]);
});
