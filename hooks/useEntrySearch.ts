import { useFocusEffect } from "@react-navigation/native";
import { useState } from "react";
import { read } from "@/lib/db/connection";
import { narrows, type EntryFilter } from "@/lib/db/entry-match";
import { startEntrySearch, type EntrySearch, type Matches } from "@/lib/db/entry-search";
import type { Span } from "@/lib/ledger/periods";
import { useCalendar } from "@/store/calendar";
import { useLiveQuery, type LiveQuery } from "./useLiveQuery";

const PAGE = 20;
/** Enough for most first pages, which then need no second drawing. */
const STEPS_IN_FIRST_JOB = 3;

interface Found extends Matches {
  /** The search that these answer. */
  key: string;
}

export interface LiveSearch extends LiveQuery<Found> {
  loadMore(): void;
}

/** What to show once a search has got this far. */
function updated(shown: Found | undefined, key: string, search: EntrySearch, wanted: number): Found {
  const latest = { ...search.matches(), key };
  if (shown?.key !== key) return latest;
  // After a write, a list that shrank and grew again would lose its place.
  const rows = !search.isFilled(wanted) && shown.rows.length > latest.rows.length ? shown.rows : latest.rows;
  const same = rows === shown.rows && latest.totals === shown.totals && latest.ended === shown.ended;
  return same ? shown : { ...latest, rows };
}

/** The matches of a filter, live. The search goes on, a short job at a time, only while its screen is in view. */
export function useEntrySearch(span: Span, filter: EntryFilter): LiveSearch {
  const { todaySpan } = useCalendar();
  const key = narrows(filter) ? JSON.stringify([span, filter, todaySpan]) : "";
  const [shown, setShown] = useState<Found>();
  const [reach, setReach] = useState({ key, rows: PAGE });
  const [broken, setBroken] = useState<{ search: EntrySearch; failure: unknown }>();
  const wanted = reach.key === key ? reach.rows : PAGE;

  const started = useLiveQuery(key, async (sql) => {
    if (key === "") return void setShown(undefined);
    const search = await startEntrySearch(sql, span, filter);
    for (let steps = 0; steps < STEPS_IN_FIRST_JOB && !search.isFilled(wanted); steps += 1) {
      await search.step(sql, wanted);
    }
    setShown((before) => updated(before, key, search, wanted));
    return { key, search };
  });
  const search = started.data?.key === key ? started.data.search : undefined;

  useFocusEffect(() => {
    if (!search) return;
    let stopped = false;
    async function work(search: EntrySearch): Promise<void> {
      do {
        await read(async (sql) => {
          if (!stopped) await search.step(sql, wanted);
        });
        if (stopped || search.isOutdated()) return;
        setShown((before) => updated(before, key, search, wanted));
      } while (search.hasWork(wanted));
    }
    work(search).catch((failure: unknown) => setBroken({ search, failure }));
    return () => {
      stopped = true;
    };
  });

  return {
    data: key === "" ? undefined : shown && (shown.key === key ? shown : { ...shown, totals: undefined }),
    failure: started.failure ?? (broken?.search === search ? broken?.failure : undefined),
    retry: started.retry,
    loadMore() {
      if (shown?.key === key && !shown.ended && shown.rows.length >= wanted) {
        setReach({ key, rows: wanted + PAGE });
      }
    },
  };
}
