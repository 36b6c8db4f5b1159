import type { ReactElement } from "react";
import { FloatingButton, useKeyboardOpen } from "@/components/ui";
import { useStack } from "@/hooks/shell/routes";
import { useLocale } from "@/hooks/shell/useLocale";
import { useDashboardView } from "@/store/dashboard";

export function AddPartyButton(): ReactElement | null {
  const { t } = useLocale();
  const navigation = useStack();
  const side = useDashboardView((view) => view.side);
  const searching = useDashboardView((view) => view.search !== "");
  // It would cover the balance of the one or two matches that fit above a keyboard.
  if (useKeyboardOpen() && searching) return null;
  return (
    <FloatingButton
      label={t(`parties.add.${side}`)}
      onPress={() => navigation.navigate("PartyForm", { type: side })}
      testID="add-party"
    />
  );
}
