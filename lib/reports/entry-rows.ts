import type { PageRequest } from "@/lib/db/core";
import type { ListedEntry } from "@/lib/db/entries";
import { Refusal } from "@/lib/ledger/refusal";
import type { Cell, Source } from "./report";

export const MAX_REPORT_ENTRIES = 10_000;

/** Android's web view drops a page of over 20 MB, counted as base64; a Bengali or Hindi letter is 3 bytes. */
export const MAX_REPORT_TEXT = 3_000_000;

const PAGE_ROWS = 1000;

/** A refusal that only a shorter period cures. */
export class TooLong extends Refusal {}

interface EntryList<Line> {
  /** How many entries there are, known from the stored figures before any is read. */
  total: number;
  page(request: PageRequest<Line>): Promise<Line[]>;
  cells(line: Line): Cell[];
}

/** A row for every entry of a newest-first list, oldest first; or a refusal, but never a part. */
export async function entryRows<Line extends ListedEntry>(
  { signal, onProgress }: Source,
  { total, page, cells }: EntryList<Line>,
): Promise<Cell[][]> {
  if (total > MAX_REPORT_ENTRIES) throw new TooLong("reports.tooMany", { total, limit: MAX_REPORT_ENTRIES });
  const rows: Cell[][] = [];
  let lines: Line[] = [];
  let textLength = 0;
  do {
    if (signal?.aborted) throw new Error("The report is no longer wanted.");
    lines = await page({ after: lines.at(-1), limit: PAGE_ROWS });
    for (const line of lines) {
      textLength += line.note.length + (line.partyName?.length ?? 0);
      rows.push(cells(line));
    }
    if (textLength > MAX_REPORT_TEXT) throw new TooLong("reports.tooMuchText");
    if (rows.length < total) onProgress?.({ done: rows.length, total });
  } while (lines.length === PAGE_ROWS && rows.length <= total);
  if (rows.length !== total) throw new Refusal("reports.figuresDisagree");
  return rows.reverse();
}
