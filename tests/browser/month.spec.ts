import { localeFor } from "@/lib/i18n/locale";
import { RECORD } from "../support/firebase";
import { enterAccess } from "./backup";
import { pickSheet } from "./copies";
import { expect } from "./shop";
import { restoreAtFirstRun, test } from "./two-phones";

const SHEETS = {
  bn: "কাস্টমারের নাম,মোবাইল,বাকি\nমোঃ রহিম উদ্দিন,98765 43210,১২৫০\nফাতেমা বেগম,91234 56789,৩০০\nসুজন দাস,,৮০\nমোট,,১৬৩০",
  hi: "ग्राहक का नाम,मोबाइल,बाकी\nरमेश कुमार,98765 43210,1250\nसुनीता देवी,91234 56789,300\nमोहन लाल,,80\nकुल,,1630",
};

for (const [language, colorScheme, viewport, first] of [
  ["bn", "light", { width: 320, height: 640 }, "রহিম"],
  ["hi", "dark", { width: 360, height: 740 }, "रमेश"],
]) {
  test(`a shop moves in, sells, counts, chases, locks, backs up, loses its phone and restores (${language})`, async ({
    shop,
    page,
    newPhone,
    firebase,
  }) => {
    test.slow();
    const { money } = localeFor({ language, currencySymbol: "₹" });
    let shots = 0;
    async function see(testID, rupees) {
      await expect(shop.find(testID).first()).toContainText(rupees === undefined ? "" : money(rupees * 100));
      if (process.env.SCREENSHOTS)
        await page.screenshot({ path: `${process.env.SCREENSHOTS}/month-${language}/${10 + shots++}.png` });
    }
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    await page.addInitScript(() => (window.open = () => null));
    await page.clock.install({ time: "2026-11-02T09:00+05:30" });
    await shop.start({ language });
    await see("total-get", 0);

    await pickSheet(shop, SHEETS[language]);
    await see("confirm");
    await shop.tap("confirm");
    await see("total-get", 1630);

    await shop.tap("tab-cash-book");
    await shop.record("count-cash", "1000");
    await shop.record("cash-in", "220");
    await shop.tap("tab-dashboard");
    await shop.fill({ search: first });
    await see("row-gave");
    await shop.tap("row-gave", "part-paid");
    await shop.fill({ amount: "500", "paid-now": "200" });
    await see("result", 1550);
    await shop.save();
    await shop.tap("tab-cash-book", "count-cash");
    await shop.fill({ amount: "1400" });
    await see("result", 20);
    await shop.save();
    await see("drawer", 1400);

    for (let week = 0; week < 5; week += 1) await page.clock.fastForward(7 * 86_400_000);
    await shop.tap("tab-dashboard", "collect");
    await see("age-31", 1930);
    await shop.tap("remind-all");
    await see("message-preview", 1550);
    await shop.tap("remind-whatsapp", "back");
    await shop.find("due-row").first().click();
    await shop.record("got", "1000", { mode: "online" });
    await see("party-balance", 550);
    await shop.tap("back", "back", "settings", "app-lock");
    await shop.fill({ "lock-pin": "2468", "lock-pin-again": "2468" });
    await shop.tap("save", "confirm", "backup-setup");
    await see("backup-test");
    await enterAccess(shop);
    await expect.poll(() => firebase.get(RECORD)?.entries?.length).toBe(4);
    await see("save-data");

    await restoreAtFirstRun(newPhone);
    await expect(newPhone.find("total-get")).toHaveText(money(930_00));
    await newPhone.tap("tab-cash-book");
    await expect(newPhone.find("drawer")).toHaveText(money(1400_00));
  });
}
