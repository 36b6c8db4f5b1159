import { LISTS, type AnyRecord, type ListName } from "@/lib/db/files";
import { Refusal } from "@/lib/ledger/refusal";
import { MAX_SNAPSHOT_BYTES } from "./format";
import { writeHead, type SnapshotHead } from "./head";
import { pack } from "./packs";
import { writeRecord } from "./records";
import { Seal } from "./seal";

export type Sink = (piece: string) => void | Promise<void>;

type Pages = (list: ListName) => AsyncIterable<AnyRecord[]> | Iterable<AnyRecord[]>;

/** A snapshot's text, in pieces. A list whose first page has over `longestPlain` records is packed. */
export async function writeText(
  sink: Sink,
  head: SnapshotHead,
  pagesOf: Pages,
  longestPlain: number,
): Promise<void> {
  const seal = new Seal();
  let unpackedBytes = 0;

  function packsOf(list: ListName, page: AnyRecord[]): string[] {
    return pack(list, page).map(({ text, count, bytes }) => {
      if ((unpackedBytes += bytes) > MAX_SNAPSHOT_BYTES) throw new Refusal("backup.problem.tooLarge");
      seal.add(text, list, count);
      return `"${text}"`;
    });
  }
  function linesOf(list: ListName, page: AnyRecord[]): string[] {
    return page.map((stored) => {
      const record = writeRecord(list, stored);
      seal.add(record, list);
      return JSON.stringify(record);
    });
  }

  const written = writeHead(head);
  seal.add(written);
  await sink(JSON.stringify(written).slice(0, -1));
  for (const list of LISTS) {
    await sink(`,\n"${list}":[`);
    let itemsOf: typeof linesOf | undefined;
    for await (const page of pagesOf(list)) {
      const separator = itemsOf ? ",\n" : "\n";
      itemsOf ??= page.length > longestPlain ? packsOf : linesOf;
      await sink(separator + itemsOf(list, page).join(",\n"));
    }
    await sink("]");
  }
  await sink(`,\n${JSON.stringify({ counts: seal.counts, checksum: seal.checksum }).slice(1)}\n`);
}
