import * as fc from "fast-check";
import { END_OF_TIME, MAX_AMOUNT } from "@/constants/limits";
import { backupState } from "@/lib/backup/state";
import { read, readRevision } from "@/lib/db/core";
import { bringBack, earlierLedgers, keptFiles } from "@/lib/db/files";
import { listFiles } from "@/lib/db/files/catalogue";
import { ensureDeviceId, preferences } from "@/lib/db/settings";
import { tidyLine, tidyText } from "@/lib/ledger/text";
import { stageSnapshot } from "@/lib/snapshot/stage";
import { writeSnapshot } from "@/lib/snapshot/write";
import {
  account,
  addEntry,
  addParty,
  deleteEntry,
  deleteNote,
  deleteParty,
  emptyLedger,
  restoreParty,
  saveEntry,
  saveNote,
  saveParty,
} from "../support/ledger";
import {
  chunked,
  everyRow,
  manyEntries,
  openText,
  RAHIM,
  RAVI,
  recordsOf,
  sample,
  SAMPLE_TEXT,
  sampleRecords,
  savedRecords,
  savedText,
  SUNITA,
} from "./support";

beforeEach(emptyLedger);

const bringBackPrevious = async () => bringBack((await read(earlierLedgers))[0], async () => undefined);

test("the frozen format 1 snapshot opens, and is saved again record for record", async () => {
  await openText(SAMPLE_TEXT);
  expect(await savedRecords()).toEqual(sampleRecords());
  expect((await account(RAVI)).balance).toBe(129_950);
  expect((await account(RAHIM)).balance).toBe(99_999_997_449);
});

test("save then open is the identity", async () => {
  const text = fc.string({
    unit: fc.oneof(fc.string({ unit: "binary", maxLength: 1 }), fc.constantFrom(...'"\\\n\u2028টাका ')),
    maxLength: 25,
  });
  const line = text.map(tidyLine).filter(Boolean);
  const instant = fc.integer({ min: 0, max: END_OF_TIME - 1 });
  const party = fc.record({
    type: fc.constantFrom("customer", "supplier"),
    name: line,
    phone: fc.option(line),
    openingBalance: fc.integer({ min: -MAX_AMOUNT, max: MAX_AMOUNT }),
  });
  const entry = fc.record({
    direction: fc.constantFrom("in", "out"),
    amount: fc.integer({ min: 1, max: MAX_AMOUNT }),
    occurredAt: instant,
    note: text.map(tidyText),
  });
  const note = fc.record({
    title: line,
    body: text.map(tidyText),
    items: fc.array(fc.record({ text: line, done: fc.boolean() }), { maxLength: 3 }),
    remindAt: fc.option(fc.integer({ min: END_OF_TIME - 1e11, max: END_OF_TIME - 1 })),
    repeat: fc.constantFrom("none", "daily", "weekly", "monthly"),
    status: fc.constantFrom("open", "done"),
  });
  const entries = fc.array(fc.tuple(entry, fc.boolean(), fc.boolean()), { maxLength: 5 });
  const accounts = fc.array(fc.tuple(fc.option(party), entries, fc.boolean()), { maxLength: 4 });
  const byId = (rows) => rows.sort((one, other) => one.id.localeCompare(other.id));

  async function ledgerRows() {
    const { parties, entries, notes, party_stretches, history } = await everyRow();
    return {
      parties: byId(parties.map(({ number, ...row }) => row)),
      notes: byId(notes.map(({ alarm_id, remind_clock, seen_at, ...row }) => row)),
      entries,
      party_stretches,
      history: byId(history),
    };
  }

  await fc.assert(
    fc.asyncProperty(
      accounts,
      fc.array(note, { maxLength: 3 }),
      fc.integer({ min: 1, max: 2000 }),
      async (accounts, notes, chunkSize) => {
        await emptyLedger();
        for (const [fields, entries, partyDeleted] of accounts) {
          const partyId = fields && (await addParty(fields));
          for (const [entry, edited, deleted] of entries) {
            const id = await addEntry({ ...entry, partyId });
            if (edited) await saveEntry(id, { ...entry, partyId, amount: 7 });
            if (deleted) await deleteEntry(id);
          }
          if (partyId && partyDeleted) await deleteParty(partyId);
        }
        for (const [index, fields] of notes.entries()) await saveNote(`note-${index}`, fields);
        const before = await ledgerRows();
        await openText(await savedText(), chunkSize);
        expect(await ledgerRows()).toEqual(before);
      },
    ),
    { numRuns: 40 },
  );
});

