import { useState } from "react";
import type { LiveQuery } from "@/hooks/query/useLiveQuery";
import { readPagesAhead, usePagedQuery, type PagedSource, type Pages } from "@/hooks/query/usePagedQuery";
import {
  cashOverview,
  cashPage,
  hasWords,
  NO_FILTER,
  type CashLine,
  type CashOverview,
  type EntryFilter,
} from "@/lib/db/entries";
import type { Tally } from "@/lib/ledger/flow";
import { daySpan, NAMED_PERIODS, periodOf, type Period, type Span } from "@/lib/ledger/periods";
import { useCalendar } from "@/store/calendar";
import { useEntrySearch, type LiveSearch } from "./useEntrySearch";
import { useSavedElsewhere } from "./useSavedElsewhere";

export interface CashView {
  summary: CashOverview;
  /** Changes when the rows answer another range or search. */
  listKey: string;
  rows: CashLine[];
  ended: boolean;
  /** Null without a search or filter, and "counting" until the totals of this one are known. */
  matches: Tally | "counting" | null;
}

export interface CashBook extends LiveQuery<CashView> {
  period: Period;
  filter: EntryFilter;
  setPeriod(period: Period): void;
  /** Narrows the range to a span of whole local days. */
  showSpan(span: Span): void;
  setFilter(changes: Partial<EntryFilter>): void;
  loadMore(): void;
}

const FIRST_PERIOD = NAMED_PERIODS.month;

function cashSource(span: Span, todaySpan: Span): PagedSource<CashOverview, CashLine> {
  return {
    key: ["cash", span, todaySpan],
    head: (sql) => cashOverview(sql, span, todaySpan),
    rows: (sql, page) => cashPage(sql, span, page),
  };
}

export function readCashBookAhead(): void {
  const { spanOf, todaySpan } = useCalendar.getState();
  readPagesAhead(cashSource(spanOf(FIRST_PERIOD), todaySpan));
}

function viewOf(pages: Pages<CashOverview, CashLine>, found: LiveSearch["data"]): CashView {
  const { key, rows, ended } = found ?? pages;
  return {
    summary: found ? { ...pages.head, span: found.span, range: found.range } : pages.head,
    listKey: key,
    rows,
    ended,
    matches: found ? (found.totals ?? "counting") : null,
  };
}

export function useCashBook(): CashBook {
  const { today, todaySpan, spanOf } = useCalendar();
  const [chosenPeriod, setPeriod] = useState<Period | null>(null);
  const [filter, setFilter] = useState(NO_FILTER);
  const browsed = chosenPeriod ?? FIRST_PERIOD;
  // Until the owner picks a range, a search looks through the whole book.
  const period = chosenPeriod === null && hasWords(filter) ? NAMED_PERIODS.all : browsed;
  const span = spanOf(period);

  const search = useEntrySearch(span, filter);
  const pages = usePagedQuery(cashSource(spanOf(browsed), todaySpan));
  const showSpan = (part: Span): void => setPeriod(periodOf(part, today));

  useSavedElsewhere(span, filter, (at) => {
    setFilter(NO_FILTER);
    showSpan(daySpan(at));
  });

  const failure = pages.failure ?? search.failure;
  return {
    data: pages.data && failure === undefined ? viewOf(pages.data, search.data) : undefined,
    failure,
    retry() {
      pages.retry();
      search.retry();
    },
    period,
    filter,
    setPeriod,
    showSpan,
    setFilter: (changes) => setFilter((before) => ({ ...before, ...changes })),
    loadMore: search.data ? search.loadMore : pages.loadMore,
  };
}
