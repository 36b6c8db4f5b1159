import { usualMode, type Mode } from "@/lib/ledger/modes";
import { dayOf, daySpan, onDay } from "@/lib/ledger/periods";
import type { Direction, Instant } from "@/lib/ledger/types";
import type { Batch } from "../changes/apply";
import { putRecords } from "../changes/records";
import type { Sql } from "../core/sql";
import type { Party } from "../parties/fields";
import { PARTY_KEEPER } from "../parties/parties";
import { ENTRY_KEEPER } from "./entries";
import { entryPage } from "./entry-pages";
import type { Entry, EntryFields } from "./fields";
import { WAIVED } from "./waived";

// What the Entry Form writes. One form may make a party and two entries, which commit together.

export interface ChosenTime {
  at: Instant;
  /** How much of it the owner has set. The rest follows the clock until the record is saved. */
  chosen: "nothing" | "day" | "time";
}

/** A record of which only the day was chosen comes after all that is already written on that day. */
export async function settleTime(sql: Sql, { at, chosen }: ChosenTime): Promise<Instant> {
  const now = Date.now();
  if (chosen === "time") return at;
  if (chosen === "nothing" || dayOf(at) === dayOf(now)) return now;
  const [latest] = await entryPage(sql, daySpan(at), [], { limit: 1 });
  return Math.max(onDay(now, dayOf(at)), latest?.occurredAt ?? 0);
}

/** Where credit is usual, it is what the party last used, so that a lender chooses Cash once. */
export async function offeredMode(
  sql: Sql,
  party: Pick<Party, "id" | "type"> | undefined,
  direction: Direction,
): Promise<Mode> {
  const usual = usualMode(party?.type, direction);
  if (!party || usual !== "credit") return usual;
  const [last] = await sql.all<{ mode: Mode }>(
    `SELECT mode FROM entries WHERE party_id = ? AND deleted_at IS NULL AND direction = ? AND NOT ${WAIVED}
     ORDER BY occurred_at DESC, created_at DESC LIMIT 1`,
    [party.id, direction],
  );
  return last?.mode ?? usual;
}

export interface TypedEntry extends Omit<EntryFields, "occurredAt"> {
  when: ChosenTime;
  /** The party, if it is not in the book yet. */
  newParty: Pick<Party, "type" | "name"> | null;
  /** A second entry of the same time: what was paid on a bill, or what was let go of a balance. */
  companion?: Pick<Entry, "id" | "direction" | "amount" | "mode">;
}

/** Resolves to the entries written. One of no amount is left out. */
export async function writeTypedEntry(
  batch: Batch,
  id: string,
  { when, newParty, companion, ...fields }: TypedEntry,
): Promise<(EntryFields & { id: string })[]> {
  const { sql } = batch;
  const { partyId } = fields;
  if (newParty && partyId)
    await putRecords(batch, PARTY_KEEPER, [{ ...newParty, id: partyId, openingBalance: 0 }]);
  const entry = { ...fields, id, occurredAt: await settleTime(sql, when) };
  const entries = [entry, { ...entry, amount: 0, ...companion }].filter(({ amount }) => amount > 0);
  await putRecords(batch, ENTRY_KEEPER, entries);
  return entries;
}
