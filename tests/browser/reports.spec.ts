import { CURRENCY_SYMBOLS } from "../../constants/choices";
import { expectLegibleInDark } from "./contrast";
import { preview, previewHtml, printPdf } from "./printing";
import { expect, test, type Shop } from "./shop";

const SCRIPT_FONTS = ["NotoSansBengali-Regular", "NotoSansDevanagari-Regular"];

async function openLedger(shop: Shop, name = "Ravi Stores") {
  await shop.addParty(name, { opening: "100" });
  await shop.openParty(name);
}

test("check 9: a statement's PDF lists 5 rows and the closing balance, and Share opens the dialog", async ({
  shop,
  page,
}) => {
  await shop.start();
  await openLedger(shop);
  await shop.record("gave", "500", { note: "Rice", date: "2026-03-01" });
  await shop.record("got", "200", { note: "Cash", date: "2026-03-02" });
  await shop.record("gave", "12.50", { note: "Salt", date: "2026-03-03" });
  await shop.record("got", "400", { note: "UPI", date: "2026-03-04" });
  await shop.record("gave", "1,25,000", { note: "Oil", date: "2026-03-05" });
  await shop.tap("back", "tab-reports", "kind-statement", "party-choice", "period-dates");
  await shop.find("period-from").fill("2026-03-01");
  await shop.find("period-to").fill("2026-03-31");
  await expect(shop.find("report-closing")).toHaveText("₹1,25,012.50 due");
  await shop.tap("generate");

  const { pages, paper } = await printPdf(await previewHtml(shop));
  expect([pages.length, paper]).toEqual([1, "A4"]);
  expect(pages[0].filter((line) => /^\d+ Mar 2026/.test(line))).toEqual([
    "1 Mar 2026 Rice ₹500 ₹600",
    "2 Mar 2026 Cash ₹200 ₹400",
    "3 Mar 2026 Salt ₹12.50 ₹412.50",
    "4 Mar 2026 UPI ₹400 ₹12.50",
    "5 Mar 2026 Oil ₹1,25,000 ₹1,25,012.50",
  ]);
  expect(pages[0]).toEqual(
    expect.arrayContaining([
      "Brought forward ₹100 due",
      "Total ₹1,25,512.50 ₹600",
      "Closing balance ₹1,25,012.50 due",
      "On 31 Mar 2026, ₹1,25,012.50 was due from Ravi Stores.",
    ]),
  );

  // The browser's own event, which it sends only if the sandbox lets the frame print.
  await shop.find("report-preview").evaluate((frame: HTMLIFrameElement) => {
    frame.contentWindow
      .matchMedia("print")
      .addEventListener("change", () => (window.printedAs ??= document.title));
    frame.contentWindow.addEventListener("beforeprint", () => (window.printedAs ??= document.title));
  });
  await shop.tap("report-share");
  await expect
    .poll(() => page.evaluate(() => window.printedAs))
    .toBe("Statement Ravi Stores 2026-03-01_2026-03-31");
  await expect(page).toHaveTitle("Offline Ledger");
});

for (const language of ["en", "bn", "hi"]) {
  test(`a statement in ${language} carries its own fonts for every script and symbol`, async ({ shop }) => {
    await shop.start({ language });
    await openLedger(shop);
    await shop.record("gave", "500", { note: `চাল चीनी ${CURRENCY_SYMBOLS.join("")}` });
    await shop.tap("share");
    const html = await previewHtml(shop);
    const { fonts, pages } = await printPdf(html);
    expect(fonts).toEqual(expect.arrayContaining([...SCRIPT_FONTS, "NotoSans-Regular"]));
    expect(fonts.filter((name) => !name.startsWith("NotoSans"))).toEqual([]);
    expect(pages[0].join().replaceAll(" ", "")).toContain(`চালचीनी${CURRENCY_SYMBOLS.join("")}`);

    const bare = await printPdf(html.replace(/@font-face {.*?}/g, ""));
    expect(bare.fonts.filter((name) => name.startsWith("Noto"))).toEqual([]);
  });
}

test("markup in a name or note stays text, and the preview runs and loads nothing", async ({
  shop,
  page,
}) => {
  const name = "<b>Roy</b> & 'Sons'";
  const note = '</td><img src="/picture.png"><script>document.title = "ran"</script>';
  await shop.start();
  await openLedger(shop, name);
  await shop.record("gave", "5", { note });
  await shop.tap("share");
  const html = await previewHtml(shop);
  await expect(preview(shop).locator("h2")).toContainText(name);
  await expect(preview(shop).locator("tbody td").nth(1)).toHaveText(note);
  await expect(shop.find("report-preview")).not.toHaveAttribute("sandbox", /allow-scripts/);

  // iOS prints outside any sandbox, so the page's own policy must hold even if such markup got in.
  const printer = await page.context().newPage();
  const loaded = [];
  await printer.route("**/picture.png", (route) => (loaded.push(route.request().url()), route.abort()));
  await printer.goto("/metadata.json");
  await printer.setContent(html.replace("<body>", `<body>${note}`));
  expect([await printer.title(), loaded]).toEqual([expect.stringMatching(/^Statement b Roy b Sons /), []]);
});

/** Runs in the preview. Lists the words and amounts that lie on two lines or past the edge. */
function brokenWords(body) {
  const texts = document.createTreeWalker(body, NodeFilter.SHOW_TEXT);
  const broken = [];
  while (texts.nextNode()) {
    for (const { 0: word, index } of texts.currentNode.textContent.matchAll(/[^ \n]+/g)) {
      const range = new Range();
      range.setStart(texts.currentNode, index);
      range.setEnd(texts.currentNode, index + word.length);
      const lines = [...range.getClientRects()];
      if (lines.length > 1 || lines.some(({ right }) => right > innerWidth)) broken.push(word);
    }
  }
  return broken;
}

test("at 320 wide a preview shows every name and figure whole", async ({ shop, page }) => {
  await page.setViewportSize({ width: 320, height: 740 });
  await shop.start();
  await openLedger(shop, "Venkatanarasimharaju Bandyopadhyay");
  await shop.record("gave", "999999999.99", { note: "Transportation and warehousing" });
  await shop.record("got", "1,25,000.50");
  await shop.tap("share");
  await expect(preview(shop).locator("tbody tr")).toHaveCount(2);
  expect(await preview(shop).locator("body").evaluate(brokenWords)).toEqual([]);
  await shop.tap("back");
  for (const kind of ["history", "summary"]) {
    await shop.tap("back", "tab-reports", `kind-${kind}`, "generate");
    await expect(preview(shop).locator("tbody")).toContainText("Bandyopadhyay");
    expect(await preview(shop).locator("body").evaluate(brokenWords), kind).toEqual([]);
  }
});

test("an empty period says so in the PDF", async ({ shop }) => {
  await shop.start();
  await shop.tap("tab-reports", "report-cash", "generate");
  expect((await printPdf(await previewHtml(shop))).pages[0]).toContain("No transactions in this period.");
});

test("check 12: the Reports selector tabs stay legible in the dark theme", async ({ shop }) => {
  await shop.start();
  await shop.tap("tab-reports", "settings", "theme-dark", "back");
  await expectLegibleInDark(shop, ["report-customer", "report-supplier", "report-cash"]);
});
