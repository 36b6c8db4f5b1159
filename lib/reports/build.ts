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

export async function buildReport(job: ReportJob, source: Omit<Source, "sql">): Promise<Printable> {
  const { locale, span } = source;
  const report = await read((sql) => composeReport({ ...source, sql }, job));
  const madeAt = Date.now();
  const fileName = reportFileName(report, span, madeAt);
  const body = reportBody(report, locale, { span, madeAt, settings: await read(readLedgerSettings) });
  return { fileName, html: reportPage(locale.language, fileName, await fontRules(body), body) };
}
