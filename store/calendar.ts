import isEqual from "fast-deep-equal";
import { AppState } from "react-native";
import { create } from "zustand";
import { refreshZone } from "@/lib/device/zone";
import {
  dayOf,
  spanOf,
  unitSpan,
  type LocalDay,
  type Period,
  type Span,
  type Starts,
} from "@/lib/ledger/periods";
import { useSettings } from "./settings";

export interface Calendar {
  today: LocalDay;
  todaySpan: Span;
  yesterdaySpan: Span;
  starts: Starts;
  spanOf(period: Period): Span;
}

function currentCalendar(): Calendar {
  const today = dayOf(Date.now());
  const { weekStart, yearStart } = useSettings.getState();
  const starts = { weekStart, yearStart };
  return {
    today,
    starts,
    todaySpan: unitSpan("day", today),
    yesterdaySpan: unitSpan("day", today, -1),
    spanOf: (period) => spanOf(period, today, starts),
  };
}

/** Replaced whole when the day, the time zone or the owner's week or year changes, so that whatever derives from it follows. */
export const useCalendar = create<Calendar>(currentCalendar);

/** The phone's zone or clock can change while the app is in front, and nothing tells us. */
const LONGEST_WAIT_MS = 60_000;

/** Moves "today" at midnight, on resume and when the zone changes, until the returned function is called. */
export function followCalendar(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function check(): void {
    refreshZone();
    const calendar = currentCalendar();
    const { todaySpan, starts } = useCalendar.getState();
    if (!isEqual([calendar.todaySpan, calendar.starts], [todaySpan, starts])) useCalendar.setState(calendar);
    clearTimeout(timer);
    timer = setTimeout(check, Math.min(calendar.todaySpan.to - Date.now(), LONGEST_WAIT_MS));
  }
  check();
  const stopSettings = useSettings.subscribe(check);
  const resume = AppState.addEventListener("change", check);
  return () => {
    clearTimeout(timer);
    stopSettings();
    resume.remove();
  };
}
