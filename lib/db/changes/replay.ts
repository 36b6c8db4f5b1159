import isEqual from "fast-deep-equal";
import { newId } from "@/lib/device/ids";
import { pick, STAMP_FIELDS } from "../core/shape";
import type { HistoryLine, RecordList } from "./fields";
import { keeperOf } from "./keepers";
import type { OwnRecord, Story } from "./stories";

// Two phones' changes to one record are played again on its first version, in order of time. So where both changed a
// field the later edit wins and the other is in the history, and edits of different fields both stand.

type Told = Required<Story>;

/** A line of history, with the values that it brought. */
interface Deed {
  line: HistoryLine;
  sets: Record<string, unknown>;
}

interface Course {
  deeds: Deed[];
  first: OwnRecord;
  versions: OwnRecord[];
}

/** Fields that mean something only together, so an edit of one speaks for all. */
const TIED: Partial<Record<RecordList, string[]>> = {
  parties: ["type", "openingBalance"],
  entries: ["partyId", "direction", "mode"],
  notes: ["remindAt", "repeat", "status"],
  drawer: ["kind", "amount", "banknotes"],
};

function withTied(list: RecordList, names: string[]): string[] {
  const tied = TIED[list] ?? [];
  return tied.some((name) => names.includes(name)) ? [...names, ...tied] : names;
}

function courseOf({ record, lines }: Told): Course {
  const deeds: Deed[] = [];
  const versions = [record];
  let first = record;
  for (const line of [...lines].reverse()) {
    deeds.push({ line, sets: pick(first, withTied(line.list, Object.keys(line.earlier))) });
    versions.push((first = { ...first, ...line.earlier }));
  }
  return { deeds: deeds.reverse(), first, versions };
}

/** Each side's own order holds whatever its clock did. */
function interleave(one: Deed[], other: Deed[]): Deed[] {
  const ofOther = new Map(other.map((deed) => [deed.line.id, deed]));
  const shared = new Set(one.map(({ line }) => line.id).filter((id) => ofOther.has(id)));
  const played = new Map<string, Deed>();
  const waiting = [one, other].map((deeds) => [...deeds].reverse());
  const comesFirst = ({ line: a }: Deed, { line: b }: Deed): number =>
    Number(shared.has(a.id)) - Number(shared.has(b.id)) || a.changedAt - b.changedAt;
  for (;;) {
    for (const deeds of waiting) while (played.has(deeds.at(-1)?.line.id ?? "")) deeds.pop();
    const [next] = waiting.flatMap((deeds) => deeds.slice(-1)).sort(comesFirst);
    if (!next) return [...played.values()];
    played.set(next.line.id, ofOther.get(next.line.id) ?? next);
  }
}

/** Release 1 kept no history, so two first versions can differ. The step between them then gets a line. */
function commonCourse(list: RecordList, older: Told, newer: Told): Omit<Course, "versions"> {
  const [ofOlder, ofNewer] = [courseOf(older), courseOf(newer)];
  const deeds = interleave(ofOlder.deeds, ofNewer.deeds);
  const unlike = Object.keys(keeperOf(list).shape.fields).filter(
    (name) => !(name in STAMP_FIELDS) && !isEqual(ofOlder.first[name], ofNewer.first[name]),
  );
  const leadsTo = (one: Course, other: Course): boolean =>
    one.versions.some((version) => unlike.every((name) => isEqual(version[name], other.first[name])));
  if (leadsTo(ofNewer, ofOlder)) return { deeds, first: ofNewer.first };
  if (leadsTo(ofOlder, ofNewer)) return { deeds, first: ofOlder.first };

  const wasLast = !newer.lines.some(({ deed }) => deed === "edited");
  const line: HistoryLine = {
    id: newId(),
    list,
    recordId: newer.id,
    serial: 0,
    deed: "edited",
    changedAt: (wasLast ? newer : older).record.updatedAt,
    partyId: null,
    earlier: {},
  };
  const unrecorded = { line, sets: pick(ofNewer.first, withTied(list, unlike)) };
  return { deeds: wasLast ? [...deeds, unrecorded] : [unrecorded, ...deeds], first: ofOlder.first };
}

/** The same whichever phone asks. It leaves `deletedAt` to be decided. */
export function replay(list: RecordList, one: Told, other: Told): Told {
  const { shape, partyOf } = keeperOf(list);
  const text = ({ record, lines }: Told): string =>
    JSON.stringify([pick(record, Object.keys(shape.fields)), lines.map(({ id }) => id)]);
  const lead = one.record.updatedAt - other.record.updatedAt || (text(one) > text(other) ? 1 : -1);
  const [older, newer] = lead > 0 ? [other, one] : [one, other];
  const { deeds, first } = commonCourse(list, older, newer);

  let record = first;
  const lines = deeds.map(({ line, sets }, index): HistoryLine => {
    const replaced = Object.keys(sets).filter(
      (name) => name in line.earlier || !isEqual(record[name], sets[name]),
    );
    const earlier = pick(record, replaced);
    record = { ...record, ...sets };
    return { ...line, serial: index + 1, partyId: partyOf?.(record) ?? null, earlier };
  });
  const createdAt = Math.min(older.record.createdAt, newer.record.createdAt);
  const wasEdited = lines.some(({ deed }) => deed === "edited");
  const updatedAt = Math.max(newer.record.updatedAt, wasEdited ? createdAt + 1 : 0);
  return { id: one.id, record: { ...record, createdAt, updatedAt }, lines };
}
