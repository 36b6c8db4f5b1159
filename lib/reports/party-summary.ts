import type { LedgerTotals } from "@/lib/db/entries";
import { partyPeriods } from "@/lib/db/figures";
import { addTallies } from "@/lib/ledger/flow";
import type { PartyType } from "@/lib/ledger/types";
import { balanceCell, flowCells, flowColumns } from "./cells";
import type { Cell, Report, Source } from "./report";

export async function partySummary({ sql, span, locale }: Source, type: PartyType): Promise<Report> {
  const { t, money } = locale;
  const parties = await partyPeriods(sql, type, span);
  const tally = addTallies(parties);
  const sum = (part: (party: LedgerTotals) => number): number =>
    parties.reduce((total, party) => total + part(party), 0);
  const figures = (totals: LedgerTotals): Cell[] => [
    balanceCell(locale, totals.broughtForward),
    ...flowCells(locale, type, totals),
    balanceCell(locale, totals.closing),
  ];
  return {
    title: t(`reports.title.summary.${type}`),
    entryCount: tally.entryCount,
    columns: [
      { heading: t(`parties.type.${type}`), holds: "text" },
      { heading: t("parties.ledger.broughtForward"), holds: "figure" },
      ...flowColumns(locale, type),
      { heading: t("reports.closing"), holds: "figure" },
    ],
    rows: parties.map((party) => [party.name, ...figures(party)]),
    totals: figures({
      ...tally,
      broughtForward: sum((party) => party.broughtForward),
      closing: sum((party) => party.closing),
    }),
    // The column's total nets advances against dues; the Dashboard's "You will get" does not.
    closing: [
      { label: t("reports.totalDue"), value: money(sum((party) => Math.max(party.closing, 0))) },
      { label: t("reports.totalAdvance"), value: money(sum((party) => Math.max(-party.closing, 0))) },
    ],
  };
}
