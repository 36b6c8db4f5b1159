import * as fc from "fast-check";
import { CURRENCY_SYMBOLS, LANGUAGES } from "@/constants/choices";
import { MAX_AMOUNT } from "@/constants/limits";
import { readAmount } from "@/lib/ledger/amount";
import { plainAmount, showMoney } from "@/lib/ledger/money";
import { Refusal } from "@/lib/ledger/refusal";
import { readSymbol } from "@/lib/ledger/symbol";

const amounts = fc.oneof(fc.integer({ min: 1, max: 100_000 }), fc.integer({ min: 1, max: MAX_AMOUNT }));

test.each([
  ["1,250", 125000],
  ["1,23,456.50", 12345650],
  ["1,234,567", 123456700],
  ["12,50", 1250],
  ["12,5", 1250],
  ["110.7", 11070],
  ["১২৫০.৫০", 125050],
  ["१२५०.५०", 125050],
  ["4.60", 460],
  ["1.15", 115],
  [".5", 50],
  ["5.", 500],
  [" ₹ 1 250 /- ", 125000],
  ["\u200e500৳", 50000],
  ["999999999.99", MAX_AMOUNT],
  ["120+45*2", 21000],
  ["120+45×2", 21000],
  ["500−120-30", 35000],
  ["1.250*48", 6000],
  ["6.78*1.07875", 731],
  ["0.5*0.01", 1],
  ["1.005*1", 101],
  ["1,250+12,50", 126250],
])("%j reads as %d", (typed, minor) => expect(readAmount(typed)).toBe(minor));

test.each([
  ["", "missing"],
  ["0", "zero"],
  ["5-5", "zero"],
  ["0.001*1", "zero"],
  ["-5", "negative"],
  ["5-10", "negative"],
  ["1.005", "tooManyDecimals"],
  ["+1.250", "tooManyDecimals"],
  ["1e3", "strayCharacter"],
  ["0x10", "strayCharacter"],
  ["1₹5", "strayCharacter"],
  ["10/2", "strayCharacter"],
  ["1000000000", "tooLarge"],
  ["999999999*2", "tooLarge"],
  ["1,2345", "misplacedComma"],
  ["0,500", "misplacedComma"],
  ["1.250,50", "misplacedComma"],
  ["12,34,56", "misplacedComma"],
  ["1.2.3", "misplacedPoint"],
  ["120+", "unfinished"],
  ["2**3", "unfinished"],
  ["1".repeat(101), "tooLong"],
])("%j is refused as %s", (typed, cause) =>
  expect(readAmount(typed)).toMatchObject({ key: `amount.${cause}` }),
);

test.each([
  ["Rs", "Rs.50", 5000],
  ["Rs.", "rs. 50", 5000],
  ["Rs.", "Rs 50", 5000],
  ["₨", "₨.50", 5000],
  ["টাকা", "৫০ টাকা", 5000],
  ["$", "$.50", 50],
])("with the symbol %s, %j reads as %d", (currencySymbol, typed, minor) => {
  expect(readAmount(typed, { currencySymbol })).toBe(minor);
});

test.each([
  ["en", "₹", 30000, "₹300"],
  ["en", "₹", 1250, "₹12.50"],
  ["en", "₹", 5, "₹0.05"],
  ["en", "₹", 0, "₹0"],
  ["en", "₹", -1250, "−₹12.50"],
  ["en", "₨", 1234567850, "₨1,23,45,678.50"],
  ["en", "£", 1234567850, "£12,345,678.50"],
  ["hi", "$", 1234567850, "$1,23,45,678.50"],
  ["bn", "৳", 1234567850, "৳১,২৩,৪৫,৬৭৮.৫০"],
  ["en", "$", Number.MAX_SAFE_INTEGER, "$90,071,992,547,409.91"],
])("in %s with %s, %d shows as %s", (language, currencySymbol, amount, shown) => {
  expect(showMoney(amount, { language, currencySymbol })).toBe(shown);
});

test("an amount reads back unchanged, however it was shown", () => {
  const styles = fc.record({
    language: fc.constantFrom(...LANGUAGES),
    currencySymbol: fc.constantFrom(...CURRENCY_SYMBOLS, "Rs.", "Tk", "টাকা", "R$"),
  });
  fc.assert(
    fc.property(amounts, styles, (amount, style) => {
      expect(readAmount(showMoney(amount, style), style)).toBe(amount);
      expect(readAmount(plainAmount(amount), style)).toBe(amount);
    }),
    { numRuns: 2000 },
  );
});

test("a sum agrees with integer arithmetic, rounded half up", () => {
  const small = fc.integer({ min: 1, max: 999_999 });
  fc.assert(
    fc.property(small, small, small, (base, price, quantity) => {
      const exact = BigInt(base) + (BigInt(price) * BigInt(quantity) + 50n) / 100n;
      expect(readAmount(`${plainAmount(base)}+${plainAmount(price)}×${plainAmount(quantity)}`)).toBe(
        Number(exact),
      );
    }),
    { numRuns: 1000 },
  );
});

test("any text gives a whole amount within the limit, or a refusal", () => {
  const keys = fc.string({ unit: fc.constantFrom(..."0123456789০৫५..,,+-−*× /₹ex"), maxLength: 14 });
  fc.assert(
    fc.property(fc.oneof(keys, fc.string({ unit: "binary" })), (typed) => {
      const amount = readAmount(typed, { currencySymbol: "₹" });
      expect(
        amount instanceof Refusal || (Number.isInteger(amount) && amount > 0 && amount <= MAX_AMOUNT),
      ).toBe(true);
    }),
    { numRuns: 20_000 },
  );
});

test("a symbol has up to three characters as a reader counts them, and cannot pass for a number", () => {
  expect(["টাকা", " Rs. ", "R$"].map(readSymbol)).toEqual(["টাকা", "Rs.", "R$"]);
  expect(["Taka", " ", "R1", "৫", ".", "-"].map((typed) => readSymbol(typed).key)).toEqual([
    "rules.symbolTooLong",
    "rules.symbolMissing",
    ...Array(4).fill("rules.symbolLikeNumber"),
  ]);
});
