import * as fc from "fast-check";
import { applyUndoable, markRecords, putRecords, undoBatch } from "@/lib/db/changes";
import { commits, read, valuesOf } from "@/lib/db/core";
import { ENTRY_FIELDS, ENTRY_KEEPER, findEntryWithEdits } from "@/lib/db/entries";
import { findEntry } from "@/lib/db/entries/entries";
import { PARTY_KEEPER, partyChangesPage } from "@/lib/db/parties";
import { preferences } from "@/lib/db/settings";
import { checkLedger } from "@/lib/snapshot/check";
import { everyRow } from "../storage/support";
import {
  account,
  addEntry,
  addParty,
  deleteEntry,
  emptyLedger,
  entryWith,
  saveEntry,
  saveParty,
  tamper,
} from "../support/ledger";

const edits = async (id) => (await read((sql) => findEntryWithEdits(sql, id))).edits;
const fieldsOf = (entry) => valuesOf(ENTRY_FIELDS, entry);

async function changesOf(partyId) {
  const rows = [];
  for (;;) {
    const page = await read((sql) => partyChangesPage(sql, partyId, { after: rows.at(-1), limit: 2 }));
    if (page.length === 0) return rows.reverse().map(({ list, deed, earlier }) => [list, deed, earlier]);
    rows.push(...page);
  }
}

/** What the owner can see of the ledger. */
async function liveLedger() {
  const { parties, entries } = await everyRow();
  const live = (rows) => rows.filter((row) => row.deleted_at === null).map(({ updated_at, ...row }) => row);
  return [live(parties), live(entries)];
}

let ravi, anil;
beforeEach(async () => {
  let now = Date.UTC(2027, 0, 7);
  jest.spyOn(Date, "now").mockImplementation(() => (now += 10));
  await emptyLedger();
  [ravi, anil] = [await addParty(), await addParty({ name: "Anil" })];
});

test("every version of an entry can be read back, in order, whatever the clock does", async () => {
  const change = fc.record(
    {
      partyId: fc.constantFrom(null, ravi, anil),
      direction: fc.constantFrom("in", "out"),
      amount: fc.integer({ min: 1, max: 3 }),
      occurredAt: fc.integer({ min: 0, max: 2 }),
      note: fc.constantFrom("", "tea"),
    },
    { requiredKeys: [] },
  );
  await fc.assert(
    fc.asyncProperty(fc.array(fc.tuple(change, fc.nat(1000))), async (changes) => {
      const id = await addEntry();
      const versions = [fieldsOf(await read((sql) => findEntry(sql, id)))];
      for (const [fields, clock] of changes) {
        Date.now.mockReturnValue(clock);
        await saveEntry(id, fields);
        const version = { ...versions[0], ...fields };
        if (JSON.stringify(version) !== JSON.stringify(versions[0])) versions.unshift(version);
      }
      const kept = await edits(id);
      expect(kept.map(({ was }) => fieldsOf(was))).toEqual(versions.slice(1));
      expect(kept.map(({ became }) => fieldsOf(became))).toEqual(versions.slice(0, -1));
    }),
    { numRuns: 40 },
  );
});

test("adding stores an entry once, and an edit only the values that it replaced", async () => {
  const id = await addEntry({ partyId: ravi, amount: 74_000, note: "basmati" });
  await saveEntry(id, { partyId: ravi, amount: 99_900, note: "basmati" });
  const { history, batches } = await everyRow();
  expect(history).toMatchObject([{ record_id: id, earlier: '{"amount":74000}' }]);
  expect(JSON.stringify(batches)).not.toContain("basmati");
});

test("a party's changes list edits, moves and deletions of its entries, and its own", async () => {
  const id = await addEntry({ partyId: ravi, amount: 740 });
  await saveEntry(id, { amount: 999 });
  await saveParty(ravi, { name: "Ravi", type: "supplier", openingBalance: 5 });
  await deleteEntry(await addEntry({ partyId: ravi }));
  await saveEntry(id, { partyId: anil });
  await saveEntry(id, { note: "oil" });
  const moved = ["entries", "edited", { partyId: ravi }];
  expect(await changesOf(ravi)).toEqual([
    ["entries", "edited", { amount: 740 }],
    ["parties", "edited", { name: "Ravi Stores", type: "customer", openingBalance: 0 }],
    ["entries", "deleted", {}],
    moved,
  ]);
  expect(await changesOf(anil)).toEqual([moved, ["entries", "edited", { note: "" }]]);
});

