import { getDate } from "date-fns/getDate";
import { setDate } from "date-fns/setDate";
import { subMonths } from "date-fns/subMonths";
import { addMinutes } from "date-fns/addMinutes";
import { roundToNearestHours } from "date-fns/roundToNearestHours";
import * as z from "zod/mini";
import { rulesOf, valuesOf } from "@/lib/db/core";
import { NOTE_FIELDS, type NoteFields } from "@/lib/db/notes";
import type { TextKey } from "@/lib/i18n/resources";
import { dayOf } from "@/lib/ledger/periods";
import { instantRule } from "@/lib/ledger/rules";
import type { Instant } from "@/lib/ledger/types";
import { timesAround, type Timing } from "./times";

const PAST_TIME: TextKey = "notes.pastTime";

/** What the editor opens with. A repeating note shows its next time, since its first may be long past. */
export function startingFields(stored: NoteFields | undefined, now: Instant): NoteFields {
  if (!stored) return { title: "", body: "", items: [], remindAt: null, repeat: "none", status: "open" };
  return { ...valuesOf(NOTE_FIELDS, stored), remindAt: timesAround(stored, now).next ?? stored.remindAt };
}

/** The next whole hour that is at least ten minutes away. */
export function suggestedTime(now: Instant): Instant {
  return roundToNearestHours(addMinutes(now, 10), { roundingMethod: "ceil" }).getTime();
}

/** A month that is too short shows the 31st as its last day. A new hour on that day still belongs to the 31st. */
function onDayOfMonth(chosen: Instant, dayOfMonth: number): Instant {
  if (getDate(chosen) === dayOfMonth) return chosen;
  for (let months = 1; ; months += 1) {
    const earlier = setDate(subMonths(chosen, months), dayOfMonth).getTime();
    if (getDate(earlier) === dayOfMonth && earlier <= Date.now()) return earlier;
  }
}

/** A reminder left as it was shown keeps its first time, and a monthly one keeps its day of the month. */
export function timingToStore(
  { remindAt, repeat }: Timing,
  shown: Timing,
  stored: Timing | undefined,
): Timing {
  if (remindAt === null) return { remindAt, repeat: "none" };
  if (!stored?.remindAt || !shown.remindAt || repeat !== shown.repeat) return { remindAt, repeat };
  if (remindAt === shown.remindAt) return { remindAt: stored.remindAt, repeat };
  const keepsDay = repeat === "monthly" && dayOf(remindAt) === dayOf(shown.remindAt);
  return { remindAt: keepsDay ? onDayOfMonth(remindAt, getDate(stored.remindAt)) : remindAt, repeat };
}

/** Only a time that is being set or changed must lie in the future. A done note shows none to correct. */
export function noteForm(shown: Timing, stored: Timing | undefined): z.ZodMiniType<NoteFields, NoteFields> {
  const inTime = ({ remindAt: at, status }: NoteFields): boolean =>
    status === "done" || at === null || at === shown.remindAt || at > Date.now();
  return z.pipe(
    z
      .object({ ...rulesOf(NOTE_FIELDS), remindAt: z.nullable(instantRule) })
      .check(z.refine(inTime, { error: PAST_TIME, path: ["remindAt"], when: () => true })),
    z.transform((fields) => ({
      ...fields,
      ...timingToStore(fields, shown, stored),
      items: fields.items.filter(({ text }) => text !== ""),
    })),
  );
}