const rewritten = (replacer) => JSON.stringify(sample(), (key, value) => replacer(value, key));
const isObject = (value) => value?.constructor === Object;

test.each([
  ["a BOM", `\ufeff${SAMPLE_TEXT}`],
  ["CRLF", SAMPLE_TEXT.replaceAll("\n", "\r\n")],
  ["tabs and blank lines", `\n\n${JSON.stringify(sample(), null, "\t")}\n\n`],
  [
    "escaped letters",
    SAMPLE_TEXT.replace(
      /[\u0080-\uffff]/g,
      (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, "0")}`,
    ),
  ],
  [
    "sorted keys",
    rewritten((value) =>
      isObject(value)
        ? Object.fromEntries(Object.entries(value).sort(([one], [other]) => (one < other ? -1 : 1)))
        : value,
    ),
  ],
  [
    "absent nulls and empty lists",
    rewritten((value) => (value === null || (String(value) === "" && value !== "") ? undefined : value)),
  ],
  [
    "unknown keys",
    rewritten((value, key) =>
      isObject(value) && key !== "extra" ? { extra: { entries: [1] }, ...value } : value,
    ),
  ],
  ["another phone's alarms", rewritten((value, key) => (key === "alarmId" ? "alarm" : value))],
  ["times with a zone", SAMPLE_TEXT.replace("2026-01-10T05:30:00.000Z", "2026-01-10T11:00:00+05:30")],
])("a copy with %s opens the same", async (_, content) => {
  await openText(content, 7);
  expect(await savedRecords()).toEqual(sampleRecords());
});

test("text that looks like JSON, in chunks of any size, loses and adds no record", () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.string({ unit: fc.constantFrom(...'{}[],:"\\টা😀'), minLength: 1 }), {
        minLength: 1,
        maxLength: 20,
      }),
      fc.integer({ min: 1, max: 3000 }),
      fc.constantFrom(0, 2),
      async (texts, chunkSize, indent) => {
        const { entries, notes, ...rest } = manyEntries(texts.length);
        const items = texts.map((text) => ({ text, done: false }));
        const copy = {
          ...rest,
          entries: entries.map((entry, at) => ({ ...entry, note: texts[at] })),
          notes: notes.map((note) => ({ ...note, items })),
        };
        await openText(JSON.stringify(copy, null, indent), chunkSize);
        expect(await savedRecords()).toMatchObject({ entries: copy.entries, notes: copy.notes });
        await emptyLedger();
      },
    ),
    { numRuns: 40 },
  ));

test("a copy with no lists is an empty ledger", async () => {
  const { parties, entries, notes, ...head } = sample();
  const staged = await stageSnapshot([JSON.stringify({ ...head, notes: null })]);
  expect(staged).toMatchObject({
    counts: { parties: 0, entries: 0, notes: 0 },
    deviceId: head.deviceId,
    exportedAt: Date.parse(head.exportedAt),
  });
  await staged.discard();
});

test.each([true, false])(
  "a deleted party's entry (deleted: %s) counts in nothing until the party is back",
  async (deleted) => {
    const copy = sample();
    copy.entries[4].deleted = deleted;
    const staged = await stageSnapshot([JSON.stringify(copy)]);
    expect(staged.counts).toEqual({ parties: 2, entries: 4, notes: 2 });
    await staged.replace();
    await restoreParty(SUNITA);
    expect(await account(SUNITA)).toMatchObject({ balance: 7800, entryCount: 1 });
  },
);

test("a snapshot holds one moment, while saves go on between its pieces", async () => {
  await openText(JSON.stringify(manyEntries(4500)));
  const before = await savedRecords();
  const revision = await read(readRevision);
  const moved = (occurredAt) => ({ partyId: RAVI, direction: "in", amount: 5, occurredAt, note: "moved" });
  const changes = [
    () => saveParty(RAHIM, { type: "customer", name: "Renamed", phone: null, openingBalance: 1 }),
    () => restoreParty(SUNITA).then(() => addParty()),
    () => deleteNote(before.notes[0].id).then(() => deleteEntry("entry-4400")),
    () => addEntry({ partyId: RAVI, occurredAt: Date.UTC(2026, 5, 1) }),
    () => saveEntry("entry-4000", moved(0)),
    () => saveEntry("entry-10", moved(Date.UTC(2030, 0, 1))).then(() => saveEntry("entry-4000", moved(1))),
    () => deleteParty(RAVI),
  ];
  let text = "";
  const written = await writeSnapshot(async (piece) => {
    text += piece;
    await changes.shift()?.();
  });
  expect(changes).toEqual([]);
  expect(recordsOf(JSON.parse(text))).toEqual(before);
  expect(written).toMatchObject({ revision, counts: { parties: 2, entries: 4500, notes: 2 } });
  expect((await savedRecords()).entries.filter(({ deleted }) => !deleted)).toEqual([]);
});

test("cancelling either way changes nothing and leaves no file", async () => {
  const content = JSON.stringify(manyEntries(4500));
  await openText(content);
  await ensureDeviceId();
  const before = [await everyRow(), await listFiles()];
  for (const stopAt of [0.3, 0.8]) {
    for (const job of [
      savedText,
      (watch) => stageSnapshot(chunked(content, 65536), { ...watch, size: content.length }),
    ]) {
      const control = new AbortController();
      const watch = { signal: control.signal, onProgress: (done) => done > stopAt && control.abort() };
      await expect(job(watch)).rejects.toThrow("storage.cancelled");
    }
  }
  expect([await everyRow(), await listFiles()]).toEqual(before);
});

test("a replacement brings its language and symbol, keeps the phone's settings, and holds the backup", async () => {
  await backupState.save({ backupUrl: "https://shop.example", pinHash: "hash-of-pin" });
  await preferences.save({ language: "hi", currencySymbol: "$", theme: "dark" });
  const [deviceId, revision] = [await ensureDeviceId(), await read(readRevision)];
  await openText(SAMPLE_TEXT);
  expect(await read(preferences.read)).toMatchObject({
    language: "en",
    currencySymbol: "₹",
    theme: "dark",
    started: true,
  });
  expect(await read(backupState.read)).toMatchObject({ backupUrl: "https://shop.example", backupHeld: true });
  expect([await ensureDeviceId(), await read(readRevision)]).toEqual([deviceId, revision + 1]);
  expect(await savedText()).not.toMatch(/shop\.example|hash-of-pin/);
});

test("the previous ledger comes back, and so does the one that it displaced", async () => {
  await addEntry({ partyId: await addParty() });
  const first = await savedRecords();
  await openText(SAMPLE_TEXT);
  await bringBackPrevious();
  expect(await savedRecords()).toEqual(first);
  await bringBackPrevious();
  expect(await savedRecords()).toEqual(sampleRecords());
  expect((await listFiles()).map(({ role }) => role).sort()).toEqual(["live", "previous"]);
});

test("every replaced ledger is kept, newest first", async () => {
  await addEntry({ partyId: await addParty() });
  const own = await savedRecords();
  for (const count of [2, 3, 4]) await openText(JSON.stringify(manyEntries(count)));
  const earlier = await read(earlierLedgers);
  expect(earlier.map(({ counts }) => counts.entries)).toEqual([3, 2, 1]);
  await bringBack(earlier[2], async () => undefined);
  expect(await savedRecords()).toEqual(own);
});

test("a ledger that holds only a deleted record is kept too", async () => {
  await deleteEntry(await addEntry());
  await openText(SAMPLE_TEXT);
  expect(await keptFiles()).toHaveLength(1);
});

test("an empty ledger is not kept", async () => {
  await openText(SAMPLE_TEXT);
  await openText(JSON.stringify({ ...sample(), parties: [], entries: [], notes: [] }));
  await openText(JSON.stringify(manyEntries(1)));
  await bringBackPrevious();
  expect(await savedRecords()).toEqual(sampleRecords());
});

test("a replacement waits for a snapshot that is being written", async () => {
  await openText(SAMPLE_TEXT);
  const staged = await stageSnapshot([JSON.stringify(manyEntries(1))]);
  const [saved] = await Promise.all([savedRecords(), staged.replace()]);
  expect(saved).toEqual(sampleRecords());
  expect((await savedRecords()).entries).toHaveLength(1);
});
