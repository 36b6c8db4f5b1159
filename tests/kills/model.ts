// What the ledger should hold after each operation, worked out with no database.

export const EMPTY = { ledger: { parties: {}, entries: {} }, earlier: [] };

export const IMPORTED = "Sheet row";

const FIRST_DAY = Date.UTC(2026, 0, 1);
const isEmpty = ({ parties, entries }) => Object.keys({ ...parties, ...entries }).length === 0;
const idsOf = (records, deleted) =>
  Object.keys(records).filter((id) => records[id].deleted === deleted && !id.startsWith(IMPORTED));

/** An entry's `deleted` is false, true, or "withParty". */
export function apply(state, operation) {
  const { kind, id } = operation;
  const ledger = structuredClone(state.ledger);
  const { parties, entries } = ledger;
  const moveEntries = (from, to) =>
    idsOf(entries, from)
      .filter((entry) => entries[entry].partyId === id)
      .forEach((entry) => (entries[entry].deleted = to));

  const kept = isEmpty(ledger) ? [] : [ledger];
  if (kind === "replace") return { ledger: operation.ledger, earlier: [...kept, ...state.earlier] };
  if (kind === "bringBack")
    return { ledger: state.earlier[0], earlier: [...kept, ...state.earlier.slice(1)] };
  if (kind === "import" || kind === "keepBoth") {
    Object.assign(parties, operation.ledger.parties);
    Object.assign(entries, operation.ledger.entries);
  }
  if (kind === "merge") {
    for (const entry of Object.values(entries))
      if (entry.partyId === id && !entry.deleted) entry.partyId = operation.into;
    parties[id].deleted = true;
  }
  if (kind === "saveParty") parties[id] = { deleted: false };
  if (kind === "saveEntry") entries[id] = { ...operation.fields, deleted: false };
  if (kind === "deleteEntry" || kind === "restoreEntry") entries[id].deleted = kind === "deleteEntry";
  if (kind === "deleteParty") moveEntries(false, "withParty");
  if (kind === "restoreParty") moveEntries("withParty", false);
  if (kind === "deleteParty" || kind === "restoreParty") parties[id].deleted = kind === "deleteParty";
  return { ...state, ledger };
}

/** `below(n)` gives a seeded whole number under n. */
export function operationsFrom(below) {
  const pick = (choices) => choices[below(choices.length)];
  const newId = () => `${below(2 ** 30)}-${below(2 ** 30)}`;
  const entryFields = (partyIds) => ({
    partyId: pick([null, ...partyIds]),
    direction: pick(["in", "out"]),
    amount: 1 + below(1_000_000),
    occurredAt: FIRST_DAY + below(400) * 86_400_000,
    note: "চাল ".repeat(below(40)).trim(),
  });

  function replacement(length = 300) {
    const partyIds = Array.from({ length: 5 }, newId);
    const entries = Array.from({ length }, () => [newId(), { ...entryFields(partyIds), deleted: false }]);
    const parties = partyIds.map((id) => [id, { deleted: false }]);
    return {
      kind: "replace",
      ledger: { parties: Object.fromEntries(parties), entries: Object.fromEntries(entries) },
    };
  }

  function save({ ledger }) {
    if (below(6) === 0) return { kind: "saveParty", id: newId() };
    const id = (below(3) === 0 && pick(idsOf(ledger.entries, false))) || newId();
    return { kind: "saveEntry", id, fields: entryFields(idsOf(ledger.parties, false)) };
  }

  function deletion(state) {
    const { parties, entries } = state.ledger;
    const choices = [
      { kind: "deleteEntry", id: pick(idsOf(entries, false)) },
      {
        kind: "restoreEntry",
        id: pick(idsOf(entries, true).filter((id) => !parties[entries[id].partyId]?.deleted)),
      },
      { kind: "deleteParty", id: pick(idsOf(parties, false)) },
      { kind: "restoreParty", id: pick(idsOf(parties, true)) },
    ];
    return pick(choices.filter(({ id }) => id)) ?? save(state);
  }

  function sheet() {
    const rows = Array.from({ length: 100 }, () => ({
      ...entryFields([]),
      note: `${IMPORTED} ${newId()}`,
      deleted: false,
    }));
    return { kind: "import", ledger: { entries: Object.fromEntries(rows.map((row) => [row.note, row])) } };
  }

  function merge(state) {
    const [id, ...others] = idsOf(state.ledger.parties, false);
    return others.length > 0 ? { kind: "merge", id, into: pick(others) } : { kind: "saveParty", id: newId() };
  }

  return {
    imports: sheet,
    merges: merge,
    joins: () => ({ ...replacement(100), kind: "keepBoth" }),
    upgrades: save,
    saves: save,
    deletes: deletion,
    migrations: save,
    replacements: ({ earlier }) =>
      earlier.length > 0 && below(3) === 0 ? { kind: "bringBack" } : replacement(),
    replacement,
  };
}
