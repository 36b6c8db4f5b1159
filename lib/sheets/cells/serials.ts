import type { Instant } from "@/lib/ledger/types";

// A spreadsheet keeps a date as a count of days on the wall clock, in no time zone.

const DAY_MS = 86_400_000;
const SERIAL_OF_1970 = 25_569;
const SERIAL_OF_10000 = 2_958_466;

/** "2027-01-06", "2027-01-06 15:48:00", or for less than a day, "15:48:00". */
export function serialAsText(serial: number): string | undefined {
  if (serial < 0 || serial >= SERIAL_OF_10000) return undefined;
  const iso = new Date(Math.round((serial - SERIAL_OF_1970) * DAY_MS)).toISOString();
  const clock = iso.slice(11, -1).replace(".000", "");
  if (serial < 1) return clock;
  return clock === "00:00:00" ? iso.slice(0, 10) : `${iso.slice(0, 10)} ${clock}`;
}

export function serialOf(at: Instant): number {
  return (at - new Date(at).getTimezoneOffset() * 60_000) / DAY_MS + SERIAL_OF_1970;
}
