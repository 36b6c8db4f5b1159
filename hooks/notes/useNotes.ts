import { usePages, type Paging } from "@/hooks/query/usePages";
import type { Answer } from "@/hooks/query/useReading";
import { useMinute } from "@/hooks/shell/useMinute";
import { read } from "@/lib/db/core";
import { quietNotes, remindingNotes, type ListedNote } from "@/lib/db/notes";
import type { Instant } from "@/lib/ledger/types";
import { soonestFirst } from "@/lib/reminders/urgency";

export interface NoteList extends Answer<ListedNote[]> {
  now: Instant;
  hasReminders: boolean;
  paging: Paging;
}

/** Notes with a reminder, soonest first, and then the rest a page at a time. */
export function useNotes(): NoteList {
  const now = useMinute();
  const { data, paging, ...answer } = usePages<ListedNote[], ListedNote>({
    key: ["notes"],
    tables: ["notes"],
    load: (page) =>
      read(async (sql) => ({ head: await remindingNotes(sql), rows: await quietNotes(sql, page) })),
  });
  // Once quiet notes are skipped, so are all the reminders above them.
  const above = paging.skipped > 0 ? (data?.head.length ?? 0) : 0;
  return {
    ...answer,
    data: data && [...soonestFirst(data.head.slice(above), now), ...data.rows],
    paging: {
      ...paging,
      skipped: above + paging.skipped,
      onGapReached: (index) => paging.onGapReached(Math.max(index - above, 0)),
    },
    now,
    hasReminders: data !== undefined && data.head.length > 0,
  };
}
