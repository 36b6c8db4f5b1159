import { useFocusEffect } from "@react-navigation/native";
import { useState } from "react";
import { useLiveQuery, type LiveQuery } from "@/hooks/query/useLiveQuery";
import { read } from "@/lib/db/core";
import {
  narrows,
  rangeTotals,
  startEntrySearch,
  type EntryFilter,
  type EntryMatches,
  type EntrySearch,
  type RangeTotals,
} from "@/lib/db/entries";
import type { Span } from "@/lib/ledger/periods";
import { useCalendar } from "@/store/calendar";

const PAGE = 20;
/** Enough for most first pages, which then need no second drawing. */
const STEPS_IN_FIRST_JOB = 3;

interface Heading extends RangeTotals {
  /** The range and filter that were searched for. */
  key: string;
}

interface Underway {
  heading: Heading;
  search: EntrySearch;
}

type Found = Heading & EntryMatches;

export interface LiveSearch extends LiveQuery<Found> {
  loadMore(): void;
}

/** What to show once a search has got this far. */
function updated(shown: Found | undefined, { heading, search }: Underway, wanted: number): Found {
  const latest = { ...heading, ...search.matches() };
  if (shown?.key !== heading.key) return latest;
  // After a write, a list that shrank and grew again would lose its place.
  const rows = !search.isFilled(wanted) && shown.rows.length > latest.rows.length ? shown.rows : latest.rows;
  const same =
    latest.range === shown.range &&
    rows === shown.rows &&
    latest.totals === shown.totals &&
    latest.ended === shown.ended;
  return same ? shown : { ...latest, rows };
}

/** The matches of a filter, live. The search goes on, a short job at a time, only while its screen is in view. */
export function useEntrySearch(span: Span, filter: EntryFilter): LiveSearch {
  const { todaySpan } = useCalendar();
  const key = narrows(filter) ? JSON.stringify([span, filter, todaySpan]) : "";
  const [shown, setShown] = useState<Found>();
  const [reach, setReach] = useState({ key, rows: PAGE });
  const [broken, setBroken] = useState<{ underway: Underway; failure: unknown }>();
  const wanted = reach.key === key ? reach.rows : PAGE;

  const started = useLiveQuery(key, async (sql) => {
    if (key === "") return void setShown(undefined);
    const search = await startEntrySearch(sql, span, filter);
    for (let steps = 0; steps < STEPS_IN_FIRST_JOB && !search.isFilled(wanted); steps += 1) {
      await search.step(sql, wanted);
    }
    const underway = { heading: { key, ...(await rangeTotals(sql, span)) }, search };
    setShown((before) => updated(before, underway, wanted));
    return underway;
  });
  const underway = started.data?.heading.key === key ? started.data : undefined;

  useFocusEffect(() => {
    if (!underway) return;
    let stopped = false;
    async function work(current: Underway): Promise<void> {
      const { search } = current;
      do {
        await read(async (sql) => {
          if (!stopped) await search.step(sql, wanted);
        });
        if (stopped || search.isOutdated()) return;
        setShown((before) => updated(before, current, wanted));
      } while (search.hasWork(wanted));
    }
    work(underway).catch((failure: unknown) => setBroken({ underway, failure }));
    return () => {
      stopped = true;
    };
  });

  return {
    data: key === "" ? undefined : shown && (shown.key === key ? shown : { ...shown, totals: undefined }),
    failure: started.failure ?? (broken?.underway === underway ? broken?.failure : undefined),
    retry: started.retry,
    loadMore() {
      if (shown?.key === key && !shown.ended && shown.rows.length >= wanted) {
        setReach({ key, rows: wanted + PAGE });
      }
    },
  };
}
