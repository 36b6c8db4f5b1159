import { readFileSync } from "node:fs";
import { absentValues, read } from "@/lib/db/core";
import { PARTY_FIELDS } from "@/lib/db/parties";
import { LEDGER_SETTINGS } from "@/lib/db/settings";
import { stageSnapshot } from "@/lib/snapshot/stage";
import { writeSnapshot } from "@/lib/snapshot/write";

export const SAMPLE_TEXT = readFileSync("tests/fixtures/snapshot-1.json", "utf8");
export const sample = () => JSON.parse(SAMPLE_TEXT);
export const [RAVI, RAHIM, SUNITA] = sample().parties.map(({ id }) => id);
export const ENTRY_IDS = sample().entries.map(({ id }) => id);

export const recordsOf = ({
  schemaVersion,
  exportedAt,
  deviceId,
  settingTimes,
  counts,
  checksum,
  ...records
}) => records;

/** The sample, as today's format writes it. */
export function sampleRecords() {
  const { parties, entries, notes, settings } = sample();
  const typeOf = (partyId) => parties.find(({ id }) => id === partyId)?.type;
  return {
    settings: { ...absentValues(LEDGER_SETTINGS), ...settings },
    parties: parties.map((party) => ({ ...absentValues(PARTY_FIELDS), ...party })),
    entries: entries.map((entry) => ({
      ...entry,
      mode:
        { customer: "out", supplier: "in" }[typeOf(entry.partyId)] === entry.direction ? "credit" : "cash",
    })),
    drawer: [],
    notes: notes.map((note) => ({ ...note, createdAt: note.updatedAt, deleted: false })),
    history: [],
  };
}

export async function savedText(options = {}) {
  const pieces = [];
  await writeSnapshot((piece) => void pieces.push(piece), options);
  return pieces.join("");
}

export const savedRecords = async () => recordsOf(JSON.parse(await savedText()));

export function chunked(content, size = 4096) {
  const bytes = Buffer.from(content);
  return Array.from({ length: Math.ceil(bytes.length / size) }, (_, index) =>
    bytes.subarray(index * size, (index + 1) * size),
  );
}

export async function openText(content, chunkSize?) {
  await (await stageSnapshot(chunked(content, chunkSize))).replace();
}

/** Every row of every table, stored figures and settings included. */
export function everyRow() {
  return read(async (sql) => {
    const rows = {};
    for (const { name } of await sql.all("SELECT name FROM sqlite_schema WHERE type = 'table'")) {
      rows[name] = await sql.all(`SELECT * FROM ${name}`);
    }
    return rows;
  });
}

/** `count` entries of one party, a minute apart. */
export function manyEntries(count) {
  const { entries, ...rest } = sample();
  const many = Array.from({ length: count }, (_, index) => ({
    ...entries[0],
    id: `entry-${index}`,
    occurredAt: new Date(Date.UTC(2026, 0, 1, 0, index)).toISOString(),
  }));
  return { ...rest, entries: many };
}
