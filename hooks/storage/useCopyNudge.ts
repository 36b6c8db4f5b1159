import { useReading } from "@/hooks/query/useReading";
import { read } from "@/lib/db/core";
import { copyState } from "@/lib/db/settings";
import { nudgeDueAt } from "@/lib/snapshot/upkeep";
import { useCalendar } from "@/store/calendar";
import { announceFailure } from "@/store/feedback";

function dismiss(): void {
  copyState.save({ nudgeDismissedAt: Date.now() }).catch(announceFailure);
}

async function isDue(): Promise<boolean> {
  return Date.now() >= ((await read(nudgeDueAt)) ?? Infinity);
}

export function useCopyNudge(): { due: boolean; dismiss(): void } {
  const today = useCalendar((calendar) => calendar.today);
  const { data } = useReading({ key: ["copy nudge", today], tables: ["entries", "settings"], load: isDue });
  return { due: data === true, dismiss };
}
