import type { ReactElement } from "react";
import { IconButton } from "@/components/ui";
import { useLocale } from "@/hooks/shell/useLocale";
import { announceFailure } from "@/store/feedback";
import { leaveCounterOpen, useLock } from "@/store/lock";

export function HandOverButton(): ReactElement | null {
  const { t } = useLocale();
  if (!useLock(({ lock, holder }) => lock !== null && holder === "owner")) return null;
  return (
    <IconButton
      icon="storefront"
      label={t("lock.counter.leave")}
      onPress={() => void leaveCounterOpen().catch(announceFailure)}
      testID="leave-counter"
    />
  );
}
