import { str as crc32 } from "crc-32";
import { forEachList, type ListName } from "@/lib/db/files";

/** The same for any order of keys and any white space. Nulls and empty lists count as absent, since Firebase drops them. */
function canonical(value: unknown): string {
  if (typeof value !== "object") return JSON.stringify(value) ?? "";
  if (value === null) return "";
  let text = "";
  for (const key of Object.keys(value).sort()) {
    const inner = canonical((value as Record<string, unknown>)[key]);
    if (inner !== "") text += `${key}:${inner},`;
  }
  return text && `{${text}}`;
}

/** The counts and checksum of a snapshot, by which a reader knows that it is as it was written. It stops no forger. */
export class Seal {
  readonly counts = forEachList(() => 0);
  private sum = 0;

  get checksum(): string {
    return this.sum.toString(16).padStart(8, "0");
  }

  /** A record of a list, or else the head. They may come in any order. */
  add(part: unknown, list?: ListName): void {
    if (list) this.counts[list] += 1;
    this.sum = (this.sum + crc32(canonical(part))) >>> 0;
  }

  agreesWith({ counts, checksum }: Record<string, unknown>): boolean {
    return checksum === this.checksum && canonical(counts) === canonical(this.counts);
  }
}
