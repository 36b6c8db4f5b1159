import { bookSpan, cashTotals, DAY_MS } from "@/lib/db/figures";
import { addCashTotals, netOf } from "@/lib/ledger/flow";
import { ALL_TIME, splitSpan } from "@/lib/ledger/periods";
import type { Flow } from "@/lib/ledger/types";
import { entryCounts, modeFacts } from "./cells";
import { flowColumns } from "./flow-columns";
import { inWindow, type Cell, type Report, type Source } from "./report";

/** Any two months go by day, even across a change of clocks. */
const LONGEST_BY_DAY_MS = 62.5 * DAY_MS;

/** A row for each day that has entries or, over a longer range, each month. */
export async function cashSummary(source: Source): Promise<Report> {
  const { sql, span, locale } = source;
  const { t, money } = locale;
  const shown = span.to === ALL_TIME.to ? await bookSpan(sql) : span;
  const unit = shown && shown.to - shown.from > LONGEST_BY_DAY_MS ? "month" : "day";
  const parts = shown ? splitSpan(shown, unit) : [];
  const partTotals = await cashTotals(sql, parts);
  const totals = addCashTotals(partTotals);
  const { columns, ofFlow } = flowColumns(locale, "cash");
  const figures = (flow: Flow): Cell[] => [...ofFlow(flow), money(netOf(flow))];
  const rows = parts.flatMap((part, index) => {
    const flow = partTotals[index];
    return flow?.entryCount ? [[locale.span(part), ...figures(flow)]] : [];
  });
  return {
    title: t("reports.title.summary.cash"),
    ...entryCounts(locale, totals.entryCount),
    columns: [
      { heading: t(unit === "day" ? "time.date" : "reports.month"), holds: "text" },
      ...columns,
      { heading: t("cash.net"), holds: "figure" },
    ],
    rowCount: rows.length,
    rows: inWindow(source, rows),
    totals: figures(totals),
    closing: modeFacts(locale, totals.modes),
  };
}
