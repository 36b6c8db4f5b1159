import type { DeletedRows } from "@/lib/db/changes";
import { holdingLedger, read, readRevision } from "@/lib/db/core";
import {
  countLedger,
  freezeView,
  frozenPage,
  LISTS,
  liveFile,
  readDeviceId,
  thawView,
  type Counts,
  type Deletion,
  type ListName,
} from "@/lib/db/files";
import { preferences } from "@/lib/db/settings";
import { Refusal } from "@/lib/ledger/refusal";
import type { Instant } from "@/lib/ledger/types";
import { SNAPSHOT_VERSION, stopIfCancelled, type Watch } from "./format";

export interface WrittenSnapshot {
  revision: number;
  deviceId: string;
  exportedAt: Instant;
  counts: Counts;
  /** For `purgeCarried`, once the snapshot is safe somewhere. */
  deleted: DeletedRows;
}

interface WriteOptions extends Watch {
  /** A damaged ledger must not overwrite a backup, but what can be read of it may go to a new file. */
  evenIfDamaged?: boolean;
}

type Sink = (piece: string) => void | Promise<void>;

async function writeFrozen(sink: Sink, options: WriteOptions): Promise<WrittenSnapshot> {
  if (!options.evenIfDamaged && (await read(liveFile))?.damaged) throw new Refusal("storage.failure.damaged");
  const deviceId = await readDeviceId();
  const { settings, ...moment } = await read(async (sql) => {
    await freezeView(sql);
    const { language, currencySymbol } = await preferences.read(sql);
    return {
      settings: { language, currencySymbol },
      exportedAt: Date.now(),
      revision: await readRevision(sql),
      counts: await countLedger(sql),
    };
  });
  const total = LISTS.reduce((sum, list) => sum + moment.counts[list], 0);
  const exportedAt = new Date(moment.exportedAt).toISOString();
  const deleted: Record<ListName, Deletion[]> = { parties: [], entries: [], notes: [] };
  let written = 0;

  await sink(
    JSON.stringify({ schemaVersion: SNAPSHOT_VERSION, exportedAt, deviceId, settings }).slice(0, -1),
  );
  for (const list of LISTS) {
    await sink(`,\n"${list}":[`);
    let page = await read((sql) => frozenPage(sql, list));
    for (let separator = "\n"; page; separator = ",\n") {
      stopIfCancelled(options);
      await sink(separator + page.text);
      deleted[list].push(...page.deleted);
      written += page.count - page.deleted.length;
      options.onProgress?.(written / Math.max(total, 1));
      const { last } = page;
      page = await read((sql) => frozenPage(sql, list, last));
    }
    await sink("]");
  }
  await sink("}\n");
  return { ...moment, deviceId, deleted: { parties: deleted.parties, entries: deleted.entries } };
}

/** Writes the ledger in format 1, in pieces, as it was when the writing began. Saves go on meanwhile. */
export function writeSnapshot(sink: Sink, options: WriteOptions = {}): Promise<WrittenSnapshot> {
  return holdingLedger(() => writeFrozen(sink, options).finally(() => read(thawView)));
}
