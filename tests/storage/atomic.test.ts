import { apply, countDayOfUse, purgeExpired, undoBatch } from "@/lib/db/changes";
import { commits, read } from "@/lib/db/core";
import { withConnection } from "@/lib/db/core/connection";
import { bringBack, keptFiles } from "@/lib/db/files";
import { listFiles } from "@/lib/db/files/catalogue";
import { ensureDeviceId, preferences } from "@/lib/db/settings";
import { checkLedger, repairFigures } from "@/lib/snapshot/check";
import { probe } from "../support/expo-sqlite";
import {
  account,
  addEntry,
  addParty,
  deleteEntry,
  deleteNote,
  deleteParty,
  emptyLedger,
  entryWith,
  restoreEntry,
  restoreParty,
  saveEntry,
  saveNote,
  saveParty,
  tamper,
} from "../support/ledger";
import {
  ENTRY_IDS,
  everyRow,
  manyEntries,
  openText,
  RAHIM,
  RAVI,
  sample,
  SAMPLE_TEXT,
  savedRecords,
  SUNITA,
} from "./support";

const PARTY = { type: "supplier", name: "Anil", phone: null, openingBalance: 5 };
const ENTRY = entryWith({
  partyId: RAHIM,
  direction: "in",
  amount: 900,
  occurredAt: Date.UTC(2026, 9, 1),
  note: "Tea",
});
const NOTE = { title: "Tax", body: "", items: [], remindAt: null, repeat: "none", status: "open" };

let prepared;

beforeEach(async () => {
  await emptyLedger();
  await openText(JSON.stringify(manyEntries(2)));
  await openText(SAMPLE_TEXT);
  const deletion = await deleteEntry(ENTRY_IDS[3]);
  await ensureDeviceId();
  prepared = { deletion, kept: await keptFiles() };
});
afterEach(() => (probe.beforeStatement = undefined));

const WRITES = {
  "adding a party": () => saveParty("new", PARTY),
  "editing a party": () => saveParty(RAVI, PARTY),
  "deleting a party": () => deleteParty(RAVI),
  "putting a party back": () => restoreParty(SUNITA),
  "adding an entry": () => saveEntry("new", ENTRY),
  "moving an entry": () => saveEntry(ENTRY_IDS[0], ENTRY),
  "undoing a batch": () => undoBatch(prepared.deletion),
  "deleting an entry": () => deleteEntry(ENTRY_IDS[0]),
  "putting an entry back": () => restoreEntry(ENTRY_IDS[3]),
  "adding a note": () => saveNote("new", NOTE),
  "editing a note": () => saveNote(sample().notes[0].id, NOTE),
  "deleting a note": () => deleteNote(sample().notes[0].id),
  "changing settings": () => preferences.save({ language: "bn", currencySymbol: "৳" }),
  purging: () =>
    apply(async (batch) => {
      for (let day = 1; day <= 7; day += 1) {
        jest.spyOn(Date, "now").mockReturnValue(Date.UTC(2199, 0, day));
        await countDayOfUse(batch);
      }
      await purgeExpired(batch);
    }).finally(() => jest.restoreAllMocks()),
  "repairing the figures": repairFigures,
  "opening a copy": () => openText(JSON.stringify(manyEntries(3))),
  "bringing back the previous ledger": () => bringBack(prepared.kept[0], async () => undefined),
};

test.each(Object.entries(WRITES))(
  "a full disk at each statement of %s leaves the ledger as it was",
  async (_, change) => {
    const state = async () => [
      await everyRow(),
      (await listFiles()).filter(({ role }) => role !== "scratch"),
    ];
    const before = await state();
    const announced = jest.fn();
    const stopListening = commits.listen(announced);
    let failing = 0;
    for (; ; failing += 1) {
      let statements = 0;
      probe.beforeStatement = () => {
        if (statements++ === failing) throw new Error("database or disk is full");
      };
      const failure = await change().catch((failure) => failure);
      probe.beforeStatement = undefined;
      if (!(failure instanceof Error)) break;
      expect(failure.message).toBe("storage.failure.full");
      expect(await state()).toEqual(before);
      expect(announced).not.toHaveBeenCalled();
    }
    stopListening();
    expect(failing).toBeGreaterThanOrEqual(4);
    expect(announced).toHaveBeenCalledTimes(1);
    expect((await checkLedger()).verdict).toBe("sound");
  },
);

const SAVES = { "adding an entry": "new", "moving an entry to another party and day": ENTRY_IDS[0] };

