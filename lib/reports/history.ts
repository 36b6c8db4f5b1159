import { entryPage, type ListedEntry } from "@/lib/db/entries";
import { ofPartyType } from "@/lib/db/figures";
import { amountCells, flowCells, flowColumns, netFact, partyNamer } from "./cells";
import { entryRows } from "./entry-rows";
import type { ReportScope } from "./job";
import type { Report, Source } from "./report";
import { scopeTotals } from "./totals";

export async function entryHistory(source: Source, scope: ReportScope): Promise<Report> {
  const { sql, span, locale } = source;
  const { t, day } = locale;
  const totals = await scopeTotals(sql, scope, span);
  const named = await partyNamer(source);
  const isCash = scope === "cash";
  return {
    title: t(`reports.title.history.${scope}`),
    entryCount: totals.entryCount,
    columns: [
      { heading: t("time.date"), holds: "date" },
      { heading: t(isCash ? "reports.party" : `parties.type.${scope}`), holds: "text" },
      { heading: t("reports.note"), holds: "text" },
      ...flowColumns(locale, scope),
    ],
    rows: await entryRows<ListedEntry>(source, {
      total: totals.entryCount,
      page: (request) => entryPage(sql, span, isCash ? [] : [ofPartyType(scope)], request),
      cells: (entry) => [
        day(entry.occurredAt),
        named(entry.partyId, entry.partyName ?? ""),
        entry.note,
        ...amountCells(locale, scope, entry),
      ],
    }),
    totals: flowCells(locale, scope, totals),
    closing: isCash ? [netFact(locale, totals)] : [],
  };
}
