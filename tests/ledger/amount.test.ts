import * as fc from "fast-check";
import { CURRENCY_SYMBOLS, LANGUAGES } from "@/constants/choices";
import { MAX_AMOUNT } from "@/constants/limits";
import { localeFor } from "@/lib/i18n/locale";
import { readAmount, readFigure } from "@/lib/ledger/amount";
import { plainAmount, showMoney, typedAmount } from "@/lib/ledger/money";
import { Refusal } from "@/lib/ledger/refusal";
import { completesSymbol, readSymbol } from "@/lib/ledger/symbol";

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
  [" ₹ 1\u202f250 /- ", 125000],
  ["Rs. 1,250.00", 125000],
  ["Tk 500", 50000],
  ["INR 500", 50000],
  ["৫০০ টাকা", 50000],
  ["रु. 500", 50000],
  ["500/=", 50000],
  ["RS.500/-", 50000],
  ["৫০০/= টাকা", 50000],
  ["টাঃ ৫০০", 50000],
  ["रु० ५००", 50000],
  ["500 रुपये", 50000],
  ["Rs .50", 50],
  ["Rs 500/- + 20 rupees", 52000],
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
  ["12x45", 54000],
  ["10 X Tk 45", 45000],
  ["900/3", 30000],
  ["900 ÷ 3 =", 30000],
  ["100/3*3", 10000],
  ["200/3", 6667],
  ["0.01/3*1.5", 1],
  ["900/1.125", 80000],
  ["500+18%", 59000],
  ["500 - 10 %", 45000],
  ["100+400+18%-10%", 53100],
  ["500*18%", 9000],
  ["18%*500", 9000],
  ["10+500*18%", 10000],
  ["590/118%", 50000],
  ["1000+0.125%", 100125],
  ["1.250*48+500", 56000],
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
  ["5k", "strayCharacter"],
  ["5 lakh", "strayCharacter"],
  ["5 Rs 50", "strayCharacter"],
  ["5=5", "strayCharacter"],
  ["120 45", "twoNumbers"],
  ["₹ 1 250", "twoNumbers"],
  ["১২০ ৪৫", "twoNumbers"],
  ["120\u00a045", "twoNumbers"],
  ["120\n450", "twoNumbers"],
  ["120, 45", "twoNumbers"],
  ["120 .50", "twoNumbers"],
  ["5+120 45", "twoNumbers"],
  ["1.250+500", "tooManyDecimals"],
  ["500-1.250", "tooManyDecimals"],
  ["2*3+1.250", "tooManyDecimals"],
  ["1.250/2", "tooManyDecimals"],
  ["1.250*18%", "tooManyDecimals"],
  ["5/0", "dividedByZero"],
  ["5+0/0.0", "dividedByZero"],
  ["5%", "misplacedPercent"],
  ["18%+500", "misplacedPercent"],
  ["18%500", "misplacedPercent"],
  ["500+18%%", "misplacedPercent"],
  ["500+18%*2", "misplacedPercent"],
  ["5+-3", "unfinished"],
  ["5*-3", "unfinished"],
  ["500/-2", "unfinished"],
  ["/5", "unfinished"],
  ["5x", "unfinished"],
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
  ["MXN", "MXN 2x25", 5000],
  ["S/", "S/100/2", 5000],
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
  ["en", "INR", 12345650, "INR\u00a01,23,456.50"],
  ["en", "bdt", 12345650, "bdt\u00a01,23,456.50"],
  ["en", "Rs.", 12345650, "Rs.\u00a01,23,456.50"],
  ["en", "Tk", -12345650, "−Tk\u00a01,23,456.50"],
  ["en", "रु", 12345650, "रु\u00a01,23,456.50"],
  ["en", "AED", 12345650, "AED\u00a0123,456.50"],
  ["en", "R$", 12345650, "R$123,456.50"],
  ["hi", "$", 1234567850, "$1,23,45,678.50"],
  ["bn", "৳", 1234567850, "৳১,২৩,৪৫,৬৭৮.৫০"],
  ["en", "$", Number.MAX_SAFE_INTEGER, "$90,071,992,547,409.91"],
])("in %s with %s, %d shows as %s", (language, currencySymbol, amount, shown) => {
  expect(showMoney(amount, { language, currencySymbol })).toBe(shown);
});

test("an amount reads back unchanged, however it was shown", () => {
  const styles = fc.record({
    language: fc.constantFrom(...LANGUAGES),
    currencySymbol: fc.constantFrom(
      ...CURRENCY_SYMBOLS,
      "Rs.",
      "Tk",
      "টাকা",
      "R$",
      "INR",
      "रु",
      "XAF",
      "B/.",
      "$.",
    ),
  });
  fc.assert(
    fc.property(amounts, styles, (amount, style) => {
      expect(readAmount(showMoney(amount, style), style)).toBe(amount);
      expect(readAmount(typedAmount(amount, style.language), style)).toBe(amount);
      expect(readFigure(showMoney(amount, style), style)).toBe(amount);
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

test("a division and a percentage agree with integer arithmetic, rounded once", () => {
  const small = fc.integer({ min: 1000, max: 999_999 });
  const whole = fc.integer({ min: 1, max: 999 });
  fc.assert(
    fc.property(small, whole, whole, (price, parts, percent) => {
      const under = BigInt(parts) * 100n;
      const exact = (2n * BigInt(price) * BigInt(100 + percent) + under) / (2n * under);
      expect(readAmount(`${plainAmount(price)}/${parts}+${percent}%`)).toBe(Number(exact));
      expect(readAmount(`${plainAmount(price)}÷${parts}x${parts}`)).toBe(price);
    }),
    { numRuns: 1000 },
  );
});

test("two amounts with a space between them are never read as one", () => {
  fc.assert(
    fc.property(amounts, amounts, fc.constantFrom(...LANGUAGES), (one, other, language) => {
      const typed = `${typedAmount(one, language)} ${typedAmount(other, language)}`;
      expect(readAmount(typed)).toMatchObject({ key: "amount.twoNumbers" });
    }),
  );
});

test("a figure is one number, with any currency and no arithmetic", () => {
  const read = (texts) => texts.map((text) => readFigure(text));
  expect(read(["₹ 500", "Rs. 1,250.00", "৫০০ টাকা", "500/-"])).toEqual([50000, 125000, 50000, 50000]);
  const others = ["120-20", "120 45", "5%", "+5", "2x3", "6/2", "1.250", "0", "Rs", "bill 500", ""];
  expect(read(others)).toEqual(others.map(() => undefined));
});

test("a field is refilled in the language's digits", () => {
  expect(LANGUAGES.map((language) => typedAmount(125050, language))).toEqual([
    "1250.50",
    "১২৫০.৫০",
    "1250.50",
  ]);
});

test("a hidden amount keeps the space after a letter symbol", () => {
  expect(localeFor({ language: "en", currencySymbol: "Tk" }, { masked: true }).money(5)).toBe("Tk\u00a0••••");
});

test("a symbol is complete when it is known or arrives whole, and never by erasing", () => {
  const completes = (edits) => edits.map((edit) => completesSymbol(...edit.split(">")));
  expect(completes(["BD>BDT", ">AED", "BDT>Kč"])).not.toContain(false);
  expect(completes([">T", "BDT>T", "Ta>Tak", "BDT>BD", "BDT>BT", "BDT>DT", "Rs.>Rs", "B>"])).not.toContain(
    true,
  );
});

test("any text gives a whole amount within the limit, or a refusal", () => {
  const keys = fc.string({ unit: fc.constantFrom(..."0123456789০৫५..,,+-−*× /₹ex%÷="), maxLength: 14 });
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
