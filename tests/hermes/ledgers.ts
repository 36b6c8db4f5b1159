import { forEachList } from "@/lib/db/files";
import { plainAmount } from "@/lib/ledger/money";
import { wallClockOf } from "@/lib/reminders/times";
import { openFile } from "@/lib/sheets/files/open";
import { emptyBook } from "@/lib/sheets/plan/book";
import { planImport } from "@/lib/sheets/plan/plan";
import { SnapshotParser } from "@/lib/snapshot/parser";
import { writeText } from "@/lib/snapshot/text";

const CHUNK = 64 * 1024;
const PAGE = 2000;

const piecesOf = (whole, size) =>
  Array.from({ length: Math.ceil(whole.length / size) }, (_, index) =>
    whole.slice(index * size, (index + 1) * size),
  );

export const chunksOf = (text) => piecesOf(new TextEncoder().encode(text), CHUNK);

export function readLedger(chunks) {
  const parser = new SnapshotParser();
  const parts = chunks.map((chunk) => parser.write(chunk));
  return { head: parser.end(), records: forEachList((list) => parts.flatMap((part) => part[list])) };
}

export async function ledgerText({ head, records }, { packed }) {
  const pieces = [];
  await writeText(
    (piece) => void pieces.push(piece),
    head,
    (list) => piecesOf(records[list], PAGE),
    packed ? 1000 : Infinity,
  );
  return pieces.join("");
}

/** With dates as owners write them: 25/04/2026 15:48. */
export function csvOf({ records: { parties, entries } }) {
  const named = new Map(parties.map(({ id, name, type }, place) => [id, `${name} ${place},${type}`]));
  const rows = entries.map(({ occurredAt, partyId, note, direction, amount }) => {
    const [, year, month, day, time] = /(.*)-(.*)-(.*)T(.{5})/.exec(wallClockOf(occurredAt));
    const sides = direction === "out" ? `${plainAmount(amount)},` : `,${plainAmount(amount)}`;
    return `${day}/${month}/${year} ${time},${named.get(partyId) ?? ","},"${note}",${sides}`;
  });
  return ["Date,Party,Type,Note,Gave,Got", ...rows].join("\n");
}

export const planSheet = async (chunks) =>
  planImport(await openFile({ name: "book", size: 0, chunks }), {}, emptyBook("₹"));
