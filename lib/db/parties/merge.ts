import { MAX_AMOUNT, MAX_LENGTH } from "@/constants/limits";
import { asBalanceOf } from "@/lib/ledger/balance";
import { phoneKeyOf, sharesNumberWith } from "@/lib/ledger/matching/phones";
import { Refusal } from "@/lib/ledger/refusal";
import { fitsLength } from "@/lib/ledger/text";
import type { Batch } from "../changes/apply";
import { markRecords, putRecords } from "../changes/records";
import { jsonRows } from "../core/sql";
import { ENTRY_KEEPER } from "../entries/entries";
import { liveParty, PARTY_KEEPER } from "./parties";

const ENTRIES_AT_ONCE = 2000;

/** The kept party's phone, and then the other's if that is new and there is room. */
function joinedPhones(kept: string | null, other: string | null): string | null {
  if (kept === null || other === null) return kept ?? other;
  const both = `${kept}, ${other}`;
  return sharesNumberWith(phoneKeyOf(kept))(phoneKeyOf(other)) || !fitsLength(both, MAX_LENGTH.phone)
    ? kept
    : both;
}

/** Moves all that one party has to another, and deletes it. No entry changes its amount, mode or date. */
export async function mergeParties(batch: Batch, fromId: string, intoId: string): Promise<void> {
  const { sql } = batch;
  if (fromId === intoId) throw new Refusal("tidy.merge.itself");
  const from = await liveParty(sql, fromId);
  const into = await liveParty(sql, intoId);
  const openingBalance = into.openingBalance + asBalanceOf(into.type, from.type, from.openingBalance);
  if (Math.abs(openingBalance) > MAX_AMOUNT) throw new Refusal("amount.tooLarge");
  const moved = await jsonRows<{ id: string; partyId: string }>(
    sql,
    "'id', id, 'partyId', ?2",
    "SELECT id FROM entries WHERE party_id = ?1 AND deleted_at IS NULL",
    [fromId, intoId],
  );
  while (moved.length > 0) await putRecords(batch, ENTRY_KEEPER, moved.splice(0, ENTRIES_AT_ONCE));
  await putRecords(batch, PARTY_KEEPER, [
    {
      id: intoId,
      openingBalance,
      phone: joinedPhones(into.phone, from.phone),
      creditLimit: into.creditLimit ?? from.creditLimit,
      language: into.language ?? from.language,
      promisedOn: into.promisedOn ?? from.promisedOn,
    },
    // If it is put back from Recently deleted, its opening balance must not count twice.
    { id: fromId, openingBalance: 0 },
  ]);
  await markRecords(batch, PARTY_KEEPER, "deleted", [fromId]);
}
