import { JSONParser, TokenType } from "@streamparser/json";
import { forEachList, LISTS, type ListName, type Records } from "@/lib/db/files";
import { Refusal } from "@/lib/ledger/refusal";
import { checkVersion, readHead, type SnapshotHead } from "./head";
import { readRecord } from "./records";
import { Seal } from "./seal";

const HEAD_KEYS = ["schemaVersion", "exportedAt", "deviceId", "settings", "counts", "checksum"];
// Far past any record of ours. They bound the time and memory that a strange file can take.
const MAX_DEPTH = 32;
const MAX_RECORD_BYTES = 8 * 1024 * 1024;

const isList = (key: unknown): key is ListName => LISTS.includes(key as ListName);
const noRecords = (): Records => forEachList(() => []);

export interface CheckedHead extends SnapshotHead {
  /** Whether its counts or checksum say that it is not as it was written. Format 1 has neither. */
  altered: boolean;
  lacksModes: boolean;
}

/** Reads a snapshot a chunk at a time, and holds only the records of the chunk in hand. */
export class SnapshotParser {
  private readonly json = new JSONParser({
    paths: [...HEAD_KEYS.map((key) => `$.${key}`), ...LISTS.map((list) => `$.${list}.*`)],
    keepStack: false,
  });
  private readonly head: Record<string, unknown> = {};
  private readonly seal = new Seal();
  private readonly keys = new Set<string>();
  private records = noRecords();
  private fault: Refusal | undefined;
  private started = false;
  private depth = 0;
  private key = "";
  private previousToken: TokenType | undefined;
  private bytesInRecord = 0;

  constructor() {
    this.json.onToken = ({ token, value }) => this.follow(token, value);
    this.json.onValue = ({ value, key, stack }) => {
      if (stack.length > 1) return this.addRecord(stack[1]?.key as ListName, value);
      this.head[String(key)] = value;
      if (key === "schemaVersion") checkVersion(value);
    };
  }

  /** The records that this chunk completes. */
  write(chunk: Uint8Array | string): Records {
    this.bytesInRecord += chunk.length;
    try {
      this.json.write(chunk);
    } catch (failure) {
      throw failure instanceof Refusal ? failure : this.unreadable("storage.refused.garbled");
    }
    if (this.bytesInRecord > MAX_RECORD_BYTES) throw this.unreadable("storage.refused.garbled");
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
    if (!this.started || this.depth > 0) throw this.unreadable("storage.refused.cutShort");
    checkVersion(this.head.schemaVersion);
    const { counts, checksum, ...head } = this.head;
    this.seal.add(head);
    const sealed = head.schemaVersion !== 1 || checksum !== undefined;
    return {
      ...readHead(head),
      lacksModes: !sealed,
      altered: sealed && !this.seal.agreesWith({ counts, checksum }),
    };
  }

  private unreadable(key: "storage.refused.garbled" | "storage.refused.cutShort"): Refusal {
    if (!this.started) return new Refusal("storage.refused.notACopy");
    return new Refusal(key, { records: LISTS.reduce((sum, list) => sum + this.seal.counts[list], 0) });
  }

  /** Watches the outline, which the records alone do not show: a list that is no list would read as empty. */
  private follow(token: TokenType, value: unknown): void {
    if (!this.started && token !== TokenType.LEFT_BRACE) throw new Refusal("storage.refused.notACopy");
    this.started = true;
    if (this.depth === 1 || (this.depth === 2 && !HEAD_KEYS.includes(this.key))) this.bytesInRecord = 0;
    if (this.depth === 1) {
      if (this.previousToken === TokenType.COLON) this.openPart(token);
      else if (token === TokenType.STRING) this.key = String(value);
      this.previousToken = token;
    }
    if (token === TokenType.LEFT_BRACE || token === TokenType.LEFT_BRACKET) this.depth += 1;
    else if (token === TokenType.RIGHT_BRACE || token === TokenType.RIGHT_BRACKET) this.depth -= 1;
    if (this.depth > MAX_DEPTH) throw new Refusal("storage.refused.notACopy");
  }

  private openPart(token: TokenType): void {
    if (!isList(this.key)) return;
    const isOutline = token === TokenType.LEFT_BRACKET || token === TokenType.NULL;
    if (!isOutline || this.keys.has(this.key)) {
      this.fault ??= new Refusal("storage.refused.badPart", { part: this.key });
    }
    this.keys.add(this.key);
  }

  /** A fault waits for `schemaVersion`, which may come last: a newer file or another app's is told as that. */
  private addRecord(list: ListName, record: unknown): void {
    this.seal.add(record, list);
    if (this.fault) return;
    try {
      this.records[list].push(readRecord(list, record, this.seal.counts[list]));
    } catch (failure) {
      if (!(failure instanceof Refusal)) throw failure;
      this.fault = failure;
    }
  }
}
