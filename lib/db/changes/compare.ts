import isEqual from "fast-deep-equal";
import { STAMP_FIELDS } from "../core/shape";
import type { Sql } from "../core/sql";
import type { RecordList } from "./fields";
import { didAlone, isGone, outcomesOf, sideOf, type Join, type Side } from "./join";
import { laterSettings } from "./settings";
import type { RecordStep } from "./steps";
import type { OwnRecord, Story } from "./stories";

/** Something that was done to a record on one side alone. */
export interface Novelty {
  list: RecordList;
  deed: RecordStep["deed"];
  record: OwnRecord;
  partyName: string | null;
}

/** What only one side has. */
export interface Novelties {
  count: number;
  /** The last few, latest first. */
  latest: Novelty[];
  settings: boolean;
}

export interface Comparison {
  mine: Novelties;
  theirs: Novelties;
  /** Entries that one side put on a party which the other has deleted or merged away. A join deletes them with it. */
  stranded: number;
}

const NAMED = 5;

export const hasNovelties = ({ count, settings }: Novelties): boolean => count > 0 || settings;

function differs(one: OwnRecord, other: OwnRecord): boolean {
  return Object.keys(one).some((name) => !(name in STAMP_FIELDS) && !isEqual(one[name], other[name]));
}

function deedOf(own: Story, other: Story, joined: Story): Novelty["deed"] | undefined {
  if (isGone(own)) return other.record && !isGone(other) && isGone(joined) ? "deleted" : undefined;
  if (!own.record) return undefined;
  if (isGone(other) && !isGone(joined)) return "restored";
  if (!other.record) return isGone(other) ? undefined : "added";
  const edited = didAlone(own, other, "edited") || own.record.updatedAt >= other.record.updatedAt;
  return edited && differs(own.record, other.record) ? "edited" : undefined;
}

const wentOn = ({ goneParties }: Side, story: Story): boolean =>
  isGone(story) || goneParties.has(story.record?.partyId);

const timeOf = ({ record }: Novelty): number => record.deletedAt ?? record.updatedAt;

async function nameParties(novelties: Novelty[], sides: Side[]): Promise<void> {
  for (const novelty of novelties) {
    const { partyId } = novelty.record;
    for (const side of typeof partyId === "string" ? sides : []) {
      const [party] = await side.stories("parties", [String(partyId)]);
      if (party?.record) novelty.partyName ??= String(party.record.name);
    }
  }
}

function settingsNovelties(own: Side, other: Side): Novelties {
  const settings = laterSettings(own, other).some(
    (name) => !isEqual(own.settings[name], other.settings[name]),
  );
  return { count: 0, latest: [], settings };
}

/** What a join would bring from each side. It changes nothing. */
export async function compareLedgers(sql: Sql, join: Join): Promise<Comparison> {
  const sides = { mine: await sideOf(sql), theirs: join.theirs };
  const pairs = [
    ["mine", "theirs"],
    ["theirs", "mine"],
  ] as const;
  const found: Comparison = {
    mine: settingsNovelties(sides.mine, sides.theirs),
    theirs: settingsNovelties(sides.theirs, sides.mine),
    stranded: 0,
  };
  for await (const [list, outcomes] of outcomesOf(sides.mine, join)) {
    found.stranded += outcomes.filter(
      ({ mine, theirs, now }) => isGone(now) && !wentOn(sides.mine, mine) && !wentOn(sides.theirs, theirs),
    ).length;
    for (const [own, other] of pairs) {
      const novelties = outcomes.flatMap((outcome): Novelty[] => {
        const deed = deedOf(outcome[own], outcome[other], outcome.now);
        const record = outcome[own].record ?? outcome.now.record;
        // A deleted party is named once, for all its entries.
        if (!deed || !record || sides[own].goneParties.has(record.partyId)) return [];
        return [{ list, deed, record, partyName: null }];
      });
      found[own].count += novelties.length;
      found[own].latest = [...found[own].latest, ...novelties]
        .sort((one, another) => timeOf(another) - timeOf(one))
        .slice(0, NAMED);
    }
  }
  for (const [own, other] of pairs) await nameParties(found[own].latest, [sides[own], sides[other]]);
  return found;
}
