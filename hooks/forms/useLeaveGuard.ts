import { usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useStack } from "@/hooks/shell/routes";
import { useLocale } from "@/hooks/shell/useLocale";
import { queueDrained } from "@/lib/db/core";
import { absorbSecondTap, ask } from "@/store/feedback";

/**
 * Asks before a form with unsaved input is left. The returned function leaves without asking, by `exit`
 * or one step back, once the screen behind has read what was saved.
 */
export function useLeaveGuard(unsaved: boolean): (exit?: () => void) => Promise<void> {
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
    if (mayLeave) navigation.dispatch(data.action);
  });

  return async (exit = () => navigation.goBack()) => {
    if (finished.current) return;
    finished.current = true;
    await queueDrained();
    absorbSecondTap();
    exit();
  };
}
