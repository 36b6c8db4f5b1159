import { readAmount } from "@/lib/ledger/amount";
import { dayOf } from "@/lib/ledger/periods";
import { showMoney } from "@/lib/ledger/money";
import * as fc from "fast-check";
import { emptyLedger } from "../support/ledger";
import { setZone } from "../support/zone";
import { answered, balances, bringIn, dateCell, planOf, workbookOf } from "./support";

beforeEach(emptyLedger);

const HEAD = "Date,Customer,Note,Gave,Got\n";
const daysOf = ({ entries }) => entries.map(({ occurredAt }) => dayOf(occurredAt));
const faultsOf = ({ leftOut, faultCount }) =>
  leftOut.slice(0, faultCount).map(({ row, why }) => `${row} ${why.key ?? why}`);
const openOf = ({ guesses }) => guesses.filter(({ open }) => open);

describe("dates", () => {
  test("one row settles the order, however far down it is", async () => {
    const many = "03/04/2026,Ravi,,1,\n".repeat(2500);
    for (const [last, first] of [
      ["25/04/2026", "2026-04-03"],
      ["04/25/2026", "2026-03-04"],
    ]) {
      const plan = await planOf(`${HEAD}${many}${last},Ravi,,1,`);
      expect([openOf(plan), daysOf(plan)[0]]).toEqual([[], first]);
    }
  });

  test("if none does, both readings are offered", async () => {
    const text = `${HEAD}03/04/2026,Ravi,,1,`;
    const [question] = openOf(await planOf(text));
    expect(question.options.map(({ day }) => dayOf(day))).toEqual(["2026-04-03", "2026-03-04"]);
    expect(daysOf(await planOf(text, { dateOrder: "mdy" }))).toEqual(["2026-03-04"]);
  });

  test("a missing year is asked once, and runs on over New Year", async () => {
    const { plan, asked } = await answered(`${HEAD}28 Dec,Ravi,,1,\n2 Jan,Ravi,,1,`, { year: "2024" });
    expect([asked, daysOf(plan)]).toEqual([["year"], ["2024-12-28", "2025-01-02"]]);
  });

  test("a blank date is the row above's only if the owner says so", async () => {
    const text = `${HEAD}2026-04-03,Ravi,,1,\n,Sunita,,2,`;
    const { plan, asked } = await answered(text);
    expect([asked, daysOf(plan)]).toEqual([["blankDates"], ["2026-04-03", "2026-04-03"]]);
    expect(faultsOf(await planOf(text, { blankDates: "skip" }))).toEqual(["3 noDate"]);
  });

  test.each(["Pacific/Kiritimati", "America/Los_Angeles", "Asia/Kolkata"])(
    "text and workbooks agree in %s",
    async (zone) => {
      setZone(zone);
      const rows = [
        HEAD.trim().split(","),
        [dateCell("2026-03-08"), "Ravi", "", 4057.8],
        [dateCell("2026-04-03T23:59"), "Ravi", "", null, 0.1 + 0.2],
      ];
      for (const content of [
        `${HEAD}2026-03-08,Ravi,,4057.8,\n3 Apr 2026 11:59 pm,Ravi,,,0.30`,
        workbookOf({ Sheet1: rows }),
        workbookOf({ Sheet1: rows }, "xls"),
      ]) {
        expect((await planOf(content)).entries.map(({ occurredAt, amount }) => [occurredAt, amount])).toEqual(
          [
            [new Date(2026, 2, 8, 12).getTime(), 405780],
            [new Date(2026, 3, 3, 23, 59).getTime(), 30],
          ],
        );
      }
    },
  );
});

test("any amount, as any language shows it or as a workbook's float, is read exactly", async () => {
  const shown = fc.tuple(
    fc.integer({ min: 1, max: 99_999_999_999 }),
    fc.constantFrom("en", "bn", "hi"),
    fc.constantFrom("₹", "৳", "$", "Rs."),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(shown, { minLength: 1 }), async (amounts) => {
      const text = amounts.map(
        ([amount, language, currencySymbol]) =>
          `2026-04-03,Ravi,,"${showMoney(amount, { language, currencySymbol })}",`,
      );
      const rows = amounts.map(([amount]) => ["2026-04-03", "Ravi", "", amount / 100]);
      for (const content of [
        HEAD + text.join("\n"),
        workbookOf({ Sheet1: [HEAD.trim().split(","), ...rows] }),
      ])
        expect((await planOf(content)).entries.map(({ amount }) => amount)).toEqual(
          amounts.map(([amount]) => amount),
        );
    }),
    { numRuns: 25 },
  );
});

test("the amount reader's short way for bare numbers agrees with its long way", () => {
  const outcome = (text) => readAmount(text).key ?? readAmount(text);
  const bare = fc.stringMatching(/^\d{1,3}(,?\d{2,3}){0,3}(\.\d{0,3})?$/);
  fc.assert(
    fc.property(bare, (text) => outcome(text) === outcome(` ${text}`)),
    { numRuns: 2000 },
  );
});

