import { read } from "@/lib/db/core";
import { readLedgerSettings } from "@/lib/db/settings";
import { cashSummary } from "./cash-summary";
import { duesByAge } from "./dues";
import { reportFileName } from "./file-name";
import { fontRules } from "./fonts";
import { entryHistory } from "./history";
import { reportBody, reportPage } from "./html";
import type { ReportJob } from "./job";
import { partySummary } from "./party-summary";
import type { Report, Source } from "./report";
import { partyStatement } from "./statement";

export interface Printable {
  /** Without an extension. */
  fileName: string;
  html: string;
}

export function composeReport(source: Source, job: ReportJob): Promise<Report> {
  if (job.kind === "statement") return partyStatement(source, job.partyId);
  if (job.kind === "dues") return duesByAge(source, job.scope);
  if (job.kind === "history") return entryHistory(source, job.scope);
  return job.scope === "cash" ? cashSummary(source) : partySummary(source, job.scope);
}

/** A longer report comes in parts, each a file of its own. */
export const ROWS_A_PART = 10_000;

/** Which part, from 0, of a report that is cut every `size` rows. */
export interface Part {
  index: number;
  size: number;
}

export interface ReportFile extends Printable {
  partCount: number;
  /** How many rows this part has, and how many of those a preview has left out. */
  rowCount: number;
  unshown: number;
}

interface Order extends Omit<Source, "sql" | "window"> {
  part?: Part;
  /** For a preview. */
  firstRows?: number;
}

export async function buildReport(
  job: ReportJob,
  { part = { index: 0, size: ROWS_A_PART }, firstRows = part.size, ...source }: Order,
): Promise<ReportFile> {
  const { locale, span } = source;
  const { t } = locale;
  const window = { skipped: part.index * part.size, limit: Math.min(firstRows, part.size) };
  const report = await read((sql) => composeReport({ ...source, sql, window }, job));

  const partCount = Math.max(Math.ceil(report.rowCount / part.size), part.index + 1);
  const fromHere = Math.max(report.rowCount - window.skipped, 0);
  const rowCount = Math.min(fromHere, part.size);
  const unshown = rowCount - report.rows.length;
  const gap = (key: "earlier" | "later" | "unshown", count: number): string | undefined =>
    count > 0 ? t(`reports.gap.${key}`, { count }) : undefined;
  const gaps = {
    before: gap("earlier", window.skipped),
    after: gap("unshown", unshown) ?? gap("later", fromHere - rowCount),
  };
  if (partCount > 1) report.title += ` (${t("reports.part", { place: part.index + 1, total: partCount })})`;

  const madeAt = Date.now();
  const fileName = reportFileName(report, span, madeAt);
  const body = reportBody(report, locale, { span, gaps, madeAt, settings: await read(readLedgerSettings) });
  const html = reportPage(locale.language, fileName, await fontRules(body), body);
  return { fileName, html, partCount, rowCount, unshown };
}
