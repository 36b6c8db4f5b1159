import { forEachList, LISTS, type ListName, type Records } from "@/lib/db/files";
import { Refusal } from "@/lib/ledger/refusal";
import { refuseOversize } from "./format";
import { checkVersion, readHead, type SnapshotHead } from "./head";
import { Outline } from "./outline";
import { unpack } from "./packs";
import { readPackedRecord, readRecord } from "./records";
import { Seal } from "./seal";

const noRecords = (): Records => forEachList(() => []);

export interface CheckedHead extends SnapshotHead {
  /** Whether its counts or checksum say that it is not as it was written. Format 1 has neither. */
  altered: boolean;
  lacksModes: boolean;
}

/** Reads a snapshot a chunk at a time, and holds only the records of the chunk in hand. */
export class SnapshotParser {
  private readonly decoder = new TextDecoder("utf-8", { fatal: true });
  private readonly outline = new Outline({
    onHead: (key, value) => {
      this.head[key] = value;
      if (key === "schemaVersion") checkVersion(value);
    },
    onItem: (list, item) => this.addItem(list, item),
    onBadList: (part) => void (this.fault ??= new Refusal("storage.refused.badPart", { part })),
  });
  private readonly head: Record<string, unknown> = {};
  private readonly seal = new Seal();
  private records = noRecords();
  private fault: Refusal | undefined;
  private unpackedBytes = 0;

  /** The records that this chunk completes. */
  write(chunk: Uint8Array | string): Records {
    this.reading(() => this.outline.write(typeof chunk === "string" ? chunk : this.decode(chunk)));
    if (this.fault && "schemaVersion" in this.head) throw this.fault;
    const { records } = this;
    this.records = noRecords();
    return records;
  }

  /** Holds back a fault found outside the parser, as for one in a record. */
  defer(fault: Refusal): void {
    this.fault ??= fault;
    if ("schemaVersion" in this.head) throw this.fault;
  }

  end(): CheckedHead {
    this.reading(() => {
      if (!this.outline.end()) throw this.unreadable("storage.refused.cutShort");
      this.decoder.decode();
    });
    checkVersion(this.head.schemaVersion);
    if (this.fault) throw this.fault;
    const { counts, checksum, ...head } = this.head;
    this.seal.add(head);
    const sealed = head.schemaVersion !== 1 || checksum !== undefined;
    return {
      ...readHead(head),
      lacksModes: !sealed,
      altered: sealed && !this.seal.agreesWith({ counts, checksum }),
    };
  }

  private reading(job: () => void): void {
    try {
      job();
    } catch (failure) {
      throw failure instanceof Refusal ? failure : this.unreadable("storage.refused.garbled");
    }
  }

  private decode(bytes: Uint8Array): string {
    try {
      return this.decoder.decode(bytes, { stream: true });
    } catch (failure) {
      // What comes before the bad byte tells a damaged copy from a file of another kind.
      this.outline.write(new TextDecoder().decode(bytes).split("\ufffd", 1)[0] ?? "");
      throw failure;
    }
  }

  private unreadable(key: "storage.refused.garbled" | "storage.refused.cutShort"): Refusal {
    if (!this.outline.started) return new Refusal("storage.refused.notACopy");
    return new Refusal(key, { records: LISTS.reduce((sum, list) => sum + this.seal.counts[list], 0) });
  }

  /** A fault waits for `schemaVersion`, which may come last: a newer file or another app's is told as that. */
  private addItem(list: ListName, item: unknown): void {
    if (this.fault) return this.seal.add(item, list);
    try {
      if (typeof item === "string") return this.addPack(list, item);
      this.seal.add(item, list);
      this.records[list].push(readRecord(list, item, this.seal.counts[list]));
    } catch (failure) {
      if (!(failure instanceof Refusal)) throw failure;
      this.fault = failure;
    }
  }

  private addPack(list: ListName, text: string): void {
    let number = this.seal.counts[list];
    const unpacked = unpack(list, text);
    if (!unpacked) throw new Refusal(`storage.refused.${list}.notARecord`, { number: number + 1 });
    refuseOversize((this.unpackedBytes += unpacked.bytes));
    this.seal.add(text, list, unpacked.records.length);
    for (const record of unpacked.records) this.records[list].push(readPackedRecord(list, record, ++number));
  }
}
