import * as fc from "fast-check";
import { splitGraphemes } from "unicode-segmenter/grapheme";
import { foldText, searchWords } from "@/lib/ledger/fold";
import { markMatches } from "@/lib/ledger/matching/highlight";
import { nameBookOf, searchKeysOf } from "@/lib/ledger/matching/name-book";
import { matchParties } from "@/lib/ledger/matching/search";
import { partyFromSearch } from "@/lib/ledger/matching/typed-party";
import { addParty, emptyLedger } from "../support/ledger";
import { addNames, search } from "./listing";

beforeEach(emptyLedger);

test.each([
  ["an accent", "Émile", "émile"],
  ["no accent", "Émile", "EMILE"],
  ["an accent that was not stored", "Emile", "Émile"],
  ["a stroked letter", "Søren Łukasz", "soren lukasz"],
  ["a sharp s", "Weiß", "WEISS"],
  ["Cyrillic case", "Иван", "иВАН"],
  ["a Greek final sigma", "Κώστας", "ΚΩΣ"],
  ["য় as one code point", "রা\u09af\u09bc", "রা\u09df"],
  ["য় as two", "রা\u09df", "রা\u09af\u09bc"],
  ["ো as two", "ঘ\u09cbষ", "ঘ\u09c7\u09beষ"],
  ["ज़ as one", "\u091c\u093cाकिर", "\u095bाकिर"],
  ["ৎ with a joiner", "সত্যজি\u09ce", "জিত্\u200d"],
  ["আ built from অ", "আলী", "অ\u09beলী"],
  ["ो built from two signs", "मोहन", "म\u093e\u0947हन"],
  ["a joiner", "র\u200d্যাব", "র্যাব"],
  ["a non-joiner", "लक्ष्मी", "लक्\u200cष्मी"],
  ["a curled apostrophe", "D'Souza", "d’souza"],
  ["extra spaces", "Ravi Stores", "  ravi \u00a0 stores "],
  ["native digits", "Stall 12", "১২"],
  ["words in another order", "Ravi Kumar Stores", "sto rav"],
  ["the middle of a word", "Ravi Stores", "tore"],
])("%s makes no difference", async (_, name, typed) => {
  await addNames(name, "Anil");
  expect((await search(typed)).exact).toEqual([name]);
});

test.each([
  ["डीजल", "डीज़ल"],
  ["सब्जी", "सब्\u095bी"],
  ["गुड", "गुड़"],
  ["नया", "\u0929या"],
  ["मूंग", "मूँग"],
  ["চাদ", "চাঁদ"],
  ["পেয়াজ", "পেঁয়াজ"],
])("%s and %s differ by an optional mark, and find each other", async (plain, marked) => {
  expect(foldText(marked)).toBe(foldText(plain));
  await addNames(plain, marked, "Anil");
  for (const typed of [plain, marked]) {
    expect((await search(typed)).exact.sort()).toEqual([plain, marked].sort());
  }
});

test.each([
  ["मूंग", "मांग"],
  ["चंदा", "चदा"],
  ["আয়", "আয"],
])("%s and %s stay two words", (one, other) => expect(foldText(one)).not.toBe(foldText(other)));

test("vowel signs count", async () => {
  await addNames("रीवा");
  expect(await search("रवि")).toEqual({ exact: [], similar: [] });
});

test.each(["%", "_", "*", "?", "[", "\\", "'", '"', "."])(
  "%s matches only names that hold it",
  async (sign) => {
    await addNames(`A${sign}B`, "AxB", "Ravi");
    expect(await search(sign)).toEqual({ exact: [`A${sign}B`], similar: [] });
    expect((await search(`a${sign}b`)).exact).toEqual([`A${sign}B`]);
  },
);

