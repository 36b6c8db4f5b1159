import { RECORD } from "../support/firebase";
import { enterAccess, leaveApp, setUpBackup } from "./backup";
import { expect } from "./shop";
import { recordGot, restoreAtFirstRun, startWithRavi, test } from "./two-phones";

const rupeesIn = (firebase) => firebase.get(RECORD).entries.map(({ amount }) => amount / 100);

// The old phone's upload of ₹30 lands after the new phone's of ₹200.
test.beforeEach(async ({ shop, newPhone, firebase }) => {
  await startWithRavi(shop);
  await setUpBackup(shop);
  await shop.tap("back");
  await restoreAtFirstRun(newPhone);
  await recordGot(shop, "30");
  const [land] = await Promise.all([firebase.delayWrite(), leaveApp(shop)]);
  await recordGot(newPhone, "200");
  await leaveApp(newPhone);
  await expect.poll(() => rupeesIn(firebase)).toEqual([500, 200]);
  land();
  await shop.tap("backup-see");
});

test("a late upload is refused, Keep both loses nothing, and it can be undone", async ({
  shop,
  firebase,
}) => {
  await expect(shop.find("error")).toContainText("Another phone");
  expect(rupeesIn(firebase)).toEqual([500, 200]);
  await shop.tap("backup-now");
  await expect(shop.find("only-mine")).toContainText("₹30");
  await expect(shop.find("only-theirs")).toContainText("₹200");
  await shop.tap("keep-both");
  await expect(shop.find("backup-status")).toContainText("Backed up");
  expect(rupeesIn(firebase)).toEqual([500, 30, 200]);
  await shop.page.reload();
  await expect(shop.find("total-get")).toHaveText("₹270");

  await shop.tap("settings", "undo-keep-both", "confirm");
  await expect(shop.find("error")).toContainText("Keep both was undone");
  await shop.tap("back");
  await expect(shop.find("total-get")).toHaveText("₹470");
  expect(rupeesIn(firebase)).toEqual([500, 30, 200]);
});

test("Restore names the unsent entry that it puts aside, and says that backup will be on", async ({
  shop,
}) => {
  await shop.tap("restore");
  await enterAccess(shop);
  await expect(shop.find("question")).toContainText(/put aside[^]*₹30[^]*Backup will be on/);
  await shop.tap("confirm");
  await expect(shop.find("total-get")).toHaveText("₹300");
});
