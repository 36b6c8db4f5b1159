import { copyFileSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { Database } from "node-sqlite3-wasm";

// For tests on real files. They are copied for each start, so the last start's connection plays no part.

const root = mkdtempSync(join(tmpdir(), "ledger-on-disk-"));
const MODULES = [
  "@/lib/db/core/connection",
  "@/lib/db/core/events",
  "@/lib/db/files/catalogue",
  "@/lib/db/files/earlier",
  "@/lib/db/files/replace",
  "@/lib/snapshot/check",
  "@/lib/snapshot/stage",
  "../support/ledger",
  "./support",
];
let directory;

export const pathOf = (name) => join(directory, name);
export const ledgerFiles = () => readdirSync(directory).filter((name) => /^ledger.*\.db$/.test(name));

export const overwrite = (name, from?, to?) =>
  writeFileSync(pathOf(name), readFileSync(pathOf(name)).fill(0xab, from, to));

export function inFile(name, job) {
  const database = new Database(pathOf(name));
  database.exec("PRAGMA locking_mode = EXCLUSIVE");
  const result = job(database);
  database.close();
  return result;
}

/** Starts the storage code afresh, as after the app was killed. `meddle` may change the files first. */
export function start({ meddle = () => undefined, migrations = [] } = {}) {
  const earlier = directory;
  directory = process.env.LEDGER_DIRECTORY = mkdtempSync(join(root, "start-"));
  for (const name of readdirSync(earlier).filter((name) => !name.endsWith(".lock"))) {
    copyFileSync(join(earlier, name), pathOf(name));
  }
  meddle();
  jest.resetModules();
  jest.requireActual("@/lib/db/migrations").SCHEMA_STEPS.push(...migrations);
  const app = Object.assign({}, ...MODULES.map((path) => jest.requireActual(path)));
  return {
    ...app,
    query: (statement) => app.read((sql) => sql.all(statement)),
    earlier: () => app.read(app.earlierLedgers),
    bringBack: (ledger) => app.bringBack(ledger, async () => undefined),
  };
}

export function installNothing() {
  directory = mkdtempSync(join(root, "install-"));
}

export const installRelease1 = () => installRelease(1);

/** The files as that release left them. */
export function installRelease(version) {
  installNothing();
  copyFileSync(`tests/fixtures/ledger-${version}.db`, pathOf("ledger.db"));
  inFile("catalogue.db", (catalogue) =>
    catalogue.exec(`
      CREATE TABLE files (
        name TEXT PRIMARY KEY, role TEXT NOT NULL, since INTEGER NOT NULL, damaged INTEGER NOT NULL DEFAULT 0
      ) STRICT, WITHOUT ROWID;
      INSERT INTO files VALUES ('ledger.db', 'live', 0, 0)`),
  );
}

/** The same ledger at today's version, wholly in its one file, with no other beside it. */
export async function installUpgraded() {
  installRelease1();
  const app = start();
  await app.deleteEarlierLedger((await app.earlier())[0]);
  await app.query("PRAGMA wal_checkpoint(TRUNCATE)");
}

afterAll(() => {
  delete process.env.LEDGER_DIRECTORY;
  rmSync(root, { recursive: true });
});
