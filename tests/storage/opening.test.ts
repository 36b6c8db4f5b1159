import { readFileSync, writeFileSync } from "node:fs";
import { inFile, installUpgraded, ledgerFiles, overwrite, pathOf, start } from "./on-disk";
import { RAVI, SAMPLE_TEXT, sampleRecords } from "./support";

const PAGE = 8192;

beforeEach(installUpgraded);

test("every commit is flushed to a write-ahead log, also after a replacement", async () => {
  const app = start();
  const settings = () =>
    app.query("SELECT * FROM pragma_journal_mode, pragma_synchronous, pragma_foreign_keys");
  const durable = [{ journal_mode: "wal", synchronous: 2, foreign_keys: 1 }];
  expect(await settings()).toEqual(durable);
  await app.openText(SAMPLE_TEXT);
  expect(await settings()).toEqual(durable);
});

test.each([
  ["overwritten", () => overwrite("ledger.db"), "storage.failure.damaged"],
  ["damaged in its schema", () => overwrite("ledger.db", 100, PAGE), "storage.failure.damaged"],
  ["cut to nothing", () => writeFileSync(pathOf("ledger.db"), ""), "storage.failure.damaged"],
  [
    "from a newer app",
    () => inFile("ledger.db", (file) => file.exec("PRAGMA user_version = 99")),
    "common.updateApp",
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
  expect(ledgerFiles()).toHaveLength(4);
});

test("a ledger set aside for being too new comes back after the update", async () => {
  const update = { migrations: ["CREATE TABLE extra (id INTEGER)"] };
  await start(update).query("SELECT 1");
  const older = start();
  await older.setLedgerAside();
  const aside = (await older.earlier()).find(({ role }) => role === "aside");
  await expect(older.bringBack(aside)).rejects.toThrow("common.updateApp");
  const app = start(update);
  await app.bringBack(aside);
  expect(await app.savedRecords()).toEqual(sampleRecords());
});

function damagePage(name) {
  const { rootpage } = inFile("ledger.db", (file) =>
    file.get("SELECT rootpage FROM sqlite_schema WHERE name = ?", name),
  );
  overwrite("ledger.db", (rootpage - 1) * PAGE, rootpage * PAGE);
}

test("damage met by a query is announced, and stops backups across restarts", async () => {
  const app = start({ meddle: () => damagePage("party_stretches") });
  const told = jest.fn();
  app.damage.listen(told);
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
  expect(await app.savedRecords()).toEqual(sampleRecords());
  const [kept] = await app.earlier();
  expect(kept).toMatchObject({ name: "ledger.db", role: "aside" });
  await expect(app.bringBack(kept)).rejects.toThrow("storage.failure.damaged");
});

test("a copy that was staged and never confirmed is cleared at the next start", async () => {
  await start().stageSnapshot([SAMPLE_TEXT]);
  expect(ledgerFiles()).toHaveLength(2);
  await start().query("SELECT 1");
  expect(ledgerFiles()).toEqual(["ledger.db"]);
});
