import { apply, putRecords } from "@/lib/db/changes";
import { ENTRY_KEEPER } from "@/lib/db/entries";
import { localeFor } from "@/lib/i18n/locale";
import { ALL_TIME, NAMED_PERIODS } from "@/lib/ledger/periods";
import { kindsOf, REPORT_SCOPES } from "@/lib/reports/job";
import { writeBook, writeReport } from "@/lib/sheets/engine";
import { writeWorkbook } from "@/lib/sheets/export/writer";
import { strFromU8, unzipSync } from "fflate";
import { addEntry, addParty, deleteEntry, emptyLedger, entryWith } from "../support/ledger";
import { phone } from "../support/phone-files";
import { setZone } from "../support/zone";
import { balances, bringIn, storedEntries, storedParties } from "./support";

jest.mock("expo-file-system", () => jest.requireActual("../support/phone-files"));

// A reader that shares no code with our writer or with SheetJS. Node's own loader takes its ES modules.
const readWorkbook = process.getBuiltinModule("node:module").createRequire(__filename)(
  "read-excel-file/node",
);

beforeEach(() => {
  phone.files.clear();
  setZone("Asia/Dhaka");
  return emptyLedger();
});

const LANGUAGES = ["en", "bn", "hi"];
const styleOf = (language) => ({ language, currencySymbol: "৳" });
const written = () => [...phone.files.values()].at(-1);
const at = (day, hour = 0) => new Date(2026, 3, day, hour, 30).getTime();

/** Each sheet's rows, with a date cell as { date: "2026-04-03T00:30" }. */
async function sheetsOf(bytes) {
  const plain = (cell) =>
    cell?.getTime ? { date: new Date(cell.getTime() + 500).toISOString().slice(0, 16) } : cell;
  return JSON.parse(
    JSON.stringify((await readWorkbook(bytes)).map(({ data }) => data.map((row) => row.map(plain)))),
  );
}

async function report(job, language = "en") {
  await writeReport({ period: NAMED_PERIODS.all, ...job }, ALL_TIME, styleOf(language));
  return (await sheetsOf(written()))[0];
}

describe("the whole book", () => {
  async function awkwardBook() {
    const names = [
      "=1+1",
      "Ravi",
      "Ravi",
      "Total",
      "Cash",
      "007",
      "-",
      "রহিম <&> 😀",
      "Opening balance",
      "Name",
    ];
    for (const [place, name] of names.entries()) {
      const partyId = await addParty({
        name,
        type: place % 4 === 3 ? "supplier" : "customer",
        openingBalance: (place - 2) * 1050,
        phone: place === 0 ? "01712345678" : null,
        creditLimit: place === 1 ? 0 : null,
      });
      await addEntry({
        partyId,
        amount: 405780 + place,
        occurredAt: at(3 + place),
        note: name,
        mode: "credit",
      });
      await addEntry({
        partyId,
        direction: "in",
        occurredAt: at(20, place) + 123,
        note: "two\nlines",
        mode: ["online", "discount", "write-off"][place % 3],
      });
    }
    await addParty({ name: "Old friend", archivedAt: at(1) });
    for (const note of ["Total", "Opening balance", "+SUM(A1)", "", "_x0041_"])
      await addEntry({ note, occurredAt: at(25) });
    await deleteEntry(await addEntry({ amount: 999 }));
  }

  async function contents() {
    const parties = await storedParties();
    const placeOf = (id) => parties.findIndex((party) => party.id === id);
    return [
      parties.map(({ id, updatedAt, ...party }) => party),
      (await storedEntries()).map(({ id, createdAt, updatedAt, partyId, ...entry }) => ({
        ...entry,
        party: placeOf(partyId),
      })),
    ];
  }

  test("has real numbers and dates, and the owner's text as text", async () => {
    await awkwardBook();
    await writeBook(localeFor(styleOf("en")).t);
    const [parties, entries] = await sheetsOf(written());
    expect(parties[1].slice(0, 6)).toEqual([1, "=1+1", "Customer", "01712345678", -21, 4035.8]);
    expect(entries[1]).toEqual([
      { date: "2026-04-03T00:30" },
      1,
      "=1+1",
      "Customer",
      "=1+1",
      "On credit",
      4057.8,
      null,
    ]);
    expect([parties.length, entries.length]).toEqual([12, 26]);
    expect(
      Object.values(unzipSync(new Uint8Array(written())))
        .map((part) => strFromU8(part))
        .join(),
    ).not.toMatch(/<f[ >]/);
  });

  test.each(LANGUAGES)(
    "in %s adds nothing to itself, and fills an empty app with no question",
    async (language) => {
      await awkwardBook();
      const before = await contents();
      await writeBook(localeFor(styleOf(language)).t);
      expect(await bringIn(written())).toMatchObject({
        asked: [],
        plan: { outcome: "nothingNew", faultCount: 0 },
      });
      await emptyLedger();
      const { asked, plan } = await bringIn(written());
      expect([asked, plan.leftOut, plan.checks.map(({ stated, ours }) => stated === ours)]).toEqual([
        [],
        [],
        [true],
      ]);
      expect(await contents()).toEqual(before);
    },
  );

  test("that is cancelled leaves no file", async () => {
    await expect(writeBook(localeFor(styleOf("en")).t, { signal: { aborted: true } })).rejects.toMatchObject({
      key: "storage.cancelled",
    });
    expect(phone.files.size).toBe(0);
  });
});

