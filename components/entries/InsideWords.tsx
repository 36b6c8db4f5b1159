import type { ReactElement } from "react";
import { Text } from "@/components/ui";
import { useLocale } from "@/hooks/shell/useLocale";

export function InsideWords(): ReactElement {
  return (
    <Text size="caption" tone="warn" className="p-1" role="status" testID="inside-words">
      {useLocale().t("cash.insideWords")}
    </Text>
  );
}
