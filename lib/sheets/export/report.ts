import { explainFailure, read } from "@/lib/db/core";
import { readLedgerSettings } from "@/lib/db/settings";
import type { FinishedFile } from "@/lib/device/file-types";
import { balanceFigure } from "@/lib/i18n/balance-words";
import { localeFor, type Locale } from "@/lib/i18n/locale";
import type { NumberStyle } from "@/lib/ledger/money";
import type { Span } from "@/lib/ledger/periods";
import { composeReport } from "@/lib/reports/build";
import { reportFileName } from "@/lib/reports/file-name";
import type { ReportJob } from "@/lib/reports/job";
import type { Cell, Column, Fact } from "@/lib/reports/report";
import type { Watch } from "@/lib/snapshot/format";
import { paceOf } from "../pace";
import { PAGE_ROWS, writeWorkbook } from "./writer";
import type { OutCell } from "./xml";

// A report is all words. It is composed here with a locale that words each amount and date as its own value between
// NULs, which no stored text can hold, and those become number and date cells.

type Kind = "money" | "day" | "month";
const VALUE = /\0(money|day|month) (-?\d+)\0/g;
const LONE_VALUE = new RegExp(`^${VALUE.source}$`);
const valued = (kind: Kind, value: number): string => `\0${kind} ${value}\0`;

function keepingValues(locale: Locale): Locale {
  const day = (at: number): string => valued("day", at);
  function span({ from, to }: Span): string {
    if (locale.day(from) === locale.day(to - 1)) return day(from);
    return locale.month(from) === locale.month(to - 1) ? valued("month", from) : locale.span({ from, to });
  }
  return { ...locale, money: (amount) => valued("money", amount), day, span };
}

function cellOf(locale: Locale, cell: Cell): OutCell {
  const { text, aside } = typeof cell === "string" ? { text: cell, aside: "" } : cell;
  const [, kind, value] = LONE_VALUE.exec(text) ?? LONE_VALUE.exec(aside) ?? [];
  if (kind === "money")
    return { money: Number(value) * (aside === locale.t("parties.standing.advance") ? -1 : 1) };
  if (kind) return { at: Number(value), shows: kind === "day" ? "day" : "month" };
  const words = text && aside ? `${text} (${aside})` : text || aside;
  return words.replace(VALUE, (_, held: Kind, number: string) => locale[held](Number(number)));
}

/** "₹200 advance" is −200. */
function factRow(locale: Locale, { label, value }: Fact): OutCell[] {
  const size = Number([...value.matchAll(VALUE)][0]?.[2] ?? 0);
  const balance = [size, -size].find((amount) => balanceFigure(keepingValues(locale), amount) === value);
  return [{ bold: label }, balance === undefined ? cellOf(locale, value) : { money: balance }];
}

const widthOf = ({ holds }: Column): number => (holds === "text" ? 32 : 22);

/** A report as one sheet, however many rows it has. */
export async function writeReport(
  job: ReportJob,
  span: Span,
  style: NumberStyle,
  watch: Watch = {},
): Promise<FinishedFile> {
  // Its own locale, since the screen's may be hiding amounts.
  const locale = localeFor(style);
  const { t } = locale;
  const onProgress = (share: number): void => watch.onProgress?.(share / 2);
  const source = { span, locale: keepingValues(locale), signal: watch.signal, onProgress };
  const report = await read((sql) => composeReport({ ...source, sql }, job));
  const { shopName } = await read(readLedgerSettings);
  const { title, party, opening, columns, rows, totals, closing, verdict, empty } = report;
  const cellsOf = (cells: Cell[]): OutCell[] => cells.map((cell) => cellOf(locale, cell));
  const pace = paceOf(watch);

  async function* pages(): AsyncGenerator<OutCell[][]> {
    for (let from = 0; from < rows.length; from += PAGE_ROWS) {
      await pace((1 + from / rows.length) / 2);
      yield rows.slice(from, from + PAGE_ROWS).map(cellsOf);
    }
    const labels = columns
      .slice(totals.length)
      .map((_, place) => (place === 0 ? { bold: t("reports.total") } : ""));
    const sums = cellsOf(totals).map((cell) =>
      typeof cell === "object" && "money" in cell ? { ...cell, strong: true } : cell,
    );
    const remarks = [empty, verdict].flatMap((text) => (text ? [cellsOf([text])] : []));
    yield [[...labels, ...sums], [], ...closing.map((fact) => factRow(locale, fact)), ...remarks];
  }

  const head: OutCell[][] = [
    ...(shopName ? [[{ bold: shopName }]] : []),
    [{ bold: title }],
    ...(party ? [[t("reports.party"), { bold: party.name }, party.about]] : []),
    [locale.span(span)],
    ...(opening ? [factRow(locale, opening)] : []),
    [],
    columns.map(({ heading }) => ({ bold: heading })),
  ];
  const sheet = { name: title, widths: columns.map(widthOf), frozenRows: 0, head, pages: pages() };
  return writeWorkbook(reportFileName(report, span, Date.now()), [sheet]).catch(explainFailure);
}
