import { expect } from "@playwright/test";
import jsQR from "jsqr";
import { PNG } from "pngjs";
import { startWith } from "./books";
import { preview } from "./printing";
import { test } from "./shop";

const BOOK = {
  parties: [
    { name: "Anil & Sons", phone: "98765 43210" },
    { name: "Bina", phone: "91234 56789" },
    { name: "Chetan", phone: "12345" },
    { name: "Deepak", phone: "99887 76655" },
    { name: "Mill", type: "supplier", opening: 900 },
  ],
  entries: [
    ["Anil & Sons", 1000, "2026-10-01"],
    ["Anil & Sons", 200, "2027-01-19"],
    ["Anil & Sons", -300, "2027-01-19T10:00"],
    ["Bina", 400, "2026-10-25"],
    ["Chetan", 50, "2026-12-10"],
    ["Deepak", 6, "2027-01-20"],
  ],
};

async function scanned(picture) {
  const { data, width, height } = PNG.sync.read(await picture.screenshot());
  return jsQR(new Uint8ClampedArray(data), width, height)?.data;
}

/** No link is followed: each is only noted. */
async function noteLinks(page) {
  const links = [];
  await page.exposeFunction("noteLink", (link) => links.push(link));
  await page.addInitScript(() => (window.open = (link) => void window.noteLink(String(link))));
  return links;
}

test("Collect shows the dues by age, filters by one, and puts a due promise first", async ({
  shop,
  page,
}) => {
  await startWith(shop, BOOK);
  await shop.tap("sort", "order-oldest-due");
  await expect(shop.find("party-row")).toHaveText([/Anil.*111 days/, /Bina.*87 days/, /Chetan/, /Deepak/]);
  await shop.tap("collect");
  for (const [age, due] of Object.entries({ 0: "₹206", 31: "₹50", 61: "₹400", 91: "₹700" })) {
    await expect(shop.find(`age-${age}`)).toHaveText(due);
  }
  await expect(shop.find("due-row").first()).toContainText("Paid ₹300: Yesterday");
  await shop.tap("age-31");
  await expect(shop.find("due-row")).toHaveText([/Chetan/]);
  await shop.tap("due-row", "will-pay", "promise-tomorrow");
  await expect(shop.find("promise")).toHaveText("Will pay on 21 Jan");
  await shop.tap("back", "age-31");
  await page.clock.fastForward("12:00:00");
  await expect(shop.find("due-row")).toHaveText([/Chetan.*Promised for today/, /Anil/, /Bina/, /Deepak/]);

  await shop.tap("collect-report");
  await expect(preview(shop).locator("tfoot td")).toHaveText(["₹206", "₹50", "₹400", "₹700", "₹1,356"]);
  await shop.tap("back", "side-supplier");
  await expect(shop.find("due-row")).toHaveText([/Mill.*₹900/]);

  await page.clock.fastForward("06:00:00");
  await expect(shop.find("question")).toHaveText("Payments are promised for today");
});

test("a reminder run takes a tap a party, survives a kill, and never opens a stranger's chat", async ({
  shop,
  page,
}) => {
  const links = await noteLinks(page);
  await startWith(shop, BOOK);
  await shop.tap("collect", "remind-all");
  const message = await shop.find("message-preview").textContent();
  await shop.tap("remind-whatsapp");
  await expect(page.getByRole("heading", { name: "2 of 4" })).toBeVisible();
  expect([...new URL(links[0]).searchParams]).toEqual([
    ["phone", "919876543210"],
    ["text", message],
  ]);

  await page.reload();
  await shop.tap("remind-resume", "party-language-bn");
  await expect(shop.find("message-preview")).toContainText("₹৪০০");
  await shop.tap("remind-sms");
  await expect(shop.find("error")).toContainText("not a whole mobile number");
  await expect(shop.find("remind-whatsapp")).toBeHidden();
  await shop.fill({ "remind-phone": "90000 12345" });
  await shop.tap("remind-phone-save", "remind-whatsapp");
  await expect(page.getByRole("heading", { name: "4 of 4" })).toBeVisible();
  await shop.tap("remind-skip", "remind-close", "collect");

  expect(links.map((link) => link.split(/[?&](body|text)=/)[0])).toEqual([
    "whatsapp://send?phone=919876543210",
    "sms:+919123456789",
    "whatsapp://send?phone=919000012345",
  ]);
  await expect(shop.find("due-row").filter({ hasText: "Reminder opened: Today" })).toHaveCount(3);
  await shop.tap("remind-all");
  await expect(shop.find("message-preview")).toContainText("Deepak");
});

test.describe("with the shop's details", () => {
  test.use({ deviceScaleFactor: 2 });

  test("its name titles the Dashboard and signs a receipt, and both QRs ask for what is due", async ({
    shop,
    page,
  }) => {
    const links = await noteLinks(page);
    await startWith(shop, BOOK);
    await shop.tap("settings", "shop-details");
    await shop.fill({ "shop-name": "রায় & Co", "shop-pay-id": "roy@okbank" });
    await shop.save();
    await shop.tap("back");
    await expect(page.getByRole("heading", { name: "রায় & Co" })).toBeVisible();

    await shop.openParty("Bina");
    await shop.record("got", "99.50");
    await shop.tap("receipt");
    await expect
      .poll(() => links.map((link) => new URL(link).searchParams.get("text")))
      .toEqual(["Got ₹99.50. ₹300.50 is now due.\n– রায় & Co"]);

    const link = `upi://pay?pa=roy@okbank&pn=${encodeURIComponent("রায় & Co")}&am=300.50&cu=INR`;
    await shop.tap("pay-qr");
    await expect.poll(() => scanned(shop.find("qr"))).toBe(link);
    await shop.tap("cancel", "share");
    await expect(preview(shop).locator("#shop")).toHaveText("রায় & Co");
    expect(await scanned(preview(shop).locator("#pay svg"))).toBe(link);
  });
});

test("the owner's own words are sent, and a credit limit warns but never blocks", async ({ shop }) => {
  await startWith(shop, BOOK);
  await shop.openParty("Bina");
  await shop.tap("send-balance", "edit-words");
  await shop.fill({ words: "{name} ji, {amount} please" });
  await shop.save();
  await expect(shop.find("message-preview")).toHaveText("Bina ji, ₹400 please");

  await shop.tap("back", "edit-party");
  await shop.fill({ "party-limit": "450" });
  await shop.save();
  await shop.tap("gave");
  await shop.fill({ amount: "80" });
  await expect(shop.find("result")).toHaveText("Bina will owe you ₹480. That is ₹30 over the credit limit.");
  await shop.save();
  await expect(shop.find("party-balance")).toHaveText("₹480");
});
