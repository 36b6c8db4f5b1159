import { expect } from "@playwright/test";
import { startWith } from "./books";
import { test } from "./shop";
import { enlargedText } from "./tour";

const PARTIES = [{ name: "Deepak", opening: 100 }, { name: "Meena" }, { name: "Mill", type: "supplier" }];

test("a credit takes two taps, and leaves an empty, focused search and Undo", async ({ shop, page }) => {
  await startWith(shop, { parties: PARTIES });
  await shop.find("search").focus();
  for (const [name, button, title, said] of [
    ["dee", "row-gave", "Gave to Deepak", "Gave ₹50. Deepak: ₹150 due"],
    ["Zoya", "new-gave", "Gave to Zoya", "Gave ₹50. Zoya: ₹50 due"],
    ["mee", "row-got", "Got from Meena", "Got ₹50. Meena: ₹50 advance"],
  ]) {
    await page.keyboard.type(name);
    await shop.tap(button);
    await expect(page.getByRole("heading", { name: title })).toBeVisible();
    await page.keyboard.type("50");
    await shop.save();
    await expect(shop.find("toast")).toHaveText(said);
    await expect(shop.find("search")).toHaveValue("");
    await expect(shop.find("search")).toBeFocused();
  }
  await shop.tap("undo");
  await expect(shop.find("party-row")).toHaveText([/Zoya.*₹50/, /Deepak.*₹150/, /Meena.*₹0/]);
});

test("a part-paid sale writes two entries, which are undone as one", async ({ shop }) => {
  await startWith(shop, { parties: PARTIES });
  await shop.openParty("Meena");
  await shop.tap("gave", "part-paid");
  await shop.fill({ amount: "500", "paid-now": "200" });
  await expect(shop.find("result")).toHaveText("Meena will owe you ₹300");
  await shop.save();
  await expect(shop.find("entry-row")).toHaveText([
    /^Cash.*₹200\sGot₹300\sdue/,
    /^On credit.*₹500\sGave₹500\sdue/,
  ]);
  await shop.tap("undo");
  await expect(shop.find("entry-row")).toHaveCount(0);
});

test("the usual mode is chosen already, and a lender chooses Cash once", async ({ shop }) => {
  await startWith(shop, { parties: PARTIES });
  await shop.openParty("Meena");
  await shop.tap("gave");
  await expect(shop.find("mode-credit")).toBeChecked();
  await shop.tap("direction-in");
  await expect(shop.find("mode-cash")).toBeChecked();
  await shop.tap("back");
  await shop.record("gave", "5", { mode: "cash" });
  await shop.record("got", "5", { mode: "online" });
  for (const button of ["gave", "got"]) {
    await shop.tap(button);
    await expect(shop.find("mode-cash")).toBeChecked();
    await shop.tap("back");
  }
});

test("the drawer follows cash and the bank alone, and a forgotten entry mends a short count", async ({
  shop,
  page,
}) => {
  await startWith(shop, { parties: PARTIES }, "2027-01-20T08:00+05:30");
  await shop.tap("tab-cash-book", "count-cash", "count-by-note");
  await shop.fill({ "banknote-500": "1", "banknote-100": "৫" });
  await shop.save();
  await expect(shop.find("drawer")).toHaveText("₹1,000");

  await page.clock.fastForward("12:00:00");
  await shop.record("cash-in", "300");
  await shop.record("cash-in", "700", { mode: "online" });
  await shop.record("move-cash", "400");
  await shop.tap("tab-dashboard");
  await shop.openParty("Meena");
  await shop.record("gave", "900");
  await shop.record("got", "20");
  await shop.tap("back", "tab-cash-book");
  await expect(shop.find("drawer")).toHaveText("₹920");
  await expect(shop.find("today-online")).toHaveText("Online today: ₹700 in, ₹0 out");
  await expect(shop.find("today-out")).toHaveText("₹900");

  await shop.record("count-cash", "870");
  await expect(shop.find("count-row").first()).toContainText("₹50 short");
  await shop.record("cash-out", "50", { time: "13:00" });
  await expect(shop.find("count-row").first()).toContainText("Agrees");
  await expect(shop.find("drawer")).toHaveText("₹870");

  await shop.find("count-row").first().click();
  await shop.fill({ amount: "900" });
  await shop.save();
  await expect(shop.find("drawer")).toHaveText("₹900");
  await shop.find("count-row").first().click();
  await shop.tap("delete");
  await expect(shop.find("drawer")).toHaveText("₹870");
});

