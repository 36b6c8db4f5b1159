import type { ReactElement } from "react";
import { Button } from "@/components/ui";
import { useLocale } from "@/hooks/shell/useLocale";
import { useOpenCopy } from "@/hooks/storage/useOpenCopy";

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
