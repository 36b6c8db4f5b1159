import * as fc from "fast-check";
import { LANGUAGES } from "@/constants/choices";
import { listFiles } from "@/lib/db/files/catalogue";
import { describeFailure, translator } from "@/lib/i18n/translator";
import { Refusal } from "@/lib/ledger/refusal";
import { checkLedger } from "@/lib/snapshot/check";
import { MAX_SNAPSHOT_BYTES } from "@/lib/snapshot/format";
import { stageSnapshot } from "@/lib/snapshot/stage";
import {
  chunked,
  ENTRY_IDS,
  everyRow,
  manyEntries,
  openText,
  RAVI,
  sample,
  SAMPLE_TEXT,
  savedRecords,
  savedText,
} from "./support";

const NOT_OURS = "This is not a copy or backup made by this app.";
const state = async () => [await everyRow(), await listFiles()];

beforeEach(() => openText(SAMPLE_TEXT));

/** The English message, after checking that nothing changed and that every language can word it. */
async function refusalOf(content) {
  const before = await state();
  const failure = await stageSnapshot(chunked(content, 300)).catch((failure) => failure);
  expect(failure).toBeInstanceOf(Refusal);
  expect(await state()).toEqual(before);
  const messages = LANGUAGES.map((language) => describeFailure(translator.getFixedT(language), failure));
  for (const message of messages) expect(message).not.toMatch(/storage\./);
  return messages[0];
}

function changed(change, copy = sample()) {
  change(copy);
  return JSON.stringify(copy);
}

const versionLast = ({ schemaVersion, ...rest }, version) =>
  JSON.stringify({ ...rest, schemaVersion: version });

test.each([
  ["an empty file", "", NOT_OURS],
  ["a spreadsheet", "name,amount\nRavi,500", NOT_OURS],
  ["a list", "[]", NOT_OURS],
  ["null", "null", NOT_OURS],
  ["another app's JSON", '{"entries":[{"title":"Dear diary"}]}', NOT_OURS],
  ["another app's JSON with a version", '{"schemaVersion":1,"recipes":[]}', NOT_OURS],
  ["endless nesting", `{"a":${"[".repeat(100_000)}`, NOT_OURS],
  ["a newer version", changed((copy) => (copy.schemaVersion = 3)), "Update the app."],
  ["a newer version that says so last", versionLast({ entries: [{ amount: "1.5" }] }, 3), "Update the app."],
  [
    "a newer version with repeated ids",
    versionLast({ entries: Array(9).fill(sample().entries[0]) }, 3),
    "Update the app.",
  ],
  [
    "a bad record before the version",
    versionLast({ ...sample(), entries: [7] }, 1),
    "entry 1 is not a record",
  ],
  ["a cut file", SAMPLE_TEXT.slice(0, SAMPLE_TEXT.indexOf(ENTRY_IDS[2])), "cut short after record 5"],
  [
    "a comma after the last record",
    JSON.stringify(sample()).replace('}],"entries"', '},],"entries"'),
    "cannot be read after record 3",
  ],
  [
    "no comma between two records",
    JSON.stringify(sample()).replace("},{", "}{"),
    "cannot be read after record 1",
  ],
  ["text after the end", `${SAMPLE_TEXT}{}`, "cannot be read after record 11"],
  [
    "bytes that are not UTF-8",
    Buffer.from(JSON.stringify(sample()).replace("Ravi", "Ravé"), "latin1"),
    "cannot be read",
  ],
  ["a list that is no list", changed((copy) => (copy.entries = "many")), "“entries” is not valid"],
  ["a list given twice", SAMPLE_TEXT.replace('"notes"', '"notes": [], "notes"'), "“notes” is not valid"],
  ["an unknown language", changed((copy) => (copy.settings.language = "fr")), "“settings.language”"],
  [
    "a symbol that is a digit",
    changed((copy) => (copy.settings.currencySymbol = "1")),
    "“settings.currencySymbol”",
  ],
  [
    "a repeated party",
    changed((copy) => copy.parties.push(copy.parties[0])),
    `two parties have the id ${RAVI}`,
  ],
  [
    "a repeated entry",
    changed((copy) => copy.entries.push(copy.entries[0])),
    `two entries have the id ${ENTRY_IDS[0]}`,
  ],
  [
    "two entries of one id",
    changed((copy) => (copy.entries[3].id = ENTRY_IDS[1])),
    `two entries have the id ${ENTRY_IDS[1]}`,
  ],
  ["a repeated note", changed((copy) => copy.notes.push(copy.notes[0])), "two notes have the id"],
  [
    "an entry with no such party",
    changed((copy) => copy.parties.shift()),
    `entry ${ENTRY_IDS[0]} belongs to a party that is not in it (${RAVI})`,
  ],
  [
    "an entry with no amount",
    changed((copy) => delete copy.entries[1].amount),
    `entry 2 (id "${ENTRY_IDS[1]}") has no “amount”`,
  ],
  [
    "a party with a blank name",
    changed((copy) => (copy.parties[0].name = " ")),
    `party 1 (id "${RAVI}") has a bad “name”`,
  ],
  [
    "a value that looks like a message",
    changed((copy) => (copy.entries[0].direction = "$t(common.save){{id}}")),
    'has a bad “direction”: "$t(common.save){{id}}"',
  ],
])("%s is refused", async (_, content, message) => {
  expect(await refusalOf(content)).toContain(message);
});

