import type { ReactElement } from "react";
import { Halt } from "@/components/storage/Halt";
import { useLocale } from "@/hooks/shell/useLocale";

export function OtherTabScreen(): ReactElement {
  const { t } = useLocale();
  return <Halt icon="tab" title={t("storage.opening.otherTab")} hint={t("storage.opening.otherTabHint")} />;
}
