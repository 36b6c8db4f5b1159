import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { AppState } from "react-native";
import type { LiveQuery } from "@/hooks/query/useLiveQuery";
import { usePagedQuery } from "@/hooks/query/usePagedQuery";
import { quietNotes, remindingNotes } from "@/lib/db/notes";
import type { Instant } from "@/lib/ledger/types";
import { soonestFirst, type ListedNote } from "@/lib/reminders/urgency";

const MINUTE_MS = 60_000;

export interface NoteList extends LiveQuery<ListedNote[]> {
  now: Instant;
  hasReminders: boolean;
  loadMore(): void;
}

/** The time, moving on each minute while the screen is in view. */
function useMinute(): Instant {
  const [now, setNow] = useState(Date.now);
  const inView = useIsFocused();
  useEffect(() => {
    if (!inView) return;
    let timer = setTimeout(tick);
    function tick(): void {
      setNow(Date.now());
      clearTimeout(timer);
      timer = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS));
    }
    const appState = AppState.addEventListener("change", tick);
    return () => {
      clearTimeout(timer);
      appState.remove();
    };
  }, [inView]);
  return now;
}

/** Notes with a reminder, soonest first, and then the rest a page at a time. */
export function useNotes(): NoteList {
  const now = useMinute();
  const { data, ...query } = usePagedQuery<ListedNote[], ListedNote>({
    key: "notes",
    head: remindingNotes,
    rows: quietNotes,
  });
  return {
    ...query,
    data: data && [...soonestFirst(data.head, now), ...data.rows],
    now,
    hasReminders: data !== undefined && data.head.length > 0,
  };
}
