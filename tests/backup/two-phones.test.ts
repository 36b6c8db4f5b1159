import * as fc from "fast-check";
import { anotherPhone, shareDatabase } from "../support/backup";

const [one, two, third] = [anotherPhone(), anotherPhone(), anotherPhone()];
const numRuns = Number(process.env.JOIN_RUNS ?? 12);
jest.setTimeout(numRuns * 15_000);

const KINDS = {
  parties: ["Party", (n) => ({ type: "customer", name: `Party ${n}`, openingBalance: n })],
  entries: [
    "Entry",
    (n, partyId) => ({ partyId, direction: "out", amount: n, occurredAt: n % 3, note: `${n}` }),
  ],
  notes: [
    "Note",
    (n) => ({ title: `${n}`, items: [{ text: `${n}`, done: false }], repeat: "none", status: "open" }),
  ],
  drawer: ["Count", (n) => ({ kind: "count", amount: n, occurredAt: n })],
};
/** Each value that is written to one of these is written only once. */
const TRACED = { parties: "name", entries: "amount", notes: "title", drawer: "occurredAt" };

const deed = fc.record({
  act: fc.constantFrom("add", "add", "edit", "edit", "edit", "delete", "restore", "undo", "setting", "merge"),
  list: fc.constantFrom("parties", "parties", "entries", "entries", "entries", "notes", "drawer"),
  picks: fc.tuple(fc.nat(9), fc.nat(9), fc.nat(9)),
  // A clock can stand still, or be put back.
  minutes: fc.integer({ min: -2, max: 5 }),
});
const day = fc.array(deed, { maxLength: 10, size: "max" });

let now, serial;
beforeAll(() => jest.spyOn(Date, "now").mockImplementation(() => now));

async function live(phone, deeds) {
  let lastBatch = "none";
  for (const { act, list, picks, minutes } of deeds) {
    now += minutes * 60_000;
    serial += 1;
    const rows = await phone.everyRow();
    const among = (records, pick) => records.map(({ id }) => id).sort()[pick % records.length];
    const [kind, valuesFor] = KINDS[list];
    const values = valuesFor(serial, among([...rows.parties, { id: null }], picks[1]));
    const id = among(
      rows[list].filter((row) => (row.deleted_at !== null) === (act === "restore")),
      picks[0],
    );
    const field = Object.keys(values)[picks[2] % Object.keys(values).length];
    const acts = {
      add: () => phone[`save${kind}`](`id-${serial}`, values),
      edit: () => id && phone[`save${kind}`](id, { [field]: values[field] }),
      delete: () => id && phone[`delete${kind}`](id),
      restore: () => id && phone[`restore${kind}`](id),
      merge: () =>
        phone.applyUndoable((batch) =>
          phone.mergeParties(batch, among(rows.parties, picks[0]), among(rows.parties, picks[0] + 1)),
        ),
      undo: () => phone.undoBatch(lastBatch),
      setting: () =>
        phone.preferences.save({ [picks[0] % 2 ? "shopName" : "shopPhone"]: picks[1] ? `${serial}` : "" }),
    };
    try {
      lastBatch = (await acts[act]()) ?? lastBatch;
    } catch (failure) {
      expect(failure.key).toMatch(/^rules\./);
    }
  }
}

async function startTogether(first) {
  [now, serial] = [Date.UTC(2027, 0, 6), 0];
  const firebase = await shareDatabase(one, two, third);
  const lists = ["parties", "parties", "entries", "entries", "notes", "drawer"];
  await live(one, [
    ...lists.map((list, at) => ({ act: "add", list, picks: [0, at % 2, 0], minutes: 1 })),
    ...first,
  ]);
  await one.setUpAndBackUp();
  await two.restoreBackup();
  return firebase;
}

/** Every traced value that a ledger holds, now or in its history. */
function valuesIn(ledger) {
  return Object.entries(TRACED).flatMap(([list, field]) => [
    ...ledger[list].map((record) => `${record.id} ${record[field]}`),
    ...ledger.history
      .filter((line) => line.list === list && field in line.earlier)
      .map((line) => `${line.recordId} ${line.earlier[field]}`),
  ]);
}

