import { useLocale } from "@/hooks/shell/useLocale";
import { setLedgerAside } from "@/lib/db/files";
import { announceFailure, ask } from "@/store/feedback";
import { useSettings } from "@/store/settings";

/** Asks, sets the ledger's file aside, and leads to first run, which offers a copy or a backup. */
export function useSetAside(onDone: () => void): () => void {
  const { t } = useLocale();

  async function setAside(): Promise<void> {
    const confirmed = await ask({
      title: t("storage.aside.ask"),
      message: t("storage.aside.explain"),
      confirmLabel: t("storage.aside.confirm"),
    });
    if (!confirmed) return;
    await setLedgerAside();
    useSettings.setState({ started: false });
    onDone();
  }

  return () => void setAside().catch(announceFailure);
}
