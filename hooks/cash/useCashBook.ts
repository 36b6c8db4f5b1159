import { useState } from "react";
import { drawerReading } from "@/hooks/counts/useDrawer";
import { prefetch } from "@/hooks/query/client";
import { pagesOf, usePages, type PagedReading, type Pages, type Paging } from "@/hooks/query/usePages";
import type { Answer } from "@/hooks/query/useReading";
import { read } from "@/lib/db/core";
import {
  cashOverview,
  cashPage,
  hasWords,
  narrows,
  NO_FILTER,
  type CashLine,
  type CashOverview,
  type EntryFilter,
} from "@/lib/db/entries";
import type { CashTotals } from "@/lib/ledger/flow";
import { daySpan, NAMED_PERIODS, periodOf, type Period, type Span } from "@/lib/ledger/periods";
import { useCalendar, type Calendar } from "@/store/calendar";
import { useEntrySearch, type FoundEntries } from "./useEntrySearch";
import { useSavedElsewhere } from "./useSavedElsewhere";

export interface CashView {
  summary: CashOverview;
  /** Changes when the rows answer another range or search. */
  listKey: string;
  rows: CashLine[];
  ended: boolean;
  insideWords: boolean;
  /** Null without a search or filter, and "counting" until the totals of this one are known. */
  matches: CashTotals | "counting" | null;
}

export interface CashBook extends Answer<CashView> {
  period: Period;
  filter: EntryFilter;
  setPeriod(period: Period): void;
  /** Narrows the range to a span of whole local days. */
  showSpan(span: Span): void;
  /** Today, with nothing filtered out. */
  showToday(): void;
  setFilter(changes: Partial<EntryFilter>): void;
  paging: Paging | undefined;
}

const FIRST_PERIOD = NAMED_PERIODS.today;

function cashReading(span: Span, { todaySpan, starts }: Calendar): PagedReading<CashOverview, CashLine> {
  return {
    key: ["cash", span, todaySpan, starts],
    tables: ["entries", "parties", "drawer"],
    load: (page) =>
      read(async (sql) => ({
        head: await cashOverview(sql, span, todaySpan, starts),
        rows: await cashPage(sql, span, page),
      })),
  };
}

export function prefetchCashBook(): void {
  const calendar = useCalendar.getState();
  prefetch(drawerReading(Date.now()));
  prefetch(pagesOf(cashReading(calendar.spanOf(FIRST_PERIOD), calendar)));
}

function viewOf(
  pages: Pages<CashOverview, CashLine>,
  found: FoundEntries | undefined,
  searching: boolean,
): CashView {
  const { key, rows, ended } = found ?? (searching ? { key: "", rows: [], ended: false } : pages);
  return {
    summary: { ...pages.head, ...found?.head },
    listKey: key,
    insideWords: found?.head.settled.insideWords ?? false,
    rows,
    ended,
    matches: searching ? (found?.totals ?? "counting") : null,
  };
}

export function useCashBook(): CashBook {
  const calendar = useCalendar();
  const { spanOf, starts } = calendar;
  const [chosenPeriod, setPeriod] = useState<Period | null>(null);
  const [filter, setFilter] = useState(NO_FILTER);
  const browsed = chosenPeriod ?? FIRST_PERIOD;
  // Until the owner picks a range, a search looks through the whole book.
  const period = chosenPeriod === null && (hasWords(filter) || filter.party) ? NAMED_PERIODS.all : browsed;
  const span = spanOf(period);

  const search = useEntrySearch(span, filter);
  const pages = usePages(cashReading(spanOf(browsed), calendar));
  const showSpan = (part: Span): void => setPeriod(periodOf(part, starts));

  useSavedElsewhere(span, filter, (at) => {
    setFilter(NO_FILTER);
    showSpan(daySpan(at));
  });

  const failure = pages.failure ?? search.failure;
  return {
    data: pages.data && failure === undefined ? viewOf(pages.data, search.data, narrows(filter)) : undefined,
    failure,
    retry: pages.failure ? pages.retry : search.retry,
    period,
    filter,
    setPeriod,
    showSpan,
    showToday() {
      setFilter(NO_FILTER);
      setPeriod(null);
    },
    setFilter: (changes) => setFilter((before) => ({ ...before, ...changes })),
    paging: narrows(filter) ? search.data && search.paging : pages.paging,
  };
}
