import { backupState } from "@/lib/backup/state";
import { deletedPage, purgeCarried } from "@/lib/db/changes";
import { read, readRevision, writeLocal } from "@/lib/db/core";
import { deleteEntry, findEntry, restoreEntry } from "@/lib/db/entries";
import { copyState } from "@/lib/db/files";
import { deleteParty, restoreParty } from "@/lib/db/parties";
import { checkLedger, repairFigures } from "@/lib/snapshot/check";
import { nudgeDueAt, purgeUnlessBackedUp } from "@/lib/snapshot/upkeep";
import { writeSnapshot } from "@/lib/snapshot/write";
import { account, addEntry, addParty, emptyLedger } from "../support/ledger";
import { everyRow, openText, SAMPLE_TEXT } from "./support";

const DAY = 86_400_000;
const START = Date.UTC(2027, 0, 6);

const setClock = (at) => jest.spyOn(Date, "now").mockReturnValue(at);
const deletedIds = async () => (await read((sql) => deletedPage(sql, { limit: 100 }))).map(({ id }) => id);

beforeEach(() => {
  setClock(START);
  return emptyLedger();
});

test("with backup off, a deleted record goes 30 days after its deletion, however old it is", async () => {
  const partyId = await addParty();
  const [kept, withParty, loose] = [await addEntry(), await addEntry({ partyId }), await addEntry()];
  setClock(START + 100 * DAY);
  await deleteParty(partyId);
  setClock(START + 101 * DAY);
  await deleteEntry(loose);
  const revision = await read(readRevision);

  setClock(START + 130 * DAY - 1);
  await purgeUnlessBackedUp();
  expect(await deletedIds()).toEqual([loose, partyId]);
  setClock(START + 130 * DAY);
  await purgeUnlessBackedUp();
  expect(await deletedIds()).toEqual([loose]);
  expect(await read((sql) => findEntry(sql, withParty))).toBeUndefined();
  expect(await read((sql) => findEntry(sql, kept))).toBeDefined();
  expect(await read(readRevision)).toBe(revision);
  await expect(restoreParty(partyId)).rejects.toThrow("rules.purged");
});

test("with backup on, time alone purges nothing", async () => {
  const id = await addEntry();
  await deleteEntry(id);
  await writeLocal((sql) => backupState.save(sql, { backupUrl: "https://shop.example" }));
  setClock(START + 400 * DAY);
  await purgeUnlessBackedUp();
  expect(await deletedIds()).toEqual([id]);
});

test("after a backup, only the deletions that it carried are purged", async () => {
  const [gone, back] = [await addParty(), await addParty()];
  await addEntry({ partyId: gone });
  await addEntry({ partyId: back, amount: 300 });
  const [carried, again, later] = [await addEntry(), await addEntry(), await addEntry()];
  await Promise.all([deleteParty(gone), deleteParty(back), deleteEntry(carried), deleteEntry(again)]);
  const { deleted } = await writeSnapshot(() => undefined);

  // The clock is put back, so no time of deletion tells the later ones from the earlier.
  setClock(START - DAY);
  await Promise.all([restoreParty(back), restoreEntry(again), deleteEntry(again), deleteEntry(later)]);
  await purgeCarried(deleted);
  expect((await deletedIds()).sort()).toEqual([again, later].sort());
  expect(await account(gone)).toBeUndefined();
  expect((await account(back)).balance).toBe(300);
});

test("Recently deleted lists a party once for all that went with it, and pages through equal times", async () => {
  const partyId = await addParty();
  const earlier = await addEntry({ partyId });
  await Promise.all([
    addEntry({ partyId }),
    addEntry({ partyId }),
    deleteEntry(earlier),
    deleteParty(partyId),
  ]);
  for (let count = 0; count < 5; count += 1) await deleteEntry(await addEntry());
  const rows = [];
  for (let page = 0; page < 5; page += 1) {
    rows.push(...(await read((sql) => deletedPage(sql, { after: rows.at(-1), limit: 2 }))));
  }
  expect(new Set(rows.map(({ id }) => id)).size).toBe(7);
  expect(rows).toHaveLength(7);
  expect(rows[0]).toMatchObject({ kind: "party", id: partyId, entryCount: 2 });
  expect(rows.find(({ id }) => id === earlier)).toMatchObject({ kind: "entry", name: "Ravi Stores" });
});

test("the nudge is due 14 days after the latest copy, backup or dismissal, and only with entries", async () => {
  await addParty();
  expect(await read(nudgeDueAt)).toBeNull();
  await addEntry();
  expect(await read(nudgeDueAt)).toBe(START + 14 * DAY);
  for (const [days, group, name] of [
    [3, copyState, "lastCopyAt"],
    [5, backupState, "lastBackupAt"],
    [20, copyState, "nudgeDismissedAt"],
  ]) {
    await writeLocal((sql) => group.save(sql, { [name]: START + days * DAY }));
    expect(await read(nudgeDueAt)).toBe(START + (days + 14) * DAY);
  }
});

test.each([
  ["UPDATE parties SET total_out = total_out + 1 WHERE type = 'supplier'", 1, 0],
  ["UPDATE parties SET last_entry_at = NULL", 2, 0],
  ["UPDATE party_quarters SET total_in = total_in + 1", 2, 0],
  ["DELETE FROM party_quarters", 2, 0],
  ["UPDATE day_totals SET party_in = party_in + 1 WHERE entry_count > 0", 0, 4],
  ["DELETE FROM day_totals", 0, 4],
  ["INSERT INTO day_totals VALUES (1, 5, 0, 1, 0, 0)", 0, 1],
  ["UPDATE day_digests SET notes = 'other'", 0, 4],
  ["UPDATE entries SET amount = 2 WHERE amount = 50000", 1, 1],
])("Check my ledger finds and repairs: %s", async (statement, wrongParties, wrongDays) => {
  await openText(SAMPLE_TEXT);
  expect(await checkLedger()).toEqual({
    verdict: "sound",
    counts: { parties: 2, entries: 4, notes: 2 },
    wrongParties: 0,
    wrongDays: 0,
  });
  await writeLocal((sql) => sql.run(statement));
  const spoiled = await everyRow();
  expect(await checkLedger()).toMatchObject({ verdict: "miscounted", wrongParties, wrongDays });
  expect(await everyRow()).toEqual(spoiled);
  await repairFigures();
  expect((await checkLedger()).verdict).toBe("sound");
});
