import { RECORD_LISTS, type HistoryLine } from "../changes/fields";
import type { Join } from "../changes/join";
import { changedSince } from "../changes/journal";
import { readTimedSettings, type TimedSettings } from "../changes/settings";
import { noIds } from "../changes/steps";
import { gatherStories, readStories, type OwnRecord } from "../changes/stories";
import { readRevision } from "../core/revision";
import type { Sql } from "../core/sql";
import { forEachList, type Records } from "./lists";

/** Some of a ledger's records, each with its whole history, and the ledger's settings. */
export interface Excerpt extends TimedSettings {
  records: Records;
}

/** What has changed since a revision, or null if that is not known or is over `limit` records. */
export async function excerptSince(
  sql: Sql,
  since: number,
  limit: number,
): Promise<(Excerpt & { revision: number }) | null> {
  const ids = await changedSince(sql, since);
  if (!ids || RECORD_LISTS.reduce((sum, list) => sum + ids[list].size, 0) > limit) return null;
  const records: Records = forEachList(() => []);
  for (const list of RECORD_LISTS) {
    for (const { record, lines } of await readStories(sql, list, [...ids[list]])) {
      if (record) records[list].push(record);
      records.history.push(...lines);
    }
  }
  return { records, revision: await readRevision(sql), ...(await readTimedSettings(sql)) };
}

export function joinOf({ records, settings, settingTimes }: Excerpt): Join {
  const ids = noIds();
  for (const list of RECORD_LISTS) for (const { id } of records[list]) ids[list].add(id);
  const parties = records.parties as OwnRecord[];
  return {
    ids,
    // They are this ledger's own later changes, so each deletion keeps its time.
    deletesFrom: 0,
    theirs: {
      settings,
      settingTimes,
      goneParties: new Map(
        parties.flatMap(({ id, deletedAt }) => (deletedAt === null ? [] : [[id, deletedAt]])),
      ),
      stories: async (list, wanted) =>
        gatherStories(
          wanted,
          new Map(records[list].map((record) => [record.id, record as OwnRecord])),
          (records.history as HistoryLine[]).filter((line) => line.list === list),
        ),
    },
  };
}
