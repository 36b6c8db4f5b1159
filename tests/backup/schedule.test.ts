import { registered } from "expo-background-task";
import { tasks } from "expo-task-manager";
import { turnBackupOff, turnBackupOn } from "@/lib/backup/configure";
import { credentialsFor } from "@/lib/backup/credentials";
import { backUpIfDue, backUpNow } from "@/lib/backup/schedule";
import { transfers } from "@/lib/device/transfers";
import { ACCESS, freshPhoneAndDatabase, health, setConnected, setUpAndBackUp } from "../support/backup";
import { RECORD } from "../support/firebase";
import { addEntry } from "../support/ledger";

const MINUTE = 60_000;
let firebase, now;

beforeEach(async () => {
  now = Date.UTC(2027, 0, 6);
  jest.spyOn(Date, "now").mockImplementation(() => now);
  firebase = await freshPhoneAndDatabase();
  await setUpAndBackUp();
});

/** Checks once a minute, and gives the minutes at which the database heard from the phone. */
async function triesWithin(minutes, eachMinute = async () => {}) {
  const tries = [];
  for (let minute = 1; minute <= minutes; minute += 1) {
    now += MINUTE;
    await eachMinute();
    const before = firebase.requests.length;
    await backUpIfDue("timer");
    if (firebase.requests.length > before) tries.push(minute);
  }
  return tries;
}

test("an unchanged ledger is not sent again", async () => {
  expect(await triesWithin(90)).toEqual([]);
  await backUpIfDue("leaving");
  expect(firebase.uploads).toBe(1);
  expect(await health()).toMatchObject({ status: "ok", dirty: false, lastBackupAt: Date.UTC(2027, 0, 6) });
});

test("a ledger that keeps changing is sent every 15 minutes, in one PUT each", async () => {
  expect(await triesWithin(50, addEntry)).toEqual([15, 30, 45]);
  expect(firebase.uploads).toBe(4);
  expect(firebase.get(RECORD).entries).toHaveLength(45);
});

test("leaving the app sends a change at once", async () => {
  await addEntry();
  await backUpIfDue("leaving");
  expect(firebase.get(RECORD).entries).toHaveLength(1);
});

test.each([
  [401, "failed"],
  [503, "pending"],
])("after status %i retries back off to an hour, and a success resets that", async (forced, status) => {
  await addEntry();
  firebase.forcedStatus = forced;
  expect(await triesWithin(240)).toEqual([15, 30, 60, 120, 180, 240]);
  expect((await health()).status).toBe(status);
  firebase.forcedStatus = null;
  expect(await triesWithin(90, addEntry)).toEqual([60, 75, 90]);
  expect((await health()).status).toBe("ok");
});

test("leaving the app does not cut short the wait after a refusal", async () => {
  await addEntry();
  firebase.forcedStatus = 403;
  await backUpNow();
  firebase.forcedStatus = null;
  await backUpIfDue("leaving");
  expect(firebase.uploads).toBe(1);
});

test("with no connection the backup is pending, and goes at the first check with one", async () => {
  setConnected(false);
  await addEntry();
  expect(await triesWithin(100)).toEqual([]);
  expect((await health()).status).toBe("pending");
  setConnected(true);
  expect(await triesWithin(5)).toEqual([1]);
});

test("Backup now tries even when the phone believes that it is offline", async () => {
  setConnected(false);
  await backUpNow();
  expect(firebase.uploads).toBe(2);
});

test("putting the clock back does not stall the backup", async () => {
  now -= 365 * 24 * 60 * MINUTE;
  expect(await triesWithin(20, addEntry)).toEqual([1, 16]);
});

test("runs that start together send once", async () => {
  await addEntry();
  now += 15 * MINUTE;
  await Promise.all([backUpIfDue("timer"), backUpIfDue("leaving"), backUpIfDue("timer")]);
  expect(firebase.uploads).toBe(2);
});

test("a check that falls within setup does not make the first backup go twice", async () => {
  firebase = await freshPhoneAndDatabase();
  await turnBackupOn(await credentialsFor(ACCESS), null);
  await backUpIfDue("timer");
  await backUpNow("needed");
  expect([firebase.uploads, (await health()).status]).toEqual([1, "ok"]);
});

test("the system is asked for time once, from before an upload until the run that waits for it has ended", async () => {
  const calls = () => [transfers.begin, transfers.end].map(({ mock }) => mock.calls.length);
  [transfers.begin, transfers.end].forEach((mock) => mock.mockClear());
  await backUpIfDue("leaving");
  expect(calls()).toEqual([0, 0]);

  const first = backUpNow();
  const landFirst = await firebase.delayWrite();
  await addEntry();
  const second = backUpIfDue("leaving");
  await new Promise(setImmediate);
  landFirst();
  const landSecond = await firebase.delayWrite();
  expect(calls()).toEqual([1, 0]);
  landSecond();
  await Promise.all([first, second]);
  expect(calls()).toEqual([1, 1]);
});

test("a system that gives no time does not stop the run", async () => {
  transfers.begin.mockRejectedValueOnce(new Error("Out of quota"));
  await backUpNow();
  expect(firebase.uploads).toBe(2);
});

test("the system's task backs up with no screen mounted, until backup is turned off", async () => {
  const [[name, options]] = registered;
  expect(options).toEqual({ minimumInterval: 15 });
  await addEntry();
  now += 15 * MINUTE;
  await tasks.get(name)();
  expect(firebase.get(RECORD).entries).toHaveLength(1);

  await turnBackupOff();
  expect(registered.size).toBe(0);
  expect(await triesWithin(20, addEntry)).toEqual([]);
  expect((await health()).status).toBe("off");
});
