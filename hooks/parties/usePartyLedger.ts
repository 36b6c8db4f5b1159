import { useState } from "react";
import { prefetch } from "@/hooks/query/client";
import { pagesOf, usePages, type PagedAnswer, type PagedReading } from "@/hooks/query/usePages";
import { useReading } from "@/hooks/query/useReading";
import { read } from "@/lib/db/core";
import {
  ledgerPage,
  ledgerTotals,
  needsInsideWords,
  totalWaived,
  type LedgerLine,
  type LedgerTotals,
} from "@/lib/db/entries";
import { findCounterpart, findParty, type PartyAccount } from "@/lib/db/parties";
import { ALL_TIME, NAMED_PERIODS, type Period, type Span } from "@/lib/ledger/periods";
import { Refusal } from "@/lib/ledger/refusal";
import type { Flow } from "@/lib/ledger/types";
import { useCalendar } from "@/store/calendar";

export interface LedgerFilter {
  period: Period;
  search: string;
}

export interface LedgerHead {
  party: PartyAccount;
  span: Span;
  totals: LedgerTotals;
  /** The part of the totals that was discounted or written off. */
  waived: Flow;

  insideWords: boolean;
}

export interface PartyLedger extends PagedAnswer<LedgerHead, LedgerLine> {
  /** Null while the search and the dates are folded away. */
  filter: LedgerFilter | null;
  setFilter(filter: LedgerFilter | null): void;
}

export const WHOLE_LEDGER: LedgerFilter = { period: NAMED_PERIODS.all, search: "" };

function ledgerReading(partyId: string, span: Span, search: string): PagedReading<LedgerHead, LedgerLine> {
  return {
    key: ["ledger", partyId, span, search],
    tables: ["parties", "entries"],
    load: (page) =>
      read(async (sql) => {
        const party = await findParty(sql, partyId);
        if (!party) throw new Refusal("rules.purged");
        const insideWords = await needsInsideWords(sql, party, { span, search });
        return {
          head: {
            insideWords,
            party,
            span,
            waived: await totalWaived(sql, span, party),

            totals: await ledgerTotals(sql, party, span),
          },
          rows: await ledgerPage(sql, party, { span, search, insideWords }, page),
        };
      }),
  };
}

export function prefetchLedger(partyId: string): void {
  prefetch(pagesOf(ledgerReading(partyId, ALL_TIME, "")));
}

export function usePartyLedger(partyId: string): PartyLedger {
  const [filter, setFilter] = useState<LedgerFilter | null>(null);
  const { period, search } = filter ?? WHOLE_LEDGER;
  const span = useCalendar().spanOf(period);
  return { ...usePages(ledgerReading(partyId, span, search)), filter, setFilter };
}

/** Few parties have one, so the ledger does not wait for it. */
export function useCounterpart({ type, phone }: PartyAccount): PartyAccount | undefined {
  const load = async (): Promise<PartyAccount | null> =>
    (await read((sql) => findCounterpart(sql, { type, phone }))) ?? null;
  const { data, isBehind } = useReading({ key: ["counterpart", type, phone], tables: ["parties"], load });
  return (!isBehind && data) || undefined;
}
