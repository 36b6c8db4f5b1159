import { backUpIfDue, backUpNow } from "@/lib/backup/schedule";
import { deletedPage, undoBatch } from "@/lib/db/changes";
import { read, readRevision } from "@/lib/db/core";
import { checkLedger } from "@/lib/snapshot/check";
import { dailyUpkeep } from "@/lib/snapshot/upkeep";
import { freshPhoneAndDatabase, setUpAndBackUp } from "../support/backup";
import { RECORD } from "../support/firebase";
import {
  account,
  addEntry,
  addParty,
  deleteEntry,
  deleteNote,
  deleteParty,
  restoreEntry,
  restoreParty,
  saveEntry,
} from "../support/ledger";
import { addNote } from "../support/reminders";
import { everyRow, openText, SAMPLE_TEXT, SUNITA } from "./support";

const DAY = 86_400_000;
const START = Date.UTC(2027, 0, 6, 12);

const setDay = (day) => jest.spyOn(Date, "now").mockReturnValue(START + day * DAY);
const deletedIds = async () => (await read((sql) => deletedPage(sql, { limit: 100 }))).map(({ id }) => id);
const weekFrom = (first) => Array.from({ length: 7 }, (_, index) => first + index);

async function openOn(...days) {
  for (const day of days) {
    setDay(day);
    await dailyUpkeep();
  }
}

async function deletedEntry() {
  const id = await addEntry();
  await deleteEntry(id);
  return id;
}

let firebase;
beforeEach(async () => {
  setDay(0);
  firebase = await freshPhoneAndDatabase();
});

test("a deleted record goes, with its earlier values, on the seventh day of use after its 30 days", async () => {
  const partyId = await addParty();
  const [kept, withParty, note] = [await addEntry(), await addEntry({ partyId }), await addNote()];
  for (const id of [kept, withParty]) await saveEntry(id, { amount: 7 });
  await deleteParty(partyId);
  await deleteNote(note.id);
  setDay(1);
  const later = await deletedEntry();
  const revision = await read(readRevision);

  await openOn(...weekFrom(23), 30, 30, 31, 32, 33, 34, 35, 35);
  expect(await deletedIds()).toHaveLength(3);
  await openOn(50);
  expect(await deletedIds()).toEqual([later]);
  await openOn(51);
  const { parties, entries, notes, history, batches } = await everyRow();
  expect([parties, notes, batches]).toEqual([[], [], []]);
  expect(entries).toMatchObject([{ id: kept }]);
  // Of the others, only that they were deleted.
  expect(
    history.map(({ record_id, deed, party_id, earlier }) => [record_id, deed, party_id, earlier]),
  ).toEqual([
    [kept, "edited", null, '{"amount":100}'],
    ...[partyId, note.id, later].map((id) => [id, "deleted", null, "{}"]),
  ]);
  expect(await read(readRevision)).toBe(revision);
  expect((await checkLedger()).verdict).toBe("sound");
  await expect(restoreParty(partyId)).rejects.toThrow("rules.purged");
  await openOn(52);
  expect((await everyRow()).expiry_days).toEqual([]);
});

test.each([
  ["a year ahead, once", [365, 1]],
  ["a year ahead after a week of use", [...weekFrom(1), 372, 8]],
  ["ahead for six days, twice over", [365, 366, 367, 368, 369, 370, 7, 373, 374, 375, 376, 377, 378]],
  ["jumping between two days", [365, 366, 365, 366, 365, 366, 365, 366]],
])("a clock that is %s purges nothing", async (_, days) => {
  const id = await deletedEntry();
  await openOn(...days);
  expect(await deletedIds()).toEqual([id]);
});

test("a deletion made while the clock was years behind outlasts the clock's correction", async () => {
  await openOn(...weekFrom(0));
  setDay(-2000);
  const id = await deletedEntry();
  await openOn(7, 8, 9);
  expect(await deletedIds()).toEqual([id]);
});

test("putting back and deleting again starts the count afresh", async () => {
  const id = await deletedEntry();
  await openOn(30, 31, 32, 33, 34, 35);
  await restoreEntry(id);
  await deleteEntry(id);
  await openOn(70);
  expect(await deletedIds()).toEqual([id]);
});

test("an old copy's deleted records are not purged as it is opened", async () => {
  await openOn(...weekFrom(100));
  await openText(SAMPLE_TEXT);
  await openOn(107);
  expect(await deletedIds()).toContain(SUNITA);
});

test("a backup purges nothing early, and carries what is deleted", async () => {
  const partyId = await addParty();
  await addEntry({ partyId, amount: 300 });
  await setUpAndBackUp();
  const deletion = await deleteParty(partyId);
  await backUpIfDue("leaving");
  await addEntry();
  await backUpIfDue("leaving");
  expect(firebase.get(RECORD).parties).toMatchObject([{ id: partyId, deleted: true }]);
  await undoBatch(deletion);
  expect((await account(partyId)).balance).toBe(300);
});

test("with backup on, nothing goes until a backup has succeeded", async () => {
  await setUpAndBackUp();
  const id = await deletedEntry();
  firebase.offline = true;
  await openOn(...weekFrom(30));
  await backUpNow();
  expect(await deletedIds()).toEqual([id]);
  firebase.offline = false;
  await backUpNow();
  expect(await deletedIds()).toEqual([]);
});

test("Recently deleted lists a party once for all that went with it, and pages through equal times", async () => {
  const partyId = await addParty();
  const earlier = await addEntry({ partyId });
  await Promise.all([
    addEntry({ partyId }),
    addEntry({ partyId }),
    deleteEntry(earlier),
    deleteParty(partyId),
  ]);
  for (let count = 0; count < 4; count += 1) await deletedEntry();
  await deleteNote((await addNote()).id);
  const rows = [];
  for (let page = 0; page < 5; page += 1) {
    rows.push(...(await read((sql) => deletedPage(sql, { after: rows.at(-1), limit: 2 }))));
  }
  expect(new Set(rows.map(({ id }) => id)).size).toBe(7);
  expect(rows).toHaveLength(7);
  expect(rows[0]).toMatchObject({ list: "parties", id: partyId, entryCount: 2 });
  expect(rows.find(({ id }) => id === earlier)).toMatchObject({ list: "entries", partyName: "Ravi Stores" });
  expect(rows.find(({ list }) => list === "notes").title).toBe("Rent");
});
