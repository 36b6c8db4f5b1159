import { expect, test, type Shop } from "./shop";

const ELSEWHERE = "/metadata.json";

test.beforeEach(async ({ shop, page }) => {
  // Chromium's own button would skip the whole app after such an entry. A test's Back does not, so they are counted.
  await page.addInitScript(() => {
    let tapped = false;
    window.untappedEntries = 0;
    addEventListener("pointerdown", () => (tapped = true), true);
    window.pressBack = () => ((tapped = false), history.back());
    const { pushState } = history;
    history.pushState = (...values) => {
      if (!tapped) window.untappedEntries += 1;
      pushState.apply(history, values);
    };
  });
  await page.goto(ELSEWHERE);
  await shop.start();
  await shop.addParty("Ravi Stores");
});

/** Presses Back, and waits until the history has come to rest this many steps above the app's first. */
async function back({ page }: Shop, restsAt: number) {
  await page.evaluate(
    () =>
      new Promise(
        (resolve) => (addEventListener("popstate", () => resolve(), { once: true }), window.pressBack()),
      ),
  );
  await expectRestAt(page, restsAt);
  expect(await page.evaluate(() => window.untappedEntries)).toBe(0);
}

const expectRestAt = (page, step) =>
  expect.poll(() => page.evaluate(() => history.state?.step ?? 0)).toBe(step);

async function expectBackToLeave({ page }: Shop) {
  await expectRestAt(page, 0);
  await page.goBack();
  await expect(page).toHaveURL(ELSEWHERE);
}

test("Back closes a form, a screen and a tab in turn, and then leaves", async ({ shop }) => {
  await shop.tap("tab-cash-book", "settings", "backup-setup");
  await back(shop, 2);
  await expect(shop.find("backup-setup")).toBeVisible();
  await back(shop, 1);
  await expect(shop.find("cash-in")).toBeVisible();
  await back(shop, 0);
  await expect(shop.find("total-get")).toBeVisible();
  await expectBackToLeave(shop);
});

test("Back asks before typed input is lost, and a second Back keeps editing", async ({ shop }) => {
  await shop.openParty("Ravi");
  await shop.tap("gave");
  await shop.find("amount").fill("500");
  for (let round = 0; round < 3; round += 1) {
    await back(shop, 2);
    await expect(shop.find("confirm")).toBeVisible();
    await back(shop, 2);
    await expect(shop.find("confirm")).toBeHidden();
    await expect(shop.find("amount")).toHaveValue("500");
  }
  await back(shop, 2);
  await shop.tap("confirm");
  await expect(shop.find("party-balance")).toHaveText("₹0");
  await back(shop, 0);
  await expect(shop.find("total-get")).toBeVisible();
  await expectBackToLeave(shop);
});

test("two quick presses go back two screens", async ({ shop, page }) => {
  await shop.tap("tab-cash-book", "settings", "backup-setup");
  await page.evaluate(
    () => (addEventListener("popstate", window.pressBack, { once: true }), window.pressBack()),
  );
  await expect(shop.find("cash-in")).toBeVisible();
});

test("Back works from a report that was drawn again", async ({ shop }) => {
  await shop.openParty("Ravi");
  await shop.tap("share");
  await expect(shop.find("report-share")).toBeEnabled();
  await shop.tap("period-today");
  await expect(shop.find("report-share")).toBeEnabled();
  await back(shop, 1);
  await expect(shop.find("party-balance")).toBeVisible();
});

test("the app's own arrow, Forward and a reload leave no dead press behind", async ({ shop, page }) => {
  await shop.tap("settings", "backup-setup", "back", "back");
  await expectRestAt(page, 0);
  await page.goForward();
  await expectRestAt(page, 0);
  await shop.tap("settings", "backup-setup");
  await page.reload();
  await expect(shop.find("total-get")).toBeVisible();
  await expectBackToLeave(shop);
});
