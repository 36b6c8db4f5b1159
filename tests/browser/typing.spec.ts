import { expect, test, type Shop } from "./shop";
import { enlargedText } from "./tour";

for (const [width, doubled] of [
  [360, true],
  [320, true],
  [320, false],
]) {
  test(`an amount is whole in its field at ${width} wide${doubled ? " and doubled text" : ""}`, async ({
    shop,
    page,
  }) => {
    await page.setViewportSize({ width, height: 740 });
    await shop.start();
    if (doubled) await page.addStyleTag({ content: enlargedText(2) });
    await shop.tap("tab-cash-book", "cash-in");
    for (const amount of ["12500.50", "88888888", "999999999.99", "৯৯৯৯৯৯৯৯৯.৯৯", "99,99,99,999.99"]) {
      await shop.find("amount").clear();
      await page.keyboard.type(amount);
      await page.evaluate(() => document.fonts.ready);
      const hidden = await shop.find("amount").evaluate((box) => box.scrollWidth - box.clientWidth);
      expect(hidden, amount).toBe(0);
      await expect(shop.find("amount")).toBeInViewport({ ratio: 1 });
      await expect(shop.find("key-times")).toBeInViewport({ ratio: 1 });
    }
  });
}

test("holding a sum key divides, or adds a percentage", async ({ shop, page }) => {
  await shop.start();
  await shop.tap("tab-cash-book", "cash-in");
  await shop.find("amount").fill("1500");
  await shop.find("key-times").click({ delay: 800 });
  await page.keyboard.type("3");
  await shop.tap("key-plus");
  await page.keyboard.type("18");
  await shop.find("key-plus").click({ delay: 800 });
  await expect(shop.find("amount")).toHaveValue("1500÷3+18%");
  await expect(shop.find("reading")).toHaveText("₹590");
});

test("Own symbol: a saved one stays when a bad one is typed, or the field is cleared", async ({
  shop,
  page,
}) => {
  const field = shop.find("currency-custom");
  const shows = (amount) => expect(page.getByText(`Amounts look like ${amount}`)).toBeVisible();
  await shop.start();
  await shop.tap("settings");
  await field.pressSequentially("Taka");
  await shows("₹1,23,456.50");
  await field.clear();
  await field.pressSequentially("AED");
  await field.blur();
  await field.clear();
  await shows("AED 123,456.50");
  await field.pressSequentially("BDT.");
  await expect(shop.find("error")).toBeVisible();
  await shows("BDT 1,23,456.50");

  await shop.tap("back", "settings", "currency-custom");
  for (const key of ["End", "Backspace", "Backspace", "Backspace"]) await field.press(key);
  await expect(field).toHaveValue("");
  await shop.tap("back");
  await expect(shop.find("total-get")).toHaveText("BDT 0");
});

// Day and month are the same number in these, as the browser's own language orders them.
test.describe("Typing a year", () => {
  async function type(shop: Shop, testID: string, keys: string) {
    await shop.find(testID).focus();
    await shop.page.keyboard.type(keys);
  }

  test.beforeEach(async ({ shop, page }) => {
    await page.clock.setSystemTime("2027-01-20T12:00:00+05:30");
    await shop.start();
    await shop.tap("tab-cash-book");
    await shop.record("cash-in", "5");
    await shop.tap("period-last-month", "period-dates");
  });

  test("a range changes only when its date is whole", async ({ shop, page }) => {
    await shop.find("period-to").focus();
    for (const key of "0202202") {
      await page.keyboard.press(key);
      await expect(shop.find("range-title")).toHaveText("December 2026");
    }
    await page.keyboard.press("7");
    await expect(shop.find("range-title")).toHaveText("1 Dec 2026 – 2 Feb 2027");
  });

  test("leaving a field keeps a whole date, and drops half of one", async ({ shop, page }) => {
    await type(shop, "period-to", "020220");
    await type(shop, "period-from", "1111");
    await expect(shop.find("period-to")).toHaveValue("2026-12-31");
    await page.keyboard.press("Enter");
    await expect(shop.find("range-title")).toHaveText("11 Nov – 31 Dec 2026");
  });

  test("an entry takes the date and time that were typed just before Save", async ({ shop }) => {
    await shop.tap("period-all", "entry-row");
    await type(shop, "entry-time", "1234");
    await type(shop, "entry-date", "0101");
    await shop.save();
    await expect(shop.find("day-header")).toContainText("1 Jan 2027");
    await expect(shop.find("entry-row")).toContainText("12:34 pm");
  });
});
