import * as fc from "fast-check";
import { nameBookOf, searchKeysOf } from "@/lib/ledger/matching/name-book";
import { namesakeRanks } from "@/lib/ledger/matching/namesakes";
import { phoneNumbersOf } from "@/lib/ledger/matching/phones";
import { matchParties } from "@/lib/ledger/matching/search";

const bookOf = (phones) =>
  nameBookOf(phones.map((phone, number) => ({ number, ...searchKeysOf({ name: "Ravi", phone }) })));

const found = (phones, typed) =>
  matchParties(bookOf(phones), typed)
    .exact.flat()
    .map((number) => phones[number]);

function warnedOf(phones, phone) {
  const [samePhone] = namesakeRanks(bookOf(phones), searchKeysOf({ name: "Anil", phone }), undefined);
  return samePhone.map(({ number }) => phones[number]);
}

test.each([
  ["+91 98765-43210", ["+919876543210"]],
  ["(+91) 98765 43210", ["+919876543210"]],
  ["0091 98765 43210", ["00919876543210"]],
  ["+880 01712 345678", ["+88001712345678"]],
  ["+86 138 0013 8000", ["+8613800138000"]],
  ["০১৭১১ ২২৩৩৪৪", ["01711223344"]],
  ["033/2555 1234", ["03325551234"]],
  ["98765 43210 ext 204", ["9876543210"]],
  ["98765 43210, 9876543210", ["9876543210"]],
  ["98765 43210 / 91234 56789", ["9876543210", "9123456789"]],
  ["01712345678 01812345678", ["01712345678", "01812345678"]],
  ["2345678 98765 43210", ["2345678", "9876543210"]],
  ["98765 43210 2555 1234", ["9876543210", "25551234"]],
  ["2555 1234 2555 1235", ["25551234", "25551235"]],
  ["25551234 25551235 25551236", ["25551234", "25551235", "25551236"]],
  ["*121*5#", ["121"]],
  ["ask at the shop", []],
  ["", []],
])("the phone %j holds %j", (phone, numbers) => expect(phoneNumbersOf(phone)).toEqual(numbers));

test("any two mobiles stay two, however each is grouped and whatever stands between", () => {
  const mobile = fc.oneof(
    fc.stringMatching(/^(\+91 |\+91|0)?[6-9]\d{4}[ -]?\d{5}$/),
    fc.stringMatching(/^(\+880 |\+880|880|0)1[3-9]\d{2}[ -]?\d{6}$/),
  );
  const between = fc.constantFrom(" ", ",", ", ", "/", " / ", " - ", ";", " or ", " বা ", " या ");
  fc.assert(
    fc.property(mobile, between, mobile, (one, separator, other) => {
      const numbers = [one, other].map((number) => number.replace(/[ -]/g, ""));
      expect(phoneNumbersOf(one + separator + other)).toEqual([...new Set(numbers)]);
    }),
    { numRuns: 2000 },
  );
});

test("a few digits find exactly the phones that hold them", () => {
  const phones = ["98765 43210", "9800198765", "01912345678", "01700190019", "+91 70000 12345", "1900000000"];
  expect(found(phones, "0019")).toEqual(["9800198765", "01700190019"]);
  fc.assert(
    fc.property(fc.stringMatching(/^0{0,2}[01789]{1,3}$/), (typed) => {
      expect(found(phones, typed)).toEqual(
        phones.filter((phone) => phone.replace(/\D/g, "").includes(typed)),
      );
    }),
    { numRuns: 500 },
  );
});

describe("a party with two numbers", () => {
  const both = "01712-345678 01812-345679";
  const phones = [both, "01912345670"];

  test.each(["01712345678", "+880 1712 345678", "01812345679", "+8801812345679"])(
    "is found by %s, and warned of",
    (number) => {
      expect(found(phones, number)).toEqual([both]);
      expect(warnedOf(phones, number)).toEqual([both]);
    },
  );

  test("is not found by digits that run from one into the other", () => {
    expect(found(phones, "56780181")).toEqual([]);
  });

  test("is not warned of for the start of either", () => {
    expect(warnedOf(phones, "0171234, 0181234")).toEqual([]);
  });

  test("brings a warning for each of its own", () => {
    expect(warnedOf(["01712345678", "01912345670", "+8801812345679"], both)).toEqual([
      "01712345678",
      "+8801812345679",
    ]);
  });
});
