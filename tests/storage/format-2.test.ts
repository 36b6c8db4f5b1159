import * as fc from "fast-check";
import { credentialsFor } from "@/lib/backup/credentials";
import { fetchBackup } from "@/lib/backup/download";
import { backUpIfDue, backUpNow } from "@/lib/backup/schedule";
import { dataSaving } from "@/lib/backup/state";
import { read } from "@/lib/db/core";
import { LEDGER_SETTINGS } from "@/lib/db/settings";
import { readLedgerSettings } from "@/lib/db/settings/preferences";
import { Refusal } from "@/lib/ledger/refusal";
import { checkLedger } from "@/lib/snapshot/check";
import { stageSnapshot } from "@/lib/snapshot/stage";
import {
  ACCESS,
  freshPhoneAndDatabase,
  health,
  joinBackup,
  reinstall,
  restoreBackup,
  setUpAndBackUp,
} from "../support/backup";
import { RECORD } from "../support/firebase";
import { account, tamper } from "../support/ledger";
import { fillEveryField, SETTINGS } from "./every-field";
import {
  ENTRY_IDS,
  everyRow,
  openText,
  RAVI,
  sample,
  sampleRecords,
  savedRecords,
  savedText,
} from "./support";

// A new table or column is either in the snapshot, or is named here as belonging to the phone.
const PHONE_TABLES = [
  "settings",
  "revision",
  "party_names_stamp",
  "batches",
  "journal",
  "expiry_days",
  "drafts",
  "imports",
];
const PHONE_COLUMNS = ["parties.number", "notes.alarm_id", "notes.seen_at"];

async function travellingRows() {
  const tables = Object.entries(await everyRow()).filter(([table]) => !PHONE_TABLES.includes(table));
  const travelling = (table, row) =>
    Object.fromEntries(
      Object.entries(row).filter(([column]) => !PHONE_COLUMNS.includes(`${table}.${column}`)),
    );
  return Object.fromEntries(
    tables.map(([table, rows]) => [
      table,
      rows
        .filter((row) => table !== "day_totals" || row.entry_count > 0)
        .map((row) => travelling(table, row))
        .sort((one, other) => JSON.stringify(one).localeCompare(JSON.stringify(other))),
    ]),
  );
}

async function stagedAs(content) {
  const staged = await stageSnapshot([content]).catch((failure) => failure);
  if (staged instanceof Refusal) return "refused";
  await staged.discard();
  return staged.altered ? "altered" : "sound";
}

let firebase;
beforeEach(async () => {
  firebase = await freshPhoneAndDatabase();
  await fillEveryField();
});

test("the test's ledger has a value in every stored column", async () => {
  for (const [table, rows] of Object.entries(await travellingRows())) {
    expect([table, rows.length > 0]).toEqual([table, true]);
    const unused = Object.keys(rows[0]).filter((column) => !rows.some((row) => row[column]));
    expect([table, unused]).toEqual([table, []]);
  }
  expect(Object.keys(SETTINGS)).toEqual(Object.keys(LEDGER_SETTINGS));
});

test("every stored column survives a copy", async () => {
  const before = await travellingRows();
  const copy = await savedText();
  await reinstall();
  await openText(copy);
  expect(await travellingRows()).toEqual(before);
  expect(await read(readLedgerSettings)).toEqual(SETTINGS);
});

test("every stored column survives a backup, whose checksum holds", async () => {
  const before = await travellingRows();
  await setUpAndBackUp();
  await reinstall();
  const found = await fetchBackup(await credentialsFor(ACCESS));
  expect(found.altered).toBe(false);
  await found.replace();
  expect(await travellingRows()).toEqual(before);
  expect(await read(readLedgerSettings)).toEqual(SETTINGS);
});

