import * as fc from "fast-check";
import { preferences } from "@/lib/db/settings";
import { internationalNumbers } from "@/lib/messages/numbers";
import { upiLink } from "@/lib/messages/upi";
import { balanceMessage, receiptMessage } from "@/lib/messages/words";
import { setNow } from "../support/reminders";

const SHOP = {
  ...preferences.defaults,
  currencySymbol: "₹",
  shopName: "Roy & Sons",
  shopPayId: "roy@okbank",
};
const RAVI = { type: "customer", name: "Ravi", language: null };

beforeEach(() => setNow("2027-01-20T12:00"));

test.each([
  ["98765 43210", "IN", ["+919876543210"]],
  ["098765-43210", "IN", ["+919876543210"]],
  ["919876543210", "IN", ["+919876543210"]],
  ["০১৭১২৩৪৫৬৭৮", "BD", ["+8801712345678"]],
  ["01712345678 01812345678", "BD", ["+8801712345678", "+8801812345678"]],
  ["+880 1712 345678", "IN", ["+8801712345678"]],
  ["01712345678", "IN", []],
  ["98765 43210", "", []],
  ["98765", "IN", []],
  ["ask his son", "IN", []],
])("%s in %s opens a chat with %j", (phone, country, numbers) => {
  expect(internationalNumbers(phone, country)).toEqual(numbers);
});

test("a reminder says whom to pay and is signed, and no other message asks for money", () => {
  expect(balanceMessage(RAVI, 300_00, SHOP)).toBe(
    "Hello Ravi, as of 20 Jan 2027 you have ₹300 to pay. Thank you.\nPay to: roy@okbank\n– Roy & Sons",
  );
  expect(balanceMessage(RAVI, -300_00, SHOP)).toBe(
    "Hello Ravi, as of 20 Jan 2027 I owe you ₹300. Thank you.\n– Roy & Sons",
  );
});

test("the owner's words are those of the party's language, and a name stays a name", () => {
  const shop = { ...SHOP, shopName: "", shopPayId: "", reminderWords: { bn: "{name}: {amount}" } };
  expect(balanceMessage({ ...RAVI, name: "{amount} $&", language: "bn" }, 300_00, shop)).toBe(
    "{amount} $&: ₹৩০০",
  );
  expect(balanceMessage(RAVI, 300_00, shop)).toMatch(/^Hello Ravi/);
});

test("a receipt names the entry and the balance", () => {
  expect(receiptMessage(RAVI, [{ direction: "in", mode: "cash", amount: 200_00 }], 300_00, SHOP)).toBe(
    "Got ₹200. ₹300 is now due.\n– Roy & Sons",
  );
});

test("no shop's name changes whom or how much a UPI link pays", () => {
  const unit = fc.constantFrom("&pa=x@y", "&am=1", "#", "%", "+", " ", "রায়");
  fc.assert(
    fc.property(fc.string({ unit, minLength: 1 }), (shopName) => {
      const query = upiLink({ ...SHOP, shopName }, 1101_50).replace("upi://pay?", "");
      expect(query.split("&").map((pair) => pair.split("=").map(decodeURIComponent))).toEqual([
        ["pa", "roy@okbank"],
        ["pn", shopName],
        ["am", "1101.50"],
        ["cu", "INR"],
      ]);
    }),
  );
});

test.each([{ shopPayId: "bKash 01712345678" }, { shopPayId: "roy@mail.com" }, { currencySymbol: "৳" }])(
  "there is no UPI link with %j",
  (fields) => {
    expect(upiLink({ ...SHOP, ...fields }, 100)).toBeUndefined();
  },
);
