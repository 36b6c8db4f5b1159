import { readFileSync } from "node:fs";
import { pickCopy, SAMPLE_PATH, savedCopy } from "./copies";
import { meddleWith } from "./pool";
import { expect, Shop, test } from "./shop";

const sample = () => JSON.parse(readFileSync(SAMPLE_PATH, "utf8"));
const DAY = 86_400_000;
const UPKEEP_DONE_MS = 2500;

function largeCopy() {
  const copy = sample();
  copy.entries = Array.from({ length: 40_000 }, (_, index) => ({ ...copy.entries[0], id: `entry-${index}` }));
  return Buffer.from(JSON.stringify(copy));
}

async function startOwedMoney(shop: Shop) {
  await shop.start();
  await shop.addParty("Anil Tea Stall", { opening: "750" });
}

test("a copy opened on first run is saved again record for record, and outlives a reload", async ({
  shop,
  page,
}) => {
  // Within 30 days of the copy's deletions, so that none is purged.
  await page.clock.setFixedTime(sample().exportedAt);
  await page.goto("/");
  await pickCopy(shop, SAMPLE_PATH);
  await expect(shop.find("question")).toContainText("2 parties, 4 entries, 2 notes");
  await shop.tap("confirm");
  await expect(shop.find("total-get")).toHaveText("₹1,299.50");
  await page.reload();
  await shop.tap("settings");
  expect(await savedCopy(shop)).toMatchObject({
    ...sample(),
    schemaVersion: 2,
    deviceId: expect.any(String),
  });
});

test("a bad copy or a no changes nothing, and a replaced ledger can be brought back", async ({ shop }) => {
  await startOwedMoney(shop);
  await shop.tap("settings");
  const bad = sample();
  bad.entries[1].amount = 12.5;
  await pickCopy(shop, Buffer.from(JSON.stringify(bad)));
  await expect(shop.find("error")).toContainText(/entry 2 .* has a bad amount: 12.5/);
  await pickCopy(shop, SAMPLE_PATH);
  await shop.tap("cancel", "back");
  await expect(shop.find("total-get")).toHaveText("₹750");

  await shop.tap("filter-settled", "settings");
  await pickCopy(shop, SAMPLE_PATH);
  await shop.tap("confirm");
  await expect(shop.find("party-row")).toContainText("Ravi Stores");
  await expect(shop.find("total-get")).toHaveText("₹1,299.50");
  await shop.tap("settings", "earlier-ledgers", "bring-back", "confirm");
  await expect(shop.find("total-get")).toHaveText("₹750");
  await shop.tap("settings", "check-ledger");
  await expect(shop.find("verdict")).toHaveText("Your ledger is in order");
});

test("a reload in the middle of opening a copy leaves the ledger as it was", async ({ shop, page }) => {
  await startOwedMoney(shop);
  await shop.tap("settings");
  await pickCopy(shop, largeCopy());
  await expect(page.getByText(/^[1-9]\d% done/).or(shop.find("question"))).toBeVisible({ timeout: 60_000 });
  await page.reload();
  await expect(shop.find("total-get")).toHaveText("₹750");
});

test("a deleted party is put back with its entries, whatever a wrong clock said meanwhile", async ({
  shop,
  page,
}) => {
  await startOwedMoney(shop);
  await shop.openParty("Anil");
  await shop.record("gave", "250");
  await shop.tap("edit-party", "delete", "confirm", "settings", "recently-deleted");
  await expect(shop.find("deleted-row")).toContainText("Customer · 1 entry");
  await shop.tap("put-back", "back", "back");
  await expect(shop.find("total-get")).toHaveText("₹1,000");

  await shop.openParty("Anil");
  await shop.tap("entry-row", "delete");
  await expect(shop.find("party-balance")).toHaveText("₹750");
  for (const days of [365, 0]) {
    await page.clock.setFixedTime(Date.now() + days * DAY);
    await page.reload();
    await expect(shop.find("total-get")).toHaveText("₹750");
    await page.waitForTimeout(UPKEEP_DONE_MS);
  }
  await shop.tap("settings", "recently-deleted");
  await shop.tap("put-back", "back", "back");
  await expect(shop.find("total-get")).toHaveText("₹1,000");
});

test("after 14 days with no copy the Dashboard offers one, and stops once it is saved", async ({
  shop,
  page,
}) => {
  await startOwedMoney(shop);
  await shop.openParty("Anil");
  await shop.record("gave", "250");
  await shop.tap("back");
  await expect(shop.find("copy-nudge")).toBeHidden();
  await page.clock.setFixedTime(Date.now() + 15 * DAY);
  await page.reload();
  await expect(shop.find("nudge-backup")).toBeVisible();
  expect((await savedCopy(shop, "nudge-copy")).entries).toHaveLength(1);
  await expect(shop.find("copy-nudge")).toBeVisible();
  await shop.tap("have-copy");
  await expect(shop.find("copy-nudge")).toBeHidden();
});

