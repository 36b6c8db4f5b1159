import { GIVEN, type SqlWriter } from "../core/sql";
import { STRETCH_MS } from "./stretches";

// Each of these is worked out for a row of `parties`.

export const LIVE_ENTRIES =
  "entries INDEXED BY entries_by_party WHERE party_id = parties.id AND deleted_at IS NULL";

/** A party counts from its creation or its first entry, and its opening balance dates from then. */
const COUNTS_FROM = `min(parties.created_at, coalesce((SELECT min(occurred_at) FROM ${LIVE_ENTRIES}), parties.created_at))`;

export const CREDIT_ENTRIES = `${LIVE_ENTRIES} AND direction = iif(parties.type = 'customer', 'out', 'in')`;

/** Of the party, or of one of its stretches. */
const CREDIT = "iif(parties.type = 'customer', total_out, total_in)";

// Payments cover the oldest credits first, so what is due is the newest credits, counted backwards: whole stretches,
// and then the entries of the one that reaches the balance. The rows come in the window's order, so each count stops there.
const OLDEST_UNPAID = `
  SELECT (
    SELECT occurred_at FROM (
      SELECT occurred_at, sum(amount) OVER (ORDER BY occurred_at DESC ROWS UNBOUNDED PRECEDING) AS since
      FROM ${CREDIT_ENTRIES} AND occurred_at < (reached.stretch + 1) * ${STRETCH_MS})
    WHERE since >= parties.balance - reached.later LIMIT 1)
  FROM (
    SELECT stretch, since - credit AS later FROM (
      SELECT stretch, ${CREDIT} AS credit, sum(${CREDIT}) OVER (ORDER BY stretch DESC) AS since
      FROM party_stretches WHERE party_id = parties.id)
    WHERE since >= parties.balance LIMIT 1) AS reached`;

/** When the oldest credit that payments have not covered was given. */
export const DUE_SINCE = `CASE WHEN balance <= 0 THEN NULL WHEN balance > ${CREDIT} THEN ${COUNTS_FROM} ELSE (${OLDEST_UNPAID}) END`;

export async function refreshDueSince(sql: SqlWriter, partyIds: string[]): Promise<void> {
  if (partyIds.length > 0)
    await sql.run(`UPDATE parties SET due_since = ${DUE_SINCE} WHERE id IN ${GIVEN}`, [
      JSON.stringify(partyIds),
    ]);
}
