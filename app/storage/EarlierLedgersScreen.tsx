import type { ReactElement } from "react";
import { EarlierLedgerCard } from "@/components/storage/EarlierLedgerCard";
import { Awaiting, EmptyState, Notice, Page, Scroller } from "@/components/ui";
import { useLocale } from "@/hooks/shell/useLocale";
import { useEarlierLedgers } from "@/hooks/storage/useEarlierLedgers";

export function EarlierLedgersScreen(): ReactElement {
  const { t } = useLocale();
  const earlier = useEarlierLedgers();
  return (
    <Page kind="page" title={t("storage.earlier.title")}>
      {earlier.data ? (
        <Scroller>
          {earlier.data.length === 0 ? (
            <EmptyState icon="history" title={t("storage.earlier.none")} hint={t("storage.earlier.about")} />
          ) : (
            <Notice message={t("storage.earlier.about")} />
          )}
          {earlier.data.map((ledger) => (
            <EarlierLedgerCard
              key={ledger.name}
              ledger={ledger}
              onBringBack={() => earlier.offerToBringBack(ledger)}
              onDelete={() => earlier.offerToDelete(ledger)}
            />
          ))}
        </Scroller>
      ) : (
        <Awaiting query={earlier} />
      )}
    </Page>
  );
}
