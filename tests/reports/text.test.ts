import * as fc from "fast-check";
import { CURRENCY_SYMBOLS, LANGUAGES } from "@/constants/choices";
import { localeFor } from "@/lib/i18n/locale";
import { ALL_TIME, unitSpan } from "@/lib/ledger/periods";
import { buildReport } from "@/lib/reports/build";
import { reportFileName } from "@/lib/reports/file-name";
import { addEntry, addParty, emptyLedger } from "../support/ledger";
import { english, noon } from "./support";

const jobsFor = (partyId) => [
  { kind: "statement", partyId },
  ...["history", "summary"].flatMap((kind) => ["customer", "cash"].map((scope) => ({ kind, scope }))),
];
const htmlOf = async (job, locale = english) => (await buildReport(job, { span: ALL_TIME, locale })).html;
const fileName = (name, span = unitSpan("month", "2026-01-06"), title = "Statement") =>
  reportFileName({ title, party: { name } }, span, noon(3, 9));

beforeEach(emptyLedger);

test("no name, phone, note or symbol changes a report's markup", async () => {
  async function markupWith(text) {
    await emptyLedger();
    const partyId = await addParty({ name: text, phone: text });
    await addEntry({ partyId, note: text });
    const locale = localeFor({ language: "en", currencySymbol: text });
    const pages = await Promise.all(jobsFor(partyId).map((job) => htmlOf(job, locale)));
    return pages.map((html) => html.match(/<[^>]*>|&(?!(amp|lt|gt|quot|#39);)/g));
  }
  const plain = await markupWith("plain");
  const piece = fc.constantFrom(
    "<b>",
    "</td>",
    "</title>",
    "</style>",
    "<!--",
    "<",
    ">",
    '"',
    "'",
    "&copy",
    "$&",
    "রবি",
  );
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: piece, minLength: 1 }), async (text) => {
      expect(await markupWith(text)).toEqual(plain);
    }),
    { numRuns: 25 },
  );
});

test("every kind of report says so when its period is empty, and only then", async () => {
  const partyId = await addParty({ openingBalance: 100 });
  for (const job of jobsFor(partyId)) expect(await htmlOf(job)).toContain("No transactions in this period.");
  await addEntry({ partyId });
  for (const job of jobsFor(partyId)) expect(await htmlOf(job)).not.toContain("No transactions");
});

test("only ₨ among our symbols and words needs the large font", async () => {
  const partyId = await addParty({ name: "রহিম सुनीता Ravi" });
  await addEntry({ partyId });
  for (const language of LANGUAGES) {
    for (const currencySymbol of CURRENCY_SYMBOLS) {
      for (const job of jobsFor(partyId)) {
        const html = await htmlOf(job, localeFor({ language, currencySymbol }));
        expect(html.includes("@font-face { font-family: Symbols")).toBe(currencySymbol === "₨");
      }
    }
  }
});

test("a file is named for its kind, party and local days", () => {
  expect(fileName("Ravi Stores")).toBe("Statement Ravi Stores 2026-01-01_2026-01-31");
  expect(fileName("রহিম উদ্দিন", unitSpan("day", "2026-04-29"))).toBe("Statement রহিম উদ্দিন 2026-04-29");
  expect(fileName("../M/s. Roy & Co?#%", ALL_TIME)).toBe("Statement M s Roy Co 2026-03-09");
  expect(fileName("🙂", ALL_TIME)).toBe("Statement 2026-03-09");
});

test("a file name fits a file system, whatever the party is called", () => {
  const unit = fc.oneof(fc.string({ unit: "binary", maxLength: 2 }), fc.constantFrom("ক্ষ্ম", "/", "श्री"));
  fc.assert(
    fc.property(fc.string({ unit, size: "large" }), fc.constantFrom(...LANGUAGES), (name, language) => {
      const title = localeFor({ language, currencySymbol: "₹" }).t("reports.title.statement");
      const file = fileName(name, undefined, title);
      expect(file).not.toMatch(/[/\\.:*?"<>|%#\0-\x1f\u202a-\u202e\ud800-\udfff]/u);
      expect(Buffer.byteLength(`${file} (99).pdf`)).toBeLessThanOrEqual(255);
    }),
  );
});
