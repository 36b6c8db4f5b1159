import { expect, test } from "./shop";

test.beforeEach(async ({ shop, page }) => {
  await page.clock.setFixedTime("2027-01-20T15:48:30+05:30");
  await shop.start();
  await shop.addParty("Ravi Stores");
  await shop.openParty("Ravi Stores");
});

test("a credit takes Gave, the amount and Save, and survives a reload", async ({ shop, page }) => {
  await shop.tap("gave");
  await expect(shop.find("amount")).toBeFocused();
  await page.keyboard.type("1,250");
  await expect(shop.find("reading")).toHaveText("₹1,250");
  await expect(shop.find("result")).toHaveText("Ravi Stores will owe you ₹1,250");
  await shop.save();
  // Read once, with no waiting: the ledger is fresh by the time that the form has closed.
  expect(await shop.find("party-balance").textContent()).toBe("₹1,250");
  await shop.tap("back");
  await expect(shop.find("total-get")).toHaveText("₹1,250");
  await page.reload();
  await expect(shop.find("total-get")).toHaveText("₹1,250");
});

test("the sum keys build a sum, and keep the focus in the amount", async ({ shop, page }) => {
  await shop.tap("gave");
  for (const [number, ...keys] of [["120", "key-minus", "key-plus"], ["45.25", "key-times"], ["2"]]) {
    await page.keyboard.type(number);
    await shop.tap(...keys);
  }
  await expect(shop.find("amount")).toHaveValue("120+45.25×2");
  await page.keyboard.press("Enter");
  await expect(shop.find("party-balance")).toHaveText("₹210.50");
});

test("a bad amount is refused with its cause, and stays in the form", async ({ shop }) => {
  await shop.tap("gave");
  for (const [typed, cause] of [
    ["0", "more than zero"],
    ["-5", "below zero"],
    ["1.005", "at most 2 digits"],
    ["1e3", "“e” cannot"],
    ["0x10", "“x” cannot"],
    ["1000000000", "largest amount"],
  ]) {
    await shop.find("amount").fill(typed);
    await shop.tap("save");
    await expect(shop.find("error")).toContainText(cause);
    await expect(shop.find("amount")).toHaveValue(typed);
  }
});

test("Bengali digits are saved, and reopening and saving changes nothing", async ({ shop }) => {
  await shop.record("gave", "১২৫০.৫০");
  await shop.tap("entry-row");
  await shop.save();
  await expect(shop.find("party-balance")).toHaveText("₹1,250.50");
  await expect(shop.find("entry-row")).not.toContainText("Edited");
});

test("a double tap saves once, and the same amount in a new form is a second entry", async ({
  shop,
  page,
}) => {
  await shop.tap("gave");
  await shop.find("amount").fill("500");
  const { x, y, width, height } = await shop.find("save").boundingBox();
  await page.mouse.click(x + width / 2, y + height / 2);
  await page.waitForTimeout(50);
  await page.mouse.click(x + width / 2, y + height / 2);
  // Got lies under Save; the second tap must not open it.
  await expect(shop.find("entry-row")).toHaveCount(1);
  await shop.record("gave", "500");
  await expect(shop.find("entry-row")).toHaveCount(2);
  await expect(shop.find("party-balance")).toHaveText("₹1,000");
});

test("Save and add another keeps the date and the party", async ({ shop }) => {
  await shop.tap("gave", "entry-yesterday");
  await shop.find("amount").fill("100");
  await shop.find("note").fill("rice");
  await shop.find("save-and-add").dblclick();
  await expect(shop.find("amount")).toHaveValue("");
  await expect(shop.find("note")).toHaveValue("");
  await expect(shop.find("error")).toBeHidden();
  await expect(shop.find("entry-date")).toHaveValue("2027-01-19");
  await shop.find("amount").fill("50");
  await shop.tap("usual-note");
  await shop.save();
  await expect(shop.find("entry-row")).toHaveText([
    /^rice.*₹50\sGave₹150\sdue/,
    /^rice.*₹100\sGave₹100\sdue/,
  ]);
});

test("leaving with typed input asks first", async ({ shop }) => {
  await shop.tap("gave", "back", "gave");
  await shop.find("amount").fill("75");
  await shop.tap("back", "cancel");
  await expect(shop.find("amount")).toHaveValue("75");
  await shop.tap("back", "confirm");
  await expect(shop.find("party-balance")).toHaveText("₹0");
});

test("a long note is counted and refused, never cut", async ({ shop }) => {
  const note = `চাল 🍚\n${"x".repeat(497)}`;
  await shop.tap("gave");
  await shop.find("amount").fill("5");
  await shop.find("note").fill(note);
  await expect(shop.page.getByText("502 / 500")).toBeVisible();
  await shop.tap("save");
  await expect(shop.find("error")).toContainText("at most 500");
  await expect(shop.find("note")).toHaveValue(note);
  await shop.find("note").fill(note.slice(0, -2));
  await shop.save();
  await shop.tap("entry-row");
  await expect(shop.find("note")).toHaveValue(note.slice(0, -2));
});

test("a note near the limit leaves its counter in view", async ({ shop, page }) => {
  await shop.tap("gave");
  await shop.find("note").fill("ক".repeat(480));
  await expect(page.getByText(/^480\D+500/)).toBeInViewport({ ratio: 1 });
});

test("an edit can move an entry to a party made on the spot, and turn it round", async ({ shop }) => {
  await shop.record("gave", "500");
  await shop.tap("entry-row");
  await shop.find("amount").fill("400");
  await expect(shop.find("result")).toHaveText("Ravi Stores will owe you ₹400");
  await shop.tap("direction-in", "entry-party");
  await shop.find("party-search").fill("Meena");
  await shop.tap("add-typed");
  await expect(shop.find("party-name")).toHaveValue("Meena");
  await shop.tap("save");
  await expect(shop.find("result")).toHaveText("Meena will have ₹400 advance with you");
  await shop.save();
  await expect(shop.find("party-balance")).toHaveText("₹0");
  await shop.tap("back");
  await shop.openParty("Meena");
  await expect(shop.find("entry-row")).toHaveText(/Edited₹400\sGot₹400\sadvance/);
});

test("a deleted entry comes back with Undo", async ({ shop }) => {
  await shop.record("gave", "500");
  await shop.tap("entry-row", "delete");
  await expect(shop.find("party-balance")).toHaveText("₹0");
  await shop.tap("undo");
  await expect(shop.find("party-balance")).toHaveText("₹500");
});

test("an entry is repeated as a new one dated now, and a future date is marked", async ({ shop }) => {
  await shop.record("gave", "60", { note: "milk", date: "2027-02-01", time: "07:00" });
  await shop.tap("entry-row", "repeat");
  await expect(shop.find("entry-date")).toHaveValue("2027-01-20");
  await shop.save();
  await expect(shop.find("entry-row")).toHaveText([
    /milk1 Feb, 7:00 am · Future date₹60\sGave₹120\sdue/,
    /milkToday, 3:48 pm₹60\sGave₹60\sdue/,
  ]);
});

test.describe("in Dhaka", () => {
  test.use({ timezoneId: "Asia/Dhaka" });

  test("editing a note never moves the entry's time", async ({ shop, page }) => {
    await shop.record("gave", "5", { time: "15:48" });
    await page.clock.setFixedTime("2027-01-21T02:00:00+06:00");
    for (const note of ["rice", "oil"]) {
      await shop.tap("entry-row");
      await shop.find("note").fill(note);
      await shop.save();
    }
    await expect(shop.find("entry-row")).toContainText(/^oil\w+, 3:48 pm · Edited/);
  });
});
