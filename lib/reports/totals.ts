import type { Sql } from "@/lib/db/core";
import { ledgerTotals, totalWaived, type LedgerTotals } from "@/lib/db/entries";
import { cashTotals, typeTotals } from "@/lib/db/figures";
import { liveParty } from "@/lib/db/parties";
import { addCashTotals, type Tally } from "@/lib/ledger/flow";
import type { ModeFlows } from "@/lib/ledger/modes";
import type { Span } from "@/lib/ledger/periods";
import type { Flow } from "@/lib/ledger/types";
import type { ReportJob, ReportScope } from "./job";

export interface ScopeTotals extends Tally {
  /** For parties, the part that was discounted or written off. */
  waived?: Flow;
  /** For the Cash Book. */
  modes?: ModeFlows;
}

export async function scopeTotals(sql: Sql, scope: ReportScope, span: Span): Promise<ScopeTotals> {
  if (scope === "cash") return addCashTotals(await cashTotals(sql, [span]));
  return { ...(await typeTotals(sql, scope, span)), waived: await totalWaived(sql, span, { type: scope }) };
}

export type JobTotals = ScopeTotals & Partial<LedgerTotals> & { scope: ReportScope; span: Span };

/** What a report will add up to, without reading its rows. */
export async function jobTotals(sql: Sql, job: ReportJob, span: Span): Promise<JobTotals> {
  if (job.kind !== "statement")
    return { scope: job.scope, span, ...(await scopeTotals(sql, job.scope, span)) };
  const party = await liveParty(sql, job.partyId);
  return {
    scope: party.type,
    span,
    ...(await ledgerTotals(sql, party, span)),
    waived: await totalWaived(sql, span, party),
  };
}
