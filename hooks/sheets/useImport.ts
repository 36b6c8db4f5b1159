import { useState } from "react";
import { useSaving } from "@/hooks/forms/useSaving";
import { refreshAllScreens } from "@/hooks/query/client";
import { useLocale } from "@/hooks/shell/useLocale";
import type { Guess } from "@/lib/sheets/guesses";
import { loadSheets } from "@/lib/sheets/load";
import type { Plan } from "@/lib/sheets/plan/plan";
import { revealParty } from "@/store/dashboard";
import { announce, offerUndo } from "@/store/feedback";
import { watchTask } from "@/store/task";
import { preview, usePreviewed } from "./handover";
import { importInWords, undoImport } from "./usePastImports";

export type Choose = (key: string, value: string) => void;

interface Importing {
  /** The next thing that only the owner can settle. */
  question: Guess | undefined;
  /** The plan on screen is about to be replaced or carried out. */
  working: boolean;
  failure: unknown;
  choose: Choose;
  confirm(): void;
}

/** Fewer are read again before a dialog could be seen. */
const NOTICEABLE_ROWS = 2000;

export function useImport(plan: Plan, leave: () => Promise<void>): Importing {
  const { t } = useLocale();
  const { run, failure } = useSaving();
  const [working, setWorking] = useState(false);

  function work(job: () => Promise<unknown>): void {
    run(() => {
      setWorking(true);
      return job().finally(() => setWorking(false));
    });
  }

  async function replan(key: string, value: string): Promise<unknown> {
    const choices = { ...usePreviewed.getState().choices, [key]: value };
    // The plan was made on the likeliest answer, so agreeing with that changes nothing in it.
    if (plan.guesses.some((guess) => guess.key === key && guess.chosen === value)) {
      const guesses = plan.guesses.map((guess) => ({ ...guess, open: guess.open && guess.key !== key }));
      return usePreviewed.setState({ plan: { ...plan, guesses }, choices });
    }
    const rows = plan.source.tables.reduce((sum, { rowCount }) => sum + rowCount, 0);
    return rows < NOTICEABLE_ROWS
      ? preview(plan.source, choices)
      : watchTask("sheets.reading", (watch) => preview(plan.source, choices, watch));
  }

  async function commit(): Promise<void> {
    const { commitImport } = await loadSheets();
    const batchId = await watchTask("sheets.adding", (watch) =>
      commitImport(plan, watch).then((id) => refreshAllScreens().then(() => id)),
    );
    if (batchId === undefined) return announce({ message: t("sheets.cancelled") });
    const types = new Set(plan.parties.map(({ known, type }) => known?.type ?? type));
    revealParty(types.has("supplier") && !types.has("customer") ? "supplier" : "customer");
    await leave();
    const added = importInWords(t, {
      parties: plan.parties.filter(({ known }) => !known).length,
      entries: plan.entries.length,
    });
    offerUndo(t("sheets.added", { added }), () => undoImport(batchId));
  }

  return {
    question: plan.guesses.find(({ open }) => open),
    working,
    failure,
    choose: (key, value) => work(() => replan(key, value)),
    confirm: () => work(plan.outcome === "adds" ? commit : leave),
  };
}