describe("reports", () => {
  async function smallBook() {
    const partyId = await addParty({ name: "Ravi Stores", phone: "9876543210", openingBalance: -20000 });
    await addEntry({ partyId, amount: 5050, occurredAt: at(3), note: "=1+1", mode: "credit" });
    await addEntry({ partyId, amount: 50000, occurredAt: at(4), mode: "credit" });
    await addEntry({ partyId, amount: 50, direction: "in", occurredAt: at(5), mode: "discount" });
    const supplier = await addParty({ name: "Bharat", type: "supplier" });
    await addEntry({ partyId: supplier, amount: 70000, direction: "in", occurredAt: at(6), mode: "credit" });
    return { customer: partyId, supplier };
  }

  test("a statement has date and number cells, with an advance below zero", async () => {
    const rows = await report({ kind: "statement", partyId: (await smallBook()).customer });
    expect(rows.map((row) => row.filter((cell) => cell !== null)).filter(({ length }) => length > 1)).toEqual(
      [
        ["Party", "Ravi Stores", "Customer · 9876543210"],
        ["Brought forward", -200],
        ["Date", "Note", "Given to customer", "Received from customer", "Discount or write-off", "Balance"],
        [{ date: "2026-04-03T00:00" }, "=1+1", 50.5, -149.5],
        [{ date: "2026-04-04T00:00" }, 500, 350.5],
        [{ date: "2026-04-05T00:00" }, "Discount", 0.5, 350],
        ["Total", 550.5, 0, 0.5],
        ["Closing balance", 350],
      ],
    );
    expect(rows.at(-1)[0]).toMatch(/৳350 was due from Ravi Stores/);
  });

  test.each(LANGUAGES)("every kind in %s has its total as a number", async (language) => {
    const parties = await smallBook();
    const { t } = localeFor(styleOf(language));
    for (const scope of REPORT_SCOPES) {
      for (const kind of kindsOf(scope)) {
        const rows = await report({ kind, scope, partyId: parties[scope] }, language);
        expect(rows.find(([label]) => label === t("reports.total"))).toContain(
          scope === "supplier" ? 700 : kind === "dues" ? 350 : 550.5,
        );
        expect(JSON.stringify(rows)).not.toMatch(/x0000|u0000/);
      }
    }
  });

  test.each(
    LANGUAGES.flatMap((language) => ["statement", "summary", "dues"].map((kind) => [kind, language])),
  )("a %s in %s is read back with no question", async (kind, language) => {
    for (const [scope, balance] of [
      ["customer", "Ravi Stores 350"],
      ["supplier", "Bharat (s) 700"],
    ]) {
      await emptyLedger();
      await report({ kind, scope, partyId: (await smallBook())[scope] }, language);
      await emptyLedger();
      const { asked, plan } = await bringIn(written());
      expect([
        asked,
        plan.leftOut.slice(0, plan.faultCount),
        plan.checks.filter(({ stated, ours }) => stated !== ours),
        await balances(),
      ]).toEqual([[], [], [], [balance]]);
    }
  });

  test("a history has every entry, past the page's limit", async () => {
    const entries = Array.from({ length: 10_050 }, (_, place) =>
      entryWith({ id: `e${place}`, occurredAt: at(1) + place }),
    );
    await apply((batch) => putRecords(batch, ENTRY_KEEPER, entries));
    const rows = await report({ kind: "history", scope: "cash" });
    expect(rows.filter(([first]) => first?.date)).toHaveLength(10_050);
  });
});

test("rows past a sheet's last run on to another, under the same names", async () => {
  await writeWorkbook(
    "long",
    [{ name: "Rows", widths: [9], frozenRows: 1, head: [["N"]], pages: [[[1], [2]], [[3]]] }],
    3,
  );
  expect(await sheetsOf(written())).toEqual([
    [["N"], [1], [2]],
    [["N"], [3]],
  ]);
});
