import { turnBackupOff } from "@/lib/backup/configure";
import { credentialsFor } from "@/lib/backup/credentials";
import { fetchBackup } from "@/lib/backup/download";
import { isPublic, putProbe } from "@/lib/backup/firebase";
import { backUpIfDue, backUpNow } from "@/lib/backup/schedule";
import { backupState, isOverdue } from "@/lib/backup/state";
import { tryRestore } from "@/lib/backup/trial";
import { read } from "@/lib/db/core";
import { listFiles } from "@/lib/db/files/catalogue";
import { transfers } from "@/lib/device/transfers";
import { nudgeDueAt } from "@/lib/snapshot/upkeep";
import { sample, savedRecords } from "../storage/support";
import { ACCESS, freshPhoneAndDatabase, health, setConnected, setUpAndBackUp } from "../support/backup";
import { RECORD } from "../support/firebase";
import { addEntry } from "../support/ledger";
import { phone } from "../support/phone-files";

jest.mock("expo-file-system", () => jest.requireActual("../support/phone-files"));

const HOUR = 3_600_000;
const START = Date.UTC(2027, 0, 6);
const problem = (status, key) => ({ status, backupProblem: { key: `backup.problem.${key}` } });

let firebase, now;
beforeEach(async () => {
  now = START;
  jest.spyOn(Date, "now").mockImplementation(() => now);
  firebase = await freshPhoneAndDatabase();
  await addEntry();
  await setUpAndBackUp();
});

async function after(hours) {
  now += hours * HOUR;
  await backUpIfDue("timer");
  return health();
}

test("an unchanged backup is looked at each day, for a few small reads", async () => {
  firebase.requests = [];
  expect(await after(23)).toMatchObject({ status: "ok", lastBackupAt: START });
  expect(firebase.requests.map(({ method, path }) => [method, path === RECORD])).toEqual(
    Array(4).fill(["GET", false]),
  );
});

test("a record that another phone replaced is noticed within a day", async () => {
  firebase.set(`${RECORD}/deviceId`, "the-new-phone");
  expect(await after(23)).toMatchObject(problem("failed", "otherPhone"));
});

test("a deleted record is no backup until it has been written again", async () => {
  firebase.set(RECORD, null);
  firebase.cutsOff = ({ method }) => (method === "PUT" ? "before" : null);
  expect(await after(23)).toMatchObject({ status: "pending", dirty: true, lastBackupAt: null });
  firebase.cutsOff = () => null;
  expect(await after(1)).toMatchObject({ status: "ok", lastBackupAt: now });
  expect(firebase.get(RECORD).entries).toHaveLength(1);
});

test("something that is no backup is not overwritten unasked", async () => {
  firebase.set(RECORD, "some text");
  expect((await after(23)).status).toBe("failed");
  expect(firebase.get(RECORD)).toBe("some text");
});

test.each([
  ["503", () => (firebase.forcedStatus = 503)],
  ["no connection", () => setConnected(false)],
])("with %s, a change is overdue two days after it was made", async (_, spoil) => {
  await after(240);
  spoil();
  await addEntry();
  expect(isOverdue(await after(47), now)).toBe(false);
  await addEntry();
  expect(isOverdue(await after(2), now)).toBe(true);
  await after(400);
  expect(await read(nudgeDueAt)).toBeNull();
  firebase.forcedStatus = null;
  setConnected(true);
  expect(isOverdue(await after(1), now)).toBe(false);
});

test.each([200, 302, 401, 403, 404, 511])(
  "a sign-in page with status %i, at each request in turn, is no verdict",
  async (status) => {
    const place = await credentialsFor(ACCESS);
    for (let from = 1; from <= 5; from += 1) {
      let count = 0;
      firebase.signInPage = () => ++count >= from && status;
      await addEntry();
      await backUpNow();
      expect(await health()).toMatchObject({ ...problem("pending", "unreachable"), dirty: true });
    }
    for (const job of [putProbe, isPublic, fetchBackup])
      await expect(job(place)).rejects.toThrow("backup.problem.unreachable");
  },
);

test("no request may be cached, and turning backup off clears what holds the secret", async () => {
  await tryRestore();
  expect(new Set(firebase.requests.map(({ headers }) => headers["cache-control"]))).toEqual(
    new Set(["no-store"]),
  );
  phone.files.set("file:///cache/reports/1/Recovery sheet.pdf", Buffer.from(""));
  await turnBackupOff();
  expect([phone.files.size, transfers.clearHttpCache.mock.calls.length]).toEqual([0, 1]);
  expect(await health()).toMatchObject({ status: "off", lastBackupAt: START });
});

test("a backup that release 1 set up carries on unasked", async () => {
  const { deviceId, exportedAt } = sample();
  firebase.set(RECORD, sample());
  await backupState.save({
    backupMarks: [{ deviceId, exportedAt: Date.parse(exportedAt) }],
    backupTerm: null,
    backupOwedSince: null,
  });
  firebase.requests = [];
  expect((await after(23)).status).toBe("ok");
  expect(firebase.get(RECORD).schemaVersion).toBe(2);
  expect(firebase.requests.at(-1).headers["if-match"]).toMatch(/=$/);
});

test.each([
  ["same", "ok", () => {}],
  ["behind", "pending", () => addEntry()],
  ["different", "failed", () => firebase.set(RECORD, sample())],
  ["altered", "pending", () => firebase.set(`${RECORD}/entries/0/amount`, 7)],
  ["damaged", "pending", () => firebase.set(`${RECORD}/entries/0/amount`, "lots")],
  ["missing", "pending", () => firebase.set(RECORD, null)],
])(
  "Test my backup finds it %s, changes neither side, and leaves the status %s",
  async (verdict, status, spoil) => {
    await spoil();
    const sides = async () => [await savedRecords(), await listFiles(), firebase.get("backups")];
    const before = await sides();
    expect([(await tryRestore()).verdict, (await health()).status]).toEqual([verdict, status]);
    expect(await sides()).toEqual(before);
    await after(1);
    expect((await tryRestore()).verdict).toBe(status === "failed" ? verdict : "same");
  },
);
