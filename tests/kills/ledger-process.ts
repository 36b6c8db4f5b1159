import { apply } from "@/lib/db/changes";
// The app's storage code on real files. It reads one order from its input: to work until it is killed, or to report.
import fs from "node:fs";
import { read } from "@/lib/db/core";
import { openSqlite } from "@/lib/db/core/driver";
import { bringBack, earlierLedgers } from "@/lib/db/files";
import { listFiles } from "@/lib/db/files/catalogue";
import { findLiveFile } from "@/lib/db/files/live";
import { SCHEMA_STEPS, schemaVersion } from "@/lib/db/migrations";
import { mergeParties } from "@/lib/db/parties";
import { plainAmount } from "@/lib/ledger/money";
import { wallClockOf } from "@/lib/reminders/times";
import { openPasted } from "@/lib/sheets/files/open";
import { commitImport, readBook } from "@/lib/sheets/plan/ledger";
import { planImport } from "@/lib/sheets/plan/plan";
import { checkLedger } from "@/lib/snapshot/check";
import { stageSnapshot } from "@/lib/snapshot/stage";
import {
  deleteEntry,
  deleteParty,
  restoreEntry,
  restoreParty,
  saveEntry,
  saveParty,
} from "../support/ledger";
import { IMPORTED } from "./model";

const RELEASED = SCHEMA_STEPS.length;
const PARTY = { type: "customer", name: "Ravi", phone: null, openingBalance: 0 } as const;
const say = (line) => fs.writeSync(1, `${line}\n`);

/** Each rewrites every entry between two marks, so that half of one would show. */
function addMigrations(version) {
  while (SCHEMA_STEPS.length < version) {
    SCHEMA_STEPS.push(`
      CREATE TABLE IF NOT EXISTS marks (half INTEGER);
      INSERT INTO marks VALUES (1);
      UPDATE entries SET updated_at = updated_at + 1;
      INSERT INTO marks VALUES (2)`);
  }
}

/** SIGKILL at the given change to the disk. A write that it interrupts is left half done. */
function dieAt(countdown) {
  for (const name of ["writeSync", "fsyncSync", "ftruncateSync", "unlinkSync", "rmSync"]) {
    const real = fs[name];
    fs[name] = (target, ...rest) => {
      if (target === 1 || (countdown -= 1) > 0) return real(target, ...rest);
      const [bytes, offset, length, position] = rest;
      if (name === "writeSync") real(target, bytes, offset, length >> 1, position);
      process.kill(process.pid, "SIGKILL");
    };
  }
}

function snapshotOf({ parties, entries }) {
  const now = new Date().toISOString();
  const stamps = { createdAt: now, updatedAt: now };
  return JSON.stringify({
    schemaVersion: 1,
    exportedAt: now,
    deviceId: "another",
    settings: { language: "en", currencySymbol: "$" },
    parties: Object.keys(parties).map((id) => ({ id, ...PARTY, ...stamps })),
    entries: Object.entries(entries).map(([id, entry]) => ({
      id,
      ...entry,
      ...stamps,
      occurredAt: new Date(entry.occurredAt),
    })),
  });
}

const keptAs = async (wanted) => (await read(earlierLedgers)).find(({ role }) => role === wanted);

const OPERATIONS = {
  saveParty: ({ id }) => saveParty(id, PARTY),
  saveEntry: ({ id, fields }) => saveEntry(id, { ...fields, mode: "cash" }),
  deleteEntry: ({ id }) => deleteEntry(id),
  restoreEntry: ({ id }) => restoreEntry(id),
  deleteParty: ({ id }) => deleteParty(id),
  restoreParty: ({ id }) => restoreParty(id),
  replace: async ({ ledger }) => (await stageSnapshot([snapshotOf(ledger)])).replace(),
  merge: ({ id, into }) => apply((batch) => mergeParties(batch, id, into)),
  async keepBoth({ ledger }) {
    const staged = await stageSnapshot([snapshotOf(ledger)]);
    await apply(staged.joinTo).finally(staged.discard);
  },
  async import({ ledger }) {
    const rows = Object.entries(ledger.entries).map(([id, { direction, amount, occurredAt }]) => {
      const figure = plainAmount(amount);
      return [wallClockOf(occurredAt), id, direction === "in" ? `${figure},` : `,${figure}`].join();
    });
    const source = await openPasted(["Date,Note,Cash In,Cash Out", ...rows].join("\n"));
    await commitImport(await planImport(source, {}, await readBook("$")));
  },
  bringBack: async () => bringBack(await keptAs("previous"), async () => undefined),
};

async function work({ version, operations, killAt }) {
  addMigrations(version);
  if (killAt) dieAt(killAt);
  for (const operation of operations) {
    await OPERATIONS[operation.kind](operation);
    say("acknowledged");
  }
}

async function contents(sql) {
  const parties = await sql.all("SELECT id, deleted_at FROM parties");
  const entries = await sql.all(
    `SELECT entries.id, party_id AS partyId, direction, amount, occurred_at AS occurredAt, note,
       entries.deleted_at AS deletedAt, entries.deleted_at = parties.deleted_at AS withParty
     FROM entries LEFT JOIN parties ON parties.id = party_id`,
  );
  return {
    parties: Object.fromEntries(parties.map(({ id, deleted_at }) => [id, { deleted: deleted_at !== null }])),
    entries: Object.fromEntries(
      // An import makes its own ids, so its entries go by their notes.
      entries.map(({ id, deletedAt, withParty, ...fields }) => [
        fields.note.startsWith(IMPORTED) ? fields.note : id,
        { ...fields, deleted: withParty ? "withParty" : deletedAt !== null },
      ]),
    ),
  };
}

async function peek({ name }, job) {
  const database = await openSqlite(name);
  return job(database).finally(database.close);
}

async function report() {
  const version = Math.max(await peek({ name: await findLiveFile() }, schemaVersion), RELEASED);
  addMigrations(version);
  const safetyCopy = await keptAs("beforeUpdate");
  const earlier = [];
  for (const ledger of await read(earlierLedgers)) {
    if (ledger.role === "previous") earlier.push(await peek(ledger, contents));
  }
  const marks = version > RELEASED ? await read((sql) => sql.all("SELECT half FROM marks")) : [];
  const found = {
    state: { ledger: await read(contents), earlier },
    listed: (await listFiles()).map(({ name }) => name),
    version,
    migrationsWhole: marks.length === 2 * (version - RELEASED),
    safetyCopy:
      safetyCopy && (await peek(safetyCopy, (sql) => sql.all("PRAGMA integrity_check")))[0].integrity_check,
    verdict: (await checkLedger()).verdict,
  };
  process.stdout.write(JSON.stringify(found));
}

const order = JSON.parse(fs.readFileSync(0, "utf8"));
void (order.operations ? work(order) : report());
