import { NavigationContainerRefContext } from "@react-navigation/native";
import { use, useEffect } from "react";
import { openDialogs } from "@/hooks/phone/open-dialogs";
import { takeBackButton } from "@/lib/device/back-button.web";

/** Makes the browser's Back do what Android's does: close a dialog, then a screen, then a tab, and only then leave. */
export function BrowserBack(): null {
  const navigation = use(NavigationContainerRefContext);
  useEffect(() => {
    if (!navigation) return;
    const uppermostDialog = (): (() => void) | undefined => openDialogs.getState().dismissals.at(-1);
    const { follow, stop } = takeBackButton({
      count() {
        const stack = navigation.isReady() ? navigation.getRootState() : undefined;
        const screens = (stack?.index ?? 0) + (stack?.routes[0]?.state?.index ? 1 : 0);
        // A dialog borrows its screen's step, since Back itself may have brought it up.
        return Math.max(screens, uppermostDialog() ? 1 : 0);
      },
      goBack() {
        const dismiss = uppermostDialog();
        if (dismiss) dismiss();
        else if (navigation.canGoBack()) navigation.goBack();
      },
    });
    follow();
    const stops = [stop, navigation.addListener("state", follow), openDialogs.subscribe(follow)];
    return () => stops.forEach((stopOne) => stopOne());
  }, [navigation]);
  return null;
}
