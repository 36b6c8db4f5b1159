import type { Instant } from "./types";

export interface DayGrouped<Row> {
  entry: Row;
  opensDay: boolean;
  closesDay: boolean;
}

/** Marks where each local day starts and ends in a list ordered by time. */
export function groupByDay<Row extends { occurredAt: Instant }>(entries: readonly Row[]): DayGrouped<Row>[] {
  const days = entries.map(({ occurredAt }) => new Date(occurredAt).toDateString());
  return entries.map((entry, index) => ({
    entry,
    opensDay: days[index] !== days[index - 1],
    closesDay: days[index] !== days[index + 1],
  }));
}
