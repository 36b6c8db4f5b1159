import { usePages, type Pages, type Paging } from "@/hooks/query/usePages";
import { useReading, type Answer } from "@/hooks/query/useReading";
import { read } from "@/lib/db/core";
import {
  matchPage,
  matchTotals,
  narrows,
  rangeTotals,
  settleSearch,
  type Dated,
  type EntryFilter,
  type EntrySearch,
  type ListedEntry,
  type RangeTotals,
} from "@/lib/db/entries";
import { cashTotalsOf, type CashTotals } from "@/lib/ledger/flow";
import type { Span } from "@/lib/ledger/periods";
import { useCalendar } from "@/store/calendar";

type SearchHead = RangeTotals & { settled: Pick<EntrySearch, "span" | "insideWords"> };

export interface FoundEntries extends Pages<SearchHead, Dated<ListedEntry>> {
  /** Absent until every match is counted. */
  totals: CashTotals | undefined;
}

const SEARCHED = ["entries", "parties"] as const;

/** The matches of a filter. The first of them show before all are counted. There is no data while nothing is filtered. */
export function useEntrySearch(span: Span, filter: EntryFilter): Answer<FoundEntries> & { paging: Paging } {
  const { todaySpan } = useCalendar();
  const enabled = narrows(filter);
  const pages = usePages<SearchHead, Dated<ListedEntry>>(
    {
      key: ["matches", span, filter, todaySpan],
      tables: SEARCHED,
      async load(page, signal) {
        const settled = await settleSearch({ span, filter, signal });
        return {
          rows: await matchPage({ filter, signal, ...settled }, page),
          head: { ...(await read((sql) => rangeTotals(sql, span))), settled },
        };
      },
    },
    { enabled },
  );
  const found = enabled && !pages.isBehind ? pages.data : undefined;
  // When every match is in hand, the book need not be read a second time.
  const all = found?.ended && found.skipped === 0 ? cashTotalsOf(found.rows) : undefined;
  const counted = useReading(
    {
      key: ["match totals", filter, found?.head.settled],
      tables: SEARCHED,
      load: (signal) => matchTotals({ span, filter, signal, ...found?.head.settled }),
    },
    { enabled: found !== undefined && !all },
  );
  return {
    data: found && { ...found, totals: all ?? (counted.isBehind ? undefined : counted.data) },
    failure: pages.failure ?? counted.failure,
    retry: pages.failure ? pages.retry : counted.retry,
    paging: pages.paging,
  };
}
