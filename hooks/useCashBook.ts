import { useState } from "react";
import { cashPage, cashSummary, type CashLine, type CashSummary } from "@/lib/db/cash-book";
import { hasWords, narrows, NO_FILTER, type EntryFilter } from "@/lib/db/entry-match";
import type { Tally } from "@/lib/ledger/flow";
import { daySpan, NAMED_PERIODS, periodOf, type Period, type Span } from "@/lib/ledger/periods";
import { useCalendar } from "@/store/calendar";
import { useEntrySearch } from "./useEntrySearch";
import type { LiveQuery } from "./useLiveQuery";
import { usePagedQuery } from "./usePagedQuery";
import { useSavedElsewhere } from "./useSavedElsewhere";

export interface CashView {
  summary: CashSummary;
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

export function useCashBook(): CashBook {
  const { today, todaySpan, spanOf } = useCalendar();
  const [chosenPeriod, setPeriod] = useState<Period | null>(null);
  const [filter, setFilter] = useState(NO_FILTER);
  // Until the owner picks a range, a search looks through the whole book.
  const period = chosenPeriod ?? NAMED_PERIODS[hasWords(filter) ? "all" : "month"];
  const span = spanOf(period);
  const searching = narrows(filter);

  const pages = usePagedQuery<CashSummary, CashLine>([span, todaySpan], {
    head: (sql) => cashSummary(sql, span, todaySpan),
    rows: (sql, page) => cashPage(sql, span, page),
  });
  const search = useEntrySearch(span, filter);
  const showSpan = (part: Span): void => setPeriod(periodOf(part, today));

  useSavedElsewhere(span, filter, (at) => {
    setFilter(NO_FILTER);
    showSpan(daySpan(at));
  });

  const failure = pages.failure ?? search.failure;
  const list = search.data ?? pages.data;
  return {
    data:
      pages.data && list && failure === undefined
        ? {
            summary: pages.data.head,
            listKey: list.key,
            rows: list.rows,
            ended: list.ended,
            matches: searching ? (search.data?.totals ?? "counting") : null,
          }
        : undefined,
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
    loadMore: searching ? search.loadMore : pages.loadMore,
  };
}
