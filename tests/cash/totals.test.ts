import * as fc from "fast-check";
import { read } from "@/lib/db/core";
import { cashOverview, cashPage } from "@/lib/db/entries";
import { wrongDays } from "@/lib/db/figures";
import { utcDayOf } from "@/lib/db/figures/utc-days";
import { MAX_BARS } from "@/lib/ledger/chart";
import { groupByDay } from "@/lib/ledger/day-groups";
import { addTallies, netOf } from "@/lib/ledger/flow";
import { ALL_TIME, periodOf, spanOf, unitSpan } from "@/lib/ledger/periods";
import { account, deleteEntry, deleteParty, saveEntry } from "../support/ledger";
import { setZone } from "../support/zone";
import { added, addedByMode, anyEntries, anyPeriod, fillBook, sameDay, within, ZONES } from "./book";

const TODAY = "2026-09-06";

async function everyPage(span, limit) {
  const rows = [];
  for (;;) {
    const page = await read((sql) => cashPage(sql, span, { after: rows.at(-1), limit }));
    rows.push(...page);
    if (page.length < limit) return rows;
  }
}

test.each(ZONES)("in %s, day subtotals, chart bars and range totals agree with the entries", async (zone) => {
  setZone(zone);
  await fc.assert(
    fc.asyncProperty(anyEntries, anyPeriod, fc.integer({ min: 1, max: 9 }), async (drafts, period, limit) => {
      const { live } = await fillBook(drafts);
      const span = spanOf(period, TODAY);
      const todaySpan = unitSpan("day", TODAY);
      const inRange = within(live, span);
      const { today, range, chart } = await read((sql) => cashOverview(sql, span, todaySpan));
      const rows = await everyPage(span, limit);

      expect(range).toMatchObject(addedByMode(inRange));
      expect(today).toMatchObject(added(within(live, todaySpan)));
      expect(rows).toMatchObject(inRange.map((entry) => ({ ...entry, day: added(sameDay(live, entry)) })));

      const headers = groupByDay(rows).filter(({ opensDay }) => opensDay);
      expect(addTallies(headers.map(({ entry }) => entry.day))).toEqual(added(inRange));
      expect(addTallies(chart.bars)).toEqual(added(inRange));
      expect(chart.bars.length).toBeLessThanOrEqual(MAX_BARS);
      for (const bar of chart.bars)
        expect(bar).toMatchObject(added(within(live, spanOf(periodOf(bar), TODAY))));
    }),
    { numRuns: 25 },
  );
});

test("through edits and deletions, the book reconciles with the parties' balances and the day totals hold", async () => {
  await fc.assert(
    fc.asyncProperty(anyEntries, anyEntries, async (drafts, edits) => {
      const { live, partyIds } = await fillBook(drafts);
      for (const [index, { party, deletedAt, ...fields }] of edits.slice(0, 8).entries()) {
        const id = live[index]?.id ?? `new-${index}`;
        await saveEntry(id, { ...fields, partyId: partyIds[party] ?? null });
        if (deletedAt !== null) await deleteEntry(id);
      }
      await deleteParty(partyIds[2]);

      const { range } = await read((sql) => cashOverview(sql, ALL_TIME, ALL_TIME));
      const [customer, supplier] = await Promise.all(partyIds.map(account));
      const unlinked = (await everyPage(ALL_TIME, 100)).filter(({ partyId }) => partyId === null);
      expect(netOf(range) - netOf(added(unlinked))).toBe(
        supplier.balance - supplier.openingBalance - (customer.balance - customer.openingBalance),
      );
      const days = new Set([...drafts, ...edits].map(({ occurredAt }) => utcDayOf(occurredAt)));
      expect(await read((sql) => wrongDays(sql, [...days]))).toBe(0);
    }),
    { numRuns: 25 },
  );
});