test("each row that cannot be read is left out with its number and its reason", async () => {
  const rows = [
    "2026-04-03,Ravi,good,500,",
    "",
    "31/02/2026,Ravi,,10,",
    "32/01/26,Ravi,,10,",
    "soon,Ravi,,10,",
    "2026-04-04,Ravi,,lots,",
    "2026-04-04,Ravi,,1.250,",
    "2026-04-04,Ravi,,12-05,",
    "2026-04-04,Ravi,,0,",
    "2026-04-04,Ravi,,1,250,",
    "2026-04-04,Ravi,,1000000000,",
    ...Array(9).fill('2026-04-05,Ravi,"two\nlines",,20'),
    "1969-12-01,Nobody Else,,10,",
  ];
  const plan = await planOf(HEAD + rows.join("\n"));
  expect(faultsOf(plan)).toEqual([
    "4 badDate",
    "5 badDate",
    "6 badDate",
    "7 sheets.why.notAmount",
    "8 amount.tooManyDecimals",
    "9 amount.strayCharacter",
    "10 noAmount",
    "11 strayComma",
    "12 amount.tooLarge",
    "22 badDate",
  ]);
  expect(plan.parties.map(({ balance }) => balance)).toEqual([32000]);
});

test("a total and a running balance that disagree are named, and change nothing", async () => {
  const plan = await planOf(
    "Date,Customer,Gave,Got,Balance\n2026-04-03,Ravi,500,,500\n2026-04-04,Ravi,,200,350\n2026-04-05,Ravi,10,,360\nTotal,,560,200,",
  );
  expect(plan.checks).toMatchObject([
    { kind: "total", row: 5, stated: 56000, ours: 51000 },
    { kind: "running", row: 3, stated: 35000, ours: 30000 },
  ]);
  expect(plan.willGet).toBe(31000);
});

test("text that is too long is cut, and its money is kept", async () => {
  const plan = await planOf(`${HEAD}2026-04-03,${"ক্ষ".repeat(70)},${"n".repeat(600)},5,`);
  expect([plan.parties[0].read.name, plan.entries[0].note.length, plan.shortened]).toEqual([
    `${"ক্ষ".repeat(59)}…`,
    500,
    2,
  ]);
});

test("the owner can change the columns and the header", async () => {
  const text = "Foo,Bar,Baz\nRavi,5,70\nSunita,9,20";
  const { columns, header } = (await planOf(text)).sheets[0];
  const choices = { type: "customer", [columns[1].key]: "balance", [columns[2].key]: "ignore" };
  const plan = await planOf(text, choices);
  expect([plan.willGet, openOf(plan)]).toEqual([1400, []]);
  expect((await planOf(text, { [header.key]: "2" })).parties.map(({ read }) => read.name)).toEqual([
    "Sunita",
  ]);
});

describe("a workbook of several sheets", () => {
  const ledger = (...rows) => [["Date", "Details", "Gave", "Got"], ...rows];
  const book = (...rows) => [["Date", "Customer", "Gave", "Got"], ...rows];

  test.each([
    [
      "customers and suppliers",
      {
        "Read me": [["Fill in the next sheets"]],
        Customers: [
          ["Name", "Balance"],
          ["Ravi", 5],
        ],
        Suppliers: [
          ["Name", "Balance"],
          ["Ravi", 7],
        ],
      },
      [],
      ["Ravi 5", "Ravi (s) 7"],
    ],
    [
      "a sheet a month",
      { "April 2026": book(["3 Apr", "Ravi", 500]), "May 2026": book([4, "Ravi", null, 200]) },
      [],
      ["Ravi 300"],
    ],
    [
      "a sheet a party",
      { Ravi: ledger(["2026-04-03", "rice", 500]), Sunita: ledger(["2026-04-03", "oil", 90]) },
      ["owner", "type"],
      ["Ravi 500", "Sunita 90"],
    ],
    [
      "a summary beside its entries",
      {
        Summary: [
          ["Customer", "Balance"],
          ["Ravi", 300],
        ],
        Entries: book(["2026-04-03", "Ravi", 500, 200]),
      },
      [],
      ["Ravi 300"],
    ],
    [
      "a list that holds more than its entries",
      {
        List: [
          ["Customer", "Balance"],
          ["Ravi", 350],
        ],
        Entries: book(["2026-04-03", "Ravi", 300]),
      },
      ["listed"],
      ["Ravi 350"],
    ],
    [
      "the same sales again by item",
      {
        Sales: book(["2026-04-03", "Ravi", 500]),
        Items: [
          ["Date", "Customer", "Item", "Qty", "Amount"],
          ["2026-04-03", "Ravi", "rice", 10, 500],
        ],
      },
      [],
      ["Ravi 500"],
    ],
    [
      "a sheet and its copy",
      { Book: book(["2026-04-03", "Ravi", 500]), "Book (2)": book(["2026-04-03", "Ravi", 500]) },
      [],
      ["Ravi 500"],
    ],
  ])("%s", async (_, sheets, questions, expected) => {
    const { asked } = await bringIn(workbookOf(sheets));
    expect([asked, await balances()]).toEqual([questions, expected]);
  });

  test("the owner can read another sheet", async () => {
    const file = workbookOf({
      2025: [
        ["Customer", "Due"],
        ["Ravi", 5],
      ],
      2026: [
        ["Customer", "Due"],
        ["Ravi", 7],
      ],
    });
    expect((await planOf(file)).willGet).toBe(500);
    expect((await planOf(file, { "sheet:0": "no", "sheet:1": "yes" })).willGet).toBe(700);
  });
});
