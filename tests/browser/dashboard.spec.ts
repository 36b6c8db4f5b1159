import { expectLegibleInDark } from "./contrast";
import { expect, test } from "./shop";

test("check 1: a fresh install in Hindi and ₹ shows the empty state and two zeros", async ({
  shop,
  page,
}) => {
  await shop.start({ language: "hi", symbol: "₹" });
  await expect(page.getByText("अभी कोई ग्राहक नहीं – पहला ग्राहक जोड़ें।")).toBeVisible();
  await expect(shop.find("total-get")).toHaveText("₹0");
  await expect(shop.find("total-pay")).toHaveText("₹0");
});

test("check 2: Gave 500 and Got 200 leave ₹300 under Owes me", async ({ shop, page }) => {
  await shop.start();
  await expect(page.getByText("No customers yet – add your first.")).toBeVisible();
  await shop.addParty("Ravi Stores", { opening: "0" });
  await shop.openParty("Ravi Stores");
  await shop.record("gave", "500");
  await shop.record("got", "200");
  await expect(shop.find("party-balance")).toHaveText("₹300");
  await shop.tap("back", "filter-settled");
  await expect(shop.find("party-row")).toHaveCount(0);
  await shop.tap("side-supplier", "filter-owes-me");
  await expect(shop.find("party-row")).toHaveText([/Ravi StoresToday₹300Owes me/]);
  await expect(shop.find("side-customer")).toHaveAttribute("aria-selected", "true");
  await expect(shop.find("total-get")).toHaveText("₹300");
});

test("check 3: Got 1000 and Gave 1000 leave a supplier under Settled", async ({ shop }) => {
  await shop.start();
  await shop.addParty("Gupta Wholesale", { type: "supplier" });
  await shop.openParty("Gupta Wholesale");
  await shop.record("got", "1000");
  await shop.record("gave", "1000");
  await shop.tap("back", "filter-i-owe");
  await expect(shop.find("party-row")).toHaveCount(0);
  await shop.tap("filter-settled");
  await expect(shop.find("party-row")).toHaveText([/Gupta WholesaleToday₹0Settled/]);
  await expect(shop.find("filter-settled")).toHaveText("Settled (1)");
});

test("check 12: the Dashboard's selector tabs are legible in the dark", async ({ shop }) => {
  await shop.start();
  await shop.tap("settings", "theme-dark", "back");
  await expectLegibleInDark(shop, ["side-supplier", "side-customer"]);
});

test("the privacy eye and the order are remembered", async ({ shop, page }) => {
  await shop.start();
  await shop.addParty("Zoya", { opening: "7777" });
  await shop.addParty("Anil", { opening: "8888" });
  await shop.addParty("Meena", { opening: "9999" });
  await shop.tap("sort", "order-name", "privacy");
  await expect(shop.find("party-row")).toHaveText([/Anil/, /Meena/, /Zoya/]);
  // The search is answered after both choices have been stored.
  await shop.find("search").fill("n");
  await expect(shop.find("search-summary")).toHaveText("2 matches · ₹•••• due");

  await page.reload();
  await expect(shop.find("party-row")).toHaveText([/Anil.*₹••••/, /Meena.*₹••••/, /Zoya.*₹••••/]);
  await expect(shop.find("total-get")).toHaveText("₹••••");
  expect(await page.locator("#root").innerHTML()).not.toMatch(/\d,\d{3}\b/);
  await shop.tap("privacy");
  await expect(shop.find("total-get")).toHaveText("₹26,664");
});

test("a small phone shows three parties at once, and matches above its keyboard", async ({ shop, page }) => {
  await shop.start();
  for (const name of ["Ravi Stores", "Ravi Tailor", "Anil"]) await shop.addParty(name, { opening: "100" });
  await expect(shop.find("party-row").nth(2)).toBeInViewport({ ratio: 1 });
  await page.setViewportSize({ width: 360, height: 440 });
  await shop.find("search").fill("ravi");
  await expect(shop.find("party-row")).toHaveCount(2);
  await expect(shop.find("party-row").first()).toBeInViewport({ ratio: 1 });
});
