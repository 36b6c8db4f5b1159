import { expect, test } from "./shop";

/** Longer than a draft waits to be kept. */
async function pauseAndKill(page) {
  await page.waitForTimeout(1000);
  await page.reload();
}

test("a half-typed entry is offered at the next start, and saves once", async ({ shop, page }) => {
  await shop.start();
  await shop.addParty("Ravi Stores");
  await shop.openParty("Ravi");
  await shop.tap("gave");
  await shop.find("amount").fill("250+");
  await shop.find("note").fill("ric");
  await pauseAndKill(page);
  await expect(shop.find("draft")).toContainText("Gave 250+ · Ravi Stores · ric");
  await expect(shop.find("total-get")).toHaveText("₹0");
  await shop.tap("draft-resume");
  await expect(shop.find("note")).toHaveValue("ric");
  await shop.find("amount").fill("250+5");
  await shop.save();
  await pauseAndKill(page);
  await expect(shop.find("total-get")).toHaveText("₹255");
  await expect(shop.find("draft")).toBeHidden();
});

test("a half-typed note is offered too, unless the owner left it", async ({ shop, page }) => {
  await shop.start();
  await shop.tap("tab-notes", "add-note");
  await shop.find("note-body").fill("Call the mill");
  await pauseAndKill(page);
  await shop.tap("draft-resume");
  await expect(shop.find("note-body")).toHaveValue("Call the mill");
  await shop.tap("back", "confirm");
  await pauseAndKill(page);
  await expect(shop.find("total-get")).toBeVisible();
  await expect(shop.find("draft")).toBeHidden();
});
