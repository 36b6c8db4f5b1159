import { cashTotals } from "@/lib/db/day-totals";
import { liveParty } from "@/lib/db/parties";
import { ledgerTotals, type LedgerTotals } from "@/lib/db/party-ledger";
import type { Sql } from "@/lib/db/sql";
import { typeTotals, type CountedFlow } from "@/lib/db/type-totals";
import type { Span } from "@/lib/ledger/periods";
import type { ReportJob, ReportScope } from "./job";

export async function scopeTotals(sql: Sql, scope: ReportScope, span: Span): Promise<CountedFlow> {
  if (scope !== "cash") return typeTotals(sql, scope, span);
  const [totals] = await cashTotals(sql, [span]);
  return totals!;
}

export type JobTotals = CountedFlow & Partial<LedgerTotals> & { scope: ReportScope; span: Span };

/** What a report will add up to, without reading its rows. */
export async function jobTotals(sql: Sql, job: ReportJob, span: Span): Promise<JobTotals> {
  if (job.kind !== "statement")
    return { scope: job.scope, span, ...(await scopeTotals(sql, job.scope, span)) };
  const party = await liveParty(sql, job.partyId);
  return { scope: party.type, span, ...(await ledgerTotals(sql, party, span)) };
}
