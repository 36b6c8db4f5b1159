import type { ReactElement } from "react";
import { Halt } from "@/components/storage/Halt";
import { Button, DetailButton } from "@/components/ui";
import { useLocale } from "@/hooks/shell/useLocale";
import { useSetAside } from "@/hooks/storage/useSetAside";
import { describeFailure } from "@/lib/i18n/translator";
import { Refusal } from "@/lib/ledger/refusal";

export function OpenFailedScreen({ failure, retry }: { failure: unknown; retry(): void }): ReactElement {
  const { t } = useLocale();
  const setAside = useSetAside(retry);
  const tooNew = failure instanceof Refusal && failure.key === "common.updateApp";
  return (
    <Halt
      failed
      icon={tooNew ? "system-update" : "error-outline"}
      title={t(tooNew ? "storage.opening.tooNew" : "storage.opening.failed")}
      hint={`${describeFailure(t, failure)}\n\n${t("storage.opening.kept")}`}
    >
      <Button label={t("common.retry")} onPress={retry} testID="retry" />
      <Button variant="tinted" label={t("storage.aside.title")} onPress={setAside} testID="set-aside" />
      <DetailButton failure={failure} />
    </Halt>
  );
}
