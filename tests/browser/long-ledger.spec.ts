import { pickCopy } from "./copies";
import { expect, test } from "./shop";

/** One party, who was given ₹1 on each of `count` days. */
async function openLongLedger(shop, count) {
  await shop.start();
  const stamps = { createdAt: "2026-01-01T00:00:00Z", updatedAt: "2026-01-01T00:00:00Z", deleted: false };
  const entries = Array.from({ length: count }, (_, index) => ({
    id: `e${index}`,
    partyId: "p",
    direction: "out",
    amount: 100,
    occurredAt: new Date(Date.UTC(2026, 0, 1 + index)).toISOString(),
    ...stamps,
  }));
  const parties = [{ id: "p", type: "customer", name: "Ravi Stores", openingBalance: 0, ...stamps }];
  const settings = { language: "en", currencySymbol: "₹" };
  await shop.tap("settings");
  await pickCopy(
    shop,
    Buffer.from(
      JSON.stringify({
        schemaVersion: 1,
        exportedAt: stamps.createdAt,
        deviceId: "d",
        settings,
        parties,
        entries,
      }),
    ),
  );
  await shop.tap("confirm");
  await shop.openParty("Ravi Stores");
}

const countdown = (from, length) => Array.from({ length }, (_, index) => `₹${from - index} due`);

test("a long ledger scrolls to its opening line with every running balance right, in a tall window too", async ({
  shop,
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 2400 });
  await openLongLedger(shop, 150);

  const seen = new Set();
  await page.mouse.move(180, 600);
  await expect(async () => {
    for (const caption of await shop.find("entry-caption").allTextContents()) seen.add(caption);
    await page.mouse.wheel(0, 1500);
    expect(seen.size).toBe(150);
  }).toPass({ intervals: [300], timeout: 30_000 });
  expect([...seen]).toEqual(countdown(150, 150));
  await expect(shop.find("starting-line")).toBeVisible();
  expect(await shop.find("entry-row").count()).toBeLessThan(100);
});

test("new entries push the rows down without drawing them anew, and none is lost or doubled", async ({
  shop,
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 2400 });
  await openLongLedger(shop, 12);
  const newest = await shop.find("entry-row").first().elementHandle();
  for (let count = 13; count <= 19; count += 1) {
    await shop.record("gave", "1");
    await expect(shop.find("entry-caption")).toHaveText(countdown(count, count));
    if (count === 15) expect(await newest.textContent()).toContain("₹12 due");
  }
  await shop.find("entry-row").nth(2).click();
  await shop.tap("delete");
  await expect(shop.find("entry-caption")).toHaveText(countdown(18, 18));
});

test("a scrolled ledger keeps its place through an edit, and shows its balance after a new entry", async ({
  shop,
  page,
}) => {
  await openLongLedger(shop, 60);
  const row = shop.find("entry-row").filter({ hasText: "₹48 due" });
  await page.mouse.move(180, 400);
  await page.mouse.wheel(0, 1200);
  await row.click();
  await shop.find("note").fill("rice");
  await shop.save();
  await expect(row).toContainText("rice");
  await expect(row).toBeInViewport();

  await shop.tap("got", "back");
  await expect(row).toBeInViewport();
  await shop.record("got", "10");
  await expect(shop.find("party-balance")).toHaveText("₹50");
  await expect(shop.find("party-balance")).toBeInViewport();
  await expect(shop.find("entry-row").first()).toBeInViewport();
});

test("the screens under a form are out of the keyboard's reach", async ({ shop, page }) => {
  await openLongLedger(shop, 3);
  await shop.tap("gave");
  const reached = new Set();
  for (let press = 0; press < 40; press += 1) {
    await page.keyboard.press("Tab");
    reached.add(await page.evaluate(() => document.activeElement.getAttribute("data-testid")));
  }
  expect([...reached]).toEqual(expect.arrayContaining(["amount", "entry-date", "save"]));
  expect(["gave", "entry-row", "party-row", "search"].filter((testID) => reached.has(testID))).toEqual([]);
});

test("far down a ledger, an edit keeps its place, and the way back up has every row", async ({
  shop,
  page,
}) => {
  await openLongLedger(shop, 600);
  await page.mouse.move(180, 400);
  const row = shop.find("entry-row").filter({ hasText: "₹200 due" });
  await expect(async () => {
    await page.mouse.wheel(0, 1200);
    await expect(row).toBeVisible({ timeout: 150 });
  }).toPass({ intervals: [0], timeout: 60_000 });
  await row.click();
  await shop.find("amount").fill("101");
  await shop.save();
  await expect(shop.find("entry-row").filter({ hasText: "₹300 due" })).toBeInViewport();

  const seen = new Set();
  await page.mouse.move(180, 400);
  await expect(async () => {
    for (const caption of await shop.find("entry-caption").allTextContents()) seen.add(caption);
    await page.mouse.wheel(0, -700);
    expect(countdown(700, 400).filter((caption) => !seen.has(caption))).toEqual([]);
  }).toPass({ intervals: [200], timeout: 60_000 });
});
