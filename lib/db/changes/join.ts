import isEqual from "fast-deep-equal";
import type { Instant } from "@/lib/ledger/types";
import { pick } from "../core/shape";
import type { Sql } from "../core/sql";
import type { Batch } from "./apply";
import { RECORD_LISTS, type HistoryLine, type RecordList } from "./fields";
import { replay } from "./replay";
import { laterSettings, putSettings, readTimedSettings, type TimedSettings } from "./settings";
import type { RecordIds } from "./steps";
import { putStories, readStories, type Story } from "./stories";

/** A ledger, or a part of one, as it is read for a join. */
export interface Side extends TimedSettings {
  /** When each of its deleted parties went. */
  goneParties: Map<unknown, Instant>;
  stories(list: RecordList, ids: string[]): Promise<Story[]>;
}

export interface Join {
  theirs: Side;
  /** The records in which the two may differ. */
  ids: RecordIds;
  /** No deletion that the join makes is dated before this, so that it has its 30 days here too. */
  deletesFrom: Instant;
  /** Told how far it has come, and may throw to stop it. */
  onStep?(done: number): void;
}

/** In `mine` and `theirs`, an entry that only went with its party is not deleted. */
export interface Outcome {
  mine: Story;
  theirs: Story;
  was: Story;
  now: Story;
}

const RECORDS_AT_ONCE = 1000;

export async function sideOf(sql: Sql): Promise<Side> {
  const gone = await sql.all<{ id: string; at: Instant }>(
    "SELECT id, deleted_at AS at FROM parties WHERE deleted_at IS NOT NULL",
  );
  return {
    ...(await readTimedSettings(sql)),
    goneParties: new Map(gone.map(({ id, at }) => [id, at])),
    stories: (list, ids) => readStories(sql, list, ids),
  };
}

/** Whether `one` has such a change that `other` has not heard of. */
export function didAlone(one: Story, other: Story, deed: HistoryLine["deed"]): boolean {
  const known = new Set(other.lines.map(({ id }) => id));
  return one.lines.some((line) => line.deed === deed && !known.has(line.id));
}

/** Deleted, or purged since. */
export function isGone({ record, lines }: Story): boolean {
  return record ? record.deletedAt !== null : lines.length > 0;
}

/** A deletion stands, unless the other phone knew of it and put the record back. No clock has a say in that. */
function deletionTime(one: Story, other: Story): Instant | null {
  const sides = [
    [one, other],
    [other, one],
  ] as const;
  const standing = sides.filter(
    ([own, facing]) =>
      isGone(own) && (didAlone(own, facing, "deleted") || !didAlone(facing, own, "restored")),
  );
  const deleting = standing.length === 0 && isGone(one) && isGone(other) ? sides : standing;
  if (deleting.length === 0) return null;
  const times = deleting.flatMap(([own, facing]) => (own.record ?? facing.record)?.deletedAt ?? []);
  return Math.max(0, ...times);
}

function withDeletion(story: Story, deletedAt: Instant | null): Story {
  const { record } = story;
  return record && record.deletedAt !== deletedAt ? { ...story, record: { ...record, deletedAt } } : story;
}

/** `purged` has no record, so all that it can add is that the record was deleted. */
function withLinesOf(story: Story, purged: Story): Story {
  const last = story.lines.at(-1)?.serial ?? 0;
  const unheard = purged.lines.filter(({ id }) => !story.lines.some((line) => line.id === id));
  return {
    ...story,
    lines: [...story.lines, ...unheard.map((line, at) => ({ ...line, serial: last + at + 1 }))],
  };
}

function joinStories(list: RecordList, mine: Story, theirs: Story): Story {
  if (!theirs.record) return withLinesOf(mine, theirs);
  if (!mine.record) return withLinesOf(theirs, mine);
  return replay(list, { ...mine, record: mine.record }, { ...theirs, record: theirs.record });
}

function apartFromParty(story: Story, { goneParties }: Side): Story {
  return story.record?.deletedAt === goneParties.get(story.record?.partyId)
    ? withDeletion(story, null)
    : story;
}

/** A deleted party takes its entries along, by sharing its time with them and with none that was deleted by itself. */
function followingParty(story: Story, goneParties: Side["goneParties"]): Story {
  const partyWent = goneParties.get(story.record?.partyId);
  if (partyWent === undefined) return story;
  const own = story.record?.deletedAt ?? null;
  return withDeletion(story, own === partyWent ? own - 1 : (own ?? partyWent));
}

/** What becomes of each record, a page at a time. Parties come before their entries. */
export async function* outcomesOf(
  mine: Side,
  { theirs, ids, deletesFrom, onStep }: Join,
): AsyncGenerator<[RecordList, Outcome[]]> {
  const goneParties = new Map(mine.goneParties);
  const total = RECORD_LISTS.reduce((sum, list) => sum + ids[list].size, 0);
  let done = 0;
  for (const list of RECORD_LISTS) {
    const all = [...ids[list]];
    for (let start = 0; start < all.length; start += RECORDS_AT_ONCE) {
      onStep?.(done / total);
      const page = all.slice(start, start + RECORDS_AT_ONCE);
      const ofTheirs = await theirs.stories(list, page);
      const outcomes = (await mine.stories(list, page)).map((was, index): Outcome => {
        const own = apartFromParty(was, mine);
        const other = apartFromParty(ofTheirs[index] ?? was, theirs);
        const went = deletionTime(own, other);
        // A party that was live on either side may take new entries with it.
        const isNews = [own, ...(list === "parties" ? [other] : [])].some(
          ({ record }) => record?.deletedAt === null,
        );
        const joined = withDeletion(
          joinStories(list, own, other),
          went !== null && isNews ? Math.max(went, deletesFrom) : went,
        );
        return { mine: own, theirs: other, was, now: followingParty(joined, goneParties) };
      });
      for (const { now } of list === "parties" ? outcomes : []) {
        if (typeof now.record?.deletedAt === "number") goneParties.set(now.id, now.record.deletedAt);
        else goneParties.delete(now.id);
      }
      done += page.length;
      yield [list, outcomes];
    }
  }
  onStep?.(1);
}

/** Takes into the batch's ledger all that another knows. */
export async function joinLedger(batch: Batch, join: Join): Promise<void> {
  const mine = await sideOf(batch.sql);
  for await (const [list, outcomes] of outcomesOf(mine, join)) {
    await putStories(
      batch,
      list,
      outcomes.filter(({ was, now }) => !isEqual(was, now)),
    );
  }
  const { settings, settingTimes } = join.theirs;
  const later = laterSettings(join.theirs, mine);
  if (later.length === 0) return;
  await putSettings(batch, {
    ...pick(settings, later),
    settingTimes: { ...mine.settingTimes, ...pick(settingTimes, later) },
  });
}
