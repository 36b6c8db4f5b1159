import { apply, markAllSeen, setHolder, undoBatch, unseenRecords } from "@/lib/db/changes";
import { read } from "@/lib/db/core";
import { setLedgerAside } from "@/lib/db/files";
import { preferences } from "@/lib/db/settings";
import { writeCopy } from "@/lib/snapshot/files";
import { everyRow, openText, SAMPLE_TEXT } from "../storage/support";
import {
  account,
  addCount,
  addEntry,
  addParty,
  deleteEntry,
  deleteParty,
  emptyLedger,
  entryWith,
  saveEntry,
  saveParty,
} from "../support/ledger";
import { addNote } from "../support/reminders";

let partyId, entryId;

beforeEach(async () => {
  setHolder("owner");
  await emptyLedger();
  partyId = await addParty();
  entryId = await addEntry({ partyId });
});

const OWNERS_WORK = {
  "editing an entry": () => saveEntry(entryId, { amount: 5 }),
  "deleting an entry": () => deleteEntry(entryId),
  "editing a party": () => saveParty(partyId, { openingBalance: 5 }),
  "deleting a party": () => deleteParty(partyId),
  "a discount": () => addEntry({ partyId, mode: "discount" }),
  "a write-off": () => addEntry({ partyId, mode: "write-off" }),
  "an entry dated earlier": () => addEntry({ occurredAt: Date.now() - 120_000 }),
  "an entry dated later": () => addEntry({ occurredAt: Date.now() + 120_000 }),
  "a count": () => addCount(),
  "a note": () => addNote(),
  "another payment id": () => preferences.save({ shopPayId: "thief@bank" }),
  "opening a copy": () => openText(SAMPLE_TEXT),
  "saving a copy": () => writeCopy({}),
  "setting the ledger aside": setLedgerAside,
  "hiding what was written": () => apply(markAllSeen),
};

describe.each(["counter", "nobody"])("held by %s", (holder) => {
  test.each(Object.entries(OWNERS_WORK))("%s is refused, and changes nothing", async (_, work) => {
    const before = await everyRow();
    setHolder(holder);
    await expect(work()).rejects.toThrow("lock.needsPin");
    expect(await everyRow()).toEqual(before);
  });
});

test("the counter adds parties and entries, which stay marked until the owner has seen them", async () => {
  setHolder("counter");
  const meena = await addParty({ name: "Meena" });
  const sale = await saveEntry("sale", entryWith({ partyId: meena, mode: "credit" }));
  await expect(undoBatch(sale)).rejects.toThrow("lock.needsPin");
  setHolder("nobody");
  await expect(addEntry()).rejects.toThrow("lock.needsPin");

  setHolder("owner");
  await addEntry();
  expect(await read(unseenRecords)).toMatchObject([{ id: meena }, { id: "sale", partyName: "Meena" }]);
  await apply(markAllSeen);
  expect(await read(unseenRecords)).toEqual([]);
});

test("a change that the owner began is finished if the lock falls meanwhile", async () => {
  const saving = saveEntry(entryId, { amount: 5 });
  setHolder("nobody");
  await saving;
  expect((await account(partyId)).balance).toBe(5);
});
