import { copyOf } from "./books";
import { pickCopy } from "./copies";
import { expect, test } from "./shop";

const NOON = new Date("2027-01-20T12:00:00+05:30");

test.beforeEach(async ({ page, shop }) => {
  await page.clock.install({ time: NOON });
  await shop.start();
});

/** Opens a ledger of Cash Out entries, each a time in India, rupees and a note, at this month's Cash Book. */
async function openBook(shop, lines) {
  await shop.tap("settings");
  await pickCopy(shop, copyOf({ entries: lines.map(([time, rupees, note]) => [null, rupees, time, note]) }));
  await shop.tap("confirm", "tab-cash-book", "period-month");
}

test("check 4: today's Cash Book totals equal the sum of the parties' entries", async ({ shop }) => {
  await shop.addParty("Ravi Stores");
  await shop.openParty("Ravi Stores");
  await shop.record("gave", "500");
  await shop.record("got", "200");
  await shop.tap("back");
  await shop.addParty("Meena Traders", { type: "supplier" });
  await shop.openParty("Meena Traders");
  await shop.record("got", "1000");
  await shop.record("gave", "1000");
  await shop.tap("back", "tab-cash-book");

  await expect(shop.find("today-in")).toHaveText("₹1,200");
  await expect(shop.find("today-out")).toHaveText("₹1,500");
  await expect(shop.find("today-net")).toHaveText("−₹300");
  await expect(shop.find("range-title")).toHaveText("20 Jan 2027");
  await expect(shop.find("entry-row")).toHaveCount(4);

  await shop.record("cash-in", "50");
  await expect(shop.find("range-in")).toHaveText("₹1,250");
  await expect(shop.find("range-out")).toHaveText("₹1,500");
  await shop.tap("period-month", "range");
  await expect(shop.find("split-mode-credit")).toHaveText("In ₹1,000 · Out ₹500");
  await expect(shop.find("split-mode-cash")).toHaveText("In ₹250 · Out ₹1,000");
  await expect(shop.find("day-header")).toHaveText("TodayIn ₹1,250 · Out ₹1,500Net −₹250");

  await shop.find("entry-party").last().click();
  await expect(shop.find("party-balance")).toHaveText("₹300");
});

test("arrows, bars and two dates choose the range", async ({ shop }) => {
  await openBook(shop, [
    ["2026-12-08T05:00", 1],
    ["2026-12-13T23:59:59", 20],
    ["2026-12-14T00:00", 300],
    ["2027-01-20T09:00", 4000],
  ]);
  async function shows(title, out, rows) {
    await expect(shop.find("range-title")).toHaveText(title);
    await expect(shop.find("range-out")).toHaveText(out);
    await expect(shop.find("entry-row")).toHaveCount(rows);
    await expect(shop.find("today-out")).toHaveText("₹4,000");
  }
  await shop.tap("period-earlier", "range");
  await shows("December 2026", "₹321", 3);
  await shop.page.getByRole("button", { name: "7 Dec – 13 Dec 2026: in ₹0, out ₹21" }).click();
  await shows("7 Dec – 13 Dec 2026", "₹21", 2);
  await shop.find("chart-bar").nth(1).click();
  await shows("8 Dec 2026", "₹1", 1);

  await shop.tap("period-dates");
  await shop.find("period-from").fill("2026-12-13");
  await shows("13 Dec 2026", "₹20", 1);
  await shop.tap("period-later");
  await shows("14 Dec 2026", "₹300", 1);
  await shop.tap("period-later", "all-time");
  await shows("All time", "₹4,321", 4);
  await shop.tap("today");
  await shows("20 Jan 2027", "₹4,000", 1);
  await expect(shop.find("period-today")).toBeInViewport({ ratio: 1 });
});

test("what tea cost this year is one search", async ({ shop }) => {
  await openBook(shop, [
    ["2025-06-01T10:00", 7, "tea"],
    ["2027-01-02T10:00", 10, "Tea"],
    ["2027-01-02T11:00", 500, "rent"],
    ["2027-01-19T10:00", 15, "milk for TEA"],
  ]);
  await shop.tap("today");
  await shop.find("entry-search").fill("tea");
  await expect(shop.find("match-count")).toHaveText("3 matches");
  await shop.tap("period-year");
  await expect(shop.find("match-out")).toHaveText("₹25");
  await expect(shop.find("day-header")).toHaveText([/Yesterday.*Out.₹15/, /2 Jan 2027.*Out.₹10/]);

  await shop.tap("entry-filters", "only-in");
  await expect(shop.find("no-match")).toBeVisible();
  await shop.tap("entry-filters");
  await shop.find("entry-search").fill("৭");
  await expect(shop.find("match-count")).toHaveText("0 matches");
  await shop.tap("all-time");
  await expect(shop.find("entry-row")).toHaveText([/tea.*₹7/]);
});

