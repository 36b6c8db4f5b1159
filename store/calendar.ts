import { AppState } from "react-native";
import { create } from "zustand";
import { refreshZone } from "@/lib/device/zone";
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

/** The phone's zone or clock can change while the app is in front, and nothing tells us. */
const LONGEST_WAIT_MS = 60_000;

/** Moves "today" at midnight, on resume and when the zone changes, until the returned function is called. */
export function followCalendar(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function check(): void {
    refreshZone();
    const calendar = currentCalendar();
    const { from, to } = useCalendar.getState().todaySpan;
    if (calendar.todaySpan.from !== from || calendar.todaySpan.to !== to) useCalendar.setState(calendar);
    clearTimeout(timer);
    timer = setTimeout(check, Math.min(calendar.todaySpan.to - Date.now(), LONGEST_WAIT_MS));
  }
  check();
  const resume = AppState.addEventListener("change", check);
  return () => {
    clearTimeout(timer);
    resume.remove();
  };
}
