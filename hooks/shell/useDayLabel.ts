import { holds } from "@/lib/ledger/periods";
import type { Instant } from "@/lib/ledger/types";
import { useCalendar } from "@/store/calendar";
import { useLocale } from "./useLocale";

/** Words a day as "Today", "Yesterday" or its date. A brief one leaves out this year. */
export function useDayLabel(): (at: Instant, form?: "brief") => string {
  const { t, day, dayInYear, year } = useLocale();
  const { todaySpan, yesterdaySpan } = useCalendar();
  return (at, form) => {
    if (holds(todaySpan, at)) return t("time.period.today");
    if (holds(yesterdaySpan, at)) return t("time.period.yesterday");
    return form === "brief" && year(at) === year(todaySpan.from) ? dayInYear(at) : day(at);
  };
}
