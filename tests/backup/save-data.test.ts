import { credentialsFor } from "@/lib/backup/credentials";
import { fetchBackup } from "@/lib/backup/download";
import { backUpIfDue, backUpNow } from "@/lib/backup/schedule";
import { dataSaving } from "@/lib/backup/state";
import { apply, putRecords, setHolder } from "@/lib/db/changes";
import { ENTRY_KEEPER } from "@/lib/db/entries";
import { rebuildFigures } from "@/lib/db/figures";
import { openText, RAVI, SAMPLE_TEXT, savedRecords } from "../storage/support";
import {
  ACCESS,
  anotherPhone,
  compareBackup,
  health,
  reinstall,
  setUpAndBackUp,
  shareDatabase,
} from "../support/backup";
import { CHANGES, RECORD, RULES } from "../support/firebase";
import { connectFirebase } from "../support/firebase-adapter";
import { addEntry, entryWith, tamper } from "../support/ledger";

const HOUR = 3_600_000;
const other = anotherPhone();

let firebase, now;
beforeEach(async () => {
  now = Date.UTC(2027, 0, 6);
  jest.spyOn(Date, "now").mockImplementation(() => now);
  firebase = await shareDatabase({ reinstall, connectFirebase }, other);
  await openText(SAMPLE_TEXT);
  await setUpAndBackUp();
  await dataSaving.save({ saveData: true });
});

async function sell(hours = 0) {
  now += hours * HOUR;
  const id = await addEntry({ partyId: RAVI });
  await backUpIfDue("leaving");
  return id;
}

async function expectRestorable() {
  expect((await health()).status).toBe("ok");
  await other.restoreBackup();
  expect(await other.savedRecords()).toEqual(await savedRecords());
  expect((await other.checkLedger()).verdict).toBe("sound");
}

test("until the owner turns it on, every run is one PUT of the whole snapshot", async () => {
  await dataSaving.save({ saveData: null });
  await sell();
  expect(firebase.requests.filter(({ method }) => method === "PUT").map(({ path }) => path)).toEqual([
    RECORD,
    RECORD,
  ]);
});

test("the whole goes once a day and on Backup now, and only the changes in between", async () => {
  const uploads = [];
  for (const hours of [1, 10, 12, 2, 1]) {
    await sell(hours);
    await expectRestorable();
    uploads.push(firebase.uploads);
  }
  expect(uploads).toEqual([1, 1, 1, 2, 2]);
  expect(firebase.get(CHANGES).counts.entries).toBe(1);
  await backUpNow();
  expect(firebase.get(RECORD).entries).toHaveLength(11);
});

test("the rules for use without a secret admit the changes", async () => {
  firebase.rules = RULES.keyOnly;
  firebase.set(RECORD, null);
  await setUpAndBackUp({ ...ACCESS, secret: "" });
  await sell();
  expect(firebase.requests.findLast(({ method }) => method === "PUT")).toMatchObject({
    path: CHANGES,
    auth: null,
    status: 200,
  });
  await expectRestorable();
});

test("changes that follow another snapshot are ignored, even when the clock stands still", async () => {
  const id = await sell();
  await tamper((sql, batch) =>
    sql.run("DELETE FROM entries WHERE id = ?", [id]).then(() => rebuildFigures(batch)),
  );
  for (let count = 0; count < 14; count += 1) {
    await backUpNow();
    expect((await compareBackup()).theirs.count).toBe(0);
  }
  expect(firebase.get(CHANGES).counts.entries).toBe(1);
  await expectRestorable();
});

test.each([
  ["a change that left no steps", () => tamper((sql) => sql.run("UPDATE notes SET title = 'Moved'"))],
  [
    "very many changes",
    () =>
      apply((batch) =>
        putRecords(
          batch,
          ENTRY_KEEPER,
          Array.from({ length: 2001 }, (_, id) => entryWith({ id: `many-${id}` })),
        ),
      ),
  ],
])("after %s the whole goes", async (_, change) => {
  await change();
  await sell();
  expect(firebase.uploads).toBe(2);
  await expectRestorable();
});

test("while the day's snapshot cannot get through, the changes still do", async () => {
  firebase.cutsOff = ({ method, path }) => (method === "PUT" && path === RECORD ? "before" : null);
  await sell(25);
  expect((await health()).status).toBe("pending");
  await sell();
  await expectRestorable();
});

test("changes that were deleted from the database are sent again within a day", async () => {
  await sell();
  firebase.set(CHANGES, null);
  now += 13 * HOUR;
  await backUpIfDue("timer");
  await expectRestorable();
});

test.each([
  ["entries/0", "AAAA"],
  ["settings/currencySymbol", "£"],
])("changes with a damaged %s are left out, and that is said", async (path, value) => {
  await sell(1);
  const fetched = async () => fetchBackup(await credentialsFor(ACCESS));
  expect(await fetched()).toMatchObject({ changesLost: false, exportedAt: now, counts: { entries: 5 } });
  firebase.set(`${CHANGES}/${path}`, value);
  expect(await fetched()).toMatchObject({
    changesLost: true,
    exportedAt: now - HOUR,
    counts: { entries: 4 },
  });
});

test("a phone that restored before the last changes does not overwrite them", async () => {
  await other.restoreBackup();
  await sell();
  await other.backUpNow();
  expect((await other.health()).backupProblem.key).toBe("backup.problem.otherPhone");
  expect(firebase.uploads).toBe(1);
});

test("backup goes on while the app is locked", async () => {
  await addEntry({ partyId: RAVI });
  setHolder("nobody");
  await backUpIfDue("leaving").finally(() => setHolder("owner"));
  await expectRestorable();
});