test("a second tab waits with a message, and opens when the first closes", async ({
  shop,
  page,
  context,
}) => {
  await startOwedMoney(shop);
  const second = new Shop(await context.newPage());
  await second.page.goto("/");
  await expect(second.find("halt")).toContainText("open in another tab");
  await page.close();
  await expect(second.find("total-get")).toHaveText("₹750");
});

test("the browser is asked to keep the ledger", async ({ shop, page }) => {
  await page.addInitScript(() => {
    navigator.storage.persist = async () => (window.askedToPersist = true);
  });
  await shop.start();
  await expect.poll(() => page.evaluate(() => window.askedToPersist)).toBe(true);
});

test("a damaged file is explained, kept, and set aside for a copy", async ({ shop, page }) => {
  await startOwedMoney(shop);
  await meddleWith(page, "ledger.db", { spoil: "Spoiled on purpose" });
  await page.goto("/");
  await expect(shop.find("error")).toContainText("The ledger's file is damaged.");
  await shop.tap("retry", "set-aside", "confirm");
  await pickCopy(shop, SAMPLE_PATH);
  await shop.tap("confirm");
  await expect(shop.find("total-get")).toHaveText("₹1,299.50");
  expect(await meddleWith(page, "ledger.db")).toBe("Spoiled");
});

test("when the browser's storage is full, a save says so, keeps its input, and works once there is room", async ({
  shop,
  page,
  context,
  baseURL,
}) => {
  const devtools = await context.newCDPSession(page);
  await startOwedMoney(shop);
  await devtools.send("Storage.overrideQuotaForOrigin", { origin: baseURL, quotaSize: 1 });
  await page.reload();
  await shop.openParty("Anil");
  await shop.tap("gave");
  await shop.find("amount").fill("250");
  await shop.tap("save");
  await expect(shop.find("error")).toContainText(/storage/);
  await expect(shop.find("amount")).toHaveValue("250");
  await devtools.send("Storage.overrideQuotaForOrigin", { origin: baseURL });
  await shop.save();
  await page.reload();
  await expect(shop.find("total-get")).toHaveText("₹1,000");
});

test("after many replacements, the owner's own ledger is still there to bring back", async ({
  shop,
  page,
}) => {
  await startOwedMoney(shop);
  for (let copies = 0; copies < 8; copies += 1) {
    await shop.tap("settings");
    await pickCopy(shop, SAMPLE_PATH);
    await shop.tap("confirm");
    await expect(shop.find("total-get")).toHaveText("₹1,299.50");
  }
  await page.reload();
  await shop.tap("settings", "earlier-ledgers");
  await expect(shop.find("earlier-ledger")).toHaveCount(8);
  await shop.find("delete").first().click();
  await shop.tap("confirm");
  await expect(shop.find("earlier-ledger")).toHaveCount(7);
  await expect(shop.find("earlier-ledger").last()).toContainText(
    /Replaced by another ledger1 party, 0 entries, 0 notes · \d+ KB/,
  );
  await shop.find("bring-back").last().click();
  await shop.tap("confirm");
  await expect(shop.find("total-get")).toHaveText("₹750");
});

for (const harm of [{ empty: true }, { spoil: "Spoiled on purpose" }]) {
  test(`a catalogue with ${JSON.stringify(harm)} hides neither ledger`, async ({ shop, page }) => {
    await startOwedMoney(shop);
    await shop.tap("settings");
    await pickCopy(shop, SAMPLE_PATH);
    await shop.tap("confirm");
    await expect(shop.find("total-get")).toHaveText("₹1,299.50");
    await meddleWith(page, "catalogue.db", harm);
    await page.goto("/");
    await expect(shop.find("total-get")).toHaveText("₹1,299.50");
    await shop.tap("see-found", "bring-back", "confirm");
    await expect(shop.find("total-get")).toHaveText("₹750");
  });
}

test("a copy with a changed digit says so, and opens if the owner insists", async ({ shop }) => {
  await startOwedMoney(shop);
  await shop.tap("settings");
  const copy = await savedCopy(shop);
  copy.parties[0].openingBalance = 95_000;
  await pickCopy(shop, Buffer.from(JSON.stringify(copy)));
  await expect(shop.find("question")).toContainText("has changed since it was saved");
  await shop.tap("confirm");
  await expect(shop.find("total-get")).toHaveText("₹950");
});
