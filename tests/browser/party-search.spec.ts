import { pickCopy } from "./copies";
import { expect, test } from "./shop";

async function addThree(shop) {
  await shop.start();
  await shop.addParty("Ravi Stores", { opening: "300", phone: "98765 43210" });
  await shop.addParty("रवि कुमार");
  await shop.addParty("Anil Tea Stall");
}

test("check 5: typing rav lists only Ravi Stores, after one pause of 150 ms", async ({ shop, page }) => {
  await page.clock.install();
  await addThree(shop);
  await shop.tap("search");
  // With the clock stopped, the check counts the app's waits and not this machine's speed.
  await page.clock.pauseAt(Date.now() + 120_000);
  await page.keyboard.type("rav");
  await page.clock.runFor(149);
  await expect(shop.find("party-row")).toHaveCount(3);
  await page.clock.runFor(1);
  await expect(shop.find("party-row")).toHaveText([/Ravi Stores/]);
  await expect(shop.find("match")).toHaveText("Rav");
  await expect(shop.find("search-summary")).toHaveText("1 match · ₹300 due");
  await expect(shop.find("similar-toggle")).toContainText("1 similar name");
});

test("typing across pauses keeps the focus and every letter, and never empties the list", async ({
  shop,
  page,
}) => {
  await addThree(shop);
  await page.evaluate(() => {
    window.fewestRows = Infinity;
    new MutationObserver(() => {
      const rows = document.querySelectorAll('[data-testid="party-row"]').length;
      window.fewestRows = Math.min(window.fewestRows, rows);
    }).observe(document.body, { childList: true, subtree: true });
  });
  await shop.find("search").pressSequentially("stores ravi", { delay: 150 });
  await expect(shop.find("match")).toHaveText(["Ravi", "Stores"]);
  await expect(shop.find("search")).toHaveValue("stores ravi");
  await expect(shop.find("search")).toBeFocused();
  expect(await page.evaluate(() => window.fewestRows)).toBe(1);
});

test("a similar name opens by itself, and no match offers to add what was typed", async ({ shop }) => {
  await addThree(shop);
  await shop.find("search").fill("অনিল");
  await expect(shop.find("party-row")).toHaveText([/Anil Tea Stall/]);
  await expect(shop.find("similar-heading")).toHaveText("1 similar name");

  await shop.find("search").fill("Zoya <b>Khan</b>");
  await expect(shop.find("add-typed")).toContainText("Add 'Zoya <b>Khan</b>'");
  await shop.tap("add-typed");
  await expect(shop.find("party-name")).toHaveValue("Zoya <b>Khan</b>");
  await shop.save();
  await expect(shop.find("search")).toHaveValue("");
  await expect(shop.find("party-row").first()).toContainText("Zoya <b>Khan</b>");
});

test("the search and the scroll position survive a visit to a ledger, and the balance is fresh", async ({
  shop,
  page,
}) => {
  const at = "2026-01-01T00:00:00.000Z";
  const parties = Array.from({ length: 120 }, (_, index) => ({
    id: `party-${index}`,
    type: "customer",
    name: `Ravi ${100 + index}`,
    openingBalance: 0,
    createdAt: at,
    updatedAt: at,
    deleted: false,
  }));
  const copy = {
    schemaVersion: 1,
    exportedAt: at,
    deviceId: "test",
    settings: { language: "en", currencySymbol: "₹" },
    parties,
  };
  await page.goto("/");
  await pickCopy(shop, Buffer.from(JSON.stringify(copy)));
  await shop.tap("confirm", "sort", "order-name");
  await shop.find("search").fill("ravi");
  await expect(shop.find("search-summary")).toContainText("120 matches");

  const row = shop.find("party-row").filter({ hasText: "Ravi 140" });
  await expect(async () => {
    await shop.find("party-row").last().scrollIntoViewIfNeeded();
    await expect(row).toBeAttached({ timeout: 300 });
  }).toPass();
  await row.evaluate((element) => element.scrollIntoView({ block: "center" }));
  const before = await row.boundingBox();
  await row.click();
  await shop.record("gave", "250");
  await shop.tap("back");

  await expect(row).toContainText("₹250");
  await expect(shop.find("search")).toHaveValue("ravi");
  expect(Math.abs((await row.boundingBox()).y - before.y)).toBeLessThan(30);
});

test("the party form warns of a phone that is in the book, and leads to that party", async ({ shop }) => {
  await addThree(shop);
  await shop.tap("add-party");
  await shop.find("party-phone").fill("+91 9876543210");
  await expect(shop.find("duplicate-warning")).toContainText("This phone is already in your book");
  await shop.tap("duplicate-party");
  await expect(shop.find("party-balance")).toHaveText("₹300");
});

test("the Entry Form's picker finds a party by sound, and adds one on the spot", async ({ shop }) => {
  await addThree(shop);
  await shop.openParty("Anil");
  await shop.tap("gave");
  await shop.find("amount").fill("40");
  await shop.tap("entry-party");
  await expect(shop.find("party-search")).toBeFocused();
  await shop.find("party-search").fill("ravi kumar");
  await expect(shop.find("party-choice")).toHaveText([/रवि कुमार/]);
  await shop.tap("party-choice");
  await expect(shop.find("entry-party")).toContainText("रवि कुमार");

  await shop.tap("entry-party");
  await shop.find("party-search").fill("Zoya");
  await shop.tap("add-typed", "save");
  await expect(shop.find("entry-party")).toContainText("Zoya");
  await shop.save();
  await shop.tap("back");
  await expect(shop.find("party-row").filter({ hasText: "Zoya" })).toContainText("₹40");
});

test("the names are read and the transliterator is run by a search, and not by a cold start", async ({
  shop,
  page,
}) => {
  /** Whether the code that holds each text has run while `act` did. */
  async function ranDuring(act) {
    await page.coverage.startJSCoverage({ resetOnNavigation: false });
    await page.reload();
    await expect(shop.find("party-row")).toHaveCount(3);
    await act();
    const scripts = await page.coverage.stopJSCoverage();
    return ["SELECT stamp FROM party_names_stamp", "tamil_superscripted"].map((text) => {
      const { source, functions } = scripts.findLast((script) => script.source?.includes(text));
      const at = source.indexOf(text);
      const ranges = functions.flatMap((one) => one.ranges);
      return ranges.findLast(({ startOffset, endOffset }) => startOffset <= at && at < endOffset).count > 0;
    });
  }

  await addThree(shop);
  expect(await ranDuring(async () => {})).toEqual([false, false]);
  const searched = await ranDuring(async () => {
    await shop.find("search").fill("অনিল");
    await expect(shop.find("party-row")).toHaveCount(1);
  });
  expect(searched).toEqual([true, true]);
});