test("a commit announces the tables that it touched, and one that changes nothing announces none", async () => {
  const told = [];
  const stop = commits.listen((tables) => told.push([...tables].sort()));
  const id = await addEntry();
  await saveEntry(id, { partyId: ravi });
  await saveEntry(id, { partyId: ravi });
  await preferences.save({ theme: "dark" });
  await preferences.save({ language: "bn" });
  stop();
  expect(told).toEqual([
    ["entries", "revision"],
    ["entries", "history", "parties", "revision"],
    ["settings"],
    ["revision", "settings"],
  ]);
});

describe("a batch of several changes", () => {
  const NEW = { partyId: "new", direction: "in", amount: 9, occurredAt: 1, note: "" };
  let moved, dropped, before;

  const mixedBatch = (last = async () => undefined) =>
    applyUndoable(async (batch) => {
      await putRecords(batch, PARTY_KEEPER, [
        { id: "new", type: "supplier", name: "New", phone: null, openingBalance: 3 },
        { id: ravi, openingBalance: 70 },
      ]);
      await markRecords(batch, ENTRY_KEEPER, "deleted", [dropped]);
      await putRecords(batch, ENTRY_KEEPER, [
        { ...entryWith(NEW), id: "a" },
        { ...entryWith(NEW), id: "b" },
        { id: moved, partyId: ravi },
      ]);
      await putRecords(batch, ENTRY_KEEPER, [{ id: moved, partyId: "new", amount: 1 }]);
      await markRecords(batch, PARTY_KEEPER, "deleted", [anil]);
      await last(batch);
    });

  beforeEach(async () => {
    [moved, dropped] = [await addEntry({ partyId: anil }), await addEntry({ partyId: anil })];
    await addEntry({ partyId: anil });
    before = await liveLedger();
  });

  test("is undone as one, once, and the undoing can be undone", async () => {
    const done = await mixedBatch();
    const after = await liveLedger();
    expect((await account("new")).balance).toBe(20);
    const undone = await undoBatch(done);
    expect(await liveLedger()).toEqual(before);
    await expect(undoBatch(done)).rejects.toThrow("rules.tooLateToUndo");
    await undoBatch(undone);
    expect(await liveLedger()).toEqual(after);
    expect((await checkLedger()).verdict).toBe("sound");
  });

  test("changes nothing if its last change is refused", async () => {
    const rows = await everyRow();
    const refused = (batch) => putRecords(batch, ENTRY_KEEPER, [{ id: "a", partyId: anil }]);
    await expect(mixedBatch(refused)).rejects.toThrow("rules.partyGone");
    expect(await everyRow()).toEqual(rows);
  });

  test.each([
    ["an edit of the same field", () => saveParty(ravi, { openingBalance: 71 })],
    ["an entry on a party that it added", () => addEntry({ partyId: "new" })],
  ])("is not undone over %s", async (_, later) => {
    const done = await mixedBatch();
    await later();
    const rows = await everyRow();
    await expect(undoBatch(done)).rejects.toThrow("rules.changedSince");
    expect(await everyRow()).toEqual(rows);
  });

  test("keeps a later edit of another field when it is undone", async () => {
    const done = await mixedBatch();
    await saveParty(ravi, { name: "Renamed" });
    await undoBatch(done);
    expect(await account(ravi)).toMatchObject({ name: "Renamed", openingBalance: 0 });
  });
});

test("Check my ledger finds history whose record has vanished", async () => {
  await saveParty(anil, { name: "Anil Tea" });
  await tamper((sql) => sql.run("DELETE FROM parties WHERE id = ?", [anil]));
  expect((await checkLedger()).verdict).toBe("damaged");
});
