import { readFileSync } from "node:fs";
import readWorkbook from "read-excel-file/node";
import { APP_LAYOUTS } from "../sheets/app-layouts";
import { HAND_LAYOUTS } from "../sheets/hand-layouts";
import { pickSheet } from "./copies";
import { expect, Shop, test } from "./shop";

async function downloaded(shop: Shop, button: string) {
  const download = shop.page.waitForEvent("download");
  await shop.tap(button);
  expect((await download).suggestedFilename()).toMatch(/\.xlsx$/);
  return readFileSync(await (await download).path());
}

const choose = (shop: Shop, testID: string, hasText: string | RegExp) =>
  shop.find(testID).filter({ hasText }).click();

const PARTY_REPORT = APP_LAYOUTS["a party report with receivable and payable"].text;

test("moving in fetches the spreadsheet code only then, adds nothing twice, and is undone after a restart", async ({
  shop,
  page,
}) => {
  const scripts = [];
  page.on(
    "response",
    (response) => response.url().endsWith(".js") && scripts.push(response.text().catch(() => "")),
  );
  const hasSheetCode = async () =>
    (await Promise.all(scripts)).some((script) => script.includes("sharedStrings"));
  await shop.start();
  await shop.tap("settings", "back");
  expect(await hasSheetCode()).toBe(false);

  await pickSheet(shop, PARTY_REPORT, "move-in");
  await expect(shop.find("import-check")).toHaveText("The file's own total agrees with ours.");
  expect(await hasSheetCode()).toBe(true);
  await shop.tap("confirm");
  await expect(shop.find("total-get")).toHaveText("₹5,308.30");
  await expect(shop.find("total-pay")).toHaveText("₹20,000");

  await pickSheet(shop, PARTY_REPORT);
  await expect(shop.find("import-nothing")).toContainText("already imported");
  await shop.tap("confirm");
  await page.reload();
  await expect(shop.find("total-get")).toHaveText("₹5,308.30");
  await shop.tap("settings", "undo-import", "confirm");
  await expect(shop.find("undo-import")).toBeHidden();
  await shop.tap("back");
  await expect(shop.find("total-get")).toHaveText("₹0");
});

test("a UTF-16 Bengali book is exported, and fills an empty app with no question", async ({
  shop,
  browser,
}) => {
  await shop.start({ language: "bn", symbol: "৳" });
  await shop.addParty("=1+1", { type: "supplier", opening: "75" });
  await pickSheet(shop, Buffer.from(`\ufeff${HAND_LAYOUTS["a Bengali book"].text}`, "utf16le"));
  await shop.find("import-answer").first().click();
  await shop.tap("confirm");
  await expect(shop.find("total-get")).toHaveText("৳১,৩০০.৫০");
  await shop.tap("settings");
  const workbook = await downloaded(shop, "export-sheet");
  const [parties] = await readWorkbook(workbook);
  expect(parties.data.slice(1).map((row) => [row[1], row[5]])).toEqual([
    ["=1+1", 75],
    ["রহিম", 1000],
    ["সুমন", 300.5],
  ]);

  const other = new Shop(await browser.newPage());
  await other.start();
  await pickSheet(other, workbook);
  await other.tap("confirm");
  await expect(other.find("total-get")).toHaveText("₹1,300.50");
  await expect(other.find("total-pay")).toHaveText("₹75");
  await other.page.close();
});

test("a date is asked, a column is changed, and a similar name is joined", async ({ shop }) => {
  await shop.start();
  await shop.addParty("Ravi Stores", { opening: "100" });
  await pickSheet(shop, "Date,Customer,Gave,Got\n03/04/2026,Ravi Store,500,20");
  await expect(shop.find("import-answer")).toHaveText(["3 April 2026", "4 March 2026"]);
  await choose(shop, "import-answer", "March");
  await choose(shop, "import-guess", "Got: 20");
  await choose(shop, "import-option", "Not read");
  await expect(shop.find("import-entry")).toHaveText([/4 Mar 2026.*₹500/]);
  await choose(shop, "import-party", "Is this Ravi Stores?");
  await choose(shop, "import-option", "The same as");
  await expect(shop.find("import-known")).toContainText("₹600");
  await shop.tap("confirm");
  await expect(shop.find("party-row")).toHaveText([/Ravi Stores.*₹600/]);
  await shop.tap("undo");
  await expect(shop.find("total-get")).toHaveText("₹100");
});

test("a long import can be cancelled, and its report is a workbook though too long for a page", async ({
  shop,
}) => {
  await shop.start();
  const now = new Date().toISOString();
  await pickSheet(
    shop,
    `Date,Customer,Gave\n${Array.from({ length: 30_000 }, (_, row) => `${now},Shop ${row % 50},1`).join("\n")}`,
  );
  await shop.tap("confirm", "cancel-task");
  await expect(shop.find("toast")).toHaveText("Cancelled. Nothing was added.");
  await shop.tap("confirm");
  await expect(shop.find("total-get")).toHaveText("₹30,000", { timeout: 60_000 });
  await shop.tap("tab-reports");
  await shop.page.getByRole("button", { name: "Generate" }).click();
  const [{ data }] = await readWorkbook(await downloaded(shop, "report-workbook"));
  expect(data.filter(([first]) => first instanceof Date)).toHaveLength(30_000);
});

test("a PDF is refused by name", async ({ shop }) => {
  await shop.start();
  await pickSheet(shop, "%PDF-1.7");
  await expect(shop.find("error")).toContainText("This is a PDF");
});
