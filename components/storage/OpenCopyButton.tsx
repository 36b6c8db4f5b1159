import type { ReactElement } from "react";
import { Button } from "@/components/ui";
import { useLocale } from "@/hooks/useLocale";
import { useOpenCopy } from "@/hooks/useOpenCopy";

export function OpenCopyButton(): ReactElement {
  const { t } = useLocale();
  const open = useOpenCopy();
  return (
    <Button
      small
      variant="tinted"
      className="grow"
      label={t("settings.firstRun.openCopy")}
      onPress={open}
      testID="open-copy"
    />
  );
}
