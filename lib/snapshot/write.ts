import {
  LISTS,
  liveFile,
  withFrozenView,
  type AnyRecord,
  type Census,
  type FrozenView,
  type ListName,
} from "@/lib/db/files";
import { ensureDeviceId } from "@/lib/db/settings";
import { Refusal } from "@/lib/ledger/refusal";
import type { Instant } from "@/lib/ledger/types";
import { SNAPSHOT_VERSION, stopIfCancelled, type Watch } from "./format";
import { writeRecord } from "./records";
import { Seal } from "./seal";

export interface WrittenSnapshot {
  revision: number;
  deviceId: string;
  exportedAt: Instant;
  counts: Census;
}

interface WriteOptions extends Watch {
  /** A damaged ledger must not overwrite a backup, but what can be read of it may go to a new file. */
  evenIfDamaged?: boolean;
}

type Sink = (piece: string) => void | Promise<void>;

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

async function writeLists(view: FrozenView, seal: Seal, sink: Sink, options: WriteOptions): Promise<void> {
  let liveEntries = 0;
  for (const list of LISTS) {
    await sink(`,\n"${list}":[`);
    let separator = "\n";
    for await (const page of pagesIn(view, list)) {
      stopIfCancelled(options);
      const records = page.map((stored) => writeRecord(list, stored));
      for (const record of records) seal.add(record, list);
      await sink(separator + records.map((record) => JSON.stringify(record)).join(",\n"));
      separator = ",\n";
      if (list === "entries") liveEntries += records.filter(({ deleted }) => !deleted).length;
      options.onProgress?.(liveEntries / Math.max(view.counts.entries, 1));
    }
    await sink("]");
  }
  // A damaged file can pass over rows without an error.
  if (liveEntries < view.counts.entries && !options.evenIfDamaged)
    throw new Refusal("reports.figuresDisagree");
}

/** Writes the ledger in pieces, as it was when the writing began. Saves go on meanwhile. */
export async function writeSnapshot(sink: Sink, options: WriteOptions = {}): Promise<WrittenSnapshot> {
  return withFrozenView(async (view) => {
    if (!options.evenIfDamaged && (await liveFile())?.damaged) throw new Refusal("storage.failure.damaged");
    const { frozenAt, settings, revision, counts } = view;
    const deviceId = await ensureDeviceId();
    const head = {
      schemaVersion: SNAPSHOT_VERSION,
      exportedAt: new Date(frozenAt).toISOString(),
      deviceId,
      settings,
    };
    const seal = new Seal();
    seal.add(head);
    await sink(JSON.stringify(head).slice(0, -1));
    await writeLists(view, seal, sink, options);
    await sink(`,\n${JSON.stringify({ counts: seal.counts, checksum: seal.checksum }).slice(1)}\n`);
    return { revision, deviceId, exportedAt: frozenAt, counts };
  });
}
