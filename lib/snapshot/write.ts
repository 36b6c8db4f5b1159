import {
  liveFile,
  withFrozenView,
  type AnyRecord,
  type Census,
  type Excerpt,
  type FrozenView,
  type ListName,
} from "@/lib/db/files";
import { ensureDeviceId } from "@/lib/db/settings";
import { Refusal } from "@/lib/ledger/refusal";
import type { Instant } from "@/lib/ledger/types";
import { tellProgress, type Watch } from "./format";
import type { SnapshotHead } from "./head";
import { writeText, type Sink } from "./text";

export interface WrittenSnapshot {
  revision: number;
  deviceId: string;
  exportedAt: Instant;
  counts: Census;
}

interface WriteOptions extends Watch {
  /** A damaged ledger must not overwrite a backup, but what can be read of it may go to a new file. */
  evenIfDamaged?: boolean;
  /** Whether long lists are written as packs. */
  packed?: boolean;
  exportedAt?: Instant;
}

/** A shorter list stays readable in the database's console. It is less than a page, so the first page tells. */
const LONGEST_PLAIN_LIST = 1000;

async function refuseIfDamaged(): Promise<void> {
  if ((await liveFile())?.damaged) throw new Refusal("storage.failure.damaged");
}

/** SQLite reads the next page on its own thread while this one is worked on. */
async function* pagesIn(view: FrozenView, list: ListName): AsyncGenerator<AnyRecord[]> {
  let next = view.page(list);
  for (let page = await next; page.length > 0; page = await next) {
    next = view.page(list, page.at(-1));
    // Its failure is met at the next turn, if there is one.
    next.catch(() => undefined);
    yield page;
  }
}

/** Writes the ledger in pieces, as it was when the writing began. Saves go on meanwhile. */
export function writeSnapshot(sink: Sink, options: WriteOptions = {}): Promise<WrittenSnapshot> {
  return withFrozenView(async (view) => {
    if (!options.evenIfDamaged) await refuseIfDamaged();
    const { revision, counts } = view;
    const stamp = { deviceId: await ensureDeviceId(), exportedAt: options.exportedAt ?? view.frozenAt };
    let liveEntries = 0;

    async function* pagesOf(list: ListName): AsyncGenerator<AnyRecord[]> {
      for await (const page of pagesIn(view, list)) {
        if (list === "entries") liveEntries += page.filter(({ deletedAt }) => deletedAt === null).length;
        tellProgress(options, liveEntries / Math.max(counts.entries, 1));
        yield page;
      }
    }

    await writeText(sink, { ...view, ...stamp }, pagesOf, options.packed ? LONGEST_PLAIN_LIST : Infinity);
    // A damaged file can pass over rows without an error.
    if (liveEntries < counts.entries && !options.evenIfDamaged) throw new Refusal("reports.figuresDisagree");
    return { revision, counts, ...stamp };
  });
}

/** A part of the ledger in the form of a snapshot, with every list packed. */
export async function writeExcerpt(sink: Sink, { records, ...head }: Excerpt & SnapshotHead): Promise<void> {
  await refuseIfDamaged();
  await writeText(sink, head, (list) => (records[list].length > 0 ? [records[list]] : []), 0);
}
