import { strToU8, Zip, ZipDeflate } from "fflate";
import { beginFile } from "@/lib/device/copy-files";
import type { FinishedFile } from "@/lib/device/file-types";
import { WORKBOOK_TYPE } from "@/lib/device/workbook";
import { frameParts, rowXml, SHEET_END, sheetPath, sheetStart, type OutCell, type SheetLook } from "./xml";

export interface OutSheet extends SheetLook {
  /** The rows down to the column names. They stand again on each sheet that the rest runs on to. */
  head: OutCell[][];
  pages: AsyncIterable<OutCell[][]>;
}

/** Small enough that packing one never holds the screen. */
export const PAGE_ROWS = 500;
const EXCEL_ROWS = 1_048_576;
const LONGEST_NAME = 28;

/** Writes an .xlsx a page at a time, so that memory does not grow with it. `name` has no extension. */
export async function writeWorkbook(
  name: string,
  sheets: OutSheet[],
  mostRows = EXCEL_ROWS,
): Promise<FinishedFile> {
  const file = beginFile(`${name}.xlsx`, WORKBOOK_TYPE);
  const packed: Uint8Array<ArrayBuffer>[] = [];
  const zip = new Zip((failure, bytes) => {
    if (failure) throw failure;
    packed.push(bytes as Uint8Array<ArrayBuffer>);
  });
  const flush = (): void => packed.splice(0).forEach((bytes) => file.append(bytes));
  const names: string[] = [];

  function beginPart(path: string): (xml: string, isLast?: boolean) => void {
    const part = new ZipDeflate(path, { level: 1 });
    zip.add(part);
    return (xml, isLast) => {
      part.push(strToU8(xml), isLast);
      flush();
    };
  }

  async function writeSheet(sheet: OutSheet): Promise<void> {
    const title = sheet.name.replace(/[\\/?*[\]:']/g, " ").slice(0, LONGEST_NAME);
    let [count, turn] = [0, 0];
    const rowsXml = (rows: OutCell[][]): string => rows.map((cells) => rowXml(cells, (count += 1))).join("");
    function begin(): ReturnType<typeof beginPart> {
      [count, turn] = [0, turn + 1];
      const begun = beginPart(sheetPath(names.push(turn > 1 ? `${title} ${turn}` : title)));
      begun(sheetStart(sheet) + rowsXml(sheet.head));
      return begun;
    }
    let write = begin();
    for await (const rows of sheet.pages) {
      if (count + rows.length > mostRows) {
        write(SHEET_END, true);
        write = begin();
      }
      write(rowsXml(rows));
    }
    write(SHEET_END, true);
  }

  try {
    for (const sheet of sheets) await writeSheet(sheet);
    for (const [path, xml] of frameParts(names)) beginPart(path)(xml, true);
    zip.end();
    flush();
    return file.finish();
  } catch (failure) {
    file.abandon();
    throw failure;
  }
}
