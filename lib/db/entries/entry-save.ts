import type { EntryFields } from "@/lib/ledger/types";
import { refuseIfAny } from "../core/failures";
import { BUMP_REVISION } from "../core/revision";
import { routine } from "../core/routine";
import type { Statement } from "../core/sql";
import { INEXACT_TOTALS, REFRESH_AROUND } from "../figures/figures";
import { entryFieldsRow, FIELD_COLUMNS } from "./entry-row";

const COLUMNS = FIELD_COLUMNS.join();
const VALUES = FIELD_COLUMNS.map((field) => `$${field}`).join();

export const SAVE_ENTRY = routine(
  "save_entry",
  ["id", ...FIELD_COLUMNS, "now", "former_party", "former_at"],
  [
    refuseIfAny(
      "rules.partyGone",
      "SELECT $party_id WHERE $party_id IS NOT NULL EXCEPT SELECT id FROM parties WHERE id = $party_id AND deleted_at IS NULL",
    ),
    refuseIfAny("rules.entryGone", "SELECT 1 FROM entries WHERE id = $id AND deleted_at IS NOT NULL"),
    BUMP_REVISION,
    // Whatever the clock does, an edit is later than the last, and entries at one time keep the order of saving.
    `UPDATE entries SET (${COLUMNS}) = (${VALUES}), updated_at = max($now, updated_at + 1)
     WHERE id = $id AND (${COLUMNS}) IS NOT (${VALUES})`,
    `INSERT INTO entries (id, ${COLUMNS}, created_at, updated_at)
     SELECT $id, ${VALUES}, stamp, stamp FROM (
       SELECT max($now, coalesce(max(created_at), 0) + 1) AS stamp FROM entries WHERE occurred_at = $occurred_at)
     WHERE $former_at IS NULL`,
    REFRESH_AROUND.forEach(
      `SELECT party_id, occurred_at FROM entries WHERE id = $id
       UNION SELECT $former_party, $former_at WHERE $former_at IS NOT NULL`,
    ),
    refuseIfAny("rules.totalTooLarge", INEXACT_TOTALS),
  ],
);

/** One statement that adds or edits an entry, refreshes its figures and raises the revision. */
export function entrySave(id: string, fields: EntryFields): Statement {
  const row = { id, ...entryFieldsRow(fields), now: Date.now() };
  return [
    SAVE_ENTRY.forEach(
      `SELECT $id, ${VALUES}, $now, party_id, occurred_at FROM (SELECT 1) LEFT JOIN entries ON id = $id`,
    ),
    Object.fromEntries(Object.entries(row).map(([name, value]) => [`$${name}`, value])),
  ];
}
