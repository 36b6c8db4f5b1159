import { useState, type ReactElement } from "react";
import { LockChoices } from "@/components/lock/LockChoices";
import { NewPinSheet } from "@/components/lock/NewPinSheet";
import { PinEntry } from "@/components/lock/PinEntry";
import { Sheet } from "@/components/ui";
import type { ScreenProps } from "@/hooks/shell/routes";
import { useLocale } from "@/hooks/shell/useLocale";
import { useLock } from "@/store/lock";

/** It asks for the PIN first, so that whoever finds the app open cannot change the lock. */
export function AppLockScreen({ route }: ScreenProps<"AppLock">): ReactElement {
  const { t } = useLocale();
  const { lock } = useLock();
  const [proved, setProved] = useState(false);
  if (!lock || route.params?.renewing) return <NewPinSheet />;
  if (proved) return <LockChoices lock={lock} />;
  return (
    <Sheet title={t("lock.title")}>
      <PinEntry onOpened={() => setProved(true)} />
    </Sheet>
  );
}
