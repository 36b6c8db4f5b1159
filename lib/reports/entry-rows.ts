import type { PageRequest } from "@/lib/db/core";
import { keysFrom, type Condition, type EntryKey, type ListedEntry } from "@/lib/db/entries";
import { Refusal } from "@/lib/ledger/refusal";
import type { Cell, Report, Source } from "./report";

/** Android's web view drops a page of over 20 MB, counted as base64; a Bengali or Hindi letter is 3 bytes. */
export const MAX_REPORT_TEXT = 3_000_000;
const PAGE_ROWS = 500;

interface EntryList<Line> {
  /** How many entries there are, known from the stored figures before any is read. */
  total: number;
  conditions: Condition[];
  page(request: PageRequest<EntryKey>): Promise<Line[]>;
  cells(line: Line): Cell[];
}

/** A row for each entry in the window, oldest first, from a list that is paged newest first. */
export async function entryRows<Line extends ListedEntry>(
  { sql, span, window, signal, onProgress }: Source,
  { total, conditions, page, cells }: EntryList<Line>,
): Promise<Pick<Report, "rows" | "rowCount">> {
  const { skipped = 0, limit = total } = window ?? {};
  const end = Math.min(skipped + limit, total);
  const edge = await keysFrom(sql, span, conditions, Math.max(end - 1, 0));
  if (edge.length !== Math.min(end, 1) + Number(end < total)) throw new Refusal("reports.figuresDisagree");

  const rows: Cell[][] = [];
  const wanted = end - skipped;
  let after = edge[1];
  let textLength = 0;
  while (rows.length < wanted) {
    if (signal?.aborted) throw new Refusal("storage.cancelled");
    const lines = await page({ after, limit: Math.min(PAGE_ROWS, wanted - rows.length) });
    for (const line of lines) {
      textLength += line.note.length + (line.partyName?.length ?? 0);
      rows.push(cells(line));
    }
    if (window && textLength > MAX_REPORT_TEXT) throw new Refusal("reports.tooMuchText");
    after = lines.at(-1);
    onProgress?.(rows.length / wanted);
  }
  return { rows: rows.reverse(), rowCount: total };
}
