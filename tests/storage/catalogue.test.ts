import { rmSync, writeFileSync } from "node:fs";
import {
  inFile,
  installNothing,
  installRelease1,
  installUpgraded,
  ledgerFiles,
  overwrite,
  pathOf,
  start,
} from "./on-disk";
import { sampleRecords } from "./support";

const MISHAPS = {
  emptied: () => writeFileSync(pathOf("catalogue.db"), ""),
  overwritten: () => overwrite("catalogue.db"),
  gone: () => rmSync(pathOf("catalogue.db")),
};

const startAfter = (mishap) =>
  start({
    meddle() {
      rmSync(pathOf("catalogue.db-wal"), { force: true });
      mishap();
    },
  });

const entriesOf = (ledgers) => ledgers.map(({ counts }) => counts?.entries).sort();
const openWith = (app, count) => app.openText(JSON.stringify(app.manyEntries(count)));

beforeEach(installUpgraded);

test.each(Object.entries(MISHAPS))(
  "with the catalogue %s, the ledger opens and every other is listed",
  async (_, mishap) => {
    const before = start();
    await openWith(before, 1);
    await openWith(before, 2);
    await before.bringBack((await before.earlier())[0]);
    await before.addEntry();
    await before.addEntry();
    await before.stageSnapshot([JSON.stringify(before.manyEntries(7))]);
    const records = await before.savedRecords();

    const app = startAfter(mishap);
    expect(await app.savedRecords()).toEqual(records);
    expect(entriesOf(await app.earlier())).toEqual([2, 4, 7]);
    await app.addEntry();
    expect((await start().savedRecords()).entries).toHaveLength(4);
  },
);

test("the ledger is told from its own safety copy", async () => {
  installRelease1();
  await start().query("SELECT 1");
  expect(await startAfter(MISHAPS.emptied).earlier()).toMatchObject([{ version: 1 }]);
});

test("a ledger begun after another was set aside is still the one that opens", async () => {
  const before = start();
  await openWith(before, 2);
  await before.addEntry();
  await before.setLedgerAside();
  await before.addEntry();
  expect((await startAfter(MISHAPS.gone).savedRecords()).entries).toHaveLength(1);
});

test("a damaged ledger with no catalogue is explained, and no empty one takes its place", async () => {
  const app = startAfter(() => (MISHAPS.gone(), overwrite("ledger.db")));
  await expect(app.addParty()).rejects.toThrow("storage.failure.damaged");
});

test("a file that a sound catalogue does not list is found", async () => {
  await openWith(start(), 2);
  const forget = () => inFile("catalogue.db", (file) => file.exec("DELETE FROM files WHERE role <> 'live'"));
  const app = start({ meddle: forget });
  await app.findLostLedgers();
  const [found] = await app.earlier();
  expect(found.role).toBe("unseen");
  await app.bringBack(found);
  expect(await app.savedRecords()).toEqual(sampleRecords());
});

test("a first start that was cut short begins again, and lists nothing", async () => {
  installNothing();
  inFile("ledger.db", (file) => file.exec("PRAGMA journal_mode = WAL"));
  const app = start();
  await app.addParty();
  expect(await app.earlier()).toEqual([]);
});

test("an earlier ledger's file goes only when the owner deletes it, and the one in use cannot", async () => {
  const app = start();
  await openWith(app, 1);
  const [kept] = await app.earlier();
  expect(kept.bytes).toBeGreaterThan(100_000);
  await expect(app.deleteEarlierLedger(await app.liveFile())).rejects.toThrow("rules.purged");
  expect(ledgerFiles()).toContain(kept.name);
  await app.deleteEarlierLedger(kept);
  expect(ledgerFiles()).toEqual([(await app.liveFile()).name]);
  await expect(app.bringBack(kept)).rejects.toThrow("rules.purged");
});
