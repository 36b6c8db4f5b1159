import type { PhoneContact } from "@/lib/device/contact-list";
import { decodeText } from "@/lib/device/decode-text";
import type { PickedFile } from "@/lib/device/file-types";
import type { Translate } from "@/lib/i18n/translator";
import { Refusal } from "@/lib/ledger/refusal";
import type { Watch } from "@/lib/snapshot/format";
import { MAX_FILE_MEGABYTES } from "../limits";
import { paceOf, stageOf, type Pace } from "../pace";
import { readDelimited } from "./delimited";
import { TableBuilder, type Table } from "./table";
import { readWorkbook } from "./workbook";

/** What the owner brought, as rows of cells. */
export interface SheetSource {
  kind: "file" | "pasted" | "contacts";
  /** The file's, if it is one. */
  name: string;
  tables: Table[];
}

function refuseTooLarge(bytes: number): void {
  if (bytes > MAX_FILE_MEGABYTES * 1e6)
    throw new Refusal("sheets.refused.tooLarge", { limit: MAX_FILE_MEGABYTES });
}

async function bytesOf(file: PickedFile, pace: Pace): Promise<Uint8Array> {
  refuseTooLarge(file.size);
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of file.chunks) {
    // A file that another app hands over may not have told its size.
    refuseTooLarge((size += chunk.length));
    chunks.push(chunk);
    await pace(size / Math.max(size, file.size));
  }
  const bytes = new Uint8Array(size);
  for (const chunk of chunks.reverse()) bytes.set(chunk, (size -= chunk.length));
  return bytes;
}

async function tablesOfText(text: string, pace: Pace): Promise<Table[]> {
  const start = text.slice(0, 2000).trimStart();
  if (/^\{\s*"\w+"\s*:/.test(start))
    throw new Refusal(text.includes('"schemaVersion"') ? "sheets.refused.copy" : "sheets.refused.notSheet");
  if (/^(<[!?a-z]|MIME-Version:)/i.test(start) && /<(\w+:)?table\b/i.test(text))
    return readWorkbook(text.trimStart(), pace);
  if (/^(<[!?]|<html|\[\s*\{)/i.test(start) || (start.match(/[\x01-\x08\x0e-\x1a]/g)?.length ?? 0) > 1)
    throw new Refusal("sheets.refused.notSheet");
  return [await readDelimited(text, pace)];
}

/** Goes by what a file holds, since banks and messaging apps give files any name. */
async function tablesOf(bytes: Uint8Array, pace: Pace): Promise<Table[]> {
  const start = String.fromCharCode(...bytes.subarray(0, 16));
  if (start.includes("%PDF")) throw new Refusal("sheets.refused.pdf");
  if (/^(\x89PNG|\xff\xd8\xff|GIF8|RIFF[^]{4}WEBP|[^]{4}ftyphei)/.test(start))
    throw new Refusal("sheets.refused.picture");
  if (/^PK[\x03\x05]/.test(start)) return readWorkbook(bytes, pace, true);
  if (start.startsWith("\xd0\xcf\x11\xe0") || /^\t[\0\x02\x04\x08][^]\0/.test(start))
    return readWorkbook(bytes, pace);
  return tablesOfText(decodeText(bytes), pace);
}

function sourceOf(kind: SheetSource["kind"], name: string, found: Table[]): SheetSource {
  const tables = found.filter(({ rowCount }) => rowCount > 0);
  if (tables.length === 0) throw new Refusal("sheets.refused.empty");
  return { kind, name, tables };
}

export async function openFile(file: PickedFile, watch: Watch = {}): Promise<SheetSource> {
  const pace = paceOf(watch);
  const tables = await tablesOf(await bytesOf(file, stageOf(pace, 0, 0.1)), stageOf(pace, 0.1, 1));
  return sourceOf("file", file.name, tables);
}

export async function openPasted(text: string, watch: Watch = {}): Promise<SheetSource> {
  refuseTooLarge(text.length);
  return sourceOf("pasted", "", await tablesOfText(text, paceOf(watch)));
}

export function openContacts(contacts: PhoneContact[], t: Translate): SheetSource {
  const table = new TableBuilder("");
  table.add(1, [t("sheets.column.name"), t("sheets.column.phone")]);
  contacts.forEach(({ name, phone }, index) => table.add(index + 2, [name.trim(), phone.trim()]));
  return sourceOf("contacts", "", [table.finish()]);
}
