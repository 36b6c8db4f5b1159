import { keepBoth, undoKeepBoth } from "@/lib/backup/configure";
import { credentialsFor } from "@/lib/backup/credentials";
import { fetchBackup } from "@/lib/backup/download";
import { backUpNow } from "@/lib/backup/schedule";
import { apply } from "@/lib/db/changes";
import { read } from "@/lib/db/core";
import { findEntryWithEdits } from "@/lib/db/entries";
import { mergeParties } from "@/lib/db/parties";
import { preferences } from "@/lib/db/settings";
import { checkLedger } from "@/lib/snapshot/check";
import { dailyUpkeep } from "@/lib/snapshot/upkeep";
import {
  ENTRY_IDS,
  everyRow,
  manyEntries,
  openText,
  RAVI,
  sample,
  SAMPLE_TEXT,
  savedRecords,
} from "../storage/support";
import {
  ACCESS,
  amounts,
  anotherPhone,
  compareBackup,
  health,
  joinBackup,
  reinstall,
  setUpAndBackUp,
  shareDatabase,
} from "../support/backup";
import { probe } from "../support/expo-sqlite";
import { RECORD } from "../support/firebase";
import { connectFirebase } from "../support/firebase-adapter";
import {
  account,
  addEntry,
  addParty,
  deleteEntry,
  deleteParty,
  restoreEntry,
  restoreParty,
  saveEntry,
  saveParty,
} from "../support/ledger";

const DAY = 86_400_000;
const other = anotherPhone();

let firebase, now, ravi, entry;
beforeEach(async () => {
  now = Date.UTC(2027, 0, 6);
  jest.spyOn(Date, "now").mockImplementation(() => (now += 1));
  firebase = await shareDatabase({ reinstall, connectFirebase }, other);
  ravi = await addParty();
  entry = await addEntry({ partyId: ravi, amount: 100 });
  await setUpAndBackUp();
  await other.restoreBackup();
});
afterEach(() => (probe.beforeStatement = undefined));

async function takeOther() {
  await other.backUpNow();
  await joinBackup();
  expect((await checkLedger()).verdict).toBe("sound");
}

async function versions(id = entry) {
  const { amount, edits } = await read((sql) => findEntryWithEdits(sql, id));
  return [amount, ...edits.map(({ was }) => was.amount)];
}

async function passDays(phone, days) {
  for (let day = 0; day < days; day += 1) {
    now += DAY;
    await phone.dailyUpkeep();
  }
}

test("the comparison names what only each side has", async () => {
  await addEntry({ partyId: ravi, amount: 300 });
  await saveEntry(entry, { note: "rice" });
  await deleteEntry(await addEntry());
  await other.addEntry({ partyId: await other.addParty({ name: "Anil" }), amount: 5000 });
  await other.preferences.save({ shopName: "Maa Stores" });
  await other.backUpNow();
  expect(await compareBackup()).toMatchObject({
    mine: {
      count: 2,
      settings: false,
      latest: [{ deed: "edited" }, { deed: "added", record: { amount: 300 }, partyName: "Ravi Stores" }],
    },
    theirs: {
      count: 2,
      settings: true,
      latest: [{ record: { amount: 5000 }, partyName: "Anil" }, { list: "parties" }],
    },
  });
});

test.each([
  ["the other phone's", [saveEntry, other.saveEntry]],
  ["this phone's", [other.saveEntry, saveEntry]],
])("the later edit, %s, wins, and the earlier is in the history", async (_, [first, second]) => {
  await first(entry, { amount: 150 });
  await second(entry, { amount: 200 });
  await takeOther();
  expect([await versions(), (await account(ravi)).balance]).toEqual([[200, 150, 100], 200]);
});

test("an edit made after seeing the other wins, whatever its clock says", async () => {
  await saveEntry(entry, { amount: 150 });
  await backUpNow();
  await other.restoreBackup();
  now -= 400 * DAY;
  await other.saveEntry(entry, { amount: 200 });
  await takeOther();
  expect(await versions()).toEqual([200, 150, 100]);
});

