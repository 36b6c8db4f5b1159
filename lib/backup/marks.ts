import type { Instant } from "@/lib/ledger/types";

/** Tells one upload from every other: which phone made it, and when. */
export interface Mark {
  deviceId: string;
  exportedAt: Instant;
}

/** An upload that this ledger may overwrite without asking. */
export interface KnownMark extends Mark {
  /** Of this ledger, if the upload holds all of one. */
  revision?: number;
  /** This ledger sent it. */
  own?: boolean;
  tag?: string;
}

/** Of a record that has not been checked. */
export function markIn({ deviceId, exportedAt }: Record<string, unknown>): Mark {
  return {
    deviceId: typeof deviceId === "string" ? deviceId : "",
    exportedAt: (typeof exportedAt === "string" && Date.parse(exportedAt)) || 0,
  };
}

export function nameOfMark({ deviceId, exportedAt }: Mark): string {
  return `${deviceId} ${exportedAt}`;
}

export function isSameMark(one: Mark, other: Mark | null | undefined): boolean {
  return one.deviceId === other?.deviceId && one.exportedAt === other.exportedAt;
}
