import { randomUUID } from "node:crypto";
import { preview, previewHtml, printPdf } from "./printing";
import { expect, test, type Shop } from "./shop";

/** Opens a copy in which one customer was given ₹1 on each of these days, and goes to their statement. */
async function openStatement(shop: Shop, days: string[], name = "Ravi Stores") {
  const id = randomUUID();
  const at = (day, seconds = 0) => new Date(Date.parse(`${day}T04:00Z`) + seconds * 1000).toISOString();
  const stamps = { createdAt: at("2026-01-01"), updatedAt: at("2026-01-01"), deleted: false };
  const copy = {
    schemaVersion: 1,
    exportedAt: stamps.createdAt,
    deviceId: randomUUID(),
    settings: { language: "en", currencySymbol: "₹" },
    parties: [{ id, type: "customer", name, openingBalance: 0, ...stamps }],
    entries: days.map((day, index) => ({
      id: randomUUID(),
      partyId: id,
      direction: "out",
      amount: 100,
      occurredAt: at(day, index),
      note: `Bill ${index + 1}`,
      ...stamps,
    })),
  };
  await shop.page.goto("/");
  const chooser = shop.page.waitForEvent("filechooser");
  await shop.tap("open-copy");
  await (
    await chooser
  ).setFiles({ name: "copy.json", mimeType: "application/json", buffer: Buffer.from(JSON.stringify(copy)) });
  await shop.tap("confirm");
  await shop.openParty(name);
  await shop.tap("share");
}

test("past the limit the app asks for a shorter period; 5,000 rows print whole, under repeated headings", async ({
  shop,
}) => {
  test.slow();
  await openStatement(shop, [...Array(5001).fill("2026-02-10"), ...Array(5000).fill("2026-03-10")]);
  await expect(shop.find("error")).toHaveText(/10,001 entries.*up to 10,000\. Pick a shorter period/);
  await expect(shop.find("report-share")).toBeDisabled();

  await shop.tap("period-dates");
  await shop.find("period-to").fill("2026-03-10");
  await shop.find("period-from").fill("2026-03-10");
  await expect(preview(shop).locator("#opening")).toContainText("₹5,001 due", { timeout: 60_000 });

  const { pages } = await printPdf(await previewHtml(shop));
  const isRow = (line) => line.includes(" Bill ");
  expect(pages.flat().filter(isRow)).toEqual(
    Array.from(
      { length: 5000 },
      (_, row) => `10 Mar 2026 Bill ${5002 + row} ₹1 ₹${(5002 + row).toLocaleString("en-IN")}`,
    ),
  );
  expect(pages.length).toBeGreaterThan(100);
  expect(
    pages.filter((page) => page.some(isRow) && !page.some((line) => line.startsWith("Date Note"))),
  ).toEqual([]);
  expect(pages.flat().filter((line) => line.startsWith("Total"))).toEqual(["Total ₹5,000 ₹0"]);
  expect(pages.at(-1)).toContain("Closing balance ₹10,001 due");
});

test("each page of a statement is headed by its party and period once, whatever the name holds", async ({
  shop,
}) => {
  const name = 'Roy "A" \\62 </style>} চাল चीनी';
  await openStatement(shop, Array(70).fill("2026-03-10"), name);
  await shop.tap("period-dates");
  await shop.find("period-from").fill("2026-03-01");
  await shop.find("period-to").fill("2026-03-31");
  await expect(preview(shop).locator("header")).toContainText("March 2026");

  const { pages } = await printPdf(await previewHtml(shop));
  const tight = (text) => text.replaceAll(" ", "");
  const counts = (text) =>
    pages.map((page) => tight(page.filter(Boolean).slice(0, 4).join("")).split(tight(text)).length - 1);
  expect(counts(name)).toEqual([1, 1, 1]);
  expect(counts("March 2026")).toEqual([1, 1, 1]);
});
