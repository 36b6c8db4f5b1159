import { cpSync, mkdtempSync, readFileSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { localeFor } from "@/lib/i18n/locale";
import { languageFaults } from "@/scripts/language-faults";

const locale = (language) => localeFor({ language, currencySymbol: "₹" });

test("the three languages have the same keys and placeholders", () => {
  expect(languageFaults()).toEqual([]);
});

test("a missing key or placeholder is found", () => {
  const root = mkdtempSync(join(tmpdir(), "languages-"));
  cpSync("lib/i18n", root, { recursive: true });
  const file = join(root, "bn/common.json");
  writeFileSync(
    file,
    JSON.stringify({ ...JSON.parse(readFileSync(file, "utf8")), save: undefined, lengthUsed: "{{used}}" }),
  );
  expect(languageFaults(root)).toEqual([
    "bn lacks common.save",
    "bn has other placeholders in common.lengthUsed",
  ]);
});

test.each([
  ["en", "6 Jan 2027, 3:48 pm", "1,234 entries"],
  ["bn", "৬ জানু ২০২৭, দুপুর ৩:৪৮", "১,২৩৪টি এন্ট্রি"],
  ["hi", "6 जन॰ 2027, दोपहर 3:48", "1,234 एंट्री"],
])("dates and counts read in %s", (language, moment, count) => {
  expect(locale(language).dayAndTime(new Date(2027, 0, 6, 15, 48).getTime())).toBe(moment);
  expect(locale(language).t("common.entryCount", { count: 1234 })).toBe(count);
});

test("the clock's hours run from 12 am to 11 pm", () => {
  const times = [0, 3, 11, 12, 23].map((hour) => locale("en").time(new Date(2027, 0, 6, hour, 5).getTime()));
  expect(times).toEqual(["12:05 am", "3:05 am", "11:05 am", "12:05 pm", "11:05 pm"]);
});

test("a name that looks like a placeholder stays a name", () => {
  for (const name of ["{{amount}}", "$t(common.save)", "$& <b>"]) {
    expect(locale("en").t("parties.after.customer.due", { name, amount: "$5" })).toBe(
      `${name} will owe you $5`,
    );
  }
});
