import { copyFileSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { Database } from "node-sqlite3-wasm";
import { RAVI, recordsOf, sample, SAMPLE_TEXT } from "./support";

// These run on real files. A test copies them for each start, so the last start's connection plays no part.

const root = mkdtempSync(join(tmpdir(), "ledger-opening-"));
const FIXTURE = "tests/fixtures/ledger-1.db";
const PAGE = 8192;
let directory;

const pathOf = (name) => join(directory, name);
const ledgerFiles = () => readdirSync(directory).filter((name) => /^ledger.*\.db$/.test(name));

function inFile(path, job) {
  const database = new Database(path);
  database.exec("PRAGMA locking_mode = EXCLUSIVE");
  const result = job(database);
  database.close();
  return result;
}

/** Starts the storage code afresh, as after the app was killed. `meddle` may change the files first. */
function start({ meddle = () => undefined, migrations = [] } = {}) {
  const earlier = directory;
  directory = process.env.LEDGER_DIRECTORY = mkdtempSync(join(root, "start-"));
  for (const name of readdirSync(earlier).filter((name) => !name.endsWith(".lock"))) {
    copyFileSync(join(earlier, name), pathOf(name));
  }
  meddle();
  jest.resetModules();
  jest.requireActual("@/lib/db/migrations").SCHEMA_STEPS.push(...migrations);
  const app = {
    ...jest.requireActual("@/lib/db/core/connection"),
    ...jest.requireActual("@/lib/db/files/catalogue"),
    ...jest.requireActual("@/lib/db/files/replace"),
    ...jest.requireActual("@/lib/snapshot/check"),
    ...jest.requireActual("../support/ledger"),
    ...jest.requireActual("./support"),
  };
  return { ...app, query: (statement) => app.read((sql) => sql.all(statement)) };
}

beforeEach(async () => {
  directory = mkdtempSync(join(root, "fixture-"));
  copyFileSync(FIXTURE, pathOf("ledger.db"));
  await start().query("SELECT 1");
});

afterAll(() => {
  delete process.env.LEDGER_DIRECTORY;
  rmSync(root, { recursive: true });
});

test("the frozen version 1 database opens, and holds its snapshot row for row", async () => {
  const app = start();
  expect(await app.savedRecords()).toEqual(recordsOf(sample()));
  expect((await app.checkLedger()).verdict).toBe("sound");
  expect((await app.account(RAVI)).balance).toBe(129_950);
});

test("a released migration has not been edited: the frozen database, migrated, has a new one's schema", async () => {
  const app = start();
  const schema = () => app.query("SELECT name, sql FROM sqlite_schema ORDER BY name");
  const migrated = await schema();
  await app.openText(SAMPLE_TEXT);
  expect(migrated).toEqual(await schema());
});

test("every commit is flushed to a write-ahead log, also after a replacement", async () => {
  const app = start();
  const settings = () =>
    app.query("SELECT * FROM pragma_journal_mode, pragma_synchronous, pragma_foreign_keys");
  const durable = [{ journal_mode: "wal", synchronous: 2, foreign_keys: 1 }];
  expect(await settings()).toEqual(durable);
  await app.openText(SAMPLE_TEXT);
  expect(await settings()).toEqual(durable);
});

test("a migration is preceded by a safety copy, which can be brought back", async () => {
  const migrations = ["CREATE TABLE extra (id INTEGER)"];
  const app = start({ migrations });
  await app.addParty({ name: "After the update" });
  const [kept] = await app.read(app.keptLedgers);
  expect(kept.role).toBe("beforeUpdate");
  expect(inFile(pathOf(kept.name), (copy) => copy.get("PRAGMA user_version"))).toEqual({ user_version: 1 });
  await app.bringBack(kept, async () => undefined);
  expect(await start({ migrations }).savedRecords()).toEqual(recordsOf(sample()));
});

test("a previous ledger from before an update is migrated when it is brought back", async () => {
  const first = start();
  await first.openText(JSON.stringify(first.manyEntries(1)));
  const app = start({ migrations: ["CREATE TABLE extra (id INTEGER)"] });
  const kept = await app.read(app.keptLedgers);
  await app.bringBack(
    kept.find(({ role }) => role === "previous"),
    async () => undefined,
  );
  expect(await app.savedRecords()).toEqual(recordsOf(sample()));
  expect(await app.query("SELECT * FROM extra")).toEqual([]);
});

test("a migration that fails half way changes nothing, and nothing carries on", async () => {
  const app = start({ migrations: ["DELETE FROM notes; SELECT * FROM nowhere"] });
  await expect(app.addParty()).rejects.toThrow("no such table");
  await expect(app.savedText()).rejects.toThrow("no such table");
  expect(await start().savedRecords()).toEqual(recordsOf(sample()));
});

const overwrite = (name, from, to) =>
  writeFileSync(pathOf(name), readFileSync(pathOf(name)).fill(0xab, from, to));

test.each([
  ["overwritten", () => overwrite("ledger.db"), "storage.failure.damaged"],
  ["damaged in its schema", () => overwrite("ledger.db", 100, PAGE), "storage.failure.damaged"],
  ["cut to nothing", () => writeFileSync(pathOf("ledger.db"), ""), "storage.failure.damaged"],
  [
    "from a newer app",
    () => inFile(pathOf("ledger.db"), (file) => file.exec("PRAGMA user_version = 99")),
    "common.updateApp",
  ],
  [
    "named by a damaged catalogue",
    () => (overwrite("catalogue.db"), rmSync(pathOf("catalogue.db-wal"))),
    "storage.failure.damaged",
  ],
])("a ledger %s is kept byte for byte, and can be set aside for a copy", async (_, meddle, refusal) => {
  const app = start({ meddle });
  const bytes = readFileSync(pathOf("ledger.db"));
  await expect(app.addParty()).rejects.toThrow(refusal);
  await expect(app.savedText()).rejects.toThrow(refusal);

  await app.setLedgerAside();
  await app.openText(JSON.stringify(app.manyEntries(1)));
  await app.openText(JSON.stringify(app.manyEntries(2)));
  await app.openText(JSON.stringify(app.manyEntries(3)));
  expect((await start().savedRecords()).entries).toHaveLength(3);
  expect(readFileSync(pathOf("ledger.db")).equals(bytes)).toBe(true);
  expect(ledgerFiles()).toHaveLength(3);
});

test("a ledger set aside for being too new comes back after the update", async () => {
  const update = { migrations: ["CREATE TABLE extra (id INTEGER)"] };
  await start(update).query("SELECT 1");
  const older = start();
  await older.setLedgerAside();
  const aside = (await older.read(older.keptLedgers)).find(({ role }) => role === "aside");
  await expect(older.bringBack(aside, async () => undefined)).rejects.toThrow("common.updateApp");
  const app = start(update);
  await app.bringBack(aside, async () => undefined);
  expect(await app.savedRecords()).toEqual(recordsOf(sample()));
});

function damagePage(name) {
  const { rootpage } = inFile(pathOf("ledger.db"), (file) =>
    file.get("SELECT rootpage FROM sqlite_schema WHERE name = ?", name),
  );
  overwrite("ledger.db", (rootpage - 1) * PAGE, rootpage * PAGE);
}

test("damage met by a query is announced, and stops backups across restarts", async () => {
  const app = start({ meddle: () => damagePage("party_quarters") });
  const told = jest.fn();
  app.onDamage(told);
  await expect(app.addEntry({ partyId: RAVI })).rejects.toThrow("storage.failure.damaged");
  expect(told).toHaveBeenCalledTimes(1);
  await expect(start().savedText()).rejects.toThrow("storage.failure.damaged");
});

test("the check finds a damaged index, and saving and opening a copy mends it, keeping the old file", async () => {
  const app = start({ meddle: () => damagePage("entries_by_deletion") });
  expect(await app.checkLedger()).toEqual({ verdict: "damaged" });
  await expect(app.savedText()).rejects.toThrow("storage.failure.damaged");
  await app.openText(await app.savedText({ evenIfDamaged: true }));
  expect((await app.checkLedger()).verdict).toBe("sound");
  expect(await app.savedRecords()).toEqual(recordsOf(sample()));
  const [kept] = await app.read(app.keptLedgers);
  expect(kept).toMatchObject({ name: "ledger.db", role: "aside" });
  await expect(app.bringBack(kept, async () => undefined)).rejects.toThrow("storage.failure.damaged");
});

test("a copy that was staged and never confirmed is cleared at the next start", async () => {
  start();
  await jest.requireActual("@/lib/snapshot/stage").stageSnapshot([SAMPLE_TEXT]);
  expect(ledgerFiles()).toHaveLength(2);
  await start().query("SELECT 1");
  expect(ledgerFiles()).toEqual(["ledger.db"]);
});
