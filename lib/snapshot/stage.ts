import { holdBackup } from "@/lib/backup/state";
import { compareLedgers, joinLedger, type Batch, type Comparison } from "@/lib/db/changes";
import { read } from "@/lib/db/core";
import {
  joining,
  replaceLedger,
  stageLedger,
  type Alongside,
  type Excerpt,
  type Records,
  type StagedFile,
} from "@/lib/db/files";
import { isBadSnapshot, refuseOversize, stopIfCancelled, tellProgress, type Watch } from "./format";
import { SnapshotParser, type CheckedHead } from "./parser";

/** A snapshot that has passed every check, and waits to be taken or discarded. */
export interface StagedLedger
  extends
    Pick<StagedFile<unknown>, "counts" | "discard" | "keepAs">,
    Pick<CheckedHead, "deviceId" | "exportedAt" | "altered"> {
  /** By default, backup then waits for the owner's word before it uploads the new ledger. */
  replace(alongside?: Alongside): Promise<void>;
  /** What only it has, and what only the ledger in use has. */
  compare(watch?: Watch): Promise<Comparison>;
  /** Adds to the ledger in use all that it has. */
  joinTo(batch: Batch, watch?: Watch): Promise<void>;
}

type Chunks = AsyncIterable<Uint8Array | string> | Iterable<Uint8Array | string>;

interface StageOptions extends Watch {
  /** Of all the chunks together, if known. */
  size?: number;
  /** What was changed after the snapshot with this head, if anything. */
  changesTo?(head: CheckedHead): Excerpt | undefined;
}

/** The share of the time that reading takes; the rest goes to indexes and figures. */
const READING = 0.75;

async function readChunks(
  chunks: Chunks,
  add: (records: Records) => Promise<void>,
  options: StageOptions,
): Promise<CheckedHead> {
  const parser = new SnapshotParser();
  let bytes = 0;
  let storing: Promise<unknown> = Promise.resolve();
  async function stored(): Promise<void> {
    const failure = await storing;
    if (isBadSnapshot(failure)) parser.defer(failure);
    else if (failure) throw failure;
  }
  try {
    for await (const chunk of chunks) {
      stopIfCancelled(options);
      bytes += chunk.length;
      refuseOversize(bytes);
      // SQLite stores one chunk's records on its own thread while the next chunk is parsed.
      const records = parser.write(chunk);
      await stored();
      storing = add(records).catch((failure: unknown) => failure);
      if (options.size) options.onProgress?.((READING * bytes) / options.size);
    }
    const head = parser.end();
    await stored();
    return head;
  } finally {
    await storing;
  }
}

/** Checks a snapshot and builds its ledger beside the present one, which it does not touch. */
export async function stageSnapshot(chunks: Chunks, options: StageOptions = {}): Promise<StagedLedger> {
  refuseOversize(options.size ?? 0);
  const { name, head, ...file } = await stageLedger(
    (add) => readChunks(chunks, add, options),
    (done) => tellProgress(options, READING + (1 - READING) * done),
    options.changesTo,
  );
  const { deviceId, exportedAt, altered } = head;
  return {
    ...file,
    deviceId,
    exportedAt,
    altered,
    replace: (alongside = holdBackup) => replaceLedger(name, alongside),
    compare: (watch = {}) =>
      read((sql) =>
        joining(
          sql,
          name,
          (done) => tellProgress(watch, done),
          (join) => compareLedgers(sql, join),
        ),
      ),
    joinTo: (batch, watch = {}) =>
      joining(
        batch.sql,
        name,
        (done) => tellProgress(watch, done),
        (join) => joinLedger(batch, join),
      ),
  };
}
