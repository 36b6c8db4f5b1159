import { hide, preventAutoHideAsync } from "expo-splash-screen";
import { useEffect, type ReactElement } from "react";
import { FeedbackHost } from "@/components/shell/FeedbackHost";
import { Providers } from "@/components/shell/Providers";
import { ErrorBoundary } from "@/components/storage/ErrorBoundary";
import { StorageDialogs } from "@/components/storage/StorageDialogs";
import { useStartup } from "@/hooks/shell/useStartup";
import { Navigation } from "./Navigation";
import { OpenFailedScreen } from "./storage/OpenFailedScreen";
import { OtherTabScreen } from "./storage/OtherTabScreen";

void preventAutoHideAsync();

export function App(): ReactElement {
  const startup = useStartup();
  useEffect(() => {
    if (startup.stage !== "opening") hide();
  }, [startup.stage]);
  return (
    <Providers>
      <ErrorBoundary>
        {startup.stage === "ready" && <Navigation />}
        {startup.stage === "otherTab" && <OtherTabScreen />}
        {startup.stage === "failed" && <OpenFailedScreen {...startup} />}
      </ErrorBoundary>
      <StorageDialogs />
      <FeedbackHost />
    </Providers>
  );
}
