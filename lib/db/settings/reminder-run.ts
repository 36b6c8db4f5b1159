import type { Age } from "@/lib/ledger/dues";
import type { LocalDay } from "@/lib/ledger/periods";
import type { Sql } from "../core/sql";
import { settingsGroup } from "./groups";

/** A walk through the dues. Whoever is left follows from the book, so one who pays meanwhile drops out. */
export interface ReminderRun {
  day: LocalDay;
  age: Age | null;
  reminded: number;
  skipped: string[];
}

export const chasing = settingsGroup<{ reminderRun: ReminderRun | null }>({ reminderRun: null });

/** A run lasts for its day. */
export async function openRun(sql: Sql, today: LocalDay): Promise<ReminderRun | null> {
  const { reminderRun } = await chasing.read(sql);
  return reminderRun?.day === today ? reminderRun : null;
}
