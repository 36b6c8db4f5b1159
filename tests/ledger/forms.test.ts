import { entryForm, startingEntry } from "@/hooks/entries/entry-input";
import { partyForm, startingParty } from "@/hooks/parties/party-input";

const entry = (fields) =>
  entryForm({ currencySymbol: "₹" }).safeParse({
    ...startingEntry("en", undefined, {}),
    amount: "5",
    ...fields,
  });
const party = (fields) => partyForm("₹").safeParse({ ...startingParty("en", { name: "A" }), ...fields });
const causes = (result) => result.error.issues.map(({ message }) => message);

test.each(["a", "ক্ষ্মী", "👨‍👩‍👧‍👦"])("a note holds 500 of %s, and not 501", (character) => {
  expect(entry({ note: character.repeat(500) }).data.note).toBe(character.repeat(500));
  expect(causes(entry({ note: character.repeat(501) }))).toEqual(["rules.noteTooLong"]);
});

test("a pile of marks on one letter is no way past the limit", () => {
  expect(causes(entry({ note: `a${"\u0301".repeat(100_000)}` }))).toEqual(["rules.noteTooLong"]);
});

test("pasted text is stored as the clean text would be", () => {
  expect(entry({ note: "\ufeff rice\r\noil\0 🍚\ud83d \n" }).data.note).toBe("rice\noil 🍚");
  expect(party({ name: "  Ravi \u00a0\tStores\n" }).data.name).toBe("Ravi Stores");
});

test("a name must have something to see", () => {
  expect(causes(party({ name: " \u200b\u200d " }))).toEqual(["rules.nameMissing"]);
});

test("an opening balance may be empty, due or an advance", () => {
  expect(party({ openingSide: "advance" }).data).toEqual({
    type: "customer",
    name: "A",
    phone: null,
    openingBalance: 0,
    creditLimit: null,
    language: null,
  });
  expect(party({ opening: "1,250" }).data.openingBalance).toBe(125000);
  expect(party({ opening: "1,250", openingSide: "advance" }).data.openingBalance).toBe(-125000);
});

test("a date outside 1970 to 2199 is refused", () => {
  expect(causes(entry({ when: { at: -1, chosen: "time" } }))).toEqual(["rules.date"]);
  expect(causes(entry({ when: { at: Date.UTC(2200, 0, 1), chosen: "time" } }))).toEqual(["rules.date"]);
});
