import type { ReactElement } from "react";
import { Button } from "@/components/ui";
import { useStack } from "@/hooks/shell/routes";
import { useLocale } from "@/hooks/shell/useLocale";
import { useKeptFiles } from "@/hooks/storage/useEarlierLedgers";
import { useOpenCopy } from "@/hooks/storage/useOpenCopy";

export function LocalLedgerButtons(): ReactElement {
  const { t } = useLocale();
  const open = useOpenCopy();
  const navigation = useStack();
  const kept = useKeptFiles();
  return (
    <>
      <Button
        small
        variant="tinted"
        className="grow"
        label={t("settings.firstRun.openCopy")}
        onPress={open}
        testID="open-copy"
      />
      {kept.length > 0 && (
        <Button
          small
          variant="tinted"
          className="grow"
          label={t("storage.earlier.title")}
          onPress={() => navigation.navigate("EarlierLedgers")}
          testID="earlier-ledgers"
        />
      )}
    </>
  );
}
