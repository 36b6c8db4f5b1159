import type { ReactElement } from "react";
import { Halt } from "@/components/storage/Halt";
import { Progress } from "@/components/ui";
import { useLocale } from "@/hooks/shell/useLocale";

export function UpgradeScreen({ done }: { done: number }): ReactElement {
  const { t } = useLocale();
  return (
    <Halt
      icon="system-update"
      title={t("storage.opening.upgrading")}
      hint={t("storage.opening.upgradingHint")}
    >
      <Progress done={done} label={t("storage.percentDone", { percent: Math.round(done * 100) })} />
    </Halt>
  );
}
