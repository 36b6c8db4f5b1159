import { expect, test } from "./shop";

test.beforeEach(async ({ shop }) => {
  await shop.start();
  await shop.addParty("Ravi Stores");
});

test("a wide window keeps the app and its dialogs in a centred column", async ({ shop, page }) => {
  await page.setViewportSize({ width: 1440, height: 900 });
  const { x, width } = await page
    .getByRole("tablist")
    .filter({ has: shop.find("tab-dashboard") })
    .boundingBox();
  expect([width > 500 && width < 600, x + width / 2]).toEqual([true, 720]);
  await shop.tap("add-party");
  await shop.find("party-name").fill("Meena");
  await shop.tap("back");
  expect((await page.getByRole("dialog").boundingBox()).width).toBeLessThan(width);
});

test("a keyboard on a small phone hides neither the namesake warning nor a dialog's buttons", async ({
  shop,
  page,
}) => {
  await shop.tap("add-party");
  await page.setViewportSize({ width: 320, height: 300 });
  await shop.find("party-name").fill("Ravi Stores");
  await expect(shop.find("duplicate-banner")).toContainText("Ravi Stores");
  for (const testID of ["duplicate-banner", "save"])
    await expect(shop.find(testID)).toBeInViewport({ ratio: 1 });
  await expect(shop.find("party-name")).toBeFocused();
  await shop.tap("see-duplicate");
  await expect(shop.find("party-name")).not.toBeFocused();

  await shop.tap("back");
  await expect(shop.find("confirm")).toBeInViewport({ ratio: 1 });
  await shop.tap("cancel");
  await page.setViewportSize({ width: 320, height: 568 });
  await expect(shop.find("duplicate-banner")).toBeHidden();
  await expect(shop.find("duplicate-party")).toBeInViewport();
});

test("a double tap on Share opens one print dialog", async ({ shop, page }) => {
  await shop.openParty("Ravi");
  await shop.tap("share");
  await expect(shop.find("report-share")).toBeEnabled();
  await shop.find("report-preview").evaluate((frame: HTMLIFrameElement) => {
    window.prints = 0;
    frame.contentWindow.print = () => (window.prints += 1);
  });
  await page.clock.setFixedTime("2027-01-20T12:00:00Z");
  // The second lands too far from the first for the tap shield to take it.
  const { x, y } = await shop.find("report-share").boundingBox();
  for (const along of [20, 60]) await page.mouse.click(x + along, y + 20);
  expect(await page.evaluate(() => window.prints)).toBe(1);
  await page.clock.setFixedTime("2027-01-20T12:00:02Z");
  await shop.tap("report-share");
  await expect.poll(() => page.evaluate(() => window.prints)).toBe(2);
});
