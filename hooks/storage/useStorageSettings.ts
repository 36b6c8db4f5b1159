import { useLiveQuery } from "@/hooks/query/useLiveQuery";
import { useLocale } from "@/hooks/shell/useLocale";
import { holdBackup } from "@/lib/backup/state";
import { bringBack, copyState, keptLedgers, type KeptLedger } from "@/lib/db/files";
import type { Instant } from "@/lib/ledger/types";
import { announceFailure, ask } from "@/store/feedback";
import { useSwitchLedger } from "./useReplaceLedger";

export interface StorageState {
  lastCopyAt: Instant | null;
  kept: KeptLedger[];
  offerToBringBack(ledger: KeptLedger): void;
}

export function useStorageSettings(): StorageState {
  const { t, dayAndTime } = useLocale();
  const switchLedger = useSwitchLedger();
  const { data } = useLiveQuery("storage", async (sql) => ({
    lastCopyAt: (await copyState.read(sql)).lastCopyAt,
    kept: await keptLedgers(),
  }));

  async function offer(ledger: KeptLedger): Promise<void> {
    const confirmed = await ask({
      title: t("storage.kept.ask"),
      message: t("storage.kept.explain", { when: dayAndTime(ledger.since) }),
      confirmLabel: t("storage.kept.confirm"),
    });
    if (confirmed) await switchLedger(() => bringBack(ledger, holdBackup));
  }

  return {
    lastCopyAt: data?.lastCopyAt ?? null,
    kept: data?.kept ?? [],
    offerToBringBack: (ledger) => void offer(ledger).catch(announceFailure),
  };
}
