import { expect } from "@playwright/test";
import { startWith } from "./books";
import { test } from "./shop";

const RAVI = { parties: [{ name: "Ravi" }, { name: "Meena" }] };

test("a change of type never changes who owes whom, and Delete states the balance", async ({ shop }) => {
  await startWith(shop, {
    parties: [
      { name: "Settled", opening: 1000 },
      { name: "Owing", opening: 700 },
    ],
    entries: [["Settled", -1000]],
  });
  for (const [name, standing, balance] of [
    ["Settled", "Nothing is owed", "₹0"],
    ["Owing", "You have paid Owing in advance", "₹700"],
  ]) {
    await shop.tap("side-customer");
    await shop
      .find("party-row")
      .filter({ has: shop.page.getByText(name, { exact: true }) })
      .first()
      .click();
    await shop.tap("edit-party", "party-type-supplier", "save", "confirm");
    await expect(shop.find("party-standing")).toHaveText(standing);
    await expect(shop.find("party-balance")).toHaveText(balance);
    await shop.tap("back");
  }
  await shop.openParty("Owing");
  await shop.tap("edit-party", "delete");
  await expect(shop.find("question")).toContainText("Balance: ₹700 advance.");
});

test("a form left open overnight writes the morning's sale on the morning", async ({ shop, page }) => {
  await startWith(shop, {}, "2027-01-20T21:00+05:30");
  await shop.tap("tab-cash-book", "cash-in");
  await shop.fill({ amount: "100" });
  await shop.tap("save-and-add");
  await expect(shop.find("subtitle")).toHaveText("Saved ₹100");
  await page.clock.fastForward("11:00:00");
  await shop.fill({ amount: "250" });
  await shop.save();
  await expect(shop.find("today-in")).toHaveText("₹250");
});

test("back-dated entries stand in the order written", async ({ shop, page }) => {
  await startWith(shop, RAVI, "2027-01-20T23:57+05:30");
  await shop.openParty("Ravi");
  await shop.record("gave", "500", { date: "2027-01-04" });
  await page.clock.fastForward("09:00:00");
  await shop.record("got", "500", { date: "2027-01-04" });
  await expect(shop.find("entry-caption")).toHaveText(["Settled", "₹500 due"]);
});

test("a message leaves a future entry out", async ({ shop }) => {
  await startWith(shop, {
    parties: [{ name: "Ravi", phone: "9876543210", opening: 1101.5 }],
    entries: [["Ravi", 1000, "2027-12-01"]],
  });
  await shop.tap("party-row", "send-balance");
  await expect(shop.find("message-preview")).toContainText("as of 20 Jan 2027 you have ₹1,101.50");
});

test("the second half of a double tap does not fall on what has just appeared", async ({ shop, page }) => {
  const parties = Array.from({ length: 15 }, (_, index) => ({ name: `Party ${index}` }));
  const items = ["one", "two", "three"].map((text) => ({ text, done: false }));
  await startWith(shop, { parties, entries: [[null, 500]], notes: [{ title: "List", items }] });
  await shop.tap("tab-cash-book", "entry-row");
  const spot = await shop.find("delete").boundingBox();
  await shop.tap("entry-party");
  await expect(shop.find("party-choice").nth(11)).toBeAttached();
  await shop.doubleTap(spot);
  await expect(shop.find("entry-party")).toContainText(/Party \d/);
  await shop.save();
  await expect(shop.find("entry-row")).toHaveCount(1);

  await shop.tap("tab-notes", "note-row");
  await shop.doubleTap(await shop.find("remove-item").first().boundingBox());
  await page.waitForTimeout(400);
  await expect(shop.find("item-text")).toHaveCount(2);
});

test("every save says what it did, wherever the entry went", async ({ shop }) => {
  await startWith(shop, RAVI);
  await shop.openParty("Ravi");
  await shop.tap("ledger-find");
  await shop.fill({ "ledger-search": "oil" });
  await shop.record("gave", "40", { note: "rice" });
  await expect(shop.find("toast")).toHaveText("Gave ₹40. Ravi: ₹40 due");
  await shop.tap("entry-row", "entry-party");
  await shop.find("party-choice").filter({ hasText: "Meena" }).click();
  await shop.save();
  await expect(shop.find("toast")).toHaveText("Gave ₹40 moved to Meena: ₹40 due");
  await shop.tap("undo", "entry-row", "entry-party-clear");
  await shop.save();
  await expect(shop.find("toast")).toHaveText("Cash Out ₹40 is now in the Cash Book, with no party");
});

test("a party that a search found is shown under its new name", async ({ shop }) => {
  await startWith(shop, RAVI);
  await shop.fill({ search: "ravi" });
  await expect(shop.find("party-row")).toHaveCount(1);
  await shop.tap("party-row", "edit-party");
  await shop.fill({ "party-name": "Suresh" });
  await shop.save();
  await shop.tap("back");
  await expect(shop.find("party-row").first()).toContainText("Suresh");
  await expect(shop.find("add-typed")).toBeHidden();
});

test("the Cash Book offers a party in another script, and its Today strip drops the search", async ({
  shop,
}) => {
  await startWith(shop, {
    parties: [{ name: "রহিম" }],
    entries: [
      ["রহিম", 70, "2026-05-01"],
      [null, 5],
    ],
  });
  await shop.tap("tab-cash-book");
  await shop.fill({ "entry-search": "rahim" });
  await shop.tap("party-offer");
  await expect(shop.find("match-out")).toHaveText("₹70");
  await shop.fill({ "entry-search": "xqzv" });
  await expect(shop.find("no-match")).toBeVisible();
  await shop.tap("today");
  await expect(shop.find("entry-row")).toHaveText([/₹5/]);
});

test("a new note is in view, and Done for this time clears a bill's ticks and keeps its alarm", async ({
  shop,
}) => {
  const rent = { title: "Rent", at: "2027-01-31", repeat: "monthly", items: [{ text: "Paid", done: true }] };
  await startWith(shop, { notes: [rent, ...Array(9).fill({ title: "Later", at: "2027-06-01" })] });
  await shop.tap("tab-notes", "add-note");
  await shop.fill({ "note-title": "Buy bags" });
  await shop.save();
  await expect(shop.find("note-row").filter({ hasText: "Buy bags" })).toBeInViewport();

  const row = shop.find("note-row").filter({ hasText: "Rent" });
  await row.click();
  await shop.tap("note-done");
  await expect(shop.find("note-stopped")).toContainText("Done stops the series");
  await shop.tap("note-open", "note-done-this-time");
  await expect(row).toContainText("Open31 Jan 2027, 9:00 am · Monthly · 0 of 1 ticked");
});

test("Bengali's form refills in Bengali digits", async ({ shop }) => {
  await startWith(shop, { language: "bn", entries: [[null, 1250.5]] });
  await shop.tap("tab-cash-book", "entry-row");
  await expect(shop.find("amount")).toHaveValue("১২৫০.৫০");
});