function expectJoined(joined, sides) {
  expect(new Set(valuesIn(joined))).toEqual(new Set(sides.flatMap(valuesIn)));
  const alone = sides.map((side, at) =>
    side.history
      .filter(({ id }) => !sides[1 - at].history.some((line) => line.id === id))
      .sort((a, b) => a.serial - b.serial),
  );
  for (const [list, field] of Object.entries(TRACED)) {
    for (const record of joined[list]) {
      const held = sides.map((side) => side[list].find(({ id }) => id === record.id));
      const lines = alone.map((own) => own.filter(({ recordId }) => recordId === record.id));
      const times = lines.map((own) =>
        own.filter(({ earlier }) => field in earlier).map(({ changedAt }) => Date.parse(changedAt)),
      );
      for (const at of [0, 1]) {
        if (times[at].at(-1) > Math.max(...lines[1 - at].map(({ changedAt }) => Date.parse(changedAt))))
          expect(record[field]).toBe(held[at][field]);
        const marks = lines[at].filter((line) => line.deed !== "edited");
        if (marks.at(-1)?.deed === "deleted") expect(record.deleted).toBe(true);
      }
      const partyGone = joined.parties.find(({ id }) => id === record.partyId)?.deleted ?? false;
      if (partyGone || !held.some((side) => side?.deleted)) expect(record.deleted).toBe(partyGone);
    }
  }
}

test("over two phones' random days, Keep both loses nothing, can be undone, and brings both to one ledger", () =>
  fc.assert(
    fc.asyncProperty(
      day,
      fc.array(fc.tuple(day, day, fc.boolean()), { minLength: 1, maxLength: 3 }),
      async (first, days) => {
        await startTogether(first);
        let [sender, joiner] = [one, two];
        for (const [ofSender, ofJoiner, sameMorning] of days) {
          const morning = now;
          await live(joiner, ofJoiner);
          if (sameMorning) now = morning;
          await live(sender, ofSender);
          await sender.backUpNow();
          const sides = [await joiner.savedRecords(), await sender.savedRecords()];

          if (await joiner.joinBackup()) await joiner.undoKeepBoth();
          expect(await joiner.savedRecords()).toEqual(sides[0]);
          expect((await joiner.checkLedger()).verdict).toBe("sound");

          await joiner.joinBackup();
          const joined = await joiner.savedRecords();
          expectJoined(joined, sides);
          expect(await joiner.joinBackup()).toBe(false);

          await joiner.backUpNow("needed");
          await sender.joinBackup();
          expect(undated(await sender.savedRecords())).toEqual(undated(joined));
          expect(await sender.compareBackup()).toMatchObject({ mine: { count: 0 }, theirs: { count: 0 } });
          for (const phone of [one, two]) expect((await phone.checkLedger()).verdict).toBe("sound");
          [sender, joiner] = [joiner, sender];
        }
      },
    ),
    { numRuns },
  ));

/** Each phone dates a deletion from when it learnt of it. */
function undated(ledger) {
  return JSON.parse(
    JSON.stringify(ledger, (_, value) => (value?.deleted ? { ...value, updatedAt: null } : value)),
  );
}

test("over random days, a snapshot and the changes after it restore as the very same ledger", () =>
  fc.assert(
    fc.asyncProperty(day, fc.array(day, { minLength: 1, maxLength: 3 }), async (first, days) => {
      const firebase = await startTogether(first);
      await one.dataSaving.save({ saveData: true });
      const evening = now + 8 * 3_600_000;
      for (const deeds of days) {
        await live(one, deeds);
        const clock = now;
        now = evening;
        await one.backUpIfDue("leaving");
        await third.restoreBackup();
        expect(await third.savedRecords()).toEqual(await one.savedRecords());
        expect((await third.checkLedger()).verdict).toBe("sound");
        now = clock;
      }
      expect(firebase.uploads).toBe(1);
    }),
    { numRuns },
  ));
