import { readFileSync } from "node:fs";
import { pickCopy, SAMPLE_PATH, savedCopy } from "./copies";
import { expect, Shop, test } from "./shop";

const sample = () => JSON.parse(readFileSync(SAMPLE_PATH, "utf8"));
const DAY = 86_400_000;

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
  expect(await savedCopy(shop)).toEqual({ ...sample(), deviceId: expect.any(String) });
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
  await shop.tap("settings", "bring-back-previous", "confirm");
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

test("a deleted party is put back with its entries, until 30 days have passed", async ({ shop, page }) => {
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
  await page.clock.setFixedTime(Date.now() + 31 * DAY);
  await page.reload();
  await shop.tap("settings", "recently-deleted");
  await expect(page.getByText("Nothing to put back")).toBeVisible();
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
  /** From a page that does not run the app. The pool gives each file a header of 4,096 bytes that starts with its name. */
  async function ledgerFileStart(spoil: boolean) {
    await page.goto("/metadata.json");
    let start;
    await expect(async () => {
      start = await page.evaluate(async (spoil) => {
        const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle("expo-sqlite");
        for await (const file of pool.values()) {
          if ((await (await file.getFile()).slice(0, 11).text()) !== "/ledger.db\0") continue;
          const writer = await file.createWritable({ keepExistingData: true });
          if (spoil) await writer.write({ type: "write", position: 4096, data: "Spoiled on purpose" });
          await writer.close();
          return (await file.getFile()).slice(4096, 4103).text();
        }
      }, spoil);
    }).toPass();
    return start;
  }

  await startOwedMoney(shop);
  await ledgerFileStart(true);
  await page.goto("/");
  await expect(shop.find("error")).toContainText("The ledger's file is damaged.");
  await shop.tap("retry", "set-aside", "confirm");
  await pickCopy(shop, SAMPLE_PATH);
  await shop.tap("confirm");
  await expect(shop.find("total-get")).toHaveText("₹1,299.50");
  expect(await ledgerFileStart(false)).toBe("Spoiled");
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
