import { entryPage, type ListedEntry } from "@/lib/db/entries";
import { ofPartyType } from "@/lib/db/figures";
import { entryCounts, modeFacts, netFact, partyNamer } from "./cells";
import { entryRows } from "./entry-rows";
import { flowColumns } from "./flow-columns";
import type { ReportScope } from "./job";
import type { Report, Source } from "./report";
import { scopeTotals } from "./totals";

export async function entryHistory(source: Source, scope: ReportScope): Promise<Report> {
  const { sql, span, locale } = source;
  const { t, day } = locale;
  const totals = await scopeTotals(sql, scope, span);
  const named = await partyNamer(source);
  const flow = flowColumns(locale, scope, totals.waived);
  const isCash = scope === "cash";
  const conditions = isCash ? [] : [ofPartyType(scope)];
  return {
    title: t(`reports.title.history.${scope}`),
    ...entryCounts(locale, totals.entryCount),
    columns: [
      { heading: t("time.date"), holds: "date" },
      { heading: t(isCash ? "reports.party" : `parties.type.${scope}`), holds: "text" },
      { heading: t("reports.note"), holds: "text" },
      { heading: t("entries.mode.label"), holds: "word" },
      ...flow.columns,
    ],
    ...(await entryRows<ListedEntry>(source, {
      total: totals.entryCount,
      conditions,
      page: (request) => entryPage(sql, span, conditions, request),
      cells: (entry) => [
        day(entry.occurredAt),
        named(entry.partyId, entry.partyName ?? ""),
        entry.note,
        t(`entries.mode.${entry.mode}`),
        ...flow.ofEntry(entry),
      ],
    })),
    totals: flow.ofFlow(totals, totals.waived),
    closing: totals.modes ? [netFact(locale, totals), ...modeFacts(locale, totals.modes)] : [],
  };
}
