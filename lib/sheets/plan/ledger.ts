import { applyUndoable, putRecords, type Batch } from "@/lib/db/changes";
import { read } from "@/lib/db/core";
import { ENTRY_KEEPER, type Entry } from "@/lib/db/entries";
import { entriesAfter, holdsIdsFrom, noteImport, readBookParties } from "@/lib/db/imports";
import { PARTY_KEEPER } from "@/lib/db/parties";
import { sha256 } from "@/lib/device/digest";
import { newId } from "@/lib/device/ids";
import type { Watch } from "@/lib/snapshot/format";
import { countOf } from "../collections";
import type { Table } from "../files/table";
import { paceOf } from "../pace";
import type { Book } from "./book";
import type { PlannedParty } from "./parties";
import { changesBook, type Plan } from "./plan";

// Where an import meets the database.

const RECORDS_AT_ONCE = 1000;
const marks = new WeakMap<Table, string>();

/**
 * A digest of a sheet's cells, with which the id of every record from it begins. So the sheet is known again whatever
 * has been edited or merged since, and on any phone that the ledger has moved to.
 */
async function markOf(table: Table): Promise<string> {
  let mark = marks.get(table);
  if (mark === undefined) {
    mark = table.name;
    for (const block of table.blocks) mark = (await sha256(mark + block)).slice(0, 12);
    marks.set(table, mark);
  }
  return mark;
}

export async function readBook(currencySymbol: string): Promise<Book> {
  return {
    currencySymbol,
    parties: await read(readBookParties),
    holds: (table) => markOf(table).then((mark) => read((sql) => holdsIdsFrom(sql, mark))),
    async eachEntry(span, visit) {
      let page: Entry[] = [];
      do {
        const after = page.at(-1);
        page = await read((sql) => entriesAfter(sql, span, { after, limit: RECORDS_AT_ONCE }));
        await visit(page);
      } while (page.length === RECORDS_AT_ONCE);
    },
  };
}

function putParties(batch: Batch, parties: PlannedParty[], ids: Map<PlannedParty, string>): Promise<void> {
  const since = new Map(parties.map((party) => [ids.get(party), party.read.since]));
  const keeper: typeof PARTY_KEEPER = {
    ...PARTY_KEEPER,
    // An opening balance is as old as its party, so the party is as old as the file says.
    async prepare(_, records) {
      for (const { was, now } of records)
        if (!was) now.createdAt = now.updatedAt = Math.min(now.createdAt, since.get(now.id) ?? Infinity);
      await PARTY_KEEPER.prepare?.(batch, records);
    },
  };
  const patches = parties.map((party) => {
    const { known, type, opening } = party;
    const { name, creditLimit = null, archivedAt = null } = party.read;
    const phone = party.read.phone || null;
    return known
      ? { id: known.id, openingBalance: known.openingBalance + opening, phone: known.phone ?? phone }
      : { id: ids.get(party) ?? "", type, name, phone, openingBalance: opening, creditLimit, archivedAt };
  });
  return putRecords(batch, keeper, patches);
}

/** Several spellings may have been joined to one party, which is written once. */
function onceEach(parties: PlannedParty[]): PlannedParty[] {
  const written = new Map<unknown, PlannedParty>();
  for (const party of parties) {
    const before = written.get(party.known ?? party);
    written.set(
      party.known ?? party,
      before ? { ...before, opening: before.opening + party.opening } : party,
    );
  }
  return [...written.values()];
}

/** Adds all of a plan or none of it. Resolves to the id by which it can be undone. */
export async function commitImport(plan: Plan, watch: Watch = {}): Promise<string> {
  const pace = paceOf(watch);
  const sheetMarks = await Promise.all(
    plan.source.tables.map((table, sheet) => (plan.sheets[sheet]?.chosen ? markOf(table) : "")),
  );
  // An import that was undone keeps its ids in Recently deleted, so each has ids of its own.
  const attempt = newId().slice(0, 6);
  let count = 0;
  // Ids that count up, and entries in the order of time, keep SQLite writing at the end of its indexes.
  const nextId = (sheet: number): string =>
    [sheetMarks[sheet], attempt, (count += 1).toString(36).padStart(4, "0")].join("");
  const ids = new Map<PlannedParty, string>(
    plan.parties.map((party) => [party, party.known?.id ?? nextId(party.read.sheet)]),
  );
  const parties = onceEach(plan.parties.filter(changesBook));
  const entries = [...plan.entries].sort((one, other) => one.occurredAt - other.occurredAt);
  // The stored figures are worked out after the last row.
  const steps = (parties.length + entries.length) * 1.2;

  return applyUndoable(async (batch) => {
    for (let from = 0; from < parties.length; from += RECORDS_AT_ONCE) {
      await pace(from / steps);
      await putParties(batch, parties.slice(from, from + RECORDS_AT_ONCE), ids);
    }
    for (let from = 0; from < entries.length; from += RECORDS_AT_ONCE) {
      await pace((parties.length + from) / steps);
      const patches = entries
        .slice(from, from + RECORDS_AT_ONCE)
        .map(({ party, sheet, direction, amount, mode, occurredAt, note }) => {
          const partyId = (party && ids.get(party)) ?? null;
          return { id: nextId(sheet), partyId, direction, amount, mode, occurredAt, note };
        });
      await putRecords(batch, ENTRY_KEEPER, patches);
    }
    await pace(1 / 1.2);
    await noteImport(batch, {
      name: plan.source.name,
      parties: countOf(parties, ({ known }) => !known),
      entries: entries.length,
    });
  });
}
