import { holds, NAMED_PERIODS } from "@/lib/ledger/periods";
import type { Instant } from "@/lib/ledger/types";
import { useCalendar } from "@/store/calendar";
import { useLocale } from "./useLocale";

/** Words a day as "Today", "Yesterday" or its date. */
export function useDayLabel(): (at: Instant) => string {
  const { t, day } = useLocale();
  const { todaySpan, spanOf } = useCalendar();
  const yesterday = spanOf(NAMED_PERIODS.yesterday);
  return (at) => {
    if (holds(todaySpan, at)) return t("time.period.today");
    return holds(yesterday, at) ? t("time.period.yesterday") : day(at);
  };
}
