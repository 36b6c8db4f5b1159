import { read } from "@/lib/db/core";
import { ROUTINES } from "@/lib/db/core/routines";
import {
  cashOverview,
  cashPage,
  deleteEntry,
  dueSince,
  frequentNotes,
  ledgerPage,
  ledgerTotals,
  restoreEntry,
} from "@/lib/db/entries";
import { deleteParty, restoreParty } from "@/lib/db/parties";
import { ALL_TIME, daySpan } from "@/lib/ledger/periods";
import { account, addEntry, addParty } from "../support/ledger";

test("a party's ledger and its writes reach entries only through that party, one id or one stretch of time", async () => {
  const sql = await read(async (connection) => connection);
  const spies = [jest.spyOn(sql, "all"), jest.spyOn(sql, "run")];
  const now = Date.now();
  const partyId = await addParty();
  const entryId = await addEntry({ partyId, note: "tea", occurredAt: now });
  await deleteEntry(entryId);
  await restoreEntry(entryId);
  await deleteParty(partyId);
  await restoreParty(partyId);
  const party = await account(partyId);
  await ledgerTotals(sql, party, daySpan(now));
  await dueSince(sql, party);
  await ledgerPage(sql, party, { span: ALL_TIME, search: "tea" }, { limit: 20 });
  await cashOverview(sql, ALL_TIME, daySpan(now));
  await cashPage(sql, ALL_TIME, { limit: 20 });
  await frequentNotes(sql, { partyId, direction: "out", note: "" });

  const statements = new Map(spies.flatMap((spy) => spy.mock.calls));
  // A plan leaves out what a routine does, so its statements are explained one by one.
  for (const statement of ROUTINES.flatMap((routine) => routine.statements)) {
    statements.set(statement.replace(/raise\(.*?\)/, "NULL"), []);
  }
  const unbounded = [];
  let reaching = 0;
  for (const [statement, params] of statements) {
    for (const { detail } of await sql.all(`EXPLAIN QUERY PLAN ${statement}`, params)) {
      if (!/ entries\b/.test(detail)) continue;
      reaching += 1;
      const keyed = /\((party_id=|id=|occurred_at[=>]|deleted_at>)/.test(detail);
      const stopsEarly =
        /PRIMARY KEY|^SCAN entries$/.test(detail) && /ORDER BY occurred_at.* LIMIT/s.test(statement);
      if (!keyed && !stopsEarly) unbounded.push(`${detail}: ${statement}`);
      if (/\(party_id = \?\)/.test(statement)) expect(detail).toContain("entries_by_party");
    }
  }
  expect(unbounded).toEqual([]);
  expect(reaching).toBeGreaterThan(15);
});
