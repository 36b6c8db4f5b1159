import * as fc from "fast-check";
import { read } from "@/lib/db/core";
import { drawerAt, momentAfter } from "@/lib/db/counts";
import { cashPage } from "@/lib/db/entries";
import { cashTotals, DAY_MS } from "@/lib/db/figures";
import { MODES } from "@/lib/ledger/modes";
import { ALL_TIME } from "@/lib/ledger/periods";
import { checkLedger } from "@/lib/snapshot/check";
import {
  addEntry,
  addParty,
  deleteCount,
  deleteEntry,
  emptyLedger,
  saveCount,
  saveEntry,
  tamper,
} from "../support/ledger";
import { addedByMode } from "./book";

const START = Date.UTC(2026, 8, 1);
/** Many share an instant, or lie on the edge of a stored day. */
const instants = fc
  .tuple(fc.nat(6), fc.constantFrom(-1, 0, 0, 1, DAY_MS / 2))
  .map(([day, nudge]) => START + day * DAY_MS + nudge);
const amounts = fc.integer({ min: 1, max: 900 });
const ids = fc.nat(14);

const entries = fc.record({
  direction: fc.constantFrom("in", "out"),
  mode: fc.constantFrom("cash", "cash", ...MODES),
  amount: amounts,
  occurredAt: instants,
});
const records = fc.record({
  kind: fc.constantFrom("count", "count", "to-bank", "from-bank"),
  amount: amounts,
  occurredAt: instants,
});
const steps = fc.oneof(
  fc.tuple(
    ids.map((id) => `entry ${id}`),
    fc.option(entries),
  ),
  fc.tuple(
    ids.map((id) => `drawer ${id}`),
    fc.option(records),
  ),
);

/** Walks the book in order. The drawer is unknown until the first count. */
function paperDrawer(lines) {
  let drawer = null;
  const expected = {};
  for (const { id, kind, mode, direction, amount } of lines) {
    const sign =
      { "to-bank": -1, "from-bank": 1 }[kind] ?? (mode === "cash" ? { in: 1, out: -1 }[direction] : 0);
    if (kind === "count") [expected[id], drawer] = [drawer, amount];
    else if (drawer !== null) drawer += sign * amount;
  }
  return { drawer, expected };
}

test("after any entries, counts, moves, edits and deletions, the drawer and the modes agree with a paper book", async () => {
  let now = START;
  jest.spyOn(Date, "now").mockImplementation(() => (now += 10));
  const property = fc.asyncProperty(
    fc.array(steps, { maxLength: 40, size: "max" }),
    instants,
    async (played, moment) => {
      await emptyLedger();
      const partyId = await addParty();
      const book = new Map();
      for (const [id, fields] of played) {
        if (book.get(id) === null || (!fields && !book.has(id))) continue;
        const [save, remove] = id.startsWith("entry") ? [saveEntry, deleteEntry] : [saveCount, deleteCount];
        await (fields ? save(id, { ...fields, partyId }) : remove(id));
        book.set(id, fields && { ...fields, id });
      }
      const lines = [...book.values()]
        .filter(Boolean)
        .sort((one, other) => one.occurredAt - other.occurredAt);

      const drawer = await read((sql) => drawerAt(sql, momentAfter(moment)));
      expect(drawer?.amount ?? null).toBe(
        paperDrawer(lines.filter(({ occurredAt }) => occurredAt <= moment)).drawer,
      );
      const listed = await read((sql) => cashPage(sql, ALL_TIME, { limit: 99 }));
      const counts = listed.filter(({ kind }) => kind === "count").map(({ id, expected }) => [id, expected]);
      expect(Object.fromEntries(counts)).toEqual(paperDrawer(lines).expected);
      expect(await read((sql) => cashTotals(sql, [ALL_TIME]))).toEqual([
        addedByMode(lines.filter(({ mode }) => mode)),
      ]);
      expect((await checkLedger()).verdict).toBe("sound");
    },
  );
  await fc.assert(property, { numRuns: 60 });
});

test("Check my ledger finds a wrong figure of one mode", async () => {
  await emptyLedger();
  await addEntry({ mode: "online" });
  await tamper((sql) => sql.run("UPDATE day_totals SET cash_out = online_out, online_out = 0"));
  expect(await checkLedger()).toMatchObject({ verdict: "miscounted", wrongDays: 1 });
});
