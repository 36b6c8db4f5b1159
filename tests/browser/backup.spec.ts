import { readFileSync } from "node:fs";
import { DATABASE_URL, RECORD, RULES, SECRET } from "../support/firebase";
import { enterAccess, leaveApp, setUpBackup } from "./backup";
import { SAMPLE_PATH, savedCopy } from "./copies";
import { expect } from "./shop";
import { recordGot, restoreAtFirstRun, startWithRavi, test } from "./two-phones";

test("check 6: offline, an entry saves and the backup is pending", async ({ shop, context, firebase }) => {
  await startWithRavi(shop);
  await setUpBackup(shop);
  await shop.tap("back");

  firebase.offline = true;
  await context.setOffline(true);
  await recordGot(shop, "200");
  await expect(shop.find("total-get")).toHaveText("₹300");
  await shop.tap("settings");
  await expect(shop.find("backup-status")).toHaveText("Pending");
  await shop.tap("backup-now");
  await expect(shop.find("error")).toContainText("Could not reach the database");
  await expect(shop.find("backup-status")).toHaveText("Pending");

  firebase.offline = false;
  await context.setOffline(false);
  await leaveApp(shop);
  await expect(shop.find("backup-status")).toContainText("Backed up");
  expect(firebase.get(RECORD).entries).toHaveLength(2);
});

test("check 10: a new install restores every party, entry and note", async ({ shop, newPhone, firebase }) => {
  await startWithRavi(shop);
  await shop.addParty("मोहन थोक", { type: "supplier", opening: "1000" });
  await shop.tap("tab-notes", "add-note");
  await shop.find("note-title").fill("Pay the rent");
  await shop.save();
  await setUpBackup(shop);
  const { parties, entries, notes } = firebase.get(RECORD);

  await newPhone.tap("restore");
  await enterAccess(newPhone, { url: " HTTPS://Shop-default-rtdb.firebaseio.com/ " });
  await expect(newPhone.find("question")).toContainText("2 parties, 1 entry, 1 note");
  await newPhone.tap("confirm");
  await expect(newPhone.find("total-get")).toHaveText("₹500");
  await expect(newPhone.find("total-pay")).toHaveText("₹1,000");
  await newPhone.tap("tab-notes");
  await expect(newPhone.find("note-row")).toContainText("Pay the rent");

  await newPhone.page.reload();
  await newPhone.tap("settings");
  await expect(newPhone.find("backup-status")).toContainText("Backed up");
  await newPhone.tap("backup-now");
  await expect(newPhone.find("toast")).toHaveText("Backup saved");
  expect(firebase.uploads).toBe(2);
  expect(firebase.get(RECORD)).toMatchObject({ parties, entries, notes });
});

test("check 11: a wrong PIN finds no backup, and changes nothing", async ({ shop, firebase }) => {
  await startWithRavi(shop);
  await setUpBackup(shop);
  await shop.tap("back");
  await recordGot(shop, "200");
  await shop.tap("settings", "restore");
  await enterAccess(shop, { pin: "654321" });
  await expect(shop.find("error")).toHaveText("No backup found for this PIN.");

  await shop.page.reload();
  await expect(shop.find("total-get")).toHaveText("₹300");
  await shop.tap("settings", "backup-now");
  await expect.poll(() => firebase.get(RECORD).entries.length).toBe(2);
});

test("setup on a fresh install offers the backup, and overwrites nothing", async ({
  shop,
  newPhone,
  firebase,
}) => {
  await startWithRavi(shop);
  await setUpBackup(shop);

  await newPhone.start();
  await newPhone.tap("settings", "backup-setup");
  await enterAccess(newPhone);
  await expect(newPhone.find("question")).toContainText("1 party, 1 entry");
  await newPhone.tap("restore-found");
  await newPhone.tap("confirm");
  await expect(newPhone.find("total-get")).toHaveText("₹500");
  expect(firebase.uploads).toBe(1);
});

