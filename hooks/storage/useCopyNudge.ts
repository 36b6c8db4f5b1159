import { useLiveQuery } from "@/hooks/query/useLiveQuery";
import { writeLocal } from "@/lib/db/core";
import { copyState } from "@/lib/db/files";
import { nudgeDueAt } from "@/lib/snapshot/upkeep";
import { useCalendar } from "@/store/calendar";
import { announceFailure } from "@/store/feedback";

function dismiss(): void {
  writeLocal((sql) => copyState.save(sql, { nudgeDismissedAt: Date.now() })).catch(announceFailure);
}

export function useCopyNudge(): { due: boolean; dismiss(): void } {
  const today = useCalendar((calendar) => calendar.today);
  const { data } = useLiveQuery(today, async (sql) => Date.now() >= ((await nudgeDueAt(sql)) ?? Infinity));
  return { due: data === true, dismiss };
}
