import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import { createHash } from "node:crypto";
import { copyFileSync, mkdtempSync, readdirSync, rmdirSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { isDeepStrictEqual } from "node:util";
import { apply, EMPTY, operationsFrom } from "./model";

/** For each kind of round: enough operations to outlast the latest kill, and how late that may come. */
const KINDS = {
  saves: { operations: 60, diskChanges: 600 },
  deletes: { operations: 60, diskChanges: 600 },
  migrations: { operations: 20, diskChanges: 160 },
  replacements: { operations: 12, diskChanges: 600 },
  imports: { operations: 12, diskChanges: 300 },
  merges: { operations: 20, diskChanges: 300 },
  joins: { operations: 12, diskChanges: 600 },
  upgrades: { operations: 20, diskChanges: 200 },
};
const PENDING_MIGRATIONS = 12;
/** Rounds share their files, so that a recovery is itself killed and recovered from. */
const ROUNDS_A_LEDGER = 16;

function ledgerProcess(directory, order) {
  const outcome = spawnSync(process.execPath, ["--import", "tsx", "tests/kills/ledger-process.ts"], {
    env: { ...process.env, LEDGER_DIRECTORY: directory, TSX_TSCONFIG_PATH: "tests/kills/tsconfig.json" },
    input: JSON.stringify(order),
    encoding: "utf8",
    maxBuffer: Infinity,
  });
  assert.equal(outcome.signal ?? outcome.status, order.killAt ? "SIGKILL" : 0, outcome.stderr);
  // A system frees a dead process's locks. This build's are folders, which stay, also for a copy that was being made.
  for (const name of readdirSync(directory)) if (name.endsWith(".lock")) rmdirSync(join(directory, name));
  return outcome.stdout;
}

function killOnce(directory, kind, before, below) {
  const next = operationsFrom(below)[kind];
  const states = [before.state];
  const operations = Array.from({ length: KINDS[kind].operations }, () => {
    const operation = next(states.at(-1));
    states.push(apply(states.at(-1), operation));
    return operation;
  });
  const version = before.version + (kind === "migrations" ? PENDING_MIGRATIONS : 0);
  const said = ledgerProcess(directory, { version, operations, killAt: 1 + below(KINDS[kind].diskChanges) });
  const acknowledged = said.split("\n").length - 1;

  const after = JSON.parse(ledgerProcess(directory, {}));
  // The operation under way may have committed unacknowledged; anything else is a loss, or half of one.
  const committed =
    sameJson(after.state, states[acknowledged + 1]) && !sameJson(after.state, states[acknowledged]);
  if (!committed) assert.deepEqual(after.state, plain(states[acknowledged]));
  assert.equal(after.verdict, "sound");
  assert.ok(after.migrationsWhole, "a migration was half applied");
  if (after.version > before.version || after.safetyCopy) assert.equal(after.safetyCopy, "ok");
  const files = readdirSync(directory).filter((name) => name.endsWith(".db"));
  assert.deepEqual([...files].sort(), ["catalogue.db", ...after.listed].sort());
  return { after, acknowledged, committed };
}

/** Leaves only release 1's database in the directory, and says what an upgrade that is not disturbed makes of it. */
function installVersion1(directory) {
  function install() {
    for (const name of readdirSync(directory)) rmSync(join(directory, name), { recursive: true });
    copyFileSync("tests/fixtures/ledger-1.db", join(directory, "ledger.db"));
  }
  install();
  const found = JSON.parse(ledgerProcess(directory, {}));
  install();
  return found;
}

const plain = (value) => JSON.parse(JSON.stringify(value ?? null));
const sameJson = (one, other) => isDeepStrictEqual(plain(one), plain(other));

/** Kills a working process `rounds` times, and throws if a kill loses or spoils anything. */
export function killRounds(rounds, seed) {
  let draws = 0;
  const below = (limit) =>
    createHash("sha256")
      .update(`${seed} ${(draws += 1)}`)
      .digest()
      .readUInt32BE() % limit;
  const tally = Object.fromEntries(
    Object.keys(KINDS).map((kind) => [kind, { kills: 0, acknowledged: 0, committedUnacknowledged: 0 }]),
  );

  for (let first = 0; first < rounds; first += ROUNDS_A_LEDGER) {
    const directory = mkdtempSync(join(tmpdir(), "ledger-kills-"));
    const filling = operationsFrom(below).replacement();
    ledgerProcess(directory, { version: 0, operations: [filling] });
    let found = { ...JSON.parse(ledgerProcess(directory, {})), state: apply(EMPTY, filling) };
    for (let round = first; round < Math.min(rounds, first + ROUNDS_A_LEDGER); round += 1) {
      const kind = Object.keys(KINDS)[round % Object.keys(KINDS).length];
      if (kind === "upgrades") found = installVersion1(directory);
      const { after, acknowledged, committed } = killOnce(directory, kind, found, below);
      tally[kind].kills += 1;
      tally[kind].acknowledged += acknowledged + (kind === "migrations" ? after.version - found.version : 0);
      tally[kind].committedUnacknowledged += Number(committed);
      found = after;
    }
    rmSync(directory, { recursive: true });
  }
  return tally;
}
