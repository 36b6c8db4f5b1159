import { GIVEN, type Sql } from "../core/sql";
import { RECORD_LISTS, type HistoryLine, type RecordList } from "./fields";
import type { SettingTimes } from "./settings";
import type { Story } from "./stories";

/** One thing that a batch did to some records. For an edit, the ids are those of its lines of history. */
export interface RecordStep {
  list: RecordList;
  deed: "added" | HistoryLine["deed"];
  ids: string[];
}

/** Records that were written whole, with their history. Those that are not in `before` were unknown. */
export interface JoinStep {
  list: RecordList;
  deed: "joined";
  ids: string[];
  before: Story[];
}

/** A change to the settings that travel with the ledger. */
export interface SettingsStep {
  deed: "set";
  earlier: Record<string, unknown>;
  earlierTimes: SettingTimes;
  became: Record<string, unknown>;
}

export type Step = RecordStep | JoinStep | SettingsStep;

export type RecordIds = Record<RecordList, Set<string>>;

export function noIds(): RecordIds {
  return Object.fromEntries(RECORD_LISTS.map((list) => [list, new Set()])) as RecordIds;
}

/** Every record that these steps may have changed. */
export async function recordsTouchedBy(sql: Sql, steps: Step[]): Promise<RecordIds> {
  const touched = noIds();
  const lineIds: string[][] = [];
  const markedParties: string[][] = [];
  for (const step of steps) {
    if (step.deed === "set") continue;
    const { list, deed, ids } = step;
    if (deed === "edited") lineIds.push(ids);
    else for (const id of ids) touched[list].add(id);
    if (list === "parties" && (deed === "deleted" || deed === "restored")) markedParties.push(ids);
  }
  const implied = await sql.all<{ list: RecordList; id: string }>(
    `SELECT list, record_id AS id FROM history WHERE history.id IN ${GIVEN}
     UNION ALL SELECT 'entries', id FROM entries WHERE party_id IN ${GIVEN}`,
    [JSON.stringify(lineIds.flat()), JSON.stringify(markedParties.flat())],
  );
  for (const { list, id } of implied) touched[list].add(id);
  return touched;
}
