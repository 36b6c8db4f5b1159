import type { ReactElement } from "react";
import { IconButton } from "@/components/ui";
import { useLocale } from "@/hooks/useLocale";
import { usePreferences } from "@/hooks/usePreferences";

export function PrivacyEye(): ReactElement {
  const { t } = useLocale();
  const { amountsMasked, change } = usePreferences();
  return (
    <IconButton
      icon={amountsMasked ? "visibility-off" : "visibility"}
      label={t(amountsMasked ? "dashboard.showAmounts" : "dashboard.hideAmounts")}
      onPress={() => change({ amountsMasked: !amountsMasked })}
      testID="privacy"
    />
  );
}
