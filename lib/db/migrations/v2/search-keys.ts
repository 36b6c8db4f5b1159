import { foldText } from "@/lib/ledger/fold";
import { updateRows, type SqlValue, type SqlWriter } from "../../core/sql";
import type { Entry } from "../../entries/fields";
import { partyKeyColumns, type Party } from "../../parties/fields";

const ROWS_AT_ONCE = 2000;

/** The marks that version 1 kept in its keys. */
const OPTIONAL_MARKS = "*[\u0901\u0929\u0931\u0934\u093c\u0958-\u095f\u0981]*";

export async function rewritePartyKeys(sql: SqlWriter): Promise<void> {
  const parties = await sql.all<Pick<Party, "id" | "name" | "phone">>("SELECT id, name, phone FROM parties");
  await updateRows(
    sql,
    "parties",
    parties.map((party) => ({ id: party.id, ...partyKeyColumns(party) })),
  );
}

export async function rewriteNoteKeys(sql: SqlWriter): Promise<void> {
  for (let after: SqlValue[] = [-1, -1, ""]; ;) {
    const entries = await sql.all<Pick<Entry, "occurredAt" | "createdAt" | "id" | "note">>(
      `SELECT occurred_at AS occurredAt, created_at AS createdAt, id, note FROM entries
       WHERE (occurred_at, created_at, id) > (?, ?, ?) AND note_key GLOB ? ORDER BY 1, 2, 3 LIMIT ${ROWS_AT_ONCE}`,
      [...after, OPTIONAL_MARKS],
    );
    const last = entries.at(-1);
    if (!last) return;
    await updateRows(
      sql,
      "entries",
      entries.map(({ id, note }) => ({ id, note_key: foldText(note) })),
    );
    after = [last.occurredAt, last.createdAt, last.id];
  }
}
