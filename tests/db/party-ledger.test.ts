import { MAX_AMOUNT } from "@/constants/limits";
import { read, readRevision } from "@/lib/db/core";
import { frequentNotes, ledgerPage, ledgerTotals } from "@/lib/db/entries";
import { findEntry } from "@/lib/db/entries/entries";
import { openingIsDue } from "@/lib/ledger/balance";
import { ALL_TIME } from "@/lib/ledger/periods";
import {
  account,
  addEntry,
  addParty,
  deleteEntry,
  deleteParty,
  emptyLedger,
  restoreEntry,
  restoreParty,
  saveEntry,
  saveParty,
  tamper,
} from "../support/ledger";

const january = (day) => Date.UTC(2027, 0, day, 10);

async function lines(partyId, filter = {}) {
  const party = await account(partyId);
  const page = await read((sql) => ledgerPage(sql, party, { span: ALL_TIME, ...filter }, { limit: 100 }));
  return page.reverse();
}
const running = async (partyId, filter) => (await lines(partyId, filter)).map(({ balance }) => balance);

async function edit(id, changes) {
  const { partyId, direction, amount, occurredAt, note } = await read((sql) => findEntry(sql, id));
  await saveEntry(id, { partyId, direction, amount, occurredAt, note, ...changes });
}

let partyId;
const gave = (amount, fields) => addEntry({ partyId, direction: "out", amount, ...fields });
const got = (amount, fields) => addEntry({ partyId, direction: "in", amount, ...fields });

beforeEach(async () => {
  await emptyLedger();
  partyId = await addParty();
});
afterEach(() => jest.restoreAllMocks());

test("Gave 0.70 and 0.10, then Got 0.80, is settled", async () => {
  await gave(70);
  await gave(10);
  await got(80);
  expect((await account(partyId)).balance).toBe(0);
});

test("entries at one time keep their order through an edit, even if the clock goes back", async () => {
  const occurredAt = january(6);
  const clock = jest.spyOn(Date, "now").mockReturnValue(occurredAt);
  const first = await gave(1000, { occurredAt });
  await got(500, { occurredAt });
  clock.mockReturnValue(occurredAt - 60_000);
  await got(250, { occurredAt });
  await edit(first, { note: "rice" });
  expect(await running(partyId)).toEqual([1000, 500, 250]);
});

test("a back-dated entry changes the running balances after it, and so does deleting it", async () => {
  await gave(500, { occurredAt: january(10) });
  const earlier = await got(200, { occurredAt: january(5) });
  expect(await running(partyId)).toEqual([-200, 300]);
  await deleteEntry(earlier);
  expect(await running(partyId)).toEqual([500]);
});

test("the opening balance comes before an entry that is dated earlier", async () => {
  partyId = await addParty({ openingBalance: 1000 });
  await gave(200, { occurredAt: Date.now() - 7 * 86_400_000 });
  const party = await account(partyId);
  expect(await running(partyId)).toEqual([1200]);
  expect(await read((sql) => ledgerTotals(sql, party, ALL_TIME))).toMatchObject({
    broughtForward: 1000,
    closing: 1200,
  });
});

test("an overpayment is saved, as an advance", async () => {
  await gave(300);
  await got(500);
  expect((await account(partyId)).balance).toBe(-200);
});

test("one id saved twice is one entry, and is not marked as edited", async () => {
  const fields = { partyId, direction: "out", amount: 100, occurredAt: january(6), note: "" };
  await Promise.all([saveEntry("same", fields), saveEntry("same", fields)]);
  const [entry, ...others] = await lines(partyId);
  expect(others).toEqual([]);
  expect(entry.updatedAt).toBe(entry.createdAt);
});

test("an edit marks the entry, and an undone delete does not", async () => {
  const [edited, undone] = [await gave(1), await gave(2)];
  await edit(edited, { amount: 5 });
  await deleteEntry(undone);
  await restoreEntry(undone);
  expect((await lines(partyId)).map((line) => line.updatedAt > line.createdAt)).toEqual([true, false]);
});

