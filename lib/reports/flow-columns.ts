import type { EntryFields } from "@/lib/db/entries";
import type { Locale } from "@/lib/i18n/locale";
import { reliefOf } from "@/lib/ledger/balance";
import { figuresOf, isAny, lessFlow, NO_TALLY, tallyMovements } from "@/lib/ledger/flow";
import { isWaived } from "@/lib/ledger/modes";
import type { Direction, Flow, Minor } from "@/lib/ledger/types";
import type { ReportScope } from "./job";
import type { Cell, Column } from "./report";

/** The columns in which a report's amounts stand. */
export interface FlowColumns {
  columns: Column[];
  /** `waived` is the part of `flow` that was discounted or written off. */
  ofFlow(flow: Flow, waived?: Flow): Cell[];
  ofEntry(entry: EntryFields): Cell[];
}

/** Gave stands before Got, and In before Out, as on the screens. */
export function directionsOf(scope: ReportScope): Direction[] {
  return scope === "cash" ? ["in", "out"] : ["out", "in"];
}

/**
 * "Gave" would mislead the customer who receives the page, so a heading names who was given. If a party's report holds
 * any discount or write-off, those have a column of their own: they are no money received.
 */
export function flowColumns(
  { t, money }: Locale,
  scope: ReportScope,
  allWaived: Flow = NO_TALLY,
): FlowColumns {
  const waivedFor = scope !== "cash" && isAny(allWaived) ? scope : undefined;
  const directions = directionsOf(scope);

  function amounts(flow: Flow, waived: Flow = NO_TALLY): Minor[] {
    const paid = figuresOf(waivedFor ? lessFlow(flow, waived) : flow);
    return [
      ...directions.map((direction) => paid[direction]),
      ...(waivedFor ? [reliefOf(waivedFor, waived)] : []),
    ];
  }

  return {
    columns: [
      ...directions.map((direction) => ({
        heading: t(scope === "cash" ? `cash.${direction}` : `reports.flow.${scope}.${direction}`),
        holds: direction,
      })),
      ...(waivedFor ? [{ heading: t("reports.waived"), holds: "figure" as const }] : []),
    ],
    ofFlow: (flow, waived) => amounts(flow, waived).map(money),
    ofEntry(entry) {
      const flow = tallyMovements([entry]);
      return amounts(flow, isWaived(entry.mode) ? flow : undefined).map((amount) =>
        amount ? money(amount) : "",
      );
    },
  };
}
