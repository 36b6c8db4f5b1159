import { startWith } from "./books";
import { preview, previewHtml, printedHtml, printPdf } from "./printing";
import { expect, test, type Shop } from "./shop";

/** Opens a copy in which one customer was given ₹1 on each of these days, and goes to their statement. */
async function openStatement(shop: Shop, days: string[], name = "Ravi Stores") {
  await startWith(shop, {
    parties: [{ name }],
    entries: days.map((day, index) => [name, 1, day, `Bill ${index + 1}`]),
  });
  await shop.openParty(name);
  await shop.tap("share");
}

test("a long statement previews its start, and comes in parts that print whole, under repeated headings", async ({
  shop,
}) => {
  test.slow();
  await openStatement(shop, Array(14_000).fill("2026-03-10"));
  await expect(shop.find("report-part")).toHaveText("Part 1 of 2");
  await expect(preview(shop).locator(".gap")).toHaveText("9,900 more rows are in the PDF.");
  await shop.tap("part-later");
  await expect(preview(shop).locator("h1")).toHaveText("Statement (Part 2 of 2)");
  const { pages } = await printPdf(await printedHtml(shop, "report-share"));

  const isRow = (line) => line.includes(" Bill ");
  expect(pages.flat().filter(isRow)).toEqual(
    Array.from(
      { length: 4000 },
      (_, row) => `10 Mar 2026 Bill ${10_001 + row} ₹1 ₹${(10_001 + row).toLocaleString("en-IN")}`,
    ),
  );
  expect(pages.length).toBeGreaterThan(100);
  expect(
    pages.filter((page) => page.some(isRow) && !page.some((line) => line.startsWith("Date Note"))),
  ).toEqual([]);
  expect(pages.flat().filter((line) => line.startsWith("Total"))).toEqual(["Total ₹14,000 ₹0"]);
  expect(pages.at(-1)).toContain("Closing balance ₹14,000 due");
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
