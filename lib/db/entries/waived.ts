import { addFlows } from "@/lib/ledger/flow";
import type { Span } from "@/lib/ledger/periods";
import type { Flow } from "@/lib/ledger/types";
import type { Sql } from "../core/sql";
import { ENTRY_SUMS } from "../figures/aggregate";
import { ofPartyType } from "../figures/type-totals";
import type { Party } from "../parties/fields";
import { ofParty } from "./entry-pages";

/** The condition for a discount or a write-off. They are few, and have an index of their own. */
export const WAIVED = "mode IN ('discount', 'write-off')";

/** What was let go in a span, by party: for one party, or for all of a type. */
export async function waivedIn(
  sql: Sql,
  { from, to }: Span,
  whose: Pick<Party, "id"> | Pick<Party, "type">,
): Promise<Map<string, Flow>> {
  const { clause, params } = "id" in whose ? ofParty(whose.id) : ofPartyType(whose.type);
  const rows = await sql.all<Flow & { id: string }>(
    `SELECT party_id AS id, total_in AS totalIn, total_out AS totalOut FROM (
       SELECT party_id, ${ENTRY_SUMS} FROM entries INDEXED BY entries_waived
       WHERE ${WAIVED} AND deleted_at IS NULL AND occurred_at >= ? AND occurred_at < ? AND ${clause} GROUP BY party_id)`,
    [from, to, ...params],
  );
  return new Map(rows.map((row) => [row.id, row]));
}

export async function totalWaived(...scope: Parameters<typeof waivedIn>): Promise<Flow> {
  return addFlows([...(await waivedIn(...scope)).values()]);
}
