import type { ReactElement } from "react";
import { Banner } from "@/components/ui";
import { useStack } from "@/hooks/shell/routes";
import { useLocale } from "@/hooks/shell/useLocale";
import { useKeptFiles } from "@/hooks/storage/useEarlierLedgers";

/** Says that files were found which the catalogue had lost, since one of them may be the owner's latest ledger. */
export function FoundLedgers(): ReactElement | null {
  const { t } = useLocale();
  const navigation = useStack();
  if (!useKeptFiles().some(({ role }) => role === "unseen")) return null;
  const onPress = (): void => navigation.navigate("EarlierLedgers");
  return (
    <Banner
      title={t("storage.earlier.turnedUp")}
      actions={[{ label: t("storage.earlier.see"), onPress, testID: "see-found" }]}
      testID="found-ledgers"
    />
  );
}