test.each([0, -5, 12.5, "500", null, 100_000_000_000, 1e300])(
  "the amount %p is refused with its record",
  async (amount) => {
    expect(await refusalOf(changed((copy) => (copy.entries[1].amount = amount)))).toBe(
      `This copy is damaged: entry 2 (id "${ENTRY_IDS[1]}") has a bad amount: ${JSON.stringify(amount)}`,
    );
  },
);

test.each([
  "2026-02-30T00:00:00.000Z",
  "2026-01-10",
  "2026-01-10T05:30:00",
  "10/01/2026",
  "1969-12-31T23:59:59.999Z",
  "2200-01-01T00:00:00.000Z",
  1768023000000,
])("the date %p is refused with its record", async (date) => {
  expect(await refusalOf(changed((copy) => (copy.entries[0].occurredAt = date)))).toContain(
    `entry 1 (id "${ENTRY_IDS[0]}") has a bad date: ${JSON.stringify(date)}`,
  );
});

test("a fault in the last of many records still changes nothing", async () => {
  expect(await refusalOf(changed((copy) => (copy.entries[1499].amount = 0), manyEntries(1500)))).toContain(
    "entry 1,500",
  );
});

test("a file over 512 MB is refused unread, and an endless record soon after it starts", async () => {
  let chunksRead = 0;
  function* endless() {
    yield '{"entries":[{"note":"';
    for (; ; chunksRead += 1) yield "a".repeat(1024 * 1024);
  }
  await expect(stageSnapshot(endless(), { size: MAX_SNAPSHOT_BYTES + 1 })).rejects.toThrow(
    "storage.refused.tooLarge",
  );
  expect(chunksRead).toBe(0);
  await expect(stageSnapshot(endless())).rejects.toThrow("storage.refused.garbled");
  expect(chunksRead).toBeLessThan(10);
});

describe("fuzzing", () => {
  const numRuns = Number(process.env.FUZZ_RUNS ?? 150);
  const bytes = Buffer.from(JSON.stringify(sample()));
  const offset = fc.nat(bytes.length - 1);

  /** Whatever comes, it is refused in words with nothing changed, or is a sound ledger that can be saved and opened. */
  async function refusedOrSound(content) {
    const before = await state();
    const staged = await stageSnapshot(chunked(content, 500)).catch((failure) => failure);
    if (staged instanceof Error) {
      expect(staged).toBeInstanceOf(Refusal);
      expect(describeFailure(translator.getFixedT("en"), staged)).not.toMatch(/storage\./);
      return expect(await state()).toEqual(before);
    }
    await staged.replace();
    expect((await checkLedger()).verdict).toBe("sound");
    const records = await savedRecords();
    expect(records.entries.map(({ amount }) => amount).sort()).toEqual(
      (JSON.parse(String(content)).entries ?? []).map(({ amount }) => amount).sort(),
    );
    await openText(await savedText());
    expect(await savedRecords()).toEqual(records);
  }

  test("a file cut anywhere is refused", () =>
    fc.assert(
      fc.asyncProperty(offset, async (end) => {
        expect(await refusalOf(bytes.subarray(0, end))).toMatch(end === 0 ? NOT_OURS : "cut short");
      }),
      { numRuns },
    ));

  test("bytes changed, added and dropped", () =>
    fc.assert(
      fc.asyncProperty(
        offset,
        fc.nat(3),
        fc.oneof(fc.uint8Array({ maxLength: 3 }), fc.stringMatching(/^[\d"\\{}[\],:e.-]{0,3}$/)),
        (at, dropped, added) =>
          refusedOrSound(
            Buffer.concat([bytes.subarray(0, at), Buffer.from(added), bytes.subarray(at + dropped)]),
          ),
      ),
      { numRuns },
    ));

  test("any value in any place", () => {
    const values = [];
    JSON.stringify(sample(), (_, value) => (values.push(value), value));
    const strange = fc.oneof(
      fc.jsonValue({ stringUnit: "binary" }),
      fc.constantFrom(undefined, "\0", "\ud800", ...values),
    );
    return fc.assert(
      fc.asyncProperty(fc.integer({ min: 1, max: values.length - 1 }), strange, (place, replacement) => {
        let seen = 0;
        return refusedOrSound(
          JSON.stringify(sample(), (_, value) => (seen++ === place ? replacement : value)),
        );
      }),
      { numRuns },
    );
  });
});
