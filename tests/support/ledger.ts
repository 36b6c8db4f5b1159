import { randomUUID } from "node:crypto";
import { read, write } from "@/lib/db/core";
import { saveEntry } from "@/lib/db/entries";
import { rebuildFigures } from "@/lib/db/figures";
import { findParty, saveParty } from "@/lib/db/parties";

/** A test file has one database; this empties it between tests. */
export function emptyLedger() {
  return write(async (sql) => {
    await sql.script("DELETE FROM entries; DELETE FROM parties; DELETE FROM notes; DELETE FROM settings");
    await rebuildFigures(sql);
  });
}

export async function addParty(fields = {}) {
  const id = randomUUID();
  await saveParty(id, { type: "customer", name: "Ravi Stores", phone: null, openingBalance: 0, ...fields });
  return id;
}

export async function addEntry(fields = {}) {
  const id = randomUUID();
  await saveEntry(id, {
    partyId: null,
    direction: "out",
    amount: 100,
    occurredAt: Date.now(),
    note: "",
    ...fields,
  });
  return id;
}

export const account = (id) => read((sql) => findParty(sql, id));
