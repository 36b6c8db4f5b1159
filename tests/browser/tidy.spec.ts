import { expect } from "@playwright/test";
import { startWith } from "./books";
import { test } from "./shop";

const BOOK = {
  parties: [
    { name: "Rahim Uddin", opening: 100 },
    { name: "রহিম উদ্দিন", opening: 20 },
    { name: "Anil", phone: "98765 43210" },
    { name: "Anil Mills", type: "supplier", phone: "+91 9876543210", opening: 20000 },
  ],
  entries: [
    ["রহিম উদ্দিন", 3],
    ["Anil", 50],
    ["Anil", -50],
  ],
};

test("a merge shows its balance first, leaves the Cash Book alone, and can be undone", async ({ shop }) => {
  await startWith(shop, BOOK);
  await shop.openParty("রহিম");
  await shop.tap("edit-party");
  await shop.find("merge").last().click();
  await shop.find("party-choice").filter({ hasText: "Rahim" }).click();
  await expect(shop.find("question")).toContainText("Rahim Uddin will owe you ₹123");
  await shop.tap("confirm");
  await expect(shop.find("party-row")).toHaveText([/Rahim Uddin.*₹123/, /Anil/]);
  await shop.tap("undo");
  await expect(shop.find("party-row")).toHaveCount(3);

  await shop.tap("settings", "duplicates");
  await shop.find("duplicate-pair").filter({ hasText: "রহিম" }).getByTestId("merge").click();
  await shop.tap("keep-other", "back", "back");
  await expect(shop.find("party-row").filter({ hasText: "রহিম" })).toContainText("₹123");
  await shop.tap("tab-cash-book");
  await expect(shop.find("today-out")).toHaveText("₹53");
});

test("Delete offers Archive first, which hides a settled party from the lists but not from search", async ({
  shop,
}) => {
  await startWith(shop, BOOK);
  await shop.openParty("Anil");
  await expect(shop.find("counterpart")).toContainText(
    "Also your supplier Anil Mills: ₹20,000 dueTogether, you will pay ₹20,000",
  );
  await shop.tap("edit-party", "delete", "archive-instead");
  await expect(shop.find("party-row")).toHaveCount(2);
  await shop.fill({ search: "anil" });
  await expect(shop.find("party-row")).toHaveText([/Archived/]);
  await shop.tap("party-row");
  await expect(shop.find("entry-row")).toHaveCount(2);
});

test("parties are added one after another, and a namesake that is put back is warned of", async ({
  shop,
}) => {
  await startWith(shop, BOOK);
  await shop.openParty("Rahim");
  await shop.tap("edit-party", "delete", "confirm", "add-party");
  await shop.fill({ "party-name": "Zoya", "party-opening": "7" });
  await shop.tap("save-and-add");
  await expect(shop.find("subtitle")).toHaveText("Saved: Zoya");
  await expect(shop.find("party-name")).toBeFocused();
  await shop.fill({ "party-name": "Rahim Uddin" });
  await shop.save();
  await expect(shop.find("total-get")).toHaveText("₹30");
  await shop.tap("settings", "recently-deleted", "put-back");
  await expect(shop.find("show-namesake")).toBeVisible();
});