test("edits of different fields both stand, unless the fields mean something only together", async () => {
  await saveParty(ravi, { openingBalance: 700 });
  await saveEntry(entry, { partyId: null, note: "rice" });
  await other.saveParty(ravi, { remindedAt: 5 });
  await other.saveEntry(entry, { mode: "credit" });
  await takeOther();
  expect(await account(ravi)).toMatchObject({ openingBalance: 700, remindedAt: 5 });
  expect((await savedRecords()).entries).toMatchObject([{ partyId: ravi, mode: "credit", note: "rice" }]);
});

test("a deletion stays, over a later edit too, until a phone that knew of it puts the record back", async () => {
  await other.deleteEntry(entry);
  await saveEntry(entry, { amount: 150 });
  await takeOther();
  expect([await amounts(), await versions()]).toEqual([[], [150, 100]]);
  await other.restoreEntry(entry);
  await takeOther();
  expect(await amounts()).toEqual([150]);
});

test("new entries of a party that the other side deleted are warned of, and come back with it for 30 days", async () => {
  await deleteParty(ravi);
  now += 25 * DAY;
  await other.addEntry({ partyId: ravi, amount: 5000 });
  await other.backUpNow();
  expect((await compareBackup()).stranded).toBe(1);
  await takeOther();
  await backUpNow();
  expect(await amounts()).toEqual([]);
  await passDays({ dailyUpkeep }, 29);
  await restoreParty(ravi);
  expect(await amounts()).toEqual([100, 5000]);
});

test("a merge holds beside the other phone's edit, and one into a party that is gone is warned of", async () => {
  const twin = await addParty({ name: "Ravi Store", openingBalance: 40 });
  await backUpNow();
  await other.restoreBackup();
  await apply((batch) => mergeParties(batch, ravi, twin));
  await other.saveEntry(entry, { amount: 150 });
  await other.deleteParty(twin);
  await other.backUpNow();
  expect((await compareBackup()).stranded).toBe(1);
  await other.restoreParty(twin);
  await other.backUpNow();
  expect((await compareBackup()).stranded).toBe(0);
  await takeOther();
  expect((await account(twin)).balance).toBe(190);
});

test("the other phone's entries end a promise and an archiving, and Undo brings both back", async () => {
  const settled = await addParty({ name: "Anil" });
  await backUpNow();
  await other.restoreBackup();
  await saveParty(ravi, { promisedOn: "2027-01-09" });
  await saveParty(settled, { archivedAt: 5 });
  await other.addEntry({ partyId: ravi, direction: "in", amount: 100 });
  await other.addEntry({ partyId: settled });
  const marks = async () => [(await account(ravi)).promisedOn, (await account(settled)).archivedAt];
  await takeOther();
  expect(await marks()).toEqual([null, null]);
  await undoKeepBoth();
  expect(await marks()).toEqual(["2027-01-09", 5]);
});

test.each([
  ["entry", () => other.deleteEntry(entry), () => restoreEntry(entry)],
  ["party", () => other.deleteParty(ravi), () => restoreParty(ravi)],
])(
  "a phone that slept through the purge of an %s does not bring it back unasked",
  async (_, remove, putBack) => {
    await remove();
    await other.backUpNow();
    await passDays(other, 40);
    await takeOther();
    expect([firebase.get(RECORD).entries, await amounts()]).toEqual([undefined, []]);
    await putBack();
    await backUpNow();
    await other.joinBackup();
    expect(await other.amounts()).toEqual([100]);
  },
);

test("a backup of release 1, whose edits have no history, joins by their times", async () => {
  await openText(SAMPLE_TEXT);
  const copy = sample();
  Object.assign(copy.entries[0], { amount: 7, updatedAt: "2026-06-01T00:00:00.000Z" });
  Object.assign(copy.entries[1], { deleted: true });
  firebase.set(RECORD, copy);
  expect([await joinBackup(), await joinBackup()]).toEqual([true, false]);
  expect(await versions(ENTRY_IDS[0])).toEqual([7, 50000]);
  expect((await account(RAVI)).entryCount).toBe(1);
});