test.each([
  ["packed, as the changes after a snapshot", restoreBackup],
  ["Keep both", joinBackup],
])("every stored column survives %s", async (_, bringBack) => {
  await reinstall();
  await fillEveryField(() => setUpAndBackUp().then(() => dataSaving.save({ saveData: true })));
  await backUpIfDue("leaving");
  expect(firebase.uploads).toBe(1);
  const before = await travellingRows();
  await reinstall();
  await bringBack();
  expect(await travellingRows()).toEqual(before);
  expect(await read(readLedgerSettings)).toEqual(SETTINGS);
});

test("a backup written by release 1 restores whole", async () => {
  firebase.set(RECORD, sample());
  await reinstall();
  const found = await fetchBackup(await credentialsFor(ACCESS));
  expect(found.altered).toBe(false);
  await found.replace();
  expect(await savedRecords()).toEqual(sampleRecords());
});

test("the checksum holds for any order of keys and any white space", async () => {
  const copy = JSON.parse(await savedText());
  expect(copy.counts).toMatchObject({ parties: 5, entries: 16, notes: 3, drawer: 1, history: 6 });
  const reversed = (_, value) =>
    value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;
  expect(await stagedAs(`\ufeff${JSON.stringify(copy, reversed, "\t").replaceAll("\n", "\r\n")}`)).toBe(
    "sound",
  );
});

test("no changed digit or letter, and no lost line, opens as sound", async () => {
  const text = await savedText();
  const places = [...text.matchAll(/[a-z\d]/gi)].map(({ index }) => index);
  // A key whose value is null says nothing, so damage to its name changes nothing.
  const telling = places.filter((place) => !/^\w*":(null|\[\]|\{\})/.test(text.slice(place)));
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...telling), async (place) => {
      const other = /\d/.test(text[place]) ? (Number(text[place]) + 1) % 10 : text[place] === "x" ? "y" : "x";
      expect(await stagedAs(text.slice(0, place) + other + text.slice(place + 1))).not.toBe("sound");
    }),
    { numRuns: 200 },
  );
  const lines = text.trim().split("\n");
  for (const lost of lines.keys()) {
    expect(await stagedAs(lines.filter((_, place) => place !== lost).join("\n"))).not.toBe("sound");
  }
});

test.each([
  ["a changed amount", (text) => text.replace('"amount":50000', '"amount":60000'), 139_950],
  ["a damaged key", (text) => text.replace(`"partyId":"${RAVI}"`, `"partyIb":"${RAVI}"`), 79_950],
  ["a damaged list's name", (text) => text.replace('"entries":[', '"entrics":['), 100_000],
  [
    "a lost entry that has history",
    (text) => text.replace(new RegExp(`\\n{"id":"${ENTRY_IDS[3]}.*`), ""),
    129_950,
  ],
  ["no checksum", (text) => text.replace("checksum", "checksun"), 129_950],
  ["a lowered version", (text) => text.replace('"schemaVersion":2', '"schemaVersion":1'), 129_950],
])("a copy with %s is said to have changed, and can be opened anyway", async (_, spoil, balance) => {
  const staged = await stageSnapshot([spoil(await savedText())]);
  expect(staged.altered).toBe(true);
  await staged.replace();
  expect((await account(RAVI)).balance).toBe(balance);
  expect((await checkLedger()).verdict).toBe("sound");
});

test.each([{ amount: -1 }, { occurredAt: "soon" }, { id: "other" }, { constructor: 1 }])(
  "an earlier value of %j is refused",
  async (earlier) => {
    const copy = JSON.parse(await savedText());
    Object.assign(
      copy.history.find(({ list }) => list === "entries"),
      { earlier, changed: Object.keys(earlier) },
    );
    await expect(stageSnapshot([JSON.stringify(copy)])).rejects.toThrow("storage.refused.history.badField");
  },
);

test("a ledger that yields fewer entries than it counts does not overwrite a backup", async () => {
  await setUpAndBackUp();
  await tamper((sql) => sql.run("DELETE FROM entries WHERE id = ?", [ENTRY_IDS[0]]));
  await backUpNow();
  expect((await health()).status).toBe("failed");
  expect(firebase.get(RECORD).entries).toHaveLength(16);
});
