import { pickCopy, savedCopy } from "./copies";
import { expect, test } from "./shop";

test.beforeEach(async ({ shop, page }) => {
  await page.clock.setFixedTime("2027-01-07T20:23:00+05:30");
  await shop.start();
  await shop.addParty("Ravi Stores");
  await shop.openParty("Ravi");
  await shop.record("gave", "740", { note: "rice" });
  await shop.tap("entry-row");
  await shop.find("amount").fill("999");
  await shop.save();
});

test("an edited entry shows what it was, and can go back to that", async ({ shop }) => {
  await shop.tap("entry-row");
  await expect(shop.find("entry-history")).toContainText("Was ₹740, changed 7 Jan, 8:23 pm");
  await shop.tap("go-back-to", "confirm");
  await expect(shop.find("party-balance")).toHaveText("₹740");
  await shop.tap("undo");
  await expect(shop.find("party-balance")).toHaveText("₹999");
});

test("the statement gives the earlier amount", async ({ shop }) => {
  await shop.tap("share");
  await expect(shop.find("report-preview").contentFrame().locator("tbody tr")).toContainText(
    /Was ₹740.*₹999/s,
  );
});

test("a party's Changes lists edits, deletions and its own changes, also after a copy", async ({ shop }) => {
  await shop.tap("entry-row", "delete", "edit-party");
  await shop.find("party-opening").fill("50");
  await shop.save();
  await shop.tap("back", "settings");
  await pickCopy(shop, Buffer.from(JSON.stringify(await savedCopy(shop))));
  await shop.tap("confirm");
  await shop.openParty("Ravi");
  await shop.tap("party-changes");
  await expect(shop.find("change-row")).toHaveCount(3);
  for (const change of [
    /Opening balance: was ₹0, now ₹50 due/,
    /Entry deleted.*Gave ₹999/,
    /Amount: was ₹740, now ₹999/,
  ]) {
    await expect(shop.find("change-row").filter({ hasText: change })).toHaveCount(1);
  }
});
