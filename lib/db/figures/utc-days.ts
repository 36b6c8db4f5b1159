import type { Span } from "@/lib/ledger/periods";
import type { Instant } from "@/lib/ledger/types";

/** Figures are stored by UTC day, so they hold in every time zone. */
export const DAY_MS = 86_400_000;

export function utcDayOf(at: Instant): number {
  return Math.floor(at / DAY_MS);
}

/** The condition that an entry is live and falls on the UTC day that this SQL yields. */
export function liveOnUtcDay(day: string): string {
  return `occurred_at >= ${day} * ${DAY_MS} AND occurred_at < (${day} + 1) * ${DAY_MS} AND deleted_at IS NULL`;
}

/** A span as the whole UTC days in its middle, and what is left before and after them. Any may be empty. */
export function cutAtUtcDays({ from, to }: Span): [before: Span, whole: Span, after: Span] {
  const wholeFrom = Math.min(Math.ceil(from / DAY_MS) * DAY_MS, to);
  const wholeTo = Math.max(utcDayOf(to) * DAY_MS, wholeFrom);
  return [
    { from, to: wholeFrom },
    { from: wholeFrom, to: wholeTo },
    { from: wholeTo, to },
  ];
}
