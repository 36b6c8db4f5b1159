import type { SqlWriter } from "../../core/sql";
import { CHANGES_2 } from "./changes";
import { FIGURES_2 } from "./figures";
import { NOTES_2 } from "./notes";
import { rewriteNoteKeys, rewritePartyKeys } from "./search-keys";

export async function toVersion2(sql: SqlWriter): Promise<void> {
  await sql.script([FIGURES_2, NOTES_2, CHANGES_2].join(""));
  await rewritePartyKeys(sql);
  await rewriteNoteKeys(sql);
}
