import { useState } from "react";
import {
  readPagesAhead,
  usePagedQuery,
  type PagedQuery,
  type PagedSource,
} from "@/hooks/query/usePagedQuery";
import { dueSince, ledgerPage, ledgerTotals, type LedgerLine, type LedgerTotals } from "@/lib/db/entries";
import { findParty } from "@/lib/db/parties";
import { ALL_TIME, NAMED_PERIODS, type Period, type Span } from "@/lib/ledger/periods";
import { Refusal } from "@/lib/ledger/refusal";
import type { Instant, PartyAccount } from "@/lib/ledger/types";
import { useCalendar } from "@/store/calendar";

export interface LedgerFilter {
  period: Period;
  search: string;
}

export interface LedgerHead {
  party: PartyAccount;
  span: Span;
  totals: LedgerTotals;
  dueSince: Instant | "opening" | null;
}

export interface PartyLedger extends PagedQuery<LedgerHead, LedgerLine> {
  /** Null while the search and the dates are folded away. */
  filter: LedgerFilter | null;
  setFilter(filter: LedgerFilter | null): void;
}

export const WHOLE_LEDGER: LedgerFilter = { period: NAMED_PERIODS.all, search: "" };

function ledgerSource(partyId: string, span: Span, search: string): PagedSource<LedgerHead, LedgerLine> {
  return {
    key: ["ledger", partyId, span, search],
    async head(sql) {
      const party = await findParty(sql, partyId);
      if (!party) throw new Refusal("rules.purged");
      return {
        party,
        span,
        totals: await ledgerTotals(sql, party, span),
        dueSince: await dueSince(sql, party),
      };
    },
    rows: (sql, page, { party }) => ledgerPage(sql, party, { span, search }, page),
  };
}

export function readLedgerAhead(partyId: string): void {
  readPagesAhead(ledgerSource(partyId, ALL_TIME, ""));
}

export function usePartyLedger(partyId: string): PartyLedger {
  const [filter, setFilter] = useState<LedgerFilter | null>(null);
  const { period, search } = filter ?? WHOLE_LEDGER;
  const span = useCalendar().spanOf(period);
  return { ...usePagedQuery(ledgerSource(partyId, span, search)), filter, setFilter };
}
