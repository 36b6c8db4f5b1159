import { forEachList, LISTS, SHAPES, type ListName } from "@/lib/db/files";
import { refuseDepth } from "./format";

/** The sdbm hash. On a phone it takes half the time of a CRC, and it too shows any one changed character. */
function hash(text: string, seed = 1): number {
  let sum = seed;
  for (let at = 0, end = text.length; at < end; at += 1) sum = (sum * 65599 + text.charCodeAt(at)) | 0;
  return sum;
}

/** Every record has the same keys, so each is summed once. */
const KEY_SUMS = new Map(
  LISTS.flatMap((list) => Object.keys(SHAPES[list].fields)).map((key) => [key, hash(key)]),
);

/** Spreads each bit over the others, so that two records cannot trade a value unseen. */
function stir(sum: number): number {
  const half = Math.imul(sum ^ (sum >>> 16), 0x45d9f3b);
  return Math.imul(half ^ (half >>> 16), 0x45d9f3b);
}

/** The same for any order of keys and any white space. Nulls and empty lists come to 0, since Firebase drops them. */
function sumOf(value: unknown, seed = 0, depth = 0): number {
  if (typeof value === "string") return hash(value, seed);
  if (value === null || value === undefined) return 0;
  if (typeof value !== "object") return hash(String(value), ~seed);
  refuseDepth(depth);
  let sum = 0;
  for (const key in value) {
    const inner = (value as Record<string, unknown>)[key];
    sum = (sum + sumOf(inner, KEY_SUMS.get(key) ?? hash(key), depth + 1)) | 0;
  }
  return sum && stir(sum ^ seed);
}

/** The counts and checksum of a snapshot, by which a reader knows that it is as it was written. It stops no forger. */
export class Seal {
  readonly counts = forEachList(() => 0);
  private sum = 0;

  get checksum(): string {
    return this.sum.toString(16).padStart(8, "0");
  }

  /** A record or a pack of a list, or else the head. They may come in any order. */
  add(part: unknown, list?: ListName, records = 1): void {
    if (list) this.counts[list] += records;
    this.sum = (this.sum + sumOf(part)) >>> 0;
  }

  agreesWith({ counts, checksum }: Record<string, unknown>): boolean {
    return checksum === this.checksum && sumOf(counts) === sumOf(this.counts);
  }
}