test("an edit shows even if the clock was put back, and one that changes nothing does not", async () => {
  const [edited, untouched] = [await gave(1), await gave(2)];
  jest.spyOn(Date, "now").mockReturnValue(january(-900));
  await edit(edited, { note: "rice" });
  await edit(untouched, {});
  expect((await lines(partyId)).map((line) => line.updatedAt - line.createdAt)).toEqual([1, 0]);
});

test("a save names its cause when the entry was deleted, or its party is no longer stored", async () => {
  const entry = await gave(500);
  await expect(edit(entry, { partyId: "purged" })).rejects.toMatchObject({ key: "rules.partyGone" });
  await deleteEntry(entry);
  await expect(edit(entry, { amount: 7 })).rejects.toMatchObject({ key: "rules.entryGone" });
  await restoreEntry(entry);
  expect(await running(partyId)).toEqual([500]);
});

test("a party comes back without the entries that were deleted before it", async () => {
  jest.spyOn(Date, "now").mockReturnValue(january(6));
  await gave(500);
  const mistake = await gave(900);
  await deleteEntry(mistake);
  await deleteParty(partyId);
  await expect(gave(1)).rejects.toMatchObject({ key: "rules.partyGone" });
  await expect(restoreEntry(mistake)).rejects.toMatchObject({ key: "rules.partyGone" });
  await restoreParty(partyId);
  expect(await running(partyId)).toEqual([500]);
});

test("a search finds notes and exact amounts, with the true running balances", async () => {
  await gave(125000, { occurredAt: january(1), note: "Basmati RICE" });
  await got(50000, { occurredAt: january(2), note: "100% paid" });
  await gave(1250, { occurredAt: january(3), note: "rice\nand oil" });
  expect(await running(partyId, { search: "rice" })).toEqual([125000, 76250]);
  expect(await running(partyId, { search: "oil  RICE" })).toEqual([76250]);
  expect(await running(partyId, { search: "১,২৫০" })).toEqual([125000]);
  expect(await running(partyId, { search: "%" })).toEqual([75000]);
});

test("due since is the oldest credit that payments have not covered", async () => {
  partyId = await addParty({ openingBalance: 100 });
  const since = async () => {
    const party = await account(partyId);
    return openingIsDue(party) ? "opening" : party.dueSince;
  };
  await gave(500, { occurredAt: january(1) });
  await gave(300, { occurredAt: january(200) });
  expect(await since()).toBe("opening");
  await got(599, { occurredAt: january(201) });
  expect(await since()).toBe(january(1));
  await got(1, { occurredAt: january(202) });
  expect(await since()).toBe(january(200));
  await got(300, { occurredAt: january(203) });
  expect(await since()).toBeNull();
});

test("usual notes put this party's repeated ones first, keep to the direction, and narrow by what is typed", async () => {
  for (const note of ["Tea", "Tea", "tea", "Rent"]) await addEntry({ note });
  for (const note of ["Rice", "Rice", "Bill 17"]) await gave(1, { note });
  await got(1, { note: "Part payment" });
  const offered = (note) => read((sql) => frequentNotes(sql, { partyId, direction: "out", note }));
  expect(await offered("")).toEqual(["Rice", expect.stringMatching(/^tea$/i), "Bill 17", "Rent"]);
  expect(await offered("r")).toEqual(["Rice", "Rent"]);
  expect(await offered("Rice")).toEqual([]);
});

test("a save that would take a total past 2^53 is refused, and changes nothing", async () => {
  await gave(1, { occurredAt: january(1) });
  await tamper((sql) =>
    sql.run("UPDATE day_totals SET total_out = ?", [Number.MAX_SAFE_INTEGER - MAX_AMOUNT]),
  );
  await gave(MAX_AMOUNT, { occurredAt: january(5) });
  const revision = await read(readRevision);
  const tooLarge = { key: "rules.totalTooLarge" };
  await expect(gave(1, { occurredAt: january(5) })).rejects.toMatchObject(tooLarge);
  await expect(
    saveParty("new", { type: "customer", name: "B", phone: null, openingBalance: 1 }),
  ).rejects.toMatchObject(tooLarge);
  expect(await running(partyId)).toEqual([1, 1 + MAX_AMOUNT]);
  expect(await read(readRevision)).toBe(revision);
});
