import { expect, test } from "./shop";

test.beforeEach(async ({ shop, page }) => {
  await page.clock.setFixedTime("2027-01-20T15:48:30+05:30");
  await shop.start();
});

test("the ledger gives running balances, totals, a range and a search", async ({ shop }) => {
  await shop.addParty("Ravi Stores", { opening: "100" });
  await shop.openParty("Ravi Stores");
  await shop.record("gave", "500", { note: "rice", date: "2027-01-10" });
  await shop.record("got", "200", { date: "2026-12-05" });
  await shop.record("gave", "50", { note: "soap" });
  await expect(shop.find("entry-caption")).toHaveText(["₹450 due", "₹400 due", "₹100 advance"]);
  await expect(shop.find("starting-line")).toHaveText("Opening balance₹100 due");
  await expect(shop.find("due-since")).toHaveText("Due since 10 Jan 2027");
  await expect(shop.find("total-gave")).toHaveText("₹550");

  await shop.tap("ledger-find", "period-month");
  await expect(shop.find("starting-line")).toHaveText("Brought forward₹100 advance");
  await expect(shop.find("total-got")).toHaveText("₹0");
  await shop.find("ledger-search").fill("RICE");
  await expect(shop.find("entry-caption")).toHaveText(["₹400 due"]);
  await expect(shop.find("party-balance")).toHaveText("₹450");
});

test("Settle up opens the form with the right direction and the exact balance", async ({ shop }) => {
  await shop.addParty("Mill", { type: "supplier", opening: "1234.56" });
  await shop.openParty("Mill");
  await expect(shop.find("party-standing")).toHaveText("You owe Mill");
  await shop.tap("settle-up");
  await expect(shop.find("amount")).toHaveValue("1234.56");
  await expect(shop.find("direction-out")).toBeChecked();
  await shop.save();
  await expect(shop.find("party-standing")).toHaveText("Nothing is owed");
  await expect(shop.find("settle-up")).toBeHidden();
});

test("the balance message is handed over only when asked for", async ({ shop, page, context }) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await shop.addParty("Ravi Stores", { opening: "300" });
  await shop.openParty("Ravi Stores");
  await shop.tap("send-balance");
  await expect(shop.find("toast")).toHaveText("Message copied");
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    "Hello Ravi Stores, as of 20 Jan 2027 you have ₹300 to pay. Thank you.",
  );
});

test("a party needs a name, and its opening balance can be an advance", async ({ shop }) => {
  await shop.tap("add-party", "party-opening-advance", "save");
  await expect(shop.find("error")).toHaveText("Enter a name.");
  await shop.find("party-name").fill("Meena");
  await shop.find("party-opening").fill("200");
  await shop.save();
  await shop.openParty("Meena");
  await expect(shop.find("party-standing")).toHaveText("Meena has paid you in advance");
  await expect(shop.find("party-balance")).toHaveText("₹200");
});

test("changing the type asks first, with the resulting balance", async ({ shop }) => {
  await shop.addParty("Ravi Stores");
  await shop.openParty("Ravi Stores");
  await shop.record("gave", "500");
  await shop.tap("edit-party", "party-type-supplier", "save");
  await expect(shop.find("question")).toContainText("You will have ₹500 advance with Ravi Stores");
  await shop.tap("confirm");
  await expect(shop.find("party-standing")).toHaveText("You have paid Ravi Stores in advance");
});

test("deleting a party says what goes with it, and can be undone", async ({ shop }) => {
  await shop.addParty("Ravi Stores");
  await shop.openParty("Ravi Stores");
  await shop.record("gave", "500");
  await shop.record("got", "200");
  await shop.tap("edit-party", "delete");
  await expect(shop.find("question")).toHaveText(
    "Balance: ₹300 due. 2 entries go with it, and Cash Book totals will change.",
  );
  await shop.tap("confirm");
  await expect(shop.find("total-get")).toHaveText("₹0");
  await shop.tap("undo");
  await expect(shop.find("total-get")).toHaveText("₹300");
});

test("settings change the language, symbol and theme, and are remembered", async ({ shop, page }) => {
  await shop.addParty("Ravi Stores", { opening: "123456.5" });
  await shop.tap("settings", "language-bn", "theme-dark");
  await shop.find("currency-custom").fill("Taka");
  await expect(shop.find("error")).toBeVisible();
  await shop.find("currency-custom").fill("Tk");
  await shop.tap("back");
  await shop.openParty("Ravi Stores");
  await page.reload();
  await expect(shop.find("total-get")).toHaveText("Tk ১,২৩,৪৫৬.৫০");
  await expect(shop.find("total-get")).toHaveCSS("color", "rgb(74, 222, 128)");
});

test("a ledger that was read ahead shows a later change, and an unsaved form leaves no trace", async ({
  shop,
  page,
}) => {
  await shop.addParty("Ravi Stores", { opening: "100" });
  await shop.openParty("Ravi Stores");
  await shop.tap("gave");
  await expect(shop.find("result")).toContainText("₹100 due");
  await shop.tap("back");
  await shop.record("got", "30");
  await shop.tap("back");
  await shop.openParty("Ravi Stores");
  expect(await shop.find("party-balance").textContent()).toBe("₹70");
  await page.reload();
  await shop.openParty("Ravi Stores");
  await expect(shop.find("entry-caption")).toHaveText(["₹70 due"]);
});