test("each setting follows its later change, and first run's choices overrule nothing", async () => {
  await preferences.save({ language: "hi", shopName: "First", shopPhone: "017" });
  await other.preferences.save({ shopName: "Second", shopPayId: "old@upi" });
  await preferences.save({ shopPayId: "new@upi" });
  await takeOther();
  expect((await savedRecords()).settings).toMatchObject({
    language: "hi",
    shopName: "Second",
    shopPhone: "017",
    shopPayId: "new@upi",
  });
});

describe("as one batch", () => {
  let anil;
  beforeEach(async () => {
    anil = await other.addParty({ name: "Anil" });
    await other.addEntry({ partyId: anil, amount: 5000 });
    await other.saveEntry(entry, { partyId: anil, amount: 200 });
    await other.preferences.save({ shopName: "Maa Stores" });
    await other.backUpNow();
    await addEntry({ amount: 300 });
  });

  test("it is undone without harm to the backup, and can be done again", async () => {
    const before = await savedRecords();
    await joinBackup();
    await backUpNow();
    await undoKeepBoth();
    expect(await savedRecords()).toEqual(before);
    await backUpNow();
    expect((await health()).backupProblem.key).toBe("backup.problem.undone");
    await joinBackup();
    expect(await amounts()).toEqual([200, 300, 5000]);
  });

  test("its undoing keeps a later sale", async () => {
    await joinBackup();
    await addEntry({ partyId: ravi, amount: 7 });
    await undoKeepBoth();
    expect([await amounts(), (await account(ravi)).balance]).toEqual([[7, 100, 300], 107]);
  });

  test.each([
    ["an edit of a record that it changed", () => saveEntry(entry, { note: "later" })],
    ["an entry on a party that it brought", () => addEntry({ partyId: anil })],
    ["the deletion of a party that it took an entry from", () => deleteParty(ravi)],
    ["a setting that it changed", () => preferences.save({ shopName: "Later" })],
  ])("it is not undone over %s", async (_, later) => {
    await joinBackup();
    await later();
    const rows = await everyRow();
    await expect(undoKeepBoth()).rejects.toThrow("rules.changedSince");
    expect(await everyRow()).toEqual(rows);
  });

  test("Cancel, or a full disk at each statement, changes nothing", async () => {
    const credentials = await credentialsFor(ACCESS);
    const found = await fetchBackup(credentials);
    const before = await everyRow();
    const stop = new AbortController();
    const watch = { signal: stop.signal, onProgress: (done) => done > 0.65 && stop.abort() };
    await expect(keepBoth(credentials, found, watch)).rejects.toThrow("storage.cancelled");
    let failing = 0;
    for (let failure = true; failure; failing += 1) {
      expect(await everyRow()).toEqual(before);
      let count = 0;
      probe.beforeStatement = () => {
        if (count++ === failing) throw new Error("database or disk is full");
      };
      failure = await keepBoth(credentials, found).then(
        () => false,
        () => true,
      );
      probe.beforeStatement = undefined;
    }
    expect(failing).toBeGreaterThan(40);
    await backUpNow();
    await other.restoreBackup();
    expect(await other.amounts()).toEqual([200, 300, 5000]);
  });
});

test("differences are found across the pages of two long ledgers", async () => {
  const [mine, theirs] = [3, 1000].map((step) => {
    const copy = manyEntries(6500);
    return { ...copy, entries: copy.entries.filter((_, index) => index % step !== 1) };
  });
  await openText(JSON.stringify(mine), 65536);
  firebase.set(RECORD, theirs);
  expect(await compareBackup()).toMatchObject({ mine: { count: 4 }, theirs: { count: 2164 } });
  await joinBackup();
  expect((await account(RAVI)).entryCount).toBe(6497);
});
