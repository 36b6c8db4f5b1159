import { buf as checksumOf } from "crc-32";
import { unzipSync, zipSync, type UnzipFileInfo } from "fflate";
import { Refusal } from "@/lib/ledger/refusal";
import { MAX_UNPACKED_MEGABYTES } from "../limits";
import { refuseTooManyRows } from "./table";

const DIRECTORY_LINE = 0x02014b50;
const CHECKSUM_AT = 16;
const FILLED_ROW_END = [..."</c></row>"].map((letter) => letter.charCodeAt(0));

const isWanted = ({ name }: UnzipFileInfo): boolean => !/\/$|\/(media|embeddings|pivotCache)\//.test(name);

/** Neither library looks at a zip's checksums, so a damaged byte could pass as another amount. */
function listedChecksums(zip: Uint8Array, parts: number): number[] {
  const view = new DataView(zip.buffer, zip.byteOffset, zip.byteLength);
  const checksums: number[] = [];
  for (let at = zip.length - CHECKSUM_AT - 4; at >= 0 && checksums.length < parts; at -= 1)
    if (view.getUint32(at, true) === DIRECTORY_LINE) checksums.push(view.getInt32(at + CHECKSUM_AT, true));
  return checksums;
}

/** No more than a sheet has, and known long before it could be parsed. */
function fewestRows(xml: Uint8Array): number {
  const rare = FILLED_ROW_END.length - 2;
  let count = 0;
  for (let at = 0; (at = xml.indexOf(FILLED_ROW_END[rare] ?? 0, at + 1)) >= 0;)
    if (FILLED_ROW_END.every((code, place) => xml[at - rare + place] === code)) count += 1;
  return count;
}

/** Checks a zipped workbook against the limits and its own checksums, and gives it back uncompressed. */
export function checkedArchive(zip: Uint8Array): Uint8Array {
  const listed: UnzipFileInfo[] = [];
  unzipSync(zip, { filter: (part) => listed.push(part) < 0 });
  if (!listed.some(({ name }) => /^\/?(xl[/\\]|content\.xml)/i.test(name)))
    throw new Refusal("sheets.refused.notSheet");
  const size = listed.filter(isWanted).reduce((sum, { originalSize }) => sum + originalSize, 0);
  if (size > MAX_UNPACKED_MEGABYTES * 1e6)
    throw new Refusal("sheets.refused.tooLargeUnpacked", { limit: MAX_UNPACKED_MEGABYTES });

  // Each part gets only the room that it declares, so one that lies fails its checksum.
  const parts = unzipSync(zip, { filter: isWanted });
  const checksums = new Set(listedChecksums(zip, listed.length));
  for (const part of Object.values(parts)) {
    refuseTooManyRows(fewestRows(part));
    if (!checksums.has(checksumOf(part))) throw new Error("A checksum does not match.");
  }
  return zipSync(parts, { level: 0 });
}
