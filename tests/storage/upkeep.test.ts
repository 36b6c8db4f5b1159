import { backupState } from "@/lib/backup/state";
import { read } from "@/lib/db/core";
import { copyState } from "@/lib/db/settings";
import { checkLedger, repairFigures } from "@/lib/snapshot/check";
import { nudgeDueAt } from "@/lib/snapshot/upkeep";
import { addEntry, addParty, emptyLedger, tamper } from "../support/ledger";
import { everyRow, openText, SAMPLE_TEXT } from "./support";

const DAY = 86_400_000;
const START = Date.UTC(2027, 0, 6);

const setClock = (at) => jest.spyOn(Date, "now").mockReturnValue(at);

beforeEach(() => {
  setClock(START);
  return emptyLedger();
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
    setClock(START + days * DAY);
    await group.save({ [name]: START + days * DAY });
    expect(await read(nudgeDueAt)).toBe(START + (days + 14) * DAY);
  }
  await copyState.save({ lastCopyAt: START + 400 * DAY });
  expect(await read(nudgeDueAt)).toBe(START + 34 * DAY);
});

test.each([
  ["UPDATE parties SET total_out = total_out + 1 WHERE type = 'supplier'", 1, 0],
  ["UPDATE parties SET last_entry_at = NULL", 2, 0],
  ["UPDATE party_stretches SET total_in = total_in + 1", 2, 0],
  ["DELETE FROM party_stretches", 2, 0],
  ["UPDATE day_totals SET credit_in = credit_in + 1 WHERE entry_count > 0", 0, 4],
  ["DELETE FROM day_totals", 0, 4],
  ["INSERT INTO day_totals VALUES (1, 5, 0, 1, 5, 0, 0, 0, 0, 0, 0, 0, 0, 0)", 0, 1],
  ["UPDATE entries SET amount = 2 WHERE amount = 50000", 1, 1],
])("Check my ledger finds and repairs: %s", async (statement, wrongParties, wrongDays) => {
  await openText(SAMPLE_TEXT);
  expect(await checkLedger()).toEqual({
    verdict: "sound",
    counts: { parties: 2, entries: 4, notes: 2 },
    wrongParties: 0,
    wrongDays: 0,
  });
  await tamper((sql) => sql.run(statement));
  const spoiled = await everyRow();
  expect(await checkLedger()).toMatchObject({ verdict: "miscounted", wrongParties, wrongDays });
  expect(await everyRow()).toEqual(spoiled);
  await repairFigures();
  expect((await checkLedger()).verdict).toBe("sound");
});