// Here the failure comes from within a statement.
test.each(Object.entries(SAVES))("a failure at each row of %s leaves the ledger as it was", async (_, id) => {
  const before = await everyRow();
  const triggers = Object.keys(before).flatMap((table) =>
    ["INSERT", "UPDATE", "DELETE"].map((event) => [`fail_${table}_${event}`, `AFTER ${event} ON ${table}`]),
  );
  const script = (statements) => withConnection((sql) => sql.script(statements.join(";")));
  await script([
    "CREATE TEMP TABLE fuse AS SELECT 0 AS rows_left",
    ...triggers.map(
      ([name, when]) => `CREATE TEMP TRIGGER ${name} ${when} BEGIN
        SELECT raise(ABORT, 'database or disk is full') FROM fuse WHERE rows_left = 0;
        UPDATE fuse SET rows_left = rows_left - 1;
      END`,
    ),
  ]);
  const announced = jest.fn();
  const stopListening = commits.listen(announced);
  let failing = 0;
  for (; ; failing += 1) {
    await script([`UPDATE fuse SET rows_left = ${failing}`]);
    const failure = await saveEntry(id, ENTRY).catch((failure) => failure);
    if (!(failure instanceof Error)) break;
    expect(failure.message).toBe("storage.failure.full");
    expect(await everyRow()).toEqual(before);
    expect(announced).not.toHaveBeenCalled();
  }
  stopListening();
  await script([...triggers.map(([name]) => `DROP TRIGGER ${name}`), "DROP TABLE fuse"]);
  expect(failing).toBeGreaterThanOrEqual(6);
  expect(announced.mock.calls).toEqual([[expect.arrayContaining(["entries", "revision"])]]);
  expect((await everyRow()).revision).toEqual([{ number: before.revision[0].number + 1 }]);
  expect((await checkLedger()).verdict).toBe("sound");
});

test("when SQLite itself runs out of room, the save is refused in words, and works once there is room", async () => {
  const limitPages = (count) => read((sql) => sql.all(`PRAGMA max_page_count = ${count}`));
  await limitPages(1);
  const long = { ...ENTRY, note: "চাল".repeat(160) };
  let saved = 0;
  await expect(
    (async () => {
      for (; saved < 1000; saved += 1) await saveEntry(`long-${saved}`, long);
    })(),
  ).rejects.toThrow("storage.failure.full");
  expect((await account(RAHIM)).entryCount).toBe(1 + saved);
  await limitPages(1_000_000);
  await saveEntry(`long-${saved}`, long);
  expect((await account(RAHIM)).entryCount).toBe(2 + saved);
  expect((await checkLedger()).verdict).toBe("sound");
});

test("1,000 overlapping reads and writes stay atomic", async () => {
  const partyId = await addParty();
  const one = async (sql, query) => Object.values((await sql.all(query, [partyId]))[0])[0];
  const pause = () => new Promise((resolve) => setImmediate(resolve));
  const jobs = {
    save: (turn) => addEntry({ partyId, amount: turn + 1 }),
    failHalfWay: () =>
      tamper(async (sql) => {
        await sql.run("UPDATE entries SET amount = amount + 1 WHERE party_id = ?", [partyId]);
        await pause();
        throw new Error("given up");
      }).catch((failure) => expect(failure.message).toBe("given up")),
    compare: () =>
      read(async (sql) => {
        const stored = await one(sql, "SELECT balance FROM parties WHERE id = ?");
        await pause();
        expect(await one(sql, "SELECT total(amount) FROM entries WHERE party_id = ?")).toBe(stored);
      }),
  };
  const order = [jobs.save, jobs.compare, jobs.failHalfWay, jobs.compare];
  const running = [];
  const snapshots = [];
  for (let turn = 0; turn < 1000; turn += 1) {
    running.push(order[turn % 4](turn));
    if (turn % 250 === 100) snapshots.push(savedRecords());
    if (turn % 7 === 0) await pause();
  }
  await Promise.all(running);
  const amounts = Array.from({ length: 250 }, (_, index) => 4 * index + 1);
  expect(await account(partyId)).toMatchObject({
    entryCount: 250,
    balance: amounts.reduce((sum, amount) => sum + amount),
  });
  for (const { entries } of await Promise.all(snapshots)) {
    const held = entries.filter((entry) => entry.partyId === partyId).map(({ amount }) => amount);
    expect(held.sort((one, other) => one - other)).toEqual(amounts.slice(0, held.length));
  }
  expect((await checkLedger()).verdict).toBe("sound");
});

test("a total may reach 2^53 - 1 with the opening balances, and not pass it", async () => {
  const { total } = (await read((sql) => sql.all("SELECT sum(total_in) AS total FROM day_totals")))[0];
  const room = Number.MAX_SAFE_INTEGER - total - 100_000 - 2550;
  await tamper((sql) =>
    sql.run("INSERT INTO day_totals VALUES (0, ?1, 0, 1, ?1, 0, 0, 0, 0, 0, 0, 0, 0, 0)", [room - 10]),
  );
  await expect(addEntry({ direction: "in", amount: 11 })).rejects.toThrow("rules.totalTooLarge");
  await addEntry({ direction: "in", amount: 10 });
  await expect(addParty({ openingBalance: -1 })).rejects.toThrow("rules.totalTooLarge");
});
