import {
  balanceNow,
  ledgerPage,
  ledgerTotals,
  ofParty,
  totalWaived,
  withEdits,
  type LedgerLine,
  type WithEdits,
} from "@/lib/db/entries";
import { liveParty } from "@/lib/db/parties";
import { balanceFigure } from "@/lib/i18n/balance-words";
import { editInWords } from "@/lib/i18n/history-words";
import type { Locale } from "@/lib/i18n/locale";
import { outlookOf } from "@/lib/ledger/balance";
import { NO_TALLY } from "@/lib/ledger/flow";
import { isWaived } from "@/lib/ledger/modes";
import { balanceCell, entryCounts } from "./cells";
import { entryRows } from "./entry-rows";
import { flowColumns } from "./flow-columns";
import type { Cell, Report, Source } from "./report";

/** What a party may dispute. An earlier note or party is the owner's own affair. */
const DISPUTED = ["direction", "amount", "occurredAt"];

function noteCell(locale: Locale, { note, mode, edits }: WithEdits<LedgerLine>): Cell {
  const named = isWaived(mode) || mode === "online" ? [locale.t(`entries.mode.${mode}`)] : [];
  const aside = [...named, ...edits.flatMap((edit) => editInWords(locale, edit, DISPUTED) ?? [])].join("\n");
  return aside === "" ? note : { text: note, aside };
}

export async function partyStatement(source: Source, partyId: string): Promise<Report> {
  const { sql, span, locale } = source;
  const { t, money, day, digits } = locale;
  const party = await liveParty(sql, partyId);
  const { name, type, phone } = party;
  const totals = await ledgerTotals(sql, party, span);
  const waived = await totalWaived(sql, span, party);
  const flow = flowColumns(locale, type, waived);
  // The sentence speaks of a day that has come.
  const isPast = span.to <= Date.now();
  const stated = isPast ? totals.closing : await balanceNow(sql, party);
  // Payments since then have covered the oldest credit, and the page must not ask for that again.
  const since = isPast ? await ledgerTotals(sql, party, { from: span.to, to: Date.now() + 1 }) : NO_TALLY;
  return {
    title: t("reports.title.statement"),
    party: { name, about: [t(`parties.type.${type}`), digits(phone ?? "")].filter(Boolean).join(" · ") },
    opening: {
      label: t("parties.ledger.broughtForward"),
      value: balanceFigure(locale, totals.broughtForward),
    },
    ...entryCounts(locale, totals.entryCount),
    columns: [
      { heading: t("time.date"), holds: "date" },
      { heading: t("reports.note"), holds: "text" },
      ...flow.columns,
      { heading: t("reports.balance"), holds: "figure" },
    ],
    ...(await entryRows<WithEdits<LedgerLine>>(source, {
      total: totals.entryCount,
      conditions: [ofParty(partyId)],
      page: async (request) => withEdits(sql, await ledgerPage(sql, party, { span }, request)),
      cells: (line) => [
        day(line.occurredAt),
        noteCell(locale, line),
        ...flow.ofEntry(line),
        balanceCell(locale, line.balance),
      ],
    })),
    totals: [...flow.ofFlow(totals, waived), ""],
    closing: [{ label: t("reports.closing"), value: balanceFigure(locale, totals.closing) }],
    payable: type === "customer" ? stated - since.totalIn : undefined,
    verdict: t(`reports.verdict.${outlookOf(type, stated)}`, {
      name,
      amount: money(Math.abs(stated)),
      day: day(isPast ? span.to - 1 : Date.now()),
    }),
  };
}
