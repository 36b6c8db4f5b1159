import { useEffect } from "react";
import { useReading, type Answer } from "@/hooks/query/useReading";
import { useLocale } from "@/hooks/shell/useLocale";
import { holdBackup } from "@/lib/backup/state";
import { read } from "@/lib/db/core";
import {
  bringBack,
  deleteEarlierLedger,
  earlierLedgers,
  keptFiles,
  markFilesSeen,
  type EarlierLedger,
  type KeptFile,
} from "@/lib/db/files";
import { countsInWords } from "@/lib/i18n/counts-words";
import type { RefusalValues } from "@/lib/ledger/refusal";
import { announce, announceFailure, ask } from "@/store/feedback";
import { useSwitchLedger } from "./useReplaceLedger";

export interface EarlierLedgers extends Answer<EarlierLedger[]> {
  offerToBringBack(ledger: EarlierLedger): void;
  offerToDelete(ledger: EarlierLedger): void;
}

/** What the catalogue says of them, with no file opened. */
export function useKeptFiles(): KeptFile[] {
  return useReading({ key: ["kept files"], tables: ["files"], load: keptFiles }).data ?? [];
}

export function useEarlierLedgers(): EarlierLedgers {
  const { t, dayAndTime } = useLocale();
  const switchLedger = useSwitchLedger();
  const answer = useReading({
    key: ["earlier ledgers"],
    tables: ["files"],
    load: () => read(earlierLedgers),
  });
  useEffect(() => void markFilesSeen().catch(announceFailure), []);

  const facts = ({ since, counts }: EarlierLedger): RefusalValues => ({
    when: dayAndTime(since),
    counts: counts ? countsInWords(t, counts) : t("storage.earlier.unreadable"),
  });

  async function offerToBringBack(ledger: EarlierLedger): Promise<void> {
    const agreed = await ask({
      title: t("storage.earlier.ask"),
      message: t("storage.earlier.explain", facts(ledger)),
      confirmLabel: t("storage.earlier.bringBack"),
    });
    if (agreed) await switchLedger(() => bringBack(ledger, holdBackup));
  }

  async function offerToDelete(ledger: EarlierLedger): Promise<void> {
    const agreed = await ask({
      title: t("storage.earlier.askDelete"),
      message: t("storage.earlier.explainDelete", facts(ledger)),
      confirmLabel: t("common.delete"),
      destructive: true,
    });
    if (!agreed) return;
    await deleteEarlierLedger(ledger);
    announce({ message: t("storage.earlier.deleted") });
  }

  return {
    ...answer,
    offerToBringBack: (ledger) => void offerToBringBack(ledger).catch(announceFailure),
    offerToDelete: (ledger) => void offerToDelete(ledger).catch(announceFailure),
  };
}
