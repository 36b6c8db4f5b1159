import { waivedIn, type LedgerTotals } from "@/lib/db/entries";
import { partyPeriods } from "@/lib/db/figures";
import type { Locale } from "@/lib/i18n/locale";
import { addFlows, addTallies } from "@/lib/ledger/flow";
import type { Flow, Minor, PartyType } from "@/lib/ledger/types";
import { balanceCell, entryCounts, partyNamer } from "./cells";
import { flowColumns } from "./flow-columns";
import { inWindow, type Cell, type Fact, type Report, type Source } from "./report";

/** The Dashboard's figure leads, under its name. For suppliers alone, it nets advances against dues. */
function closingFacts({ t, money }: Locale, type: PartyType, due: Minor, advance: Minor): Fact[] {
  const advances = { label: t("reports.totalAdvance"), value: money(advance), quiet: true };
  if (type === "customer") return [{ label: t("dashboard.willGet"), value: money(due) }, advances];
  return [
    {
      label: t(due < advance ? "dashboard.inAdvance" : "dashboard.willPay"),
      value: money(Math.abs(due - advance)),
    },
    { label: t("reports.totalDue"), value: money(due), quiet: true },
    advances,
  ];
}

export async function partySummary(source: Source, type: PartyType): Promise<Report> {
  const { sql, span, locale } = source;
  const named = await partyNamer(source);
  const { t } = locale;
  const parties = await partyPeriods(sql, type, span);
  const tally = addTallies(parties);
  const sum = (part: (party: LedgerTotals) => number): number =>
    parties.reduce((total, party) => total + part(party), 0);
  const waived = await waivedIn(sql, span, { type });
  const allWaived = addFlows([...waived.values()]);
  const flow = flowColumns(locale, type, allWaived);
  const figures = (totals: LedgerTotals, letGo: Flow | undefined): Cell[] => [
    balanceCell(locale, totals.broughtForward),
    ...flow.ofFlow(totals, letGo),
    balanceCell(locale, totals.closing),
  ];
  return {
    title: t(`reports.title.summary.${type}`),
    ...entryCounts(locale, tally.entryCount),
    columns: [
      { heading: t(`parties.type.${type}`), holds: "text" },
      { heading: t("parties.ledger.broughtForward"), holds: "figure" },
      ...flow.columns,
      { heading: t("reports.closing"), holds: "figure" },
    ],
    rowCount: parties.length,
    rows: inWindow(source, parties).map((party) => [
      named(party.id, party.name),
      ...figures(party, waived.get(party.id)),
    ]),
    totals: figures(
      {
        ...tally,
        broughtForward: sum((party) => party.broughtForward),
        closing: sum((party) => party.closing),
      },
      allWaived,
    ),
    closing: closingFacts(
      locale,
      type,
      sum((party) => Math.max(party.closing, 0)),
      sum((party) => Math.max(-party.closing, 0)),
    ),
  };
}
