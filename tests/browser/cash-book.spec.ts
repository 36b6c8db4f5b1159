import { expect, test } from "./shop";

const NOON = new Date("2027-01-20T12:00:00+05:30");

test.beforeEach(async ({ page, shop }) => {
  await page.clock.install({ time: NOON });
  await shop.start();
});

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
  await expect(shop.find("range-title")).toHaveText("January 2027");
  await expect(shop.find("entry-row")).toHaveCount(4);

  await shop.record("cash-in", "50");
  await expect(shop.find("range-in")).toHaveText("₹1,250");
  await expect(shop.find("range-out")).toHaveText("₹1,500");
  await expect(shop.find("split-party")).toHaveText("In ₹1,200 · Out ₹1,500");
  await expect(shop.find("split-cash")).toHaveText("In ₹50 · Out ₹0");
  await expect(shop.find("day-header")).toHaveText("TodayIn ₹1,250 · Out ₹1,500 · Net −₹250");

  await shop.find("entry-party").last().click();
  await expect(shop.find("party-balance")).toHaveText("₹300");
});
