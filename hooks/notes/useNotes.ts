import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { usePages, type Paging } from "@/hooks/query/usePages";
import type { Answer } from "@/hooks/query/useReading";
import { useMinute } from "@/hooks/shell/useMinute";
import { read } from "@/lib/db/core";
import { quietNotes, remindingNotes, type ListedNote } from "@/lib/db/notes";
import type { Instant } from "@/lib/ledger/types";
import { soonestFirst } from "@/lib/reminders/urgency";
import { useSavedNote } from "@/store/saved-note";

export interface NoteList extends Answer<ListedNote[]> {
  now: Instant;
  hasReminders: boolean;
  lastSaved: string | undefined;
  paging: Paging;
}

/** Notes with a reminder, soonest first, and then the rest a page at a time. */
export function useNotes(): NoteList {
  const now = useMinute();
  const navigation = useNavigation();
  const { id: lastSaved, isFirst } = useSavedNote();
  const savedId = isFirst && lastSaved;
  useEffect(
    () => navigation.addListener("blur", () => useSavedNote.setState({ isFirst: false })),
    [navigation],
  );
  const { data, paging, ...answer } = usePages<ListedNote[], ListedNote>({
    key: ["notes"],
    tables: ["notes"],
    load: (page) =>
      read(async (sql) => ({ head: await remindingNotes(sql), rows: await quietNotes(sql, page) })),
  });
  // Once quiet notes are skipped, so are all the reminders above them.
  const above = paging.skipped > 0 ? (data?.head.length ?? 0) : 0;
  const notes = data && [...soonestFirst(data.head.slice(above), now), ...data.rows];
  return {
    ...answer,
    data: notes && [...notes.filter(({ id }) => id === savedId), ...notes.filter(({ id }) => id !== savedId)],
    lastSaved,
    paging: {
      ...paging,
      skipped: above + paging.skipped,
      onGapReached: (index) => paging.onGapReached(Math.max(index - above, 0)),
    },
    now,
    hasReminders: data !== undefined && data.head.length > 0,
  };
}
