import escape from "escape-html";
import { renderSVG } from "uqr";
import type { Language } from "@/constants/choices";
import type { LedgerSettings, ShopDetails } from "@/lib/db/settings";
import type { Locale } from "@/lib/i18n/locale";
import type { Span } from "@/lib/ledger/periods";
import type { Instant, Minor } from "@/lib/ledger/types";
import { upiLink } from "@/lib/messages/upi";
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

/** What is said in place of the rows that a page leaves out. */
export interface Gaps {
  before?: string;
  after?: string;
}

function table({ columns, rows, totals, counted }: Report, { t }: Locale, { before, after }: Gaps): string {
  const gap = (words = ""): string =>
    words && `<tr><td class="gap" colspan="${columns.length}">${escape(words)}</td></tr>`;
  const labelled = columns.length - totals.length;
  const label = content({ text: t("reports.total"), aside: counted });
  return `<table>
<thead><tr>${columns.map(({ heading, holds }) => `<th class="${holds}">${escape(heading)}</th>`).join("")}</tr></thead>
<tbody>${gap(before)}${rows.map((row) => `<tr>${cells(row, columns)}</tr>`).join("\n")}${gap(after)}</tbody>
<tfoot><tr><th colspan="${labelled}">${label}</th>${cells(totals, columns.slice(labelled))}</tr></tfoot>
</table>`;
}

function letterhead({ digits }: Locale, { shopName, shopAddress, shopPhone }: ShopDetails): string {
  const aside = [shopAddress, digits(shopPhone)].filter(Boolean).join(" · ");
  return (shopName || aside) && `<p id="shop"><b>${content({ text: shopName, aside })}</b></p>`;
}

function payment({ t, money }: Locale, settings: LedgerSettings, amount: Minor): string {
  if (amount <= 0 || settings.shopPayId === "") return "";
  const link = upiLink(settings, amount);
  const words = content({
    text: t("shop.payTo", { id: settings.shopPayId }),
    aside: link ? t("shop.scanFor", { amount: money(amount) }) : "",
  });
  return `<aside id="pay">${link ? renderSVG(link, { border: 4 }) : ""}<p>${words}</p></aside>`;
}

export function reportBody(
  report: Report,
  locale: Locale,
  { span, madeAt, settings, gaps }: { span: Span; gaps: Gaps; madeAt: Instant; settings: LedgerSettings },
): string {
  const { title, party, opening, closing, verdict } = report;
  const made = locale.t("reports.madeAt", { moment: locale.dayAndTime(madeAt) });
  return [
    `<style>${runningHead(party?.name ?? title, locale.span(span))}</style>`,
    letterhead(locale, settings),
    `<header><div><h1>${escape(title)}</h1>`,
    party && `<h2>${content({ text: party.name, aside: party.about })}</h2>`,
    `</div><p><b>${content({ text: locale.span(span), aside: made })}</b></p></header>`,
    opening && `<section id="opening">${fact(opening)}</section>`,
    report.empty && `<p id="empty">${escape(report.empty)}</p>`,
    report.rows.length > 0 && table(report, locale, gaps),
    closing.length > 0 &&
      `<footer id="closing">${closing.map(fact).join("")}${verdict ? `<p id="verdict">${escape(verdict)}</p>` : ""}</footer>`,
    payment(locale, settings, report.payable ?? 0),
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
