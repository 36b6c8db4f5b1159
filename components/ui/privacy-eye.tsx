import type { ReactElement } from "react";
import { IconButton } from "@/components/ui";
import { usePreferences } from "@/hooks/settings/usePreferences";
import { useLocale } from "@/hooks/shell/useLocale";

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