for (const [answer, balance, named] of [
  ["confirm", "₹30", "Cash"],
  ["rest-discount", "₹0", "Discount"],
  ["rest-write-off", "₹0", "Write-off"],
]) {
  test(`Settle up with less asks about the rest: ${answer}`, async ({ shop }) => {
    await startWith(shop, { parties: PARTIES });
    await shop.openParty("Deepak");
    await shop.tap("settle-up");
    await shop.fill({ amount: "70" });
    await shop.tap("save", answer);
    await expect(shop.find("party-balance")).toHaveText(balance);
    await expect(shop.find("total-got")).toHaveText("₹70");
    await expect(shop.find("entry-row").first()).toContainText(named);
  });
}

const busyBook = (language) => {
  const parties = Array.from({ length: 12 }, (_, index) => ({
    name: `Customer ${index}`,
    phone: `98765432${10 + index}`,
    opening: 1250,
  }));
  return { language, parties, entries: parties.map(() => ["Customer 0", 340, undefined, "Rice 5 kg"]) };
};

test("before any scrolling there are 6 parties, 6 entries of a ledger and 4 of the Cash Book", async ({
  shop,
  page,
}) => {
  await startWith(shop, busyBook("en"));
  await expect(shop.find("party-row").nth(5)).toBeInViewport({ ratio: 1 });
  await page.mouse.move(180, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    const [last, plus] = [
      await shop.find("party-row").nth(11).boundingBox(),
      await shop.find("add-party").boundingBox(),
    ];
    expect(last.y + last.height).toBeLessThanOrEqual(plus.y);
  }).toPass();
  await shop.openParty("Customer 0");
  await expect(shop.find("entry-row").nth(5)).toBeInViewport({ ratio: 1 });
  await shop.tap("back", "tab-cash-book");
  await expect(shop.find("entry-row").nth(3)).toBeInViewport({ ratio: 1 });
});

test("whatever the Cash Book pins leaves its list half of a small screen, in large Bengali", async ({
  shop,
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await startWith(shop, busyBook("bn"));
  await page.addStyleTag({ content: enlargedText(1.5) });
  await shop.tap("tab-cash-book");
  await page.mouse.move(180, 300);
  await expect(async () => {
    await page.mouse.wheel(0, 700);
    await expect(shop.find("entry-row").first()).toBeVisible({ timeout: 1000 });
    await expect(shop.find("count-cash")).not.toBeInViewport({ timeout: 1000 });
  }).toPass({ timeout: 15_000 });
  const list = await shop
    .find("entry-row")
    .first()
    .evaluate((row) => row.closest(".overflow-y-auto").clientHeight);
  const [pinned = 0] = await shop
    .find("pinned")
    .evaluateAll((strips) => strips.map(({ clientHeight }) => clientHeight));
  expect(list - pinned).toBeGreaterThanOrEqual(320);
});

test("the owner's year and week hold in the Cash Book and in Reports", async ({ shop }) => {
  await startWith(shop, {});
  await shop.tap("settings", "year-boishakh", "week-saturday", "back", "tab-cash-book", "period-week");
  await expect(shop.find("range-title")).toHaveText("16 Jan – 22 Jan 2027");
  await shop.tap("tab-reports", "generate", "period-year", "period-earlier", "back");
  await expect(shop.find("range-title")).toHaveText("14 Apr 2025 – 13 Apr 2026");
});
