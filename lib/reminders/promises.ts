import type { Language } from "@/constants/choices";
import { translator } from "@/lib/i18n/translator";
import type { LocalDay } from "@/lib/ledger/periods";
import { instantOf, type Reminder } from "./times";

/** Stands in a ring's place for a note's id. */
export const PROMISES = "promises";

const RINGS_AT = "09:00:00";

/** One ring a day, however many have promised. It shows on the lock screen, so it has no name or amount. */
export function promiseReminders(days: LocalDay[], language: Language): Reminder[] {
  const title = translator.getFixedT(language)("collect.promise.ring");
  return days.map((day) => ({
    id: PROMISES,
    title,
    remindAt: instantOf(`${day}T${RINGS_AT}`),
    repeat: "none",
  }));
}
