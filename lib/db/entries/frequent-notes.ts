import { searchWords } from "@/lib/ledger/fold";
import type { Sql } from "../core/sql";
import { allOf } from "./entry-pages";
import type { EntryFields } from "./fields";

/** Only recent entries are counted: habits change, and the cost stays flat. */
const RECENT_ENTRIES = 300;
const MAX_SUGGESTIONS = 6;

/** The owner's usual notes for a direction, narrowed by what is typed so far. Repeated ones lead, this party's first. */
export async function frequentNotes(
  sql: Sql,
  { partyId, direction, note }: Pick<EntryFields, "partyId" | "direction" | "note">,
): Promise<string[]> {
  const typed = allOf(searchWords(note).map((word) => ({ clause: "instr(note_key, ?)", params: [word] })));
  const recent = (scope: string): string => `
    SELECT * FROM (
      SELECT party_id, direction, note, note_key, occurred_at, id FROM entries
      WHERE deleted_at IS NULL AND ${scope} ORDER BY occurred_at DESC LIMIT ${RECENT_ENTRIES})`;
  const rows = await sql.all<{ note: string }>(
    `SELECT note, max(occurred_at) AS latest FROM (${recent("party_id = ?")} UNION ${recent("TRUE")})
     WHERE direction = ? AND note <> '' AND note <> ? AND ${typed.clause}
     GROUP BY note_key
     ORDER BY count(*) > 1 DESC, sum(party_id IS ?) DESC, count(*) DESC, latest DESC LIMIT ${MAX_SUGGESTIONS}`,
    [partyId, direction, note, ...typed.params, partyId],
  );
  return rows.map((row) => row.note);
}
