import { readFileSync } from "node:fs";
import { scriptsMissingFrom } from "../../lib/phone/pdf-scripts";
import { printedHtml, printPdf } from "./printing";
import { expect, test } from "./shop";

test.use({ serviceWorkers: "allow" });

test.beforeEach(async ({ shop, page }) => {
  await page.clock.install();
  await shop.start();
  await shop.addParty("Ravi Stores", { opening: "4321" });
});

test("the checks pass, the alarm comes through a reload, and the result holds nothing of the ledger", async ({
  shop,
  page,
  context,
}) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await shop.tap("settings", "check-phone", "try-alarm");
  await expect(shop.find("alarm-countdown")).toBeVisible();
  await page.reload();
  await shop.tap("settings", "check-phone");
  for (const row of [
    "database-passed",
    "keystore-limited",
    "files-passed",
    "pdf-passed",
    "offline-passed",
    "kept-failed",
  ])
    await expect(shop.find(`check-${row}`)).toBeVisible();
  // In steps, because the app sets its alarms a second after it starts, and SQLite answers in real time.
  await expect(async () => {
    await page.clock.runFor(5000);
    await expect(shop.find("check-alarm-passed")).toBeVisible({ timeout: 250 });
  }).toPass({ intervals: [0], timeout: 30_000 });
  await expect(page.getByRole("dialog")).toHaveCount(0);

  await shop.tap("share-result");
  await expect(shop.find("toast")).toBeVisible();
  const result = await page.evaluate(() => navigator.clipboard.readText());
  expect(result).toMatch(/^v\d+\.\d+\.\d+ · Mozilla/m);
  expect(result).toContain("✓ Test alarm: It came on time.");
  expect(result).not.toMatch(/Ravi|4,?321/);
  await shop.tap("back", "earlier-ledgers");
  await expect(shop.find("bring-back")).toHaveCount(0);
  await shop.tap("back", "back");
  await expect(shop.find("total-get")).toHaveText("₹4,321");
});

test("a full disk fails the database's check, and room mends it", async ({
  shop,
  page,
  context,
  baseURL: origin,
}) => {
  const devtools = await context.newCDPSession(page);
  await devtools.send("Storage.overrideQuotaForOrigin", { origin, quotaSize: 1 });
  await shop.tap("settings", "check-phone");
  await expect(shop.find("check-database-failed")).toBeVisible();
  await devtools.send("Storage.overrideQuotaForOrigin", { origin });
  await shop.tap("check-again");
  await expect(shop.find("check-database-passed")).toBeVisible();
});

test("the test page prints in both scripts, and the phone's check can tell when it does not", async ({
  shop,
}, info) => {
  await shop.tap("settings", "check-phone");
  const html = await printedHtml(shop, "show-pdf");
  async function missingFrom(printed) {
    await printPdf(printed);
    return scriptsMissingFrom(readFileSync(info.outputPath("report.pdf")));
  }
  expect(await missingFrom(html.replace(/@font-face { font-family: Devanagari.*?}/g, ""))).toEqual([
    "Devanagari",
  ]);
  expect(await missingFrom(html)).toEqual([]);
});
