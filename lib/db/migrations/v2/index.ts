import type { SchemaStep } from "..";
import type { SqlWriter } from "../../core/sql";
import { allPartyIds } from "../../figures/audit";
import { refreshDueSince } from "../../figures/due-since";
import { rebuildDays } from "../../figures/refresh";
import { CHANGES_2 } from "./changes";
import { FIGURES_2 } from "./figures";
import { IMPORTS_2 } from "./imports";
import { GIVE_FIRST_MODES, MODES_2 } from "./modes";
import { NOTES_2 } from "./notes";
import { PARTIES_2 } from "./parties";
import { rewriteNoteKeys, rewritePartyKeys } from "./search-keys";

async function findOldestDues(sql: SqlWriter): Promise<void> {
  await refreshDueSince(sql, await allPartyIds(sql));
}

export const VERSION_2: SchemaStep[] = [
  FIGURES_2 + NOTES_2 + CHANGES_2 + PARTIES_2 + IMPORTS_2,
  MODES_2,
  GIVE_FIRST_MODES,
  rewritePartyKeys,
  rewriteNoteKeys,
  findOldestDues,
  rebuildDays,
];
