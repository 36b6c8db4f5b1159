import { writeLocal } from "@/lib/db/connection";
import { copyState } from "@/lib/db/copies";
import { nudgeDueAt } from "@/lib/snapshot/upkeep";
import { useCalendar } from "@/store/calendar";
import { announceFailure } from "@/store/feedback";
import { useLiveQuery } from "./useLiveQuery";

function dismiss(): void {
  writeLocal((sql) => copyState.save(sql, { nudgeDismissedAt: Date.now() })).catch(announceFailure);
}

export function useCopyNudge(): { due: boolean; dismiss(): void } {
  const today = useCalendar((calendar) => calendar.today);
  const { data } = useLiveQuery(today, async (sql) => Date.now() >= ((await nudgeDueAt(sql)) ?? Infinity));
  return { due: data === true, dismiss };
}
