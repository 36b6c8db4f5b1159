import { AppState } from "react-native";
import { create } from "zustand";
import { dayOf, spanOf, unitSpan, type LocalDay, type Period, type Span } from "@/lib/ledger/periods";

export interface Calendar {
  today: LocalDay;
  todaySpan: Span;
  spanOf(period: Period): Span;
}

function currentCalendar(): Calendar {
  const today = dayOf(Date.now());
  return { today, todaySpan: unitSpan("day", today), spanOf: (period) => spanOf(period, today) };
}

/** Replaced whole when the day or the time zone changes, so that whatever derives from it follows. */
export const useCalendar = create<Calendar>(currentCalendar);

/** Moves "today" at midnight and on resume, until the returned function is called. */
export function followCalendar(): () => void {
  let midnight: ReturnType<typeof setTimeout> | undefined;
  function check(): void {
    const calendar = currentCalendar();
    if (calendar.todaySpan.from !== useCalendar.getState().todaySpan.from) useCalendar.setState(calendar);
    clearTimeout(midnight);
    midnight = setTimeout(check, calendar.todaySpan.to - Date.now());
  }
  check();
  const resume = AppState.addEventListener("change", check);
  return () => {
    clearTimeout(midnight);
    resume.remove();
  };
}
