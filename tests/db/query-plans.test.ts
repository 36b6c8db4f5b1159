import { undoBatch } from "@/lib/db/changes";
import { read } from "@/lib/db/core";
import { cashOverview, cashPage, frequentNotes, ledgerPage, ledgerTotals } from "@/lib/db/entries";
import { liveFile } from "@/lib/db/files";
import { partyChangesPage } from "@/lib/db/parties";
import { ALL_TIME, daySpan } from "@/lib/ledger/periods";
import { openDatabaseAsync, probe } from "../support/expo-sqlite";
import {
  account,
  addCount,
  addEntry,
  addParty,
  deleteEntry,
  deleteParty,
  emptyLedger,
  saveEntry,
} from "../support/ledger";

/** Tables that grow with the book. */
const GROWING =
  /^(SCAN|SEARCH) (entries|parties|party_stretches|day_totals|history|batches|drawer|counted)\b/;

/** The tables that `job` reads from end to end. */
async function scansOf(job) {
  const statements = new Set();
  probe.beforeStatement = (statement) => statements.add(statement);
  await job().finally(() => (probe.beforeStatement = undefined));
  const database = await openDatabaseAsync((await liveFile()).name);
  const steps = [];
  for (const statement of statements) {
    // An explained write counts as under way until it is finalized.
    const explained = await database.prepareAsync(`EXPLAIN QUERY PLAN ${statement}`);
    const plan = await (await explained.executeAsync()).getAllAsync();
    await explained.finalizeAsync();
    steps.push(...plan.map(({ detail }) => detail).filter((detail) => GROWING.test(detail)));
  }
  expect(steps).not.toEqual([]);
  // An automatic index is built by a scan, and a search by `max` alone names no key.
  const scans = steps.filter((step) => /^SCAN|AUTOMATIC/.test(step));
  return { steps, scans: [...new Set(scans.map((step) => GROWING.exec(step)[2]))].sort() };
}

async function rowsAndQueries(job) {
  probe.beforeStatement = jest.fn();
  const rows = await job();
  const count = probe.beforeStatement.mock.calls.length;
  probe.beforeStatement = undefined;
  return [rows.length, count];
}

const NOW = Date.now();
const PAGE = { limit: 20 };
let party, entryId;

beforeEach(async () => {
  await emptyLedger();
  const partyId = await addParty();
  entryId = await addEntry({ partyId, note: "tea", occurredAt: NOW });
  await saveEntry(entryId, { amount: 7 });
  party = await account(partyId);
});

const searchedLedger = () => read((sql) => ledgerPage(sql, party, { span: ALL_TIME, search: "tea" }, PAGE));
const cashBook = () => read((sql) => cashPage(sql, ALL_TIME, PAGE));

/** To keep the book under 2^53. The parties are read only when the days leave too little room. */
const OF_A_WRITE = ["day_totals", "parties"];

// A scan of entries below runs in key order, to a LIMIT.
test.each([
  ["adding an entry", () => addEntry({ partyId: party.id }), OF_A_WRITE],
  ["editing it, and undoing that", () => saveEntry(entryId, { occurredAt: 5 }).then(undoBatch), OF_A_WRITE],
  ["deleting it, and undoing that", () => deleteEntry(entryId).then(undoBatch), OF_A_WRITE],
  ["deleting a party, and undoing that", () => deleteParty(party.id).then(undoBatch), OF_A_WRITE],
  ["a ledger's totals", () => read((sql) => ledgerTotals(sql, party, daySpan(NOW))), []],

  ["its search", searchedLedger, []],
  ["its changes", () => read((sql) => partyChangesPage(sql, party.id, PAGE)), []],
  ["a page of the Cash Book", cashBook, []],
  ["its first and last entry", () => read((sql) => cashOverview(sql, ALL_TIME, daySpan(NOW))), ["entries"]],
  [
    "the latest notes",
    () => read((sql) => frequentNotes(sql, { partyId: party.id, direction: "out", note: "" })),
    ["entries"],
  ],
])("%s scans only what it is meant to", async (_, job, meant) => {
  expect((await scansOf(job)).scans).toEqual(meant);
});

test("a searched ledger reaches entries only through its party, in as many queries for 20 rows as for one", async () => {
  const { steps } = await scansOf(searchedLedger);
  for (const step of steps.filter((step) => step.includes(" entries ")))
    expect(step).toContain("entries_by_party");

  const [, forOne] = await rowsAndQueries(searchedLedger);
  for (let more = 0; more < 19; more += 1)
    await addEntry({ partyId: party.id, note: "tea", occurredAt: NOW - more });
  party = await account(party.id);
  expect(await rowsAndQueries(searchedLedger)).toEqual([20, forOne]);
});

test("the Cash Book works out 20 counts in as many queries as two, and scans nothing for them", async () => {
  const countOn = (daysAgo) => addCount({ occurredAt: NOW - daysAgo * 86_400_000 });
  await deleteEntry(entryId);
  for (const day of [0, 1]) await countOn(day);
  const [, forTwo] = await rowsAndQueries(cashBook);
  for (let day = 2; day < 20; day += 1) await countOn(day);
  expect(await rowsAndQueries(cashBook)).toEqual([20, forTwo]);
  expect((await scansOf(cashBook)).scans).toEqual([]);
});
