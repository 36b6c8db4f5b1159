import escape from "escape-html";
import type { Language } from "@/constants/choices";
import type { Locale } from "@/lib/i18n/locale";
import type { Span } from "@/lib/ledger/periods";
import type { Instant } from "@/lib/ledger/types";
import type { Cell, Column, Fact, Report } from "./report";
import { reportStyles, runningHead, SHOW_TABLE } from "./styles";

// The only place where a report becomes markup. Every string of a Report passes through `escape` or `runningHead`.

/** iOS prints with scripts on, so the page itself forbids them, and anything from outside. */
const POLICY = "default-src 'none'; style-src 'unsafe-inline'; font-src data:";

function content(cell: Cell): string {
  return typeof cell === "string"
    ? escape(cell)
    : `${escape(cell.text)} <small>${escape(cell.aside)}</small>`;
}

function cells(row: Cell[], columns: Column[]): string {
  return row.map((cell, index) => `<td class="${columns[index]?.holds}">${content(cell)}</td>`).join("");
}

function fact({ label, value, quiet }: Fact): string {
  return `<p class="fact${quiet ? " quiet" : ""}">${escape(label)} <b>${escape(value)}</b></p>`;
}

function table({ columns, rows, totals, entryCount }: Report, { t }: Locale): string {
  const labelled = columns.length - totals.length;
  const label = content({ text: t("reports.total"), aside: t("common.entryCount", { count: entryCount }) });
  return `<table>
<thead><tr>${columns.map(({ heading, holds }) => `<th class="${holds}">${escape(heading)}</th>`).join("")}</tr></thead>
<tbody>${rows.map((row) => `<tr>${cells(row, columns)}</tr>`).join("\n")}</tbody>
<tfoot><tr><th colspan="${labelled}">${label}</th>${cells(totals, columns.slice(labelled))}</tr></tfoot>
</table>`;
}

export function reportBody(
  report: Report,
  locale: Locale,
  { span, madeAt }: { span: Span; madeAt: Instant },
): string {
  const { title, party, opening, closing, verdict } = report;
  const made = locale.t("reports.madeAt", { moment: locale.dayAndTime(madeAt) });
  return [
    `<style>${runningHead(party?.name ?? title, locale.span(span))}</style>`,
    `<header><div><h1>${escape(title)}</h1>`,
    party && `<h2>${content({ text: party.name, aside: party.about })}</h2>`,
    `</div><p><b>${content({ text: locale.span(span), aside: made })}</b></p></header>`,
    opening && `<section id="opening">${fact(opening)}</section>`,
    report.entryCount === 0 && `<p id="empty">${escape(locale.t("reports.empty"))}</p>`,
    report.rows.length > 0 && table(report, locale),
    closing.length > 0 &&
      `<footer id="closing">${closing.map(fact).join("")}${verdict ? `<p id="verdict">${escape(verdict)}</p>` : ""}</footer>`,
  ]
    .filter(Boolean)
    .join("\n");
}

export function reportPage(language: Language, title: string, fontRules: string, body: string): string {
  return `<!DOCTYPE html>
<html lang="${language}"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${POLICY}">
<meta name="viewport" content="width=device-width">
<title>${escape(title)}</title>
<style>${fontRules}${reportStyles(language)}</style></head>
<body>${body}<style>${SHOW_TABLE}</style></body></html>`;
}