test("the old phone stops and asks once the new one has backed up", async ({ shop, newPhone, firebase }) => {
  await startWithRavi(shop);
  await setUpBackup(shop);
  await restoreAtFirstRun(newPhone);
  await recordGot(newPhone, "200");
  await leaveApp(newPhone);
  await expect.poll(() => firebase.get(RECORD).entries.length).toBe(2);

  await shop.tap("backup-now");
  await expect(shop.find("question")).toContainText("1 party, 2 entries");
  await shop.tap("cancel");
  await expect(shop.find("backup-status")).toHaveText("Failed");
  await expect(shop.find("error")).toContainText("Another phone");
  expect(firebase.get(RECORD).entries).toHaveLength(2);

  // The row takes no tap until the downloaded copy has been discarded.
  await expect(shop.find("backup-now")).not.toContainText("Backing up…");
  await shop.tap("backup-now", "replace-found", "confirm");
  await expect(shop.find("backup-status")).toContainText("Backed up");
  expect(firebase.get(RECORD).entries).toHaveLength(1);
});

test("a database that strangers can list is not accepted", async ({ shop, firebase }) => {
  firebase.rules = RULES.testMode;
  await shop.start();
  await shop.tap("settings", "backup-setup");
  await enterAccess(shop);
  await expect(shop.find("rules")).toHaveCount(2);
  await shop.tap("cancel");
  await expect(shop.find("error")).toContainText("Strangers can read this database");
  expect(firebase.get(RECORD)).toBeNull();
  expect(await shop.page.evaluate(() => JSON.stringify(localStorage))).not.toContain(SECRET);

  firebase.rules = RULES.keyOnly;
  await enterAccess(shop, { secret: "" });
  await expect(shop.find("backup-status")).toContainText("Backed up");
});

test("a change is backed up by itself while the app stays in front", async ({ shop, page, firebase }) => {
  await page.clock.install();
  await startWithRavi(shop);
  await setUpBackup(shop);
  await shop.tap("back");
  await recordGot(shop, "200");
  await page.clock.fastForward("15:00");
  await expect.poll(() => firebase.get(RECORD).entries.length).toBe(2);
});

test("a test of the database that hangs can be cancelled, and saves nothing", async ({ shop, firebase }) => {
  firebase.duringWrite = () => new Promise(() => {});
  await shop.start();
  await shop.tap("settings", "backup-setup");
  await enterAccess(shop);
  await shop.tap("cancel-task");
  await expect(shop.find("cancel-task")).toBeHidden();
  await expect(shop.find("error")).toBeHidden();
  await shop.tap("back", "confirm");
  await expect(shop.find("backup-status")).toHaveText("Off");
});

test("a backup of release 1 restores, and backup carries on from it", async ({ newPhone, firebase }) => {
  const written = JSON.parse(readFileSync(SAMPLE_PATH, "utf8"));
  firebase.set(RECORD, written);
  await restoreAtFirstRun(newPhone);
  await newPhone.tap("settings", "backup-now");
  await expect.poll(() => firebase.get(RECORD).schemaVersion).toBe(2);
  const byId = (records) => Object.fromEntries(records.map((record) => [record.id, record]));
  const restored = await savedCopy(newPhone);
  for (const list of ["parties", "entries", "notes"])
    expect(byId(restored[list])).toMatchObject(byId(written[list]));
});

test("after setup the recovery sheet is offered, and the backup can be tested", async ({
  shop,
  firebase,
}) => {
  await startWithRavi(shop);
  await setUpBackup(shop);
  await shop.tap("backup-new-sheet");
  const sheet = shop.find("report-preview").contentFrame();
  await expect(sheet.locator("code")).toHaveText([DATABASE_URL, SECRET]);
  await expect(shop.find("print-sheet")).toBeEnabled();

  await shop.tap("back", "test-backup");
  await expect(shop.find("verdict")).toContainText("matches this phone");
  firebase.set(RECORD, null);
  await shop.tap("cancel", "test-backup");
  await expect(shop.find("verdict")).toContainText("not in the database");
  await shop.tap("cancel");
  await expect(shop.find("backup-status")).toHaveText("Pending");
});
