import { randomUUID } from "node:crypto";
import { CHANGES, RECORD } from "../support/firebase";
import { leaveApp, setUpBackup } from "./backup";
import { pickCopy } from "./copies";
import { expect } from "./shop";
import { recordGot, restoreAtFirstRun, test } from "./two-phones";

/** Ravi owes ₹1 on each of 10,000 entries. */
function longCopy() {
  const at = "2026-01-05T06:30:00.000Z";
  const stamps = { createdAt: at, updatedAt: at };
  const sale = { partyId: "ravi", direction: "out", amount: 100, occurredAt: at, ...stamps };
  return JSON.stringify({
    schemaVersion: 1,
    exportedAt: at,
    deviceId: "test",
    settings: { language: "en", currencySymbol: "₹" },
    parties: [{ id: "ravi", type: "customer", name: "Ravi Stores", openingBalance: 0, ...stamps }],
    entries: Array.from({ length: 10_000 }, () => ({ id: randomUUID(), ...sale })),
  });
}

test("a costly backup offers Save mobile data, whose small uploads all restore", async ({
  shop,
  newPhone,
  firebase,
}) => {
  await shop.page.goto("/");
  await pickCopy(shop, Buffer.from(longCopy()));
  await shop.tap("confirm");
  await setUpBackup(shop);
  await expect(shop.find("backup-cost")).toContainText(/Each backup now sends \d+ KB/);
  await expect(shop.find("save-data")).not.toBeChecked();
  await shop.tap("save-data-yes");
  await expect(shop.find("save-data")).toBeChecked();
  await expect(shop.find("backup-cost")).toBeHidden();
  await shop.tap("back");

  firebase.bytes = { up: 0, down: 0 };
  for (const sales of [1, 2, 3]) {
    await recordGot(shop, "100");
    await leaveApp(shop);
    await expect.poll(() => firebase.get(CHANGES)?.counts.entries).toBe(sales);
  }
  expect(firebase.uploads).toBe(1);
  expect(firebase.bytes.up + firebase.bytes.down).toBeLessThan(30_000);
  await restoreAtFirstRun(newPhone);
  await expect(newPhone.find("total-get")).toHaveText("₹9,700");

  await shop.tap("settings", "save-data");
  await expect(shop.find("save-data")).not.toBeChecked();
  await shop.tap("back");
  await recordGot(shop, "100");
  await leaveApp(shop);
  await expect.poll(() => firebase.get(RECORD).counts.entries).toBe(10_004);
});
