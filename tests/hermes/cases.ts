import { utils, write } from "@e965/xlsx";
import { LANGUAGES } from "@/constants/choices";
import { localeFor } from "@/lib/i18n/locale";
import { readAmount } from "@/lib/ledger/amount";
import { barSpans } from "@/lib/ledger/chart";
import { ageEdge, AGES, daysOld, promiseDays } from "@/lib/ledger/dues";
import { initialsOf } from "@/lib/ledger/initials";
import { nameBookOf, searchKeysOf } from "@/lib/ledger/matching/name-book";
import { matchParties } from "@/lib/ledger/matching/search";
import { dayOf, NAMED_PERIODS, spanOf, stepPeriod, WEEK_STARTS, YEAR_STARTS } from "@/lib/ledger/periods";
import { Refusal } from "@/lib/ledger/refusal";
import { searchTerms } from "@/lib/ledger/search-terms";
import { REPEATS } from "@/lib/ledger/types";
import { internationalNumbers } from "@/lib/messages/numbers";
import { comingRings } from "@/lib/reminders/times";
import { chunksOf, csvOf, ledgerText, planSheet, readLedger } from "./ledgers";
import { everyReport } from "./reports";

const orCause = (result) => (result instanceof Refusal ? result.key : result);
const LOCALES = LANGUAGES.map((language) => localeFor({ language, currencySymbol: "Tk" }));

function utf16(text) {
  return new Uint8Array(Uint16Array.from(`\ufeff${text}`.split(""), (unit) => unit.charCodeAt(0)).buffer);
}

function workbookOf({ records }, bookType) {
  const book = utils.book_new();
  const rows = records.parties.map(({ name, phone, openingBalance }) => [name, phone, openingBalance / 100]);
  utils.book_append_sheet(book, utils.aoa_to_sheet([["Customer", "Phone", "Due"], ...rows]), "Dues");
  return new Uint8Array(write(book, { type: "array", bookType, compression: true }));
}

export async function resultsOf({ now, copy, amounts, names, instants, answers }) {
  const ledger = readLedger(chunksOf(copy));
  const book = nameBookOf(
    ledger.records.parties.map((party, number) => ({ number, ...searchKeysOf(party) })),
  );
  const [plain, packed] = [
    await ledgerText(ledger, { packed: false }),
    await ledgerText(ledger, { packed: true }),
  ];
  const sheets = [];
  for (const chunks of [
    chunksOf(csvOf(ledger)),
    [utf16(csvOf(ledger))],
    [workbookOf(ledger, "xlsx")],
    [workbookOf(ledger, "xls")],
  ]) {
    const { parties, entries, willGet, leftOut } = await planSheet(chunks);
    sheets.push(
      { willGet, leftOut },
      ...parties.map(({ read, balance }) => [read.name, balance]),
      ...entries.map(({ party, ...entry }) => entry),
    );
  }

  return {
    amounts: amounts.map((typed) => {
      const amount = orCause(readAmount(typed));
      return [
        typed,
        amount,
        typeof amount === "number" && LOCALES.map(({ money }) => money(amount)),
        searchTerms(typed, "₹"),
      ];
    }),
    names: names.map((name) => [
      name,
      searchKeysOf({ name, phone: name }),
      initialsOf(name),
      matchParties(book, name),
    ]),
    periods: instants.map((at, place) => {
      const starts = { weekStart: WEEK_STARTS[place % 3], yearStart: YEAR_STARTS[place % 4] };
      const spans = Object.values(NAMED_PERIODS).map((period) =>
        spanOf(stepPeriod(period, (place % 5) - 2, dayOf(at), starts), dayOf(at), starts),
      );
      return [
        at,
        spans,
        barSpans(spans[3], starts),
        LOCALES.map((locale) => [locale.dayAndTime(at), ...spans.map(locale.span)]),
      ];
    }),
    dues: instants.map((at) => [
      at,
      daysOld(at, now),
      AGES.map((age) => ageEdge(age, dayOf(at))),
      promiseDays(dayOf(at)),
    ]),
    phones: ledger.records.parties.map(({ phone }) => internationalNumbers(phone ?? "", "IN")),
    reminders: instants.map((remindAt, place) =>
      comingRings([{ id: "note", title: "Rent", remindAt, repeat: REPEATS[place % 4] }], now, 40),
    ),
    "lines of a copy": plain.split("\n"),
    packs: packed.split("\n"),
    "records read back": [plain, packed]
      .map(chunksOf)
      .map(readLedger)
      .flatMap(({ head, records }) => [head, ...Object.values(records).flat()]),
    "rows of sheets": sheets,
    reports: await everyReport({ all: async () => answers.shift() }),
  };
}
