import isEqual from "fast-deep-equal";
import { newId } from "@/lib/device/ids";
import type { TextKey } from "@/lib/i18n/resources";
import { Refusal } from "@/lib/ledger/refusal";
import { absentValues, findRecords, STAMP_FIELDS, type Shape, type Stamps } from "../core/shape";
import { insertRows, updateRows } from "../core/sql";
import type { Batch } from "./apply";
import type { RecordList } from "./fields";
import { addHistory } from "./history";
import type { RecordStep } from "./steps";

/** A record before and after a change. A new one has no `was`. */
export interface Revised<Stored> {
  was?: Stored;
  now: Stored;
}

/** How one kind of record is kept. */
export interface Keeper<Stored> {
  shape: Shape<Stored, RecordList>;
  /** Why a deleted one cannot be edited. */
  gone: TextKey;
  /** The party among whose changes it is listed. */
  partyOf?(record: Stored): string | null;
  /** Runs before records are stored. It may refuse them, correct their stamps, or change what follows from them. */
  prepare?(batch: Batch, records: Revised<Stored>[]): Promise<void>;
}

/** The required fields of a new record, or any of a stored one. */
export type Patch<Stored> = Partial<Stored> & { id: string };

function replacedValues<Stored extends Stamps>(
  { fields }: Shape<Stored>,
  was: Stored,
  now: Stored,
): Partial<Stored> {
  const names = Object.keys(fields) as (keyof Stored)[];
  const changed = names.filter((name) => !(name in STAMP_FIELDS) && !isEqual(was[name], now[name]));
  return Object.fromEntries(changed.map((name) => [name, was[name]])) as Partial<Stored>;
}

async function store<Stored extends Stamps>(
  batch: Batch,
  { shape, partyOf, prepare }: Keeper<Stored>,
  deed: RecordStep["deed"],
  records: Revised<Stored>[],
): Promise<void> {
  if (records.length === 0) return;
  const { list } = shape;
  await prepare?.(batch, records);
  const rows = records.map(({ now }) => shape.row(now));
  batch.touched.add(list);
  if (deed === "added") {
    await insertRows(batch.sql, list, rows);
    batch.steps.push({ list, deed, ids: records.map(({ now }) => now.id) });
    return;
  }
  await updateRows(batch.sql, list, rows);
  const lines = records.map(({ was, now }) => ({
    id: newId(),
    recordId: now.id,
    deed,
    partyId: partyOf?.(now) ?? null,
    earlier: replacedValues(shape, was ?? now, now),
  }));
  await addHistory(batch, list, lines);
  batch.steps.push({ list, deed, ids: lines.map((line) => (deed === "edited" ? line.id : line.recordId)) });
}

/** Adds or edits records, each given once. A form picks its record's id, so saving twice makes one. */
export async function putRecords<Stored extends Stamps>(
  batch: Batch,
  keeper: Keeper<Stored>,
  patches: Patch<NoInfer<Stored>>[],
): Promise<void> {
  const stored = await findRecords(
    batch.sql,
    keeper.shape,
    patches.map(({ id }) => id),
  );
  const at = Date.now();
  const blank = absentValues(keeper.shape.fields);
  const added: Revised<Stored>[] = [];
  const edited: Revised<Stored>[] = [];
  for (const patch of patches) {
    const was = stored.get(patch.id);
    if (was) {
      if (was.deletedAt !== null) throw new Refusal(keeper.gone);
      // Later than before even if the phone's clock was put back, so that the edit shows.
      const now = { ...was, ...patch, updatedAt: Math.max(at, was.updatedAt + 1) };
      if (Object.keys(replacedValues(keeper.shape, was, now)).length > 0) edited.push({ was, now });
    } else {
      added.push({ now: { ...blank, ...patch, createdAt: at, updatedAt: at, deletedAt: null } as Stored });
    }
  }
  await store(batch, keeper, "edited", edited);
  await store(batch, keeper, "added", added);
}

/** Deletes records softly, or puts them back. Those that are so already are left alone. */
export async function markRecords<Stored extends Stamps>(
  batch: Batch,
  keeper: Keeper<Stored>,
  deed: "deleted" | "restored",
  ids: string[],
): Promise<void> {
  const stored = await findRecords(batch.sql, keeper.shape, ids);
  if (stored.size < ids.length) throw new Refusal("rules.purged");
  const deletedAt = deed === "deleted" ? Date.now() : null;
  const records = [...stored.values()].filter((was) => (was.deletedAt === null) === (deed === "deleted"));
  await store(
    batch,
    keeper,
    deed,
    records.map((was) => ({ was, now: { ...was, deletedAt } })),
  );
}
