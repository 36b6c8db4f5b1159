import { NAMED_PERIODS, type Period } from "@/lib/ledger/periods";
import { PARTY_TYPES, type PartyType } from "@/lib/ledger/types";

export const REPORT_SCOPES = [...PARTY_TYPES, "cash"] as const;
export type ReportScope = (typeof REPORT_SCOPES)[number];

export type ReportJob =
  | { kind: "statement"; partyId: string; period: Period }
  | { kind: "dues"; scope: PartyType; period: Period }
  | { kind: "history" | "summary"; scope: ReportScope; period: Period };

export type ReportKind = ReportJob["kind"];

/** Cash has no party, so it has no statement and no dues. */
export function kindsOf(scope: ReportScope): ReportKind[] {
  return scope === "cash" ? ["history", "summary"] : ["history", "statement", "summary", "dues"];
}

/** Dues are always as of today. */
export const duesJob = (scope: PartyType): ReportJob => ({
  kind: "dues",
  scope,
  period: NAMED_PERIODS.today,
});
