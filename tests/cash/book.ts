import * as fc from "fast-check";
import { insertRows } from "@/lib/db/core/sql";
import { ENTRY } from "@/lib/db/entries/fields";
import { rebuildFigures } from "@/lib/db/figures";
import { MODES } from "@/lib/ledger/modes";
import { addParty, emptyLedger, tamper } from "../support/ledger";

// Santiago's clocks skip midnight itself, and Lord Howe's move by half an hour.
export const ZONES = [
  "Asia/Kolkata",
  "Asia/Dhaka",
  "Asia/Kathmandu",
  "America/New_York",
  "America/Santiago",
  "Australia/Lord_Howe",
  "Pacific/Kiritimati",
  "UTC",
];

export const at = (text) => Date.parse(text);

const START = at("2026-09-01T00:00Z");
const QUARTER_HOUR = 900_000;

/** Every zone's midnights fall on a quarter hour, so these land on day edges and beside them. */
const anyInstant = fc
  .tuple(fc.oneof(fc.nat(96 * 8), fc.nat(96 * 70), fc.nat(96 * 1200)), fc.constantFrom(-1, 0, 1))
  .map(([quarters, nudge]) => START + quarters * QUARTER_HOUR + nudge);

const anyDay = anyInstant.map((instant) => new Date(instant).toISOString().slice(0, 10));

export const anyPeriod = fc.oneof(
  fc.constant({ unit: "all" }),
  fc.record({
    unit: fc.constantFrom("day", "week", "month", "year"),
    offset: fc.integer({ min: -1, max: 2 }),
  }),
  fc.tuple(anyDay, anyDay).map((days) => ({ unit: "dates", first: days.sort()[0], last: days[1] })),
);

const PARTIES = [
  { name: "Ravi Stores", type: "customer", openingBalance: 700 },
  { name: "Émile Tea House", type: "supplier", openingBalance: -50 },
  { name: "রায় ব্রাদার্স", type: "customer", openingBalance: 0 },
];

export const anyEntries = fc.array(
  fc
    .record({
      party: fc.constantFrom(null, 0, 1, 2),
      direction: fc.constantFrom("in", "out"),
      amount: fc.constantFrom(1, 500, 1250, 50_000, 99_999_999_999),
      occurredAt: anyInstant,
      note: fc.constantFrom("", "Tea", "rice, tea", "Rice 5 kg", "bill 500", "100%", "চা ৫ কাপ"),
      deletedAt: fc.constantFrom(null, null, null, 1),
      mode: fc.constantFrom(...MODES),
    })
    .map((draft) => (draft.party === null && draft.mode !== "online" ? { ...draft, mode: "cash" } : draft)),
  { maxLength: 60, size: "max" },
);

/** Replaces the ledger. It gives the parties' ids, and the live entries newest first. */
export async function fillBook(drafts, parties = PARTIES) {
  await emptyLedger();
  const partyIds = [];
  for (const party of parties) partyIds.push(await addParty(party));
  const entries = drafts.map(({ party = null, ...draft }, index) => ({
    id: `entry-${index}`,
    partyId: partyIds[party] ?? null,
    partyName: parties[party]?.name ?? null,
    createdAt: index,
    updatedAt: index,
    deletedAt: null,
    direction: "out",
    amount: 100,
    mode: "cash",
    note: "",
    ...draft,
  }));
  await tamper(async (sql, batch) => {
    await insertRows(sql, "entries", entries.map(ENTRY.row));
    await rebuildFigures(batch);
  });
  const live = entries.filter(({ deletedAt }) => deletedAt === null);
  return { partyIds, live: live.sort((a, b) => b.occurredAt - a.occurredAt || b.createdAt - a.createdAt) };
}

export function added(entries) {
  const total = (way) =>
    entries.reduce((sum, { direction, amount }) => sum + (direction === way ? amount : 0), 0);
  return { totalIn: total("in"), totalOut: total("out"), entryCount: entries.length };
}

export const addedByMode = (entries) => ({
  ...added(entries),
  modes: Object.fromEntries(
    MODES.map((mode) => {
      const { totalIn, totalOut } = added(entries.filter((entry) => entry.mode === mode));
      return [mode, { totalIn, totalOut }];
    }),
  ),
});

export const within = (entries, { from, to }) =>
  entries.filter(({ occurredAt }) => occurredAt >= from && occurredAt < to);

export const sameDay = (entries, { occurredAt: instant }) =>
  entries.filter(
    ({ occurredAt }) => new Date(occurredAt).toDateString() === new Date(instant).toDateString(),
  );
