import { fontRules } from "@/lib/reports/fonts";

test.each([
  ["Ravi owes ₹500", ["Bengali"]],
  ["রহিম ৳৫০০ দেবে।", ["Bengali"]],
  ["रवि ₹500 देंगे।", ["Devanagari"]],
  ["रवि ৳500", ["Bengali", "Devanagari"]],
  ["Ravi ५", ["Devanagari"]],
  ["Ravi owes ₨500", ["Bengali", "Symbols"]],
])("a page that says %s embeds Latin and %j", async (text, families) => {
  const embedded = new Set((await fontRules(text)).match(/(?<=font-family: )\w+/g));
  expect(embedded).toEqual(new Set(["Latin", ...families]));
});
