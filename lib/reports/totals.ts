import type { Sql } from "@/lib/db/core";
import { ledgerTotals, type LedgerTotals } from "@/lib/db/entries";
import { cashTotals, typeTotals } from "@/lib/db/figures";
import { liveParty } from "@/lib/db/parties";
import { addTallies, type Tally } from "@/lib/ledger/flow";
import type { Span } from "@/lib/ledger/periods";
import type { ReportJob, ReportScope } from "./job";

export async function scopeTotals(sql: Sql, scope: ReportScope, span: Span): Promise<Tally> {
  return scope === "cash" ? addTallies(await cashTotals(sql, [span])) : typeTotals(sql, scope, span);
}

export type JobTotals = Tally & Partial<LedgerTotals> & { scope: ReportScope; span: Span };

/** What a report will add up to, without reading its rows. */
export async function jobTotals(sql: Sql, job: ReportJob, span: Span): Promise<JobTotals> {
  if (job.kind !== "statement")
    return { scope: job.scope, span, ...(await scopeTotals(sql, job.scope, span)) };
  const party = await liveParty(sql, job.partyId);
  return { scope: party.type, span, ...(await ledgerTotals(sql, party, span)) };
}
