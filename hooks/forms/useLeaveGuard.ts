import { usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { refreshAllScreens, refreshNearScreens } from "@/hooks/query/client";
import { useStack } from "@/hooks/shell/routes";
import { useLocale } from "@/hooks/shell/useLocale";
import { ask } from "@/store/feedback";
import { absorbSecondTap } from "@/store/taps";

/**
 * Asks before a form with unsaved input is left. The returned function leaves without asking, by `exit`
 * or one step back, once the screen behind has read what was saved.
 */
export function useLeaveGuard(
  unsaved: boolean,
  onDiscard?: () => void,
): (exit?: () => void) => Promise<void> {
  const { t } = useLocale();
  const navigation = useStack();
  const finished = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    const mayLeave =
      finished.current ||
      (await ask({
        title: t("common.discard.title"),
        message: t("common.discard.message"),
        confirmLabel: t("common.discard.confirm"),
        cancelLabel: t("common.discard.stay"),
        destructive: true,
      }));
    if (!mayLeave) return;
    if (!finished.current) onDiscard?.();
    navigation.dispatch(data.action);
  });

  return async (exit) => {
    if (finished.current) return;
    finished.current = true;
    await (exit ? refreshAllScreens() : refreshNearScreens());
    absorbSecondTap();
    if (exit) exit();
    else navigation.goBack();
  };
}