test.each([
  [
    "98765 43210",
    ["9876543210", "654", "98765-43210", "+91 98765 43210", "+91 987", "919876543210", "098765", "৯৮৭৬৫"],
  ],
  ["+91-98765-43210", ["9876543210", "09876543210", "0091 98765", "+91", "ravi 4321", "+91 98765 ravi"]],
  ["০১৭১২-৩৪৫৬৭৮", ["01712345678", "+880 1712-345678", "8801712345678", "\u202a+880 1712\u202c", "१७१२"]],
  ["+8801712345678", ["01712 345678", "0171"]],
  ["+44 (0)20 7946 0000", ["020 7946 0000", "+442079460000"]],
  ["(212) 555-0100 shop", ["+1 212 555", "(212)", "SHOP"]],
])("the phone %s is found however it is typed", async (phone, typings) => {
  await addParty({ name: "Ravi", phone });
  await addParty({ name: "Anil", phone: "33333 33333" });
  for (const typed of typings) expect([typed, (await search(typed)).exact]).toEqual([typed, ["Ravi"]]);
});

test.each(["98766", "+91 876", "anil 98765", "+", "0000"])("%s is no part of 98765 43210", async (typed) => {
  await addParty({ name: "Ravi", phone: "98765 43210" });
  expect(await search(typed)).toEqual({ exact: [], similar: [] });
});

test("names that start with the search come first, then those with a word that does", async () => {
  await addNames("Bhairavi", "Anil Ravi", "Ravi Stores", "Ravindra");
  expect((await search("rav")).exact).toEqual(["Ravi Stores", "Ravindra", "Anil Ravi", "Bhairavi"]);
});

test.each([
  ["Ravi Stores", "STO rav", "[Rav]i [Sto]res"],
  ["Bhairavi Ravi", "ravi", "Bhairavi [Ravi]"],
  ["E\u0301mile", "e", "[E\u0301]mile"],
  ["Weiß Bros", "s b", "Wei[ß] [B]ros"],
  ["लक्ष्मी देवी", "लक", "[लक्ष्मी] देवी"],
  ["চাঁদ মিয়া", "চাদ", "[চাঁদ] মিয়া"],
  ["শ্রীকৃষ্ণ", "ষ", "শ্রীকৃ[ষ্ণ]"],
  ["রবি রা\u09df", "রা\u09af\u09bc", "রবি [রা\u09df]"],
])("%s searched for %s is marked %s", (name, typed, shown) => {
  const parts = markMatches(name, searchWords(typed));
  expect(parts.map(({ text, matched }) => (matched ? `[${text}]` : text)).join("")).toBe(shown);
});

const anyName = fc.string({
  unit: fc.constantFrom(..."aRÉßς %_-+91রবিয়্ৎোक्षज़ाे२\u0901\u0981\u200d😀"),
  minLength: 1,
  maxLength: 12,
});

test("any stretch of a name finds it, and marking loses no letter and cuts none", () => {
  fc.assert(
    fc.property(anyName, fc.nat(6), fc.nat(6), (name, from, length) => {
      const letters = [...splitGraphemes(name)];
      const typed = letters.slice(from, from + length + 1).join("");
      fc.pre(foldText(typed) !== "");
      const book = nameBookOf([{ number: 1, ...searchKeysOf({ name, phone: null }) }]);
      expect(matchParties(book, typed).exact.flat()).toEqual([1]);
      const parts = markMatches(name, searchWords(typed));
      expect(parts.flatMap(({ text }) => [...splitGraphemes(text)])).toEqual(letters);
      expect(parts.some(({ matched }) => matched)).toBe(true);
    }),
    { numRuns: 500 },
  );
});

test("a search that finds nobody starts the party form with a name or a phone", () => {
  expect(partyFromSearch(" Ravi  Stores ")).toEqual({ name: "Ravi Stores" });
  expect(partyFromSearch("204")).toEqual({ name: "204" });
  expect(partyFromSearch("০১৭১২ ৩৪৫৬৭৮")).toEqual({ phone: "০১৭১২ ৩৪৫৬৭৮" });
});
