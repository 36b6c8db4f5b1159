import { readFileSync } from "node:fs";
import { inFile, installRelease, installRelease1, ledgerFiles, start } from "./on-disk";
import { RAVI, recordsOf, sampleRecords } from "./support";

const EXTRA = "CREATE TABLE extra (id INTEGER)";

const frozen = (name) => readFileSync(`tests/fixtures/${name}`, "utf8");

beforeEach(installRelease1);

test("the frozen version 1 database opens, and holds its snapshot row for row", async () => {
  const app = start();
  expect(await app.savedRecords()).toEqual(sampleRecords());
  expect((await app.checkLedger()).verdict).toBe("sound");
  expect((await app.account(RAVI)).balance).toBe(129_950);
});

test("the frozen version 2 database, copy and packed snapshot open as one and the same ledger", async () => {
  installRelease(2);
  const app = start();
  const records = recordsOf(JSON.parse(frozen("snapshot-2.json")));
  expect(await app.savedRecords()).toEqual(records);
  expect((await app.checkLedger()).verdict).toBe("sound");
  for (const name of ["snapshot-2.json", "packed-2.json"]) {
    const staged = await app.stageSnapshot([frozen(name)]);
    await staged.replace();
    expect([staged.altered, await app.savedRecords()]).toEqual([false, records]);
  }
});

test.each([1, 2])(
  "frozen database %i has the schema and the rows of its snapshot opened afresh",
  async (version) => {
    installRelease(version);
    const app = start();
    async function state() {
      const { parties, entries, day_totals, party_stretches } = await app.everyRow();
      const schema = await app.query("SELECT name, sql FROM sqlite_schema ORDER BY name");
      return {
        schema,
        entries,
        party_stretches,
        // A party's row number, and the zeros of a day that was emptied, belong to the file and are in no snapshot.
        parties: Object.fromEntries(parties.map((party) => [party.id, { ...party, number: undefined }])),
        days: day_totals.filter(({ day, ...sums }) => Object.values(sums).some(Boolean)),
      };
    }
    const migrated = await state();
    await app.openText(frozen(`snapshot-${version}.json`));
    expect(migrated).toEqual(await state());
  },
);

test("one safety copy is taken, before the first step, and can be brought back", async () => {
  const migrations = [EXTRA, "DELETE FROM extra"];
  const app = start({ migrations });
  await app.addParty({ name: "After the update" });
  const earlier = await app.earlier();
  expect(earlier).toMatchObject([
    { role: "beforeUpdate", version: 1, counts: { parties: 2, entries: 4, notes: 2 } },
  ]);
  await app.bringBack(earlier[0]);
  expect(await start({ migrations }).savedRecords()).toEqual(sampleRecords());
});

test("a later update keeps the earlier safety copy", async () => {
  await start().query("SELECT 1");
  const kept = await start({ migrations: [EXTRA] }).earlier();
  expect(kept.map(({ version }) => version).sort()).toEqual([1, 2]);
});

test("a ledger from before an update is migrated when it is brought back", async () => {
  const first = start();
  await first.openText(JSON.stringify(first.manyEntries(1)));
  const app = start({ migrations: [EXTRA] });
  await app.bringBack((await app.earlier()).find(({ role }) => role === "previous"));
  expect(await app.savedRecords()).toEqual(sampleRecords());
  expect(await app.query("SELECT * FROM extra")).toEqual([]);
});

test.each([
  ["fails half way", "DELETE FROM notes; SELECT * FROM nowhere", "no such table"],
  ["leaves entries without their party", "DELETE FROM parties", "broke a link"],
])("an update whose last step %s changes nothing, however often it is tried", async (_, step, cause) => {
  for (let tries = 0; tries < 3; tries += 1) {
    await expect(start({ migrations: [step] }).addParty()).rejects.toThrow(cause);
  }
  expect(ledgerFiles()).toHaveLength(2);
  const app = start();
  expect(inFile("ledger.db", (file) => file.get("PRAGMA user_version"))).toEqual({ user_version: 1 });
  expect(await app.savedRecords()).toEqual(sampleRecords());
});

test("a step can rebuild a table that others refer to, and foreign keys hold again after", async () => {
  async function rebuildParties(sql) {
    const definitions = await sql.all(
      "SELECT sql FROM sqlite_schema WHERE tbl_name = 'parties' AND sql NOT NULL",
    );
    const columns = (await sql.all("SELECT name FROM pragma_table_info('parties')")).map(({ name }) => name);
    await sql.script(`
      CREATE TABLE held AS SELECT ${columns} FROM parties;
      DROP TABLE parties;
      ${definitions.map((definition) => definition.sql).join(";")};
      INSERT INTO parties (${columns}) SELECT * FROM held;
      DROP TABLE held`);
  }
  const app = start({ migrations: [rebuildParties] });
  expect(await app.savedRecords()).toEqual(sampleRecords());
  expect((await app.checkLedger()).verdict).toBe("sound");
  await expect(app.tamper((sql) => sql.run("DELETE FROM parties"))).rejects.toThrow("FOREIGN KEY");
});
