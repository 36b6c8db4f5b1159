import { expect, test } from "./shop";

test.beforeEach(async ({ shop, page }) => {
  await page.clock.install({ time: new Date("2027-01-30T10:00:00+05:30") });
  await shop.start();
  await shop.tap("tab-notes");
});

async function draft(shop, title, { date = "2027-01-30", time = "", repeat = "none" } = {}) {
  await shop.tap("add-note");
  await shop.find("note-title").fill(title);
  if (!time) return;
  await shop.tap("add-reminder", `repeat-${repeat}`);
  await shop.find("reminder-date").fill(date);
  await shop.find("reminder-time").fill(time);
}

async function reopen(shop) {
  await shop.page.reload();
  await shop.tap("tab-notes");
}

test("a note with a checklist is written, kept, finished and deleted", async ({ shop, page }) => {
  await expect(page.getByText("No notes yet")).toBeVisible();
  await draft(shop, "Order <b>stock</b>");
  await shop.find("note-body").fill("From Gupta Traders");
  await shop.tap("add-item");
  for (const [index, item] of ["Rice", "Oil", "চিনি"].entries()) {
    await expect(shop.find("item-text").nth(index)).toBeFocused();
    await page.keyboard.type(`${item}\n`);
  }
  await page.getByRole("checkbox", { name: "চিনি" }).click();
  await page.getByLabel("Remove item 1").click();
  await shop.save();
  await expect(shop.find("note-row")).toContainText(/Order <b>stock<\/b>From Gupta TradersOpen1 of 2 ticked/);

  await reopen(shop);
  await shop.tap("note-row");
  await expect(page.getByRole("checkbox", { name: "Oil" })).not.toBeChecked();
  await expect(page.getByRole("checkbox", { name: "চিনি" })).toBeChecked();
  await shop.tap("note-done", "back", "cancel");
  await shop.save();
  await expect(shop.find("note-row")).toContainText("Done");

  await shop.tap("note-row", "delete", "confirm");
  await expect(page.getByText("No notes yet")).toBeVisible();
});

test("a past time is refused, and nothing typed is lost", async ({ shop }) => {
  await draft(shop, "Rent", { time: "09:59" });
  await shop.tap("save");
  await expect(shop.find("error")).toHaveText("Pick a future time.");
  await shop.find("reminder-time").fill("18:00");
  await expect(shop.find("error")).toBeHidden();
  await shop.save();
  await expect(shop.find("note-row")).toContainText("RentOpenToday, 6:00 pm");
  await expect(shop.find("only-while-open")).toHaveText(
    "In a browser, a reminder shows only while this page is open.",
  );
});

test("reminders show in turn on any screen and open their note, but a done one stays quiet", async ({
  shop,
  page,
}) => {
  for (const [title, time] of [
    ["Finished", "10:20"],
    ["Call Ravi", "10:30"],
    ["Pay Gupta", "10:31"],
  ]) {
    await draft(shop, title, { time });
    await shop.save();
  }
  await shop.find("note-row").filter({ hasText: "Finished" }).click();
  await shop.tap("note-done");
  await shop.save();
  await shop.tap("tab-dashboard");

  await page.clock.fastForward("32:00");
  await expect(shop.find("question")).toHaveText("Call Ravi");
  await shop.tap("cancel");
  await expect(shop.find("question")).toHaveText("Pay Gupta");
  await shop.tap("confirm");
  await expect(shop.find("note-title")).toHaveValue("Pay Gupta");
  await shop.tap("back", "tab-notes");
  await expect(shop.find("note-row")).toContainText([/Call RaviOverdue/, /Pay GuptaOverdue/, /FinishedDone/]);
});

test("a monthly reminder missed while the page was closed is overdue, then keeps to the month's end", async ({
  shop,
  page,
}) => {
  await draft(shop, "Rent", { date: "2027-01-31", time: "09:00", repeat: "monthly" });
  await expect(page.getByText("After that: 28 Feb 2027, 9:00 am")).toBeVisible();
  await shop.save();

  await page.goto("about:blank");
  await page.clock.setSystemTime(new Date("2027-02-10T10:00:00+05:30"));
  await page.goto("/");
  await shop.tap("tab-notes");
  await expect(shop.find("note-row")).toContainText("Overdue31 Jan 2027, 9:00 am · Monthly");
  await shop.tap("note-row");
  await expect(page.getByText("After that: 31 Mar 2027, 9:00 am")).toBeVisible();
  await shop.tap("back");
  await expect(shop.find("note-row")).toContainText("Open28 Feb 2027, 9:00 am · Monthly");
});

test("a daily reminder shows again the next day", async ({ shop, page }) => {
  await draft(shop, "Count the till", { time: "21:00", repeat: "daily" });
  await shop.save();
  for (let day = 0; day < 2; day += 1) {
    await page.clock.fastForward("24:00:00");
    await expect(shop.find("question")).toHaveText("Count the till");
    await shop.tap("cancel");
    await expect(shop.find("question")).toBeHidden();
  }
});