for (const search of ["", "sack"]) {
  test(`the place in the list, the range and the search "${search}" survive an edit`, async ({
    shop,
    page,
  }) => {
    await openBook(
      shop,
      Array.from({ length: 150 }, (_, index) => ["2026-12-10T10:00", 1, `sack ${1000 + index}`]),
    );
    await shop.tap("period-earlier");
    await shop.find("entry-search").fill(search);
    const total = search ? "match-out" : "range-out";
    await expect(shop.find(total)).toHaveText("₹150");
    await expect(shop.find("day-header")).toContainText("Out ₹150");

    await page.mouse.move(180, 550);
    const numbers = new Set();
    await expect(async () => {
      await page.mouse.wheel(0, 400);
      for (const text of await shop.find("entry-row").allTextContents()) numbers.add(text);
      expect(numbers.size).toBeGreaterThan(70);
    }).toPass({ intervals: [100] });
    await expect(shop.find("pinned-out")).toHaveText("₹150");

    const note = /sack \d{4}/.exec([...numbers].at(-15))[0];
    const row = shop.find("entry-row").filter({ hasText: note });
    await row.click({ trial: true });
    const { y } = await row.boundingBox();
    await row.click();
    await shop.find("amount").fill("11");
    await shop.save();
    await expect(row).toContainText("₹11");
    await expect(shop.find("pinned-out")).toHaveText("₹160");
    expect((await row.boundingBox()).y).toBe(y);

    await shop.tap("pinned");
    await expect(shop.find("range-title")).toBeInViewport();
    await expect(shop.find("range-title")).toHaveText("December 2026");
    await expect(shop.find("entry-search")).toHaveValue(search);
  });
}

test("an entry that the list leaves out says where it went", async ({ shop }) => {
  await shop.tap("tab-cash-book");
  await shop.record("cash-out", "75", { date: "2026-11-03" });
  await expect(shop.find("toast")).toHaveText("₹75 saved under 3 Nov 2026");
  await shop.tap("show-saved");
  await expect(shop.find("range-title")).toHaveText("3 Nov 2026");

  await shop.tap("entry-row", "repeat");
  await expect(shop.find("delete")).toBeHidden();
  await shop.save();
  await expect(shop.find("toast")).toHaveText("₹75 saved under 20 Jan 2027");

  await shop.tap("show-saved", "entry-filters", "only-out");
  await shop.record("cash-in", "5");
  await expect(shop.find("toast")).toHaveText("₹5 saved under 20 Jan 2027, hidden by the search");
  await shop.tap("show-saved");
  await expect(shop.find("entry-row")).toHaveCount(2);
});

test("today moves at midnight", async ({ shop, page }) => {
  await openBook(shop, [["2027-01-20T09:00", 40]]);
  await expect(shop.find("today-out")).toHaveText("₹40");
  await page.clock.fastForward("12:00:00");
  await expect(shop.find("today-out")).toHaveText("₹0");
  await expect(shop.find("day-header")).toContainText("Yesterday");
});

test("a stepped-to day stays put at midnight, and Yesterday moves", async ({ shop, page }) => {
  await openBook(shop, [["2027-01-20T09:00", 40]]);
  await shop.tap("period-today", "period-earlier");
  await page.clock.fastForward("12:00:00");
  await expect(shop.find("today-out")).toHaveText("₹0");
  await expect(shop.find("range-title")).toHaveText("19 Jan 2027");
  await shop.tap("period-yesterday");
  await expect(shop.find("range-title")).toHaveText("20 Jan 2027");
  await page.clock.fastForward("24:00:00");
  await expect(shop.find("range-title")).toHaveText("21 Jan 2027");
});

test.describe("on a phone that travels", () => {
  // Only one override of the zone can be in force.
  test.use({ timezoneId: "" });

  test("days and times follow the zone", async ({ shop, page }) => {
    const browser = await page.context().newCDPSession(page);
    async function travel(timezoneId) {
      await browser.send("Emulation.setTimezoneOverride", { timezoneId });
      await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
    }
    await travel("Asia/Kolkata");
    await openBook(shop, [["2027-01-19T23:50", 40]]);
    await expect(shop.find("day-header")).toContainText("Yesterday");
    await expect(shop.find("today-out")).toHaveText("₹0");

    await travel("Asia/Kathmandu");
    await expect(shop.find("day-header")).toContainText("Today");
    await expect(shop.find("entry-row")).toContainText("12:05 am");
    await expect(shop.find("today-out")).toHaveText("₹40");
  });
});
