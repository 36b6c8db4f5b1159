import { hide, preventAutoHideAsync } from "expo-splash-screen";
import { useEffect, type ReactElement } from "react";
import { UpgradeScreen } from "@/app/storage/UpgradeScreen";
import { LockHost } from "@/components/lock/LockHost";
import { FeedbackHost } from "@/components/shell/FeedbackHost";
import { Providers } from "@/components/shell/Providers";
import { ErrorBoundary } from "@/components/storage/ErrorBoundary";
import { StorageDialogs } from "@/components/storage/StorageDialogs";
import { useStartup } from "@/hooks/shell/useStartup";
import { useIsLocked } from "@/store/lock";
import { Navigation } from "./Navigation";
import { OpenFailedScreen } from "./storage/OpenFailedScreen";
import { OtherTabScreen } from "./storage/OtherTabScreen";

void preventAutoHideAsync();

// Made ahead, so that the navigation's code loads while SQLite opens the ledger.
const SCREENS = <Navigation />;

export function App(): ReactElement {
  const startup = useStartup();
  const locked = useIsLocked();
  useEffect(() => {
    if (startup.stage !== "opening") hide();
  }, [startup.stage]);
  return (
    <Providers>
      <ErrorBoundary>
        {startup.stage === "ready" && SCREENS}
        {startup.stage === "upgrading" && <UpgradeScreen done={startup.done} />}
        {startup.stage === "otherTab" && <OtherTabScreen />}
        {startup.stage === "failed" && !locked && <OpenFailedScreen {...startup} />}
      </ErrorBoundary>
      <LockHost />
      <StorageDialogs />
      <FeedbackHost />
    </Providers>
  );
}
