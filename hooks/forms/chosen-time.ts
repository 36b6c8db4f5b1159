import * as z from "zod/mini";
import type { ChosenTime } from "@/lib/db/entries";
import { instantRule, oneOf } from "@/lib/ledger/rules";
import type { Instant } from "@/lib/ledger/types";

export const chosenTimeRule = z.object({ at: instantRule, chosen: oneOf(["nothing", "day", "time"]) });

export function startingTime(stored: { occurredAt: Instant } | undefined): ChosenTime {
  return stored ? { at: stored.occurredAt, chosen: "time" } : { at: Date.now(), chosen: "nothing" };
}

/** It took place when it was typed, however much later the app is opened again. */
export function resumedValues<Values extends { when: ChosenTime }>({
  values,
  typedAt,
}: {
  values: Values;
  typedAt: Instant;
}): Values {
  return values.when.chosen === "nothing" ? { ...values, when: { at: typedAt, chosen: "time" } } : values;
}
