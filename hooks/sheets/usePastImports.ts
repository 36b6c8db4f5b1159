import { refreshAllScreens } from "@/hooks/query/client";
import { useReading } from "@/hooks/query/useReading";
import { useLocale } from "@/hooks/shell/useLocale";
import { undoBatch } from "@/lib/db/changes";
import { read } from "@/lib/db/core";
import { recentImports, type PastImport } from "@/lib/db/imports";
import type { Translate } from "@/lib/i18n/translator";
import { Refusal } from "@/lib/ledger/refusal";
import { announce, announceFailure, ask } from "@/store/feedback";
import { currentLocale } from "@/store/settings";
import { waitIfSlow } from "@/store/task";

/** "3 parties, 12 entries" */
export function importInWords(
  t: Translate,
  { parties, entries }: Pick<PastImport, "parties" | "entries">,
): string {
  return `${t("storage.partyCount", { count: parties })}, ${t("common.entryCount", { count: entries })}`;
}

export async function undoImport(batchId: string): Promise<void> {
  await waitIfSlow("sheets.undo.working", undoBatch(batchId).then(refreshAllScreens)).catch(
    (failure: unknown) => {
      throw failure instanceof Refusal && failure.key === "rules.changedSince"
        ? new Refusal("sheets.undo.usedSince")
        : failure;
    },
  );
  announce({ message: currentLocale().t("sheets.undo.done") });
}

/** The imports that can still be undone. */
export function usePastImports(): { imports: PastImport[]; undo(past: PastImport): void } {
  const { t } = useLocale();
  const { data } = useReading({ key: ["imports"], tables: ["revision"], load: () => read(recentImports) });

  async function undo(past: PastImport): Promise<void> {
    const confirmed = await ask({
      title: t("sheets.undo.ask"),
      message: t("sheets.undo.explain", { added: importInWords(t, past) }),
      confirmLabel: t("sheets.undo.confirm"),
      destructive: true,
    });
    if (confirmed) await undoImport(past.batchId);
  }

  return { imports: data ?? [], undo: (past) => void undo(past).catch(announceFailure) };
}
