import { expect } from "@playwright/test";
import { startWith } from "./books";
import { test } from "./shop";

test("staff write at the open counter, all else asks for the PIN, and the owner then sees what was written", async ({
  shop,
  page,
}) => {
  await startWith(shop, { parties: [{ name: "Deepak", opening: 7531 }] });
  await shop.tap("settings", "app-lock");
  await shop.fill({ "lock-pin": "২৪৬৮", "lock-pin-again": "2468" });
  await shop.tap("save", "confirm");
  await expect(shop.find("toast")).toHaveText("The lock is on");

  await page.reload();
  await shop.fill({ "lock-pin": "1111" });
  await shop.tap("unlock");
  await expect(shop.find("error")).toHaveText("That is not the PIN.");
  expect(await page.locator("#root").innerHTML()).not.toMatch(/Deepak|7,531/);
  await shop.fill({ "lock-pin": "2468" });
  await shop.tap("unlock", "leave-counter");

  await page.reload();
  await shop.fill({ search: "dee" });
  await shop.record("row-got", "31");
  await shop.tap("undo");
  await expect(shop.find("lock-pin")).toBeVisible();
  await shop.tap("cancel", "party-row", "settle-up");
  await shop.fill({ amount: "1" });
  await shop.tap("save", "rest-write-off");
  await expect(shop.find("lock-pin")).toBeVisible();
  await shop.tap("cancel", "back", "confirm");
  await expect(shop.find("party-balance")).toHaveText("₹7,500");

  await shop.tap("back", "close-counter");
  await shop.fill({ "lock-pin": "2468" });
  await shop.tap("unlock");
  await expect(shop.find("meanwhile")).toContainText("1 entry");
  await expect(shop.find("entry-row")).toHaveText([/Deepak.*₹31/]);
  await shop.tap("meanwhile-seen");
  await expect(shop.find("total-get")).toHaveText("₹7,500");
});
