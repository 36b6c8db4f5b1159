import type { Stamps } from "@/lib/ledger/types";
import type { SqlValue } from "./sql";

export type StoredRow = { id: string } & Record<string, SqlValue>;

export const STAMP_COLUMNS = "id, created_at AS createdAt, updated_at AS updatedAt, deleted_at AS deletedAt";

export function stampsRow({ id, createdAt, updatedAt, deletedAt }: Stamps): StoredRow {
  return { id, created_at: createdAt, updated_at: updatedAt, deleted_at: deletedAt };
}

/** The record with its new fields, or null when they change nothing. */
export function edited<Fields extends object>(
  stored: Fields & Stamps,
  fields: Fields,
): (Fields & Stamps) | null {
  const names = Object.keys(fields) as (keyof Fields)[];
  if (names.every((name) => stored[name] === fields[name])) return null;
  // Later than before even if the phone's clock was put back, so that the edit shows.
  return { ...stored, ...fields, updatedAt: Math.max(Date.now(), stored.updatedAt + 1) };
}
